import { readFileSync } from 'node:fs';

import { metresBetween } from '@dockward/core';
import { parse } from 'csv-parse/sync';

import { NOW } from '../../../dev/fixtures/rows';
import { createSeededRandom } from '../../../dev/random';
import { throwawayDatabase } from '../../../dev/server/databases';
import { TYPING_STYLES } from '../../../dev/server/places/typingStyles';
import { importPlaces } from '../../../server/places/importer';
import { searchPlaces } from '../../../server/places/search';
import { recording } from '../../support/recordings';

const SAMPLE_SIZE = 300;
const ADDRESS_POINTS_PATH = recording('addresses', 'osm-address-points.csv');
const GNIS_PATH = recording('addresses', 'gnis-four-counties.csv');
const BUILDINGS_PATH = recording('addresses', 'seattle-large-buildings-2016.csv');

function readRows(path) {
  const rows = parse(readFileSync(path), { columns: true });
  return rows.map((row) => ({ ...row, town: row.city, lat: Number(row.lat), lon: Number(row.lon) }));
}

const sampleRows = (rows) => rows.filter((_row, index) => index % Math.ceil(rows.length / SAMPLE_SIZE) === 0);

const addressPoints = readRows(ADDRESS_POINTS_PATH).filter(({ town, number }) => town && /^\d+$/.test(number));
let database;

beforeAll(async () => {
  database = await throwawayDatabase();
  await importPlaces(database.db, [ADDRESS_POINTS_PATH, GNIS_PATH], new Date(NOW));
});

afterAll(() => database.close());

/** Prints and returns the share of `rows` whose matches satisfy `isHit`. */
async function measureHitRate(name, rows, formatQuery, isHit) {
  let hitCount = 0;
  for (const row of rows) {
    if (isHit(await searchPlaces(database.db, formatQuery(row)), row)) hitCount += 1;
  }
  process.stdout.write(`${name}: ${hitCount} of ${rows.length}\n`);
  return hitCount / rows.length;
}

const isSameAddress = (match, row) =>
  match?.approximate === false && parseInt(match.label, 10) === Number(row.number) && metresBetween(match, row) < 150;

describe('real addresses', () => {
  const { 'half typed': formatHalfTyped, ...completeStyles } = TYPING_STYLES;

  it.each(Object.entries(completeStyles))('are the first match when typed %s', async (styleName, formatQuery) => {
    const random = createSeededRandom(styleName);
    const hitRate = await measureHitRate(
      styleName,
      sampleRows(addressPoints),
      (row) => formatQuery(row, random),
      ([first], row) => isSameAddress(first, row),
    );
    expect(hitRate).toBeGreaterThanOrEqual(0.98);
  });

  it('are listed when half typed', async () => {
    const hitRate = await measureHitRate('half typed', sampleRows(addressPoints), formatHalfTyped, (matches, row) =>
      matches.some((match) => isSameAddress(match, row)),
    );
    expect(hitRate).toBeGreaterThanOrEqual(0.98);
  });

  it('are the first match as building owners typed them, in a file that was not imported', async () => {
    // The two files are paired by house number and position alone, so that spelling plays no part in the expectation.
    const buildings = readRows(BUILDINGS_PATH)
      .map((building) => ({ ...building, number: /^\d+/.exec(building.address)?.[0] }))
      .filter((building) =>
        addressPoints.some((point) => point.number === building.number && metresBetween(point, building) < 50),
      );
    const hitRate = await measureHitRate(
      'typed by building owners',
      buildings,
      ({ address }) => address,
      ([first], row) => isSameAddress(first, row),
    );
    expect(hitRate).toBeGreaterThanOrEqual(0.97);
  });

  it('give a nearby, approximate match when the number is missing from the data', async () => {
    const knownAddresses = new Set(
      readRows(ADDRESS_POINTS_PATH).map(({ number, street }) => `${parseInt(number, 10)} ${street}`),
    );
    const formatNextDoor = ({ number, street }) => `${Number(number) + 2} ${street}`;
    const rows = sampleRows(addressPoints.filter((row) => !knownAddresses.has(formatNextDoor(row))));
    const hitRate = await measureHitRate(
      'unknown number',
      rows,
      formatNextDoor,
      ([first], row) => first?.approximate && metresBetween(first, row) < 300,
    );
    expect(hitRate).toBeGreaterThanOrEqual(0.97);
  });
});

it('lists GNIS towns typed with the state', async () => {
  const towns = readRows(GNIS_PATH).filter(
    (row) => row.class === 'Populated Place' && !row.name.includes('historical'),
  );
  const hitRate = await measureHitRate(
    'GNIS towns',
    sampleRows(towns),
    ({ name }) => `${name.toLowerCase()}, WA`,
    (matches, row) => matches.some((match) => match.label.startsWith(row.name) && metresBetween(match, row) < 8_000),
  );
  expect(hitRate).toBeGreaterThanOrEqual(0.98);
});

it('finds nothing for random letters', async () => {
  const random = createSeededRandom('nonsense');
  const generateWord = () =>
    Array.from({ length: 4 + random() * 6 }, () => String.fromCharCode(97 + random() * 26)).join('');
  const queries = Array.from({ length: SAMPLE_SIZE / 2 }).flatMap(() => [
    generateWord(),
    `4500 ${generateWord()} Ave NE, Seattle`,
  ]);
  expect(await measureHitRate('nonsense', queries, String, (matches) => matches.length === 0)).toBeGreaterThanOrEqual(
    0.99,
  );
});
