import {
  capEta,
  computeVesselDelayMin,
  directionBetween,
  type Sailing,
  getSailingStatus,
  type Vessel,
} from '@dockward/core';

import type { VesselReport } from '../operator/feeds';
import { pacificIso } from '../pacific';

function getCappedEta(
  { eta, leftDock, departingTerminalId, arrivingTerminalId }: VesselReport,
  now: Date,
): Date | null {
  const direction = directionBetween(departingTerminalId, arrivingTerminalId);
  return eta && leftDock && direction ? capEta(eta, leftDock, direction.crossingMin, now) : eta;
}

/** The API row of one vessel. `routeSailings` are the rows of its route, sorted by scheduled time. */
export function buildVesselRow(report: VesselReport, routeSailings: Sailing[], now: Date): Vessel {
  const { position, ...fields } = report;
  const scheduledDepart = report.scheduledDepart && pacificIso(report.scheduledDepart);
  const eta = getCappedEta(report, now);
  const ownSailings = report.inService ? routeSailings.filter(({ vesselId }) => vesselId === report.id) : [];
  const current = ownSailings.find(
    (sailing) => sailing.departTerminalId === report.departingTerminalId && sailing.scheduledDepart === scheduledDepart,
  );
  return {
    ...fields,
    scheduledDepart,
    leftDock: report.leftDock && pacificIso(report.leftDock),
    eta: eta && pacificIso(eta),
    updatedAt: pacificIso(report.updatedAt),
    // The sailing's delay takes precedence, so that the map and the sailing's badge agree.
    lateMin: current ? (current.delay?.minutes ?? 0) : computeVesselDelayMin(report, now),
    nextSailingId: ownSailings.find((sailing) => getSailingStatus(sailing, now) === 'upcoming')?.id ?? null,
  };
}
