import { disconnectDatabase, reconnectDatabase } from '../../dev/server/databaseOutage';
import { startServer } from '../support/server';

test('/health reports the database, and answers 503 while it is away', async () => {
  const server = await startServer();
  expect((await server.get('/health')).json()).toMatchObject({ database: 'up', asOf: '2027-01-12T12:00:00-08:00' });

  await disconnectDatabase(server.database);
  const down = await server.get('/health');
  expect([down.statusCode, down.json().database]).toEqual([503, 'down']);

  await reconnectDatabase(server.database);
  expect((await server.get('/health')).statusCode).toBe(200);
});

test.each([
  ['/nowhere', 404, 'not_found'],
  ['/%E0%A4%A', 400, 'bad_request'],
])('%s gets the one error shape', async (url, status, code) => {
  const reply = await (await startServer()).get(url);
  expect([reply.statusCode, reply.json()]).toEqual([status, { error: { code, message: expect.any(String) } }]);
});

test('a caller past the rate limit gets 429 and is told when to return', async () => {
  const server = await startServer({ overrides: { requestsPerMinute: 2 } });
  await server.get('/health');
  await server.get('/health');
  const third = await server.get('/health');
  expect([third.statusCode, third.json().error.code]).toEqual([429, 'rate_limited']);
  expect(Number(third.headers['retry-after'])).toBeGreaterThan(0);
});

test('unauthenticated requests count toward the rate limit', async () => {
  const server = await startServer({ overrides: { requestsPerMinute: 1 } });
  await server.get('/reminders');
  expect((await server.get('/reminders')).statusCode).toBe(429);
});

test('a trailing slash is ignored', async () => {
  expect((await (await startServer()).get('/sailings/?route=sea-bi')).statusCode).toBe(200);
});

describe('/openapi.json', () => {
  const fetchPaths = async () => (await (await startServer()).get('/openapi.json')).json().paths;
  const listOperations = (paths) =>
    Object.keys(paths).flatMap((path) => Object.keys(paths[path]).map((method) => ({ path, ...paths[path][method] })));

  test('requires the install secret on exactly the reminder calls', async () => {
    const operations = listOperations(await fetchPaths());
    expect(operations.filter(({ security }) => security)).toEqual(
      operations.filter(({ path }) => path.startsWith('/reminders')),
    );
  });

  test('gives every call the error shape', async () => {
    for (const { responses } of listOperations(await fetchPaths())) {
      expect(responses.default.content['application/json'].schema.required).toEqual(['error']);
    }
  });

  test('describes the replies that are not JSON', async () => {
    const paths = await fetchPaths();
    expect(paths['/cameras/{id}/image'].get.responses[200].content).toHaveProperty(['image/jpeg']);
    expect(paths['/reminders/{id}'].delete.responses[204]).not.toHaveProperty('content');
  });
});
