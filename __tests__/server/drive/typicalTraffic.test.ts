import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { TOWNS } from '../../../dev/server/roads/sampleRoads';
import { getTypicalCongestion, getTypicalMinutes, getTypicalTime } from '../../../server/drive/traffic/typical';

const BELLEVUE = { lat: 47.61, lon: -122.2 };

test.each([
  ['a weekday night', '2027-01-12T03:00:00-08:00', 0],
  ['the weekday peak in winter', '2027-01-12T17:00:00-08:00', 1],
  ['the weekday peak in daylight-saving time', '2027-07-13T16:00:00-07:00', 1],
  ['the Friday peak, which is Saturday in UTC', '2027-01-15T17:00:00-08:00', 1],
  ['a time between two hours', '2027-01-12T18:30:00-08:00', 0.5],
  ['a Saturday morning', '2027-01-16T07:00:00-08:00', 0],
  ['a Sunday afternoon', '2027-01-17T14:00:00-08:00', 0.45],
])('congestion at %s', (_description, time, expectedCongestion) => {
  expect(getTypicalCongestion(new Date(time))).toBeCloseTo(expectedCongestion);
});

test('congestion has no jump from one minute to the next', () => {
  const time = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(time, (at) => Math.abs(getTypicalCongestion(addMinutes(at, 1)) - getTypicalCongestion(at)) < 0.01),
  );
});

test.each([
  ['a motorway in Bellevue', BELLEVUE, 'motorway', [10, 17]],
  ['a street in Bellevue', BELLEVUE, 'street', [11, 15]],
  ['a motorway in Kitsap County', TOWNS.poulsbo, 'motorway', [10, 11.5]],
  ['a trunk road in Kitsap County', TOWNS.poulsbo, 'trunk', [11, 12.5]],
  ['a street on Vashon Island', TOWNS.vashon, 'street', [11, 12.5]],
])('off-peak and peak times of 10 free-flow minutes on %s', (_description, point, roadClass, expectedMinutes) => {
  const typicalTime = getTypicalTime({ shape: [point], freeFlowMin: 10, roadClass });
  const minutes = [0, 1].map((congestion) => getTypicalMinutes(typicalTime, congestion));
  expect(minutes).toEqual(expectedMinutes.map((value) => expect.closeTo(value)));
});
