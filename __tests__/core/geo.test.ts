import { coarsen, headingBetween, inRegion, metresBetween, terminalById } from '@dockward/core';

import { POULSBO } from '../../dev/fixtures/places';

test('Seattle and Bainbridge are 12.9 km apart', () => {
  expect(metresBetween(terminalById(7), terminalById(3)) / 1000).toBeCloseTo(12.9, 1);
});

test('the heading from Seattle to Bainbridge is 280 degrees', () => {
  expect(headingBetween(terminalById(7), terminalById(3))).toBeCloseTo(280, 0);
});

test('coarsen rounds to 3 decimals', () => {
  expect(coarsen({ lat: 47.73649, lon: -122.64651 })).toEqual({ lat: 47.736, lon: -122.647 });
});

test.each([
  [{}, true],
  [{ lat: 45 }, false],
  [{ lat: 50 }, false],
  [{ lon: -125 }, false],
  [{ lon: -116 }, false],
])('Poulsbo with %o: inRegion is %s', (override, expected) => {
  expect(inRegion({ ...POULSBO, ...override })).toBe(expected);
});
