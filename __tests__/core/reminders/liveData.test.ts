import { epochMs, evaluateTrip, getLiveShare } from '@dockward/core';
import fc from 'fast-check';

import { createTestEstimate } from './fixtures';
import { aBus, aDrive, aSailing, delayed, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { getMinutesFromNow } from '../../support/plans';

const SAILING = aSailing({ scheduledDepart: inMinutes(120) });

/** By default the previous estimate is a 20-minute drive with a live share of 0.6 and leave-by at minute 70. */
function evaluateDrive(drive, { previous = createTestEstimate(), sailing = SAILING } = {}) {
  return evaluateTrip(previous, { sailing, mode: 'drive', bufferMin: 10 }, { kind: 'drive', drive }, NOW).estimate;
}

test.each([
  [0.6, { kind: 'drive', drive: aDrive(20) }],
  [1, { kind: 'transit' }],
  [0, { kind: 'transit', realtimeOutage: true }],
  [0, { kind: 'cached' }],
])('getLiveShare is %d for case %#', (expected, travel) => {
  expect(getLiveShare(travel)).toBe(expected);
});

describe('during a traffic outage', () => {
  test('a shorter drive counts as a failed lookup', () => {
    expect(evaluateDrive(aDrive(19, { trafficOutage: true, liveShare: 0.5 }))).toMatchObject({
      travelMin: 20,
      liveShare: 0.6,
      lookupFailedAt: NOW.toISOString(),
    });
  });

  test.each([20, 21])('a drive of %i minutes is accepted', (travelMin) => {
    expect(evaluateDrive(aDrive(travelMin, { trafficOutage: true }))).toMatchObject({
      travelMin,
      lookupFailedAt: null,
    });
  });

  test('a shorter drive is accepted on a route that had no readings', () => {
    const previous = createTestEstimate({ liveShare: 0 });

    expect(evaluateDrive(aDrive(10, { trafficOutage: true, liveShare: 0 }), { previous }).travelMin).toBe(10);
  });

  test('a delay still moves the leave-by later', () => {
    const { leaveBy } = evaluateDrive(aDrive(10, { trafficOutage: true }), { sailing: delayed(SAILING, 7) });

    expect(getMinutesFromNow(leaveBy)).toBe(77);
  });

  test('no sequence of lookups moves the leave-by past the last live one', () => {
    const anyDrive = fc
      .record({ minutes: fc.integer({ min: 1, max: 60 }), liveShare: fc.constantFrom(0, 0.3, 0.6) })
      .map(({ minutes, liveShare }) => aDrive(minutes, { liveShare, trafficOutage: true }));
    fc.assert(
      fc.property(fc.array(anyDrive, { minLength: 1 }), (drives) => {
        const last = drives.reduce((previous, drive) => evaluateDrive(drive, { previous }), createTestEstimate());
        expect(epochMs(last.leaveBy)).toBeLessThanOrEqual(epochMs(inMinutes(70)));
      }),
    );
  });
});

test.each([
  [0.3, 10],
  [0.29, 20],
])('a 10-minute drive whose live share fell from 0.6 to %d gives a travelMin of %i', (liveShare, expected) => {
  expect(evaluateDrive(aDrive(10, { liveShare })).travelMin).toBe(expected);
});

test.each([
  [false, 80],
  [true, 70],
])('with realtimeOutage %s, a later bus gives a leave-by at minute %i', (realtimeOutage, expected) => {
  const lookup = { kind: 'transit', options: [aBus(80, 100)], chosen: null, realtimeOutage };
  const trip = { sailing: SAILING, mode: 'transit', bufferMin: 10 };

  const { estimate } = evaluateTrip(createTestEstimate({ liveShare: 1 }), trip, lookup, NOW);

  expect(getMinutesFromNow(estimate.leaveBy)).toBe(expected);
});
