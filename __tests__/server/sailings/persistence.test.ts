import { minutesBetween } from '@dockward/core';
import { sql } from 'kysely';

import { startScriptedServer } from './scriptedServer';
import { inMinutes, NOW } from '../../../dev/fixtures/rows';
import { disconnectDatabase, reconnectDatabase } from '../../../dev/server/databaseOutage';
import { resetSailings } from '../../../dev/server/resetSailings';
import { SAILING_TABLES } from '../../../server/sailings/persistentMap';
import { BAINBRIDGE } from '../../support/tracking';

const FILLING = { at: inMinutes(60), spaces: (now) => 100 - minutesBetween(NOW, now) };

const rejectPoll = () => Promise.reject(new Error('The feed is down'));
const FAILING_FEEDS = { timetable: rejectPoll, vessels: rejectPoll, space: rejectPoll, bulletins: rejectPoll };

const listCounts = async (server) => (await server.fetchSailings())[0].samples.map(({ spacesLeft }) => spacesLeft);

async function listStoredKeys({ database }) {
  const tables = await Promise.all(
    SAILING_TABLES.map((table) => database.db.selectFrom(table).select('key').execute()),
  );
  return tables.flat().map(({ key }) => key);
}

describe('after a restart', () => {
  test('the series of counts continues', async () => {
    const server = await startScriptedServer({ sailings: [FILLING] });
    await server.step(1);

    expect(await listCounts(await server.restart())).toEqual([100, 99, 98]);
  });

  test('the last timetable is served with its age', async () => {
    const server = await startScriptedServer({ sailings: [{ at: inMinutes(60), note: 'Via Fauntleroy' }] });

    const restarted = await server.restart({});

    expect(await restarted.fetchDay()).toMatchObject({
      sailings: [{ note: 'Via Fauntleroy' }],
      sources: { timetable: { fetchedAt: inMinutes(0), healthy: false } },
    });
  });

  test('departures and delays are remembered, but no sailing is tracked', async () => {
    const sailings = [{ at: inMinutes(-25) }, { at: inMinutes(25), from: BAINBRIDGE }];
    const boats = [{ scheduled: inMinutes(-25), leftDock: inMinutes(-5), eta: inMinutes(30) }];
    const server = await startScriptedServer({ sailings, boats });

    const restarted = await server.restart({ sailings });

    expect(await restarted.fetchSailings()).toMatchObject([
      { departed: true, leftDock: inMinutes(-5) },
      { departed: false, tracked: false, delay: { minutes: 10, detectedAt: inMinutes(0) } },
    ]);
  });

  test('the feeds that are down report the age of the restored data', async () => {
    await startScriptedServer({ sailings: [FILLING] });

    const restarted = await startScriptedServer({}, { at: inMinutes(30), overrides: { ferries: FAILING_FEEDS } });

    const expected = { fetchedAt: inMinutes(0), healthy: false };
    expect((await restarted.fetchDay()).sources).toMatchObject({
      vessels: expected,
      space: expected,
      bulletins: expected,
    });
  });

  test('/vessels is unavailable until positions have loaded', async () => {
    const server = await startScriptedServer({}, { overrides: { ferries: FAILING_FEEDS } });

    expect((await server.get('/vessels')).json().error.code).toBe('unavailable');
  });

  test('one empty list of bulletins withdraws none', async () => {
    const server = await startScriptedServer({ bulletins: [{ title: 'Elevator closed' }] });

    const restarted = await server.restart({});

    expect((await restarted.fetchDay()).bulletins).toHaveLength(1);
  });

  test('a corrupt row is skipped', async () => {
    const server = await startScriptedServer({ sailings: [FILLING] });
    await sql`update sailing_spaces set value = '{"samples": 7}'`.execute(server.database.db);

    expect(await listCounts(await server.restart())).toEqual([99]);
  });
});

describe('during a database outage', () => {
  let server;

  beforeEach(async () => {
    server = await startScriptedServer({ sailings: [FILLING] });
    await disconnectDatabase(server.database);
    await server.step(1);
    await server.step(1);
  });

  afterEach(() => reconnectDatabase(server.database));

  test('polling and serving continue', async () => {
    expect(await listCounts(server)).toEqual([100, 99, 98]);
  });

  test('writes are deferred until the database returns', async () => {
    await reconnectDatabase(server.database);
    server.operator.setFault('terminalsailingspace', 'fail');
    await server.step(1);

    expect(await listCounts(await server.restart())).toEqual([100, 99, 98, 96]);
  });
});

test('a bulletin that holds a NUL character is stored', async () => {
  const server = await startScriptedServer({ bulletins: [{ id: 77, title: 'Elevator\u0000 closed' }] });

  expect(await listStoredKeys(server)).toContain('77');
});

test('nothing is stored about a day before the previous one', async () => {
  const at = inMinutes(-1);
  const script = {
    sailings: [{ at, spaces: 5 }],
    boats: [{ scheduled: at, leftDock: at }],
    bulletins: [{ id: 1, title: 'Elevator closed' }],
  };
  const server = await startScriptedServer(script);
  script.bulletins = [];
  await server.step(10);
  await server.step(48 * 60);

  const staleKeys = (await listStoredKeys(server)).filter((key) => key === '1' || key.startsWith('2027-01-12'));

  expect(staleKeys).toEqual([]);
});

test('resetSailings empties every table', async () => {
  const server = await startScriptedServer({ sailings: [FILLING], bulletins: [{ title: 'Elevator closed' }] });

  await resetSailings(server.database.db);

  expect(await listStoredKeys(server)).toEqual([]);
});
