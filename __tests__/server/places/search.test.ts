import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { NOW } from '../../../dev/fixtures/rows';
import { throwawayDatabase } from '../../../dev/server/databases';
import { importPlaces } from '../../../server/places/importer';
import { searchPlaces } from '../../../server/places/search';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const PLACES_CSV = `number,street,city,postcode,lat,lon,name,class,county
300,WINSLOW WAY E,BAINBRIDGE ISLAND,98110,47.625,-122.518
340,WINSLOW WAY E,BAINBRIDGE ISLAND,98110,47.625,-122.517
340B,WINSLOW WAY E,BAINBRIDGE ISLAND,98110,47.626,-122.517
310,WINSLOW WAY W,BAINBRIDGE ISLAND,98110,47.625,-122.524
1200,NE 45TH ST,SEATTLE,98105,47.661,-122.315
1200,NE 46TH ST,SEATTLE,98105,47.662,-122.315
1200,45TH ST NE,TACOMA,98422,47.298,-122.41
1200,45TH AVE NE,SEATTLE,98105,47.66,-122.279
500,PINE ST,SEATTLE,98101,47.612,-122.336
502,PIKE ST,SEATTLE,98101,47.611,-122.335
700,PACIFIC AVE,BREMERTON,98337,47.568,-122.627
700,PACIFIC AVE,TACOMA,98402,47.257,-122.439
7200,SAND POINT WAY NE,SEATTLE,98115,47.681,-122.264
80,S WASHINGTON ST,SEATTLE,98104,47.601,-122.335
900,A ST,TACOMA,98402,47.255,-122.437
910,NORTH ST,SUMNER,98390,47.205,-122.239
,,,,47.677,-122.386,Ballard,Populated Place,King
,,,,47.736,-122.647,Poulsbo,Populated Place,Kitsap
,,,,47.576,-122.421,Alki Point,Cape,King
`;

const WINSLOW_WAY = '340 Winslow Way E, Bainbridge Island';
const NE_45TH_STREET = '1200 NE 45th St, Seattle';

let database;

beforeAll(async () => {
  const path = join(createTemporaryDirectory(), 'places.csv');
  writeFileSync(path, PLACES_CSV);
  database = await throwawayDatabase();
  await importPlaces(database.db, [path], new Date(NOW));
});

afterAll(() => database.close());

const findMatches = (text) => searchPlaces(database.db, text);
const findLabels = async (text) => (await findMatches(text)).map((match) => match.label);

describe('an address', () => {
  it.each([
    ['case', '340 WINSLOW way e', WINSLOW_WAY],
    ['stray spaces and punctuation', '  340,  Winslow   Way. E.;', WINSLOW_WAY],
    ['spelled-out words', '1200 Northeast 45th Street', NE_45TH_STREET],
    ['a dotted direction', '1200 n.e. 45th st', NE_45TH_STREET],
    ['an ordinal without its suffix', '1200 NE 45 St', NE_45TH_STREET],
    ['a misplaced direction', '340 E Winslow Way', WINSLOW_WAY],
    ['no direction or type', '340 Winslow', WINSLOW_WAY],
    ['a wrong street type', '340 Winslow Ave E', WINSLOW_WAY],
    ['a unit', '340 Winslow Way E Apt 12, Bainbridge Island', WINSLOW_WAY],
    ['a bare unit', '340 Winslow Way E 12C', WINSLOW_WAY],
    ['the state and ZIP', '340 Winslow Way E, Bainbridge Island, WA 98110, USA', WINSLOW_WAY],
    ['a misspelled state', '340 Winslow Way E, Washingtn', WINSLOW_WAY],
    ['a half-typed state', '340 Winslow Way E, Bainbridge Island, Washi', WINSLOW_WAY],
    ['the county', '340 Winslow Way E, Bainbridge Island, Kitsap County, WA', WINSLOW_WAY],
    ['a wrong ZIP', '340 Winslow Way E 98101', WINSLOW_WAY],
    ['a missing letter', '340 Winslw Way E', WINSLOW_WAY],
    ['a wrong first letter', '340 Qinslow Way E', WINSLOW_WAY],
    ['transposed letters', '500 Pnie St', '500 Pine St, Seattle'],
    ['a typo in the direction', '1200 Norhteast 45th Street', NE_45TH_STREET],
    ['a typo in the street type', '500 Pine Sy', '500 Pine St, Seattle'],
    ['a typo in the ordinal suffix', '1200 NE 45ht St', NE_45TH_STREET],
    ['a typo in the town', '700 Pacific Ave Tacmoa', '700 Pacific Ave, Tacoma'],
    ['a missing space', '7200 Sandpoint Way', '7200 Sand Point Way NE, Seattle'],
    ['a missing space before the type', '340 WinslowWay E', WINSLOW_WAY],
    ['an extra space', '340 Win slow Way E', WINSLOW_WAY],
    ['one letter of the street', '7200 S', '7200 Sand Point Way NE, Seattle'],
    ['a half-typed street', '340 Wins', WINSLOW_WAY],
    ['a half-typed direction', '80 Sout', '80 S Washington St, Seattle'],
    ['a half-typed town', '700 Pacific Ave, Tac', '700 Pacific Ave, Tacoma'],
    ['a neighborhood for the town', '1200 NE 45th St, Ballard', NE_45TH_STREET],
    ['a street named like the state', '80 S Washington', '80 S Washington St, Seattle'],
    ['a typo in a street named like the state', '80 S Washingtn', '80 S Washington St, Seattle'],
    ['a street named by a letter', '900 A Street, Tacoma', '900 A St, Tacoma'],
    ['a street named by a direction', '910 North Street, Sumner', '910 North St, Sumner'],
    ['a letter after the number', '340 B Winslow Way E', '340B Winslow Way E, Bainbridge Island'],
  ])('is found with %s', async (_difference, text, label) => {
    expect((await findMatches(text))[0]).toMatchObject({ kind: 'address', label, approximate: false });
  });

  it('has the position of its source row', async () => {
    expect(await findMatches('500 Pine St')).toMatchObject([{ lat: 47.612, lon: -122.336 }]);
  });

  it('is listed for every town that has it', async () => {
    expect((await findLabels('700 Pacific Ave')).sort()).toEqual([
      '700 Pacific Ave, Bremerton',
      '700 Pacific Ave, Tacoma',
    ]);
  });

  it('is chosen by ZIP when no town is typed', async () => {
    expect((await findLabels('700 Pacific Ave 98402'))[0]).toBe('700 Pacific Ave, Tacoma');
  });

  it('is chosen by the position of its direction', async () => {
    expect((await findLabels('1200 45th St NE'))[0]).toBe('1200 45th St NE, Tacoma');
  });

  it('is not found in a distant town', async () => {
    expect(await findLabels('500 Pine St, Bellingham')).toEqual([]);
  });

  it('is not found on a street with another ordinal', async () => {
    expect(await findLabels('1200 NE 47th St')).toEqual([]);
  });
});

describe('an unknown house number', () => {
  it.each([
    ['304 Winslow Way E', '300 Winslow Way E, Bainbridge Island'],
    ['336 Winslow Way E', WINSLOW_WAY],
    ['2 Winslow Way E', '300 Winslow Way E, Bainbridge Island'],
  ])('in %j gives the nearest one, marked approximate', async (text, label) => {
    expect((await findMatches(text))[0]).toMatchObject({ label, approximate: true });
  });

  it('stays on the typed street when the opposite direction has the number', async () => {
    expect((await findLabels('310 Winslow Way E'))[0]).toBe('300 Winslow Way E, Bainbridge Island');
  });

  it('stays on the typed street when a street one letter away has the number', async () => {
    expect((await findLabels('502 Pine St'))[0]).toBe('500 Pine St, Seattle');
  });
});

describe('a name', () => {
  it.each([
    ['winslow way east', 'street', 'Winslow Way E, Bainbridge Island'],
    ['ballard', 'town', 'Ballard, King County'],
    ['Alki Pt, Seattle', 'landmark', 'Alki Point, King County'],
    ['downtown Seattle', 'town', 'Seattle'],
    ['seatac airport', 'landmark', 'Sea-Tac Airport'],
    ['WA 98110', 'postcode', '98110, Bainbridge Island'],
  ])('%j finds a %s', async (text, kind, label) => {
    expect((await findMatches(text))[0]).toMatchObject({ kind, label });
  });

  it('is listed once when the chart and GNIS both have it', async () => {
    expect(await findLabels('Poulsbo')).toEqual(['Poulsbo']);
  });
});

it.each([
  'asdfghjkl',
  'zzz',
  '340 Qwxzv Way E',
  'xyzzy Seattle',
  '340',
  '?!',
  'lorem ipsum dolor',
  "'; drop table x --",
])('finds nothing for %j', async (text) => {
  expect(await findMatches(text)).toEqual([]);
});
