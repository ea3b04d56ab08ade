import { bandOf, boothArrival, oddsLeavingAt } from '@dockward/core';
import fc from 'fast-check';

import { aDrive, aSailing, counted, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { createTime, getMinutesFromNow, planDrive } from '../../support/plans';

const scenarioArbitrary = fc.record({
  departMin: fc.integer({ min: 0, max: 240 }),
  spaces: fc.integer({ min: 0, max: 190 }),
  rate: fc.integer({ min: 0, max: 4 }),
  driveMin: fc.integer({ min: 1, max: 90 }),
});

function planScenario({ departMin, spaces, rate, driveMin }, now = NOW) {
  return planDrive(counted(aSailing({ scheduledDepart: inMinutes(departMin) }), spaces, rate), {
    drive: aDrive(driveMin),
    now,
  });
}

describe('a sailing in 60 minutes with 40 spaces and a 20-minute drive', () => {
  test('has 98% at a fill rate of 0', () => {
    expect(planDrive(counted(aSailing(), 40))).toMatchObject({ percent: 98, band: 'likely', timeOnly: false });
  });

  test('has 22% at 1 space a minute', () => {
    expect(planDrive(counted(aSailing(), 40, 1))).toMatchObject({ percent: 22, band: 'unlikely' });
  });

  test('has 76% at 1 space a minute for a rider who leaves now', () => {
    expect(oddsLeavingAt(planDrive(counted(aSailing(), 40, 1)), NOW).percent).toBe(76);
  });

  test('has 50% for a rider who arrives exactly at the deadline', () => {
    expect(oddsLeavingAt(planDrive(counted(aSailing(), 40)), createTime(20)).percent).toBe(50);
  });
});

test('a sailing with no count has time odds only', () => {
  expect(planDrive(aSailing())).toMatchObject({ percent: 98, timeOnly: true, deck: null });
});

test('a negative count enters the formula as 0', () => {
  expect(planDrive(counted(aSailing(), -8)).percent).toBe(planDrive(counted(aSailing(), 0)).percent);
});

test.each([
  [100, 'likely'],
  [75, 'likely'],
  [74, 'tight'],
  [40, 'tight'],
  [39, 'unlikely'],
  [0, 'unlikely'],
])('%i percent is in the %s band', (percent, expectedBand) => {
  expect(bandOf(percent)).toBe(expectedBand);
});

test.each([
  [20, 40],
  [55, 55],
])('with a %i-minute drive the booth arrival is in %i minutes', (driveMin, expectedMin) => {
  expect(getMinutesFromNow(boothArrival(planDrive(aSailing(), { drive: aDrive(driveMin) }), NOW))).toBe(expectedMin);
});

test('odds are whole percentages from 0 to 100', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { percent } = planScenario(scenario);
      expect(Number.isInteger(percent) && percent >= 0 && percent <= 100).toBe(true);
    }),
  );
});

test('odds never rise as the same data ages', () => {
  fc.assert(
    fc.property(scenarioArbitrary, fc.integer({ min: 1, max: 89 }), (scenario, elapsedMin) => {
      expect(planScenario(scenario, createTime(elapsedMin)).percent).toBeLessThanOrEqual(
        planScenario(scenario).percent,
      );
    }),
  );
});

test('more spaces never lower the odds', () => {
  fc.assert(
    fc.property(scenarioArbitrary, fc.nat(50), (scenario, extraSpaces) => {
      const { percent } = planScenario({ ...scenario, spaces: scenario.spaces + extraSpaces });
      expect(percent).toBeGreaterThanOrEqual(planScenario(scenario).percent);
    }),
  );
});

test('a longer drive never raises the odds', () => {
  fc.assert(
    fc.property(scenarioArbitrary, fc.nat(50), (scenario, extraMin) => {
      const { percent } = planScenario({ ...scenario, driveMin: scenario.driveMin + extraMin });
      expect(percent).toBeLessThanOrEqual(planScenario(scenario).percent);
    }),
  );
});
