import { inRegion } from '@dockward/core';

import { removeUnit, splitHouseNumber } from './addressLine';
import { type AddressPoint, createEntry, type Entry } from './entry';
import { formatName } from './normalize';
import type { SourceRow } from './sourceFiles';
import { FileLineError } from '../imports/csv';
import { parseDecimal } from '../imports/numbers';

/** An address with its street and town as the source spells them. `town` and `postcode` may be ''. */
export interface AddressRecord {
  kind: 'address';
  address: AddressPoint;
  street: string;
  town: string;
  postcode: string;
}

const MAX_DEGREES = { lat: 90, lon: 180 };
const MAX_NAME_LENGTH = 200;

/** NaN for a blank value. A decimal comma is unambiguous here, since no coordinate reaches a thousand. */
function parseDegrees(row: SourceRow, column: 'lat' | 'lon', fileName: string): number {
  const text = row[column];
  if (text === '') return NaN;
  const degrees = parseDecimal(text);
  const limit = MAX_DEGREES[column];
  if (Math.abs(degrees) <= limit) return degrees;
  const reason = `${column} is ${JSON.stringify(text)}; expected decimal degrees from -${limit} to ${limit}.`;
  throw new FileLineError(fileName, row.lineNumber, reason);
}

/** A spreadsheet may have saved 18700 as "18,700", "18.700" or "18 700". */
function removeThousandsSeparator(text: string): string {
  return text.replace(/^(\d{1,2})[,.\s](\d{3})$/, '$1$2');
}

function splitAddress({ number, street, address }: SourceRow): ReturnType<typeof splitHouseNumber> {
  // In a column of its own, a detached letter ("4316 B") can only be a suffix.
  const compactNumber = removeThousandsSeparator(number).replace(/ (?=[a-z]$)/i, '');
  if (street) return { houseNumber: splitHouseNumber(compactNumber).houseNumber, remainder: street };
  return splitHouseNumber(removeUnit(address));
}

/**
 * The address or named place in `row`. Returns null for a row that published data routinely holds but that cannot be
 * a start point: one with no position, a position outside the region, no house number, or a historical name.
 */
export function parseSourceRow(row: SourceRow, fileName: string): AddressRecord | Entry | null {
  const point = { lat: parseDegrees(row, 'lat', fileName), lon: parseDegrees(row, 'lon', fileName) };
  if (!inRegion(point)) return null;
  if (Math.max(row.street.length, row.address.length, row.name.length) > MAX_NAME_LENGTH) {
    throw new FileLineError(fileName, row.lineNumber, `a name is longer than ${MAX_NAME_LENGTH} characters.`);
  }

  const { houseNumber, remainder: street } = splitAddress(row);
  if (houseNumber && houseNumber.number > 0 && /[a-z\d]/i.test(street)) {
    const address = { number: houseNumber.number, suffix: houseNumber.suffix, lat: point.lat, lon: point.lon };
    const postcode = /^\d{5}/.exec(removeThousandsSeparator(row.postcode))?.[0] ?? '';
    return { kind: 'address', address, street, town: row.city, postcode };
  }

  if (!/[a-z]/i.test(row.name) || /\(historical\)/i.test(row.name)) return null;
  const kind = /^populated place$/i.test(row.class) ? 'town' : 'landmark';
  const county = row.county && `${formatName(row.county).replace(/ County$/, '')} County`;
  return createEntry(kind, formatName(row.name), formatName(row.city) || county, point);
}
