import { LRUCache } from 'lru-cache';

import type { QueryWord } from './query';
import { allowsFuzzyMatch, isWithinOneEdit } from './typos';
import { resolveWord, type Word } from './vocabulary';

/** What each difference between the typed words and a name adds to the cost of the match. */
export const WORD_COST = {
  reordered: 0.5,
  halfTyped: 1,
  omittedQualifier: 1,
  omittedNameWord: 1.5,
  bareUnit: 2,
  misplacedSpace: 2,
  typo: 4,
  extraQualifier: 4,
};

const NAME_CACHE_SIZE = 10_000;

interface Name {
  words: Word[];
  spellings: string[];
}

interface Pairing {
  nameIndex: number;
  cost: number;
}

const isPrefixOf = ({ token }: QueryWord, { spellings }: Word) =>
  spellings.some((spelling) => spelling.startsWith(token));

const isExactMatch = (queryWord: QueryWord, nameWord: Word) => queryWord.canonical === nameWord.canonical;

const isHalfTypedMatch = (queryWord: QueryWord, nameWord: Word) =>
  queryWord.isLast && queryWord.role === 'name' && isPrefixOf(queryWord, nameWord);

function isTypoMatch(queryWord: QueryWord, nameWord: Word): boolean {
  const { token, role, isLast, isOptional } = queryWord;
  if (isOptional) return false;
  // A word cut short: "Univ Way", or a final "S" where "SW" was meant.
  if ((isLast || (role === 'name' && allowsFuzzyMatch(token))) && isPrefixOf(queryWord, nameWord)) return true;
  // "Sy" for "St" is a typo, but "SW" for "SE" is another direction.
  const mayBeGarbledQualifier = nameWord.role !== 'name' && role === 'name' && !/^\d/.test(token);
  return nameWord.spellings.some(
    (spelling) => (allowsFuzzyMatch(spelling) || mayBeGarbledQualifier) && isWithinOneEdit(token, spelling),
  );
}

/** In order of preference: every exact pair is taken before any looser one. */
const MATCHERS = [
  { isMatch: isExactMatch, cost: 0 },
  { isMatch: isHalfTypedMatch, cost: WORD_COST.halfTyped },
  { isMatch: isTypoMatch, cost: WORD_COST.typo },
];

/** Pairs each query word with at most one word of the name. The result is indexed like `queryWords`. */
function pairWords(queryWords: QueryWord[], nameWords: Word[]): (Pairing | undefined)[] {
  const pairings: (Pairing | undefined)[] = queryWords.map(() => undefined);
  const isPaired = nameWords.map(() => false);
  for (const { isMatch, cost } of MATCHERS) {
    queryWords.forEach((queryWord, queryIndex) => {
      if (pairings[queryIndex]) return;
      const nameIndex = nameWords.findIndex((nameWord, index) => !isPaired[index] && isMatch(queryWord, nameWord));
      if (nameIndex < 0) return;
      pairings[queryIndex] = { nameIndex, cost };
      isPaired[nameIndex] = true;
    });
  }
  return pairings;
}

/** Whether the paired words say which name is meant: "Ave NE" alone does not, though a half-typed "NE" may begin one. */
function isNameIdentified(queryWords: QueryWord[], nameWords: Word[], pairedIndexes: number[]): boolean {
  if (pairedIndexes.some((index) => nameWords[index]?.role === 'name')) return true;
  const isOnlyWordTyped = queryWords.length === 1 && queryWords.every(({ isLast }) => isLast);
  return pairedIndexes.includes(0) && (isOnlyWordTyped || nameWords.every(({ role }) => role !== 'name'));
}

function scoreUnpairedWord(queryWord: QueryWord, followsEveryPair: boolean): number {
  if (queryWord.isOptional) return 0;
  if (queryWord.role !== 'name') return WORD_COST.extraQualifier;
  return followsEveryPair && /^(\d|[a-z]$)/.test(queryWord.token) ? WORD_COST.bareUnit : Infinity;
}

function scoreWords(queryWords: QueryWord[], nameWords: Word[]): number {
  const pairings = pairWords(queryWords, nameWords);
  const pairedIndexes = pairings.filter((pairing) => pairing !== undefined).map(({ nameIndex }) => nameIndex);
  if (!isNameIdentified(queryWords, nameWords, pairedIndexes)) return Infinity;
  if (pairings.filter((pairing) => pairing?.cost === WORD_COST.typo).length > 1) return Infinity;

  const lastPairedIndex = pairings.findLastIndex(Boolean);
  const isReordered = pairedIndexes.some((nameIndex, index) => nameIndex < (pairedIndexes[index - 1] ?? 0));
  let cost = isReordered ? WORD_COST.reordered : 0;
  queryWords.forEach((queryWord, index) => {
    cost += pairings[index]?.cost ?? scoreUnpairedWord(queryWord, index > lastPairedIndex);
  });
  nameWords.forEach(({ role }, index) => {
    if (pairedIndexes.includes(index)) return;
    cost += role === 'name' ? WORD_COST.omittedNameWord : WORD_COST.omittedQualifier;
  });
  return cost;
}

const respellWord = (word: QueryWord, token: string): QueryWord => ({ ...word, ...resolveWord(token), token });

/** `queryWords` with one space added or removed so as to spell words of the name, or null if none does. */
function correctSpacing(queryWords: QueryWord[], spellings: string[]): QueryWord[] | null {
  for (const [index, word] of queryWords.entries()) {
    const { token } = word;
    const nextWord = queryWords[index + 1];
    if (nextWord && spellings.includes(token + nextWord.token)) {
      return queryWords.toSpliced(index, 2, respellWord(nextWord, token + nextWord.token));
    }
    const head = spellings.find(
      (spelling) => token.startsWith(spelling) && spellings.includes(token.slice(spelling.length)),
    );
    if (head)
      return queryWords.toSpliced(index, 1, respellWord(word, head), respellWord(word, token.slice(head.length)));
  }
  return null;
}

function parseNameKey(nameKey: string): Name {
  const words = nameKey.split(' ').map(resolveWord);
  return { words, spellings: words.flatMap(({ spellings }) => spellings) };
}

const nameCache = new LRUCache<string, Name>({ max: NAME_CACHE_SIZE, memoMethod: parseNameKey });

/** A necessary condition for a match, and far cheaper than scoring: `token` resembles `spelling` or overlaps one end. */
function mayMatch(token: string, spelling: string): boolean {
  const longer = token.length > spelling.length ? token : spelling;
  const shorter = longer === token ? spelling : token;
  return longer.startsWith(shorter) || longer.endsWith(shorter) || isWithinOneEdit(token, spelling);
}

function scoreName(queryWords: QueryWord[], { words, spellings }: Name): number {
  const respacedWords = correctSpacing(queryWords, spellings);
  const respacedCost = respacedWords ? WORD_COST.misplacedSpace + scoreWords(respacedWords, words) : Infinity;
  return Math.min(scoreWords(queryWords, words), respacedCost);
}

/**
 * The returned function gives the cost of reading `queryWords` as a name: 0 when they are the same, Infinity when they
 * are unrelated. Candidates share few distinct names and towns, so each is scored once.
 */
export function createNameScorer(queryWords: QueryWord[]): (nameKey: string) => number {
  const requiredWords = queryWords.filter((word) => scoreUnpairedWord(word, true) === Infinity);
  const costs = new Map<string, number>();
  return (nameKey) => {
    let cost = costs.get(nameKey);
    if (cost === undefined) {
      const name = nameCache.memo(nameKey);
      const isPossible = requiredWords.every(({ token }) => name.spellings.some((each) => mayMatch(token, each)));
      cost = isPossible ? scoreName(queryWords, name) : Infinity;
      costs.set(nameKey, cost);
    }
    return cost;
  };
}
