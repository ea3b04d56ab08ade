import { EventEmitter, once } from 'node:events';

import { sql } from 'kysely';
import { pino } from 'pino';

import { aSailing, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { disconnectDatabase, reconnectDatabase } from '../../../dev/server/databaseOutage';
import { throwawayDatabase } from '../../../dev/server/databases';
import { stoppedClock } from '../../../dev/stoppedClock';
import { createForecaster } from '../../../server/forecast';
import { saveDepartures } from '../../../server/forecast/log/tables';
import { trainModel } from '../../../server/forecast/model/train';
import { trainInChildProcess } from '../../../server/forecast/training/childProcess';
import { loadModel, saveModel } from '../../../server/forecast/training/storage';
import { createScheduler } from '../../../server/jobs';
import { generateDepartures, TODAY } from '../../support/departures';
import { closeAfterTest } from '../../support/server';

const HISTORY = generateDepartures(8);
const EMPTY_BOARD = { getDay: () => undefined, getVessels: () => [] };

/** The Tacoma's sailings from 13:30 to 17:40, during which it falls behind on every day of `HISTORY`. */
const AFTERNOON_SAILINGS = [90, 140, 190, 240, 290, 340].map((minutes, index) =>
  aSailing({
    scheduledDepart: inMinutes(minutes),
    ...(index % 2 === 1 && { departTerminalId: 7, arriveTerminalId: 3 }),
  }),
);

async function createDatabase() {
  const database = closeAfterTest(await throwawayDatabase());
  await saveDepartures(database.db, HISTORY);
  return database;
}

async function startForecaster({ db }) {
  const clock = stoppedClock(NOW);
  const logEvents = new EventEmitter();
  const log = pino({}, { write: (line) => logEvents.emit(JSON.parse(line).msg) });
  const { addForecasts, createSubject } = await createForecaster({ db, clock, log }, {});
  const scheduler = createScheduler(closeAfterTest(createSubject(EMPTY_BOARD)).jobs, log);
  const advanceClock = (minutes) => scheduler.catchUp(clock.advance(minutes));
  return {
    addForecasts,
    advanceClock,
    advanceUntilTrained: (minutes) => Promise.all([once(logEvents, 'Forecast model trained'), advanceClock(minutes)]),
    getPeakDelay: () => addForecasts(AFTERNOON_SAILINGS, [], NOW).at(-1).forecast.minutes,
  };
}

test('addForecasts changes no other field of a sailing', async () => {
  const { addForecasts } = await startForecaster(await createDatabase());
  expect(addForecasts(AFTERNOON_SAILINGS, [], NOW)).toEqual(
    AFTERNOON_SAILINGS.map((sailing) => ({ ...sailing, forecast: expect.any(Object) })),
  );
});

test('the rule is used until the first training finishes, and the model afterwards', async () => {
  const forecaster = await startForecaster(await createDatabase());
  expect(forecaster.getPeakDelay()).toBe(0);
  await forecaster.advanceUntilTrained(5);
  expect(forecaster.getPeakDelay()).toBeGreaterThan(15);
});

test('a restart has the stored model at once', async () => {
  const database = await createDatabase();
  const forecaster = await startForecaster(database);
  await forecaster.advanceUntilTrained(5);
  await forecaster.advanceClock(1);
  expect((await startForecaster(database)).getPeakDelay()).toBe(forecaster.getPeakDelay());
});

test('the stored model is replaced on the next service day', async () => {
  const database = await createDatabase();
  await saveModel(database.db, { date: TODAY, model: trainModel(HISTORY) });
  const forecaster = await startForecaster(database);
  await forecaster.advanceUntilTrained(15 * 60);
  await forecaster.advanceClock(1);
  expect((await loadModel(database.db)).date).toBe('2027-01-13');
});

test('a model that could not be stored during a database outage is stored afterwards', async () => {
  const database = await createDatabase();
  const forecaster = await startForecaster(database);
  await forecaster.advanceUntilTrained(5);
  await disconnectDatabase(database);
  await forecaster.advanceClock(1);
  await reconnectDatabase(database);
  await forecaster.advanceClock(1);
  expect((await loadModel(database.db)).date).toBe(TODAY);
});

test('a stored model of another version is ignored', async () => {
  const { db } = await createDatabase();
  await sql`insert into forecast_models values (0, ${TODAY}, '{}')`.execute(db);
  expect(await loadModel(db)).toBeUndefined();
});

test('aborting training rejects its promise', async () => {
  const controller = new AbortController();
  const training = trainInChildProcess(HISTORY, controller.signal);
  controller.abort();
  await expect(training).rejects.toThrow('aborted');
});
