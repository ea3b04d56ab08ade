import type { BulletinEffect } from '@dockward/core';

import { parseCancellations } from './cancellations';
import type { BulletinContext } from './context';
import { mentionsOtherDay } from './dates';
import { parseDelays } from './delays';
import { CLAUSE_START, isHedged, splitSentences } from './sentences';
import { parseWaits } from './waits';

const SERVICE_RESTORED = new RegExp(
  `${CLAUSE_START}(?:(?:(?:full|normal|regular) )?service (?:is |has been |has )?(?:now )?(?:restored|resumed)|all sailings will (?:now )?(?:sail|run|operate) as scheduled)$`,
);

function filterCurrentFacts(sentences: string[], publishedAt: Date): string[] {
  return sentences.filter((each) => !isHedged(each) && !mentionsOtherDay(each, publishedAt));
}

/** Whether a bulletin's plain text states that the whole of the service is running again. */
export function isServiceRestored(text: string, publishedAt: Date): boolean {
  return filterCurrentFacts(splitSentences(text), publishedAt).some((sentence) => SERVICE_RESTORED.test(sentence));
}

export function namesOtherDay(text: string, publishedAt: Date): boolean {
  return splitSentences(text).some((sentence) => mentionsOtherDay(sentence, publishedAt));
}

/**
 * The effects that a bulletin's plain text states as fact. Each parser accepts a closed grammar, so any other wording
 * has no effect.
 */
export function parseEffects(text: string, context: BulletinContext): BulletinEffect[] {
  const sentences = splitSentences(text);
  const currentFacts = filterCurrentFacts(sentences, context.publishedAt);
  return [
    ...parseCancellations(sentences, context),
    ...parseDelays(currentFacts, context),
    ...parseWaits(currentFacts, context),
  ];
}
