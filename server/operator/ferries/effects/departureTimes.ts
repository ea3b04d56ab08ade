import { minutesBetween, SERVICE_DAY_START_HOUR, shiftDate } from '@dockward/core';

import { findDates } from './dates';
import { isHedged } from './sentences';
import { pacificIso, pacificTime, serviceDate } from '../../../pacific';

/** A time of day that falls in this window around publication refers to that occurrence. */
const NEAR_PAST_MIN = 3 * 60;
const NEAR_FUTURE_MIN = 12 * 60;

/** An undated time further in the past than this refers to its next occurrence. */
const MAX_PAST_MIN = 8 * 60;

const OUTAGE = /\bout of service\b/;
const OUTAGE_BOUND = /\b(?:until|till|thru|since|back|ends?|return\w*|resum\w+)\b/;

function findNearOccurrence(dates: string[], minuteOfDay: number, publishedAt: Date): Date | undefined {
  return dates
    .map((date) => pacificTime(date, minuteOfDay))
    .find(
      (time) =>
        minutesBetween(time, publishedAt) <= NEAR_PAST_MIN && minutesBetween(publishedAt, time) <= NEAR_FUTURE_MIN,
    );
}

const isAfterMidnight = (minuteOfDay: number) => minuteOfDay < SERVICE_DAY_START_HOUR * 60;

function resolveDatedTime(date: string, minuteOfDay: number, publishedAt: Date): Date | undefined {
  // "12:15 a.m. on Friday" can mean the calendar day or the end of Friday's service day.
  return isAfterMidnight(minuteOfDay)
    ? findNearOccurrence([date, shiftDate(date, 1)], minuteOfDay, publishedAt)
    : pacificTime(date, minuteOfDay);
}

/** `listedMinutes` are the bulletin's times in order of mention. Those near publication date the others. */
function resolveUndatedTime(minuteOfDay: number, listedMinutes: number[], publishedAt: Date): Date {
  const today = serviceDate(publishedAt);
  const tomorrow = shiftDate(today, 1);
  const findNearTime = (minute: number) => findNearOccurrence([today, tomorrow], minute, publishedAt);
  const listNearDates = (minutes: number[]) =>
    minutes.flatMap((minute) => findNearTime(minute) ?? []).map((time) => serviceDate(time));
  const getOccurrence = (date: string) =>
    pacificTime(isAfterMidnight(minuteOfDay) ? shiftDate(date, 1) : date, minuteOfDay);

  const nearTime = findNearTime(minuteOfDay);
  if (nearTime) return nearTime;

  const elapsedMin = minutesBetween(getOccurrence(today), publishedAt);
  const laterMinutes = listedMinutes.slice(listedMinutes.indexOf(minuteOfDay) + 1);
  if (elapsedMin < 0 || listNearDates(laterMinutes).includes(today)) return getOccurrence(today);

  const isTomorrow = elapsedMin > MAX_PAST_MIN || listNearDates(listedMinutes).includes(tomorrow);
  return getOccurrence(isTomorrow ? tomorrow : today);
}

/** The upcoming date of "out of service start of 7/24", if the text gives exactly one. */
function findOutageDate(sentences: string[], publishedAt: Date): string | undefined {
  const outages = sentences.filter((each) => OUTAGE.test(each) && !OUTAGE_BOUND.test(each) && !isHedged(each));
  const [date, ...otherDates] = findDates(outages.join('\n'), publishedAt);
  return date && otherDates.length === 0 && date > serviceDate(publishedAt) ? date : undefined;
}

/** Returns a function that gives the departure time of a mention, or undefined when its date is ambiguous. */
export function createTimeResolver(sentences: string[], listedMinutes: number[], publishedAt: Date) {
  const allDates = findDates(sentences.join('\n'), publishedAt);
  const cancellationDates = findDates(sentences.filter((each) => each.includes('cancel')).join('\n'), publishedAt);
  const outageDate = findOutageDate(sentences, publishedAt);

  return (sentence: string, minuteOfDay: number): Date | undefined => {
    const sentenceDates = findDates(sentence, publishedAt);
    const [date, ...otherDates] = sentenceDates.length > 0 ? sentenceDates : cancellationDates;
    if (date === null || otherDates.length > 0) return undefined;
    if (date) return resolveDatedTime(date, minuteOfDay, publishedAt);

    const time = resolveUndatedTime(minuteOfDay, listedMinutes, publishedAt);
    const isStillDueToday = time > publishedAt && serviceDate(time) === serviceDate(publishedAt);
    if (outageDate && !isStillDueToday) return resolveDatedTime(outageDate, minuteOfDay, publishedAt);

    // A date in an unrelated sentence cannot set the day, but it can contradict the default.
    const isConfirmed = allDates.includes(serviceDate(time)) || allDates.includes(pacificIso(time).slice(0, 10));
    return allDates.length === 0 || isConfirmed ? time : undefined;
  };
}
