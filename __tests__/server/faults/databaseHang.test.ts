import { setImmediate } from 'node:timers/promises';

import { startDatabaseProxy } from './databaseProxy';
import { throwawayDatabase } from '../../../dev/server/databases';
import { scriptedFerries } from '../../../dev/server/ferries';
import { connect } from '../../../server/db/database';
import { createClient, getErrorSummary, SAILING } from '../../support/reminderServer';
import { closeAfterTest, startServer } from '../../support/server';

const QUERY_TIMEOUT_MS = 30_000;

let database;
let proxy;
let server;
let client;

// Only the timers are fake: the driver's timeouts fire when a test advances them, and never because of machine load.
beforeEach(async () => {
  database = closeAfterTest(await throwawayDatabase());
  proxy = closeAfterTest(await startDatabaseProxy(database.url));
  jest.useFakeTimers({
    doNotFake: ['Date', 'hrtime', 'performance', 'nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  closeAfterTest({ close: jest.useRealTimers });

  const db = connect(proxy.url, QUERY_TIMEOUT_MS);
  server = await startServer({
    database: { ...database, db, close: () => db.destroy() },
    ferries: scriptedFerries({ sailings: [{ at: SAILING.scheduledDepart, from: SAILING.departTerminalId }] }),
  });
  server.driveTimes.fixedMin = 20;
  client = createClient(server.api);
});

/** Runs `operation` while the database hangs, letting each timeout expire, and then lets the database answer again. */
async function runDuringHang(operation) {
  proxy.pauseTraffic();
  let isSettled = false;
  const result = Promise.resolve(operation()).finally(() => (isSettled = true));
  while (!isSettled) {
    jest.advanceTimersByTime(1_000);
    await setImmediate();
  }
  proxy.resumeTraffic();
  return result;
}

describe('while the database hangs', () => {
  test.each([
    ['/sailings?route=sea-bi', 200],
    ['/health', 503],
  ])('%s answers %i', async (url, expected) => {
    expect((await runDuringHang(() => server.get(url))).statusCode).toBe(expected);
  });

  test('arming answers 503', async () => {
    expect(getErrorSummary(await runDuringHang(() => client.armReminder()))).toEqual([503, 'unavailable']);
  });
});

describe('after the database has hung', () => {
  test('a notice that fell due goes out once', async () => {
    await client.armReminder();
    await runDuringHang(() => server.step(66));
    expect(server.relay.sent).toEqual([]);

    await server.step(1);
    await server.step(2);

    expect(server.relay.sent).toMatchObject([{ title: 'Time to leave' }]);
  });

  test('a write is committed, although a transaction timed out on its way in', async () => {
    await runDuringHang(() => client.armReminder());

    await server.database.db
      .insertInto('devices')
      .values({ id: 'a', push_date: '2027-01-12', push_count: 0 })
      .execute();

    expect(await database.db.selectFrom('devices').select('id').execute()).toEqual([{ id: 'a' }]);
  });
});
