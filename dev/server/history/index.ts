import { planningDates, RouteId, shiftDate } from '@dockward/core';

import { createFillRecords, selectFillPattern } from './fills';
import type { Database } from '../../../server/db/database';
import { getFillRecordId } from '../../../server/forecast/fills';
import { importHistory } from '../../../server/forecast/log/backfill';
import { deleteLogBefore, loadDepartures, saveFillRecords } from '../../../server/forecast/log/tables';
import { MIN_HISTORY_DAYS, trainModel } from '../../../server/forecast/model/train';
import { saveModel } from '../../../server/forecast/training/storage';
import type { FerryFeeds, TimetableRow } from '../../../server/operator/feeds';
import { serviceDate, serviceDayStart } from '../../../server/pacific';

async function seedFills(db: Database, ferries: FerryFeeds, timetable: TimetableRow[]): Promise<void> {
  const countedTerminalIds = new Set((await ferries.space()).map(({ departTerminalId }) => departTerminalId));
  const records = timetable
    .filter(({ departTerminalId, takesCars }) => takesCars && countedTerminalIds.has(departTerminalId))
    .flatMap((row) => createFillRecords(row, selectFillPattern(row)));
  // Around a daylight-saving change, two sailings can map to the same past time.
  await saveFillRecords(db, [...new Map(records.map((record) => [getFillRecordId(record), record])).values()]);
}

async function seedModel(db: Database, ferries: FerryFeeds, timetable: TimetableRow[], today: string): Promise<void> {
  const [firstDate, lastDate] = [shiftDate(today, -MIN_HISTORY_DAYS), shiftDate(today, -1)];
  for (const vesselName of new Set(timetable.flatMap((row) => row.vesselName ?? []))) {
    await importHistory(db, ferries, { vesselName, firstDate, lastDate });
  }
  const model = trainModel(await loadDepartures(db, serviceDayStart(firstDate), serviceDayStart(today)));
  if (model) await saveModel(db, { date: today, model });
}

/**
 * Replaces the log of the days before `now` with generated counts for the timetable that `ferries` serves and with
 * the stand-in's vessel history, and stores a model trained on that history.
 */
export async function seedHistory(db: Database, ferries: FerryFeeds, now: Date): Promise<void> {
  const today = serviceDate(now);
  const requests = planningDates(today).flatMap((date) => RouteId.options.map((id) => ferries.timetable(id, date)));
  const timetable = (await Promise.all(requests)).flat();
  await deleteLogBefore(db, serviceDayStart(today));
  await Promise.all([seedFills(db, ferries, timetable), seedModel(db, ferries, timetable, today)]);
}
