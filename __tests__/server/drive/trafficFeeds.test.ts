import fc from 'fast-check';

import { NOW } from '../../../dev/fixtures/rows';
import { createFlowRow, createTravelTimeRow } from '../../../dev/server/traffic/wireRows';
import { parseCorridorTimes, parseFlowReadings } from '../../../server/operator/traffic';

const flowRow = createFlowRow(47.24, 'SB', 3, NOW);
const changeLocation = (fields) => ({ ...flowRow, FlowStationLocation: { ...flowRow.FlowStationLocation, ...fields } });

describe('parseFlowReadings', () => {
  test('converts a station', () => {
    expect(parseFlowReadings([flowRow])).toEqual([
      { lat: 47.24, lon: -122.32, headingDeg: 180, routeNumber: 5, milepost: 132, level: 'heavy', measuredAt: NOW },
    ]);
  });

  test.each([
    [0, null],
    [1, 'wideOpen'],
    [2, 'moderate'],
    [4, 'stopAndGo'],
    [5, null],
  ])('reads the value %d as %s', (value, expectedLevel) => {
    expect(parseFlowReadings([createFlowRow(47.6, 'SB', value, NOW)])[0].level).toBe(expectedLevel);
  });

  test.each([
    ['a station without a position', changeLocation({ Latitude: 0, Longitude: 0 })],
    ['a station on reversible lanes', changeLocation({ RoadName: '005RL005EXP' })],
    ['a station without a direction', changeLocation({ Direction: null })],
    ['a malformed row', 'text'],
  ])('drops %s and keeps the rest', (_description, row) => {
    expect(parseFlowReadings([row, flowRow])).toHaveLength(1);
  });
});

describe('parseCorridorTimes', () => {
  const createRow = (name, minutes) => createTravelTimeRow(name, 47.96, 47.6, minutes, NOW);

  test('converts a corridor', () => {
    expect(parseCorridorTimes([createRow('Everett-Seattle', 40)])).toEqual([
      {
        start: { lat: 47.96, lon: -122.32, headingDeg: 180 },
        end: { lat: 47.6, lon: -122.32, headingDeg: 180 },
        distanceKm: expect.closeTo(40, 0),
        currentMin: 40,
        measuredAt: NOW,
      },
    ]);
  });

  test('drops a corridor whose time is 0', () => {
    expect(parseCorridorTimes([createRow('Everett-Seattle', 0)])).toEqual([]);
  });

  test.each(['Everett-Seattle HOV', 'Everett-Seattle EL'])('drops the restricted lanes of "%s"', (name) => {
    expect(parseCorridorTimes([createRow(name, 25)])).toEqual([]);
  });
});

test.each([parseFlowReadings, parseCorridorTimes])('%p reports any other JSON as malformed', (parseBody) => {
  const property = fc.property(fc.jsonValue(), (body) => expect(() => parseBody(body)).toThrow(/malformed/));
  fc.assert(property, { examples: [[[]]] });
});
