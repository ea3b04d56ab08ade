import { epochMs, getDepartureTime, type Notice, type Reminder } from '@dockward/core';
import { shallow } from 'zustand/shallow';

import { createCorrection } from './correction';
import { createSerialQueue } from '../../lib/serialQueue';
import type { Services } from '../../services/services';
import { type MirroredNotice, useRemindersStore, useReminderSyncStore } from '../../store/reminders';

/** iOS rejects a trigger time that has just passed and Android drops it, so a time this close counts as now. */
const DUE_MARGIN_MS = 3_000;

/** A notification still scheduled this long after its time has been deferred by the system. */
const OVERDUE_AFTER_MS = 10_000;

type MirrorServices = Pick<Services, 'notifications' | 'clock'>;

interface ActiveNotice {
  reminder: Reminder;
  notice: Notice;
}

const enqueueTask = createSerialQueue();

function listActiveNotices(now: Date): ActiveNotice[] {
  return useRemindersStore
    .getState()
    .reminders.filter((reminder) => reminder.pushToken === null && now <= getDepartureTime(reminder))
    .flatMap((reminder) => reminder.notices.map((notice) => ({ reminder, notice })))
    .filter(({ notice }) => notice.status !== 'obsolete');
}

function createEntry({ id, obstacle, leaveEarlyAt }: Reminder, fireAtMs: number, leaveBy: string): MirroredNotice {
  return { reminderId: id, fireAtMs, leaveBy, obstacle, hasLeaveEarly: leaveEarlyAt !== null };
}

function setMirroredNotice(noticeId: string, entry: MirroredNotice | null): void {
  useRemindersStore.setState(({ mirroredNotices: { [noticeId]: _previous, ...others } }) => ({
    mirroredNotices: entry ? { ...others, [noticeId]: entry } : others,
  }));
}

async function removeNotice(
  { notifications, clock }: MirrorServices,
  noticeId: string,
  entry: MirroredNotice,
): Promise<void> {
  // A fired notice stays recorded for as long as its reminder exists, so that it can never fire again.
  const hasFired = entry.fireAtMs <= clock.now().getTime();
  if (hasFired && useRemindersStore.getState().reminders.some(({ id }) => id === entry.reminderId)) {
    if (!(await notifications.listScheduledIds()).includes(noticeId)) return;
  }
  await notifications.removeNotification(noticeId);
  setMirroredNotice(noticeId, null);
}

async function submitNotice(
  { notifications, clock }: MirrorServices,
  { reminder, notice }: ActiveNotice,
): Promise<void> {
  const nowMs = clock.now().getTime();
  const previousEntry = useRemindersStore.getState().mirroredNotices[notice.id];
  const previousFireAtMs = previousEntry?.fireAtMs ?? Infinity;
  const isOverdue =
    previousFireAtMs < nowMs - OVERDUE_AFTER_MS && (await notifications.listScheduledIds()).includes(notice.id);
  if (previousFireAtMs <= nowMs + DUE_MARGIN_MS && !isOverdue) return;

  const notification = { id: notice.id, title: notice.title, body: notice.body, sailingId: reminder.sailingId };
  const isDue = notice.status === 'issued' || epochMs(notice.dueAt) <= nowMs + DUE_MARGIN_MS;
  if (isDue) {
    if (previousFireAtMs !== Infinity) await notifications.removeNotification(notice.id);
    await notifications.presentNotification(notification);
  } else {
    // Repeated even when nothing changed: Android discards alarms on a force stop, and makes an alarm exact
    // only if that is allowed at the time it is set.
    await notifications.scheduleNotification(notification, new Date(notice.dueAt));
  }
  const leaveBy = notice.status === 'issued' ? reminder.lastLeaveBy : reminder.leaveBy;
  const entry = createEntry(reminder, isDue ? nowMs : epochMs(notice.dueAt), leaveBy);
  if (!shallow(entry, previousEntry)) setMirroredNotice(notice.id, entry);
}

async function presentCorrection({ notifications, clock }: MirrorServices, reminder: Reminder): Promise<void> {
  const now = clock.now();
  const correction = createCorrection(reminder, useRemindersStore.getState().mirroredNotices, now);
  if (!correction) return;

  await notifications.presentNotification(correction);
  setMirroredNotice(correction.id, createEntry(reminder, now.getTime(), reminder.leaveBy));
}

/**
 * Makes the operating system's schedule match the notices of the stored reminders that have no push token.
 * Needs no network. Never rejects: a failure sets `hasScheduleError`, and the next call retries.
 */
export function updateMirror(services: MirrorServices): Promise<void> {
  return enqueueTask(async () => {
    let hasScheduleError = false;
    const recordError = () => (hasScheduleError = true);

    const activeNotices = listActiveNotices(services.clock.now());
    for (const [noticeId, entry] of Object.entries(useRemindersStore.getState().mirroredNotices)) {
      const isActive = activeNotices.some(({ notice }) => notice.id === noticeId);
      if (!isActive) await removeNotice(services, noticeId, entry).catch(recordError);
    }
    for (const activeNotice of activeNotices) await submitNotice(services, activeNotice).catch(recordError);
    for (const reminder of useRemindersStore.getState().reminders) {
      await presentCorrection(services, reminder).catch(recordError);
    }
    useReminderSyncStore.setState({ hasScheduleError });
  });
}
