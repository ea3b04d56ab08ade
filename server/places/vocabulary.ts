// Each line is a canonical word followed by its other spellings. Street types use the postal abbreviation.

const DIRECTION_SPELLINGS = [
  'n north no',
  's south so',
  'e east',
  'w west',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
];

const STREET_TYPE_SPELLINGS = [
  'aly alley',
  'ave avenue av',
  'blvd boulevard',
  'cir circle',
  'ct court',
  'dr drive',
  'hwy highway',
  'ln lane',
  'loop lp',
  'pkwy parkway pky',
  'pl place',
  'plz plaza',
  'rd road',
  'sq square',
  'st street str saint',
  'ter terrace terr',
  'trl trail',
  'way wy',
];

const NAME_WORD_SPELLINGS = [
  'beach bch',
  'center ctr centre',
  'creek crk',
  'fort ft',
  'harbor hbr harbour',
  'heights hts',
  'island is isl',
  'junior jr',
  'lake lk',
  'mount mt',
  'mountain mtn',
  'park pk',
  'point pt',
  'terminal dock',
];

const ORDINAL_SPELLINGS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`
  .split(/\s+/)
  .map((ordinal, index) => `${index + 1} ${ordinal}`);

/** Directions and street types qualify a name; they do not identify a place by themselves. */
export type WordRole = 'name' | 'direction' | 'streetType';

export interface Word {
  canonical: string;
  spellings: string[];
  role: WordRole;
}

function indexBySpelling(lines: string[], role: WordRole): [string, Word][] {
  return lines.flatMap((line) => {
    const spellings = line.split(' ');
    const word = { canonical: spellings[0] ?? '', spellings, role };
    return spellings.map((spelling): [string, Word] => [spelling, word]);
  });
}

const WORDS_BY_SPELLING = new Map([
  ...indexBySpelling(DIRECTION_SPELLINGS, 'direction'),
  ...indexBySpelling(STREET_TYPE_SPELLINGS, 'streetType'),
  ...indexBySpelling([...NAME_WORD_SPELLINGS, ...ORDINAL_SPELLINGS], 'name'),
]);

export const QUALIFIER_SPELLINGS = [...DIRECTION_SPELLINGS, ...STREET_TYPE_SPELLINGS].flatMap((line) =>
  line.split(' '),
);

/** The word that `token` spells. The canonical form of an ordinal is its digits, whatever suffix was typed. */
export function resolveWord(token: string): Word {
  const knownWord = WORDS_BY_SPELLING.get(token);
  if (knownWord) return knownWord;
  const canonical = /^\d+/.exec(token)?.[0] ?? token;
  return WORDS_BY_SPELLING.get(canonical) ?? { canonical, spellings: [canonical], role: 'name' };
}
