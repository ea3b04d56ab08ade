import { pruneSpaceSeries, recordSpaceReading, SAMPLE_RETENTION_MIN } from '@dockward/core';
import fc from 'fast-check';

import { toTime } from '../../support/tracking';

const CAPACITY = 197;
const DEFAULT_READING = { vesselId: 32, capacity: CAPACITY, cancelled: false, isNextSailing: true };

/** Records one reading a minute from minute 0. A number or null stands for `spacesLeft`. */
function recordReadings(...readings) {
  return readings.reduce((series, reading, minute) => {
    const fields = typeof reading === 'number' || reading === null ? { spacesLeft: reading } : reading;
    return recordSpaceReading(series, { ...DEFAULT_READING, ...fields }, toTime(minute));
  }, undefined);
}

const listCounts = ({ samples }) => samples.map(({ spacesLeft }) => spacesLeft);
const UNCOUNTED = { spacesLeft: CAPACITY, isNextSailing: false };

test('each count is appended with its time', () => {
  expect(recordReadings(50, 48).samples).toEqual([
    { at: toTime(0), spacesLeft: 50 },
    { at: toTime(1), spacesLeft: 48 },
  ]);
});

test('a negative count is recorded as 0', () => {
  expect(listCounts(recordReadings(-21))).toEqual([0]);
});

test('a hidden count is no data', () => {
  expect(recordReadings(null)).toMatchObject({ counting: false, samples: [] });
});

test('a count that becomes hidden is kept with its original time', () => {
  expect(recordReadings(12, null).samples).toEqual([{ at: toTime(0), spacesLeft: 12 }]);
});

test('full capacity on a later sailing means that counting has not begun', () => {
  expect(recordReadings(UNCOUNTED).counting).toBe(false);
});

test('full capacity on the next sailing is a count', () => {
  expect(recordReadings(CAPACITY).counting).toBe(true);
});

test('less than capacity on a later sailing is a count', () => {
  expect(recordReadings({ spacesLeft: 150, isNextSailing: false }).counting).toBe(true);
});

test('only the newest of the leading full-capacity samples is kept', () => {
  expect(recordReadings(UNCOUNTED, UNCOUNTED, CAPACITY, 195).samples).toEqual([
    { at: toTime(2), spacesLeft: CAPACITY },
    { at: toTime(3), spacesLeft: 195 },
  ]);
});

test('a later sailing that reverts to full capacity keeps its last count', () => {
  expect(listCounts(recordReadings(40, UNCOUNTED))).toEqual([40]);
});

test('the next sailing can return to full capacity', () => {
  expect(listCounts(recordReadings(190, CAPACITY))).toEqual([190, CAPACITY]);
});

test.each([
  ['vessel', { vesselId: 17 }],
  ['capacity', { capacity: 140 }],
])('a new %s restarts the series', (_field, change) => {
  expect(listCounts(recordReadings(100, 98, { spacesLeft: 40, ...change }))).toEqual([40]);
});

test('a reading that omits the vessel and capacity does not restart the series', () => {
  expect(listCounts(recordReadings(100, { vesselId: null, capacity: 0, spacesLeft: null }, 98))).toEqual([100, 98]);
});

test('the cancelled flag follows the latest reading', () => {
  expect(recordReadings(100, { spacesLeft: null, cancelled: true }).cancelled).toBe(true);
  expect(recordReadings({ spacesLeft: null, cancelled: true }, 100).cancelled).toBe(false);
});

test('samples are kept for 3 hours', () => {
  const series = recordReadings(50, 49, 48);

  expect(listCounts(pruneSpaceSeries(series, toTime(SAMPLE_RETENTION_MIN + 1)))).toEqual([49, 48]);
});

test('pruning returns the same object when no sample has expired', () => {
  const series = recordReadings(50, 49);

  expect(pruneSpaceSeries(series, toTime(2))).toBe(series);
});

test('samples stay in strictly increasing time order, even if the clock is set back', () => {
  const pollArbitrary = fc.record({ minute: fc.nat(20), spacesLeft: fc.option(fc.nat(CAPACITY)) });

  fc.assert(
    fc.property(fc.array(pollArbitrary, { minLength: 1 }), (polls) => {
      const { samples } = polls.reduce(
        (series, { minute, spacesLeft }) =>
          recordSpaceReading(series, { ...DEFAULT_READING, spacesLeft }, toTime(minute)),
        undefined,
      );
      return samples.slice(1).every(({ at }, index) => at > samples[index].at);
    }),
  );
});

test('the length of the uncounted stretch does not affect the series', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 120 }), fc.array(fc.nat(CAPACITY - 1)), (uncountedMin, counts) => {
      const series = recordReadings(...Array(uncountedMin).fill(UNCOUNTED), ...counts);

      expect(listCounts(series)).toEqual([CAPACITY, ...counts]);
    }),
  );
});
