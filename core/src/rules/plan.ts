import { subMinutes } from 'date-fns/subMinutes';

import { metresBetween, type Point } from '../geo';
import { doorToTerminalMin, pickConnection } from './connection';
import { arrivalDeadline, sailingStatus } from './departure';
import { driveMinutes, floorToMinute, leaveByFor } from './leaveBy';
import { type LeaveEarly, leaveEarly } from './leaveEarly';
import { type Approach, currentOdds, type Odds } from './odds';
import { deckOf } from './space';
import type { DriveTime } from '../model/drive';
import type { ErrorCode } from '../model/errors';
import type { Terminal } from '../model/network';
import type { TravelMode } from '../model/rider';
import type { Sailing } from '../model/sailings';
import type { TransitOption } from '../model/transit';

const NEAR_TERMINAL_M = 200;

const NO_ROUTE_CODES = ['outside_region', 'no_road_nearby', 'no_road_route'] as const satisfies ErrorCode[];
export type NoRouteCode = (typeof NO_ROUTE_CODES)[number];

/** These refusals are answers about the start point, not failures: asking again gives the same. */
export function isNoRouteCode(code: string): code is NoRouteCode {
  return NO_ROUTE_CODES.some((known) => known === code);
}

/** What is known of the way from the rider's start point to the terminal. */
export type Travel =
  | { kind: 'needsStart' }
  | { kind: 'unknown' }
  | { kind: 'noRoute'; code: NoRouteCode }
  | { kind: 'drive'; drive: DriveTime }
  | { kind: 'transit'; options: readonly TransitOption[]; chosen: TransitOption | null };

export interface Trip {
  sailing: Sailing;
  mode: TravelMode;
  travel: Travel;
  bufferMin: number;
}

interface Way {
  leaveBy: Date;
  travelMin: number;
  traffic: DriveTime['traffic'] | null;
  connection: TransitOption | null;
}

export interface Planned extends Approach, Odds, Way {
  state: 'planned';
  leaveEarly: LeaveEarly | null;
  /** A driver's odds with no count behind them. */
  timeOnly: boolean;
}

export type Plan =
  | Planned
  | { state: 'cancelled' | 'departed' | 'noCars' | 'needsStart' | 'travelUnknown' | 'noConnection' }
  | { state: 'noRoute'; code: NoRouteCode };

function wayByRoad(drive: DriveTime, deadline: Date, bufferMin: number, now: Date): Way {
  const travelMin = driveMinutes(drive, subMinutes(deadline, bufferMin), now);
  const leaveBy = leaveByFor(deadline, travelMin, bufferMin);
  const live = drive.liveUntil !== null && leaveBy <= new Date(drive.liveUntil);
  return { leaveBy, travelMin, traffic: live ? 'live' : 'typical', connection: null };
}

function wayByTransit(connection: TransitOption | undefined): Way | undefined {
  if (!connection) return undefined;
  return {
    leaveBy: floorToMinute(connection.departAt),
    travelMin: doorToTerminalMin(connection),
    traffic: null,
    connection,
  };
}

/** Will the rider make this boat, and when must they leave? Screens and reminders both ask here. */
export function planTrip({ sailing, mode, travel, bufferMin }: Trip, now: Date): Plan {
  const status = sailingStatus(sailing, now);
  if (status === 'cancelled' || status === 'departed') return { state: status };
  if (mode === 'drive' && !sailing.takesCars) return { state: 'noCars' };
  if (travel.kind === 'needsStart') return { state: 'needsStart' };
  if (travel.kind === 'unknown') return { state: 'travelUnknown' };
  if (travel.kind === 'noRoute') return { state: 'noRoute', code: travel.code };

  const wayFor = (by: Date) =>
    travel.kind === 'drive'
      ? wayByRoad(travel.drive, by, bufferMin, now)
      : wayByTransit(pickConnection(travel.options, travel.chosen, by, now));

  const deadline = arrivalDeadline(sailing, mode);
  const way = wayFor(deadline);
  if (!way) return { state: 'noConnection' };

  const driving = mode === 'drive';
  const approach: Approach = {
    deadline,
    travelMin: way.travelMin,
    bufferMin: driving ? bufferMin : 0,
    deck: driving ? deckOf(sailing) : null,
  };
  const setOffFor = (by: Date) => wayFor(by)?.leaveBy;
  return {
    state: 'planned',
    ...way,
    ...approach,
    ...currentOdds(approach, now),
    leaveEarly: leaveEarly({ sailing, mode, approach, leaveBy: way.leaveBy, setOffFor }, now),
    timeOnly: driving && !approach.deck,
  };
}

export function isNearTerminal(origin: Point, terminal: Terminal): boolean {
  return [terminal, terminal.entrance].some((point) => metresBetween(origin, point) <= NEAR_TERMINAL_M);
}
