import { trackFleet } from '@dockward/core';

import { BAINBRIDGE, buildTrackedSailing, SEATTLE, toTime } from '../../support/tracking';

/** One vessel's rotation: Seattle at minutes 0 and 100, Bainbridge at 50 and 150. */
export const ROTATION = [
  buildTrackedSailing(SEATTLE, BAINBRIDGE, 0),
  buildTrackedSailing(BAINBRIDGE, SEATTLE, 50),
  buildTrackedSailing(SEATTLE, BAINBRIDGE, 100),
  buildTrackedSailing(BAINBRIDGE, SEATTLE, 150),
];

/** A vessel report for `sailing`. `leftDock`, `eta` and `updatedAt` are minutes after `NOW`. */
export function buildReport(sailing, { leftDock = null, eta = null, updatedAt = null, ...fields } = {}) {
  return {
    id: sailing.vesselId,
    name: sailing.vesselName,
    inService: true,
    atDock: leftDock === null,
    departingTerminalId: sailing.departTerminalId,
    arrivingTerminalId: sailing.arriveTerminalId,
    scheduledDepart: sailing.scheduledDepart,
    leftDock: toTime(leftDock),
    eta: toTime(eta),
    updatedAt: toTime(updatedAt),
    ...fields,
  };
}

/** Feeds each poll's result into the next, as the server does. A report without `updatedAt` is as of its poll. */
export function createFleetTracker(sailings = ROTATION) {
  let result = { sailings, trackedAt: new Map() };
  const getState = (sailing) => result.sailings.find(({ id }) => id === sailing.id).state;
  return {
    poll(minute, ...reports) {
      const fleet = reports.map((report) => ({ ...report, updatedAt: report.updatedAt ?? toTime(minute) }));
      result = trackFleet(result.sailings, fleet, toTime(minute));
    },
    getState,
    getDelayMin: (sailing) => getState(sailing).delay?.minutes ?? 0,
    isTracked: (sailing) => result.trackedAt.has(sailing.id),
  };
}
