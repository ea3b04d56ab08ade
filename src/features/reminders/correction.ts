import {
  bandOf,
  epochMs,
  isLiveState,
  minutesBetween,
  offsetOf,
  type Reminder,
  WINDOW_SHIFT_MIN,
} from '@dockward/core';

import { getCurrentReminder, getSailingKey, hasAlerted } from './reminderFields';
import { formatSailingTime } from './reminderText';
import { createI18n, type I18n } from '../../i18n/i18n';
import type { LocalNotification } from '../../services/notifications';
import type { MirroredNotice } from '../../store/reminders';
import { formatLeaveEarly, isDue } from '../odds/planText';
import { describeDirection } from '../sailings/sailingText';

/** Oldest first. */
function listFiredNotices(reminderId: string, entries: MirroredNotice[], now: Date): MirroredNotice[] {
  return entries
    .filter((entry) => entry.reminderId === reminderId && entry.fireAtMs <= now.getTime())
    .sort((a, b) => a.fireAtMs - b.fireAtMs);
}

function hasUnreportedChange(reminder: Reminder, reported: MirroredNotice): boolean {
  if (reminder.obstacle) return reminder.obstacle !== reported.obstacle;

  // The server issues "Window changed" itself for a shift from `lastLeaveBy`.
  const isKnownToServer = epochMs(reported.leaveBy) <= epochMs(reminder.lastLeaveBy);
  return !isKnownToServer && minutesBetween(reminder.leaveBy, reported.leaveBy) >= WINDOW_SHIFT_MIN;
}

function hasUnreportedLeaveEarly({ leaveEarlyAt, notices }: Reminder, firedNotices: MirroredNotice[]): boolean {
  const isScheduled = notices.some(({ kind, status }) => kind === 'leaveEarly' && status === 'upcoming');
  return leaveEarlyAt !== null && !isScheduled && !firedNotices.some(({ hasLeaveEarly }) => hasLeaveEarly);
}

function formatOdds(i18n: I18n, { leaveEarlyAt, percent, timeOnly }: Reminder, now: Date): string {
  const sentences = [
    `${percent}% ${i18n.t(`odds.band.${bandOf(percent)}`)}`,
    timeOnly && i18n.t('odds.timeOnlyShort'),
    leaveEarlyAt && formatLeaveEarly(i18n, new Date(leaveEarlyAt), now),
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}

function formatChange(i18n: I18n, reminder: Reminder, reported: MirroredNotice, now: Date): string {
  const { t, formatTime } = i18n;
  const { leaveBy, obstacle } = reminder;
  if (obstacle) return t(obstacle === 'noCars' ? 'common.errors.no_cars' : 'common.errors.no_connection');

  const key = isDue(new Date(leaveBy), now) ? 'reminders.correction.leaveNow' : 'reminders.correction.leaveBy';
  const times = { time: formatTime(leaveBy), previousTime: formatTime(reported.leaveBy) };
  return `${t(key, times)}. ${formatOdds(i18n, reminder, now)}`;
}

/**
 * A scheduled "Time to leave" fires with the text of the last sync, but the server counts its current text as delivered.
 * Returns the notification that corrects it, or null if the rider loses nothing by following the fired text.
 */
export function createCorrection(
  storedReminder: Reminder,
  mirroredNotices: Record<string, MirroredNotice>,
  now: Date,
): LocalNotification | null {
  const reminder = getCurrentReminder(storedReminder, mirroredNotices, now);
  if (!isLiveState(reminder.state) || !hasAlerted(reminder)) return null;

  const firedNotices = listFiredNotices(reminder.id, Object.values(mirroredNotices), now);
  const reported = firedNotices.at(-1);
  if (!reported || isDue(new Date(reported.leaveBy), now)) return null;

  const hasChanged = hasUnreportedChange(reminder, reported);
  if (!hasChanged && !hasUnreportedLeaveEarly(reminder, firedNotices)) return null;

  const i18n = createI18n(reminder.language, reminder.hour12, { offsetMin: offsetOf(reminder.leaveBy), change: null });
  const sailingTime = formatSailingTime(i18n, reminder.scheduledDepart);
  const direction = describeDirection(i18n, getSailingKey(reminder).direction);
  const detail = hasChanged ? formatChange(i18n, reminder, reported, now) : formatOdds(i18n, reminder, now);
  return {
    id: `${reminder.id}:correction`,
    sailingId: reminder.sailingId,
    title: i18n.t(hasChanged ? 'reminders.correction.title' : 'reminders.correction.earlyTitle'),
    body: `${sailingTime} ${direction}: ${detail}`,
  };
}
