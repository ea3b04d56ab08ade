import { readFileSync } from 'node:fs';

import { metresBetween, MIN_PLACE_QUERY_LENGTH, type Point, type Terminal, TERMINALS } from '@dockward/core';
import type { FeatureCollection, Point as PointGeometry } from 'geojson';

import { createEntry, type Entry } from './entry';
import { normalizeName } from './normalize';
import { listIndexTerms, type TermQuery } from './searchTerms';

const CHART_NAMES_URL = new URL('../../assets/chart/layers/names.geojson', import.meta.url);

/** The centres of towns that the chart labels only at their ferry terminals. */
const TERMINAL_TOWNS: Record<string, Point> = {
  Anacortes: { lat: 48.513, lon: -122.613 },
  Bremerton: { lat: 47.567, lon: -122.633 },
  Clinton: { lat: 47.978, lon: -122.356 },
  Coupeville: { lat: 48.22, lon: -122.686 },
  Edmonds: { lat: 47.811, lon: -122.377 },
  'Friday Harbor': { lat: 48.534, lon: -123.017 },
  Kingston: { lat: 47.799, lon: -122.498 },
  Mukilteo: { lat: 47.945, lon: -122.305 },
  'Port Townsend': { lat: 48.117, lon: -122.76 },
  Seattle: { lat: 47.606, lon: -122.332 },
};

const TERMINAL_ALIASES: Record<string, string[]> = {
  Seattle: ['Colman Dock', 'Pier 52'],
  'Bainbridge Island': ['Winslow Ferry Terminal'],
};

function readChartTowns(): Entry[] {
  const chartNames: FeatureCollection<PointGeometry, { name: string; kind: string }> = JSON.parse(
    readFileSync(CHART_NAMES_URL, 'utf8'),
  );
  return chartNames.features
    .filter(({ properties }) => properties.kind !== 'water')
    .map(({ properties, geometry }) => {
      const [lon = NaN, lat = NaN] = geometry.coordinates;
      return createEntry('town', properties.name, '', { lat, lon });
    });
}

/** Copies of `entry` that share its label and are each found by one name, optionally followed by `town`. */
function createAliasEntries(entry: Entry, aliases: string[], town: string): Entry[] {
  const localityKey = normalizeName(town);
  return [entry.name, ...aliases].map((name) => ({ ...entry, nameKey: normalizeName(name), localityKey }));
}

function createTerminalEntries({ name, shortName, entrance }: Terminal): Entry[] {
  const aliases = [name, shortName, `${shortName} Ferry Terminal`, ...(TERMINAL_ALIASES[name] ?? [])];
  return createAliasEntries(createEntry('terminal', `${name} Ferry Terminal`, '', entrance), aliases, name);
}

/** Many visitors start here, and GNIS lists no airports. */
const AIRPORT_ENTRIES = createAliasEntries(
  createEntry('landmark', 'Sea-Tac Airport', '', { lat: 47.4435, lon: -122.3015 }),
  ['SeaTac Airport', 'Seattle Airport', 'Seattle-Tacoma International Airport'],
  'SeaTac',
);

const TOWNS = [
  ...Object.entries(TERMINAL_TOWNS).map(([name, point]) => createEntry('town', name, '', point)),
  ...readChartTowns(),
];

/** The entries that need no import. */
export const BUILT_IN_ENTRIES: readonly Entry[] = [
  ...TOWNS,
  ...TERMINALS.flatMap(createTerminalEntries),
  ...AIRPORT_ENTRIES,
];

/** These entries are few enough to index under every prefix of every term. */
function indexByPrefix(entries: readonly Entry[]): Map<string, Set<Entry>> {
  const entriesByPrefix = new Map<string, Set<Entry>>();
  for (const entry of entries) {
    for (const term of listIndexTerms(entry.nameKey)) {
      for (let length = MIN_PLACE_QUERY_LENGTH; length <= term.length; length += 1) {
        const prefix = term.slice(0, length);
        entriesByPrefix.set(prefix, (entriesByPrefix.get(prefix) ?? new Set<Entry>()).add(entry));
      }
    }
  }
  return entriesByPrefix;
}

const ENTRIES_BY_PREFIX = indexByPrefix(BUILT_IN_ENTRIES);

export function findBuiltInEntries({ terms, prefixes }: TermQuery): Entry[] {
  return [...new Set([...terms, ...prefixes].flatMap((term) => [...(ENTRIES_BY_PREFIX.get(term) ?? [])]))];
}

export function findNearestTown(point: Point): Entry {
  return TOWNS.reduce((nearest, town) => (metresBetween(point, town) < metresBetween(point, nearest) ? town : nearest));
}
