import type { BulletinEffect } from '@dockward/core';

import { type BulletinContext, listDestinationIds } from './context';
import { createTimeResolver } from './departureTimes';
import { parseSailingList, SAILING_LIST, type SailingMention } from './sailingLists';
import { CLAUSE_START, isHedged } from './sentences';

type SailingEffect = Extract<BulletinEffect, { kind: 'cancelled' | 'reinstated' }>;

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

/** Null stands for every destination. Terminals outside the bulletin's routes are dropped. */
function resolveDestinationIds(mention: SailingMention, context: BulletinContext): (number | null)[] {
  const servedIds = listDestinationIds(mention.departTerminalId, context);
  if (mention.arriveTerminalIds.length > 0) return mention.arriveTerminalIds.filter((id) => servedIds.includes(id));
  return servedIds.length > 1 ? [null] : servedIds;
}

const getDepartureKey = (effect: SailingEffect) => `${effect.departTerminalId} ${effect.scheduledDepart.getTime()}`;

/** Cancelled and reinstated sailings. A departure that the text both cancels and reinstates is reinstated. */
export function parseCancellations(sentences: string[], context: BulletinContext): SailingEffect[] {
  const statements = findStatements(sentences);
  const listedMinutes = statements.flatMap(({ list }) => parseSailingList(list)).map(({ minuteOfDay }) => minuteOfDay);
  const resolveTime = createTimeResolver(sentences, listedMinutes, context.publishedAt);
  const effects = statements.flatMap(({ kind, sentence, list }) =>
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
