import { directionBetween, DIRECTIONS } from '@dockward/core';
import { compareAsc } from 'date-fns/compareAsc';

import type { PastDeparture } from '../../operator/feeds';
import { type Departure, getLegKey, normalizeVesselName, toEpochMinute } from '../model/legs';

/** Converts rows of the operator's vessel history. Of two rows for one leg, the later departure is kept. */
export function convertHistory(rows: PastDeparture[]): Departure[] {
  const sortedRows = rows.toSorted(
    (a, b) => compareAsc(a.scheduledDepart, b.scheduledDepart) || compareAsc(a.leftDock, b.leftDock),
  );
  const previousTerminalByVessel = new Map<string, number>();
  const departureByKey = new Map<string, Departure>();
  for (const row of sortedRows) {
    const vessel = normalizeVesselName(row.vesselName);
    const terminalId = row.departTerminalId;
    // The destination is often blank, and always is between Seattle and Bremerton, the last direction from Seattle.
    const direction =
      directionBetween(terminalId, row.arriveTerminalId ?? previousTerminalByVessel.get(vessel) ?? null) ??
      DIRECTIONS.findLast(({ from }) => from.id === terminalId);
    if (!direction) continue;
    previousTerminalByVessel.set(vessel, terminalId);
    const departure = {
      vessel,
      routeId: direction.routeId,
      terminalId,
      scheduledAt: toEpochMinute(row.scheduledDepart),
      departedAt: toEpochMinute(row.leftDock),
      eta: row.eta && toEpochMinute(row.eta),
    };
    departureByKey.set(getLegKey(departure), departure);
  }
  return [...departureByKey.values()];
}
