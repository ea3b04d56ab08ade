import { findBulletinDelay, findPostedWaitMin, isCancelledByBulletin, listBulletinEffects } from '@dockward/core';
import fc from 'fast-check';

import {
  BAINBRIDGE,
  BREMERTON,
  buildTrackedSailing,
  FAUNTLEROY,
  SEATTLE,
  SOUTHWORTH,
  toTime,
  VASHON,
} from '../../support/tracking';

const SECOND_VESSEL = { vesselId: 37, vesselName: 'Wenatchee', vesselPosition: 2 };
const BEHIND = { kind: 'behind', boat: { position: 1, name: null }, minutes: 25 };
const WAIT = { kind: 'wait', terminalId: SEATTLE, arriveTerminalId: null, minutes: 60 };

const buildSailing = (minute, fields) => buildTrackedSailing(SEATTLE, BAINBRIDGE, minute, fields);

/** One bulletin per effect. `published` and `withdrawn` are minutes after `NOW`. */
function publishEffects(...effects) {
  return listBulletinEffects(
    effects.map(({ published = 0, withdrawn = null, ...effect }) => ({
      effects: [effect],
      publishedAt: toTime(published),
      withdrawnAt: toTime(withdrawn),
    })),
  );
}

test('effects published at the same time are ordered by how long they stayed listed', () => {
  const effects = publishEffects({ ...BEHIND, withdrawn: 9 }, BEHIND, { ...BEHIND, withdrawn: 5 });

  expect(effects.map(({ withdrawnAt }) => withdrawnAt)).toEqual([toTime(5), toTime(9), null]);
});

describe('a vessel is behind', () => {
  const WHOLE_ROUTE = { ...BEHIND, boat: { position: null, name: null } };

  const getDelayMin = (sailing, effects, departures = []) =>
    findBulletinDelay(sailing, departures, publishEffects(...effects))?.minutes;

  const buildDeparture = (minute, lateMin, fields) =>
    buildSailing(minute, { ...fields, state: { departed: true, leftDock: toTime(minute + lateMin) } });

  test.each([
    [-10, 25],
    [90, 25],
    [91, undefined],
  ])('a sailing %d minutes after publication gets a delay of %s', (minute, expectedMin) => {
    expect(getDelayMin(buildSailing(minute), [BEHIND])).toBe(expectedMin);
  });

  test('the other vessel is unaffected', () => {
    expect(getDelayMin(buildSailing(30, SECOND_VESSEL), [BEHIND])).toBeUndefined();
  });

  test('a sailing with no known vessel is unaffected by a bulletin that names one', () => {
    const effect = { ...BEHIND, boat: { position: null, name: 'Tacoma' } };

    expect(getDelayMin(buildSailing(30, { vesselName: null }), [effect])).toBeUndefined();
  });

  test('a bulletin that names no vessel applies to every vessel', () => {
    expect(getDelayMin(buildSailing(30, SECOND_VESSEL), [WHOLE_ROUTE])).toBe(25);
  });

  test.each([
    ['KALEETAN', 25],
    ['Tacoma', undefined],
  ])('after a swap to the Kaleetan, the name %s gives a delay of %s', (name, expectedMin) => {
    const swapped = buildSailing(30, { state: { vessel: { id: 17, name: 'Kaleetan' } } });

    expect(getDelayMin(swapped, [{ ...BEHIND, boat: { position: null, name } }])).toBe(expectedMin);
  });

  test.each([
    ['a newer bulletin replaces it', [{ ...BEHIND, minutes: 15, published: 10 }, BEHIND], 15],
    ['"back on schedule" ends it', [BEHIND, { ...BEHIND, minutes: 0, published: 10 }], undefined],
    ['withdrawal ends it', [{ ...BEHIND, withdrawn: 10 }], undefined],
    ['a newer posted wait does not end it', [BEHIND, { ...WAIT, published: 10 }], 25],
    ['5 minutes is a delay', [{ ...BEHIND, minutes: 5 }], 5],
    ['under 5 minutes is no delay', [{ ...BEHIND, minutes: 4 }], undefined],
  ])('%s', (_description, effects, expectedMin) => {
    expect(getDelayMin(buildSailing(30), effects)).toBe(expectedMin);
  });

  test.each([
    ['lapses when the vessel leaves 10 minutes better', buildDeparture(0, 15), undefined],
    ['lapses when the vessel leaves on time at the moment of publication', buildDeparture(0, 0), undefined],
    ['stands when the vessel leaves 9 minutes better', buildDeparture(0, 16), 25],
    ['stands when the vessel left on time before publication', buildDeparture(-40, 0), 25],
    ['stands when the other vessel leaves on time', buildDeparture(5, 0, SECOND_VESSEL), 25],
  ])('it %s', (_description, departure, expectedMin) => {
    expect(getDelayMin(buildSailing(60), [BEHIND], [departure])).toBe(expectedMin);
  });

  test('a bulletin about the whole route lapses only for the vessel that recovered', () => {
    const sailings = [buildSailing(60), buildSailing(60, SECOND_VESSEL)];

    const delays = sailings.map((sailing) => getDelayMin(sailing, [WHOLE_ROUTE], [buildDeparture(5, 0)]));

    expect(delays).toEqual([undefined, 25]);
  });
});

describe('sailings are cancelled', () => {
  const CANCELLED = {
    kind: 'cancelled',
    departTerminalId: SEATTLE,
    arriveTerminalId: null,
    scheduledDepart: toTime(30),
  };
  const REINSTATED = { ...CANCELLED, kind: 'reinstated', published: 5 };

  const isCancelled = (...effects) =>
    isCancelledByBulletin(buildSailing(30), [buildSailing(30)], publishEffects(...effects));

  test.each([
    ['the named departure', [CANCELLED], true],
    ['the named destination', [{ ...CANCELLED, arriveTerminalId: BAINBRIDGE }], true],
    ['another destination', [{ ...CANCELLED, arriveTerminalId: BREMERTON }], false],
    ['another terminal', [{ ...CANCELLED, departTerminalId: BAINBRIDGE }], false],
    ['another time', [{ ...CANCELLED, scheduledDepart: toTime(35) }], false],
    ['a withdrawn cancellation', [{ ...CANCELLED, withdrawn: 10 }], true],
    ['a cancellation followed by a delay', [CANCELLED, { ...BEHIND, published: 10 }], true],
    ['a reversal', [CANCELLED, REINSTATED], false],
    ['a withdrawn reversal', [CANCELLED, { ...REINSTATED, withdrawn: 10 }], false],
  ])('%s', (_description, effects, expected) => {
    expect(isCancelled(...effects)).toBe(expected);
  });

  test.each([
    ['the same vessel', {}, true],
    ['another vessel', SECOND_VESSEL, false],
  ])('a second destination served by %s at the same time', (_description, vessel, expected) => {
    const rows = [buildTrackedSailing(VASHON, FAUNTLEROY, 30), buildTrackedSailing(VASHON, SOUTHWORTH, 30, vessel)];
    const effects = publishEffects({ ...CANCELLED, departTerminalId: VASHON, arriveTerminalId: FAUNTLEROY });

    expect(isCancelledByBulletin(rows[1], rows, effects)).toBe(expected);
  });

  test.each([
    ['from another terminal', buildTrackedSailing(FAUNTLEROY, VASHON, 30)],
    ['to a destination that the vessel serves at another time', buildTrackedSailing(VASHON, FAUNTLEROY, 90)],
  ])('a sailing is unaffected by a simultaneous cancellation %s', (_description, other) => {
    const sailing = buildTrackedSailing(VASHON, SOUTHWORTH, 30);
    const { departTerminalId, arriveTerminalId } = other;
    const effects = publishEffects({ ...CANCELLED, departTerminalId, arriveTerminalId });

    expect(isCancelledByBulletin(sailing, [sailing, other], effects)).toBe(false);
  });

  test('the newest bulletin decides, in whatever order the feed lists them', () => {
    const effectArbitrary = fc.record({ kind: fc.constantFrom('cancelled', 'reinstated'), published: fc.nat(600) });
    const effectsArbitrary = fc.uniqueArray(effectArbitrary, { minLength: 1, selector: ({ published }) => published });

    fc.assert(
      fc.property(effectsArbitrary, (effects) => {
        const newest = effects.reduce((a, b) => (a.published > b.published ? a : b));

        expect(isCancelled(...effects.map((effect) => ({ ...CANCELLED, ...effect })))).toBe(
          newest.kind === 'cancelled',
        );
      }),
    );
  });
});

describe('a wait for drivers is posted', () => {
  const getWaitMin = (sailingMinute, nowMinute, effects = [WAIT]) =>
    findPostedWaitMin(buildSailing(sailingMinute), publishEffects(...effects), toTime(nowMinute));

  test('it applies to sailings within the wait plus 2 hours of now', () => {
    expect([210, 211].map((minute) => getWaitMin(minute, 30))).toEqual([60, 0]);
  });

  test('it ends after 6 hours', () => {
    expect([359, 360].map((nowMinute) => getWaitMin(400, nowMinute))).toEqual([60, 0]);
  });

  test.each([
    ['another terminal is unaffected', [{ ...WAIT, terminalId: BAINBRIDGE }], 0],
    ['another destination is unaffected', [{ ...WAIT, arriveTerminalId: BREMERTON }], 0],
    ['withdrawal ends it', [{ ...WAIT, withdrawn: 10 }], 0],
    ['"no extended wait" ends it', [WAIT, { ...WAIT, minutes: 0, published: 10 }], 0],
    ['a newer wait replaces it', [{ ...WAIT, minutes: 120, published: 10 }, WAIT], 120],
    ['it stays ended when its replacement is withdrawn', [WAIT, { ...WAIT, published: 10, withdrawn: 20 }], 0],
    ['a listed wait outranks a withdrawn one of the same time', [WAIT, { ...WAIT, withdrawn: 20 }], 60],
  ])('%s', (_description, effects, expectedMin) => {
    expect(getWaitMin(90, 30, effects)).toBe(expectedMin);
  });
});
