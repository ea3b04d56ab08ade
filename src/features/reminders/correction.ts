import { bandOf, epochMs, isLiveState, minutesBetween, offsetOf, type Reminder } from '@dockward/core';

import { getCurrentReminder, getSailingKey, hasAlerted } from './reminderFields';
import { formatSailingTime } from './reminderText';
import { createI18n, type I18n } from '../../i18n/i18n';
import type { LocalNotification } from '../../services/notifications';
import type { MirroredNotice } from '../../store/reminders';
import { formatLeaveEarly, isDue } from '../odds/planText';
import { describeDirection } from '../sailings/sailingText';

const MIN_CORRECTION_SHIFT_MIN = 5;

function findLastFired(reminderId: string, entries: MirroredNotice[], now: Date): MirroredNotice | undefined {
  return entries
    .filter((entry) => entry.reminderId === reminderId && entry.fireAtMs <= now.getTime())
    .sort((a, b) => a.fireAtMs - b.fireAtMs)
    .at(-1);
}

function needsCorrection(reminder: Reminder, reported: MirroredNotice, now: Date): boolean {
  if (!isLiveState(reminder.state) || !hasAlerted(reminder) || isDue(new Date(reported.leaveBy), now)) return false;
  if (reminder.obstacle) return reminder.obstacle !== reported.obstacle;

  // The server issues "Window changed" itself for a shift from `lastLeaveBy`.
  const isKnownToServer = epochMs(reported.leaveBy) <= epochMs(reminder.lastLeaveBy);
  return !isKnownToServer && minutesBetween(reminder.leaveBy, reported.leaveBy) >= MIN_CORRECTION_SHIFT_MIN;
}

function formatChange(i18n: I18n, reminder: Reminder, reported: MirroredNotice, now: Date): string {
  const { t, formatTime } = i18n;
  const { leaveBy, leaveEarlyAt, obstacle, percent, timeOnly } = reminder;
  if (obstacle) return t(obstacle === 'noCars' ? 'common.errors.no_cars' : 'common.errors.no_connection');

  const times = { time: formatTime(leaveBy), previousTime: formatTime(reported.leaveBy) };
  const sentences = [
    t(isDue(new Date(leaveBy), now) ? 'reminders.correction.leaveNow' : 'reminders.correction.leaveBy', times),
    `${percent}% ${t(`odds.band.${bandOf(percent)}`)}`,
    timeOnly && t('odds.timeOnlyShort'),
    leaveEarlyAt && formatLeaveEarly(i18n, new Date(leaveEarlyAt), now),
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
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
  const reported = findLastFired(reminder.id, Object.values(mirroredNotices), now);
  if (!reported || !needsCorrection(reminder, reported, now)) return null;

  const i18n = createI18n(reminder.language, reminder.hour12, { offsetMin: offsetOf(reminder.leaveBy), change: null });
  const sailingTime = formatSailingTime(i18n, reminder.scheduledDepart);
  const direction = describeDirection(i18n, getSailingKey(reminder).direction);
  return {
    id: `${reminder.id}:correction`,
    sailingId: reminder.sailingId,
    title: i18n.t('reminders.correction.title'),
    body: `${sailingTime} ${direction}: ${formatChange(i18n, reminder, reported, now)}`,
  };
}
