import fc from 'fast-check';
import { z } from 'zod';

import { wireDate } from '../../../dev/server/wireDate';
import { rowsOf, WireDate } from '../../../server/operator/wire';

describe('WireDate', () => {
  test.each(['-0700', '-0800', '+0100', ''])('ignores the offset "%s"', (offset) => {
    expect(WireDate.parse(`/Date(1799784000000${offset})/`)).toEqual(new Date('2027-01-12T20:00:00Z'));
  });

  test('parses a negative timestamp', () => {
    expect(WireDate.parse('/Date(-2208960000000-0800)/')).toEqual(new Date('1900-01-01T08:00:00Z'));
  });

  test.each(['2027-01-12T12:00:00Z', '/Date()/', '/Date(1e9)/', ''])('rejects "%s"', (text) => {
    expect(WireDate.safeParse(text).success).toBe(false);
  });

  test('inverts the formatter of the stand-in', () => {
    const dates = fc.date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
    fc.assert(fc.property(dates, (date) => expect(WireDate.parse(wireDate(date))).toEqual(date)));
  });
});

describe('rowsOf', () => {
  const Numbers = rowsOf(z.number());

  test('keeps the valid rows in order', () => {
    expect(Numbers.parse([1, 'two', null, 4])).toEqual([1, 4]);
  });

  test('accepts an empty list', () => {
    expect(Numbers.parse([])).toEqual([]);
  });

  test('rejects a list with no valid row', () => {
    expect(Numbers.safeParse(['one']).success).toBe(false);
  });
});
