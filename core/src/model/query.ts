import { z } from 'zod';

import { IsoTime } from '../time';

/** A number in a query string. An empty value is refused rather than read as 0. */
export function numberParam<Schema extends z.ZodType<number>>(schema: Schema) {
  return z.preprocess((text) => (typeof text === 'string' && text.trim() ? Number(text) : text), schema);
}

/** A lower-case identifier in a query string. Case and padding are ignored. */
export function createIdParam<Schema extends z.ZodType<string>>(schema: Schema) {
  return z.preprocess((text) => (typeof text === 'string' ? text.trim().toLowerCase() : text), schema);
}

/** An optional value in a query string. Padding is ignored, and a blank value is the same as none. */
export function createOptionalParam<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess((text) => (typeof text === 'string' ? text.trim() || undefined : text), schema.optional())
    .optional();
}

/** Restores an unescaped "+", which arrives as a space, and adds omitted seconds. */
function normalizeTime(text: string): string {
  return text
    .trim()
    .replace(/ (?=\d\d:\d\d$)/, '+')
    .replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00');
}

export const TimeParam = z.preprocess((text) => (typeof text === 'string' ? normalizeTime(text) : text), IsoTime);
