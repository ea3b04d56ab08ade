import { clampNumber, weekdayOf } from '@dockward/core';

import { aggregateBy, type Lookup } from '../aggregate';
import { type Durations, measureDurations } from './durations';
import { getDelay, getDockId, getMinuteOfDay, type Leg, listLegPairs, type ServiceDay } from './legs';
import { measureOverrun, type Overrun } from './overruns';

export const STATISTICS_WINDOW_DAYS = 35;

const HALF_LIFE_DAYS = 14;
const RECENT_HALF_LIFE_DAYS = 2;
const SAME_WEEKDAY_WEIGHT = 3;
/** The weight of a weekend day in a weekday's statistics, and the reverse. */
const OTHER_DAY_TYPE_WEIGHT = 0.2;
/** The weight of the prior that an average shrinks towards. */
const PRIOR_WEIGHT = 2;
const PERIOD_MIN = 120;
const MAX_AVERAGED_DELAY_MIN = 45;

/** Weighted averages over a group of departures, in minutes. */
export interface Averages {
  /** The squared mean of square roots, which is close to the median of these skewed values. */
  delay: number;
  crossingOverrun: number;
  turnaroundOverrun: number;
  absoluteTurnaroundOverrun: number;
  /** The turnaround overrun after a late arrival. */
  lateOverrun: number;
  /** The turnaround overrun after an arrival with slack. */
  onTimeOverrun: number;
}

/** Aggregates of past service days, weighted for one weekday. */
export interface Statistics {
  weekday: number;
  durations: Durations;
  /** A slot is a dock and a scheduled time of day. */
  bySlot: Lookup<Averages>;
  /** A period is a dock and `PERIOD_MIN` of the day. */
  byPeriod: Lookup<Averages>;
  recentByPeriod: Lookup<Averages>;
  recentByVessel: Lookup<Averages>;
}

interface Observation {
  overrun: Overrun;
  weight: number;
  recentWeight: number;
}

const ZERO_AVERAGES: Averages = {
  delay: 0,
  crossingOverrun: 0,
  turnaroundOverrun: 0,
  absoluteTurnaroundOverrun: 0,
  lateOverrun: 0,
  onTimeOverrun: 0,
};

const getSlotId = (leg: Leg) => getDockId(leg) * 10_000 + getMinuteOfDay(leg.scheduledAt);
const getPeriodId = (leg: Leg) => getDockId(leg) * 100 + Math.floor(getMinuteOfDay(leg.scheduledAt) / PERIOD_MIN);
const getVesselKey = ({ vessel, routeId }: Leg) => `${vessel}|${routeId}`;

const isWeekend = (weekday: number) => weekday === 0 || weekday === 6;

function getWeekdayWeight(observedWeekday: number, targetWeekday: number): number {
  if (observedWeekday === targetWeekday) return SAME_WEEKDAY_WEIGHT;
  return isWeekend(observedWeekday) === isWeekend(targetWeekday) ? 1 : OTHER_DAY_TYPE_WEIGHT;
}

function computeAverages(group: Observation[], weightName: 'weight' | 'recentWeight', prior: Averages): Averages {
  const sums = { ...ZERO_AVERAGES };
  let totalWeight = 0;
  let lateWeight = 0;
  for (const { overrun, [weightName]: weight } of group) {
    totalWeight += weight;
    sums.delay += weight * Math.sqrt(clampNumber(getDelay(overrun.leg), 0, MAX_AVERAGED_DELAY_MIN));
    sums.crossingOverrun += weight * overrun.crossingMin;
    sums.turnaroundOverrun += weight * overrun.turnaroundMin;
    sums.absoluteTurnaroundOverrun += weight * Math.abs(overrun.turnaroundMin);
    if (overrun.arrivedLate) {
      lateWeight += weight;
      sums.lateOverrun += weight * overrun.turnaroundMin;
    } else {
      sums.onTimeOverrun += weight * overrun.turnaroundMin;
    }
  }
  const shrinkMean = (name: keyof Averages, weight = totalWeight, priorMean = prior[name]) =>
    (sums[name] + PRIOR_WEIGHT * priorMean) / (weight + PRIOR_WEIGHT);
  return {
    delay: shrinkMean('delay', totalWeight, Math.sqrt(prior.delay)) ** 2,
    crossingOverrun: shrinkMean('crossingOverrun'),
    turnaroundOverrun: shrinkMean('turnaroundOverrun'),
    absoluteTurnaroundOverrun: shrinkMean('absoluteTurnaroundOverrun'),
    lateOverrun: shrinkMean('lateOverrun', lateWeight),
    onTimeOverrun: shrinkMean('onTimeOverrun', totalWeight - lateWeight),
  };
}

/** `history` is oldest first, and ends before the days that the result is used for. */
export function computeStatistics(history: ServiceDay[], weekday: number): Statistics {
  const days = history.slice(-STATISTICS_WINDOW_DAYS);
  const durations = measureDurations(days);
  const observations = days.toReversed().flatMap(({ date, departuresByRoute }, ageDays) => {
    const weight = 0.5 ** (ageDays / HALF_LIFE_DAYS) * getWeekdayWeight(weekdayOf(date), weekday);
    const recentWeight = 0.5 ** (ageDays / RECENT_HALF_LIFE_DAYS);
    return departuresByRoute
      .flatMap(listLegPairs)
      .map((pair): Observation => ({ overrun: measureOverrun(pair, durations), weight, recentWeight }));
  });

  /** Each group shrinks towards its period's entry in `priorByPeriod`, or towards zero. */
  function averageBy(
    getKey: (leg: Leg) => string | number,
    weightName: 'weight' | 'recentWeight',
    priorByPeriod: Lookup<Averages> = {},
  ): Lookup<Averages> {
    return aggregateBy(
      observations,
      ({ overrun }) => getKey(overrun.leg),
      (group) => {
        const prior = group[0] && priorByPeriod[getPeriodId(group[0].overrun.leg)];
        return computeAverages(group, weightName, prior ?? ZERO_AVERAGES);
      },
    );
  }

  const byPeriod = averageBy(getPeriodId, 'weight');
  return {
    weekday,
    durations,
    bySlot: averageBy(getSlotId, 'weight', byPeriod),
    byPeriod,
    recentByPeriod: averageBy(getPeriodId, 'recentWeight', byPeriod),
    recentByVessel: averageBy(getVesselKey, 'recentWeight'),
  };
}

/** A slot that is new in the timetable gets the averages of its period. */
export function getSlotAverages(leg: Leg, { bySlot, byPeriod }: Statistics): Averages {
  return bySlot[getSlotId(leg)] ?? byPeriod[getPeriodId(leg)] ?? ZERO_AVERAGES;
}

export function getVesselAverages(leg: Leg, { recentByVessel }: Statistics): Averages {
  return recentByVessel[getVesselKey(leg)] ?? ZERO_AVERAGES;
}

/** How much later than its long-term average the leg's period has been in the last few days. */
export function getDelayTrend(leg: Leg, { byPeriod, recentByPeriod }: Statistics): number {
  const periodId = getPeriodId(leg);
  return (recentByPeriod[periodId]?.delay ?? 0) - (byPeriod[periodId]?.delay ?? 0);
}
