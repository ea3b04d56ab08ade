import { type Sailing, type Vessel } from '@dockward/core';

import { type Departure, getLegKey, type Leg, normalizeVesselName, toEpochMinute } from './model/legs';

/** A later ETA is a fault in the feed. */
const MAX_CROSSING_MIN = 180;

export interface LiveState {
  vessels: Vessel[];
  now: Date;
  /** By `getLegKey`. A vessel reports an ETA only while under way, so those of its earlier legs come from the log. */
  getLoggedDeparture(key: string): Departure | undefined;
}

function getReportedEta(vessel: Vessel | undefined, sailing: Sailing, departedAt: number): number | undefined {
  const isOnSailing =
    vessel?.departingTerminalId === sailing.departTerminalId && vessel.scheduledDepart === sailing.scheduledDepart;
  if (!isOnSailing || !vessel.eta) return undefined;
  const eta = toEpochMinute(vessel.eta);
  return eta > departedAt && eta - departedAt <= MAX_CROSSING_MIN ? eta : undefined;
}

/** The rows of one departure to two destinations give equal legs. */
export function convertSailing(sailing: Sailing, { vessels, getLoggedDeparture }: LiveState): Leg {
  const leg: Leg = {
    // A sailing with no assigned vessel must not inherit another sailing's delay.
    vessel: normalizeVesselName(sailing.vesselName ?? sailing.id),
    routeId: sailing.routeId,
    terminalId: sailing.departTerminalId,
    scheduledAt: toEpochMinute(sailing.scheduledDepart),
    departedAt: null,
    eta: null,
  };
  const vessel = vessels.find(({ id }) => id === sailing.vesselId);
  if (!sailing.leftDock) {
    return { ...leg, observedAt: sailing.tracked && vessel ? toEpochMinute(vessel.updatedAt) : -Infinity };
  }

  const departedAt = toEpochMinute(sailing.leftDock);
  const eta = getReportedEta(vessel, sailing, departedAt) ?? getLoggedDeparture(getLegKey(leg))?.eta ?? null;
  return { ...leg, departedAt, eta };
}
