import { isDeepStrictEqual } from 'node:util';

import {
  advanceReminder,
  type DeviceUsage,
  epochMs,
  evaluateTrip,
  formatNotice,
  hasReminderEnded,
  isCancellationNotice,
  isLiveState,
  isPushReserved,
  type NoticeEvent,
  parseSailingId,
  type ReminderTransition,
  type SailingKey,
  shiftDate,
  type Travel,
  type TravelMode,
  type TripEvaluation,
} from '@dockward/core';
import { LRUCache } from 'lru-cache';

import type { DeviceRecord, NoticeRecord, ReminderRecord } from './records';
import type { ChangeSet } from './repository';
import { pacificZone, serviceDate, serviceDayStart } from '../pacific';
import type { SailingBoard } from '../sailings';

export interface EvaluationTarget {
  device: DeviceRecord;
  reminder: ReminderRecord;
  /** Null to use the reminder's last known travel time. */
  travel: Travel | null;
}

// A whole batch is evaluated at one instant.
const serviceDayByTime = new LRUCache<number, { date: string; end: Date }>({
  max: 8,
  memoMethod(time) {
    const date = serviceDate(new Date(time));
    return { date, end: serviceDayStart(shiftDate(date, 1)) };
  },
});

export function getDeviceUsage(device: DeviceRecord, reminderId: string, now: Date): DeviceUsage {
  const { date, end } = serviceDayByTime.memo(now.getTime());
  const others = device.reminders.filter(({ id, status }) => id !== reminderId && isLiveState(status.state));
  return {
    pushCount: device.pushDate < date ? 0 : device.pushCount,
    otherReservedCount: others.filter(({ status, leadMin }) => isPushReserved(status, leadMin, end)).length,
    otherLiveCount: others.length,
    serviceDayEnd: end,
  };
}

function addPushCount(device: DeviceRecord, count: number, now: Date): void {
  const { date } = serviceDayByTime.memo(now.getTime());
  if (device.pushDate < date) {
    device.pushDate = date;
    device.pushCount = 0;
  }
  device.pushCount += count;
}

function findNextSailingTime(board: SailingBoard, key: SailingKey, mode: TravelMode, now: Date): string | null {
  const { date, direction, scheduledDepart } = key;
  const earliestMs = Math.max(scheduledDepart.getTime(), now.getTime());
  const nextSailing = board
    .getDay(direction.routeId, date)
    ?.sailings.find(
      (sailing) =>
        sailing.departTerminalId === direction.from.id &&
        sailing.arriveTerminalId === direction.to.id &&
        !sailing.cancelled &&
        !sailing.departed &&
        (sailing.takesCars || mode === 'transit') &&
        epochMs(sailing.scheduledDepart) > earliestMs,
    );
  return nextSailing?.scheduledDepart ?? null;
}

export function createNotice(board: SailingBoard, reminder: ReminderRecord, event: NoticeEvent): NoticeRecord {
  const key = parseSailingId(reminder.sailingId);
  if (!key) throw new Error(`Reminder ${reminder.id} has an invalid sailingId: ${reminder.sailingId}`);
  const text = formatNotice(event, {
    direction: key.direction,
    language: reminder.language,
    hour12: reminder.hour12,
    zone: pacificZone(event.at),
    nextSailingAt: isCancellationNotice(event.kind) ? findNextSailingTime(board, key, reminder.mode, event.at) : null,
  });
  return { reminderId: reminder.id, kind: event.kind, sequence: event.sequence, issuedAt: event.at, ...text };
}

/** Computes a reminder's transition at `now` from the board's current sailing, without applying it. */
export function computeTransition(board: SailingBoard, target: EvaluationTarget, now: Date): ReminderTransition {
  const { device, reminder, travel } = target;
  const { mode, bufferMin, status } = reminder;
  const sailing = board.getSailing(reminder.sailingId);
  const evaluation: TripEvaluation = sailing
    ? evaluateTrip(status.estimate, { sailing, mode, bufferMin }, travel, now)
    : { estimate: status.estimate, sailingState: 'unknown' };
  return advanceReminder(reminder, evaluation, getDeviceUsage(device, reminder.id, now), now);
}

/** Advances each target to `now`, updating its records in place, and returns the writes that persist the result. */
export function evaluateReminders(board: SailingBoard, targets: EvaluationTarget[], now: Date): ChangeSet {
  const changes: ChangeSet = { devices: new Set(), reminders: [], notices: [] };
  for (const target of targets) {
    const { device, reminder } = target;
    const { status, events } = computeTransition(board, target, now);
    const hasEnded = hasReminderEnded(status, now);
    if (!hasEnded && isDeepStrictEqual(status, reminder.status)) continue;

    reminder.status = status;
    reminder.endedAt = hasEnded ? now : null;
    changes.reminders.push(reminder);
    if (events.length === 0) continue;

    addPushCount(device, events.length, now);
    changes.devices.add(device);
    const isPush = reminder.pushToken !== null;
    changes.notices.push(...events.map((event) => ({ ...createNotice(board, reminder, event), isPush })));
  }
  return changes;
}
