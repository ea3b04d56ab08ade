import { type ForecastContext, propagateDelay } from './context';
import { type Durations, estimateArrival, getTurnaround } from './durations';

/** A vessel that is later than this shortens its turnaround. */
const RECOVERY_THRESHOLD_MIN = 4;

/**
 * The estimate that needs no training. A vessel keeps its delay, but departs no earlier than its arrival plus the
 * 10th-percentile turnaround and, when late, no later than its arrival plus the 75th.
 */
export function applyTurnaroundRule(context: ForecastContext, durations: Durations): number {
  return propagateDelay(context, {
    estimateFirst: () => 0,
    estimateNext(pair, previousDelay) {
      const arrival = estimateArrival(pair, pair.previous.scheduledAt + previousDelay, durations);
      const arrivalOffset = arrival - pair.leg.scheduledAt;
      const { p10, p75 } = getTurnaround(pair.leg, durations);
      const maxDelay = previousDelay > RECOVERY_THRESHOLD_MIN ? arrivalOffset + p75 : Infinity;
      return Math.max(0, arrivalOffset + p10, Math.min(previousDelay, maxDelay));
    },
  });
}
