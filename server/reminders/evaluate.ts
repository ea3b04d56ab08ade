import { isDeepStrictEqual } from 'node:util';

import {
  advanceReminder,
  type DeviceUsage,
  epochMs,
  evaluateTrip,
  evaluateUnknownSailing,
  findOldestStaleTime,
  formatNotice,
  getPollTimes,
  hasOlderPoll,
  hasReminderEnded,
  isAwaitingDelay,
  isCancellationNotice,
  isLiveState,
  isPushReserved,
  type NoticeEvent,
  parseSailingId,
  type ReminderTransition,
  type Sailing,
  type SailingKey,
  type SailingsReply,
  shiftDate,
  type Travel,
  type TravelMode,
  type TripEstimate,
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
  /** Null when no lookup was made. */
  travel: Travel | null;
}

export function listOpenTargets(devices: DeviceRecord[]): EvaluationTarget[] {
  return devices.flatMap((device) =>
    device.reminders.filter(({ endedAt }) => !endedAt).map((reminder) => ({ device, reminder, travel: null })),
  );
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

function getSources(board: SailingBoard, sailing: Sailing): SailingsReply['sources'] | undefined {
  return board.getDay(sailing.routeId, serviceDate(sailing.scheduledDepart))?.sources;
}

/** The time of the oldest input to the reminder's estimate, if that is stale at `now`. */
export function findStaleTime(
  board: SailingBoard,
  { sailingId, mode }: ReminderRecord,
  estimate: TripEstimate,
  now: Date,
): Date | null {
  const sailing = board.getSailing(sailingId);
  const sources = sailing && getSources(board, sailing);
  const countedAt = mode === 'drive' && !estimate.timeOnly ? sailing?.spacesUpdatedAt : null;
  return findOldestStaleTime(
    [estimate.lookupFailedAt, sources?.vessels.fetchedAt, sources?.bulletins.fetchedAt, countedAt],
    now,
  );
}

export function createNotice(board: SailingBoard, reminder: ReminderRecord, event: NoticeEvent): NoticeRecord {
  const key = parseSailingId(reminder.sailingId);
  if (!key) throw new Error(`Reminder ${reminder.id} has an invalid sailingId: ${reminder.sailingId}`);
  const text = formatNotice(event, {
    direction: key.direction,
    language: reminder.language,
    hour12: reminder.hour12,
    zone: pacificZone(event.at),
    staleSince: findStaleTime(board, reminder, event.estimate, event.at),
    nextSailingAt: isCancellationNotice(event.kind) ? findNextSailingTime(board, key, reminder.mode, event.at) : null,
  });
  return { reminderId: reminder.id, kind: event.kind, sequence: event.sequence, issuedAt: event.at, ...text };
}

function evaluateTarget(board: SailingBoard, { reminder, travel }: EvaluationTarget, now: Date): TripEvaluation {
  const { mode, bufferMin, status } = reminder;
  const sailing = board.getSailing(reminder.sailingId);
  if (!sailing) return evaluateUnknownSailing(status.estimate, now);

  const evaluation = evaluateTrip(status.estimate, { sailing, mode, bufferMin }, travel, now);
  const hasCancellationChanged = sailing.cancelled !== (status.state === 'cancelled');
  const sources = hasCancellationChanged && getSources(board, sailing);
  if (!sources) return evaluation;

  // Around a restart or a deploy, this board can be behind that of the process which wrote the status.
  const pollTimes = getPollTimes(sources);
  if (hasOlderPoll(pollTimes, status.cancellationPollTimes))
    return { estimate: status.estimate, sailingState: 'unknown' };
  return { ...evaluation, cancellationPollTimes: pollTimes };
}

/** Computes a reminder's transition at `now` from the board's current sailing, without applying it. */
export function computeTransition(board: SailingBoard, target: EvaluationTarget, now: Date): ReminderTransition {
  const { device, reminder } = target;
  return advanceReminder(reminder, evaluateTarget(board, target, now), getDeviceUsage(device, reminder.id, now), now);
}

/** Whether evaluating `target` at `now` would change its state or its leave-by. */
export function isStatusOutdated(board: SailingBoard, target: EvaluationTarget, now: Date): boolean {
  const stored = target.reminder.status;
  const { state, estimate } = computeTransition(board, target, now).status;
  return state !== stored.state || estimate.leaveBy !== stored.estimate.leaveBy;
}

/** Advances each target to `now`, updating its records in place, and returns the writes that persist the result. */
export function evaluateReminders(board: SailingBoard, targets: EvaluationTarget[], now: Date): ChangeSet {
  const changes: ChangeSet = { devices: new Set(), reminders: [], notices: [] };
  for (const target of targets) {
    const { device, reminder } = target;
    const { status, events } = computeTransition(board, target, now);
    const hasEnded =
      hasReminderEnded(status, now) && !isAwaitingDelay(status, board.getSailing(reminder.sailingId), now);
    if (!hasEnded && isDeepStrictEqual(status, reminder.status)) continue;

    // The transit line locates the rider, so it is erased together with the origin.
    reminder.status = hasEnded ? { ...status, estimate: { ...status.estimate, connection: null } } : status;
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
