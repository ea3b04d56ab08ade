import { minutesBetween, shiftDate } from '@dockward/core';

import { convertHistory } from './history';
import { loadBackfillCursors, saveBackfillCursor, saveDepartures } from './tables';
import type { Database } from '../../db/database';
import type { FerryFeeds } from '../../operator/feeds';
import { serviceDate } from '../../pacific';
import { MAX_TRAINING_DAYS } from '../model/train';

const DAYS_PER_REQUEST = 14;
/** Dates are requested again this many times, since the feed publishes late and an empty reply can be a fault. */
const OVERLAP_DAYS = 2;
/** A process in a restart loop makes no history requests. */
const STARTUP_DELAY_MIN = 5;
const RETRY_DELAY_MIN = 60;

/** Copies the operator's vessel history into the departure log, through the previous service day. */
export interface Backfill {
  /** Makes at most one request, for the vessel that is furthest behind. */
  fetchNextBatch(vesselNames: string[], now: Date): Promise<void>;
  /** Whether every vessel is either up to date or waiting for a retry. */
  isSettled(vesselNames: string[], now: Date): boolean;
}

/** Logs the departures of one vessel on the service dates `firstDate` to `lastDate`, and stores its cursor. */
export async function importHistory(
  db: Database,
  ferries: FerryFeeds,
  { vesselName, firstDate, lastDate }: { vesselName: string; firstDate: string; lastDate: string },
): Promise<void> {
  // The feed takes calendar dates, and a service day ends on the next one.
  const rows = await ferries.history(vesselName, firstDate, shiftDate(lastDate, 1));
  const requestedRows = rows.filter(({ scheduledDepart }) => {
    const date = serviceDate(scheduledDepart);
    return date >= firstDate && date <= lastDate;
  });
  await saveDepartures(db, convertHistory(requestedRows));
  await saveBackfillCursor(db, vesselName, lastDate);
}

export async function loadBackfill(db: Database, ferries: FerryFeeds, startedAt: Date): Promise<Backfill> {
  const cursors = await loadBackfillCursors(db);
  const failedAtByVessel = new Map<string, Date>();

  const isStarting = (now: Date) => Math.abs(minutesBetween(startedAt, now)) < STARTUP_DELAY_MIN;

  function isAwaitingRetry(vesselName: string, now: Date): boolean {
    const failedAt = failedAtByVessel.get(vesselName);
    return failedAt !== undefined && minutesBetween(failedAt, now) < RETRY_DELAY_MIN;
  }

  /** Undefined when the vessel is up to date. */
  function planBatch(vesselName: string, now: Date) {
    const yesterday = shiftDate(serviceDate(now), -1);
    const oldestCursor = shiftDate(yesterday, -MAX_TRAINING_DAYS);
    const storedCursor = cursors.get(vesselName) ?? oldestCursor;
    const cursor = storedCursor > oldestCursor ? storedCursor : oldestCursor;
    if (cursor >= yesterday) return undefined;
    const batchEnd = shiftDate(cursor, DAYS_PER_REQUEST);
    const lastDate = batchEnd < yesterday ? batchEnd : yesterday;
    return { vesselName, firstDate: shiftDate(cursor, 1 - OVERLAP_DAYS), lastDate };
  }

  function findNextBatch(vesselNames: string[], now: Date) {
    return vesselNames
      .filter((vesselName) => !isAwaitingRetry(vesselName, now))
      .flatMap((vesselName) => planBatch(vesselName, now) ?? [])
      .sort((a, b) => a.firstDate.localeCompare(b.firstDate))[0];
  }

  return {
    async fetchNextBatch(vesselNames, now) {
      const batch = isStarting(now) ? undefined : findNextBatch(vesselNames, now);
      if (!batch) return;
      try {
        await importHistory(db, ferries, batch);
        cursors.set(batch.vesselName, batch.lastDate);
      } catch (error) {
        failedAtByVessel.set(batch.vesselName, now);
        throw error;
      }
    },
    isSettled: (vesselNames, now) => !isStarting(now) && !findNextBatch(vesselNames, now),
  };
}
