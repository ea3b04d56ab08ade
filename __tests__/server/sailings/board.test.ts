import { makeSailingId } from '@dockward/core';
import { pino } from 'pino';

import { throwawayDatabase } from '../../../dev/server/databases';
import { scriptedFerries } from '../../../dev/server/ferries';
import { startOperator } from '../../../dev/server/operator';
import { stoppedClock } from '../../../dev/stoppedClock';
import { createScheduler } from '../../../server/jobs';
import { createFerryFeeds } from '../../../server/operator/ferries';
import { createSailings } from '../../../server/sailings';
import { closeAfterTest } from '../../support/server';
import { BAINBRIDGE, SEATTLE } from '../../support/tracking';

const LAST_DEPARTURE = '2027-01-13T02:50:00-08:00';
const SAILING_ID = makeSailingId('2027-01-12', SEATTLE, BAINBRIDGE, LAST_DEPARTURE);

/** The board after its first polls, with a vessel docked for the last sailing of the service day. */
async function startBoard(addForecasts = (sailings) => sailings) {
  const clock = stoppedClock(LAST_DEPARTURE);
  const log = pino({ level: 'silent' });
  const { db } = closeAfterTest(await throwawayDatabase());
  const feed = scriptedFerries({ sailings: [{ at: LAST_DEPARTURE }], boats: [{ scheduled: LAST_DEPARTURE }] });
  const { settings } = closeAfterTest(await startOperator(clock, [feed]));
  const board = await createSailings({ db, clock, log }, createFerryFeeds(settings), addForecasts);
  const scheduler = createScheduler(board.jobs, log);
  await scheduler.catchUp(clock.now());
  return { ...board, advanceMinutes: (minutes) => scheduler.catchUp(clock.advance(minutes)) };
}

test('getSailing finds a pending sailing of the previous service day', async () => {
  const board = await startBoard();
  await board.advanceMinutes(20);

  expect(board.getSailing(SAILING_ID)).toMatchObject({ departed: false, delay: { minutes: 20 } });
});

test('getSailing returns undefined for an unknown or malformed id', async () => {
  const board = await startBoard();

  expect(['2027-01-12_7_3_1', '2030-01-01_7_3_1', ''].map(board.getSailing)).toEqual([undefined, undefined, undefined]);
});

test('sailings carry the forecasts that addForecasts sets', async () => {
  const forecast = { minutes: 6, lowMin: 2, highMin: 11 };
  const board = await startBoard((sailings) => sailings.map((sailing) => ({ ...sailing, forecast })));

  expect(board.getSailing(SAILING_ID).forecast).toEqual(forecast);
});

test('sailings are served without forecasts when addForecasts throws', async () => {
  const board = await startBoard(() => {
    throw new Error('corrupt model');
  });

  expect(board.getSailing(SAILING_ID).forecast).toBeNull();
});
