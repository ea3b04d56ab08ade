export interface HouseNumber {
  number: number;
  /** An upper-case letter, "1/2" or ''. */
  suffix: string;
}

const UNIT_WORD = 'apt|apartment|unit|suite|ste|bldg|building|floor|fl|room|rm|spc|space|lot|trlr';
const UNIT_ID = String.raw`(?:[a-z]{0,2}-?\d[a-z\d-]*|[a-z]{1,2}\b)`;
const UNIT_PATTERN = new RegExp(
  [
    String.raw`\b\d+(?:st|nd|rd|th) (?:floor|fl)\b`,
    String.raw`(?:\b(?:${UNIT_WORD})(?![a-z])[\s.:#]*|#\s*)${UNIT_ID}`,
    // The unit's id has not been typed yet.
    String.raw`\b(?:apt|apartment|unit|suite)\W*$`,
  ].join('|'),
  'gi',
);

/** Leading digits, unless they are an ordinal such as "45th". */
const NUMBER_PATTERN = /^\W*(\d{1,6})(?!\d|(?:st|nd|rd|th)\b)/i;
/** The other numbers of a range or list, as in "1024-1048". In "12501-28 Ave" the second number is the street. */
const RANGE_PATTERN = /^(?:\s*(?:[-–&/;,]|and)\s*\d+\b(?!\s*(?:ave?|avenue|st|street|pl|place)\b))+/i;
/** A letter joined to the number, or a half. A compass letter is left to the street, as in "100E Pine St". */
const SUFFIX_PATTERN = /^(?:-?(?![nsew])([a-z])\b|[\s-]*(?:1\/2|½))/i;

/** Removes apartment, suite and floor designators. */
export function removeUnit(line: string): string {
  return line.replace(UNIT_PATTERN, ' ');
}

/** Splits the leading house number from `line`. A range or a list of numbers gives its first. */
export function splitHouseNumber(line: string): { houseNumber: HouseNumber | null; remainder: string } {
  const numberMatch = NUMBER_PATTERN.exec(line);
  if (!numberMatch) return { houseNumber: null, remainder: line };
  const afterNumber = line.slice(numberMatch[0].length);
  const suffixMatch = SUFFIX_PATTERN.exec(afterNumber);
  const suffix = suffixMatch ? (suffixMatch[1]?.toUpperCase() ?? '1/2') : '';
  const remainder = afterNumber.replace(suffixMatch ? SUFFIX_PATTERN : RANGE_PATTERN, '').replace(/^[\s,.–-]+/, '');
  return { houseNumber: { number: Number(numberMatch[1]), suffix }, remainder };
}

export function formatHouseNumber({ number, suffix }: HouseNumber): string {
  return suffix === '1/2' ? `${number} 1/2` : `${number}${suffix}`;
}
