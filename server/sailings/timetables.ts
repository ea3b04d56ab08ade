import { makeSailingId, minutesBetween, RouteId, type SourceStatus } from '@dockward/core';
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

const getTerminalPair = (row: TimetableRow) => [row.departTerminalId, row.arriveTerminalId].sort().join();

/** The entries for `rows`, plus the `previous` entries that `rows` omits. */
function mergeEntries(previous: TimetableEntry[], rows: TimetableRow[], date: string): TimetableEntry[] {
  const entries = new Map<string, TimetableEntry>();
  // Each side of the triangle is a separate request, and an empty reply for one side must not cancel its sailings.
  const listedPairs = new Set(rows.map(getTerminalPair));
  for (const entry of previous) {
    const missingCount = entry.missingCount + (listedPairs.has(getTerminalPair(entry)) ? 1 : 0);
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

export function createTimetablePoller(state: BoardState, ferries: FerryFeeds): TimetablePoller {
  const attempts = new LRUCache<string, { at: Date; healthy: boolean }>({ max: 100 });

  async function pollRoute(routeId: RouteId, date: string, policy: RefreshPolicy, now: Date): Promise<void> {
    const key = getDayKey(routeId, date);
    const last = attempts.get(key);
    const intervalMin = last?.healthy ? policy.refreshMin : policy.retryMin;
    if (last && Math.abs(minutesBetween(last.at, now)) < intervalMin) return;

    try {
      const rows = await ferries.timetable(routeId, date);
      const previous = state.timetables.get(key)?.entries ?? [];
      const hasNoService = rows.length === 0 && previous.length === 0;
      if (!hasNoService && !rows.some(({ scheduledDepart }) => serviceDate(scheduledDepart) === date)) {
        throw new Error(`The ${routeId} timetable has no sailing on ${date}`);
      }
      state.timetables.set(key, { fetchedAt: now, entries: mergeEntries(previous, rows, date) });
      attempts.set(key, { at: now, healthy: true });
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
