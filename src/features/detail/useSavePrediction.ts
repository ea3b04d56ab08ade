import { useEffect } from 'react';

import type { PlanResult } from '../../hooks/usePlans';
import { useStartPoint } from '../../hooks/useStartPoint';
import { savePrediction } from '../../store/trip';

/** Persists a planned result as a `Prediction`. `computedAt` is the fetch time of its travel data. */
export function useSavePrediction({ sailing, mode, plan, travel }: PlanResult): void {
  const origin = useStartPoint()?.origin;
  const planned = plan.state === 'planned' ? plan : undefined;
  const travelMin = planned?.travelMin ?? 0;
  const probability = (planned?.percent ?? 0) / 100;
  const leaveBy = planned?.leaveBy.toISOString();
  const computedAt = travel.fetchedAt?.toISOString();

  useEffect(() => {
    if (!origin || !leaveBy || !computedAt) return;
    savePrediction({
      sailingId: sailing.id,
      mode,
      originLat: origin.lat,
      originLon: origin.lon,
      travelMin,
      leaveBy,
      probability,
      computedAt,
    });
  }, [sailing.id, mode, origin, travelMin, leaveBy, probability, computedAt]);
}
