import { tzOffset, tzScan } from '@date-fns/tz';
import { epochMs, type Instant, SERVICE_DAY_START_HOUR, serviceDateAt, toIso, type Zone } from '@dockward/core';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

const PACIFIC = 'America/Los_Angeles';

// The offset changes only on the hour, and asking Intl for it is slow.
const offsetByHour = new LRUCache<number, number>({
  max: 20_000,
  memoMethod: (hour) => tzOffset(PACIFIC, new Date(hour * millisecondsInHour)),
});

export function pacificOffset(instant: Instant): number {
  return offsetByHour.memo(Math.floor(epochMs(instant) / millisecondsInHour));
}

/** How every time leaves the API. */
export function pacificIso(instant: Instant): string {
  return toIso(instant, pacificOffset(instant));
}

export function serviceDate(instant: Instant): string {
  return serviceDateAt(instant, pacificOffset(instant));
}

/**
 * When Pacific clocks read `minutes` past the midnight that starts `date`; 1440 and more run into the next day.
 * Of a time that occurs twice, the first.
 */
export function pacificTime(date: string, minutes: number): Date {
  const wall = addMinutes(date, minutes);
  const inSummer = addHours(wall, 7);
  return pacificOffset(inSummer) === -7 * 60 ? inSummer : addHours(wall, 8);
}

export function serviceDayStart(date: string): Date {
  return pacificTime(date, SERVICE_DAY_START_HOUR * 60);
}

const zoneByDate = new LRUCache<string, Zone>({
  max: 4,
  memoMethod(date) {
    const start = addHours(serviceDayStart(date), -48);
    const [change] = tzScan(PACIFIC, { start, end: addHours(start, 24 * 366) });
    return {
      offsetMin: pacificOffset(start),
      change: change ? { at: pacificIso(change.date), offsetMin: change.offset } : null,
    };
  },
});

/** Pacific time from two days ago until the clocks have changed once and are about to change again. */
export function pacificZone(now: Date): Zone {
  return zoneByDate.memo(serviceDate(now));
}
