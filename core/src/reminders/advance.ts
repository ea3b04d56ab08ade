import type { TripEstimate, TripEvaluation } from './estimate';
import {
  countNotices,
  getLeaveEarlyDue,
  getReportedWindow,
  getTimeToLeaveDue,
  hasIssuedTimeToLeave,
  hasReminderEnded,
  isCancellationNotice,
  type NoticeKey,
  type ReminderStatus,
  type ReportedWindow,
} from './status';
import {
  isLiveState,
  MAX_LIVE_REMINDERS,
  MAX_PUSHES_PER_DAY,
  type NoticeKind,
  type ReminderState,
} from '../model/reminders';
import { minutesBetween } from '../time';

export const WINDOW_SHIFT_MIN = 5;
const WINDOW_NOTICE_INTERVAL_MIN = 10;

/** A device's use of its limits in the current service day, as seen from one of its reminders. */
export interface DeviceUsage {
  /** Notices issued for all of the device's reminders. */
  pushCount: number;
  /** "Time to leave" notices that the device's other reminders are owed before `serviceDayEnd`. */
  otherReservedCount: number;
  otherLiveCount: number;
  serviceDayEnd: Date;
}

/** A notice to record, with the data that its text needs. */
export interface NoticeEvent extends NoticeKey {
  at: Date;
  estimate: TripEstimate;
  /** The previously reported window, when `estimate` differs from it by enough to report. */
  changedFrom: ReportedWindow | null;
}

export interface ReminderTransition {
  status: ReminderStatus;
  events: NoticeEvent[];
}

/** Whether the reminder holds one of the pushes of the service day that ends at `serviceDayEnd`. */
export function isPushReserved(status: ReminderStatus, leadMin: number, serviceDayEnd: Date): boolean {
  const dueAt = getTimeToLeaveDue(status, leadMin);
  return dueAt !== null && dueAt < serviceDayEnd;
}

/** Pushes left after every reservation, including this reminder's. Negative when that one does not fit. */
export function countSparePushes(status: ReminderStatus, leadMin: number, usage: DeviceUsage): number {
  const reservedCount = usage.otherReservedCount + (isPushReserved(status, leadMin, usage.serviceDayEnd) ? 1 : 0);
  return MAX_PUSHES_PER_DAY - usage.pushCount - reservedCount;
}

function getNextState(
  status: ReminderStatus,
  leadMin: number,
  sailingState: TripEvaluation['sailingState'],
  usage: DeviceUsage,
  now: Date,
): ReminderState {
  if (sailingState === 'cancelled') return 'cancelled';
  if (sailingState === 'unknown' && !isLiveState(status.state)) return status.state;
  if (sailingState === 'departed' || hasReminderEnded(status, now)) return 'expired';
  if (isLiveState(status.state)) return status.state;

  // A cancellation or a reported departure was reversed. The reminder is re-armed once the device's limits allow.
  const state = hasIssuedTimeToLeave(status) ? 'notified' : 'armed';
  const isWithinLimits =
    usage.otherLiveCount < MAX_LIVE_REMINDERS && countSparePushes({ ...status, state }, leadMin, usage) >= 0;
  return isWithinLimits ? state : status.state;
}

function hasWindowChanged({ estimate, reported }: ReminderStatus, now: Date): boolean {
  const areBothPast = minutesBetween(estimate.leaveBy, now) >= 0 && minutesBetween(reported.leaveBy, now) >= 0;
  const shiftMin = Math.abs(minutesBetween(reported.leaveBy, estimate.leaveBy));
  return !areBothPast && (shiftMin >= WINDOW_SHIFT_MIN || estimate.obstacle !== reported.obstacle);
}

function isWindowNoticeThrottled({ history }: ReminderStatus, now: Date): boolean {
  return history.some(
    ({ kind, at }) =>
      (kind === 'windowChanged' || kind === 'cancelledAgain') && minutesBetween(at, now) < WINDOW_NOTICE_INTERVAL_MIN,
  );
}

function wasCancellationReported({ history }: ReminderStatus): boolean {
  return isCancellationNotice(history.at(-1)?.kind);
}

function isDue(dueAt: Date | null, now: Date): boolean {
  return dueAt !== null && dueAt <= now;
}

type NoticeCondition = (status: ReminderStatus, leadMin: number, now: Date) => boolean;

/** Checked in this order, each against the status that the preceding notices left. */
const NOTICE_CONDITIONS: [NoticeKind, NoticeCondition][] = [
  ['cancelled', (status) => status.state === 'cancelled' && countNotices(status, 'cancelled') === 0],
  // "Sailing cancelled" is issued at most once, so a second cancellation is reported as "Window changed".
  [
    'cancelledAgain',
    (status, _leadMin, now) =>
      status.state === 'cancelled' && !wasCancellationReported(status) && !isWindowNoticeThrottled(status, now),
  ],
  ['restored', (status) => isLiveState(status.state) && wasCancellationReported(status)],
  [
    'windowChanged',
    (status, _leadMin, now) =>
      isLiveState(status.state) && hasWindowChanged(status, now) && !isWindowNoticeThrottled(status, now),
  ],
  // When both are due, "Time to leave" carries the leave-early time.
  [
    'leaveEarly',
    (status, leadMin, now) =>
      isDue(getLeaveEarlyDue(status, leadMin), now) && !isDue(getTimeToLeaveDue(status, leadMin), now),
  ],
  ['timeToLeave', (status, leadMin, now) => isDue(getTimeToLeaveDue(status, leadMin), now)],
];

const STATE_AFTER_NOTICE: Partial<Record<NoticeKind, ReminderState>> = {
  windowChanged: 'changed',
  timeToLeave: 'notified',
};

function applyNotice(status: ReminderStatus, { kind, sequence, at, estimate }: NoticeEvent): ReminderStatus {
  const reportsLeaveEarly = (kind === 'leaveEarly' || kind === 'timeToLeave') && estimate.leaveEarly !== null;
  return {
    ...status,
    state: STATE_AFTER_NOTICE[kind] ?? status.state,
    reported: isCancellationNotice(kind) ? status.reported : getReportedWindow(estimate),
    leaveEarlyReported: status.leaveEarlyReported || reportsLeaveEarly,
    history: [...status.history, { kind, sequence, at: at.toISOString() }],
  };
}

/** The reminder state machine: returns the status at `now` and the notices that the transition issues. */
export function advanceReminder(
  reminder: { status: ReminderStatus; leadMin: number },
  evaluation: TripEvaluation,
  usage: DeviceUsage,
  now: Date,
): ReminderTransition {
  const { leadMin } = reminder;
  const { estimate, cancellationPollTimes = reminder.status.cancellationPollTimes } = evaluation;
  let status: ReminderStatus = { ...reminder.status, estimate, cancellationPollTimes, deferredUntil: {} };
  status.state = getNextState(status, leadMin, evaluation.sailingState, usage, now);

  const events: NoticeEvent[] = [];
  for (const [kind, isRequired] of NOTICE_CONDITIONS) {
    if (!isRequired(status, leadMin, now)) continue;
    const availableCount =
      kind === 'timeToLeave' ? MAX_PUSHES_PER_DAY - usage.pushCount : countSparePushes(status, leadMin, usage);
    if (availableCount <= events.length) {
      status.deferredUntil[kind] = usage.serviceDayEnd.toISOString();
      continue;
    }

    const event: NoticeEvent = {
      kind,
      sequence: kind === 'timeToLeave' ? status.timeToLeaveSequence : countNotices(status, kind) + 1,
      at: now,
      estimate: status.estimate,
      changedFrom: hasWindowChanged(status, now) ? status.reported : null,
    };
    events.push(event);
    status = applyNotice(status, event);
  }
  return { status, events };
}
