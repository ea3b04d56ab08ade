import { z } from 'zod';

import { Latitude, Longitude } from '../geo';
import { IsoTime } from '../time';
import { TerminalId } from './network';
import { numberParam, TimeParam } from './query';

/** A reply holds at most this many options with a ride, and one more for walking all the way. */
export const MAX_RIDE_OPTIONS = 6;

export const TransitMode = z.enum(['bus', 'rail', 'waterTaxi', 'walk']);
export type TransitMode = z.infer<typeof TransitMode>;

export const TransitLeg = z.object({
  mode: TransitMode,
  /** Empty on foot. */
  line: z.string(),
  /** The line's descriptive name, as in "Port Orchard Foot Ferry". Absent on foot. */
  lineName: z.string().nullish(),
  /** Absent on foot. */
  agency: z.string().optional(),
  headsign: z.string().nullable(),
  /** A stop's name; null for the rider's start point. */
  from: z.string().nullable(),
  /** A stop's name; null for the terminal. */
  to: z.string().nullable(),
  departAt: IsoTime,
  arriveAt: IsoTime,
  /** Minutes behind the timetable by the agency's realtime feed; null without one. */
  lateMin: z.int().nullable(),
});
export type TransitLeg = z.infer<typeof TransitLeg>;

export const TransitOption = z.object({
  /** The same journey keeps its id from one query to the next. */
  id: z.string(),
  /** Of the longest ride; `walk` when there is none. */
  mode: TransitMode,
  line: z.string(),
  /** When to set off on foot. */
  departAt: IsoTime,
  /** At the terminal. */
  arriveAt: IsoTime,
  walkMin: z.int(),
  legs: z.array(TransitLeg),
});
export type TransitOption = z.infer<typeof TransitOption>;

export const TransitQuery = z.object({
  from: z
    .string('expected LAT,LON')
    .transform((text): unknown[] => text.split(','))
    .pipe(z.tuple([numberParam(Latitude), numberParam(Longitude)], 'expected LAT,LON'))
    .transform(([lat, lon]) => ({ lat, lon })),
  to: numberParam(TerminalId),
  arriveBy: TimeParam,
});
export type TransitQuery = z.infer<typeof TransitQuery>;

export const TransitReply = z.object({
  asOf: IsoTime,
  /** Latest start first. */
  options: z.array(TransitOption),
  /** Agencies whose timetable has run out, and whose trips are therefore missing. */
  expired: z.array(z.string()),
  /** False when no stop is within walking distance of the start point. */
  stopNearby: z.boolean().optional(),
  /** A realtime feed has not been read yet, so `options` may include a cancelled trip. */
  realtimeOutage: z.boolean().optional(),
});
export type TransitReply = z.infer<typeof TransitReply>;
