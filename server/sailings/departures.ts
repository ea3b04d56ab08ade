import {
  directionBetween,
  INITIAL_DEPARTURE_STATE,
  isCancelledByBulletin,
  MAX_DELAY_MIN,
  RouteId,
  STALE_AFTER_MIN,
  type TrackedSailing,
  trackFleet,
} from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { listRouteEffects } from './bulletins';
import { type BoardState, getDayKey, type TimetableEntry } from './state';
import { MISSING_COUNT_LIMIT } from './timetables';
import type { VesselReport } from '../operator/feeds';
import { serviceDate } from '../pacific';

export type TrackedEntry = TimetableEntry & TrackedSailing;

/** The service dates that vessels can be operating: the current one and, around 03:00, the adjacent one. */
export function listActiveDates(now: Date): string[] {
  return [...new Set([-MAX_DELAY_MIN, MAX_DELAY_MIN].map((minutes) => serviceDate(addMinutes(now, minutes))))];
}

/** One day's timetable entries, joined with their cancellations and departure states. */
export function listTrackedSailings(state: BoardState, routeId: RouteId, date: string): TrackedEntry[] {
  const effects = listRouteEffects(state, routeId);
  const entries = state.timetables.get(getDayKey(routeId, date))?.entries ?? [];
  const sailings = entries.map((entry) => {
    const departure = state.departures.get(entry.id) ?? INITIAL_DEPARTURE_STATE;
    const isRemoved = entry.missingCount >= MISSING_COUNT_LIMIT && !departure.leftDock;
    const isFlagged = state.spaces.get(entry.id)?.cancelled ?? false;
    return { state: departure, cancelled: isRemoved || isFlagged, ...entry };
  });
  return sailings.map((sailing) =>
    isCancelledByBulletin(sailing, sailings, effects) ? { ...sailing, cancelled: true } : sailing,
  );
}

/**
 * The time of the newest position, which is the age of the feed: docked vessels keep reporting overnight. A timestamp
 * too far ahead of `now` to be clock skew is ignored. With no timestamp to go by, returns `now`.
 */
export function findFleetTime(reports: VesselReport[], now: Date): Date {
  const times = reports.map(({ updatedAt }) => updatedAt).filter((time) => time <= addMinutes(now, STALE_AFTER_MIN));
  return times.length > 0 ? min([max(times), now]) : now;
}

/** Stores one poll's positions, and updates the departure states from them. */
export function recordFleet(state: BoardState, reports: VesselReport[], now: Date): void {
  if (reports.length === 0 && state.fleet.length > 0) throw new Error('The vessels reply is empty');

  state.fleet = reports.map((report) => ({
    ...report,
    // The terminals take precedence, because a Seattle vessel can be listed on both of Seattle's routes.
    routeId: directionBetween(report.departingTerminalId, report.arrivingTerminalId)?.routeId ?? report.routeId,
    // A timestamp in the future would keep the position fresh after the feed has stopped.
    updatedAt: min([report.updatedAt, now]),
  }));
  updateDepartures(state, now);
}

/** Updates the departure states from the stored positions, which were polled at `now`. */
export function updateDepartures(state: BoardState, now: Date): void {
  for (const routeId of RouteId.options) {
    const routeSailings = listActiveDates(now).flatMap((date) => listTrackedSailings(state, routeId, date));
    const routeFleet = state.fleet.filter((vessel) => vessel.routeId === routeId);
    const { sailings, trackedAt } = trackFleet(routeSailings, routeFleet, now);
    for (const sailing of sailings) state.departures.set(sailing.id, sailing.state);
    for (const [id, time] of trackedAt) state.trackedAt.set(id, time);
  }
}
