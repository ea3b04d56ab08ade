import { type FillHistory, RouteId, type Sailing, shiftDate } from '@dockward/core';
import { daysInWeek, minutesInDay } from 'date-fns/constants';

import type { Database } from '../../db/database';
import { serviceDate, serviceDayStart } from '../../pacific';
import type { SailingBoard } from '../../sailings';
import { listActiveDates } from '../../sailings/departures';
import {
  FILL_HISTORY_WEEKS,
  getFillRecordId,
  getWeeklySlotId,
  summarizeFills,
  toFillKey,
  updateFillRecord,
} from '../fills';
import { convertSailing, type LiveState } from '../liveLegs';
import { deleteLogBefore, loadDepartures, loadFillRecords, saveDepartures, saveFillRecords } from './tables';
import { createWriteBehindCache } from './writeBehindCache';
import { type Departure, getLegKey, hasDeparted, toEpochMinute } from '../model/legs';
import { STATISTICS_WINDOW_DAYS } from '../model/statistics';
import { MAX_TRAINING_DAYS } from '../model/train';

/** The training days, and the statistics window of the first of them. */
export const RETENTION_DAYS = MAX_TRAINING_DAYS + STATISTICS_WINDOW_DAYS;

/** Rows stay in memory this long, which is therefore the longest database outage that loses none. */
const MEMORY_RETENTION_DAYS = 7;

/** The record of past departures and counts. The getters do no I/O. */
export interface SailingLog {
  getDeparture(legKey: string): Departure | undefined;
  getFillHistory(sailing: Sailing): FillHistory | null;
  /** Copies new departures and counts from `board` into memory. */
  recordBoard(board: SailingBoard, now: Date): void;
  flushRows(): Promise<void>;
  /** Reloads the fill history if the service date has changed. */
  refreshFillHistory(now: Date): Promise<void>;
  deleteExpiredRows(now: Date): Promise<void>;
}

/** The start of the service day `dayOffset` days after that of `now`. */
export function getDayStart(now: Date, dayOffset: number): Date {
  return serviceDayStart(shiftDate(serviceDate(now), dayOffset));
}

/** The four weeks before today hold the last four same weekdays of every planning day. */
async function loadFillHistory(db: Database, now: Date) {
  const records = await loadFillRecords(db, getDayStart(now, -FILL_HISTORY_WEEKS * daysInWeek), getDayStart(now, 0));
  return { date: serviceDate(now), bySlot: summarizeFills(records) };
}

export async function loadSailingLog(db: Database, startedAt: Date): Promise<SailingLog> {
  const [start, end] = [getDayStart(startedAt, -1), getDayStart(startedAt, 2)];
  const departures = createWriteBehindCache(await loadDepartures(db, start, end), getLegKey, (rows: Departure[]) =>
    saveDepartures(db, rows),
  );
  const fills = createWriteBehindCache(await loadFillRecords(db, start, end), getFillRecordId, (rows) =>
    saveFillRecords(db, rows),
  );
  let fillHistory = await loadFillHistory(db, startedAt);

  function recordSailing(sailing: Sailing, state: LiveState): void {
    const leg = convertSailing(sailing, state);
    if (hasDeparted(leg)) departures.setRow(leg);
    const fillRecord = updateFillRecord(fills.getRow(getFillRecordId(toFillKey(sailing))), sailing);
    if (fillRecord && sailing.takesCars) fills.setRow(fillRecord);
  }

  return {
    getDeparture: departures.getRow,
    getFillHistory: (sailing) =>
      sailing.takesCars ? (fillHistory.bySlot[getWeeklySlotId(toFillKey(sailing))] ?? null) : null,
    recordBoard(board, now) {
      const state = { vessels: board.getVessels(), now, getLoggedDeparture: departures.getRow };
      const sailings = listActiveDates(now).flatMap((date) =>
        RouteId.options.flatMap((routeId) => board.getDay(routeId, date)?.sailings ?? []),
      );
      for (const sailing of sailings) recordSailing(sailing, state);

      const cutoff = toEpochMinute(now) - MEMORY_RETENTION_DAYS * minutesInDay;
      for (const cache of [departures, fills]) cache.evictRows(({ scheduledAt }) => scheduledAt < cutoff);
    },
    async flushRows() {
      // Counts first, because only departures can be recovered from the operator.
      await fills.flushRows();
      await departures.flushRows();
    },
    async refreshFillHistory(now) {
      if (fillHistory.date !== serviceDate(now)) fillHistory = await loadFillHistory(db, now);
    },
    deleteExpiredRows: (now) => deleteLogBefore(db, getDayStart(now, -RETENTION_DAYS)),
  };
}
