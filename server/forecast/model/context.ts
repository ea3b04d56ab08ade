import { type Departure, getDelay, hasDeparted, type Leg, type LegPair } from './legs';

/** Everything known at `now` about the service day of `target`: the only live input of a forecast. */
export interface ForecastContext {
  /** Minutes since the Unix epoch. */
  now: number;
  target: Leg;
  /** The legs of the route that precede `target` in timetable order. */
  earlierLegs: Leg[];
  /** The departures of the target's vessel so far. */
  completedLegs: Departure[];
  /** The vessel's legs after the last of `completedLegs`, ending with `target`. */
  remainingLegs: Leg[];
}

export function createContext(target: Leg, earlierLegs: Leg[], now: number): ForecastContext {
  const vesselLegs = earlierLegs.filter(({ vessel }) => vessel === target.vessel);
  const remainingLegs = [...vesselLegs.slice(vesselLegs.findLastIndex(hasDeparted) + 1), target];
  return { now, target, earlierLegs, completedLegs: vesselLegs.filter(hasDeparted), remainingLegs };
}

function omitOutcome({ vessel, routeId, terminalId, scheduledAt }: Leg): Leg {
  return { vessel, routeId, terminalId, scheduledAt, departedAt: null, eta: null };
}

/**
 * The context that `target`, an element of `routeDepartures`, had at the past time `now`. Training and the backtest
 * read a logged day only through this function, which is what excludes look-ahead.
 */
export function reconstructContext(target: Departure, routeDepartures: Departure[], now: number): ForecastContext {
  const earlierLegs = routeDepartures
    .slice(0, routeDepartures.indexOf(target))
    .map((leg) => (leg.departedAt < now ? leg : omitOutcome(leg)));
  return createContext(omitOutcome(target), earlierLegs, now);
}

/** The lower bound on the delay of a leg that has no departure time at `now`. */
export function getOverdueMin(leg: Leg, now: number): number {
  return Math.min(now, leg.observedAt ?? now) - leg.scheduledAt;
}

export interface DelayEstimator {
  /** The delay of a vessel's first leg of the day. */
  estimateFirst(leg: Leg): number;
  /** The delay of `pair.leg`, given that of `pair.previous`. */
  estimateNext(pair: LegPair, previousDelay: number): number;
}

/** Propagates the vessel's last known delay through its remaining legs, and returns the target's. */
export function propagateDelay(context: ForecastContext, estimator: DelayEstimator): number {
  const lastDeparture = context.completedLegs.at(-1);
  let previous: Leg | undefined = lastDeparture;
  let delay = lastDeparture ? getDelay(lastDeparture) : 0;
  for (const leg of context.remainingLegs) {
    const estimate = previous ? estimator.estimateNext({ previous, leg }, delay) : estimator.estimateFirst(leg);
    delay = Math.max(estimate, getOverdueMin(leg, context.now));
    previous = leg;
  }
  return delay;
}
