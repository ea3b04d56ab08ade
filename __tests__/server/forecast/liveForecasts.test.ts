import { shiftDate } from '@dockward/core';

import { aSailing, delayed, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { createSailingForecaster } from '../../../server/forecast/liveForecasts';
import { reconstructContext } from '../../../server/forecast/model/context';
import { getLegKey, sortByTimetable } from '../../../server/forecast/model/legs';
import { predictDelay } from '../../../server/forecast/model/predict';
import { trainModel } from '../../../server/forecast/model/train';
import { generateDepartures, NOW_MINUTE, TODAY } from '../../support/departures';

const MODEL = trainModel(generateDepartures(7));
const TACOMA = { id: 32, updatedAt: inMinutes(0), eta: null };
const FROM_SEATTLE = { departTerminalId: 7, arriveTerminalId: 3 };

/** The Tacoma left Seattle 25 minutes late, and is next due out of Bainbridge in 20 minutes. */
const LATE_DEPARTURE = aSailing({
  ...FROM_SEATTLE,
  scheduledDepart: inMinutes(-30),
  departed: true,
  leftDock: inMinutes(-5),
});
const NEXT_SAILING = aSailing({ scheduledDepart: inMinutes(20) });

const createState = (fields = {}) => ({ vessels: [TACOMA], now: NOW, getLoggedDeparture: () => undefined, ...fields });

function forecastMinutes(sailings, stateFields = {}) {
  return createSailingForecaster()(sailings, null, createState(stateFields)).map(
    (forecast) => forecast?.minutes ?? null,
  );
}

test("a vessel's late departure delays its next sailing", () => {
  expect(forecastMinutes([LATE_DEPARTURE, NEXT_SAILING])).toEqual([null, 25]);
});

test('the ETA of a vessel under way is used', () => {
  const vessel = { ...TACOMA, departingTerminalId: 7, scheduledDepart: inMinutes(-30), eta: inMinutes(40) };
  expect(forecastMinutes([LATE_DEPARTURE, NEXT_SAILING], { vessels: [vessel] })).toEqual([null, 34]);
});

test.each([
  ['cancelled', { cancelled: true }],
  ['departed at an unknown time', { departed: true, tracked: false }],
  ['past its time with no live status', { scheduledDepart: inMinutes(-10), tracked: false }],
])('a sailing that is %s has no forecast', (_name, fields) => {
  expect(forecastMinutes([aSailing(fields)])).toEqual([null]);
});

test('a sailing with no live status does not delay the next one', () => {
  const untracked = aSailing({ ...FROM_SEATTLE, scheduledDepart: inMinutes(-30), tracked: false });
  expect(forecastMinutes([untracked, NEXT_SAILING])).toEqual([null, 0]);
});

test('a docked vessel is overdue only up to the time of its position', () => {
  const vessels = [{ ...TACOMA, updatedAt: inMinutes(-3) }];
  expect(forecastMinutes([aSailing({ scheduledDepart: inMinutes(-4) })], { vessels })).toEqual([1]);
});

test('a vessel recovers its delay during a cancelled round trip', () => {
  const sailings = [
    LATE_DEPARTURE,
    { ...NEXT_SAILING, cancelled: true },
    aSailing({ ...FROM_SEATTLE, scheduledDepart: inMinutes(70), cancelled: true }),
    aSailing({ scheduledDepart: inMinutes(120) }),
  ];
  expect(forecastMinutes(sailings).at(-1)).toBe(0);
});

test('sailings with no assigned vessel do not delay each other', () => {
  const sailings = [LATE_DEPARTURE, NEXT_SAILING].map((sailing) => ({ ...sailing, vesselId: null, vesselName: null }));
  expect(forecastMinutes(sailings)).toEqual([null, 0]);
});

test('both rows of a departure to two destinations get the same forecast', () => {
  const sailings = [
    { ...LATE_DEPARTURE, routeId: 'f-v-s', departTerminalId: 22, arriveTerminalId: 9 },
    aSailing({ departTerminalId: 9, arriveTerminalId: 22, scheduledDepart: inMinutes(1) }),
    aSailing({ departTerminalId: 9, arriveTerminalId: 20, scheduledDepart: inMinutes(1) }),
  ];
  expect(forecastMinutes(sailings)).toEqual([null, 25, 25]);
});

test('a forecast is at least the detected delay', () => {
  expect(forecastMinutes([delayed(NEXT_SAILING, 12)])).toEqual([12]);
});

test("a bulletin's delay is no lower bound", () => {
  expect(forecastMinutes([delayed(NEXT_SAILING, 0, 30)])).toEqual([0]);
});

test('a memoized day is recomputed when a sailing changes', () => {
  const forecastSailings = createSailingForecaster();
  forecastSailings([{ ...LATE_DEPARTURE, leftDock: inMinutes(-30) }, NEXT_SAILING], null, createState());
  expect(forecastSailings([LATE_DEPARTURE, NEXT_SAILING], null, createState())[1].minutes).toBe(25);
});

test('a memoized day is recomputed when the model changes', () => {
  const forecastSailings = createSailingForecaster();
  const ruleForecasts = forecastSailings([LATE_DEPARTURE, NEXT_SAILING], null, createState());
  expect(forecastSailings([LATE_DEPARTURE, NEXT_SAILING], MODEL, createState())).not.toEqual(ruleForecasts);
});

test('the live forecasts equal those that a replay of the logged day gives', () => {
  const departures = sortByTimetable(generateDepartures(1, shiftDate(TODAY, 1)));
  const sailings = departures.map(({ vessel, terminalId, scheduledAt, departedAt }) =>
    aSailing({
      ...(terminalId === 7 && FROM_SEATTLE),
      ...(departedAt < NOW_MINUTE && { departed: true, leftDock: inMinutes(departedAt - NOW_MINUTE) }),
      vesselName: vessel,
      scheduledDepart: inMinutes(scheduledAt - NOW_MINUTE),
    }),
  );
  const state = createState({ getLoggedDeparture: (key) => departures.find((leg) => getLegKey(leg) === key) });

  const expected = departures.map((leg) =>
    leg.departedAt < NOW_MINUTE ? null : predictDelay(MODEL, reconstructContext(leg, departures, NOW_MINUTE), TODAY),
  );
  expect(createSailingForecaster()(sailings, MODEL, state)).toEqual(expected);
});
