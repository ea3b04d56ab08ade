import type { RouteId } from '@dockward/core';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { FillRecord } from '../fills';
import { type Departure, fromEpochMinute, toEpochMinute } from '../model/legs';

interface DepartureRow {
  scheduled_at: Date;
  terminal_id: number;
  vessel: string;
  route_id: RouteId;
  departed_at: Date;
  eta: Date | null;
}

interface FillRow {
  scheduled_at: Date;
  direction_id: string;
  spaces_left: number;
  counted_at: Date;
  filled_at: Date | null;
  cancelled: boolean;
}

type LogTables = {
  departure_log: DepartureRow;
  fill_log: FillRow;
  backfill_cursors: { vessel_name: string; last_service_date: string };
};

/** Upserts `departures`. A stored ETA is kept when the new row has none, and a stored route always. */
export async function saveDepartures(db: Database, departures: Departure[]): Promise<void> {
  const rows = departures.map((departure): DepartureRow => ({
    scheduled_at: fromEpochMinute(departure.scheduledAt),
    terminal_id: departure.terminalId,
    vessel: departure.vessel,
    route_id: departure.routeId,
    departed_at: fromEpochMinute(departure.departedAt),
    eta: departure.eta === null ? null : fromEpochMinute(departure.eta),
  }));
  // One JSON parameter, because a statement is limited to 65,535 parameters.
  await sql`
    insert into departure_log select * from json_populate_recordset(null::departure_log, ${JSON.stringify(rows)})
    on conflict (scheduled_at, terminal_id, vessel) do update
    set departed_at = excluded.departed_at, eta = coalesce(excluded.eta, departure_log.eta)
  `.execute(db);
}

/** The departures scheduled in [`start`, `end`), oldest first. */
export async function loadDepartures(db: Database, start: Date, end: Date): Promise<Departure[]> {
  const rows = await db
    .withTables<LogTables>()
    .selectFrom('departure_log')
    .selectAll()
    .where('scheduled_at', '>=', start)
    .where('scheduled_at', '<', end)
    .orderBy('scheduled_at')
    .execute();
  return rows.map((row) => ({
    vessel: row.vessel,
    routeId: row.route_id,
    terminalId: row.terminal_id,
    scheduledAt: toEpochMinute(row.scheduled_at),
    departedAt: toEpochMinute(row.departed_at),
    eta: row.eta && toEpochMinute(row.eta),
  }));
}

export async function saveFillRecords(db: Database, records: FillRecord[]): Promise<void> {
  const rows = records.map((record): FillRow => ({
    scheduled_at: fromEpochMinute(record.scheduledAt),
    direction_id: record.directionId,
    spaces_left: record.spacesLeft,
    counted_at: fromEpochMinute(record.countedAt),
    filled_at: record.filledAt === null ? null : fromEpochMinute(record.filledAt),
    cancelled: record.cancelled,
  }));
  await sql`
    insert into fill_log select * from json_populate_recordset(null::fill_log, ${JSON.stringify(rows)})
    on conflict (scheduled_at, direction_id) do update
    set spaces_left = excluded.spaces_left, counted_at = excluded.counted_at, filled_at = excluded.filled_at,
      cancelled = excluded.cancelled
  `.execute(db);
}

/** The records of the sailings scheduled in [`start`, `end`), oldest first. */
export async function loadFillRecords(db: Database, start: Date, end: Date): Promise<FillRecord[]> {
  const rows = await db
    .withTables<LogTables>()
    .selectFrom('fill_log')
    .selectAll()
    .where('scheduled_at', '>=', start)
    .where('scheduled_at', '<', end)
    .orderBy('scheduled_at')
    .execute();
  return rows.map((row) => ({
    directionId: row.direction_id,
    scheduledAt: toEpochMinute(row.scheduled_at),
    spacesLeft: row.spaces_left,
    countedAt: toEpochMinute(row.counted_at),
    filledAt: row.filled_at && toEpochMinute(row.filled_at),
    cancelled: row.cancelled,
  }));
}

export async function deleteLogBefore(db: Database, cutoff: Date): Promise<void> {
  for (const table of ['departure_log', 'fill_log'] as const) {
    await db.withTables<LogTables>().deleteFrom(table).where('scheduled_at', '<', cutoff).execute();
  }
}

/** The last backfilled service date, by vessel name. */
export async function loadBackfillCursors(db: Database): Promise<Map<string, string>> {
  const rows = await db.withTables<LogTables>().selectFrom('backfill_cursors').selectAll().execute();
  return new Map(rows.map((row) => [row.vessel_name, row.last_service_date]));
}

export async function saveBackfillCursor(db: Database, vesselName: string, lastDate: string): Promise<void> {
  await db
    .withTables<LogTables>()
    .insertInto('backfill_cursors')
    .values({ vessel_name: vesselName, last_service_date: lastDate })
    .onConflict((conflict) => conflict.column('vessel_name').doUpdateSet({ last_service_date: lastDate }))
    .execute();
}
