import { arrivalDeadline, type Sailing, type TravelMode } from '@dockward/core';

import { type PlanResult, usePlans } from '../../hooks/usePlans';
import type { Schedule } from '../../hooks/useSchedule';
import { useTravelMode } from '../../hooks/useTravelMode';

/** Transit has a lower limit because it needs one request for each sailing. */
const MAX_CANDIDATES: Record<TravelMode, number> = { drive: 12, transit: 5 };

interface LikelyPlanSearch {
  results: PlanResult[];
  /** The first result in the "likely" band, unless `unknown` comes before it. */
  likely?: PlanResult;
  /** The result that stopped the search: its travel is loading or failed. `travel.refetch` retries every failure. */
  unknown?: PlanResult;
}

/** The leading `sailings` that `useFirstLikelyPlan` plans. */
export function getCandidateSailings(sailings: Sailing[], mode: TravelMode): Sailing[] {
  return sailings.slice(0, MAX_CANDIDATES[mode]);
}

function mayBeLikely({ sailing, mode, plan }: PlanResult, now: Date): boolean {
  if (plan.state === 'travelUnknown') return arrivalDeadline(sailing, mode) > now;
  return plan.state === 'planned' && plan.band === 'likely';
}

/** Searches `sailings` in order for the first with likely odds. */
export function useFirstLikelyPlan(sailings: Sailing[], schedule: Schedule, now: Date): LikelyPlanSearch {
  const mode = useTravelMode();
  const results = usePlans(getCandidateSailings(sailings, mode), schedule, now);
  const match = results.find((result) => mayBeLikely(result, now));
  if (match?.plan.state !== 'travelUnknown') return { results, likely: match };

  async function refetchFailed(): Promise<void> {
    await Promise.all(results.filter(({ travel }) => travel.errorCode).map(({ travel }) => travel.refetch()));
  }
  return { results, unknown: { ...match, travel: { ...match.travel, refetch: refetchFailed } } };
}
