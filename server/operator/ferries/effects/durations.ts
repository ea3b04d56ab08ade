const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six'];

const NUMBER = String.raw`(?:\d{1,3}(?:\.\d)?|${NUMBER_WORDS.join('|')})`;
const HOURS = String.raw`(?:hours?|hrs?)\b`;
const MINUTES = String.raw`(?:minutes?|mins?)\b`;
const AMOUNT = String.raw`${NUMBER}[ -]?(?:${HOURS}(?: (?:and )?\d\d? ${MINUTES})?|${MINUTES})`;

/** Pattern source for a duration or a range: "90 min", "two hour", "an estimated 25-30 minutes". */
export const DURATION = String.raw`(?:(?:(?:an )?estimated|approximately|approx|about) )?(?<![@#])\b(?:(?:${AMOUNT}|${NUMBER})(?: ?- ?| to ))?${AMOUNT}`;

const LOWER_BOUND = new RegExp(
  String.raw`\b(?<count>${NUMBER})(?:[ -]?${HOURS} (?:and )?(?<extraMinutes>\d+)|.*?(?<unit>${HOURS}|${MINUTES}))`,
);

/** Minutes in a match of `DURATION`; for a range, its lower bound. */
export function parseDuration(text: string): number {
  const { count = '', unit = 'hours', extraMinutes = 0 } = LOWER_BOUND.exec(text)?.groups ?? {};
  const value = NUMBER_WORDS.includes(count) ? NUMBER_WORDS.indexOf(count) + 1 : Number(count);
  return Math.floor(value * (unit.startsWith('h') ? 60 : 1)) + Number(extraMinutes);
}
