import { filterUpcoming, getOddsCurve, getPercentLeavingAt, getVisibleForecast, isPastSailing } from '@dockward/core';
import fc from 'fast-check';

import { aBus, aSailing, counted, delayed, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { createTime, planDrive, planTransit } from '../../support/plans';

describe('getVisibleForecast', () => {
  const forecast = { minutes: 15, lowMin: 9, highMin: 22 };

  test.each([
    [10, forecast],
    [11, null],
  ])('with a known delay of %i minutes returns %o', (delayMin, expected) => {
    expect(getVisibleForecast(delayed(aSailing({ forecast }), delayMin), NOW)).toBe(expected);
  });

  test('returns the forecast of a sailing with no known delay', () => {
    expect(getVisibleForecast(aSailing({ forecast }), NOW)).toBe(forecast);
  });

  test.each([{ forecast, departed: true }, { forecast: null }])('returns null for %o', (fields) => {
    expect(getVisibleForecast(aSailing(fields), NOW)).toBeNull();
  });
});

test.each([
  [{ departed: true }, true],
  [{ cancelled: true, scheduledDepart: inMinutes(-1) }, true],
  [{ cancelled: true, scheduledDepart: inMinutes(0) }, false],
  [{ tracked: false, scheduledDepart: inMinutes(-30) }, false],
])('isPastSailing for %o is %s', (fields, expected) => {
  expect(isPastSailing(aSailing(fields), NOW)).toBe(expected);
});

test('filterUpcoming drops cancelled and departed sailings', () => {
  expect(filterUpcoming([aSailing({ cancelled: true }), aSailing(), aSailing({ departed: true })], NOW)).toEqual([
    aSailing(),
  ]);
});

describe('getOddsCurve', () => {
  test('has one value a minute from now until 30 minutes after the leave-by', () => {
    const { start, end, percents } = getOddsCurve(planDrive(aSailing()), [], NOW);
    expect([start, end, percents.length]).toEqual([NOW, createTime(40), 41]);
  });

  test('has 50% at the minute that puts the rider at the terminal exactly at the deadline', () => {
    expect(getOddsCurve(planDrive(aSailing()), [], NOW).percents[20]).toBe(50);
  });

  test('starts 30 minutes before a leave-by that is over 3 hours ahead', () => {
    expect(getOddsCurve(planDrive(aSailing({ scheduledDepart: inMinutes(350) })), [], NOW).start).toEqual(
      createTime(270),
    );
  });

  test('never rises for a drive', () => {
    fc.assert(
      fc.property(fc.nat(190), fc.nat(4), (spaces, rate) => {
        const { percents } = getOddsCurve(planDrive(counted(aSailing(), spaces, rate)), [], NOW);
        expect(percents).toEqual(percents.toSorted((a, b) => b - a));
      }),
    );
  });
});

test.each([
  [0, 98],
  [3, 98],
  [4, 83],
  [15, 83],
  [16, 0],
])('leaving by transit in %i minutes gives %i percent', (minutes, expectedPercent) => {
  const options = [aBus(15, 42), aBus(3, 30)];
  expect(getPercentLeavingAt(planTransit(aSailing(), options), options, createTime(minutes))).toBe(expectedPercent);
});

test('a walk has the odds of starting at the given time', () => {
  const options = [{ ...aBus(0, 20), mode: 'walk' }];
  // The slack is 50 - (20 + 20) = 10 minutes, and logistic(10 / 5) is 0.88.
  expect(getPercentLeavingAt(planTransit(aSailing(), options), options, createTime(20))).toBe(88);
});
