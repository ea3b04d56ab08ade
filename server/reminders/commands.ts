import { randomUUID } from 'node:crypto';

import {
  coarsen,
  countSparePushes,
  createReminderStatus,
  DEFAULT_BUFFER_MIN,
  epochMs,
  getReportedWindow,
  isLiveState,
  isPushReserved,
  MAX_LIVE_REMINDERS,
  metresBetween,
  minutesBetween,
  type Point,
  rearmForNewTrip,
  type Reminder,
  type ReminderPatch,
  type ReminderRequest,
  WINDOW_SHIFT_MIN,
} from '@dockward/core';

import { evaluateReminders, getDeviceUsage, isStatusOutdated, listOpenTargets } from './evaluate';
import type { DeviceRecord, ReminderContext, ReminderDatabase, ReminderRecord } from './records';
import { createRefusal } from './refusals';
import {
  findNotices,
  findReminders,
  loadDevices,
  lockOrCreateDevice,
  saveChanges,
  selectDevices,
  upsertReminder,
} from './repository';
import { serializeReminder } from './serialize';
import { fetchEditedTripPlan, fetchTripPlan, getUpdatedEstimate } from './tripPlan';
import { serviceDate } from '../pacific';

/** Origins this close are one start point, so that a retry from a newer position fix is not a new trip. */
const SAME_ORIGIN_RADIUS_M = 500;

function isSameTrip(first: ReminderRecord, second: ReminderRecord): boolean {
  const hasMoved = first.origin && second.origin && metresBetween(first.origin, second.origin) > SAME_ORIGIN_RADIUS_M;
  // Choosing the connection that was the default changes `transitOption`, but not the leave-by.
  const shiftMin = Math.abs(minutesBetween(first.status.estimate.leaveBy, second.status.estimate.leaveBy));
  const isOtherConnection = first.transitOption?.id !== second.transitOption?.id && shiftMin >= WINDOW_SHIFT_MIN;
  return !hasMoved && !isOtherConnection && first.mode === second.mode && first.placeId === second.placeId;
}

function rearmIfTripChanged(existing: ReminderRecord, updated: ReminderRecord, now: Date): ReminderRecord {
  if (!existing.endedAt && isSameTrip(existing, updated)) return updated;
  return { ...updated, status: rearmForNewTrip(updated.status, updated.leadMin, now) };
}

function assertWithinLimits(device: DeviceRecord, { id, status, leadMin }: ReminderRecord, now: Date): void {
  const usage = getDeviceUsage(device, id, now);
  if (usage.otherLiveCount >= MAX_LIVE_REMINDERS) throw createRefusal('too_many_reminders');
  if (isPushReserved(status, leadMin, usage.serviceDayEnd) && countSparePushes(status, leadMin, usage) < 0) {
    throw createRefusal('too_many_pushes');
  }
}

/** Under the device's lock: stores the record that `buildRecord` returns, and issues the notices already due. */
function saveReminder(
  { db, board, clock }: ReminderContext,
  deviceId: string,
  buildRecord: (existing: ReminderRecord[], now: Date) => ReminderRecord,
): Promise<Reminder> {
  return db.transaction().execute(async (transaction) => {
    const device = await lockOrCreateDevice(transaction, deviceId, serviceDate(clock.now()));
    const now = clock.now();
    const reminder = buildRecord(device.reminders, now);
    assertWithinLimits(device, reminder, now);

    await upsertReminder(transaction, reminder);
    await saveChanges(transaction, evaluateReminders(board, [{ device, reminder, travel: null }], now), now);
    return serializeReminder(board, { device, reminder, notices: await findNotices(transaction, [reminder.id]) }, now);
  });
}

/** Idempotent per device and sailing: a repeat updates the settings and keeps the notices already issued. */
export async function armReminder(
  context: ReminderContext,
  deviceId: string,
  request: ReminderRequest,
): Promise<{ reminder: Reminder; isNew: boolean }> {
  const { sailingId } = request;
  const settings = {
    mode: request.mode,
    placeId: request.placeId ?? null,
    origin: coarsen({ lat: request.originLat, lon: request.originLon }),
    transitOption: request.mode === 'transit' ? (request.transitOption ?? null) : null,
    leadMin: request.leadMin,
    bufferMin: request.bufferMin ?? DEFAULT_BUFFER_MIN,
    language: request.language ?? 'en',
    hour12: request.hour12 ?? true,
    // Without a channel the token is dropped, so that the phone schedules the notices instead of awaiting a push.
    pushToken: context.hasPushChannel ? (request.pushToken ?? null) : null,
  };
  const plan = await fetchTripPlan(context, sailingId, settings);

  const newId = randomUUID();
  const reminder = await saveReminder(context, deviceId, (reminders, now) => {
    const status = createReminderStatus(plan.estimate);
    const existing = reminders.find((candidate) => candidate.sailingId === sailingId);
    if (!existing) return { ...settings, id: newId, deviceId, sailingId, createdAt: now, status, endedAt: null };

    const estimate = getUpdatedEstimate(existing, plan, now);
    // The delivery path is fixed at first arming: a token can be replaced, but neither added nor removed.
    const keptToken = existing.pushToken && (settings.pushToken ?? existing.pushToken);
    const updated = {
      ...existing,
      ...settings,
      pushToken: existing.endedAt ? settings.pushToken : keptToken,
      status: { ...existing.status, estimate, reported: getReportedWindow(estimate) },
      endedAt: null,
    };
    return rearmIfTripChanged(existing, updated, now);
  });
  return { reminder, isNew: reminder.id === newId };
}

function getLiveReminder(reminders: ReminderRecord[], id: string): ReminderRecord & { origin: Point } {
  const reminder = reminders.find((candidate) => candidate.id === id);
  if (!reminder) throw createRefusal('not_found');
  if (reminder.status.state === 'cancelled') throw createRefusal('sailing_cancelled');
  if (!isLiveState(reminder.status.state) || !reminder.origin) throw createRefusal('sailing_departed');
  return { ...reminder, origin: reminder.origin };
}

export async function updateReminder(
  context: ReminderContext,
  deviceId: string,
  id: string,
  { originLat, originLon, ...fields }: ReminderPatch,
): Promise<Reminder> {
  const hasOrigin = originLat !== undefined && originLon !== undefined;
  // A transit option belongs to the origin that it was chosen for.
  const changes = hasOrigin
    ? { transitOption: null, ...fields, origin: coarsen({ lat: originLat, lon: originLon }) }
    : fields;
  // The app sends an origin alone when it follows the rider's location. That still warrants "Window changed".
  const isTripChoice = 'placeId' in fields || 'transitOption' in fields;
  const isRiderEdit = isTripChoice || 'bufferMin' in fields;

  const edited = { ...getLiveReminder(await findReminders(context.db, [deviceId]), id), ...changes };
  const plan = hasOrigin || isRiderEdit ? await fetchEditedTripPlan(context, edited) : null;

  return saveReminder(context, deviceId, (reminders, now) => {
    const existing = getLiveReminder(reminders, id);
    const reminder = { ...existing, ...changes };
    if (!plan) return reminder;
    const estimate = getUpdatedEstimate(existing, plan, now);
    const reported = isRiderEdit ? getReportedWindow(estimate) : reminder.status.reported;
    const updated = { ...reminder, status: { ...reminder.status, estimate, reported } };
    return isTripChoice ? rearmIfTripChanged(existing, updated, now) : updated;
  });
}

/**
 * Lists the device's reminders by scheduled departure, after advancing any outdated one. A status left from the last
 * sweep would project no "Time to leave" after a new delay, and the phone would remove its scheduled alert.
 */
export function listReminders({ db, board, clock }: ReminderContext, deviceId: string): Promise<Reminder[]> {
  return db.transaction().execute(async (transaction) => {
    const [device] = await loadDevices(transaction, selectDevices(transaction).where('id', '=', deviceId).forUpdate());
    if (!device) return [];
    const storedNotices = await findNotices(
      transaction,
      device.reminders.map(({ id }) => id),
    );

    // Nothing is awaited between evaluating and serializing, so that both read the same board.
    const now = clock.now();
    const outdated = listOpenTargets([device]).filter((target) => isStatusOutdated(board, target, now));
    const changes = evaluateReminders(board, outdated, now);
    const notices = [...storedNotices, ...changes.notices];
    const reminders = device.reminders.map((reminder) => serializeReminder(board, { device, reminder, notices }, now));

    await saveChanges(transaction, changes, now);
    return reminders.sort((a, b) => epochMs(a.scheduledDepart) - epochMs(b.scheduledDepart));
  });
}

function runWithDeviceLock(
  db: ReminderDatabase,
  deviceId: string,
  operation: (transaction: ReminderDatabase) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await selectDevices(transaction).where('id', '=', deviceId).forUpdate().execute();
    await operation(transaction);
  });
}

/** Also deletes the reminder's notices. The device's push count is kept. */
export function deleteReminder({ db }: ReminderContext, deviceId: string, id: string): Promise<void> {
  return runWithDeviceLock(db, deviceId, async (transaction) => {
    const reminders = await findReminders(transaction, [deviceId]);
    if (!reminders.some((reminder) => reminder.id === id)) throw createRefusal('not_found');
    await transaction.deleteFrom('reminders').where('id', '=', id).execute();
  });
}

/** Deletes every row that the server holds for the device. */
export function eraseDevice({ db }: ReminderContext, deviceId: string): Promise<void> {
  return runWithDeviceLock(db, deviceId, async (transaction) => {
    await transaction.deleteFrom('reminders').where('device_id', '=', deviceId).execute();
    await transaction.deleteFrom('devices').where('id', '=', deviceId).execute();
  });
}
