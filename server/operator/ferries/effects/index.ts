import type { BulletinEffect } from '@dockward/core';

import { parseCancellations } from './cancellations';
import type { BulletinContext } from './context';
import { mentionsOtherDay } from './dates';
import { parseDelays } from './delays';
import { isHedged, splitSentences } from './sentences';
import { parseWaits } from './waits';

/**
 * The effects that a bulletin's plain text states as fact. Each parser accepts a closed grammar, so any other wording
 * has no effect.
 */
export function parseEffects(text: string, context: BulletinContext): BulletinEffect[] {
  const sentences = splitSentences(text);
  const currentFacts = sentences.filter((each) => !isHedged(each) && !mentionsOtherDay(each, context.publishedAt));
  return [
    ...parseCancellations(sentences, context),
    ...parseDelays(currentFacts, context),
    ...parseWaits(currentFacts, context),
  ];
}
