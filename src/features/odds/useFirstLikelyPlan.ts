import type { Sailing, TravelMode } from '@dockward/core';

import { usePlans } from '../../hooks/usePlans';
import type { Schedule } from '../../hooks/useSchedule';
import { useTravelMode } from '../../hooks/useTravelMode';

/** Transit has a lower limit because it needs one request for each sailing. */
const MAX_CANDIDATES: Record<TravelMode, number> = { drive: 12, transit: 5 };

/** Plans the leading `sailings`. `likely` is the first result in the "likely" band, if any. */
export function useFirstLikelyPlan(sailings: Sailing[], schedule: Schedule, now: Date) {
  const mode = useTravelMode();
  const results = usePlans(sailings.slice(0, MAX_CANDIDATES[mode]), schedule, now);
  return { results, likely: results.find(({ plan }) => plan.state === 'planned' && plan.band === 'likely') };
}
