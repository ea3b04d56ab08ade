import type { Clock, Instant } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';

export interface StoppedClock extends Clock {
  /** Returns the new time. Fractions of a minute work. */
  advance(minutes: number): Date;
}

export function stoppedClock(start: Instant): StoppedClock {
  let time = new Date(start);
  return { now: () => time, advance: (minutes) => (time = addMinutes(time, minutes)) };
}
