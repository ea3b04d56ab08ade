import { getNextDueTime } from '@dockward/core';
import { type Selectable, sql } from 'kysely';

import type { DeviceRecord, NoticeRecord, ReminderDatabase, ReminderRecord, ReminderTables } from './records';

/** The writes that result from evaluating some reminders. */
export interface ChangeSet {
  devices: Set<DeviceRecord>;
  reminders: ReminderRecord[];
  notices: (NoticeRecord & { isPush: boolean })[];
}

function parseReminderRow(row: Selectable<ReminderTables['reminders']>): ReminderRecord {
  return {
    id: row.id,
    deviceId: row.device_id,
    sailingId: row.sailing_id,
    createdAt: row.created_at,
    mode: row.mode,
    placeId: row.place_id,
    origin: row.origin_lat === null || row.origin_lon === null ? null : { lat: row.origin_lat, lon: row.origin_lon },
    transitOption: row.transit_option,
    leadMin: row.lead_min,
    bufferMin: row.buffer_min,
    language: row.language,
    hour12: row.hour12,
    pushToken: row.push_token,
    status: row.status,
    endedAt: row.ended_at,
  };
}

function getDueColumn({ status, leadMin, endedAt }: ReminderRecord): Date | null {
  return endedAt ? null : getNextDueTime(status, leadMin);
}

export async function findReminders(db: ReminderDatabase, deviceIds: string[]): Promise<ReminderRecord[]> {
  const rows = await db
    .selectFrom('reminders')
    .selectAll()
    .where('device_id', '=', sql<string>`any(${deviceIds})`)
    .execute();
  return rows.map(parseReminderRow);
}

export function selectDevices(db: ReminderDatabase) {
  return db.selectFrom('devices').select(['id', 'push_date as pushDate', 'push_count as pushCount']);
}

/** Runs `query`, then loads the reminders in a second statement, whose snapshot follows any lock that `query` took. */
export async function loadDevices(
  db: ReminderDatabase,
  query: ReturnType<typeof selectDevices>,
): Promise<DeviceRecord[]> {
  // A constant lock order prevents deadlocks.
  const rows = await query.orderBy('id').execute();
  if (rows.length === 0) return [];

  const devices = new Map<string, DeviceRecord>(rows.map((row) => [row.id, { ...row, reminders: [] }]));
  for (const reminder of await findReminders(db, [...devices.keys()])) {
    devices.get(reminder.deviceId)?.reminders.push(reminder);
  }
  return [...devices.values()];
}

/** Locks the device's row for the rest of `transaction`, creating it if needed. */
export async function lockOrCreateDevice(
  transaction: ReminderDatabase,
  id: string,
  today: string,
): Promise<DeviceRecord> {
  const row = await transaction
    .insertInto('devices')
    .values({ id, push_date: today, push_count: 0 })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        push_date: sql`greatest(devices.push_date, ${today})`,
        push_count: sql`case when devices.push_date < ${today} then 0 else devices.push_count end`,
      }),
    )
    .returning(['id', 'push_date as pushDate', 'push_count as pushCount'])
    .executeTakeFirstOrThrow();
  return { ...row, reminders: await findReminders(transaction, [id]) };
}

export async function upsertReminder(transaction: ReminderDatabase, reminder: ReminderRecord): Promise<void> {
  const row = {
    id: reminder.id,
    device_id: reminder.deviceId,
    sailing_id: reminder.sailingId,
    created_at: reminder.createdAt,
    mode: reminder.mode,
    place_id: reminder.placeId,
    origin_lat: reminder.origin?.lat ?? null,
    origin_lon: reminder.origin?.lon ?? null,
    transit_option: reminder.transitOption && JSON.stringify(reminder.transitOption),
    lead_min: reminder.leadMin,
    buffer_min: reminder.bufferMin,
    language: reminder.language,
    hour12: reminder.hour12,
    push_token: reminder.pushToken,
    status: JSON.stringify(reminder.status),
    due_at: getDueColumn(reminder),
    ended_at: reminder.endedAt,
  };
  await transaction
    .insertInto('reminders')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

async function updateStatuses(transaction: ReminderDatabase, reminders: ReminderRecord[]): Promise<void> {
  const rows = reminders.map((reminder) => ({
    id: reminder.id,
    status: reminder.status,
    due_at: getDueColumn(reminder),
  }));
  await sql`
    update reminders set status = input.status, due_at = input.due_at
    from json_to_recordset(${JSON.stringify(rows)}) as input(id text, status json, due_at timestamptz)
    where reminders.id = input.id`.execute(transaction);
}

/** Erases what locates or reaches the rider. That includes the notices, whose text can name a transit line. */
async function endReminders(transaction: ReminderDatabase, ids: string[], now: Date): Promise<void> {
  await transaction
    .updateTable('reminders')
    .set({ ended_at: now, origin_lat: null, origin_lon: null, transit_option: null, push_token: null })
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  await transaction
    .deleteFrom('notices')
    .where('reminder_id', '=', sql<string>`any(${ids})`)
    .execute();
}

async function insertNotices(transaction: ReminderDatabase, notices: ChangeSet['notices']): Promise<void> {
  await sql`
    insert into notices (reminder_id, kind, sequence, issued_at, title, body, next_attempt_at)
    select "reminderId", kind, sequence, "issuedAt", title, body, case when "isPush" then "issuedAt" end
    from json_to_recordset(${JSON.stringify(notices)}) as input(
      "reminderId" text, kind text, sequence integer, "issuedAt" timestamptz, title text, body text, "isPush" boolean
    )`.execute(transaction);
}

async function updatePushCounts(transaction: ReminderDatabase, devices: Set<DeviceRecord>): Promise<void> {
  const rows = [...devices].map(({ id, pushDate, pushCount }) => ({ id, pushDate, pushCount }));
  await sql`
    update devices set push_date = "pushDate", push_count = "pushCount"
    from json_to_recordset(${JSON.stringify(rows)}) as input(id text, "pushDate" text, "pushCount" integer)
    where devices.id = input.id`.execute(transaction);
}

/** Writes state changes together with the notices that they cause. `transaction` must hold the devices' locks. */
export async function saveChanges(transaction: ReminderDatabase, changes: ChangeSet, now: Date): Promise<void> {
  const endedIds = changes.reminders.filter(({ endedAt }) => endedAt).map(({ id }) => id);
  if (changes.reminders.length > 0) await updateStatuses(transaction, changes.reminders);
  if (changes.notices.length > 0) await insertNotices(transaction, changes.notices);
  if (endedIds.length > 0) await endReminders(transaction, endedIds, now);
  if (changes.devices.size > 0) await updatePushCounts(transaction, changes.devices);
}

export function findNotices(db: ReminderDatabase, reminderIds: string[]): Promise<NoticeRecord[]> {
  return db
    .selectFrom('notices')
    .select(['reminder_id as reminderId', 'kind', 'sequence', 'issued_at as issuedAt', 'title', 'body'])
    .where('reminder_id', '=', sql<string>`any(${reminderIds})`)
    .execute();
}

/** Deletes reminders that ended before `endedBefore`, and devices with no reminder and no count for `today`. */
export async function deleteOldRows(db: ReminderDatabase, endedBefore: Date, today: string): Promise<void> {
  await db.deleteFrom('reminders').where('ended_at', '<', endedBefore).execute();
  await db
    .deleteFrom('devices')
    .where('push_date', '<', today)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('reminders').select('reminders.id').whereRef('device_id', '=', 'devices.id'))),
    )
    .execute();
}
