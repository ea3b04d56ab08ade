import { readHistory } from '../../../server/operator/ferries/history';
import { formatWireTime, parsePacificTime } from '../../support/ferries';

const createRow = (fields = {}) => ({
  VesselId: 1077,
  Vessel: 'Tacoma',
  Departing: 'Colman',
  Arriving: 'Bainbridge',
  ScheduledDepart: formatWireTime('09:35'),
  ActualDepart: formatWireTime('09:41'),
  EstArrival: formatWireTime('10:12'),
  ...fields,
});

test('terminal names are converted to ids', () => {
  expect(readHistory([createRow()])).toEqual([
    {
      vesselName: 'Tacoma',
      departTerminalId: 7,
      arriveTerminalId: 3,
      scheduledDepart: parsePacificTime('09:35'),
      leftDock: parsePacificTime('09:41'),
      eta: parsePacificTime('10:12'),
    },
  ]);
});

test('a row with no destination or arrival is kept', () => {
  const rows = readHistory([createRow({ Arriving: null, EstArrival: null })]);
  expect(rows).toMatchObject([{ arriveTerminalId: null, eta: null }]);
});

test('an arrival at the preceding midnight means unknown', () => {
  expect(readHistory([createRow({ EstArrival: formatWireTime('00:00') })])[0].eta).toBeNull();
});

test.each([
  ['from a terminal that is not covered', { Departing: 'Mukilteo' }],
  ['with no actual departure', { ActualDepart: null }],
  ['with a malformed time', { ScheduledDepart: 7 }],
])('a row %s is dropped alone', (_, fields) => {
  expect(readHistory([createRow(fields), createRow()])).toHaveLength(1);
});
