import { getLeaveEarlyDue, getTimeToLeaveDue, isNoticeRelevant, type Notice, type Reminder } from '@dockward/core';
import { max } from 'date-fns/max';

import { computeTransition, createNotice, findStaleTime } from './evaluate';
import { compareNotices, type DeviceRecord, formatNoticeId, type NoticeRecord, type ReminderRecord } from './records';
import { pacificIso } from '../pacific';
import type { SailingBoard } from '../sailings';

const TIMED_NOTICES = [
  ['leaveEarly', getLeaveEarlyDue],
  ['timeToLeave', getTimeToLeaveDue],
] as const;

/** The notices that the clock alone will cause, worded as they would be if no input changed until then. */
function projectNotices(
  board: SailingBoard,
  device: DeviceRecord,
  reminder: ReminderRecord,
  now: Date,
): NoticeRecord[] {
  return TIMED_NOTICES.flatMap(([kind, getDueTime]) => {
    const dueAt = getDueTime(reminder.status, reminder.leadMin);
    if (!dueAt) return [];
    const { events } = computeTransition(board, { device, reminder, travel: null }, max([dueAt, now]));
    return events.filter((event) => event.kind === kind).map((event) => createNotice(board, reminder, event));
  });
}

function serializeNotice(notice: NoticeRecord, status: Notice['status']): Notice {
  const { kind, issuedAt, title, body } = notice;
  return { id: formatNoticeId(notice), kind, status, dueAt: pacificIso(issuedAt), title, body };
}

/** Builds the API form of a reminder. `notices` may include those of other reminders. */
export function serializeReminder(
  board: SailingBoard,
  { device, reminder, notices }: { device: DeviceRecord; reminder: ReminderRecord; notices: NoticeRecord[] },
  now: Date,
): Reminder {
  const { status } = reminder;
  const { estimate } = status;
  const staleSince = findStaleTime(board, reminder, estimate, now);
  const recordedNotices = notices
    .filter(({ reminderId }) => reminderId === reminder.id)
    .sort(compareNotices)
    .map((notice) => serializeNotice(notice, isNoticeRelevant(status, notice, now) ? 'issued' : 'obsolete'));
  const upcomingNotices = projectNotices(board, device, reminder, now).map((notice) =>
    serializeNotice(notice, 'upcoming'),
  );

  return {
    id: reminder.id,
    sailingId: reminder.sailingId,
    mode: reminder.mode,
    placeId: reminder.placeId,
    originLat: reminder.origin?.lat ?? null,
    originLon: reminder.origin?.lon ?? null,
    leadMin: reminder.leadMin,
    bufferMin: reminder.bufferMin,
    transitOptionId: reminder.transitOption?.id ?? null,
    language: reminder.language,
    hour12: reminder.hour12,
    pushToken: reminder.pushToken,
    state: status.state,
    createdAt: pacificIso(reminder.createdAt),
    lastLeaveBy: pacificIso(status.reported.leaveBy),
    leaveBy: pacificIso(estimate.leaveBy),
    leaveEarlyAt: estimate.leaveEarly && pacificIso(estimate.leaveEarly.at),
    scheduledDepart: estimate.scheduledDepart,
    delayMin: estimate.delayMin,
    percent: status.state === 'cancelled' ? 0 : estimate.percent,
    timeOnly: estimate.timeOnly,
    obstacle: estimate.obstacle,
    staleSince: staleSince && pacificIso(staleSince),
    notices: [...recordedNotices, ...upcomingNotices],
  };
}
