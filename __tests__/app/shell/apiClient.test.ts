import { z } from 'zod';

import { createApiClient } from '../../../src/services/apiClient';

const sendRequest = createApiClient('http://127.0.0.1');
const Reply = z.object({ minutes: z.number() });

function mockResponse(status, body) {
  global.fetch = jest.fn(async () => ({ ok: status < 300, json: async () => JSON.parse(body) }));
}

beforeEach(() => jest.useFakeTimers());

test('a request is aborted after 10 s', async () => {
  global.fetch = jest.fn(
    (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const handleError = jest.fn();
  sendRequest('/slow', Reply).catch(handleError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test.each([
  [422, '{"error":{"code":"no_road_route","message":""}}', 'no_road_route'],
  [502, '<html>Bad gateway</html>', 'unreachable'],
  [200, '<html>Sign in to this network</html>', 'bad_reply'],
  [200, '{"minutes":"soon"}', 'bad_reply'],
])('status %i with the body %s rejects with %s', async (status, body, expectedCode) => {
  mockResponse(status, body);

  await expect(sendRequest('/drive-time', Reply)).rejects.toMatchObject({ code: expectedCode });
});

test('query values are escaped and undefined ones are omitted', async () => {
  mockResponse(200, '{"minutes":1}');

  await sendRequest('/places', Reply, { query: { q: 'a&b=#1', date: undefined } });

  expect(global.fetch.mock.calls[0][0]).toBe('http://127.0.0.1/places?q=a%26b%3D%231');
});
