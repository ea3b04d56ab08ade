import { formatCoordinates, inRegion, metresBetween, type PlaceMatch, type Point, Refusal } from '@dockward/core';

import { formatHouseNumber, type HouseNumber } from './addressLine';
import { parseCoordinates } from './coordinates';
import { type Entry, formatEntryLabel } from './entry';
import { findBuiltInEntries } from './gazetteer';
import { parseQuery, type PlaceQuery } from './query';
import { type RankedEntry, rankEntries, selectBest } from './ranking';
import { buildNameQuery, buildTownQuery } from './searchTerms';
import { findAdjacentAddresses, findEntriesByTerms, findStreetsWithNumber, type StoredEntry } from './storage';
import type { Database } from '../db/database';

interface RankedMatch {
  match: PlaceMatch;
  cost: number;
}

const MAX_MATCHES = 8;
/** No name and town are longer than this. */
const MAX_QUERY_WORDS = 16;
/** The chart and GNIS put the same town at slightly different points. */
const SAME_TOWN_RADIUS_M = 8_000;

const OTHER_SUFFIX_COST = 0.25;
const OTHER_NUMBER_COST = 2;
const MAX_NUMBER_GAP_COST = 4;

function createMatch(kind: PlaceMatch['kind'], label: string, { lat, lon }: Point, approximate = false): PlaceMatch {
  return { id: `${label}@${lat},${lon}`, kind, label, lat, lon, approximate };
}

function createCoordinatesMatch(point: Point): PlaceMatch {
  if (!inRegion(point)) throw new Refusal('outside_region', 'Those coordinates are outside the covered region.');
  return createMatch('coordinates', formatCoordinates(point), point);
}

function scoreHouseNumber(typed: HouseNumber, found: HouseNumber): number {
  const gap = Math.abs(typed.number - found.number);
  if (gap === 0) return typed.suffix === found.suffix ? 0 : OTHER_SUFFIX_COST;
  return OTHER_NUMBER_COST + Math.min(Math.log10(gap), MAX_NUMBER_GAP_COST);
}

async function findStreets(db: Database, query: PlaceQuery, number: number): Promise<RankedEntry<StoredEntry>[]> {
  // The first letters of a name are shared by thousands of streets, so the house number narrows them instead.
  const isNameIncomplete = query.words.every(({ role, isLast }) => role !== 'name' || isLast);
  const townQuery = buildTownQuery(query.words);
  const [entries, streetsWithNumber] = await Promise.all([
    findEntriesByTerms(db, buildNameQuery(query.words), townQuery),
    isNameIncomplete ? findStreetsWithNumber(db, number) : [],
  ]);
  const streets = [...entries.filter(({ kind }) => kind === 'street'), ...streetsWithNumber];
  return selectBest(rankEntries(query, streets, [...findBuiltInEntries(townQuery), ...entries]), OTHER_NUMBER_COST);
}

async function searchAddresses(db: Database, query: PlaceQuery, houseNumber: HouseNumber): Promise<PlaceMatch[]> {
  const streets = await findStreets(db, query, houseNumber.number);
  const streetsById = new Map(streets.map((street) => [street.entry.streetId, street]));
  const addresses = await findAdjacentAddresses(
    db,
    streets.map(({ entry }) => entry),
    houseNumber,
  );

  const matchesByStreetId = new Map<string, RankedMatch>();
  for (const address of addresses) {
    const street = streetsById.get(address.streetId);
    if (!street) continue;
    const cost = street.cost + scoreHouseNumber(houseNumber, address);
    if (cost >= (matchesByStreetId.get(address.streetId)?.cost ?? Infinity)) continue;
    const label = `${formatHouseNumber(address)} ${formatEntryLabel(street.entry)}`;
    const match = createMatch('address', label, address, address.number !== houseNumber.number);
    matchesByStreetId.set(address.streetId, { match, cost });
  }

  const matches = selectBest([...matchesByStreetId.values()]).map(({ match }) => match);
  // Below an exact best match, the nearest numbers on other streets are only noise.
  return matches.filter(({ approximate }) => !approximate || matches[0]?.approximate).slice(0, MAX_MATCHES);
}

function isSamePlace(a: Entry, b: Entry): boolean {
  return a.kind !== 'street' && a.name === b.name && metresBetween(a, b) < SAME_TOWN_RADIUS_M;
}

async function searchNames(db: Database, query: PlaceQuery): Promise<PlaceMatch[]> {
  const [nameQuery, townQuery] = [buildNameQuery(query.words), buildTownQuery(query.words)];
  const storedEntries = await findEntriesByTerms(db, nameQuery, townQuery);
  const candidates = [...findBuiltInEntries(nameQuery), ...findBuiltInEntries(townQuery), ...storedEntries];
  const entries: Entry[] = [];
  for (const { entry } of selectBest(rankEntries(query, candidates, candidates))) {
    if (!entries.some((listedEntry) => isSamePlace(entry, listedEntry))) entries.push(entry);
    if (entries.length === MAX_MATCHES) break;
  }
  return entries.map((entry) => createMatch(entry.kind, formatEntryLabel(entry), entry));
}

/** The places that `text` may mean, best first. Throws a `Refusal` for coordinates outside the region. */
export async function searchPlaces(db: Database, text: string): Promise<PlaceMatch[]> {
  const point = parseCoordinates(text);
  if (point) return [createCoordinatesMatch(point)];

  const query = parseQuery(text);
  const { houseNumber, words } = query;
  if (words.length === 0 || words.length > MAX_QUERY_WORDS) return [];
  return houseNumber ? searchAddresses(db, query, houseNumber) : searchNames(db, query);
}
