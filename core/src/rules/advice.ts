import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';

import type { Forecast, Sailing } from '../model/sailings';
import type { TransitOption } from '../model/transit';
import { minutesBetween } from '../time';
import { doorToTerminalMin, openConnections } from './connection';
import { MIN_DELAY_MIN } from './delay';
import { getSailingStatus } from './departure';
import { oddsLeavingAt } from './odds';
import type { Planned } from './plan';

/** The odds curve starts at `now` if the leave time is at most this far ahead. */
const CURVE_MAX_LEAD_MIN = 180;
const CURVE_DEFAULT_LEAD_MIN = 30;
const CURVE_TRAILING_MIN = 20;

/** Returns `sailing.forecast` if it exceeds the known delay by at least `MIN_DELAY_MIN`, otherwise null. */
export function getVisibleForecast(sailing: Sailing, now: Date): Forecast | null {
  const { forecast, delay } = sailing;
  if (!forecast || getSailingStatus(sailing, now) !== 'upcoming') return null;
  return forecast.minutes - (delay?.minutes ?? 0) >= MIN_DELAY_MIN ? forecast : null;
}

/** True if `sailing` has departed, or is cancelled and its scheduled time has passed. */
export function isPastSailing(sailing: Sailing, now: Date): boolean {
  const status = getSailingStatus(sailing, now);
  return status === 'departed' || (status === 'cancelled' && new Date(sailing.scheduledDepart) < now);
}

export function filterUpcoming(sailings: readonly Sailing[], now: Date): Sailing[] {
  return sailings.filter((sailing) => getSailingStatus(sailing, now) === 'upcoming');
}

/** Returns the odds, in percent, of leaving at `leaveAt`. A transit plan takes the first of `options` at or after `leaveAt`. */
export function getPercentLeavingAt(plan: Planned, options: readonly TransitOption[], leaveAt: Date): number {
  if (!plan.connection) return oddsLeavingAt(plan, leaveAt).percent;
  const connection = openConnections([...options, plan.connection], plan.deadline, leaveAt).at(-1);
  if (!connection) return 0;
  const departAt = connection.mode === 'walk' ? leaveAt : new Date(connection.departAt);
  return oddsLeavingAt({ ...plan, travelMin: doorToTerminalMin(connection) }, departAt).percent;
}

export interface OddsCurve {
  start: Date;
  end: Date;
  /** One value for each minute from `start`. */
  percents: number[];
}

/** Samples the odds by leave time, over an interval that contains `plan.leaveBy`. */
export function getOddsCurve(plan: Planned, options: readonly TransitOption[], now: Date): OddsCurve {
  const firstLeaveTime = plan.leaveEarly?.at ?? plan.leaveBy;
  const startsNow = minutesBetween(now, firstLeaveTime) <= CURVE_MAX_LEAD_MIN;
  const start = startsNow ? now : subMinutes(firstLeaveTime, CURVE_DEFAULT_LEAD_MIN);
  const end = addMinutes(max([now, plan.leaveBy]), plan.bufferMin + CURVE_TRAILING_MIN);
  const percents = Array.from({ length: Math.floor(minutesBetween(start, end)) + 1 }, (_, minute) =>
    getPercentLeavingAt(plan, options, addMinutes(start, minute)),
  );
  return { start, end, percents };
}
