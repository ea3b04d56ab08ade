import {
  DIRECTIONS,
  DriveTimeQuery,
  makeSailingId,
  oppositeOf,
  parseSailingId,
  ReminderPatch,
  routeById,
  SailingsQuery,
  terminalById,
} from '@dockward/core';
import fc from 'fast-check';

import { aBus } from '../../dev/fixtures/rows';

test('there are 14 distinct directions', () => {
  expect(new Set(DIRECTIONS.map(({ id }) => id)).size).toBe(14);
});

test.each(DIRECTIONS)('direction $id joins two terminals of its route', ({ routeId, from, to }) => {
  expect(routeById(routeId).terminalIds).toEqual(expect.arrayContaining([String(from.id), String(to.id)]));
});

test.each(DIRECTIONS)('direction $id has an opposite on the same route', (direction) => {
  expect(oppositeOf(direction)).toMatchObject({ from: direction.to, to: direction.from, routeId: direction.routeId });
});

test('an unknown terminal id throws', () => {
  expect(() => terminalById(1)).toThrow('terminal 1');
});

test('parseSailingId inverts makeSailingId', () => {
  fc.assert(
    fc.property(fc.constantFrom(...DIRECTIONS), fc.integer({ min: 28e6, max: 34e6 }), (direction, epochMinute) => {
      const scheduledDepart = new Date(epochMinute * 60_000);
      const id = makeSailingId('2027-01-12', direction.from.id, direction.to.id, scheduledDepart);
      expect(parseSailingId(id)).toEqual({ date: '2027-01-12', direction, scheduledDepart });
    }),
  );
});

test.each(['', '2027-13-12_3_7_1', '2027-01-12_3_4_1', 'x2027-01-12_3_7_1', '2027-01-12_3_7_1x'])(
  'parseSailingId rejects "%s"',
  (id) => {
    expect(parseSailingId(id)).toBeUndefined();
  },
);

describe('query parameters', () => {
  const query = { lat: ' 47.7 ', lon: '-122.6', terminal: '3' };

  test('numbers are parsed from padded text', () => {
    expect(DriveTimeQuery.parse(query)).toEqual({ lat: 47.7, lon: -122.6, terminal: 3 });
  });

  test.each(['', ' ', 'north', '91'])('the latitude "%s" is rejected', (lat) => {
    expect(DriveTimeQuery.safeParse({ ...query, lat }).success).toBe(false);
  });

  test('a route id is parsed from padded upper-case text', () => {
    expect(SailingsQuery.parse({ route: ' SEA-BI ' })).toEqual({ route: 'sea-bi' });
  });

  test('a date is parsed from padded text', () => {
    expect(SailingsQuery.parse({ route: 'sea-bi', date: ' 2027-01-12' }).date).toBe('2027-01-12');
  });

  test('a blank date is the same as none', () => {
    expect(SailingsQuery.parse({ route: 'sea-bi', date: '' }).date).toBeUndefined();
  });

  test('a blank time is the same as none', () => {
    expect(DriveTimeQuery.parse({ ...query, at: ' ' }).at).toBeUndefined();
  });

  test.each(['Z', '-08:00', '+01:00'])('a time with the offset %s may omit its seconds', (offset) => {
    expect(DriveTimeQuery.parse({ ...query, at: `2027-01-12T16:00${offset}` }).at).toBe(`2027-01-12T16:00:00${offset}`);
  });

  test('a space in place of an unescaped "+" in a time is restored', () => {
    expect(DriveTimeQuery.parse({ ...query, at: '2027-01-12T21:00:00 01:00' }).at).toBe('2027-01-12T21:00:00+01:00');
  });
});

test("a reminder's transit option may omit its legs", () => {
  const { legs, ...transitOption } = aBus(15, 42);
  expect(ReminderPatch.parse({ transitOption }).transitOption).toEqual({ ...transitOption, legs: [] });
});
