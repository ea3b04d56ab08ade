import { shiftDate } from '@dockward/core';

import { useI18n } from '../../hooks/useI18n';
import { useCalendarDate, useServiceDate } from '../../hooks/useNow';

/** "Today", "Tomorrow" or "Fri, Jan 8" for the service date `date`. From midnight, the coming morning is "Today" too. */
export function useRelativeDate(date: string, now: Date): string {
  const { t, formatDate } = useI18n();
  const today = useCalendarDate(now);
  const serviceDate = useServiceDate(now);
  if (date === today || date === serviceDate) return t('common.today');
  return date === shiftDate(today, 1) ? t('common.tomorrow') : formatDate(date);
}
