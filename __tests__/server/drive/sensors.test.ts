import { metresBetween } from '@dockward/core';
import fc from 'fast-check';

import { createSensorMatcher, resolveHeadings } from '../../../server/drive/traffic/sensors';

const segment = { lat: 47.6, lon: -122.32, headingDeg: 0, routeNumbers: [5] };
const createReading = (fields) => ({ lat: 47.6, lon: -122.32, headingDeg: 0, routeNumber: 5, milepost: 1, ...fields });

describe('createSensorMatcher', () => {
  test.each([
    ['on the opposite carriageway', { headingDeg: 180 }],
    ['on a crossing road', { headingDeg: 90 }],
    ['with another route number', { routeNumber: 99 }],
    ['on a parallel road 500 m away', { lon: -122.3267 }],
  ])('ignores a station %s', (_description, fields) => {
    expect(createSensorMatcher([createReading(fields)])(segment)).toBeNull();
  });

  test('matches headings on either side of north', () => {
    const reading = createReading({ headingDeg: 350 });
    expect(createSensorMatcher([reading])({ ...segment, headingDeg: 10 })).toBe(reading);
  });

  test('matches a segment without route numbers by position and heading', () => {
    const reading = createReading({ routeNumber: 99 });
    expect(createSensorMatcher([reading])({ ...segment, routeNumbers: [] })).toBe(reading);
  });

  test('finds the nearest station within 1 km, as a linear scan does', () => {
    const position = fc.record({
      lat: fc.integer({ min: 45_300, max: 49_400 }).map((value) => value / 1000),
      lon: fc.integer({ min: -124_900, max: -116_900 }).map((value) => value / 1000),
    });
    const lonOffsets = fc.uniqueArray(fc.integer({ min: -200, max: 200 }), { selector: Math.abs, maxLength: 3 });
    fc.assert(
      fc.property(position, lonOffsets, (point, offsets) => {
        const readings = offsets.map((offset) =>
          createReading({ lat: point.lat, lon: point.lon + offset / 10_000, headingDeg: 90 }),
        );
        const [expected = null] = readings
          .filter((reading) => metresBetween(point, reading) < 1000)
          .sort((first, second) => metresBetween(point, first) - metresBetween(point, second));
        expect(createSensorMatcher(readings)({ ...segment, ...point, headingDeg: 90 })).toBe(expected);
      }),
    );
  });
});

describe('resolveHeadings', () => {
  const getHeadings = (readings) => resolveHeadings(readings).map(({ headingDeg }) => Math.round(headingDeg));

  test('follows a northbound road where it turns south of east', () => {
    const positions = [
      [47.6, -122.32],
      [47.605, -122.32],
      [47.61, -122.32],
      [47.609, -122.31],
    ];
    const headings = getHeadings(positions.map(([lat, lon], milepost) => createReading({ lat, lon, milepost })));
    expect(headings).toEqual([0, 0, 59, 98]);
  });

  test('points along the direction of travel when mileposts fall in that direction', () => {
    const southbound = [47.6, 47.605, 47.61].map((lat, milepost) => createReading({ lat, milepost, headingDeg: 180 }));
    expect(getHeadings(southbound)).toEqual([180, 180, 180]);
  });

  test('keeps the signposted heading of isolated stations', () => {
    expect(getHeadings([createReading(), createReading({ lat: 47.7, lon: -122.2, milepost: 10 })])).toEqual([0, 0]);
  });
});
