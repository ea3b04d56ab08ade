import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { unzipSync } from 'fflate';
import { z } from 'zod';

import { type CsvRow, FileLineError, readCsv } from '../imports/csv';
import { validateUtf8 } from '../imports/utf8';

/** OpenAddresses has `number` to `postcode`, GNIS has `name` to `county`, and `address` is a number and street. */
const COLUMNS = {
  required: ['lat', 'lon'],
  optional: ['number', 'street', 'address', 'city', 'postcode', 'name', 'class', 'county'],
  aliases: {
    lat: ['latitude', 'prim_lat_dec', 'y'],
    lon: ['longitude', 'lng', 'long', 'prim_long_dec', 'x'],
    number: ['house_number', 'addr:housenumber'],
    street: ['street_name', 'addr:street'],
    address: ['full_address', 'street_address'],
    city: ['town', 'addr:city'],
    postcode: ['zip', 'zip_code', 'postal_code', 'addr:postcode'],
    name: ['feature_name'],
    class: ['feature_class'],
    county: ['county_name'],
  },
} as const;

export type SourceRow = CsvRow<(typeof COLUMNS.required)[number] | (typeof COLUMNS.optional)[number]>;

/** A file, or one entry of an archive. */
export interface SourceTable {
  fileName: string;
  rows: AsyncIterable<SourceRow>;
}

const GEOJSON_NAME_PATTERN = /\.(geojson|geojsonl|ndjson|jsonl|json)(\.gz)?$/i;
const DATA_ENTRY_PATTERN = /\.(csv|txt|geojson)$/i;
const METADATA_ENTRY_PATTERN = /(^|\/)(readme|license|summary\/|__MACOSX\/)/i;

const PropertyText = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? '').trim());

const AddressFeature = z.object({
  properties: z.object({ number: PropertyText, street: PropertyText, city: PropertyText, postcode: PropertyText }),
  geometry: z.object({ coordinates: z.array(z.number()) }).nullable(),
});

function parseFeature(line: string, fileName: string, lineNumber: number): SourceRow {
  try {
    const { properties, geometry } = AddressFeature.parse(JSON.parse(line));
    const [lon = '', lat = ''] = geometry?.coordinates.map(String) ?? [];
    return { lineNumber, lat, lon, address: '', name: '', class: '', county: '', ...properties };
  } catch {
    throw new FileLineError(fileName, lineNumber, 'expected one GeoJSON point feature on each line.');
  }
}

/** Reads the line-delimited GeoJSON that OpenAddresses publishes. */
async function* readFeatures(input: Readable, fileName: string): AsyncGenerator<SourceRow> {
  let lineNumber = 0;
  const lines = createInterface({ input: Readable.from(validateUtf8(input, fileName)), crlfDelay: Infinity });
  for await (const line of lines) {
    lineNumber += 1;
    if (line.trim()) yield parseFeature(line.trim(), fileName, lineNumber);
  }
}

function createTable(input: Readable, fileName: string): SourceTable {
  const isGeoJson = GEOJSON_NAME_PATTERN.test(fileName);
  return { fileName, rows: isGeoJson ? readFeatures(input, fileName) : readCsv(input, fileName, COLUMNS) };
}

/** The tables in the file at `path`, whose extension says whether it is zipped, gzipped or GeoJSON. */
export async function openSourceFile(path: string): Promise<SourceTable[]> {
  if (/\.zip$/i.test(path)) {
    const entries = unzipSync(await readFile(path), {
      filter: ({ name }) => DATA_ENTRY_PATTERN.test(name) && !METADATA_ENTRY_PATTERN.test(name),
    });
    return Object.entries(entries).map(([name, bytes]) => createTable(Readable.from([bytes]), `${path}: ${name}`));
  }
  const file = createReadStream(path);
  // A failure destroys the last stream of the pipeline, which makes its reader throw.
  return [createTable(/\.gz$/i.test(path) ? pipeline(file, createGunzip(), () => undefined) : file, path)];
}
