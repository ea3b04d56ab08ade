import { shiftDate } from '@dockward/core';
import { useCallback } from 'react';

import { createScheduleRequest } from '../../hooks/useSchedule';
import { useScreenTick } from '../../hooks/useScreenTick';
import { useServices } from '../../services/services';
import { useConnectionStore } from '../../store/connection';
import { useFavoritesStore } from '../../store/favorites';
import { getServiceDate, scheduleStore } from '../../store/schedule';

const RETRY_INTERVAL_MS = 5 * 60_000;

/** Caches tomorrow's timetable for each favourite route, once a service day, so that the next day can open offline. */
export function usePrefetchTomorrow(): void {
  const { feeds, clock } = useServices();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const favorites = useFavoritesStore((state) => state.favorites);

  useScreenTick(
    useCallback(
      (isFirstTick) => {
        // The first tick is left to the requests that the screen is waiting for.
        if (isFirstTick || !isOnline) return;
        const today = getServiceDate(clock.now());
        for (const { routeId } of favorites) {
          const request = createScheduleRequest(feeds, { route: routeId, date: shiftDate(today, 1) });
          const entry = scheduleStore.cache.getState().entries[request.key];
          const isFetchedToday = entry && getServiceDate(new Date(entry.fetchedAt)) === today;
          if (!isFetchedToday) scheduleStore.pollEntry(request, clock, RETRY_INTERVAL_MS);
        }
      },
      [feeds, clock, isOnline, favorites],
    ),
  );
}
