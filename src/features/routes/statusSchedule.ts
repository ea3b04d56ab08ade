import type { Schedule } from '../../hooks/useSchedule';

/**
 * The schedule whose errors and age Home reports. Requests and timetables fail per route; other feeds are shared.
 * Offline, a route with nothing cached is reported by its own rows, as long as another route has data.
 */
export function pickStatusSchedule(schedules: Schedule[], isOnline: boolean): Schedule | undefined {
  if (!isOnline) return schedules.find(({ data }) => data) ?? schedules[0];
  return (
    schedules.find(({ errorCode }) => errorCode) ??
    schedules.find(({ data }) => data && !data.sources.timetable.healthy) ??
    schedules[0]
  );
}
