import { metresBetween, terminalById } from '@dockward/core';
import fc from 'fast-check';

import { createWalkEndpoint, estimateWalkMinutes } from '../../../server/transit/walking/walks';
import { isWater } from '../../../server/transit/walking/water';

const toPoint = ([lat, lon]) => ({ lat, lon });
const estimateWalk = (from, to) => estimateWalkMinutes(createWalkEndpoint(from), createWalkEndpoint(to), 2400);

test.each([
  ['Elliott Bay', [47.6, -122.37], true],
  ['Lake Washington', [47.62, -122.26], true],
  ['Mercer Island', [47.57, -122.225], false],
  ['downtown Seattle', [47.608, -122.335], false],
  ['North Bend, east of the chart', [47.495, -121.786], false],
  ['Centralia, south of the chart', [46.72, -122.95], false],
])('isWater at %s, %j, is %s', (_name, position, expected) => {
  expect(isWater(toPoint(position))).toBe(expected);
});

test.each([
  ['Eagle Harbor', [47.615, -122.515], [47.6231, -122.5108]],
  ['Sinclair Inlet', [47.547, -122.6163], [47.5625, -122.6251]],
  ['Port Washington Narrows', [47.569, -122.615], [47.5625, -122.6251]],
  ['Liberty Bay', [47.736, -122.646], [47.731, -122.661]],
  ['Lake Union', [47.638, -122.343], [47.638, -122.326]],
])('no walk crosses %s', (_name, from, to) => {
  expect(metresBetween(toPoint(from), toPoint(to))).toBeLessThan(2000);
  expect(estimateWalk(toPoint(from), toPoint(to))).toBeNull();
});

test.each([7, 3, 4, 8, 12, 9, 22, 20, 16, 21])('the berth of terminal %i is a short walk from its entrance', (id) => {
  const terminal = terminalById(id);
  expect([1, 2, 3, 4, 5, 6, 7, 8]).toContain(estimateWalk(terminal, terminal.entrance));
});

test('a walk follows a curved waterfront', () => {
  expect(estimateWalk({ lat: 47.611, lon: -122.349 }, terminalById(7).entrance)).toBe(22);
});

test('no walk starts in open water', () => {
  expect(createWalkEndpoint({ lat: 47.61, lon: -122.43 })).toBeNull();
});

describe('between random points near the shore', () => {
  const point = fc
    .tuple(fc.integer({ min: 47_560, max: 47_580 }), fc.integer({ min: -122_640, max: -122_610 }))
    .map(([lat, lon]) => ({ lat: lat / 1000, lon: lon / 1000 }))
    .filter((each) => createWalkEndpoint(each) !== null);

  test('a walk takes the same time in both directions', () => {
    fc.assert(fc.property(point, point, (a, b) => estimateWalk(a, b) === estimateWalk(b, a)));
  });

  test('a walk is never quicker than the straight line', () => {
    fc.assert(fc.property(point, point, (a, b) => (estimateWalk(a, b) ?? Infinity) >= metresBetween(a, b) / 60));
  });
});
