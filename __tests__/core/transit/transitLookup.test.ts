import { collectTransitOptions, MAX_RIDE_OPTIONS } from '@dockward/core';
import fc from 'fast-check';

import { aBus, aSailing, delayed, inMinutes } from '../../../dev/fixtures/rows';
import { getMinutesFromNow, planTransit } from '../../support/plans';

/** Its walk-on deadline is at minute 110. */
const SAILING = aSailing({ scheduledDepart: inMinutes(120) });

/** 20-minute trips from minute 0 to minute 180, latest first. */
function createBuses(headwayMin) {
  const startMinutes = Array.from({ length: Math.floor(180 / headwayMin) + 1 }, (_, index) => index * headwayMin);
  return startMinutes.reverse().map((minute) => aBus(minute, minute + 20));
}

function createPlanner(buses) {
  return jest.fn(async (arriveBy) => ({
    options: buses.filter(({ arriveAt }) => new Date(arriveAt) <= arriveBy).slice(0, MAX_RIDE_OPTIONS),
  }));
}

test.each([
  ['no delay', [110], SAILING],
  ['a detected delay', [130], delayed(SAILING, 20)],
  ['a bulletin that the detected delay confirms', [130], delayed(SAILING, 20, 20)],
  ['a bulletin below the detected delay', [130], delayed(SAILING, 30, 20)],
  ['a bulletin above the detected delay', [155, 120], delayed(SAILING, 10, 45)],
])('with %s, the deadlines queried are at minutes %j', async (_description, expected, sailing) => {
  const findOptions = createPlanner([]);

  await collectTransitOptions(sailing, findOptions);

  expect(findOptions.mock.calls.map(([arriveBy]) => getMinutesFromNow(arriveBy))).toEqual(expected);
});

test('two replies are merged without duplicates, latest start first', async () => {
  const [late, middle, early] = [aBus(100, 120), aBus(80, 100), aBus(60, 80)];
  const findOptions = jest
    .fn()
    .mockResolvedValueOnce({ options: [late, early], stopNearby: true })
    .mockResolvedValueOnce({ options: [middle, early] });

  expect(await collectTransitOptions(delayed(SAILING, 0, 15), findOptions)).toEqual({
    options: [late, middle, early],
    stopNearby: true,
  });
});

test.each([
  ['between the two lists is kept', 96, 96],
  ['before both lists is kept', 30, 30],
  ['withdrawn from the later list gives way', 121, 120],
  ['withdrawn from the earlier list gives way', 73, 72],
])('a chosen bus %s', async (_description, chosenMinute, expectedMinute) => {
  const sailing = delayed(SAILING, 0, 45);
  const { options } = await collectTransitOptions(sailing, createPlanner(createBuses(6)));

  const { leaveBy } = planTransit(sailing, options, aBus(chosenMinute, chosenMinute + 20));

  expect(getMinutesFromNow(leaveBy)).toBe(expectedMinute);
});

test('the collected options give the same plan as the whole timetable', async () => {
  const anyHeadway = fc.integer({ min: 3, max: 30 });
  await fc.assert(
    fc.asyncProperty(anyHeadway, fc.nat(60), fc.nat(60), async (headwayMin, detectedMin, bulletinMin) => {
      const sailing = delayed(SAILING, detectedMin, bulletinMin);
      const buses = createBuses(headwayMin);
      const { options } = await collectTransitOptions(sailing, createPlanner(buses));
      expect(planTransit(sailing, options)).toEqual(planTransit(sailing, buses));
    }),
  );
});
