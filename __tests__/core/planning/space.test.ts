import { deckOf, fillRate, fillTrend, findOldestStaleTime, isStale, movingMinutes, spacesAt } from '@dockward/core';
import fc from 'fast-check';

import { aSailing, counted, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { createSamples, createTime } from '../../support/plans';

describe('fillRate', () => {
  test.each([
    [[]],
    [[[0, 40]]],
    [
      [
        [-1.9, 44],
        [0, 40],
      ],
    ],
  ])('is null for samples %j', (points) => {
    expect(fillRate(createSamples(...points))).toBeNull();
  });

  test('needs only two samples 2 minutes apart', () => {
    expect(fillRate(createSamples([-2, 44], [0, 40]))).toBe(2);
  });

  test('is the least-squares slope, not the slope between the end points', () => {
    expect(fillRate(createSamples([-30, 100], [-20, 100], [-10, 100], [0, 70]))).toBeCloseTo(0.9);
  });

  test('includes a sample exactly 60 minutes old and excludes older ones', () => {
    expect(fillRate(createSamples([-61, 190], [-60, 100], [0, 40]))).toBe(1);
  });

  test('recovers the rate of any linear series, floored at 0', () => {
    const agesArbitrary = fc.uniqueArray(fc.nat(60), { minLength: 3 });
    fc.assert(
      fc.property(agesArbitrary, fc.integer({ min: -3, max: 5 }), (ages, rate) => {
        const points = ages.sort((a, b) => b - a).map((age) => [-age, 200 + age * rate]);
        expect(fillRate(createSamples(...points))).toBeCloseTo(Math.max(0, rate));
      }),
    );
  });
});

test.each([
  [0, 'steady'],
  [0.04, 'steady'],
  [0.05, 'filling'],
  [1.9, 'filling'],
  [2, 'fillingFast'],
])('a rate of %d a minute is %s', (rate, expectedTrend) => {
  expect(fillTrend(rate)).toBe(expectedTrend);
});

test.each([
  [25, 15],
  [50, -10],
  [-10, 40],
])('40 spaces falling 1 a minute, projected %i minutes on, are %i', (minutes, expectedSpaces) => {
  expect(spacesAt(deckOf(counted(aSailing(), 40, 1)), inMinutes(minutes))).toBe(expectedSpaces);
});

test.each(['driveUpSpacesLeft', 'spacesUpdatedAt'])('a sailing with a null %s has no count', (field) => {
  expect(deckOf({ ...counted(aSailing(), 40), [field]: null })).toBeNull();
});

test.each([
  [[], 0],
  [
    [
      [-20, 90],
      [0, 90],
    ],
    0,
  ],
  [
    [
      [-20, 90],
      [-8, 90],
      [-4, 85],
      [0, 80],
    ],
    8,
  ],
])('samples %j have been moving for %i minutes', (points, expectedMin) => {
  expect(movingMinutes(createSamples(...points))).toBe(expectedMin);
});

test.each([
  [5, false],
  [5.1, true],
])('data %d minutes old: stale is %s', (ageMin, expected) => {
  expect(isStale(inMinutes(-ageMin), NOW)).toBe(expected);
});

describe('findOldestStaleTime', () => {
  test('returns the oldest of the stale times', () => {
    expect(findOldestStaleTime([inMinutes(-6), null, inMinutes(-9), inMinutes(-1)], NOW)).toEqual(createTime(-9));
  });

  test('returns null when every time is fresh or missing', () => {
    expect(findOldestStaleTime([inMinutes(-5), null, undefined], NOW)).toBeNull();
  });
});
