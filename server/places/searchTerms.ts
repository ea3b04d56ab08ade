import type { QueryWord } from './query';
import { canHaveTypo, listDeletions } from './typos';
import { resolveWord } from './vocabulary';

/** A name's first words are enough to retrieve it, and the limit bounds the work of a long query. */
const MAX_RETRIEVAL_WORDS = 3;
const MIN_PREFIX_LENGTH = 3;

/** Concatenates adjacent alphabetic tokens, so that "Sandpoint" and "Sand Point" retrieve each other. */
function joinAdjacentTokens(tokens: string[]): string[] {
  return tokens
    .slice(1)
    .map((token, index) => tokens[index] + token)
    .filter((joined) => !/\d/.test(joined));
}

const listTypoTerms = (spelling: string) => (canHaveTypo(spelling) ? listDeletions(spelling) : []);

/** The terms under which an entry is indexed. Directions and street types are too common, unless the name has no other. */
export function listIndexTerms(nameKey: string): string[] {
  const words = nameKey.split(' ').map(resolveWord);
  const nameWords = words.filter(({ role }) => role === 'name');
  const spellings = (nameWords.length > 0 ? nameWords : words.slice(0, 2)).flatMap((word) => word.spellings);
  const joinedTerms = joinAdjacentTokens(nameWords.map(({ canonical }) => canonical));
  return [...new Set([...spellings, ...spellings.flatMap(listTypoTerms), ...joinedTerms])];
}

/** The start of `token` before a direction or street type that lacks its space, as "main" in "mainst". */
function listUnjoinedNames(token: string): string[] {
  return Array.from(token, (_letter, index) => [token.slice(0, index), token.slice(index)] as const).flatMap(
    ([head, tail]) => [
      ...(resolveWord(tail).role === 'name' ? [] : [head]),
      ...(resolveWord(head).role === 'name' ? [] : [tail]),
    ],
  );
}

/** A PostgreSQL tsquery for every entry that could match `words`. Tokens are alphanumeric, so none needs quoting. */
export function buildSearchQuery(words: QueryWord[]): string {
  const leadingWords = words.filter(({ role }) => role === 'name').slice(0, MAX_RETRIEVAL_WORDS);
  const alphabeticWords = leadingWords.filter(({ token }) => canHaveTypo(token));
  const terms = [
    ...leadingWords.map(({ canonical }) => canonical),
    // Later words retrieve the town or neighborhood that ends the query.
    ...words.map(({ canonical }) => canonical).filter((canonical) => !/\d/.test(canonical)),
    ...alphabeticWords.flatMap(({ token }) => [token, ...listDeletions(token), ...listUnjoinedNames(token)]),
    ...alphabeticWords.filter(({ token }) => token.length >= MIN_PREFIX_LENGTH).map(({ token }) => `${token}:*`),
    ...joinAdjacentTokens(words.map(({ token }) => token)),
  ];
  return [...new Set(terms)].filter(Boolean).join(' | ');
}
