import {
  type Direction,
  DIRECTIONS,
  filterUpcoming,
  type Route,
  ROUTES,
  type Sailing,
  shiftDate,
} from '@dockward/core';

import { useServiceDate } from '../../hooks/useNow';
import { getDirectionSailings, type Schedule, useSchedules } from '../../hooks/useSchedule';

/** Tomorrow's schedule is also fetched when a direction has fewer upcoming sailings than this today. */
export const MIN_UPCOMING_COUNT = 3;

export interface DirectionSummary {
  direction: Direction;
  /** Today's schedule for the direction's route. */
  schedule: Schedule;
  /** Upcoming sailings in time order. May include tomorrow's. */
  upcoming: Sailing[];
}

function getDirections(route: Route): Direction[] {
  return DIRECTIONS.filter(({ routeId }) => routeId === route.id);
}

/** Polls all routes and returns one summary for each direction. */
export function useDirectionSummaries(now: Date): DirectionSummary[] {
  const today = useServiceDate(now);
  const todaySchedules = useSchedules(
    ROUTES.map(({ id }) => ({ route: id, date: today })),
    now,
  );
  const summariesByRoute = ROUTES.map((route, index) => {
    const schedule = todaySchedules[index] as Schedule;
    return getDirections(route).map((direction) => ({
      direction,
      schedule,
      upcoming: filterUpcoming(getDirectionSailings(schedule, direction), now),
    }));
  });

  const tomorrowSchedules = useSchedules(
    ROUTES.map(({ id }, index) => {
      const isEndOfDay = summariesByRoute[index]?.some(
        ({ schedule, upcoming }) => schedule.data && upcoming.length < MIN_UPCOMING_COUNT,
      );
      return isEndOfDay ? { route: id, date: shiftDate(today, 1) } : null;
    }),
    now,
  );

  return summariesByRoute.flatMap((summaries, index) =>
    summaries.map((summary) => {
      const tomorrowSailings = filterUpcoming(getDirectionSailings(tomorrowSchedules[index], summary.direction), now);
      return { ...summary, upcoming: [...summary.upcoming, ...tomorrowSailings] };
    }),
  );
}
