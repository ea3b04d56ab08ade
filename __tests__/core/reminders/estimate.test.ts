import { createEstimate, evaluateTrip, evaluateUnknownSailing, getDepartureTime } from '@dockward/core';

import { createTestEstimate } from './fixtures';
import { aBus, aDrive, aSailing, delayed, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { createTime, planDrive, planTransit } from '../../support/plans';

const SAILING = aSailing({ scheduledDepart: inMinutes(120) });
const FAILED_LOOKUP = { kind: 'unknown' };
const DRIVE_LOOKUP = { kind: 'drive', drive: aDrive(20) };

const createUtcIso = (minute) => createTime(minute).toISOString();
const createTransitLookup = (...options) => ({ kind: 'transit', options, chosen: null });

/** Evaluates at `NOW` a reminder whose previous leave-by is at minute 70. `previous` overrides fields of that estimate. */
function evaluateReminder(lookup, { previous = {}, sailing = SAILING, mode = 'drive' } = {}) {
  const previousEstimate = createTestEstimate({ leaveBy: createUtcIso(70), ...previous });
  return evaluateTrip(previousEstimate, { sailing, mode, bufferMin: 10 }, lookup, NOW);
}

describe('createEstimate', () => {
  test('serialises a drive plan', () => {
    const sailing = delayed(SAILING, 0, 30);

    expect(createEstimate({ sailing, mode: 'drive' }, planDrive(sailing))).toEqual({
      scheduledDepart: inMinutes(120),
      delayMin: 30,
      cutoffMin: 20,
      travelMin: 20,
      liveShare: 0.6,
      leaveBy: createUtcIso(120 + 30 - 20 - 20 - 10),
      leaveEarly: { at: createUtcIso(120 - 20 - 20 - 10), reason: 'mayRecover' },
      percent: 100,
      timeOnly: true,
      connection: null,
      obstacle: null,
      lookupFailedAt: null,
    });
  });

  test('keeps the mode and line of a connection', () => {
    const plan = planTransit(SAILING, [aBus(70, 100)]);

    expect(createEstimate({ sailing: SAILING, mode: 'transit' }, plan).connection).toEqual({
      mode: 'bus',
      line: '390',
    });
  });
});

test('getDepartureTime adds the delay to the scheduled time', () => {
  expect(getDepartureTime(createTestEstimate({ delayMin: 7 }))).toEqual(createTime(127));
});

describe('after a successful lookup', () => {
  test('a drive that is 8 minutes longer moves the leave-by 8 minutes earlier', () => {
    expect(evaluateReminder({ kind: 'drive', drive: aDrive(28) })).toMatchObject({
      sailingState: 'running',
      estimate: { travelMin: 28, leaveBy: createUtcIso(62) },
    });
  });

  test('lookupFailedAt is cleared', () => {
    const previous = { lookupFailedAt: createUtcIso(-4) };

    expect(evaluateReminder(DRIVE_LOOKUP, { previous }).estimate.lookupFailedAt).toBeNull();
  });

  test('a leave-early time whose reason has ended is dropped', () => {
    const previous = { leaveEarly: { at: createUtcIso(50), reason: 'filling' } };

    expect(evaluateReminder(DRIVE_LOOKUP, { previous }).estimate.leaveEarly).toBeNull();
  });
});

describe.each([
  ['a failed lookup', FAILED_LOOKUP],
  ['no lookup', null],
])('after %s', (_description, lookup) => {
  test('the leave-by follows a new delay with the previous drive time', () => {
    expect(evaluateReminder(lookup, { sailing: delayed(SAILING, 7) }).estimate.leaveBy).toBe(createUtcIso(77));
  });

  test('the previous connection is kept', () => {
    const previous = { connection: { mode: 'bus', line: '390' } };

    expect(evaluateReminder(lookup, { previous, mode: 'transit' }).estimate).toMatchObject(previous);
  });

  test('a trip with no connection still has none', () => {
    const previous = { obstacle: 'noConnection', percent: 0 };

    expect(evaluateReminder(lookup, { previous, mode: 'transit' })).toMatchObject({
      sailingState: 'running',
      estimate: previous,
    });
  });

  test.each([0, 50])('a leave-early time at minute %i is kept', (minute) => {
    const previous = { leaveEarly: { at: createUtcIso(minute), reason: 'filling' } };

    expect(evaluateReminder(lookup, { previous }).estimate).toMatchObject(previous);
  });

  test('a leave-early time in the past is dropped', () => {
    const previous = { leaveEarly: { at: createUtcIso(-1), reason: 'filling' } };

    expect(evaluateReminder(lookup, { previous }).estimate.leaveEarly).toBeNull();
  });

  test('a leave-early time is dropped when the leave-by moves', () => {
    const previous = { leaveEarly: { at: createUtcIso(50), reason: 'filling' } };

    expect(evaluateReminder(lookup, { previous, sailing: delayed(SAILING, 7) }).estimate.leaveEarly).toBeNull();
  });
});

test.each([
  ['is set by the first failure', FAILED_LOOKUP, null, createUtcIso(0)],
  ['is unchanged by a later failure', FAILED_LOOKUP, createUtcIso(-4), createUtcIso(-4)],
  ['stays null without a lookup', null, null, null],
  ['stays set without a lookup', null, createUtcIso(-4), createUtcIso(-4)],
])('lookupFailedAt %s', (_description, lookup, lookupFailedAt, expected) => {
  expect(evaluateReminder(lookup, { previous: { lookupFailedAt } }).estimate.lookupFailedAt).toBe(expected);
});

describe('a trip that can no longer be planned', () => {
  test('keeps its previous delay when the sailing is cancelled', () => {
    const sailing = { ...SAILING, cancelled: true };

    expect(evaluateReminder(DRIVE_LOOKUP, { sailing, previous: { delayMin: 12 } })).toMatchObject({
      sailingState: 'cancelled',
      estimate: { delayMin: 12 },
    });
  });

  test('takes the final delay when the sailing has departed', () => {
    const sailing = delayed({ ...SAILING, departed: true }, 7);

    expect(evaluateReminder(DRIVE_LOOKUP, { sailing })).toMatchObject({
      sailingState: 'departed',
      estimate: { delayMin: 7 },
    });
  });

  test.each([
    ['noCars', DRIVE_LOOKUP, { sailing: { ...SAILING, takesCars: false } }],
    ['noConnection', createTransitLookup(), { mode: 'transit' }],
  ])('has odds of 0 at its last leave-by with the obstacle %s', (obstacle, lookup, options) => {
    expect(evaluateReminder(lookup, options)).toMatchObject({
      sailingState: 'running',
      estimate: { obstacle, percent: 0, leaveBy: createUtcIso(70) },
    });
  });

  test('keeps its last estimate when the lookup finds no route', () => {
    expect(evaluateReminder({ kind: 'noRoute', code: 'no_road_route' })).toMatchObject({
      sailingState: 'running',
      estimate: { percent: 95, leaveBy: createUtcIso(70) },
    });
  });

  test('is planned again when a lookup finds a connection', () => {
    const options = { previous: { obstacle: 'noConnection' }, mode: 'transit' };

    expect(evaluateReminder(createTransitLookup(aBus(60, 90)), options).estimate).toMatchObject({
      obstacle: null,
      leaveBy: createUtcIso(60),
    });
  });
});

test.each([
  [null, createUtcIso(0)],
  [createUtcIso(-4), createUtcIso(-4)],
])('an unknown sailing keeps its estimate, and lookupFailedAt %s becomes %s', (lookupFailedAt, expected) => {
  expect(evaluateUnknownSailing(createTestEstimate({ lookupFailedAt }), NOW)).toEqual({
    sailingState: 'unknown',
    estimate: createTestEstimate({ lookupFailedAt: expected }),
  });
});

describe('when a delay vanishes', () => {
  function evaluateWithoutDelay(scheduledMinute, previousDelayMin, fields = {}) {
    const scheduledDepart = inMinutes(scheduledMinute);
    const previous = { scheduledDepart, delayMin: previousDelayMin };
    return evaluateReminder(DRIVE_LOOKUP, { previous, sailing: aSailing({ scheduledDepart, ...fields }) });
  }

  test.each([true, false])('after the scheduled time, the estimate is kept and ages (tracked: %s)', (tracked) => {
    expect(evaluateWithoutDelay(-5, 60, { tracked })).toMatchObject({
      sailingState: 'running',
      estimate: { delayMin: 60, leaveBy: createUtcIso(70), lookupFailedAt: createUtcIso(0) },
    });
  });

  test.each([
    ['at the scheduled time', 0, 0],
    ['at the delayed departure', 60, -60],
    ['after the delayed departure', 0, -61],
  ])('%s, a delayMin of 60 becomes %i', (_description, expected, scheduledMinute) => {
    expect(evaluateWithoutDelay(scheduledMinute, 60).estimate.delayMin).toBe(expected);
  });

  test.each(['departed', 'cancelled'])('a %s sailing is still reported', (state) => {
    expect(evaluateWithoutDelay(-5, 60, { [state]: true }).sailingState).toBe(state);
  });
});
