import type { BulletinEffect, NamedBoat } from '@dockward/core';

import type { BulletinContext } from './context';
import { DURATION, parseDuration } from './durations';
import { CLAUSE_START } from './sentences';

type DelayEffect = Extract<BulletinEffect, { kind: 'behind' }>;

const MAX_DELAY_MIN = 180;

const VESSEL_NAMES = [
  'Cathlamet',
  'Chelan',
  'Chetzemoka',
  'Chimacum',
  'Issaquah',
  'Kaleetan',
  'Kennewick',
  'Kitsap',
  'Kittitas',
  'Puyallup',
  'Salish',
  'Samish',
  'Sealth',
  'Spokane',
  'Suquamish',
  'Tacoma',
  'Tillikum',
  'Tokitae',
  'Walla Walla',
  'Wenatchee',
  'Yakima',
];

const NAME = `(?:${VESSEL_NAMES.join('|').toLowerCase()})`;
const POSITION = String.raw`(?:(?:vessel|boat) )?# ?[1-9](?: (?:vessel|boat))?`;
const ONE_VESSEL = String.raw`(?:the )?(?:${POSITION}(?:,? \(?(?:the )?${NAME}[,)]?)?|(?:vessel )?${NAME}(?: \(${POSITION}\))?)`;
const ALL_VESSELS = '(?:(?:both|all|the) )?(?:(?:vessels|boats)(?: on (?:the |this )?route)?|route)';
const SUBJECT = `(?:${ALL_VESSELS}|${ONE_VESSEL}(?: and ${ONE_VESSEL})?)`;
const VERB = '(?:(?:is|are|remains?) )?(?:(?:currently|now|still) )?(?:(?:running|operating|sailing) )?';
const STATUS = `(?:${DURATION} (?:behind|late|delay)|(?:delayed|behind schedule) (?:by )?${DURATION}|back on schedule)`;

// The subject must start a clause and directly precede its verb, so "buses meeting the Tacoma" is no vessel.
const DELAY = new RegExp(String.raw`${CLAUSE_START}(?<subject>${SUBJECT}) ${VERB}(?<status>${STATUS})\b`, 'g');

function parseBoat(subject: string, { isSingleRoute }: BulletinContext): NamedBoat | null {
  const name = VESSEL_NAMES.find((each) => subject.includes(each.toLowerCase())) ?? null;
  // "#1" and "both vessels" are ambiguous in a bulletin that is posted to several routes.
  if (!isSingleRoute) return name ? { position: null, name } : null;
  return { position: Number(/\d/.exec(subject)?.[0]) || null, name };
}

function parseSentence(sentence: string, context: BulletinContext): DelayEffect[] {
  return [...sentence.matchAll(DELAY)].flatMap(({ groups: { subject = '', status = '' } = {} }) => {
    const minutes = status === 'back on schedule' ? 0 : parseDuration(status);
    const boats = subject.split(' and ').flatMap((part) => parseBoat(part, context) ?? []);
    return minutes <= MAX_DELAY_MIN ? boats.map((boat): DelayEffect => ({ kind: 'behind', boat, minutes })) : [];
  });
}

function isSameBoat(a: NamedBoat, b: NamedBoat): boolean {
  if (a.name && b.name) return a.name === b.name;
  return a.position === b.position && (a.position !== null || a.name === b.name);
}

/** One effect per vessel. When the title and the body disagree, the shorter delay wins: it keeps riders early. */
export function parseDelays(sentences: string[], context: BulletinContext): DelayEffect[] {
  const effects: DelayEffect[] = [];
  for (const effect of sentences.flatMap((sentence) => parseSentence(sentence, context))) {
    const existing = effects.find(({ boat }) => isSameBoat(boat, effect.boat));
    if (existing) {
      existing.minutes = Math.min(existing.minutes, effect.minutes);
      existing.boat.name ??= effect.boat.name;
      existing.boat.position ??= effect.boat.position;
    } else {
      effects.push(effect);
    }
  }
  return effects;
}
