import { isStale, MIN_DELAY_MIN, minutesBetween, type Vessel } from '@dockward/core';

import type { HullName } from '../../map/chartAssets';

export type VesselStatus = 'underway' | 'docked' | 'outOfService' | 'stale';

export function getVesselStatus(vessel: Vessel, now: Date): VesselStatus {
  if (!vessel.inService) return 'outOfService';
  if (isStale(vessel.updatedAt, now)) return 'stale';
  return vessel.atDock ? 'docked' : 'underway';
}

/** Whether the vessel's trip data (lateness, ETA, progress) is current. */
export function isTracked(vessel: Vessel, now: Date): boolean {
  return vessel.inService && !isStale(vessel.updatedAt, now);
}

export function isLate(vessel: Vessel, now: Date): boolean {
  return isTracked(vessel, now) && vessel.lateMin >= MIN_DELAY_MIN;
}

export function getHullName(vessel: Vessel, now: Date): HullName {
  if (isLate(vessel, now)) return vessel.atDock ? 'dockedLate' : 'underwayLate';
  return getVesselStatus(vessel, now);
}

/** Null unless the vessel is under way and reports an ETA. */
export function getEta(vessel: Vessel, now: Date): string | null {
  return getVesselStatus(vessel, now) === 'underway' ? vessel.eta : null;
}

/** The elapsed fraction of the crossing, from 0 to 1. It is 0 when the departure time or the ETA is unknown. */
export function getCrossingProgress(vessel: Vessel, now: Date): number {
  const eta = getEta(vessel, now);
  if (!eta || !vessel.leftDock) return 0;
  const elapsedMin = Math.max(minutesBetween(vessel.leftDock, now), 0);
  const durationMin = minutesBetween(vessel.leftDock, eta);
  return elapsedMin >= durationMin ? 1 : elapsedMin / durationMin;
}
