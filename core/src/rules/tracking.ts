import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

import { capEta, computeDelayMin, isVesselLive, MAX_DELAY_MIN, TURNAROUND_MIN } from './delay';
import { getDepartureTime, inferDepartures } from './departureEvidence';
import { isStale } from './freshness';
import { findNextDeparture, matchVessel, type VesselMatch } from './vesselMatch';
import { directionBetween } from '../model/network';
import {
  type DepartureState,
  INITIAL_DEPARTURE_STATE,
  type TrackedSailing,
  type VesselObservation,
} from '../model/tracking';
import { minutesBetween } from '../time';

export interface TrackingResult {
  sailings: TrackedSailing[];
  /** By sailing id, the position time of the live vessel that is docked for the sailing or has yet to reach it. */
  trackedAt: Map<string, Date>;
}

type Transition = (sailing: TrackedSailing, vessel: VesselObservation, now: Date) => DepartureState;

const identifyVessel = ({ id, name }: VesselObservation) => ({ id, name });

function detectDelay({ scheduledDepart, state }: TrackedSailing, departure: Date, now: Date): DepartureState['delay'] {
  const minutes = computeDelayMin(scheduledDepart, departure);
  return minutes > 0 ? { minutes, detectedAt: state.delay?.detectedAt ?? now } : null;
}

/** The vessel has other sailings to operate first, which invalidates any earlier evidence about this one. */
const recordAssignment: Transition = (_sailing, vessel) => ({
  ...INITIAL_DEPARTURE_STATE,
  vessel: identifyVessel(vessel),
});

const recordApproach: Transition = (sailing, vessel, now) => {
  const { crossingMin } = directionBetween(vessel.departingTerminalId, sailing.departTerminalId) ?? sailing;
  const eta = vessel.eta && vessel.leftDock && capEta(vessel.eta, vessel.leftDock, crossingMin, now);
  const arrival = max([eta ?? sailing.state.arrival ?? vessel.updatedAt, vessel.updatedAt]);
  const delay = detectDelay(sailing, addMinutes(arrival, TURNAROUND_MIN), now);
  return { ...recordAssignment(sailing, vessel, now), arrival, delay };
};

const recordArrival: Transition = (sailing, vessel, now) => {
  // After a gap in the feed, the last estimate is closer to the real arrival than the first docked report is.
  const estimate = sailing.state.arrival;
  const arrival = estimate && isStale(estimate, vessel.updatedAt) ? estimate : vessel.updatedAt;
  const delay = detectDelay(sailing, addMinutes(arrival, TURNAROUND_MIN), now);
  return { ...sailing.state, arrival, docked: true, delay };
};

const recordLoading: Transition = (sailing, vessel, now) => {
  const { arrival } = sailing.state;
  const departure = arrival ? max([now, addMinutes(arrival, TURNAROUND_MIN)]) : now;
  return {
    ...recordAssignment(sailing, vessel, now),
    arrival,
    docked: true,
    delay: detectDelay(sailing, departure, now),
  };
};

const recordDeparture: Transition = (sailing, vessel, now) => {
  const leftDock = getDepartureTime(vessel);
  if (!leftDock) return sailing.state;
  const delay = detectDelay(sailing, leftDock, now);
  return { ...sailing.state, vessel: identifyVessel(vessel), departed: true, leftDock, delay };
};

const recordInferredDeparture: Transition = ({ state }) => ({ ...state, departed: true });

const clearDelay: Transition = ({ state }) => ({ ...state, delay: null });

const isLoading = (vessel: VesselObservation) => vessel.atDock && !vessel.leftDock;

function isStuck({ scheduledDepart, leftDock }: VesselObservation, now: Date): boolean {
  return scheduledDepart !== null && minutesBetween(scheduledDepart, leftDock ?? now) > MAX_DELAY_MIN;
}

/** Needs no match, because a vessel that has just docked often reports no scheduled time. */
function hasJustArrived(vessel: VesselObservation, { departTerminalId, state }: TrackedSailing): boolean {
  const wasApproaching = state.vessel?.id === vessel.id && state.arrival !== null && !state.docked && !state.departed;
  return wasApproaching && vessel.atDock && vessel.departingTerminalId === departTerminalId;
}

/** Applies one poll of a route's vessels to its sailings, which are sorted by scheduled time. */
export function trackFleet(
  sailings: readonly TrackedSailing[],
  fleet: readonly VesselObservation[],
  now: Date,
): TrackingResult {
  const result: TrackingResult = { sailings: sailings.map((sailing) => ({ ...sailing })), trackedAt: new Map() };

  function applyTransition(transition: Transition, targets: TrackedSailing[], vessel: VesselObservation): void {
    for (const sailing of targets) sailing.state = transition(sailing, vessel, now);
  }

  function trackPendingSailings(vessel: VesselObservation, match: VesselMatch): void {
    const loading = isLoading(vessel) ? match.current : [];
    const approached = vessel.leftDock ? findNextDeparture(vessel, match) : [];
    const remaining = match.later.filter((sailing) => !approached.includes(sailing));
    applyTransition(recordLoading, loading, vessel);
    applyTransition(recordApproach, approached, vessel);
    applyTransition(recordAssignment, remaining, vessel);
    for (const { id } of [...loading, ...match.later]) result.trackedAt.set(id, vessel.updatedAt);
  }

  // When two vessels share a rotation, the one further along it goes last and takes the remaining sailings.
  const orderedFleet = [...fleet].sort((a, b) => Number(a.scheduledDepart) - Number(b.scheduledDepart));
  for (const vessel of orderedFleet) {
    const isLive = isVesselLive(vessel, now);
    const reached = result.sailings.filter((sailing) => isLive && hasJustArrived(vessel, sailing));
    applyTransition(recordArrival, reached, vessel);

    const match = matchVessel(vessel, fleet, result.sailings, now);
    if (!match) continue;
    applyTransition(recordInferredDeparture, inferDepartures(vessel, match), vessel);
    applyTransition(recordDeparture, match.current, vessel);

    const isFlickering = !vessel.atDock && !vessel.leftDock;
    if (!isLive || isFlickering) continue;
    if (isStuck(vessel, now)) applyTransition(clearDelay, match.current, vessel);
    else trackPendingSailings(vessel, match);
  }
  return result;
}
