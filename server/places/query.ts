import { type HouseNumber, removeUnit, splitHouseNumber } from './addressLine';
import { tokenizeText } from './normalize';
import { resolveWord, type Word } from './vocabulary';

export interface QueryWord extends Word {
  /** The spelling that was typed. */
  token: string;
  /** It may belong to a name ("S Washington St", "A St") or to nothing (the state, a house-number suffix). */
  isOptional: boolean;
  /** Only optional words follow it, so it may be half typed. */
  isLast: boolean;
}

export interface PlaceQuery {
  houseNumber: HouseNumber | null;
  words: QueryWord[];
  postcode: string | null;
}

/** A business name before a pasted address, as in "Blue Heron Cafe, 120 Main St". */
const LEADING_NAME_PATTERN = /^[^\d,\n]+[,\n]\s*(?=\d+[a-z]? +\w+ +\w)/i;
/** A ZIP or ZIP+4 code of Washington or Oregon. */
const POSTCODE_PATTERN = /(?<!\d)(9[789]\d{3})(?:-\d{0,4})?(?!\d)/;
/** What may follow the town: the state, a half-typed ZIP code, the country. */
const TRAILER_TOKEN_PATTERN = /^(?:wa|wash|washington|state|9|9[789]\d{0,2}|us|usa|united|states)$/;

/** Splits typed text into a house number, words and a postcode. Any unit is dropped. */
export function parseQuery(text: string): PlaceQuery {
  const postcode = POSTCODE_PATTERN.exec(text)?.[1] ?? null;
  const line = removeUnit(text.replace(POSTCODE_PATTERN, ' ')).replace(LEADING_NAME_PATTERN, '');
  const { houseNumber, remainder } = splitHouseNumber(line);
  const typedTokens = tokenizeText(remainder);
  // A postcode with nothing but the state is itself the name to find.
  const isPostcodeOnly = postcode !== null && typedTokens.every((token) => TRAILER_TOKEN_PATTERN.test(token));
  const tokens = isPostcodeOnly ? [postcode] : typedTokens;

  const [firstToken = ''] = tokens;
  const mayStartWithSuffix = houseNumber?.suffix === '' && tokens.length > 1 && /^[^nsew\d]$/.test(firstToken);
  const lastIndex = tokens.findLastIndex((token) => !TRAILER_TOKEN_PATTERN.test(token));
  // With nothing to qualify, "se" is the start of "Seattle" rather than a direction.
  const isLoneWord = tokens.length === 1;
  const words = tokens.map((token, index): QueryWord => ({
    ...resolveWord(token),
    ...(isLoneWord && { role: 'name' }),
    token,
    isOptional: index === 0 ? mayStartWithSuffix : index > lastIndex,
    isLast: index >= lastIndex,
  }));

  return {
    houseNumber: mayStartWithSuffix ? { ...houseNumber, suffix: firstToken.toUpperCase() } : houseNumber,
    words,
    postcode,
  };
}
