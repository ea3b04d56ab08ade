import { findTerminalIds, TERMINAL } from './sentences';

/** "4:05 pm", "405p", "0405" or "16:05". A bare "4:05" is ambiguous and does not match. */
const TIME = String.raw`(?<![@\d:])(?:(?:1[0-2]|0?[1-9])(?::?[0-5]\d)? ?[ap]m?|(?:[01]\d|2[0-3])[0-5]\d|(?:0\d|1[3-9]|2[0-3]):[0-5]\d|noon)\b`;

const SEPARATOR = '(?:,? and |, | )(?:the )?';
const TIMES = `${TIME}(?:${SEPARATOR}${TIME})*`;
const NOUN = '(?: (?:sailings?|departures?))?';
const DESTINATIONS = `(?: (?:to|for) ${TERMINAL}(?: and ${TERMINAL}(?! ${TIME}| to ))?)?`;

const TIME_FIRST = `${TIMES}${NOUN} (?:(?:from|out of|departing|leaving) )?${TERMINAL}(?: (?:sailings?|departures?)(?= to ))?${DESTINATIONS}${NOUN}`;
const TERMINAL_FIRST = `${TERMINAL}${DESTINATIONS} (?:at )?${TIMES}${NOUN}${DESTINATIONS}`;

/** Pattern source for "the 4:05 am Vashon to Fauntleroy and…" or for "Kingston 7:05 am and Edmonds 7:55 am". */
export const SAILING_LIST = `(?:the )?(?:${[TIME_FIRST, TERMINAL_FIRST]
  .map((item) => `${item}(?:${SEPARATOR}${item})*`)
  .join('|')})`;

export interface SailingMention {
  departTerminalId: number;
  /** Empty when the text names no destination. */
  arriveTerminalIds: number[];
  minuteOfDay: number;
}

function parseMinuteOfDay(time: string): number {
  if (time === 'noon') return 12 * 60;
  const digits = time.replace(/\D/g, '');
  const hasMinutes = digits.length > 2;
  const hour = Number(hasMinutes ? digits.slice(0, -2) : digits);
  const minute = hasMinutes ? Number(digits.slice(-2)) : 0;
  if (!/[ap]/.test(time)) return hour * 60 + minute;
  return ((hour % 12) + (time.includes('p') ? 12 : 0)) * 60 + minute;
}

/** The sailings in a match of `SAILING_LIST`. */
export function parseSailingList(list: string): SailingMention[] {
  const itemPattern = new RegExp(/^(?:the )?@/.test(list) ? TERMINAL_FIRST : TIME_FIRST, 'g');
  return [...list.matchAll(itemPattern)].flatMap(([item]) => {
    const [departTerminalId = 0, ...arriveTerminalIds] = findTerminalIds(item);
    return [...item.matchAll(new RegExp(TIME, 'g'))].map(([time]) => ({
      departTerminalId,
      arriveTerminalIds,
      minuteOfDay: parseMinuteOfDay(time),
    }));
  });
}
