import { addMinutes } from 'date-fns/addMinutes';

import { NOW } from '../../../dev/fixtures/rows';
import { throwawayDatabase } from '../../../dev/server/databases';
import { loadBackfill } from '../../../server/forecast/log/backfill';
import { convertHistory } from '../../../server/forecast/log/history';
import { loadDepartures, saveDepartures } from '../../../server/forecast/log/tables';
import { createLeg } from '../../support/departures';
import { closeAfterTest } from '../../support/server';

const DAY_MIN = 24 * 60;
const STARTED_AT = addMinutes(NOW, -10);

/** Times are minutes after `NOW`. */
function createHistoryRow(scheduledMin, departedMin = scheduledMin, fields = {}) {
  return {
    vesselName: 'Tacoma',
    departTerminalId: 7,
    arriveTerminalId: 3,
    scheduledDepart: addMinutes(NOW, scheduledMin),
    leftDock: addMinutes(NOW, departedMin),
    eta: null,
    ...fields,
  };
}

async function createFixture(rows = []) {
  const { db } = closeAfterTest(await throwawayDatabase());
  const ferries = { history: jest.fn(async () => rows) };
  const backfill = await loadBackfill(db, ferries, STARTED_AT);
  async function runUntilSettled(now = NOW, vesselNames = ['Tacoma']) {
    while (!backfill.isSettled(vesselNames, now)) await backfill.fetchNextBatch(vesselNames, now);
  }
  const loadLog = () => loadDepartures(db, new Date('2000-01-01'), new Date('2100-01-01'));
  return { db, ferries, backfill, runUntilSettled, loadLog };
}

test('nothing is requested in the first minutes after a start', async () => {
  const { backfill, ferries } = await createFixture();
  await backfill.fetchNextBatch(['Tacoma'], STARTED_AT);
  expect(ferries.history).not.toHaveBeenCalled();
});

test('a batch is one request for about two weeks of one vessel', async () => {
  const { backfill, ferries } = await createFixture();
  await backfill.fetchNextBatch(['Tacoma', 'Wenatchee'], NOW);
  expect(ferries.history.mock.calls).toEqual([['Tacoma', '2026-11-01', '2026-11-17']]);
});

test('every day of the last ten weeks is logged once', async () => {
  const rows = Array.from({ length: 70 }, (_, index) => createHistoryRow(-(index + 1) * DAY_MIN));
  const { runUntilSettled, loadLog } = await createFixture(rows);
  await runUntilSettled();
  expect(await loadLog()).toHaveLength(70);
});

test('a row outside the requested dates is ignored', async () => {
  const { runUntilSettled, loadLog } = await createFixture([createHistoryRow(400 * DAY_MIN)]);
  await runUntilSettled();
  expect(await loadLog()).toEqual([]);
});

test('the next night requests only the last few days', async () => {
  const { runUntilSettled, ferries } = await createFixture();
  await runUntilSettled();
  ferries.history.mockClear();
  await runUntilSettled(addMinutes(NOW, DAY_MIN));
  expect(ferries.history.mock.calls).toEqual([['Tacoma', '2027-01-10', '2027-01-13']]);
});

test('a restart does not repeat a finished backfill', async () => {
  const { db, ferries, runUntilSettled } = await createFixture();
  await runUntilSettled();
  expect((await loadBackfill(db, ferries, STARTED_AT)).isSettled(['Tacoma'], NOW)).toBe(true);
});

test('a failed vessel does not block the others', async () => {
  const { backfill, ferries } = await createFixture();
  ferries.history.mockRejectedValueOnce(new Error('HTTP 500'));
  await expect(backfill.fetchNextBatch(['Tacoma', 'Wenatchee'], NOW)).rejects.toThrow('HTTP 500');
  await backfill.fetchNextBatch(['Tacoma', 'Wenatchee'], NOW);
  expect(ferries.history.mock.calls.map(([vesselName]) => vesselName)).toEqual(['Tacoma', 'Wenatchee']);
});

test('a failed batch is repeated after an hour and no sooner', async () => {
  const { backfill, ferries } = await createFixture();
  ferries.history.mockRejectedValueOnce(new Error('HTTP 500'));
  await expect(backfill.fetchNextBatch(['Tacoma'], NOW)).rejects.toThrow('HTTP 500');
  await backfill.fetchNextBatch(['Tacoma'], addMinutes(NOW, 59));
  await backfill.fetchNextBatch(['Tacoma'], addMinutes(NOW, 60));
  const [failedCall] = ferries.history.mock.calls;
  expect(ferries.history.mock.calls).toEqual([failedCall, failedCall]);
});

test("the operator's departure time replaces the logged one, and the logged ETA is kept", async () => {
  const { db, runUntilSettled, loadLog } = await createFixture([createHistoryRow(-1000, -993)]);
  await saveDepartures(db, [createLeg({ scheduledAt: -1000, departedAt: -990, eta: -960 })]);
  await runUntilSettled();
  expect(await loadLog()).toEqual([createLeg({ scheduledAt: -1000, departedAt: -993, eta: -960 })]);
});

describe('convertHistory', () => {
  test.each([
    [3, 'sea-bi'],
    [4, 'sea-br'],
  ])('a departure from Seattle with no destination, after one from terminal %d, is on %s', (terminalId, routeId) => {
    const rows = [
      createHistoryRow(0, 0, { departTerminalId: terminalId, arriveTerminalId: null }),
      createHistoryRow(80, 80, { arriveTerminalId: null }),
    ];
    expect(convertHistory(rows).map((departure) => departure.routeId)).toEqual([routeId, routeId]);
  });

  test('a first departure from Seattle with no destination is to Bremerton', () => {
    expect(convertHistory([createHistoryRow(0, 0, { arriveTerminalId: null })])[0].routeId).toBe('sea-br');
  });

  test('of two rows for one leg, the later departure is kept', () => {
    expect(convertHistory([createHistoryRow(0, 9), createHistoryRow(0, 2)])).toEqual([
      createLeg({ scheduledAt: 0, departedAt: 9 }),
    ]);
  });

  test('a vessel name has one spelling with or without its space', () => {
    const rows = ['Walla Walla', 'WallaWalla'].map((vesselName) => createHistoryRow(0, 0, { vesselName }));
    expect(convertHistory(rows)).toHaveLength(1);
  });
});
