import { compareAsc } from 'date-fns/compareAsc';

import { ferryApi, isBetweenDates, formatVesselSegment } from './api';
import { FLEET, type VesselName } from './fleet';
import { alertRow, historyRow, terminalComboRow, terminalSpaceRow, vesselRow } from './wireRows';
import type { FerryWorld } from './world';
import type { WireFeed } from '../operator';

const inOrder = <Row extends { at: Date }>(rows: Row[]) => rows.toSorted((a, b) => compareAsc(a.at, b.at));

export function serveWorld(world: FerryWorld): WireFeed {
  return ferryApi({
    terminalCombo(date, from, to) {
      const trips = world.timetable(date).filter((trip) => trip.from === from && trip.to === to);
      return trips.length > 0 ? terminalComboRow(from, to, inOrder(trips)) : undefined;
    },
    vessels: (now) => world.boats(now).map(vesselRow),
    space(now) {
      const counts = inOrder(world.counts(now));
      const countsAt = (terminalId: number) => counts.filter(({ from }) => from === terminalId);
      return [...new Set(counts.map(({ from }) => from))].map((id) => terminalSpaceRow(id, countsAt(id)));
    },
    alerts: (now) => world.notices(now).map(alertRow),
    history(name, from, to, now) {
      const vessel = (Object.keys(FLEET) as VesselName[]).find((each) => formatVesselSegment(each) === name);
      if (!vessel) return [];
      return inOrder(world.crossings(vessel, from, to))
        .filter(({ at, leftDock }) => isBetweenDates(at, from, to) && leftDock <= now)
        .map(historyRow);
    },
  });
}
