import { z } from 'zod';

import { IsoTime } from '../time';

/** A number in a query string. An empty value is refused rather than read as 0. */
export function numberParam<Schema extends z.ZodType<number>>(schema: Schema) {
  return z.preprocess((text) => (typeof text === 'string' && text.trim() ? Number(text) : text), schema);
}

/** A time in a query string, where an unescaped "+" arrives as a space. */
export const TimeParam = z.preprocess(
  (text) => (typeof text === 'string' ? text.trim().replace(/ (?=\d\d:\d\d$)/, '+') : text),
  IsoTime,
);
