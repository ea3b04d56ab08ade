import type { SampleStreet } from './addressFile';
import { BUILT_IN_ENTRIES } from '../../../server/places/gazetteer';
import { createSeededRandom } from '../../random';

export const SYNTHETIC_NUMBER_STEP = 6;

const ADDRESSES_PER_STREET = 25;
const TOWN_COUNT = 100;
/** Most streets in the four counties are numbered, so the same few names recur in every town. */
const NUMBERED_STREET_SHARE = 0.6;
const HIGHEST_STREET_NUMBER = 300;

const DIRECTIONS = ['N', 'S', 'E', 'W', 'NE', 'NW', 'SE', 'SW'];
const STREET_TYPES = ['ST', 'ST', 'AVE', 'AVE', 'PL', 'CT', 'RD', 'WAY', 'DR', 'LN'];
const NAME_STARTS = `ALDER BEACH BIRCH BROOK CEDAR CHERRY CLEAR CREST EAGLE EDGE ELM FAIR FERN FIR FOX GLEN GREEN HAZEL
  HERON HIGH HOLLY LAKE LAUREL MADRONA MAPLE MEADOW MILL OAK OTTER PARK PINE RAIN RIVER ROSE SALMON SEA SHORE SILVER
  SPRING SPRUCE STONE SUN TIDE WILLOW`.split(/\s+/);
const NAME_ENDS = ['', '', 'DALE', 'FIELD', 'GATE', 'HAVEN', 'HURST', 'LAND', 'MONT', 'SIDE', 'VIEW', 'WOOD'];
const SECOND_WORDS = ['', '', '', '', ' BAY', ' CREEK', ' HILL', ' LAKE', ' PARK', ' POINT', ' RIDGE', ' VALLEY'];

const ORDINAL_SUFFIXES: Record<string, string> = { one: 'ST', two: 'ND', few: 'RD', other: 'TH' };
const ORDINAL_RULES = new Intl.PluralRules('en-US', { type: 'ordinal' });

/** Distinct streets that hold `addressCount` addresses at `SYNTHETIC_NUMBER_STEP`, the same on every run. */
export function generateStreets(addressCount: number): SampleStreet[] {
  const random = createSeededRandom('streets');
  const pickInteger = (limit: number) => Math.floor(random() * limit);
  const pickItem = <Item>(items: Item[]) => items[pickInteger(items.length)] as Item;
  const towns = BUILT_IN_ENTRIES.filter(({ kind, lat }) => kind === 'town' && lat < 48.1).slice(0, TOWN_COUNT);

  function generateName(): string {
    const ordinal = 1 + pickInteger(HIGHEST_STREET_NUMBER);
    const name =
      random() < NUMBERED_STREET_SHARE
        ? `${ordinal}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(ordinal)]}`
        : pickItem(NAME_STARTS) + pickItem(NAME_ENDS) + pickItem(SECOND_WORDS);
    const [direction, type] = [pickItem(DIRECTIONS), pickItem(STREET_TYPES)];
    return random() < 0.5 ? `${direction} ${name} ${type}` : `${name} ${type} ${direction}`;
  }

  const streets = new Map<string, SampleStreet>();
  while (streets.size < addressCount / ADDRESSES_PER_STREET) {
    const name = generateName();
    const town = pickItem(towns);
    const postcode = String(98_001 + 3 * towns.indexOf(town) + pickInteger(3));
    const [lat, lon] = [town.lat + (random() - 0.5) / 10, town.lon + (random() - 0.5) / 10];
    // Low house numbers are the most common.
    const firstNumber = 100 * (1 + Math.floor(300 * random() ** 2)) + pickInteger(SYNTHETIC_NUMBER_STEP);
    const lastNumber = firstNumber + (ADDRESSES_PER_STREET - 1) * SYNTHETIC_NUMBER_STEP;
    streets.set(`${name}|${town.name}`, [
      name,
      town.name.toUpperCase(),
      postcode,
      [firstNumber, lat, lon],
      [lastNumber, lat + 0.003, lon],
    ]);
  }
  return [...streets.values()];
}
