import { minutesBetween } from '@dockward/core';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import type { VesselName } from '../fleet';
import { fixAlong, trackBetween } from '../tracks';
import { YARD } from '../wireRows';
import type { Boat } from '../world';
import type { Leg } from './legs';
import { ROTATIONS } from './rotations';

/** The operator publishes no ETA until this long after departure. */
const ETA_LAG_MIN = 1;

/** It is in service, but its reports are always `STALE_REPORT_AGE_MIN` old. */
const STALE_VESSEL: VesselName = 'Tillikum';
const STALE_REPORT_AGE_MIN = 12;

interface IdleVessel {
  vessel: VesselName;
  lat: number;
  lon: number;
  reportAgeHours: number;
}

const IDLE_VESSELS: IdleVessel[] = [
  { vessel: 'Chelan', lat: 47.6201, lon: -122.5122, reportAgeHours: 0 },
  { vessel: 'Issaquah', lat: 47.62, lon: -122.5132, reportAgeHours: 0 },
  { vessel: 'Kaleetan', lat: 47.6197, lon: -122.5141, reportAgeHours: 0 },
  { vessel: 'Kitsap', lat: 47.6194, lon: -122.515, reportAgeHours: 300 },
];

function locateActiveVessel({ vessel, position, from, to, at, leftDock, eta }: Leg, updatedAt: Date): Boat {
  const track = trackBetween(from, to);
  const elapsedMin = minutesBetween(leftDock, updatedAt);
  const atDock = elapsedMin < 0;
  return {
    ...fixAlong(track, elapsedMin, minutesBetween(leftDock, eta)),
    vessel,
    route: track.route,
    position,
    inService: true,
    atDock,
    from,
    to,
    scheduled: at,
    leftDock: atDock ? null : leftDock,
    eta: elapsedMin < ETA_LAG_MIN ? null : eta,
    updatedAt,
  };
}

function locateIdleVessel({ reportAgeHours, ...vessel }: IdleVessel, now: Date): Boat {
  return {
    ...vessel,
    headingDeg: 295,
    speedKn: 0,
    route: null,
    position: null,
    inService: false,
    atDock: true,
    from: YARD.id,
    to: null,
    scheduled: null,
    leftDock: null,
    eta: null,
    updatedAt: subHours(now, reportAgeHours),
  };
}

/** One report per vessel of the fleet. `legs` are sorted by scheduled time. */
export function listPositions(legs: Leg[], now: Date): Boat[] {
  const active = ROTATIONS.flatMap(({ vessel }) => {
    const updatedAt = vessel === STALE_VESSEL ? subMinutes(now, STALE_REPORT_AGE_MIN) : now;
    const currentLeg = legs.find((leg) => leg.vessel === vessel && !leg.cancelled && leg.eta > updatedAt);
    return currentLeg ? locateActiveVessel(currentLeg, updatedAt) : [];
  });
  return [...active, ...IDLE_VESSELS.map((vessel) => locateIdleVessel(vessel, now))];
}
