import {
  epochMs,
  getDepartureTime,
  isLiveState,
  type Notice,
  parseSailingId,
  type Point,
  type Reminder,
  type SailingKey,
  shiftDate,
} from '@dockward/core';

import type { MirroredNotice } from '../../store/reminders';

export function getReminderOrigin({ originLat, originLon }: Reminder): Point | null {
  return originLat === null || originLon === null ? null : { lat: originLat, lon: originLon };
}

export function getSailingKey({ sailingId }: Reminder): SailingKey {
  const key = parseSailingId(sailingId);
  if (!key) throw new RangeError(`Invalid sailingId: ${sailingId}`);
  return key;
}

/** Whether the latest "Time to leave" has been issued. A change of trip can add an upcoming one after an issued one. */
export function hasAlerted({ notices }: Pick<Reminder, 'notices'>): boolean {
  const latestNotice = notices.filter(({ kind }) => kind === 'timeToLeave').at(-1);
  return latestNotice !== undefined && latestNotice.status !== 'upcoming';
}

/**
 * Applies what the server's copy may lack: expiry while offline, and notices that the phone has fired.
 * The server can still list a fired notice as upcoming, if its time moved while the app was closed.
 */
export function getCurrentReminder(
  reminder: Reminder,
  mirroredNotices: Record<string, MirroredNotice>,
  now: Date,
): Reminder {
  const notices = reminder.notices.map((notice): Notice => {
    const hasFired = (mirroredNotices[notice.id]?.fireAtMs ?? Infinity) <= now.getTime();
    return hasFired && notice.status === 'upcoming' ? { ...notice, status: 'issued' } : notice;
  });

  let { state } = reminder;
  if (state === 'armed' && hasAlerted({ notices })) state = 'notified';
  if (isLiveState(state) && now > getDepartureTime(reminder)) state = 'expired';
  return { ...reminder, state, notices };
}

/** The service date on which the same trip can next be made: `today` if its leave-by is still ahead, else tomorrow. */
export function getRepeatDate(reminder: Reminder, today: string, now: Date): string {
  const { date } = getSailingKey(reminder);
  const leaveByTodayMs = epochMs(reminder.leaveBy) + epochMs(today) - epochMs(date);
  return date < today && leaveByTodayMs > now.getTime() ? today : shiftDate(today, 1);
}

/** True once the boat has left or, if it was cancelled, would have. */
export function isPast(reminder: Reminder, now: Date): boolean {
  return reminder.state === 'expired' || now > getDepartureTime(reminder);
}
