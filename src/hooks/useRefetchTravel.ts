import type { Sailing } from '@dockward/core';

import { createTravelRequest } from './travelRequest';
import { needsTravel } from './usePlans';
import { useStartPoint } from './useStartPoint';
import { useTravelMode } from './useTravelMode';
import { useServices } from '../services/services';
import { getServiceDate } from '../store/schedule';
import { travelStore } from '../store/travel';

/** Returns a function that refetches the travel data that `usePlans` polls for `sailings`. */
export function useRefetchTravel(): (sailings: Sailing[]) => Promise<void> {
  const { feeds, clock } = useServices();
  const mode = useTravelMode();
  const origin = useStartPoint()?.origin;

  return async (sailings) => {
    if (!origin) return;
    const now = clock.now();
    const requests = sailings
      .filter((sailing) => needsTravel(sailing, mode, now))
      .map((sailing) => createTravelRequest(feeds, { sailing, mode, origin, today: getServiceDate(now) }));
    await Promise.all(requests.map((request) => travelStore.fetchEntry(request, clock)));
  };
}
