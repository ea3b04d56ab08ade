import { clampNumber } from '@dockward/core';

import { type Durations, estimateArrival, getCrossingMin, getTurnaround } from './durations';
import { type Departure, getDelay, type LegPair } from './legs';

/** The typical delay of a vessel that is ready on time. */
export const ON_TIME_DELAY_MIN = 1;

/** Overruns are winsorized, so that one breakdown does not dominate an average. */
const MIN_OVERRUN_MIN = -6;
const MAX_OVERRUN_MIN = 9;

/** The minutes that the crossing and the turnaround before `leg` took beyond their typical durations. */
export interface Overrun {
  leg: Departure;
  /** Whether the vessel arrived too late to depart on time. */
  arrivedLate: boolean;
  crossingMin: number;
  turnaroundMin: number;
}

/** When the vessel can be ready for `pair.leg`, in minutes after that leg's scheduled time; negative means slack. */
export function estimateReadyOffset(pair: LegPair, previousDepartedAt: number, durations: Durations): number {
  const arrival = estimateArrival(pair, previousDepartedAt, durations);
  return arrival + getTurnaround(pair.leg, durations).medianWhenLate - pair.leg.scheduledAt;
}

export function measureOverrun(pair: LegPair<Departure>, durations: Durations): Overrun {
  const { departedAt } = pair.previous;
  const readyOffset = estimateReadyOffset(pair, departedAt, durations);
  const crossingMin = estimateArrival(pair, departedAt, durations) - departedAt - getCrossingMin(pair, durations);
  const turnaroundMin = getDelay(pair.leg) - Math.max(ON_TIME_DELAY_MIN, readyOffset);
  return {
    leg: pair.leg,
    arrivedLate: readyOffset > 0,
    crossingMin: clampNumber(crossingMin, MIN_OVERRUN_MIN, MAX_OVERRUN_MIN),
    turnaroundMin: clampNumber(turnaroundMin, MIN_OVERRUN_MIN, MAX_OVERRUN_MIN),
  };
}
