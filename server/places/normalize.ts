import { resolveWord } from './vocabulary';

/** Applied in order to lower-case tokens separated by single spaces. */
const PHRASE_REWRITES: [RegExp, string][] = [
  // Missing spaces, as in "2901western", "ne45th" and "45thst".
  [/([a-z])(\d)/g, '$1 $2'],
  [/(1st|2nd|3rd|\dth)(?=(?:ave?|avenue|st|street|pl|ct|[ns][ew])\b)/g, '$1 '],
  [/(\d)(?=[a-z]{4})/g, '$1 '],
  [/ and /g, ' '],
  [/\b([ns]) ([ew])\b/g, '$1$2'],
  [/\b(north|south) (east|west)\b/g, '$1$2'],
  [/\b(?:state (?:route|rte|highway|hwy)|sr|^wa) (?=\d)/g, 'hwy '],
  [/\b(?:m ?l ?k(?:ing)?|martin luther king)\b(?: jr\b| junior\b)*/g, 'martin luther king jr'],
];

/** Whole abbreviations, and the initial letter of each part of a word. */
const UPPER_CASE_PATTERN = /\b(?:[ns][ew]|sr|us)\b|(?<=^|[.(/-]|^mc|^o')\p{Letter}/gu;

/** Lower-cases `text` and removes its diacritics and apostrophes. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'’`]/gu, '');
}

/** Splits `text` into tokens that match /^[a-z0-9]+$/, spelled as they were typed. */
export function tokenizeText(text: string): string[] {
  const spacedText = foldText(text).replace(/[^a-z0-9]+/g, ' ');
  return PHRASE_REWRITES.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), spacedText)
    .split(' ')
    .filter(Boolean);
}

/** A key that is equal for every spelling of a name: "Northeast 45th Street" and "N.E. 45th St" give "ne 45 st". */
export function normalizeName(name: string): string {
  return tokenizeText(name)
    .map((token) => resolveWord(token).canonical)
    .join(' ');
}

function formatWord(word: string, index: number): string {
  if (/[a-z][A-Z]/.test(word)) return word;
  const lowerCaseWord = word.toLowerCase();
  if (index > 0 && /^(and|at|of|the)$/.test(lowerCaseWord)) return lowerCaseWord;
  return lowerCaseWord.replace(UPPER_CASE_PATTERN, (letters) => letters.toUpperCase());
}

/** Title-cases a name for display. A word with an inner capital, such as "SeaTac", keeps its spelling. */
export function formatName(name: string): string {
  return name
    .split(/[\s\p{Control}]+/u)
    .filter(Boolean)
    .map(formatWord)
    .join(' ');
}
