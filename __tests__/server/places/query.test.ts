import { REGION } from '@dockward/core';
import fc from 'fast-check';

import { parseCoordinates } from '../../../server/places/coordinates';
import { parseQuery } from '../../../server/places/query';

function getRequiredWords(text) {
  const requiredWords = parseQuery(text).words.filter((word) => !word.isOptional);
  return requiredWords.map((word) => word.canonical).join(' ');
}

describe('parseQuery', () => {
  it.each([
    ['120 Main St', 120, '', 'main st'],
    ['120Main St', 120, '', 'main st'],
    ['120b Main St', 120, 'B', 'main st'],
    ['120 B Main St', 120, 'B', 'main st'],
    ['120E Main St', 120, '', 'e main st'],
    ['120 1/2 Main St', 120, '1/2', 'main st'],
    ['120-128 Main St', 120, '', 'main st'],
    ['120 & 122 Main St', 120, '', 'main st'],
    ['120 - 8th Ave', 120, '', '8 ave'],
    ['120-28 Ave NE', 120, '', '28 ave ne'],
    ['Blue Heron Cafe, 120 Main St', 120, '', 'main st'],
    ['Apt 4, 120 Main St', 120, '', 'main st'],
  ])('splits the house number from %j', (text, number, suffix, expectedWords) => {
    expect(parseQuery(text).houseNumber).toEqual({ number, suffix });
    expect(getRequiredWords(text)).toBe(expectedWords);
  });

  it('does not take an ordinal for a house number', () => {
    expect(parseQuery('45th Ave NE').houseNumber).toBeNull();
  });

  it('reads every house number', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 96_999 }), (number) => {
        expect(parseQuery(`${number} NE 45th St, Seattle WA 98105`).houseNumber.number).toBe(number);
      }),
    );
  });

  it('finds the same words whatever unit and trailer are added', () => {
    const unit = fc.constantFrom('', '#4', '# 210', ', Apt. 4B,', 'apt4', 'Unit C', 'Ste A-15', ', 2nd floor,');
    const trailer = fc.constantFrom('', 'WA', ', Washington', '98020', 'WA 98020-1234, USA', 'WA 980', 'United States');
    fc.assert(
      fc.property(unit, trailer, (unitText, trailerText) => {
        expect(getRequiredWords(`120 Main St ${unitText} Edmonds ${trailerText}`)).toBe('main st edmonds');
      }),
    );
  });

  it.each(['Space Needle', 'Stewart', 'Flora', 'Lotus'])('finds no unit in %j', (name) => {
    expect(getRequiredWords(name)).toBe(name.toLowerCase());
  });

  it('reads a ZIP+4 code as its postcode', () => {
    expect(parseQuery('120 Main St 98020-1234').postcode).toBe('98020');
  });
});

describe('parseCoordinates', () => {
  it.each([
    '47.625, -122.52',
    '47.625 -122.52',
    '(47.625,-122.52)',
    '47.625, −122.52',
    '47.625° N, 122.52° W',
    'N47.625 W122.52',
    '47.625, 122.52',
    '-122.52, 47.625',
    '47,625; -122,52',
    'lat: 47.625, lng: -122.52',
    'geo:47.625,-122.52?z=15',
    `47°37'30.0"N 122°31'12.0"W`,
    '47°37’30”N 122°31’12”W',
    `N 47° 37.5' W 122° 31.2'`,
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(47.625, 6), lon: expect.closeTo(-122.52, 6) });
  });

  it.each(['47 122', '4700 122nd Ave NE', '47.625', '947.6, -722.5'])('finds none in %j', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('round-trips every point of the region', () => {
    const generateDegrees = (min, max) => fc.double({ min, max, noNaN: true }).map((degrees) => degrees.toFixed(5));
    fc.assert(
      fc.property(
        generateDegrees(REGION.south, REGION.north),
        generateDegrees(REGION.west, REGION.east),
        (lat, lon) => {
          expect(parseCoordinates(`${lat}, ${lon}`)).toEqual({ lat: Number(lat), lon: Number(lon) });
        },
      ),
    );
  });
});
