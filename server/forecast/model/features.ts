import { RouteId } from '@dockward/core';

import { type Anomalies, measureAnomalies } from './anomalies';
import { createContext, type ForecastContext, getOverdueMin } from './context';
import { type Departure, getDelay, getDockId, getMinuteOfDay, hasDeparted } from './legs';
import { simulateVessel } from './simulation';
import { getDelayTrend, getSlotAverages, getVesselAverages, type Statistics } from './statistics';
import { applyTurnaroundRule } from './turnaroundRule';

/** A leg that is due later than this says nothing by not having departed. */
const MIN_OVERDUE_MIN = -30;

export interface ModelInput {
  /** The simulated delay. The ensembles predict the actual delay minus this. */
  baseline: number;
  /** NaN marks a missing value. */
  features: number[];
}

const getOptionalDelay = (departure: Departure | undefined) => (departure ? getDelay(departure) : NaN);

function getUnusualDelay(departure: Departure | undefined, statistics: Statistics): number {
  return departure ? getDelay(departure) - getSlotAverages(departure, statistics).delay : NaN;
}

/** The last leg of another vessel from the target's terminal. Until it departs, it can block the dock. */
function estimatePrecedingLeg(context: ForecastContext, statistics: Statistics, anomalies: Anomalies) {
  const { now, target, earlierLegs } = context;
  const index = earlierLegs.findLastIndex(
    (leg) => leg.vessel !== target.vessel && leg.terminalId === target.terminalId,
  );
  const leg = earlierLegs[index];
  if (!leg) return { scheduledAt: NaN, delay: NaN };
  const delay = hasDeparted(leg)
    ? getDelay(leg)
    : simulateVessel(createContext(leg, earlierLegs.slice(0, index), now), statistics, anomalies).delay;
  return { scheduledAt: leg.scheduledAt, delay };
}

/** Any change to the features or their order invalidates stored models: increment `MODEL_VERSION`. */
export function extractFeatures(context: ForecastContext, statistics: Statistics): ModelInput {
  const { now, target, earlierLegs, completedLegs, remainingLegs } = context;
  const anomalies = measureAnomalies(context, statistics);
  const { delay: baseline, readyOffsets } = simulateVessel(context, statistics, anomalies);

  const slot = getSlotAverages(target, statistics);
  const vesselAverages = getVesselAverages(target, statistics);
  const vesselAnomaly = anomalies.getForVessel(target.vessel);
  const terminalAnomaly = anomalies.getForTerminal(target.terminalId);
  const previousLeg = remainingLegs.at(-2) ?? completedLegs.at(-1);
  const lastDelay = getOptionalDelay(completedLegs.at(-1));
  const lastUnusualDelay = getUnusualDelay(completedLegs.at(-1), statistics);
  const overdueMin = Math.max(MIN_OVERDUE_MIN, getOverdueMin(remainingLegs[0] ?? target, now));
  const nextReadyOffset = readyOffsets[0] ?? NaN;
  const otherDeparture = earlierLegs.filter(hasDeparted).findLast(({ vessel }) => vessel !== target.vessel);
  const precedingLeg = estimatePrecedingLeg(context, statistics, anomalies);

  const features = {
    // The simulation.
    baseline,
    ruleVsBaseline: applyTurnaroundRule(context, statistics.durations) - baseline,
    nextReadyOffset,
    lastReadyOffset: readyOffsets.at(-1) ?? NaN,
    minReadyOffset: Math.min(nextReadyOffset, ...readyOffsets),

    // The timetable.
    horizonMin: target.scheduledAt - now,
    remainingLegCount: remainingLegs.length,
    unsimulatedLegCount: remainingLegs.length - readyOffsets.length,
    minuteOfDay: getMinuteOfDay(target.scheduledAt),
    daysSinceMonday: (statistics.weekday + 6) % 7,
    routeIndex: RouteId.options.indexOf(target.routeId),
    dockId: getDockId(target),
    previousTerminalId: previousLeg?.terminalId ?? NaN,
    scheduledIntervalMin: target.scheduledAt - (previousLeg?.scheduledAt ?? NaN),

    // The vessel today.
    lastDelay,
    lastDelayVsBaseline: lastDelay - baseline,
    secondLastDelayVsBaseline: getOptionalDelay(completedLegs.at(-2)) - baseline,
    delayChangeOverOneLeg: lastDelay - getOptionalDelay(completedLegs.at(-2)),
    delayChangeOverTwoLegs: lastDelay - getOptionalDelay(completedLegs.at(-3)),
    lastUnusualDelay,
    shiftedSlotDelayVsBaseline: slot.delay + lastUnusualDelay - baseline,
    overdueMin,
    overdueAfterReadyMin: overdueMin - Math.max(0, nextReadyOffset),
    vesselCrossingAnomaly: vesselAnomaly.crossingMin,
    vesselTurnaroundAnomaly: vesselAnomaly.turnaroundMin,

    // The rest of the route today.
    terminalCrossingAnomaly: terminalAnomaly.crossingMin,
    terminalTurnaroundAnomaly: terminalAnomaly.turnaroundMin,
    routeTurnaroundAnomaly: anomalies.route.turnaroundMin,
    otherDelayVsBaseline: getOptionalDelay(otherDeparture) - baseline,
    otherUnusualDelay: getUnusualDelay(otherDeparture, statistics),
    precedingDelayVsBaseline: precedingLeg.delay - baseline,
    headwayMin: target.scheduledAt + baseline - (precedingLeg.scheduledAt + precedingLeg.delay),

    // Past days.
    slotDelay: slot.delay,
    slotDelayVsBaseline: slot.delay - baseline,
    slotOnTimeOverrun: slot.onTimeOverrun,
    slotLateOverrun: slot.lateOverrun,
    slotAbsoluteOverrun: slot.absoluteTurnaroundOverrun,
    previousSlotLateOverrun: previousLeg ? getSlotAverages(previousLeg, statistics).lateOverrun : NaN,
    delayTrend: getDelayTrend(target, statistics),
    vesselCrossingOverrun: vesselAverages.crossingOverrun,
    vesselTurnaroundOverrun: vesselAverages.turnaroundOverrun,
  };
  return { baseline, features: Object.values(features) };
}
