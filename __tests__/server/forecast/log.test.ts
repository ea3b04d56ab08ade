import { minutesBetween } from '@dockward/core';

import { aSailing, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { disconnectDatabase, reconnectDatabase } from '../../../dev/server/databaseOutage';
import { scriptedFerries } from '../../../dev/server/ferries';
import { createFillRecords } from '../../../dev/server/history/fills';
import { loadSailingLog, RETENTION_DAYS } from '../../../server/forecast/log';
import { loadDepartures, loadFillRecords, saveDepartures, saveFillRecords } from '../../../server/forecast/log/tables';
import { getLegKey } from '../../../server/forecast/model/legs';
import { createLeg, NOW_MINUTE } from '../../support/departures';
import { startServer } from '../../support/server';

const DAY_MIN = 24 * 60;
const ALL_TIME = [new Date('2000-01-01'), new Date('2100-01-01')];
const FROM_SEATTLE = { departTerminalId: 7, arriveTerminalId: 3 };

/** The 12:05 from Seattle fills at 12:02 and departs at 12:25. Its vessel is next due out of Bainbridge at 12:55. */
const SCRIPT = {
  sailings: [
    { at: inMinutes(5), spaces: (now) => Math.max(0, 4 - 2 * minutesBetween(NOW, now)) },
    { at: inMinutes(55), from: 3 },
    { at: inMinutes(5 + 7 * DAY_MIN) },
  ],
  boats: [{ scheduled: inMinutes(5), leftDock: inMinutes(25), eta: inMinutes(58) }],
};
const EXPECTED_DEPARTURE = createLeg({ scheduledAt: 5, departedAt: 25, eta: 58 });

const startScriptedServer = (script = SCRIPT) => startServer({ ferries: scriptedFerries(script) });

async function fetchSailings(server, date = '2027-01-12') {
  return (await server.get(`/sailings?route=sea-bi&date=${date}`)).json().sailings;
}

test('a departure is logged with its ETA', async () => {
  const server = await startScriptedServer();
  await server.step(26);
  expect(await loadDepartures(server.database.db, ...ALL_TIME)).toEqual([EXPECTED_DEPARTURE]);
});

test('the ETA stays in the log after the vessel has docked', async () => {
  const script = { ...SCRIPT };
  const server = await startScriptedServer(script);
  await server.step(26);
  script.boats = [{ from: 3, scheduled: inMinutes(55) }];
  await server.step(33);
  expect(await loadDepartures(server.database.db, ...ALL_TIME)).toEqual([EXPECTED_DEPARTURE]);
});

test("a restart restores today's departures", async () => {
  const server = await startScriptedServer();
  await server.step(26);
  const restoredLog = await loadSailingLog(server.database.db, server.clock.now());
  expect(restoredLog.getDeparture(getLegKey(EXPECTED_DEPARTURE))).toEqual(EXPECTED_DEPARTURE);
});

test("the log is backfilled from the operator's history of each vessel in the fleet", async () => {
  const history = [{ at: inMinutes(-65 * DAY_MIN), leftDock: inMinutes(8 - 65 * DAY_MIN) }];
  const server = await startScriptedServer({ boats: [{}], history });
  await server.step(5);
  expect(await loadDepartures(server.database.db, ...ALL_TIME)).toEqual([
    createLeg({ scheduledAt: -65 * DAY_MIN, departedAt: 8 - 65 * DAY_MIN }),
  ]);
});

test('the last count and the fill time are logged', async () => {
  const server = await startScriptedServer();
  await server.step(2);
  await server.step(2);
  expect(await loadFillRecords(server.database.db, ...ALL_TIME)).toMatchObject([
    { directionId: '7-3', spacesLeft: 0, filledAt: NOW_MINUTE + 2, countedAt: NOW_MINUTE + 4 },
  ]);
});

test("today's count enters the fill history of the same sailing next week", async () => {
  const server = await startScriptedServer();
  const sailing = aSailing({ ...FROM_SEATTLE, scheduledDepart: inMinutes(5) });
  await saveFillRecords(server.database.db, createFillRecords(sailing, [null, null, null, 50]));
  await server.step(2);
  await server.step(DAY_MIN);
  const [nextWeek] = await fetchSailings(server, '2027-01-19');
  expect(nextWeek.fillHistory).toEqual({ days: 4, filledDays: 1, minutesBefore: 3 });
});

test('a forecast delay does not become a known delay', async () => {
  const server = await startScriptedServer();
  await server.step(20);
  expect((await fetchSailings(server))[1]).toMatchObject({ delay: null, forecast: { minutes: 15 } });
});

test('forecasts follow the fleet during a database outage', async () => {
  const server = await startScriptedServer();
  await disconnectDatabase(server.database);
  await server.step(26);
  expect((await fetchSailings(server))[1].forecast.minutes).toBe(20);
});

test('what was observed during a database outage is written when it ends, even days later', async () => {
  const server = await startScriptedServer();
  await disconnectDatabase(server.database);
  await server.step(2);
  await server.step(24);
  await server.step(3 * DAY_MIN);
  await reconnectDatabase(server.database);
  await server.step(1);
  expect(await loadDepartures(server.database.db, ...ALL_TIME)).toEqual([EXPECTED_DEPARTURE]);
  expect(await loadFillRecords(server.database.db, ...ALL_TIME)).toMatchObject([{ filledAt: NOW_MINUTE + 2 }]);
});

test('departures older than the retention period are deleted', async () => {
  const server = await startScriptedServer({});
  const [expired, retained] = [RETENTION_DAYS + 1, RETENTION_DAYS - 1].map((ageDays) =>
    createLeg({ scheduledAt: -ageDays * DAY_MIN, departedAt: -ageDays * DAY_MIN }),
  );
  await saveDepartures(server.database.db, [expired, retained]);
  await server.step(60);
  expect(await loadDepartures(server.database.db, ...ALL_TIME)).toEqual([retained]);
});

test('counts older than the retention period are deleted', async () => {
  const server = await startScriptedServer({});
  await saveFillRecords(server.database.db, createFillRecords(aSailing(), Array(30).fill(null)));
  await server.step(60);
  expect(await loadFillRecords(server.database.db, ...ALL_TIME)).toHaveLength(Math.floor(RETENTION_DAYS / 7));
});
