import { offsetAt, serviceDateAt, shiftDate, wallClock, type Zone } from '@dockward/core';

import type { I18n } from '../../i18n/i18n';
import { getCalendarDate } from '../../lib/calendarDate';

/** "5:05 AM" within the current service day. Outside it, adds the calendar day: "5:05 AM tomorrow". */
export function formatDepartureTime(i18n: I18n, departAt: string, now: Date, zone: Zone): string {
  const { t } = i18n;
  const time = i18n.formatTime(departAt);
  const offsetMin = offsetAt(zone, departAt);
  if (serviceDateAt(departAt, offsetMin) === serviceDateAt(now, offsetAt(zone, now))) return time;

  const date = getCalendarDate(departAt, zone);
  const today = getCalendarDate(now, zone);
  if (date === today) {
    const isMorning = wallClock(departAt, offsetMin).getUTCHours() < 12;
    return t(isMorning ? 'routes.departure.thisMorning' : 'routes.departure.today', { time });
  }
  if (date === shiftDate(today, 1)) return t('routes.departure.tomorrow', { time });
  return t('routes.departure.onDate', { time, date: i18n.formatDate(date) });
}
