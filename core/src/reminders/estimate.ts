import { addMinutes } from 'date-fns/addMinutes';

import type { PollTimes } from './pollTimes';
import type { TripObstacle } from '../model/reminders';
import type { Sailing } from '../model/sailings';
import type { TransitOption } from '../model/transit';
import { cutoffMin, effectiveDeparture } from '../rules/departure';
import { floorToMinute } from '../rules/leaveBy';
import type { LeaveEarlyReason } from '../rules/leaveEarly';
import { getLiveShare, type Planned, planTrip, type Travel, type Trip } from '../rules/plan';
import { epochMs } from '../time';

/** Single sensors drop out all day. A route that keeps less than this fraction of its live share has an outage. */
const MIN_LIVE_SHARE_RATIO = 0.5;

/** The part of a plan that a reminder stores, in JSON-serialisable form. Times are ISO strings. */
export interface TripEstimate {
  scheduledDepart: string;
  delayMin: number;
  cutoffMin: number;
  travelMin: number;
  /** The live share of the latest lookup that had lost no live data. */
  liveShare: number;
  leaveBy: string;
  leaveEarly: { at: string; reason: LeaveEarlyReason } | null;
  percent: number;
  timeOnly: boolean;
  connection: Pick<TransitOption, 'mode' | 'line'> | null;
  obstacle: TripObstacle | null;
  /** When travel lookups began to fail, or null if the latest one succeeded. */
  lookupFailedAt: string | null;
}

export interface TripEvaluation {
  estimate: TripEstimate;
  /** `unknown` when the board does not have the sailing, or is older than the reminder's status. */
  sailingState: 'running' | 'cancelled' | 'departed' | 'unknown';
  /** Set when `sailingState` is a new cancellation or reverses one. */
  cancellationPollTimes?: PollTimes;
}

export function getDepartureTime(trip: Pick<TripEstimate, 'scheduledDepart' | 'delayMin'>): Date {
  return addMinutes(trip.scheduledDepart, trip.delayMin);
}

function getSailingFields({ sailing, mode }: Pick<Trip, 'sailing' | 'mode'>) {
  return {
    scheduledDepart: sailing.scheduledDepart,
    delayMin: sailing.delay?.minutes ?? 0,
    cutoffMin: cutoffMin(sailing, mode),
  };
}

export function createEstimate(trip: Pick<Trip, 'sailing' | 'mode'>, plan: Planned): TripEstimate {
  const { leaveEarly, connection } = plan;
  return {
    ...getSailingFields(trip),
    travelMin: plan.travelMin,
    liveShare: plan.liveShare,
    leaveBy: plan.leaveBy.toISOString(),
    leaveEarly: leaveEarly && { at: leaveEarly.at.toISOString(), reason: leaveEarly.reason },
    percent: plan.percent,
    timeOnly: plan.timeOnly,
    connection: connection && { mode: connection.mode, line: connection.line },
    obstacle: null,
    lookupFailedAt: null,
  };
}

/** Whether the delay has dropped so far that the departure is past, though the previous departure time is not. */
export function isDelayGap(previous: TripEstimate, sailing: Sailing, now: Date): boolean {
  return effectiveDeparture(sailing) < now && now <= getDepartureTime(previous);
}

function markLookupFailed(estimate: TripEstimate, now: Date): TripEstimate {
  return { ...estimate, lookupFailedAt: estimate.lookupFailedAt ?? now.toISOString() };
}

function replanTrip(
  previous: TripEstimate,
  trip: Omit<Trip, 'travel'>,
  lookup: Travel | null,
  now: Date,
): TripEvaluation {
  const travel = lookup?.kind === 'unknown' ? null : lookup;
  let { lookupFailedAt } = previous;
  if (travel) lookupFailedAt = null;
  else if (lookup) lookupFailedAt ??= now.toISOString();

  const cachedTravel: Travel = { kind: 'cached', travelMin: previous.travelMin, leaveBy: previous.leaveBy };
  const plan = planTrip({ ...trip, travel: travel ?? cachedTravel }, now);
  const lastKnown = { ...previous, ...getSailingFields(trip), lookupFailedAt };

  // A cancelled sailing loses its delay, but the rider still expects it at the delayed time.
  if (plan.state === 'cancelled') return { estimate: previous, sailingState: 'cancelled' };
  if (plan.state === 'departed') return { estimate: lastKnown, sailingState: 'departed' };
  // The boat has not left, so its delay is unknown rather than over. The previous estimate keeps the reminder open.
  if (isDelayGap(previous, trip.sailing, now)) {
    return { estimate: markLookupFailed(previous, now), sailingState: 'running' };
  }
  if (plan.state === 'noConnection' || plan.state === 'noCars') {
    return { estimate: { ...lastKnown, percent: 0, leaveEarly: null, obstacle: plan.state }, sailingState: 'running' };
  }
  // Only a transit lookup can show that a connection exists again.
  if (plan.state !== 'planned' || (!travel && previous.obstacle === 'noConnection')) {
    return { estimate: lastKnown, sailingState: 'running' };
  }

  const estimate = { ...createEstimate(trip, plan), lookupFailedAt };
  if (!travel) {
    // Cached travel has neither the traffic outlook nor the earlier connections that these fields came from.
    estimate.connection = previous.connection;
    estimate.liveShare = previous.liveShare;
    const isLeaveEarlyAhead = previous.leaveEarly && new Date(previous.leaveEarly.at) >= floorToMinute(now);
    if (isLeaveEarlyAhead && estimate.leaveBy === previous.leaveBy) estimate.leaveEarly = previous.leaveEarly;
  }
  return { estimate, sailingState: 'running' };
}

function hasLostLiveData(previous: TripEstimate, lookup: Travel): boolean {
  if (lookup.kind === 'drive' && lookup.drive.trafficOutage) return previous.liveShare > 0;
  return getLiveShare(lookup) < previous.liveShare * MIN_LIVE_SHARE_RATIO;
}

/**
 * Runs `planTrip` again for a reminder. `lookup` is null when none was made, and of kind `unknown` when it failed.
 * In both cases the travel time in `previous` is used. A lookup without the live data that `previous` had counts as
 * failed if it would move the leave-by later.
 */
export function evaluateTrip(
  previous: TripEstimate,
  trip: Omit<Trip, 'travel'>,
  lookup: Travel | null,
  now: Date,
): TripEvaluation {
  const evaluation = replanTrip(previous, trip, lookup, now);
  if (!lookup || !hasLostLiveData(previous, lookup)) return evaluation;

  const lastKnown = replanTrip(previous, trip, { kind: 'unknown' }, now);
  if (epochMs(evaluation.estimate.leaveBy) > epochMs(lastKnown.estimate.leaveBy)) return lastKnown;
  return { ...evaluation, estimate: { ...evaluation.estimate, liveShare: previous.liveShare } };
}

/** Keeps the last known estimate while the board does not have the sailing. */
export function evaluateUnknownSailing(previous: TripEstimate, now: Date): TripEvaluation {
  return { estimate: markLookupFailed(previous, now), sailingState: 'unknown' };
}
