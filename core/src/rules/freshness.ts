import { type Instant, minutesBetween } from '../time';

/** Past this age a position, a count, a picture or a prediction is no longer live. */
export const STALE_AFTER_MIN = 5;

export function isStale(takenAt: Instant, now: Date): boolean {
  return minutesBetween(takenAt, now) > STALE_AFTER_MIN;
}

export function findOldestStaleTime(times: (Instant | null | undefined)[], now: Date): Date | null {
  const staleTimesMs = times.flatMap((time) => (time && isStale(time, now) ? [new Date(time).getTime()] : []));
  return staleTimesMs.length > 0 ? new Date(Math.min(...staleTimesMs)) : null;
}
