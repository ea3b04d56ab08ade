import { type BulletinEffect, minutesBetween, SERVICE_DAY_START_HOUR, shiftDate } from '@dockward/core';

import { type BulletinContext, listDestinationIds } from './context';
import { findDates } from './dates';
import { parseSailingList, SAILING_LIST, type SailingMention } from './sailingLists';
import { CLAUSE_START, isHedged } from './sentences';
import { pacificIso, pacificTime, serviceDate } from '../../../pacific';

type SailingEffect = Extract<BulletinEffect, { kind: 'cancelled' | 'reinstated' }>;

/** A time of day that falls in this window around publication refers to that occurrence. */
const NEAR_PAST_MIN = 3 * 60;
const NEAR_FUTURE_MIN = 12 * 60;

const AUXILIARY = '(?:(?:is|are|has been|have been|will be|remains?) )?(?:(?:now|also) )?';
const LIST_AS_SUBJECT = `${CLAUSE_START}(?:[a-z]+'s )?(${SAILING_LIST}),? (?:(?:today|tonight|tomorrow) )?`;
const REINSTATED = `(?:will (?:now )?(?:sail|run|operate|depart) as scheduled|${AUXILIARY}(?:reinstated|restored|(?:no longer|not) cancelled))`;
const CANCEL_VERB = `(?:${CLAUSE_START}cancelled(?: sailings?)?:?|cancelled:|(?:will|must|to) cancel|(?:this|which) cancels|are cancell?ing|have cancelled)`;

const STATEMENT_PATTERNS: [SailingEffect['kind'], RegExp][] = [
  ['reinstated', new RegExp(`${LIST_AS_SUBJECT}${REINSTATED}`, 'g')],
  ['cancelled', new RegExp(`${LIST_AS_SUBJECT}${AUXILIARY}cancelled`, 'g')],
  [
    'cancelled',
    new RegExp(
      `(?<!\\b(?:no|not)\\b.*)${CANCEL_VERB} (${SAILING_LIST})(?=$| (?:due|because|on|today|tonight|tomorrow)\\b)`,
      'g',
    ),
  ],
];

const LIST_HEADER =
  /^cancelled\b|\b(?:is|are|be|been) cancelled\b[^@]*:$|\bfollowing\b.* (?:is|are|be|been) cancelled\b|\bcancels? the following\b/;
const OTHER_LIST_HEADER = /\b(?:not|added|instead|remain\w*|next|last|alternat\w+|resum\w+|restored|reinstated)\b/;
const LIST_ITEM = new RegExp(`^${SAILING_LIST}$`);

/** These words make a sailing the bound of a range, an exception, or only partly cancelled. */
const QUALIFIER = /\b(?:except|after|before|between|other than|starting|beginning|for (?:vehicles|cars|walk-?ons))\b/;

interface Statement {
  kind: SailingEffect['kind'];
  /** For a bulleted sailing, the header of its list. */
  sentence: string;
  list: string;
}

function findStatements(sentences: string[]): Statement[] {
  const statements: Statement[] = [];
  let header: string | null = null;
  for (const sentence of sentences) {
    if (LIST_ITEM.test(sentence)) {
      if (header) statements.push({ kind: 'cancelled', sentence: header, list: sentence });
      continue;
    }
    header = null;
    if (isHedged(sentence) || QUALIFIER.test(sentence)) continue;
    if (LIST_HEADER.test(sentence) && !OTHER_LIST_HEADER.test(sentence)) header = sentence;
    for (const [kind, pattern] of STATEMENT_PATTERNS) {
      for (const [, list = ''] of sentence.matchAll(pattern)) statements.push({ kind, sentence, list });
    }
  }
  return statements;
}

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

function resolveUndatedTime(minuteOfDay: number, publishedAt: Date): Date {
  const today = serviceDate(publishedAt);
  const tomorrow = shiftDate(today, 1);
  return (
    findNearOccurrence([today, tomorrow], minuteOfDay, publishedAt) ??
    pacificTime(isAfterMidnight(minuteOfDay) ? tomorrow : today, minuteOfDay)
  );
}

/** Returns a function that gives the departure time of a mention, or undefined when its date is ambiguous. */
function createTimeResolver(sentences: string[], publishedAt: Date) {
  const allDates = findDates(sentences.join('\n'), publishedAt);
  const cancellationDates = findDates(sentences.filter((each) => each.includes('cancel')).join('\n'), publishedAt);

  return (sentence: string, minuteOfDay: number): Date | undefined => {
    const sentenceDates = findDates(sentence, publishedAt);
    const [date, ...otherDates] = sentenceDates.length > 0 ? sentenceDates : cancellationDates;
    if (date === null || otherDates.length > 0) return undefined;
    if (date) return resolveDatedTime(date, minuteOfDay, publishedAt);

    // A date in an unrelated sentence cannot set the day, but it can contradict the default.
    const time = resolveUndatedTime(minuteOfDay, publishedAt);
    const isConfirmed = allDates.includes(serviceDate(time)) || allDates.includes(pacificIso(time).slice(0, 10));
    return allDates.length === 0 || isConfirmed ? time : undefined;
  };
}

/** Null stands for every destination. Terminals outside the bulletin's routes are dropped. */
function resolveDestinationIds(mention: SailingMention, context: BulletinContext): (number | null)[] {
  const servedIds = listDestinationIds(mention.departTerminalId, context);
  if (mention.arriveTerminalIds.length > 0) return mention.arriveTerminalIds.filter((id) => servedIds.includes(id));
  return servedIds.length > 1 ? [null] : servedIds;
}

const getDepartureKey = (effect: SailingEffect) => `${effect.departTerminalId} ${effect.scheduledDepart.getTime()}`;

/** Cancelled and reinstated sailings. A departure that the text both cancels and reinstates is reinstated. */
export function parseCancellations(sentences: string[], context: BulletinContext): SailingEffect[] {
  const resolveTime = createTimeResolver(sentences, context.publishedAt);
  const effects = findStatements(sentences).flatMap(({ kind, sentence, list }) =>
    parseSailingList(list).flatMap((mention) => {
      const scheduledDepart = resolveTime(sentence, mention.minuteOfDay);
      if (!scheduledDepart) return [];
      return resolveDestinationIds(mention, context).map((arriveTerminalId): SailingEffect => ({
        kind,
        departTerminalId: mention.departTerminalId,
        arriveTerminalId,
        scheduledDepart,
      }));
    }),
  );

  const reinstatedKeys = new Set(effects.filter(({ kind }) => kind === 'reinstated').map(getDepartureKey));
  const entries = effects
    .filter((effect) => effect.kind === 'reinstated' || !reinstatedKeys.has(getDepartureKey(effect)))
    .map((effect) => [`${getDepartureKey(effect)} ${effect.arriveTerminalId}`, effect] as const);
  return [...new Map(entries).values()];
}
