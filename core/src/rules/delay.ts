import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

import { isStale } from './freshness';
import type { VesselObservation } from '../model/tracking';
import { minutesBetween } from '../time';

/** Lateness below this is no delay: nothing shows and nothing moves. */
export const MIN_DELAY_MIN = 5;

/** Lateness above this is a stuck record, and a sailing this far past its time has gone. */
export const MAX_DELAY_MIN = 90;

/** Minimum time between a vessel's arrival and its next departure. */
export const TURNAROUND_MIN = 5;

const ETA_TOLERANCE_MIN = 5;

/** Whole minutes from `scheduledDepart` to `departure`, or 0 outside `MIN_DELAY_MIN`..`MAX_DELAY_MIN`. */
export function computeDelayMin(scheduledDepart: Date, departure: Date): number {
  const lateMin = minutesBetween(scheduledDepart, departure);
  return lateMin >= MIN_DELAY_MIN && lateMin <= MAX_DELAY_MIN ? Math.floor(lateMin) : 0;
}

/** Limits `eta` to `leftDock` + `crossingMin` + 5 minutes, or to `now` if that is later. */
export function capEta(eta: Date, leftDock: Date, crossingMin: number, now: Date): Date {
  return min([eta, max([addMinutes(leftDock, crossingMin + ETA_TOLERANCE_MIN), now])]);
}

/** Delays are detected only from a vessel that is in service and has a fresh position. */
export function isVesselLive(vessel: VesselObservation, now: Date): boolean {
  return vessel.inService && !isStale(vessel.updatedAt, now);
}

/** The delay of the vessel's current trip from its own report, which also works off the covered routes. */
export function computeVesselDelayMin(vessel: VesselObservation, now: Date): number {
  const departure = vessel.leftDock ?? (vessel.atDock ? now : null);
  if (!isVesselLive(vessel, now) || !vessel.scheduledDepart || !departure) return 0;
  return computeDelayMin(vessel.scheduledDepart, departure);
}
