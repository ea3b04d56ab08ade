import type { RouteId, Sailing, SailingsReply, SourceStatus, Vessel, VesselsReply } from '@dockward/core';

import { buildBulletins } from './bulletins';
import { listActiveDates, listTrackedSailings } from './departures';
import { buildSailingRows } from './sailingRows';
import { type BoardState, getDayKey } from './state';
import { buildVesselRow } from './vesselRows';
import { pacificIso, pacificZone } from '../pacific';

/** Returns `sailings` (one route, one service date) with `forecast` and `fillHistory` set and all else unchanged. */
export type AddForecasts = (sailings: Sailing[], vessels: Vessel[], now: Date) => Sailing[];

export interface FeedStatuses {
  getTimetableStatus(routeId: RouteId, date: string): SourceStatus;
  vessels: SourceStatus;
  space: SourceStatus;
  bulletins: SourceStatus;
}

/** The replies between two polls. Each is built on first use, and is the same object on every later call. */
export interface Snapshot {
  /** Undefined if the timetable has never loaded. */
  getSailingsReply(routeId: RouteId, date: string): SailingsReply | undefined;
  getVesselsReply(): VesselsReply;
}

function memoizeByDay<Value>(buildValue: (routeId: RouteId, date: string) => Value): typeof buildValue {
  const cache = new Map<string, Value>();
  return (routeId, date) => {
    const key = getDayKey(routeId, date);
    const cached = cache.get(key);
    if (cached) return cached;
    const value = buildValue(routeId, date);
    if (value) cache.set(key, value);
    return value;
  };
}

export function createSnapshot(
  state: BoardState,
  statuses: FeedStatuses,
  addForecasts: AddForecasts,
  now: Date,
): Snapshot {
  const { getTimetableStatus, ...liveStatuses } = statuses;
  const asOf = pacificIso(now);
  const getTrackedSailings = memoizeByDay((routeId, date) => listTrackedSailings(state, routeId, date));
  const getSailingRows = memoizeByDay((routeId, date) =>
    buildSailingRows(state, getTrackedSailings, routeId, date, now),
  );

  function buildVesselsReply(): VesselsReply {
    const activeDates = listActiveDates(now);
    const vessels = state.fleet.map((report) => {
      const { routeId } = report;
      return buildVesselRow(report, routeId ? activeDates.flatMap((date) => getSailingRows(routeId, date)) : [], now);
    });
    return { asOf, vessels, source: statuses.vessels };
  }

  let vesselsReply: VesselsReply | undefined;
  const getVesselsReply = () => (vesselsReply ??= buildVesselsReply());

  function buildSailingsReply(routeId: RouteId, date: string): SailingsReply | undefined {
    if (!state.timetables.has(getDayKey(routeId, date))) return undefined;
    return {
      asOf,
      date,
      zone: pacificZone(now),
      sailings: addForecasts(getSailingRows(routeId, date), getVesselsReply().vessels, now),
      bulletins: buildBulletins(state, routeId),
      sources: { timetable: getTimetableStatus(routeId, date), ...liveStatuses },
    };
  }

  return { getSailingsReply: memoizeByDay(buildSailingsReply), getVesselsReply };
}
