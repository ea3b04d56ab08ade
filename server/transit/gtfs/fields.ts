import { ServiceDate } from '@dockward/core';

import { parseDecimal } from '../../imports/numbers';

/** No trip runs past this hour of its service day. */
export const MAX_SERVICE_HOURS = 72;

const MAX_INTEGER = 2 ** 31 - 1;
const MAX_QUOTED_CHARACTERS = 60;

/** An invalid value in a row. `readTable` adds the file and the line. */
export class FieldError extends Error {}

type Row<Column extends string> = Record<NoInfer<Column>, string>;

export function createFieldError<Column extends string>(row: Row<Column>, column: Column, reason: string): FieldError {
  return new FieldError(`${column} ${JSON.stringify(row[column].slice(0, MAX_QUOTED_CHARACTERS))} ${reason}.`);
}

/** Puts a name on one line, without control characters. */
export function normalizeName(text: string): string {
  return text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** A blank field gives `defaultValue`, or an error when there is none. */
export function parseInteger<Column extends string>(
  row: Row<Column>,
  column: Column,
  { min = 0, max = MAX_INTEGER, defaultValue = NaN } = {},
): number {
  const value = row[column] ? Number(row[column]) : defaultValue;
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  const range = max === MAX_INTEGER ? `of at least ${min}` : `from ${min} to ${max}`;
  throw createFieldError(row, column, `is not a whole number ${range}`);
}

export function parseDegrees<Column extends string>(row: Row<Column>, column: Column, limit: number): number {
  const value = parseDecimal(row[column]);
  if (row[column] && Math.abs(value) <= limit) return value;
  throw createFieldError(row, column, `is not a number from -${limit} to ${limit}`);
}

/** Returns an ISO date. Only year-first forms are read, since the others are ambiguous. */
export function parseDate<Column extends string>(row: Row<Column>, column: Column): string {
  const date = row[column].replace(/^(\d{4})[-/.]?(\d\d)[-/.]?(\d\d)$/, '$1-$2-$3');
  if (ServiceDate.safeParse(date).success) return date;
  throw createFieldError(row, column, 'is not a date like 20270131');
}

/** Returns seconds from the start of the service day. */
export function parseTime<Column extends string>(row: Row<Column>, column: Column): number {
  const match = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?(?:\s*([ap])m)?$/i.exec(row[column]);
  const [, hourText, minutes, seconds = 0, period] = match ?? [];
  const hour = Number(hourText);
  if (!match || hour > (period ? 12 : MAX_SERVICE_HOURS - 1)) {
    throw createFieldError(row, column, `is not a time like 17:05:00, before ${MAX_SERVICE_HOURS}:00:00`);
  }
  const hours = period ? (hour % 12) + (period.toLowerCase() === 'p' ? 12 : 0) : hour;
  return hours * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Follows a foreign key into `targets`, which was read from `targetFile`. */
export function resolveReference<Column extends string, Target>(
  row: Row<Column>,
  column: Column,
  targets: ReadonlyMap<string, Target>,
  targetFile: string,
): Target {
  const target = targets.get(row[column]);
  if (target === undefined) throw createFieldError(row, column, `is not in ${targetFile}`);
  return target;
}

/** Adds `value` under the row's primary key. An exact repeat of an earlier row is ignored. */
export function addRecord<Column extends string, Value>(
  row: Row<Column>,
  column: Column,
  records: Map<string, Value>,
  value: Value,
): void {
  const existing = records.get(row[column]);
  if (existing === undefined) records.set(row[column], value);
  else if (JSON.stringify(existing) !== JSON.stringify(value)) throw createFieldError(row, column, 'is defined twice');
}
