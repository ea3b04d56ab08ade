import {
  clockFace,
  clockText,
  type Instant,
  type Language,
  minutesBetween,
  offsetAt,
  weekdayOf,
  type Zone,
} from '@dockward/core';

import { createTranslator, type TextKey, type Translate } from './translate';

/** Translation and date formatting for one language and clock style. All times are formatted in Pacific time. */
export interface I18n {
  language: Language;
  hour12: boolean;
  t: Translate;
  /** "4:45 PM" */
  formatTime(instant: Instant): string;
  formatTimeParts(instant: Instant): { digits: string; period: string };
  /** "1 h 5 min" */
  formatDuration(minutes: number): string;
  /** "3 min ago" */
  formatAge(instant: Instant, now: Date): string;
  /** "Fri", "Friday" or "Fridays". `date` is YYYY-MM-DD. */
  formatWeekday(date: string, form?: 'short' | 'long' | 'plural'): string;
  /** "Jan 8" */
  formatMonthDay(date: string): string;
  /** "Fri, Jan 8" */
  formatDate(date: string): string;
}

export function createI18n(language: Language, hour12: boolean, zone: Zone): I18n {
  const t = createTranslator(language);
  const getListItem = (key: TextKey, index: number) => t(key).split(' ')[index] ?? '';

  const i18n: I18n = {
    language,
    hour12,
    t,
    formatTime: (instant) => clockText(instant, offsetAt(zone, instant), hour12),
    formatTimeParts: (instant) => clockFace(instant, offsetAt(zone, instant), hour12),
    formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = Math.floor(totalMinutes % 60);
      if (hours === 0) return t('common.minutes', { minutes });
      if (hours >= 48) return t('common.days', { days: Math.round(hours / 24) });
      return t(minutes === 0 ? 'common.hours' : 'common.hoursMinutes', { hours, minutes });
    },
    formatAge(instant, now) {
      const minutes = minutesBetween(instant, now);
      return minutes < 1 ? t('common.justNow') : t('common.ago', { duration: i18n.formatDuration(minutes) });
    },
    formatWeekday: (date, form = 'short') => getListItem(`common.weekdays.${form}`, weekdayOf(date)),
    formatMonthDay(date) {
      const parsed = new Date(date);
      return t('common.dayOfMonth', {
        month: getListItem('common.months', parsed.getUTCMonth()),
        day: parsed.getUTCDate(),
      });
    },
    formatDate: (date) => `${i18n.formatWeekday(date)}, ${i18n.formatMonthDay(date)}`,
  };
  return i18n;
}
