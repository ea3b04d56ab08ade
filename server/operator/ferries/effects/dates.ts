import { ServiceDate, shiftDate, weekdayOf } from '@dockward/core';

import { pacificIso, serviceDate } from '../../../pacific';

/** A month and day further in the past than this belong to the next year. */
const MAX_PAST_DAYS = 60;

const MONTHS =
  'jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?'.split(
    ' ',
  );
const WEEKDAYS =
  'sun(?:day)? mon(?:day)? tue(?:s|sday)? wed(?:nesday)? thu(?:rs?|rsday)? fri(?:day)? sat(?:urday)?'.split(' ');

const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const MONTH_AND_DAY = String.raw`(?:(?<monthName>${MONTHS.join('|')}) |(?<monthNumber>\d\d?)/)(?<day>\d\d?)(?:st|nd|rd|th)?`;
const DATE = new RegExp(
  String.raw`\b(?:(?:${WEEKDAY},? )?${MONTH_AND_DAY}|${WEEKDAY}|today|tonight|tomorrow|this (?:morning|afternoon|evening))\b`,
  'g',
);
const RECURRENCE = new RegExp(
  String.raw`\b(?:[a-z]+days|weekday|weekends?|daily|nightly|every|through|(?:next|last) (?:week|month|year|${WEEKDAY}))\b`,
);

const findNameIndex = (patterns: string[], name: string) =>
  patterns.findIndex((pattern) => pattern.startsWith(name.slice(0, 3)));

const formatCalendarDate = (time: Date) => pacificIso(time).slice(0, 10);

function resolveMonthAndDay(month: number, day: number, today: string): string | null {
  const earliest = shiftDate(today, -MAX_PAST_DAYS);
  const suffix = [month, day].map((part) => String(part).padStart(2, '0')).join('-');
  const year = Number(earliest.slice(0, 4)) + (suffix < earliest.slice(5) ? 1 : 0);
  return ServiceDate.safeParse(`${year}-${suffix}`).data ?? null;
}

function resolveDate({ 0: text, groups = {} }: RegExpExecArray, publishedAt: Date): string | null {
  const today = formatCalendarDate(publishedAt);
  const { monthName, monthNumber, day } = groups;
  if (day) {
    const month = monthName ? findNameIndex(MONTHS, monthName) + 1 : Number(monthNumber);
    return resolveMonthAndDay(month, Number(day), today);
  }
  if (text === 'tonight') return serviceDate(publishedAt);
  if (text === 'tomorrow') return shiftDate(serviceDate(publishedAt), 1);
  if (text === 'today' || text.startsWith('this ')) return today;
  return shiftDate(today, (findNameIndex(WEEKDAYS, text) - weekdayOf(today) + 7) % 7);
}

/** The distinct calendar dates that normalized `text` mentions. Null stands for a recurring or invalid date. */
export function findDates(text: string, publishedAt: Date): (string | null)[] {
  const dates = [...text.matchAll(DATE)].map((match) => resolveDate(match, publishedAt));
  return [...new Set(RECURRENCE.test(text) ? [...dates, null] : dates)];
}

/** Whether normalized `text` mentions any day other than the day of publication. */
export function mentionsOtherDay(text: string, publishedAt: Date): boolean {
  const currentDates: (string | null)[] = [formatCalendarDate(publishedAt), serviceDate(publishedAt)];
  return findDates(text, publishedAt).some((date) => !currentDates.includes(date));
}
