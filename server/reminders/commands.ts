import { randomUUID } from 'node:crypto';

import {
  coarsen,
  countSparePushes,
  createEstimate,
  createReminderStatus,
  DEFAULT_BUFFER_MIN,
  effectiveDeparture,
  epochMs,
  getReportedWindow,
  isLiveState,
  isPushReserved,
  MAX_LIVE_REMINDERS,
  MAX_PUSHES_PER_DAY,
  parseSailingId,
  planningDates,
  planTrip,
  type Point,
  Refusal,
  type Reminder,
  type ReminderPatch,
  type ReminderRequest,
  type Sailing,
  getSailingStatus,
  type TravelMode,
  type TripEstimate,
} from '@dockward/core';

import { evaluateReminders, getDeviceUsage, isStatusOutdated, listOpenTargets } from './evaluate';
import type { DeviceRecord, ReminderContext, ReminderDatabase, ReminderRecord, ReminderSettings } from './records';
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
import { TIMED_OUT, waitWithTimeout } from './timeout';
import { fetchTravel, LOOKUP_TIMEOUT_MS } from './travel';
import { serviceDate } from '../pacific';
import type { SailingBoard } from '../sailings';

const REFUSAL_MESSAGES = {
  not_found: 'No such reminder.',
  unknown_sailing: 'No such sailing.',
  sailing_cancelled: 'That sailing is cancelled.',
  sailing_departed: 'That sailing has left, or its departure time has passed.',
  no_cars: 'That sailing takes no cars.',
  no_connection: 'No connection reaches the terminal in time.',
  too_many_reminders: `A device can have ${MAX_LIVE_REMINDERS} live reminders. Delete one first.`,
  too_many_pushes: `The device's ${MAX_PUSHES_PER_DAY} notifications for this service day are used or reserved.`,
};

function createRefusal(code: keyof typeof REFUSAL_MESSAGES): Refusal {
  return new Refusal(code, REFUSAL_MESSAGES[code]);
}

function getArmableSailing(board: SailingBoard, sailingId: string, mode: TravelMode, now: Date): Sailing {
  const sailing = board.getSailing(sailingId);
  if (!sailing) {
    const key = parseSailingId(sailingId);
    const isTimetableMissing =
      key && planningDates(serviceDate(now)).includes(key.date) && !board.getDay(key.direction.routeId, key.date);
    if (isTimetableMissing)
      throw new Refusal('unavailable', 'The timetable for that day has not loaded. Try again shortly.');
    throw createRefusal('unknown_sailing');
  }
  const status = getSailingStatus(sailing, now);
  if (status === 'cancelled') throw createRefusal('sailing_cancelled');
  if (status === 'departed' || now > effectiveDeparture(sailing)) throw createRefusal('sailing_departed');
  if (mode === 'drive' && !sailing.takesCars) throw createRefusal('no_cars');
  return sailing;
}

/** Plans the trip on a fresh travel lookup, or rejects with the reason that it cannot be planned. */
async function fetchEstimate(
  context: ReminderContext,
  sailingId: string,
  settings: ReminderSettings & { origin: Point },
): Promise<TripEstimate> {
  const { mode, bufferMin } = settings;
  const now = context.clock.now();
  const sailing = getArmableSailing(context.board, sailingId, mode, now);
  const travel = await waitWithTimeout(fetchTravel(context, sailing, settings, now), LOOKUP_TIMEOUT_MS);
  if (travel === TIMED_OUT) throw new Refusal('unavailable', 'The travel time lookup timed out. Try again shortly.');

  const plan = planTrip({ sailing, mode, travel, bufferMin }, now);
  if (plan.state !== 'planned') throw createRefusal('no_connection');
  return createEstimate({ sailing, mode }, plan);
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
  const estimate = await fetchEstimate(context, sailingId, settings);

  const newId = randomUUID();
  const reminder = await saveReminder(context, deviceId, (reminders, now) => {
    const status = createReminderStatus(estimate);
    const existing = reminders.find((candidate) => candidate.sailingId === sailingId);
    if (!existing) return { ...settings, id: newId, deviceId, sailingId, createdAt: now, status, endedAt: null };

    // The delivery path is fixed at first arming: a token can be replaced, but neither added nor removed.
    const keptToken = existing.pushToken && (settings.pushToken ?? existing.pushToken);
    return {
      ...existing,
      ...settings,
      pushToken: existing.endedAt ? settings.pushToken : keptToken,
      status: { ...existing.status, estimate, reported: status.reported },
      endedAt: null,
    };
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
  const isRiderEdit = 'placeId' in fields || 'bufferMin' in fields || 'transitOption' in fields;

  const edited = { ...getLiveReminder(await findReminders(context.db, [deviceId]), id), ...changes };
  const estimate = hasOrigin || isRiderEdit ? await fetchEstimate(context, edited.sailingId, edited) : null;

  return saveReminder(context, deviceId, (reminders) => {
    const reminder = { ...getLiveReminder(reminders, id), ...changes };
    if (!estimate) return reminder;
    const reported = isRiderEdit ? getReportedWindow(estimate) : reminder.status.reported;
    return { ...reminder, status: { ...reminder.status, estimate, reported } };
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
