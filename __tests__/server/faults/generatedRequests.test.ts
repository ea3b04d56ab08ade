import { hash } from 'node:crypto';

import { ErrorReply } from '@dockward/core';
import fc from 'fast-check';
import { pino } from 'pino';

import { createEnvironment } from './environment';
import { mutateRequest } from './requestArbitraries';
import {
  AUTHORIZATION,
  buildReminderRequest,
  findSensitiveLines,
  INSTALL_SECRET,
  ORIGIN,
  TYPED_ADDRESS,
} from './rider';
import { aBus, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { stoppedClock } from '../../../dev/stoppedClock';
import { outsideSources } from '../../../server/outside';
import { createServer } from '../../../server/server';

const REQUESTS_PER_OPERATION = 300;
const DEVICE_QUERY = { device: hash('sha256', INSTALL_SECRET) };
const EDITABLE_FIELDS = { transitOption: aBus(20, 50), language: 'es', hour12: false };

/** By operation, the parts of one valid request. */
const VALID_REQUESTS = {
  'GET /health': () => ({}),
  'GET /sailings': () => ({ query: { route: 'sea-bi', date: '2027-01-13' } }),
  'GET /vessels': () => ({}),
  'GET /cameras': () => ({}),
  'GET /cameras/{id}/image': () => ({ params: { id: '9035' }, query: { v: '1' } }),
  'GET /drive-time': () => ({ query: { ...ORIGIN, terminal: 7, at: inMinutes(30) } }),
  'GET /transit': () => ({ query: { from: `${ORIGIN.lat},${ORIGIN.lon}`, to: 7, arriveBy: inMinutes(90) } }),
  'GET /places': () => ({ query: { q: TYPED_ADDRESS } }),
  'GET /reminders': () => ({ query: DEVICE_QUERY }),
  'POST /reminders': ({ sailingId }) => ({
    body: { ...buildReminderRequest(sailingId, 'transit'), ...EDITABLE_FIELDS },
  }),
  'PATCH /reminders/{id}': ({ id, originLat, originLon }) => ({
    params: { id },
    body: { leadMin: 10, bufferMin: 5, placeId: 'home', originLat, originLon, ...EDITABLE_FIELDS },
  }),
  'DELETE /reminders/{id}': ({ id }) => ({ params: { id } }),
  'DELETE /reminders': () => ({ query: DEVICE_QUERY }),
};

let environment;
let server;
let logText = '';

beforeAll(async () => {
  const clock = stoppedClock(NOW);
  environment = await createEnvironment(clock);
  server = await createServer({
    ...outsideSources(environment.operator.settings, environment.dataDir),
    db: environment.database.db,
    clock,
    log: pino({}, { write: (line) => (logText += line) }),
    requestsPerMinute: Number.MAX_SAFE_INTEGER,
  });
  await Promise.all([server.api.ready(), server.catchUp(NOW)]);
});

afterAll(async () => {
  await server.close();
  await environment.close();
});

async function armReminder() {
  const { sailings } = (await server.api.inject('/sailings?route=sea-bi')).json();
  const { id } = sailings.find((sailing) => sailing.departTerminalId === 7 && sailing.scheduledDepart > inMinutes(120));
  const payload = buildReminderRequest(id, 'transit');
  return (await server.api.inject({ method: 'POST', url: '/reminders', headers: AUTHORIZATION, payload })).json();
}

test('every operation in the OpenAPI document has generated requests', () => {
  const operations = Object.entries(server.api.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(VALID_REQUESTS).sort()).toEqual(operations.sort());
});

describe.each(Object.entries(VALID_REQUESTS))('generated requests to %s', (operation, buildParts) => {
  const results = [];

  beforeAll(async () => {
    const [method, path] = operation.split(' ');
    logText = '';
    const requests = mutateRequest({ method, path, ...buildParts(await armReminder()) });
    for (const request of fc.sample(requests, REQUESTS_PER_OPERATION)) {
      const { statusCode, body } = await server.api.inject(request);
      results.push({ request, statusCode, errorBody: statusCode >= 400 ? body : null });
    }
  });

  test('never get a 500', () => {
    expect(results.filter(({ statusCode }) => statusCode === 500)).toEqual([]);
  });

  test('include some that succeed', () => {
    expect(results.filter(({ statusCode }) => statusCode < 300)).not.toHaveLength(0);
  });

  test('are refused in the one error shape', () => {
    const isWellFormed = ({ errorBody }) => errorBody === null || ErrorReply.safeParse(JSON.parse(errorBody)).success;

    expect(results.filter((result) => !isWellFormed(result))).toEqual([]);
  });

  test('leave no private data in the log', () => {
    expect(findSensitiveLines(logText)).toEqual([]);
  });
});
