import { clampNumber, directionBetween, DIRECTIONS, type RouteId } from '@dockward/core';

import { aggregateBy, computeQuantile, type Lookup } from '../aggregate';
import { type Departure, getDockId, type Leg, type LegPair, listLegPairs, type ServiceDay } from './legs';

/** Percentiles of the minutes from arrival to departure. */
interface Turnaround {
  p10: number;
  p75: number;
  /** The median among vessels that arrived too late to depart on time. */
  medianWhenLate: number;
}

/** Measured crossing and turnaround times in minutes. A missing entry falls back to a default. */
export interface Durations {
  crossingByTerminalPair: Lookup<number>;
  turnaroundByDock: Lookup<Turnaround>;
}

export const UNMEASURED_DURATIONS: Durations = { crossingByTerminalPair: {}, turnaroundByDock: {} };

const MIN_SAMPLE_COUNT = 10;
/** A longer interval is a layover, or spans a departure that is missing from the log. */
const MAX_TURNAROUND_MIN = 60;
const MAX_CROSSING_OVERRUN_MIN = 20;

const SMALL_VESSEL_ROUTES: RouteId[] = ['f-v-s', 'pd-tal'];
const SMALL_VESSEL_TURNAROUND: Turnaround = { p10: 7, p75: 15, medianWhenLate: 10 };
const LARGE_VESSEL_TURNAROUND: Turnaround = { p10: 14, p75: 23, medianWhenLate: 17 };

const getTerminalPairId = ({ previous, leg }: LegPair) => previous.terminalId * 100 + leg.terminalId;

export function getTurnaround(leg: Leg, { turnaroundByDock }: Durations): Turnaround {
  return (
    turnaroundByDock[getDockId(leg)] ??
    (SMALL_VESSEL_ROUTES.includes(leg.routeId) ? SMALL_VESSEL_TURNAROUND : LARGE_VESSEL_TURNAROUND)
  );
}

export function getCrossingMin(pair: LegPair, durations: Durations): number {
  const measuredMin = durations.crossingByTerminalPair[getTerminalPairId(pair)];
  if (measuredMin !== undefined) return measuredMin;

  // Published times are padded, some beyond what the timetable allows between two departures.
  const { previous, leg } = pair;
  const direction =
    directionBetween(previous.terminalId, leg.terminalId) ?? DIRECTIONS.find(({ routeId }) => routeId === leg.routeId);
  const allowedMin = leg.scheduledAt - previous.scheduledAt - getTurnaround(leg, UNMEASURED_DURATIONS).p10;
  return clampNumber(allowedMin, 0, direction?.crossingMin ?? 0);
}

/** The arrival time of `pair.previous` for a departure at `departedAt`. An implausible ETA is clamped. */
export function estimateArrival(pair: LegPair, departedAt: number, durations: Durations): number {
  const crossingMin = getCrossingMin(pair, durations);
  // A turnaround that was measured without ETAs is valid only when added to the published crossing time.
  const isMeasuredWithoutEtas =
    durations.crossingByTerminalPair[getTerminalPairId(pair)] === undefined &&
    durations.turnaroundByDock[getDockId(pair.leg)] !== undefined;
  const { eta } = pair.previous;
  if (eta === null || isMeasuredWithoutEtas) return departedAt + crossingMin;
  return departedAt + clampNumber(eta - departedAt, crossingMin / 2, crossingMin + MAX_CROSSING_OVERRUN_MIN);
}

function measureCrossing(pairs: LegPair<Departure>[]): number | undefined {
  const samples = pairs.flatMap(({ previous: { departedAt, eta } }) => (eta === null ? [] : eta - departedAt));
  return samples.length < MIN_SAMPLE_COUNT ? undefined : computeQuantile(samples, 0.5);
}

function measureTurnaround(pairs: LegPair<Departure>[], durations: Durations): Turnaround | undefined {
  const samples = pairs
    .map((pair) => {
      const arrival = estimateArrival(pair, pair.previous.departedAt, durations);
      return { actualMin: pair.leg.departedAt - arrival, availableMin: pair.leg.scheduledAt - arrival };
    })
    .filter(({ actualMin }) => actualMin > 0 && actualMin <= MAX_TURNAROUND_MIN);
  if (samples.length < MIN_SAMPLE_COUNT) return undefined;

  const minutes = samples.map(({ actualMin }) => actualMin);
  const p10 = computeQuantile(minutes, 0.1);
  const minutesWhenLate = samples.filter(({ availableMin }) => availableMin <= p10).map(({ actualMin }) => actualMin);
  const medianWhenLate = minutesWhenLate.length > 0 ? computeQuantile(minutesWhenLate, 0.5) : p10;
  return { p10, p75: computeQuantile(minutes, 0.75), medianWhenLate };
}

export function measureDurations(days: ServiceDay[]): Durations {
  const pairs = days.flatMap(({ departuresByRoute }) => departuresByRoute).flatMap(listLegPairs);
  const crossingByTerminalPair = aggregateBy(pairs, getTerminalPairId, measureCrossing);
  const turnaroundByDock = aggregateBy(
    pairs,
    ({ leg }) => getDockId(leg),
    (group) => measureTurnaround(group, { crossingByTerminalPair, turnaroundByDock: {} }),
  );
  return { crossingByTerminalPair, turnaroundByDock };
}
