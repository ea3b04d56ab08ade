import { type Direction, DIRECTIONS, makeSailingId, minutesBetween, RouteId, type SourceStatus } from '@dockward/core';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';

import { type BoardState, getDayKey, type TimetableEntry } from './state';
import type { FerryFeeds, TimetableRow } from '../operator/feeds';
import { pacificIso, serviceDate } from '../pacific';

/** A sailing that this many consecutive timetables omit is cancelled. */
export const MISSING_COUNT_LIMIT = 2;

/** Minutes until a timetable is fetched again, after a successful and after a failed attempt. */
export interface RefreshPolicy {
  refreshMin: number;
  retryMin: number;
}

export interface TimetablePoller {
  /** Fetches the routes that are due on `date`. Rejects with the first failure once all have settled. */
  pollDate(date: string, policy: RefreshPolicy, now: Date): Promise<void>;
  getStatus(routeId: RouteId, date: string): SourceStatus;
}

function servesAnyDirection(row: TimetableRow, directions: Direction[]): boolean {
  return directions.some(({ from, to }) => row.departTerminalId === from.id && row.arriveTerminalId === to.id);
}

/** The directions of a route that have no row although another has. */
function listOmittedDirections(routeId: RouteId, rows: TimetableRow[]): Direction[] {
  if (rows.length === 0) return [];
  return DIRECTIONS.filter(
    (direction) => direction.routeId === routeId && !rows.some((row) => servesAnyDirection(row, [direction])),
  );
}

/** The entries for `rows`, plus the `previous` entries that it omits. Those of `failedDirections` are not missing. */
function mergeEntries(
  previous: TimetableEntry[],
  rows: TimetableRow[],
  failedDirections: Direction[],
  date: string,
): TimetableEntry[] {
  const entries = new Map<string, TimetableEntry>();
  for (const entry of previous) {
    const missingCount = entry.missingCount + (servesAnyDirection(entry, failedDirections) ? 0 : 1);
    entries.set(entry.id, { ...entry, missingCount });
  }
  for (const row of rows) {
    const id = makeSailingId(date, row.departTerminalId, row.arriveTerminalId, row.scheduledDepart);
    entries.set(id, { id, missingCount: 0, ...row });
  }
  return [...entries.values()].sort(
    (a, b) => a.scheduledDepart.getTime() - b.scheduledDepart.getTime() || a.crossingMin - b.crossingMin,
  );
}

export function createTimetablePoller(state: BoardState, ferries: FerryFeeds, log: FastifyBaseLogger): TimetablePoller {
  const attempts = new LRUCache<string, { at: Date; healthy: boolean }>({ max: 100 });

  /** Stores what the feed lists, and returns whether that settles every direction. If not, `fetchedAt` stays. */
  async function refreshTimetable(routeId: RouteId, date: string, now: Date): Promise<boolean> {
    const key = getDayKey(routeId, date);
    const rows = await ferries.timetable(routeId, date);
    const previous = state.timetables.get(key) ?? { fetchedAt: now, entries: [] };
    const hasNoService = rows.length === 0 && previous.entries.length === 0;
    if (!hasNoService && !rows.some(({ scheduledDepart }) => serviceDate(scheduledDepart) === date)) {
      throw new Error(`The ${routeId} timetable has no sailing on ${date}`);
    }

    const omittedDirections = listOmittedDirections(routeId, rows);
    const confirmations = await Promise.all(omittedDirections.map((each) => ferries.confirmNoService(each, date)));
    const failedDirections = omittedDirections.filter((_direction, index) => !confirmations[index]);
    const entries = mergeEntries(previous.entries, rows, failedDirections, date);
    const hasPendingCancellation = entries.some(
      (entry) => servesAnyDirection(entry, omittedDirections) && entry.missingCount < MISSING_COUNT_LIMIT,
    );
    const isComplete = failedDirections.length === 0 && !hasPendingCancellation;
    if (!isComplete)
      log.warn({ date, directionIds: omittedDirections.map(({ id }) => id) }, 'A timetable omits directions');
    state.timetables.set(key, { fetchedAt: isComplete ? now : previous.fetchedAt, entries });
    return isComplete;
  }

  async function pollRoute(routeId: RouteId, date: string, policy: RefreshPolicy, now: Date): Promise<void> {
    const key = getDayKey(routeId, date);
    const last = attempts.get(key);
    const intervalMin = last?.healthy ? policy.refreshMin : policy.retryMin;
    if (last && Math.abs(minutesBetween(last.at, now)) < intervalMin) return;

    try {
      attempts.set(key, { at: now, healthy: await refreshTimetable(routeId, date, now) });
    } catch (error) {
      attempts.set(key, { at: now, healthy: false });
      throw error;
    }
  }

  return {
    async pollDate(date, policy, now) {
      const results = await Promise.allSettled(RouteId.options.map((routeId) => pollRoute(routeId, date, policy, now)));
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },
    getStatus(routeId, date) {
      const key = getDayKey(routeId, date);
      const timetable = state.timetables.get(key);
      return {
        fetchedAt: timetable ? pacificIso(timetable.fetchedAt) : null,
        healthy: attempts.get(key)?.healthy ?? false,
      };
    },
  };
}
