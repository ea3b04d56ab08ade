import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { createEnvironment } from './environment';
import { AUTHORIZATION, buildReminderRequest, findSensitiveLines, ORIGIN, TYPED_ADDRESS } from './rider';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const POLL_INTERVAL_MS = 50;

let environment;
let child;

beforeAll(async () => {
  environment = await createEnvironment({ now: () => new Date() });
});
afterEach(() => {
  // npm cannot forward SIGKILL, so it goes to the whole process group.
  if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, 'SIGKILL');
});
afterAll(() => environment.close());

function spawnServer(settings = {}) {
  const env = {
    PATH: process.env.PATH,
    DATABASE_URL: environment.database.url,
    DATA_DIR: environment.dataDir,
    WSDOT_BASE_URL: environment.operator.settings.baseUrl,
    WSDOT_ACCESS_CODE: environment.operator.settings.accessCode,
    PORT: '0',
    ...settings,
  };
  child = spawn('npm', ['run', '--silent', '--no-update-notifier', 'server'], { env, detached: true });
  const server = { output: '', exitCode: once(child, 'close').then(([exitCode]) => exitCode) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (server.output += chunk));
  return server;
}

/** Polls `probe` until it returns a truthy value. Rejects if the server exits first. */
async function waitUntil(probe) {
  for (
    const running = child;
    running.exitCode === null && running.signalCode === null;
    await setTimeout(POLL_INTERVAL_MS)
  ) {
    const result = await probe();
    if (result) return result;
  }
  throw new Error('The server exited before the condition held');
}

async function startServer() {
  const server = spawnServer();
  server.origin = await waitUntil(() => /listening at (http:[^"]+)/.exec(server.output)?.[1]);
  return server;
}

test.each([
  ['no DATABASE_URL', () => ({ DATABASE_URL: '' }), /^Set DATABASE_URL/],
  ['no WSDOT_ACCESS_CODE', () => ({ WSDOT_ACCESS_CODE: ' ' }), /^Set WSDOT_ACCESS_CODE/],
  ['a malformed PORT', () => ({ PORT: 'http' }), /^Set PORT/],
  [
    'a PORT in use',
    () => ({ PORT: new URL(environment.operator.settings.baseUrl).port }),
    /^Cannot listen .* Set another PORT/,
  ],
  [
    'an unreachable database',
    () => ({ DATABASE_URL: `postgres://rider@localhost/dockward?host=${createTemporaryDirectory()}` }),
    /^PostgreSQL cannot be reached .* correct DATABASE_URL/,
  ],
])('%s ends in one line that says what to do', async (_description, getSettings, expectedLine) => {
  const server = spawnServer(getSettings());

  expect(await server.exitCode).toBe(1);
  expect(server.output.trim().split('\n')).toEqual([expect.stringMatching(expectedLine)]);
});

test('SIGTERM to npm lets a request in flight finish, then exits with code 0', async () => {
  const server = await startServer();
  // The server answers "100 Continue" once it has accepted the request, whose body is then held back.
  const pending = request(`${server.origin}/reminders`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { ...AUTHORIZATION, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(pending, 'continue');

  child.kill('SIGTERM');
  await waitUntil(() =>
    fetch(`${server.origin}/health`).then(
      ({ status }) => status === 503,
      () => true,
    ),
  );
  pending.end(JSON.stringify(buildReminderRequest('no-such-sailing')));

  const [response] = await once(pending, 'response');
  expect(response.resume().statusCode).toBe(404);
  expect(await server.exitCode).toBe(0);
});

test("the log holds none of a rider's private data", async () => {
  const server = await startServer();
  const paths = [
    '/sailings?route=sea-bi',
    `/drive-time?lat=${ORIGIN.lat}&lon=${ORIGIN.lon}&terminal=7`,
    `/places?q=${TYPED_ADDRESS}`,
    '/reminders',
  ];
  for (const path of paths)
    await waitUntil(async () => (await fetch(server.origin + path, { headers: AUTHORIZATION })).ok);
  await fetch(`${server.origin}/no-such-path?q=${TYPED_ADDRESS}`);

  child.kill('SIGTERM');
  await server.exitCode;

  expect(findSensitiveLines(server.output)).toEqual([]);
});
