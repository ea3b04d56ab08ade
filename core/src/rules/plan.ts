import { subMinutes } from 'date-fns/subMinutes';

import { metresBetween, type Point } from '../geo';
import { doorToTerminalMin, pickConnection } from './connection';
import { arrivalDeadline, getSailingStatus } from './departure';
import { driveMinutes, floorToMinute, leaveByFor } from './leaveBy';
import { type LeaveEarly, leaveEarly } from './leaveEarly';
import { type Approach, currentOdds, type Odds } from './odds';
import { deckOf } from './space';
import type { DriveTime } from '../model/drive';
import type { ErrorCode } from '../model/errors';
import type { Terminal } from '../model/network';
import type { Prediction, TravelMode } from '../model/rider';
import type { Sailing } from '../model/sailings';
import type { TransitOption } from '../model/transit';

const NEAR_TERMINAL_M = 200;

export const NO_ROUTE_CODES = ['outside_region', 'no_road_nearby', 'no_road_route'] as const satisfies ErrorCode[];
export type NoRouteCode = (typeof NO_ROUTE_CODES)[number];

/** These refusals are answers about the start point, not failures: asking again gives the same. */
export function isNoRouteCode(code: string): code is NoRouteCode {
  return NO_ROUTE_CODES.some((known) => known === code);
}

/** The available data on travel from the start point to the terminal. */
export type Travel =
  | { kind: 'needsStart' }
  | { kind: 'unknown' }
  | { kind: 'noRoute'; code: NoRouteCode }
  /** Fallback from a stored prediction, used when no route can be fetched. */
  | ({ kind: 'cached' } & Pick<Prediction, 'travelMin' | 'leaveBy'>)
  | { kind: 'drive'; drive: DriveTime }
  | { kind: 'transit'; options: readonly TransitOption[]; chosen: TransitOption | null; realtimeOutage?: boolean };

export interface Trip {
  sailing: Sailing;
  mode: TravelMode;
  travel: Travel;
  bufferMin: number;
}

interface TravelTiming {
  leaveBy: Date;
  travelMin: number;
  traffic: DriveTime['traffic'] | null;
  connection: TransitOption | null;
}

export interface Planned extends Approach, Odds, TravelTiming {
  state: 'planned';
  leaveEarly: LeaveEarly | null;
  /** A driver's odds with no count behind them. */
  timeOnly: boolean;
  liveShare: number;
}

export type Plan =
  | Planned
  | { state: 'cancelled' | 'departed' | 'noCars' | 'needsStart' | 'travelUnknown' | 'noConnection' }
  | { state: 'noRoute'; code: NoRouteCode };

/** The share of `travel` that live data covers, from 0 to 1. */
export function getLiveShare(travel: Travel): number {
  if (travel.kind === 'drive') return travel.drive.liveShare;
  return travel.kind === 'transit' && !travel.realtimeOutage ? 1 : 0;
}

function getDriveTiming(drive: DriveTime, deadline: Date, bufferMin: number, now: Date): TravelTiming {
  const travelMin = driveMinutes(drive, subMinutes(deadline, bufferMin), now);
  const leaveBy = leaveByFor(deadline, travelMin, bufferMin);
  const live = drive.liveUntil !== null && leaveBy <= new Date(drive.liveUntil);
  return { leaveBy, travelMin, traffic: live ? 'live' : 'typical', connection: null };
}

function getTransitTiming(connection: TransitOption | undefined): TravelTiming | undefined {
  if (!connection) return undefined;
  return {
    leaveBy: floorToMinute(connection.departAt),
    travelMin: doorToTerminalMin(connection),
    traffic: null,
    connection,
  };
}

/** Computes the odds and leave-by time for a trip at `now`. Shared by the screens and the reminder sweep. */
export function planTrip({ sailing, mode, travel, bufferMin }: Trip, now: Date): Plan {
  const status = getSailingStatus(sailing, now);
  if (status === 'cancelled' || status === 'departed') return { state: status };
  if (mode === 'drive' && !sailing.takesCars) return { state: 'noCars' };
  if (travel.kind === 'needsStart') return { state: 'needsStart' };
  if (travel.kind === 'unknown') return { state: 'travelUnknown' };
  if (travel.kind === 'noRoute') return { state: 'noRoute', code: travel.code };

  const isDriving = mode === 'drive';
  const getTiming = (arriveBy: Date): TravelTiming | undefined => {
    if (travel.kind === 'drive') return getDriveTiming(travel.drive, arriveBy, bufferMin, now);
    if (travel.kind === 'transit')
      return getTransitTiming(pickConnection(travel.options, travel.chosen, arriveBy, now));
    const leaveBy = isDriving ? leaveByFor(arriveBy, travel.travelMin, bufferMin) : new Date(travel.leaveBy);
    return { leaveBy, travelMin: travel.travelMin, traffic: null, connection: null };
  };

  const deadline = arrivalDeadline(sailing, mode);
  const timing = getTiming(deadline);
  if (!timing) return { state: 'noConnection' };

  const approach: Approach = {
    deadline,
    travelMin: timing.travelMin,
    bufferMin: isDriving ? bufferMin : 0,
    deck: isDriving ? deckOf(sailing) : null,
  };
  const setOffFor = (arriveBy: Date) => getTiming(arriveBy)?.leaveBy;
  return {
    state: 'planned',
    ...timing,
    ...approach,
    ...currentOdds(approach, now),
    leaveEarly: leaveEarly({ sailing, mode, approach, leaveBy: timing.leaveBy, setOffFor }, now),
    timeOnly: isDriving && !approach.deck,
    liveShare: getLiveShare(travel),
  };
}

export function isNearTerminal(origin: Point, terminal: Terminal): boolean {
  return [terminal, terminal.entrance].some((point) => metresBetween(origin, point) <= NEAR_TERMINAL_M);
}
