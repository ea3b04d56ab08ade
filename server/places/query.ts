import { type HouseNumber, removeUnit, splitHouseNumber } from './addressLine';
import { tokenizeText } from './normalize';
import { isWithinOneEdit } from './typos';
import { resolveWord, type Word } from './vocabulary';

export interface QueryWord extends Word {
  /** The spelling that was typed. */
  token: string;
  /** It may belong to a name ("S Washington St", "A St") or to nothing (the state, a suffix, "downtown"). */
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
const POSTCODE_PATTERN = /(?<!\d)(9[789]\d{3})(?:-\d{0,4}| ?\d{4}$)?(?!\d)/;
/** Streets are stored by town, so the county in a pasted address is dropped. */
const COUNTY_PATTERN = /,\s*\w+ county\b/i;
/** What may follow the town: the state, a half-typed ZIP code, the country. */
const TRAILER_TOKEN_PATTERN = /^(?:wa|washington|state|9|9[789]\d{0,2}|us|usa|united|states)$/;
const STATE_NAME = 'washington';

/** The index of the last token before the trailer, or -1. Once a name has been typed, the state may be misspelled. */
function findLastRequiredIndex(tokens: string[]): number {
  const firstNameIndex = tokens.findIndex((token) => resolveWord(token).role === 'name');
  return tokens.findLastIndex((token, index) => {
    const resemblesState = (token !== 'w' && STATE_NAME.startsWith(token)) || isWithinOneEdit(token, STATE_NAME);
    return !TRAILER_TOKEN_PATTERN.test(token) && !(resemblesState && index > firstNameIndex);
  });
}

function createWords(tokens: string[], isFirstOptional: boolean): QueryWord[] {
  const lastIndex = findLastRequiredIndex(tokens);
  return tokens.map((token, index) => {
    const { canonical, spellings, role } = resolveWord(token);
    return {
      canonical,
      spellings,
      // With nothing to qualify, "se" is the start of "Seattle" rather than a direction.
      role: tokens.length === 1 ? 'name' : role,
      token,
      isOptional: index === 0 ? isFirstOptional : index > lastIndex,
      isLast: index >= lastIndex,
    };
  });
}

/** Splits typed text into a house number, words and a postcode. Any unit is dropped. */
export function parseQuery(text: string): PlaceQuery {
  const postcode = POSTCODE_PATTERN.exec(text)?.[1] ?? null;
  const line = removeUnit(text.replace(POSTCODE_PATTERN, ' ')).replace(LEADING_NAME_PATTERN, '');
  const { houseNumber, remainder } = splitHouseNumber(line);
  const tokens = tokenizeText(houseNumber ? remainder.replace(COUNTY_PATTERN, '') : remainder);

  // A postcode with nothing but the state is itself the name to find.
  if (postcode && tokens.every((token) => TRAILER_TOKEN_PATTERN.test(token))) {
    return { houseNumber, words: createWords([postcode], false), postcode };
  }

  const [firstToken = ''] = tokens;
  const mayStartWithSuffix = houseNumber?.suffix === '' && tokens.length > 1 && /^[^nsew\d]$/.test(firstToken);
  return {
    houseNumber: mayStartWithSuffix ? { ...houseNumber, suffix: firstToken.toUpperCase() } : houseNumber,
    words: createWords(tokens, mayStartWithSuffix || firstToken === 'downtown'),
    postcode,
  };
}
