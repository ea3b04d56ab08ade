import { readSpace } from '../../../server/operator/ferries/space';
import { formatWireTime, parsePacificTime } from '../../support/ferries';

const createDeparture = (count = {}, fields = {}) => ({
  Departure: formatWireTime('13:00'),
  IsCancelled: false,
  VesselID: 32,
  MaxSpaceCount: 197,
  SpaceForArrivalTerminals: [
    { TerminalID: 3, ArrivalTerminalIDs: [3], DisplayDriveUpSpace: true, DriveUpSpaceCount: 40, ...count },
  ],
  ...fields,
});

const parseTerminal = (DepartingSpaces, fields = {}) =>
  readSpace([{ TerminalID: 7, IsNoFareCollected: null, DepartingSpaces, ...fields }]);

test('a count is converted field by field', () => {
  expect(parseTerminal([createDeparture()])).toEqual([
    {
      departTerminalId: 7,
      arriveTerminalIds: [3],
      scheduledDepart: parsePacificTime('13:00'),
      vesselId: 32,
      capacity: 197,
      spacesLeft: 40,
      cancelled: false,
    },
  ]);
});

test.each([
  ['negative', { DriveUpSpaceCount: -21 }, 0],
  ['above capacity', { DriveUpSpaceCount: 200 }, 197],
  ['null', { DriveUpSpaceCount: null }, null],
  ['hidden', { DisplayDriveUpSpace: false }, null],
  ['not a number', { DriveUpSpaceCount: 'many' }, null],
])('a count that is %s is normalized', (_, count, expected) => {
  expect(parseTerminal([createDeparture(count)])[0].spacesLeft).toBe(expected);
});

test('a terminal that collects no fare has no live count', () => {
  expect(parseTerminal([createDeparture()], { IsNoFareCollected: true })[0].spacesLeft).toBeNull();
});

test('the cancelled flag is passed on', () => {
  expect(parseTerminal([createDeparture({}, { IsCancelled: true })])[0].cancelled).toBe(true);
});

test('a shared count takes its destinations from ArrivalTerminalIDs, not TerminalID', () => {
  const departure = createDeparture({ TerminalID: 9, ArrivalTerminalIDs: [22, 20] });
  expect(parseTerminal([departure], { TerminalID: 9 })[0].arriveTerminalIds).toEqual([22, 20]);
});

test('simultaneous sailings from Seattle keep their own destination and capacity', () => {
  const toBremerton = createDeparture({ ArrivalTerminalIDs: [4] }, { MaxSpaceCount: 141 });
  expect(parseTerminal([createDeparture(), toBremerton])).toMatchObject([
    { arriveTerminalIds: [3], capacity: 197 },
    { arriveTerminalIds: [4], capacity: 141 },
  ]);
});

test('a terminal that is not covered is dropped', () => {
  expect(parseTerminal([createDeparture({ ArrivalTerminalIDs: [5] })], { TerminalID: 14 })).toEqual([]);
});

test('a malformed departure is dropped alone', () => {
  expect(parseTerminal([createDeparture({}, { Departure: null }), createDeparture()])).toHaveLength(1);
});

test('the empty night-time reply is not an error', () => {
  expect(readSpace([])).toEqual([]);
});
