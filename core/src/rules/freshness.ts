import { type Instant, minutesBetween } from '../time';

/** Past this age a position, a count, a picture or a prediction is no longer live. */
export const STALE_AFTER_MIN = 5;

export function isStale(takenAt: Instant, now: Date): boolean {
  return minutesBetween(takenAt, now) > STALE_AFTER_MIN;
}
