import { normalizeCauses } from './causes';

/** Longer sentences are not parsed, which bounds the cost of every pattern. */
const MAX_SENTENCE_LENGTH = 400;

const TERMINAL_ALIASES: [terminalId: number, aliases: string][] = [
  [3, 'bainbridge(?: island)?|bain|bbi|bi'],
  [4, 'bremerton|brem|bre'],
  [7, 'seattle|colman dock|sea|p52'],
  [8, 'edmonds|edm|ed'],
  [9, 'fauntleroy|faunt|fau'],
  [12, 'kingston|king|kin|ki'],
  [16, '(?:point|pt) defiance|ptd|pd'],
  [20, 'southworth|sou|sw'],
  [21, 'tahlequah|tah'],
  [22, 'vashon(?: island)?|vash|vai|va'],
];

type Replacement = [pattern: RegExp, replacement: string];

/** Applied in order to lowercase text. */
const NORMALIZATIONS: Replacement[] = [
  [/@/g, ' at '],
  [/&/g, ' and '],
  [/-?>|→/g, ' to '],
  [/[‐-―]/g, '-'],
  [/’/g, "'"],
  [/\bcanceled\b/g, 'cancelled'],
  [/\bm\/v\b|\((?:east|west|north|south)bound\)/g, ''],
  [/\bw\//g, 'with '],
  // The period of an abbreviation also ends the sentence when a typical first word follows it.
  [/(?<![a-z])([ap])\.m\.(?= (?:the|we|this|there|all|please|updates?|service)\b)/g, '$1m.'],
  [/(?<![a-z])([ap])\.m\b\.?/g, '$1m'],
  [/\b(hrs?|mins?|approx|pt|mon|tues?|wed|thurs?|fri|sat|sun|jan|feb|mar|apr|aug|sept?|oct|nov|dec)\./g, '$1'],
  ...TERMINAL_ALIASES.map(([id, aliases]): Replacement => [new RegExp(`\\b(?:${aliases})\\b`, 'g'), `@${id}`]),
  // A route label such as "Edm/King" names no single terminal.
  [/@\d+(?:\/ ?(?:@\d+|[a-z]+))+/g, ''],
  [/ +/g, ' '],
  [/ ,/g, ','],
];

const HEDGE =
  /\b(?:may(?! \d)|might|could|would|should|if|unless|whether|possibl[ey]|potential(?:ly)?|(?:un)?likely|expect(?:ed)?|anticipated?|risk|up to|usually|typically|earlier|yesterday)\b|\?/;

/** Pattern source for a terminal in a normalized sentence. */
export const TERMINAL = String.raw`@\d+\b`;

/** Pattern source for the zero-width start of a clause. */
export const CLAUSE_START = String.raw`(?<=^|[-:;,] ?|\bupdate )`;

/**
 * Splits plain text into normalized sentences: lowercase, without abbreviation periods or route labels, and with
 * each terminal written as "@" and its id, and each cause starting with "because of".
 */
export function splitSentences(text: string): string[] {
  return NORMALIZATIONS.reduce((result, [pattern, value]) => result.replace(pattern, value), text.toLowerCase())
    .split(/[.!](?: |$)|\n/m)
    .map((sentence) => sentence.replace(/^[-:• ]+/, '').trim())
    .filter((sentence) => sentence && sentence.length <= MAX_SENTENCE_LENGTH)
    .map(normalizeCauses);
}

/** Whether the sentence is a forecast, a condition or a recollection rather than a present fact. */
export function isHedged(sentence: string): boolean {
  return HEDGE.test(sentence);
}

export function findTerminalIds(text: string): number[] {
  return [...text.matchAll(/@(\d+)/g)].map(([, id]) => Number(id));
}
