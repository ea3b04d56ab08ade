import { clockText, type Direction, offsetOf, type Reminder } from '@dockward/core';

import type { I18n } from '../../i18n/i18n';
import { joinWithDots } from '../../i18n/join';
import { formatDirection } from '../sailings/sailingText';

/** Uses the offset in `scheduledDepart`, because a past reminder can be older than the zone data in `I18n`. */
export function formatSailingTime({ hour12 }: I18n, scheduledDepart: string): string {
  return clockText(scheduledDepart, offsetOf(scheduledDepart), hour12);
}

/** "4:45 PM · Seattle → Bainbridge" */
export function formatSailingTitle(i18n: I18n, scheduledDepart: string, direction: Direction): string {
  return joinWithDots(formatSailingTime(i18n, scheduledDepart), formatDirection(direction));
}

/** "Alert at 4:02 PM" for the next upcoming notice, or "Alert sent". */
export function formatNextAlert({ t, formatTime }: I18n, { notices }: Reminder): string {
  const nextNotice = notices.find(({ status }) => status === 'upcoming');
  return nextNotice ? t('reminders.alertAt', { time: formatTime(nextNotice.dueAt) }) : t('reminders.alertSent');
}
