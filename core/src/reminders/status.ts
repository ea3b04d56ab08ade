import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';

import { getDepartureTime, type TripEstimate } from './estimate';
import type { PollTimes } from './pollTimes';
import { isLiveState, type NoticeKind, type ReminderState } from '../model/reminders';
import type { Sailing } from '../model/sailings';
import { MAX_DELAY_MIN } from '../rules/delay';
import { getSailingStatus } from '../rules/departure';
import { epochMs } from '../time';

/** The fields of an estimate that "Window changed" compares. */
export type ReportedWindow = Pick<TripEstimate, 'leaveBy' | 'delayMin' | 'cutoffMin' | 'travelMin' | 'obstacle'>;

/** Identifies a notice within its reminder. `sequence` increases from 1 for each kind. */
export interface NoticeKey {
  kind: NoticeKind;
  sequence: number;
}

/** The evolving part of a reminder, in JSON-serialisable form. */
export interface ReminderStatus {
  state: ReminderState;
  estimate: TripEstimate;
  /** What the rider was last told, at arming or in a notice. */
  reported: ReportedWindow;
  /** Whether "Leave early" or "Time to leave" has carried a leave-early time. */
  leaveEarlyReported: boolean;
  /** The sequence number of the current trip's "Time to leave", whether issued or owed. */
  timeToLeaveSequence: number;
  /** The polls that showed the latest cancellation or reversal. Null before the first. */
  cancellationPollTimes: PollTimes | null;
  /** For each notice that the daily limit refused in the latest evaluation, when that limit resets. */
  deferredUntil: Partial<Record<NoticeKind, string>>;
  /** Issued notices, oldest first. */
  history: (NoticeKey & { at: string })[];
}

export function getReportedWindow({ leaveBy, delayMin, cutoffMin, travelMin, obstacle }: TripEstimate): ReportedWindow {
  return { leaveBy, delayMin, cutoffMin, travelMin, obstacle };
}

export function createReminderStatus(estimate: TripEstimate): ReminderStatus {
  return {
    state: 'armed',
    estimate,
    reported: getReportedWindow(estimate),
    leaveEarlyReported: false,
    timeToLeaveSequence: 1,
    cancellationPollTimes: null,
    deferredUntil: {},
    history: [],
  };
}

export function countNotices({ history }: ReminderStatus, kind: NoticeKind): number {
  return history.filter((notice) => notice.kind === kind).length;
}

export function hasIssuedTimeToLeave({ history, timeToLeaveSequence }: ReminderStatus): boolean {
  return history.some(({ kind, sequence }) => kind === 'timeToLeave' && sequence === timeToLeaveSequence);
}

/**
 * Owes a new "Time to leave" for the different trip in `status.estimate`, if its due time is ahead. The sequence
 * advances even when the previous notice was not issued, because the phone may have fired it from its own schedule.
 */
export function rearmForNewTrip(status: ReminderStatus, leadMin: number, now: Date): ReminderStatus {
  if (subMinutes(status.estimate.leaveBy, leadMin) <= now) return status;
  return {
    ...status,
    state: isLiveState(status.state) ? 'armed' : status.state,
    leaveEarlyReported: countNotices(status, 'leaveEarly') > 0,
    timeToLeaveSequence: status.timeToLeaveSequence + 1,
  };
}

/** When "Time to leave" is due, or null when it is not owed. */
export function getTimeToLeaveDue(status: ReminderStatus, leadMin: number): Date | null {
  const isOwed = isLiveState(status.state) && !hasIssuedTimeToLeave(status);
  return isOwed ? subMinutes(status.estimate.leaveBy, leadMin) : null;
}

/** When "Leave early" is due, or null when it is not owed. */
export function getLeaveEarlyDue(status: ReminderStatus, leadMin: number): Date | null {
  const { leaveEarly } = status.estimate;
  const isOwed = isLiveState(status.state) && !status.leaveEarlyReported;
  return isOwed && leaveEarly ? subMinutes(leaveEarly.at, leadMin) : null;
}

function hasExpiredWithoutAlert(status: ReminderStatus): boolean {
  return status.state === 'expired' && !hasIssuedTimeToLeave(status);
}

/** Whether a delay could yet re-arm an expired reminder that never issued "Time to leave". It must stay open. */
export function isAwaitingDelay(status: ReminderStatus, sailing: Sailing | undefined, now: Date): boolean {
  return hasExpiredWithoutAlert(status) && sailing !== undefined && getSailingStatus(sailing, now) !== 'departed';
}

function applyDeferral(dueAt: Date | null, deferredUntil: string | undefined): Date | null {
  return dueAt && deferredUntil ? max([dueAt, deferredUntil]) : dueAt;
}

/** The earliest time at which the clock alone changes `status`: a notice becomes due or the sailing leaves. */
export function getNextDueTime(status: ReminderStatus, leadMin: number): Date {
  const { scheduledDepart, delayMin } = status.estimate;
  if (hasExpiredWithoutAlert(status)) return addMinutes(scheduledDepart, Math.max(delayMin, MAX_DELAY_MIN));

  const { leaveEarly, timeToLeave } = status.deferredUntil;
  const times = [
    // A due "Time to leave" carries the leave-early time, so its deferral covers both.
    applyDeferral(getLeaveEarlyDue(status, leadMin), leaveEarly ?? timeToLeave),
    applyDeferral(getTimeToLeaveDue(status, leadMin), timeToLeave),
    getDepartureTime(status.estimate),
  ];
  return new Date(Math.min(...times.map((time) => time?.getTime() ?? Infinity)));
}

/** True after the effective departure. Until then a cancellation or a reported departure can be reversed. */
export function hasReminderEnded(status: ReminderStatus, now: Date): boolean {
  return now > getDepartureTime(status.estimate);
}

const SUPERSEDED_BY: Record<NoticeKind, NoticeKind[]> = {
  timeToLeave: [],
  windowChanged: ['windowChanged', 'timeToLeave', 'restored'],
  leaveEarly: ['timeToLeave'],
  cancelled: ['restored'],
  restored: ['restored'],
  cancelledAgain: ['restored'],
};

export function isCancellationNotice(kind: NoticeKind | undefined): boolean {
  return kind === 'cancelled' || kind === 'cancelledAgain';
}

/** Whether an issued notice that has not reached the rider should still be delivered at `now`. */
export function isNoticeRelevant(
  status: ReminderStatus,
  { kind, sequence, issuedAt }: NoticeKey & { issuedAt: Date },
  now: Date,
): boolean {
  if (status.state === 'expired' || hasReminderEnded(status, now)) return false;
  if (kind === 'timeToLeave' && sequence !== status.timeToLeaveSequence) return false;
  if (isCancellationNotice(kind) !== (status.state === 'cancelled')) return false;
  return !status.history.some(
    (later) => epochMs(later.at) > issuedAt.getTime() && SUPERSEDED_BY[kind].includes(later.kind),
  );
}
