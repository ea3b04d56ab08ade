import { metresBetween } from '@dockward/core';

import type { Entry } from './entry';
import type { PlaceQuery, QueryWord } from './query';
import { createNameScorer, WORD_COST } from './scoring';

export interface RankedEntry<Item extends Entry = Entry> {
  entry: Item;
  cost: number;
}

const MAX_COST = 9;
/** Matches that cost more than this above the best are not worth showing. */
const COST_WINDOW = 3;
const OTHER_POSTCODE_COST = 3;
/** People give their postal town or their neighborhood, which is often not the town in the county's data. */
const NEARBY_TOWN_COST = 2;
const NEARBY_TOWN_RADIUS_M = 20_000;
const NEARBY_TOWN_COST_PER_M = 1 / 10_000;

/** Orders entries that match equally well. */
const KIND_COST: Record<Entry['kind'], number> = { town: 0, postcode: 0, terminal: 0.1, landmark: 0.3, street: 0.4 };

function createLocalityScorer(words: QueryWord[], towns: Entry[]): (entry: Entry) => number {
  if (words.length === 0) return () => 0;
  const scoreKey = createNameScorer(words);
  const namedTowns = towns.filter(({ nameKey }) => scoreKey(nameKey) <= MAX_COST);
  return (entry) => {
    let cost = scoreKey(entry.localityKey);
    for (const town of namedTowns) {
      const distanceM = metresBetween(entry, town);
      if (distanceM > NEARBY_TOWN_RADIUS_M) continue;
      cost = Math.min(cost, scoreKey(town.nameKey) + NEARBY_TOWN_COST + distanceM * NEARBY_TOWN_COST_PER_M);
    }
    return cost;
  };
}

/** Scores entries on the reading that the first `nameWordCount` words are the name and the rest the town. */
function createSplitScorer(words: QueryWord[], nameWordCount: number, towns: Entry[]): (entry: Entry) => number {
  const scoreKey = createNameScorer(words.slice(0, nameWordCount));
  const scoreLocality = createLocalityScorer(words.slice(nameWordCount), towns);
  return (entry) => {
    const localityCost = scoreLocality(entry);
    return localityCost > MAX_COST ? Infinity : localityCost + scoreKey(entry.nameKey);
  };
}

/** `word` is undefined when every word belongs to the name. */
function canBeginLocality(word: QueryWord | undefined): boolean {
  return !word || !(word.isOptional || word.role === 'streetType' || /^\d/.test(word.token));
}

/** Almost any short text is one edit from part of some name, so it has to match more closely. */
function getMaxCost({ houseNumber, words }: PlaceQuery): number {
  const letterCount = words.reduce((count, { token }) => count + token.length, 0);
  if (letterCount > 5) return MAX_COST;
  if (houseNumber) return WORD_COST.typo + 2 * WORD_COST.omittedQualifier;
  return letterCount > 3 ? WORD_COST.typo : WORD_COST.typo - 1;
}

/** The `candidates` that match the words of `query`, with their costs. The query may end with a town in `context`. */
export function rankEntries<Item extends Entry>(
  query: PlaceQuery,
  candidates: Item[],
  context: Entry[],
): RankedEntry<Item>[] {
  const { words, postcode } = query;
  const towns = context.filter(({ kind }) => kind === 'town');
  const splitScorers = words
    .map((_word, index) => index + 1)
    .filter((nameWordCount) => canBeginLocality(words[nameWordCount]))
    .map((nameWordCount) => createSplitScorer(words, nameWordCount, towns));
  const maxCost = getMaxCost(query);

  return candidates.flatMap((entry) => {
    const textCost = Math.min(...splitScorers.map((scoreEntry) => scoreEntry(entry)));
    if (textCost > maxCost) return [];
    const isInOtherPostcode = postcode !== null && entry.postcodes !== '' && !entry.postcodes.includes(postcode);
    return { entry, cost: textCost + KIND_COST[entry.kind] + (isInOtherPostcode ? OTHER_POSTCODE_COST : 0) };
  });
}

/** The items that cost at most `COST_WINDOW + extraCost` more than the cheapest, cheapest first. */
export function selectBest<Item extends { cost: number }>(items: Item[], extraCost = 0): Item[] {
  const sortedItems = items.toSorted((a, b) => a.cost - b.cost);
  const maxCost = (sortedItems[0]?.cost ?? 0) + COST_WINDOW + extraCost;
  return sortedItems.filter(({ cost }) => cost <= maxCost);
}
