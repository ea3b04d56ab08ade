import type { BulletinEffect } from '@dockward/core';

import { type BulletinContext, listDestinationIds } from './context';
import { DURATION, parseDuration } from './durations';
import { findTerminalIds, TERMINAL } from './sentences';

type WaitEffect = Extract<BulletinEffect, { kind: 'wait' }>;

const MAX_WAIT_MIN = 6 * 60;

const TOPIC = /\b(?:wait|terminal status|terminal - \d hours?$|boarding pass(?:es)? required)\b/;
const OTHER_TOPIC = /\b(?:walk-?ons?|passengers?|elevators?|bus(?:es)?|phone|please wait|will wait|not|was)\b/;

const NO_WAIT = 'no (?:longer an? )?(?:extended )?wait';
const VALUE = `(?:${NO_WAIT}|${DURATION})`;
const ORIGINS = `(?<!(?:to|for) )${TERMINAL}(?: (?:and|or) ${TERMINAL})?`;

/** The only text allowed between a terminal and its wait. */
const CONNECTOR = String.raw`(?:[ :,-]|\b(?:terminals?|status|update|wait|time|for|drivers|vehicles?|departing|leaving|from|at|in|of|the|is|has|now|currently|an?|with(?:out)? wsp boarding pass)\b|(?:to|for) ${TERMINAL})+`;

const VALUES = new RegExp(VALUE, 'g');
const ORIGIN_BEFORE_VALUE = new RegExp(`(${ORIGINS})${CONNECTOR}${VALUE}`);
const ORIGIN_AFTER_VALUE = new RegExp(`${VALUE}${CONNECTOR}(${ORIGINS})`);
const DESTINATIONS = new RegExp(`(?:to|for) ${TERMINAL}(?: (?:and|or) ${TERMINAL})?`);

function parseSentence(sentence: string, context: BulletinContext): WaitEffect[] {
  if (!TOPIC.test(sentence) || OTHER_TOPIC.test(sentence)) return [];
  const [value, ...otherValues] = sentence.match(VALUES) ?? [];
  const origins = (ORIGIN_BEFORE_VALUE.exec(sentence) ?? ORIGIN_AFTER_VALUE.exec(sentence))?.[1];
  if (!value || otherValues.length > 0 || !origins) return [];

  const minutes = value.startsWith('no ') ? 0 : parseDuration(value);
  if (minutes > MAX_WAIT_MIN) return [];

  const namedIds = findTerminalIds(DESTINATIONS.exec(sentence)?.[0] ?? '');
  return findTerminalIds(origins).flatMap((terminalId) => {
    const servedIds = listDestinationIds(terminalId, context);
    if (servedIds.length === 0) return [];
    const destinationIds = namedIds.length > 0 ? namedIds.filter((id) => servedIds.includes(id)) : [null];
    return destinationIds.map((arriveTerminalId): WaitEffect => ({
      kind: 'wait',
      terminalId,
      arriveTerminalId,
      minutes,
    }));
  });
}

/** Posted waits for drivers. When the title and the body disagree, the longer wait wins: it keeps riders early. */
export function parseWaits(sentences: string[], context: BulletinContext): WaitEffect[] {
  const effects = sentences
    .flatMap((sentence) => parseSentence(sentence, context))
    .sort((a, b) => a.minutes - b.minutes);
  return [...new Map(effects.map((effect) => [`${effect.terminalId}-${effect.arriveTerminalId}`, effect])).values()];
}
