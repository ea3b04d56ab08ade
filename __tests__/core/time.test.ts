import { clockText, epochMs, offsetAt, offsetOf, planningDates, serviceDateAt, toIso } from '@dockward/core';
import fc from 'fast-check';

const instantArbitrary = fc
  .integer({ min: 1_700_000_000, max: 2_000_000_000 })
  .map((seconds) => new Date(seconds * 1000));
const offsetArbitrary = fc.constantFrom(-480, -420, 0, 330);

test('epochMs keeps the milliseconds of a Date', () => {
  expect(epochMs(new Date(1_500))).toBe(1_500);
});

test('toIso preserves the instant', () => {
  fc.assert(
    fc.property(instantArbitrary, offsetArbitrary, (instant, offsetMin) => {
      expect(new Date(toIso(instant, offsetMin))).toEqual(instant);
    }),
  );
});

test('offsetOf reads the offset that toIso wrote', () => {
  fc.assert(
    fc.property(instantArbitrary, offsetArbitrary, (instant, offsetMin) => {
      expect(offsetOf(toIso(instant, offsetMin))).toBe(offsetMin);
    }),
  );
});

test.each([true, false])('clockText with hour12=%s agrees with Intl', (hour12) => {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: 'Etc/GMT+8',
    timeStyle: 'short',
    hourCycle: hour12 ? 'h12' : 'h23',
  });
  fc.assert(
    fc.property(instantArbitrary, (instant) => {
      expect(clockText(instant, -480, hour12)).toBe(format.format(instant).replace(/\s/, '\u00a0'));
    }),
  );
});

test.each([
  ['2027-01-13T02:59:59-08:00', '2027-01-12'],
  ['2027-01-13T03:00:00-08:00', '2027-01-13'],
])('%s is in service day %s', (time, expectedDate) => {
  expect(serviceDateAt(time, -480)).toBe(expectedDate);
});

test.each([
  ['2027-03-14T01:59:59-08:00', -480],
  ['2027-03-14T03:00:00-07:00', -420],
])('the zone offset at %s is %i', (time, expectedOffset) => {
  const zone = { offsetMin: -480, change: { at: '2027-03-14T03:00:00-07:00', offsetMin: -420 } };
  expect(offsetAt(zone, time)).toBe(expectedOffset);
});

test('planningDates lists 7 consecutive days across a year end', () => {
  expect(planningDates('2026-12-28')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});
