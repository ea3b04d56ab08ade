import { RouteId } from '@dockward/core';

import { FLEET } from './fleet';
import { TERMINAL_NAMES } from './tracks';
import type { Boat, Count, Crossing, Notice, Trip } from './world';
import { HISTORY_TERMINALS } from '../../../server/operator/ferries/history';
import { ROUTE_NUMBERS } from '../../../server/operator/ferries/routes';
import { wireDate } from '../wireDate';

/** The repair yard has a terminal id, but is in no list of terminals. */
export const YARD = { id: 122, name: 'Eagle Harbor' };

const optionalDate = (time: Date | null) => time && wireDate(time);
const terminalName = (id: number) => TERMINAL_NAMES.get(id) ?? YARD.name;
const historyName = (id: number) => [...HISTORY_TERMINALS].find(([, each]) => each === id)?.[0] ?? terminalName(id);

function terminalFields(from: number, to: number | null) {
  return {
    DepartingTerminalID: from,
    DepartingTerminalName: terminalName(from),
    ArrivingTerminalID: to,
    ArrivingTerminalName: to && terminalName(to),
  };
}

function vesselFields({ vessel }: Pick<Trip, 'vessel'>) {
  return { VesselID: FLEET[vessel].id, VesselName: vessel };
}

export function terminalComboRow(from: number, to: number, trips: Trip[]) {
  const notes = [...new Set(trips.flatMap(({ note }) => note ?? []))];
  return {
    ...terminalFields(from, to),
    Annotations: notes,
    Times: trips.map((trip) => ({
      DepartingTime: wireDate(trip.at),
      ArrivingTime: null,
      LoadingRule: trip.takesCars ? 3 : 1,
      ...vesselFields(trip),
      VesselPositionNum: trip.position,
      AnnotationIndexes: trip.note === null ? [] : [notes.indexOf(trip.note)],
    })),
  };
}

export function terminalSpaceRow(terminalId: number, counts: Count[]) {
  return {
    TerminalID: terminalId,
    TerminalName: terminalName(terminalId),
    IsNoFareCollected: null,
    DepartingSpaces: counts.map((count) => ({
      Departure: wireDate(count.at),
      IsCancelled: count.cancelled,
      ...vesselFields(count),
      MaxSpaceCount: count.capacity,
      SpaceForArrivalTerminals: [
        {
          TerminalID: count.to,
          TerminalName: terminalName(count.to),
          DisplayDriveUpSpace: count.spaces !== null,
          DriveUpSpaceCount: count.spaces,
          MaxSpaceCount: count.capacity,
          ArrivalTerminalIDs: [count.to],
        },
      ],
    })),
  };
}

export function vesselRow(boat: Boat) {
  return {
    ...vesselFields(boat),
    ...terminalFields(boat.from, boat.to),
    Latitude: Number(boat.lat.toFixed(6)),
    Longitude: Number(boat.lon.toFixed(6)),
    Speed: Number(boat.speedKn.toFixed(1)),
    Heading: Math.round(boat.headingDeg) % 360,
    InService: boat.inService,
    AtDock: boat.atDock,
    LeftDock: optionalDate(boat.leftDock),
    Eta: optionalDate(boat.eta),
    ScheduledDeparture: optionalDate(boat.scheduled),
    OpRouteAbbrev: boat.route ? [boat.route] : [],
    VesselPositionNum: boat.position,
    TimeStamp: wireDate(boat.updatedAt),
  };
}

export function alertRow({ id, routes, title, text, at }: Notice) {
  return {
    BulletinID: id,
    AlertFullTitle: title,
    RouteAlertText: title,
    BulletinText: text,
    PublishDate: wireDate(at),
    AlertType: 'All Alerts',
    AllRoutesFlag: routes.length === RouteId.options.length,
    AffectedRouteIDs: routes.flatMap((routeId) => ROUTE_NUMBERS[routeId]),
  };
}

export function historyRow({ vessel, from, to, at, leftDock, eta }: Crossing) {
  return {
    // This feed numbers the boats differently from the others.
    VesselId: 1000 + FLEET[vessel].id,
    Vessel: vessel,
    Departing: historyName(from),
    Arriving: historyName(to),
    ScheduledDepart: wireDate(at),
    ActualDepart: wireDate(leftDock),
    EstArrival: optionalDate(eta),
  };
}
