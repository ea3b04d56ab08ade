import type { ForecastContext } from './context';
import { hasDeparted, listLegPairs } from './legs';
import { measureOverrun } from './overruns';
import { getSlotAverages, type Statistics } from './statistics';

const RECENT_DEPARTURE_COUNT = 24;
/** The factor by which each new departure discounts those before it. */
const DECAY = 0.8;

/** How many minutes longer than their slots' averages today's crossings and turnarounds are taking. */
export interface Anomaly {
  crossingMin: number;
  turnaroundMin: number;
  /** The decayed number of departures behind the figures. */
  weight: number;
}

export interface Anomalies {
  route: Anomaly;
  getForVessel(vessel: string): Anomaly;
  getForTerminal(terminalId: number): Anomaly;
}

const NO_ANOMALY: Anomaly = { crossingMin: 0, turnaroundMin: 0, weight: 0 };

/** An exponential moving average with a prior of weight 1 at zero. */
function updateAnomaly(anomaly: Anomaly, crossingMin: number, turnaroundMin: number): Anomaly {
  const weight = anomaly.weight * DECAY + 1;
  const retainedWeight = (anomaly.weight + 1) * DECAY;
  return {
    crossingMin: (anomaly.crossingMin * retainedWeight + crossingMin) / (weight + 1),
    turnaroundMin: (anomaly.turnaroundMin * retainedWeight + turnaroundMin) / (weight + 1),
    weight,
  };
}

/** Captures the conditions of the day, such as heavy traffic, fog or a slow vessel. */
export function measureAnomalies({ earlierLegs }: ForecastContext, statistics: Statistics): Anomalies {
  const byVessel = new Map<string, Anomaly>();
  const byTerminal = new Map<number, Anomaly>();
  let route = NO_ANOMALY;
  for (const pair of listLegPairs(earlierLegs.filter(hasDeparted).slice(-RECENT_DEPARTURE_COUNT))) {
    const { vessel, terminalId } = pair.leg;
    const overrun = measureOverrun(pair, statistics.durations);
    const slot = getSlotAverages(pair.leg, statistics);
    const crossingMin = overrun.crossingMin - slot.crossingOverrun;
    const turnaroundMin = overrun.turnaroundMin - (overrun.arrivedLate ? slot.lateOverrun : slot.onTimeOverrun);
    route = updateAnomaly(route, crossingMin, turnaroundMin);
    byVessel.set(vessel, updateAnomaly(byVessel.get(vessel) ?? NO_ANOMALY, crossingMin, turnaroundMin));
    byTerminal.set(terminalId, updateAnomaly(byTerminal.get(terminalId) ?? NO_ANOMALY, crossingMin, turnaroundMin));
  }
  return {
    route,
    getForVessel(vessel) {
      return byVessel.get(vessel) ?? NO_ANOMALY;
    },
    getForTerminal(terminalId) {
      return byTerminal.get(terminalId) ?? NO_ANOMALY;
    },
  };
}
