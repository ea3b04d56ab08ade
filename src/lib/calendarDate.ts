import { type Instant, offsetAt, toIso, type Zone } from '@dockward/core';

/** The Pacific date of `time`. From midnight to 03:00 it is one day after the service date. */
export function getCalendarDate(time: Instant, zone: Zone): string {
  return toIso(time, offsetAt(zone, time)).slice(0, 10);
}
