import { type Sailing, sailingStatus, type Vessel } from '@dockward/core';

import { type Departure, getLegKey, type Leg, normalizeVesselName, toEpochMinute } from './model/legs';

/** A later ETA is a fault in the feed. */
const MAX_CROSSING_MIN = 180;

export interface LiveState {
  vessels: Vessel[];
  now: Date;
  /** By `getLegKey`. A vessel reports an ETA only while under way, so those of its earlier legs come from the log. */
  getLoggedDeparture(key: string): Departure | undefined;
}

function findReportedEta(sailing: Sailing, departedAt: number, vessels: Vessel[]): number | undefined {
  const vessel = vessels.find(
    ({ id, departingTerminalId, scheduledDepart }) =>
      id === sailing.vesselId &&
      departingTerminalId === sailing.departTerminalId &&
      scheduledDepart === sailing.scheduledDepart,
  );
  if (!vessel?.eta) return undefined;
  const eta = toEpochMinute(vessel.eta);
  return eta > departedAt && eta - departedAt <= MAX_CROSSING_MIN ? eta : undefined;
}

/** The rows of one departure to two destinations give equal legs. */
export function convertSailing(sailing: Sailing, { vessels, now, getLoggedDeparture }: LiveState): Leg {
  const leg: Leg = {
    // A sailing with no assigned vessel must not inherit another sailing's delay.
    vessel: normalizeVesselName(sailing.vesselName ?? sailing.id),
    routeId: sailing.routeId,
    terminalId: sailing.departTerminalId,
    scheduledAt: toEpochMinute(sailing.scheduledDepart),
    departedAt: null,
    eta: null,
  };
  if (!sailing.leftDock) return sailingStatus(sailing, now) === 'upcoming' ? leg : { ...leg, isUnobserved: true };

  const departedAt = toEpochMinute(sailing.leftDock);
  const eta = findReportedEta(sailing, departedAt, vessels) ?? getLoggedDeparture(getLegKey(leg))?.eta ?? null;
  return { ...leg, departedAt, eta };
}
