import type { QueryWord } from './query';
import { allowsFuzzyMatch, isWithinOneEdit, listDeletions } from './typos';
import { QUALIFIER_SPELLINGS, resolveWord } from './vocabulary';

/** Selects the entries that have one of `terms`, or a term that starts with one of `prefixes`. All are alphanumeric. */
export interface TermQuery {
  terms: string[];
  prefixes: string[];
}

/** Concatenates adjacent alphabetic tokens, so that "Sandpoint" and "Sand Point" retrieve each other. */
function joinAdjacentTokens(tokens: string[]): string[] {
  return tokens
    .slice(1)
    .map((token, index) => tokens[index] + token)
    .filter((joined) => !/\d/.test(joined));
}

const listTypoTerms = (spelling: string) => (allowsFuzzyMatch(spelling) ? listDeletions(spelling) : []);

/** The terms under which an entry is indexed. Directions and street types are too common, unless the name has no other. */
export function listIndexTerms(nameKey: string): string[] {
  const words = nameKey.split(' ').map(resolveWord);
  const nameWords = words.filter(({ role }) => role === 'name');
  const spellings = (nameWords.length > 0 ? nameWords : words.slice(0, 2)).flatMap((word) => word.spellings);
  const joinedTerms = joinAdjacentTokens(nameWords.map(({ canonical }) => canonical));
  return [...new Set([...spellings, ...spellings.flatMap(listTypoTerms), ...joinedTerms])].filter(Boolean);
}

/** The rest of `token` beside a qualifier that lacks its space, as "main" in "mainst". */
function listUnjoinedNames(token: string): string[] {
  return [
    ...QUALIFIER_SPELLINGS.filter((spelling) => token.startsWith(spelling)).map(({ length }) => token.slice(length)),
    ...QUALIFIER_SPELLINGS.filter((spelling) => token.endsWith(spelling)).map(({ length }) => token.slice(0, -length)),
  ].filter(Boolean);
}

/** Retrieves by `fuzzyWords`, however they were typed, and by the qualifiers and joined pairs of `words`. */
function buildTermQuery(words: QueryWord[], fuzzyWords: QueryWord[]): TermQuery {
  const tokens = fuzzyWords.map(({ token }) => token).filter(allowsFuzzyMatch);
  const terms = [
    ...words.filter((word) => word.role !== 'name' || fuzzyWords.includes(word)).map(({ canonical }) => canonical),
    ...tokens.flatMap((token) => [...listDeletions(token), ...listUnjoinedNames(token)]),
    ...joinAdjacentTokens(words.map(({ token }) => token)),
  ];
  return { terms: [...new Set(terms)], prefixes: tokens };
}

function mayBeGarbledQualifier({ token }: QueryWord): boolean {
  return !/^\d/.test(token) && QUALIFIER_SPELLINGS.some((spelling) => isWithinOneEdit(token, spelling));
}

/** Retrieves every entry whose name could begin `words`. The first word that is surely part of a name is enough. */
export function buildNameQuery(words: QueryWord[]): TermQuery {
  const nameWords = words.filter(({ role }) => role === 'name');
  const certainIndex = nameWords.findIndex((word) => !word.isOptional && !mayBeGarbledQualifier(word));
  return buildTermQuery(words, nameWords.slice(0, certainIndex === 0 ? 1 : 2));
}

/** Retrieves every town that could end `words`. */
export function buildTownQuery(words: QueryWord[]): TermQuery {
  const laterWords = words.slice(1).filter(({ role, isOptional }) => role === 'name' && !isOptional);
  return buildTermQuery(laterWords, laterWords);
}
