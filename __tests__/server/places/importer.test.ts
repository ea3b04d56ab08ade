import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { strToU8, zipSync } from 'fflate';
import { sql } from 'kysely';

import { NOW } from '../../../dev/fixtures/rows';
import { throwawayDatabase } from '../../../dev/server/databases';
import { importPlaces } from '../../../server/places/importer';
import { searchPlaces } from '../../../server/places/search';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n';
const MAIN_STREET_ROW = '-122.38,47.81,120,MAIN ST,,EDMONDS,,WA,98020,,\n';
const PINE_STREET_ROW = '-122.336,47.612,500,PINE ST,,SEATTLE,,WA,98101,,\n';
const MAIN_STREET_FEATURE = JSON.stringify({
  type: 'Feature',
  properties: { hash: '1f', number: '120', street: 'MAIN ST', unit: '', city: 'EDMONDS', postcode: '98020' },
  geometry: { type: 'Point', coordinates: [-122.38, 47.81] },
});
const GNIS_TEXT = [
  '\uFEFFfeature_id|feature_name|feature_class|state_name|county_name|map_name|prim_lat_dec|prim_long_dec',
  '1|Alki Point|Cape|Washington|King|Duwamish Head|47.576|-122.421',
  '2|Alki Landing (historical)|Populated Place|Washington|King|Duwamish Head|47.58|-122.41',
  '3|Alki Spring|Spring|Washington|King|Unknown|0.0|0.0',
].join('\r\n');

const directory = createTemporaryDirectory();
let database;

beforeAll(async () => {
  database = await throwawayDatabase();
});

afterAll(() => database.close());

function importFiles(contentsByName, { db = database.db, reportProgress } = {}) {
  const paths = Object.entries(contentsByName).map(([name, content]) => {
    writeFileSync(join(directory, name), content);
    return join(directory, name);
  });
  return importPlaces(db, paths, new Date(NOW), reportProgress);
}

const findLabels = async (text) => (await searchPlaces(database.db, text)).map((match) => match.label);

describe('importPlaces', () => {
  it.each([
    ['OpenAddresses CSV', 'a.csv', HEADER + MAIN_STREET_ROW],
    ['line-delimited GeoJSON', 'a.geojson', `${MAIN_STREET_FEATURE}\n\n`],
    ['gzipped GeoJSON', 'a.geojson.gz', gzipSync(MAIN_STREET_FEATURE)],
    [
      'a zip with a README',
      'a.zip',
      zipSync({ 'README.txt': strToU8('About'), 'us/wa/a.csv': strToU8(HEADER + MAIN_STREET_ROW) }),
    ],
    ['zipped GeoJSON', 'a.zip', zipSync({ 'us/wa/a.geojson': strToU8(MAIN_STREET_FEATURE) })],
    ['one address column', 'a.csv', 'Address,Town,Latitude,Longitude\n120 Main St #4,Edmonds,47.81,-122.38\n'],
    ['decimal commas', 'a.csv', 'number;street;city;lat;lon\n120;Main St;Edmonds;47,81;-122,38\n'],
    ['numbers saved as decimals', 'a.csv', 'number,street,city,lat,lon\n120.0,Main St,Edmonds,47.81,-122.38\n'],
  ])('reads %s', async (_format, name, content) => {
    await importFiles({ [name]: content });
    expect(await searchPlaces(database.db, '120 Main St')).toMatchObject([
      { label: '120 Main St, Edmonds', lat: 47.81, lon: -122.38, approximate: false },
    ]);
  });

  it.each(['18,700', '18.700', '18 700'])('reads the house number %j as 18700', async (number) => {
    await importFiles({ 'a.csv': `number;street;city;lat;lon\n${number};Front St;Poulsbo;47.73;-122.64\n` });
    expect(await findLabels('18700 Front St')).toEqual(['18700 Front St, Poulsbo']);
  });

  it('reads the current, located names of a GNIS archive', async () => {
    await importFiles({ 'gnis.zip': zipSync({ 'Text/DomesticNames_WA.txt': strToU8(GNIS_TEXT) }) });
    expect(await findLabels('Alki')).toEqual(['Alki Point, King County']);
  });

  it('merges the units and spellings of one address across files', async () => {
    await importFiles({
      'a.csv': HEADER + MAIN_STREET_ROW,
      'b.csv': `${HEADER}-122.38,47.81,120,Main Street,4,Edmonds,,WA,98020,,\n`,
    });
    expect(await findLabels('120 Main')).toEqual(['120 Main St, Edmonds']);
  });

  it.each([
    ['its postcode', '-122.36,47.79,9,ELM ST,,,,,98020,,', '9 Elm St, Edmonds'],
    ['a neighboring street', '-122.338,47.613,9,ELM ST,,,,,,,', '9 Elm St, Seattle'],
    ['the chart', '-122.46,47.45,9,ELM ST,,,,,98070,,', '9 Elm St, Vashon'],
  ])('takes a blank town from %s', async (_source, row, expectedLabel) => {
    await importFiles({ 'a.csv': HEADER + MAIN_STREET_ROW + PINE_STREET_ROW + row });
    expect(await findLabels('9 Elm St')).toEqual([expectedLabel]);
  });

  it('reports how many rows it skipped', async () => {
    const reportProgress = jest.fn();
    const unusableRows = ',,1,ELM ST\n-122.38,47.81,,ELM ST\n-74.0,40.7,1,BROADWAY\n';
    await importFiles({ 'a.csv': HEADER + MAIN_STREET_ROW + unusableRows }, { reportProgress });
    expect(reportProgress).toHaveBeenCalledWith(expect.stringContaining('Read 4 rows; skipped 3'));
  });

  it.each([
    ['a.csv', `${HEADER}${MAIN_STREET_ROW}-122.3,north,1,ELM ST\n`, 'a.csv, line 3: lat is "north"'],
    ['a.csv', `${HEADER}47.81,-122.38,1,ELM ST\n`, 'a.csv, line 2: lat is "-122.38"'],
    ['a.csv', 'number,street,lat\n1,ELM ST,47.8\n', 'a.csv, line 1: the header has no column named "lon"'],
    ['a.csv', HEADER, 'a.csv: no row has a position in the region'],
    ['a.geojson', `${MAIN_STREET_FEATURE}\n{"type":"Fea`, 'a.geojson, line 2: expected one GeoJSON point feature'],
    ['a.geojson.gz', gzipSync(`${MAIN_STREET_FEATURE}\n`).subarray(0, -6), 'a.geojson.gz: cannot be read'],
    ['a.csv', Buffer.from(`${HEADER}-122.38,47.81,1,CAFÉ ST`, 'latin1'), 'a.csv: the text is not valid UTF-8'],
    [
      'a.geojson',
      Buffer.from(MAIN_STREET_FEATURE.replace('MAIN', 'CAFÉ'), 'latin1'),
      'a.geojson: the text is not valid',
    ],
    ['a.csv.gz', 'not gzip', 'a.csv.gz: cannot be read'],
    ['a.zip', 'not a zip archive', 'a.zip: cannot be read'],
  ])('rejects bad file %#, naming the cause', async (name, content, expectedMessage) => {
    await expect(importFiles({ [name]: content })).rejects.toThrow(expectedMessage);
  });
});

describe('a second import', () => {
  beforeEach(() => importFiles({ 'old.csv': HEADER + MAIN_STREET_ROW }));

  it('replaces the first', async () => {
    await importFiles({ 'new.csv': HEADER + PINE_STREET_ROW });
    expect(await findLabels('120 Main St')).toEqual([]);
  });

  it('leaves the first in place when any of its files is bad', async () => {
    await expect(importFiles({ 'new.csv': HEADER + PINE_STREET_ROW, 'bad.csv': 'x' })).rejects.toThrow('bad.csv');
    expect(await findLabels('120 Main St')).toEqual(['120 Main St, Edmonds']);
  });

  it('serves one whole import after each of its statements', async () => {
    const observedLabels = new Set();
    const observedDb = database.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        observedLabels.add([...(await findLabels('120 Main St')), ...(await findLabels('500 Pine St'))].join());
        return result;
      },
    });
    await importFiles({ 'new.csv': HEADER + PINE_STREET_ROW }, { db: observedDb });
    expect([...observedLabels]).toEqual(['120 Main St, Edmonds', '500 Pine St, Seattle']);
  });

  it('does not mix with a concurrent import', async () => {
    await Promise.all([
      importFiles({ 'a.csv': HEADER + PINE_STREET_ROW }),
      importFiles({ 'b.csv': HEADER + MAIN_STREET_ROW }),
    ]);
    expect((await sql`select from place_addresses`.execute(database.db)).rows).toHaveLength(1);
  });
});
