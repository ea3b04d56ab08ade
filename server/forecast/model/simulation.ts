import type { Anomalies } from './anomalies';
import { type ForecastContext, propagateDelay } from './context';
import type { LegPair } from './legs';
import { estimateReadyOffset, ON_TIME_DELAY_MIN } from './overruns';
import { getSlotAverages, type Statistics } from './statistics';

/** The fractions of today's anomalies that are expected to persist. */
const TURNAROUND_PERSISTENCE = 0.5;
const CROSSING_PERSISTENCE = 0.7;
/** The fraction of an unusual delay that persists through an unlisted leg. */
const DELAY_PERSISTENCE = 0.7;
/** A vessel recovers from any delay during a longer interval between two legs. */
const LAYOVER_MIN = 200;
/** The ratio of median to mean delay for a vessel that is ready on time. */
const MEDIAN_TO_MEAN_RATIO = 0.6;
const SMOOTH_MAX_SCALE_MIN = 1.5;

export interface Simulation {
  delay: number;
  /** For each simulated turnaround, when the vessel is ready, in minutes after the scheduled time. */
  readyOffsets: number[];
}

/** Log-sum-exp, which approximates the expected maximum of two uncertain values. */
function computeSmoothMax(a: number, b: number): number {
  return Math.max(a, b) + SMOOTH_MAX_SCALE_MIN * Math.log1p(Math.exp(-Math.abs(a - b) / SMOOTH_MAX_SCALE_MIN));
}

function estimateAfterUnlistedLeg({ previous, leg }: LegPair, previousDelay: number, statistics: Statistics): number {
  const slotDelay = getSlotAverages(leg, statistics).delay;
  if (leg.scheduledAt - previous.scheduledAt > LAYOVER_MIN) return slotDelay;
  const unusualDelay = previousDelay - getSlotAverages(previous, statistics).delay;
  return Math.max(ON_TIME_DELAY_MIN, slotDelay + DELAY_PERSISTENCE * unusualDelay);
}

/** Runs the vessel through its remaining legs at each slot's average durations, adjusted by today's `anomalies`. */
export function simulateVessel(context: ForecastContext, statistics: Statistics, anomalies: Anomalies): Simulation {
  const vessel = anomalies.getForVessel(context.target.vessel);
  const readyOffsets: number[] = [];
  const delay = propagateDelay(context, {
    estimateFirst: () => ON_TIME_DELAY_MIN,
    estimateNext(pair, previousDelay) {
      const { previous, leg } = pair;
      if (previous.terminalId === leg.terminalId) return estimateAfterUnlistedLeg(pair, previousDelay, statistics);

      const slot = getSlotAverages(leg, statistics);
      const terminal = anomalies.getForTerminal(leg.terminalId);
      const crossingAnomaly = (CROSSING_PERSISTENCE * (vessel.crossingMin + terminal.crossingMin)) / 2;
      const turnaroundAnomaly = (TURNAROUND_PERSISTENCE * (vessel.turnaroundMin + terminal.turnaroundMin)) / 2;
      const readyOffset =
        estimateReadyOffset(pair, previous.scheduledAt + previousDelay, statistics.durations) +
        (previous.eta === null ? slot.crossingOverrun + crossingAnomaly : 0) +
        (slot.lateOverrun + turnaroundAnomaly);
      readyOffsets.push(readyOffset);
      return computeSmoothMax(MEDIAN_TO_MEAN_RATIO * (ON_TIME_DELAY_MIN + slot.onTimeOverrun), readyOffset);
    },
  });
  return { delay, readyOffsets };
}
