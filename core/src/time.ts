import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

/** The operator's day turns over at 03:00 Pacific, after the last boats. */
export const SERVICE_DAY_START_HOUR = 3;

/** Days that riders can plan for, today included. */
export const PLANNING_DAYS = 7;

export interface Clock {
  now(): Date;
}

export const IsoTime = z.iso.datetime({ offset: true, error: 'expected a time like 2027-01-07T16:45:00-08:00' });
export const ServiceDate = z.iso.date({ error: 'expected a date like 2027-01-07' });

export type Instant = Date | string;

/** Pacific time as the server describes it, so that a phone needs no zone database. */
export const Zone = z.object({
  offsetMin: z.int(),
  change: z.object({ at: IsoTime, offsetMin: z.int() }).nullable(),
});
export type Zone = z.infer<typeof Zone>;

export function epochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant.getTime();
}

/** Unrounded; negative when `to` comes first. */
export function minutesBetween(from: Instant, to: Instant): number {
  return (epochMs(to) - epochMs(from)) / millisecondsInMinute;
}

export function offsetAt(zone: Zone, instant: Instant): number {
  return zone.change && epochMs(instant) >= epochMs(zone.change.at) ? zone.change.offsetMin : zone.offsetMin;
}

/** The offset that an ISO time was written with. */
export function offsetOf(iso: string): number {
  return Math.round(minutesBetween(iso, `${iso.slice(0, 19)}Z`));
}

/** A date whose UTC fields read as a wall clock at that offset does. */
export function wallClock(instant: Instant, offsetMin: number): Date {
  return addMinutes(instant, offsetMin);
}

export function toIso(instant: Instant, offsetMin: number): string {
  const offset = new Date(Math.abs(offsetMin) * millisecondsInMinute).toISOString().slice(11, 16);
  return `${wallClock(instant, offsetMin).toISOString().slice(0, 19)}${offsetMin < 0 ? '-' : '+'}${offset}`;
}

export function serviceDateAt(instant: Instant, offsetMin: number): string {
  return wallClock(instant, offsetMin - SERVICE_DAY_START_HOUR * 60)
    .toISOString()
    .slice(0, 10);
}

export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * millisecondsInDay).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

export function planningDates(today: string): string[] {
  return Array.from({ length: PLANNING_DAYS }, (_, day) => shiftDate(today, day));
}

/** "4:45" and "PM", or "16:45" and nothing. */
export function clockFace(instant: Instant, offsetMin: number, hour12: boolean): { digits: string; period: string } {
  const wall = wallClock(instant, offsetMin);
  const hour = wall.getUTCHours();
  const minute = String(wall.getUTCMinutes()).padStart(2, '0');
  return hour12
    ? { digits: `${hour % 12 || 12}:${minute}`, period: hour < 12 ? 'AM' : 'PM' }
    : { digits: `${String(hour).padStart(2, '0')}:${minute}`, period: '' };
}

/** The space does not break, so "PM" never wraps away from its digits. */
export function clockText(instant: Instant, offsetMin: number, hour12: boolean): string {
  const { digits, period } = clockFace(instant, offsetMin, hour12);
  return period ? `${digits}\u00a0${period}` : digits;
}
