import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { epochMs, type Instant, IsoTime, ServiceDate, Zone } from '../time';
import { SourceStatus } from './health';
import { type Direction, directionBetween, directionById, RouteId, TerminalId } from './network';
import { createIdParam, createOptionalParam } from './query';

export const SpaceSample = z.object({ sailingId: z.string(), at: IsoTime, spacesLeft: z.int() });
export type SpaceSample = z.infer<typeof SpaceSample>;

export const Delay = z.object({
  sailingId: z.string(),
  minutes: z.int(),
  source: z.enum(['detected', 'bulletin']),
  detectedAt: IsoTime,
  /** What the fleet's positions alone show: 0 when they show no delay. */
  detectedMin: z.int(),
});
export type Delay = z.infer<typeof Delay>;

/** Minutes after the scheduled time that the boat is expected to leave, with an 80% range. */
export const Forecast = z.object({ minutes: z.int(), lowMin: z.int(), highMin: z.int() });
export type Forecast = z.infer<typeof Forecast>;

/** How this sailing fared on the last few days of the same weekday. */
export const FillHistory = z.object({
  days: z.int(),
  filledDays: z.int(),
  /** How long before its scheduled time it typically filled; null when it never did. */
  minutesBefore: z.int().nullable(),
});
export type FillHistory = z.infer<typeof FillHistory>;

/** Why a sailing has no count: its terminal publishes none, counting has not begun, or the feed has none for it. */
export const SpaceGap = z.enum(['notPublished', 'notStarted', 'unreported']);
export type SpaceGap = z.infer<typeof SpaceGap>;

export const Sailing = z.object({
  id: z.string(),
  routeId: RouteId,
  departTerminalId: TerminalId,
  arriveTerminalId: TerminalId,
  scheduledDepart: IsoTime,
  crossingMin: z.int(),
  vesselId: z.int().nullable(),
  vesselName: z.string().nullable(),
  takesCars: z.boolean(),
  note: z.string().nullable(),
  /** 0 when the operator has not said. */
  driveUpSpacesTotal: z.int(),
  /** Never negative. Null exactly when `spaceGap` is set. */
  driveUpSpacesLeft: z.int().nullable(),
  spacesUpdatedAt: IsoTime.nullable(),
  spaceGap: SpaceGap.nullable(),
  /** Oldest first. */
  samples: z.array(SpaceSample),
  /** The terminal's cutoff, or a posted wait for drivers when that is longer. */
  vehicleCutoffMin: z.int(),
  cancelled: z.boolean(),
  departed: z.boolean(),
  leftDock: IsoTime.nullable(),
  /** A boat with a fresh position is at the dock for this sailing, or has yet to reach it. */
  tracked: z.boolean(),
  delay: Delay.nullable(),
  forecast: Forecast.nullable(),
  fillHistory: FillHistory.nullable(),
});
export type Sailing = z.infer<typeof Sailing>;

export const Bulletin = z.object({
  id: z.string(),
  /** What it does to sailings. A `notice` does nothing. */
  kind: z.enum(['delay', 'cancellation', 'wait', 'notice']),
  title: z.string(),
  text: z.string(),
  publishedAt: IsoTime,
});
export type Bulletin = z.infer<typeof Bulletin>;

export const SailingsQuery = z.object({ route: createIdParam(RouteId), date: createOptionalParam(ServiceDate) });
export type SailingsQuery = z.infer<typeof SailingsQuery>;

export const SailingsReply = z.object({
  asOf: IsoTime,
  date: ServiceDate,
  zone: Zone,
  /** Every direction of the route, by scheduled time. */
  sailings: z.array(Sailing),
  bulletins: z.array(Bulletin),
  sources: z.object({ timetable: SourceStatus, vessels: SourceStatus, space: SourceStatus, bulletins: SourceStatus }),
});
export type SailingsReply = z.infer<typeof SailingsReply>;

/** The operator gives sailings no id. Ours leaves the vessel out, because boats are swapped during the day. */
export function makeSailingId(date: string, from: number, to: number, scheduledDepart: Instant): string {
  return `${date}_${from}_${to}_${Math.floor(epochMs(scheduledDepart) / millisecondsInMinute)}`;
}

export interface SailingKey {
  date: string;
  direction: Direction;
  scheduledDepart: Date;
}

export function parseSailingId(id: string): SailingKey | undefined {
  const [, day, from, to, minute] = /^(\d{4}-\d\d-\d\d)_(\d{1,3})_(\d{1,3})_(\d{1,9})$/.exec(id) ?? [];
  const date = ServiceDate.safeParse(day).data;
  const direction = directionBetween(Number(from), Number(to));
  if (!date || !direction) return undefined;
  return { date, direction, scheduledDepart: new Date(Number(minute) * millisecondsInMinute) };
}

export function directionOf(sailing: Pick<Sailing, 'departTerminalId' | 'arriveTerminalId'>): Direction {
  return directionById(`${sailing.departTerminalId}-${sailing.arriveTerminalId}`);
}
