import createConfig from '../../app.config';

afterEach(() => {
  delete process.env.DOCKWARD_API_URL;
});

test.each(['', 'dockward.example', 'http://dockward.example'])(
  'the release config rejects the API address "%s"',
  (apiUrl) => {
    process.env.DOCKWARD_API_URL = apiUrl;

    expect(createConfig).toThrow('Set DOCKWARD_API_URL');
  },
);

test('the release config trims spaces and trailing slashes from the API address', () => {
  process.env.DOCKWARD_API_URL = ' https://dockward.example/ ';

  expect(createConfig().extra.apiUrl).toBe('https://dockward.example');
});
