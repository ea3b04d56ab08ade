import fc from 'fast-check';

import { readVessels } from '../../../server/operator/ferries/vessels';
import { createWireVessel, formatWireTime, parsePacificTime } from '../../support/ferries';

const parseVessel = (fields = {}) => readVessels([createWireVessel(fields)])[0];

test('a vessel under way is converted field by field', () => {
  expect(parseVessel()).toEqual({
    id: 32,
    name: 'Tacoma',
    lat: 47.61,
    lon: -122.42,
    headingDeg: 275,
    speedKn: 16.5,
    inService: true,
    atDock: false,
    routeId: 'sea-bi',
    position: 1,
    departingTerminalId: 7,
    departingTerminalName: 'Seattle',
    arrivingTerminalId: 3,
    arrivingTerminalName: 'Bainbridge Island',
    scheduledDepart: parsePacificTime('11:45'),
    leftDock: parsePacificTime('11:47'),
    eta: parsePacificTime('12:19'),
    updatedAt: parsePacificTime('12:00'),
  });
});

test.each([
  [
    'a docked vessel has no destination or sailing',
    { AtDock: true, ArrivingTerminalID: null, ScheduledDeparture: null, LeftDock: null, Eta: null },
    { atDock: true, arrivingTerminalId: null, scheduledDepart: null, leftDock: null, eta: null },
  ],
  ['a vessel under way has no ETA yet', { Eta: null }, { atDock: false, eta: null }],
  ['a name has trailing space', { DepartingTerminalName: 'Coupeville ' }, { departingTerminalName: 'Coupeville' }],
  ['the terminal is the repair yard', { DepartingTerminalID: 122 }, { departingTerminalId: 122 }],
  ['the route is the triangle', { OpRouteAbbrev: ['f-v-s'] }, { routeId: 'f-v-s' }],
  ['the route is not covered', { OpRouteAbbrev: ['muk-cl'] }, { routeId: null }],
  ['a working vessel has an out-of-service message', { VesselWatchShutMsg: 'Out of service' }, { inService: true }],
  [
    'an idle vessel has an old sailing and position',
    { InService: false, ScheduledDeparture: formatWireTime('06:30'), TimeStamp: formatWireTime('07:00') },
    { inService: false, scheduledDepart: parsePacificTime('06:30'), updatedAt: parsePacificTime('07:00') },
  ],
])('the row is kept when %s', (_, fields, expected) => {
  expect(parseVessel(fields)).toMatchObject(expected);
});

test('a vessel at latitude 0, longitude 0 is dropped', () => {
  const rows = [createWireVessel({ VesselID: 1, Latitude: 0, Longitude: 0 }), createWireVessel()];
  expect(readVessels(rows).map(({ id }) => id)).toEqual([32]);
});

test('any value in any field of one row leaves the other rows intact', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(createWireVessel())), fc.jsonValue(), (field, value) => {
      expect(readVessels([createWireVessel({ [field]: value }), createWireVessel()]).at(-1)).toEqual(parseVessel());
    }),
  );
});
