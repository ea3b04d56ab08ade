import { inMinutes } from '../../dev/fixtures/rows';

/** A `/vessels` row. By default the Wenatchee, on time, 18 minutes into a 33-minute crossing at `NOW`. */
export function createVessel(fields = {}) {
  return {
    id: 37,
    name: 'Wenatchee',
    lat: 47.6071,
    lon: -122.428,
    headingDeg: 97,
    speedKn: 17.4,
    atDock: false,
    inService: true,
    routeId: 'sea-bi',
    departingTerminalId: 3,
    departingTerminalName: 'Bainbridge Island',
    arrivingTerminalId: 7,
    arrivingTerminalName: 'Seattle',
    scheduledDepart: '2027-01-12T11:40:00-08:00',
    leftDock: '2027-01-12T11:42:00-08:00',
    eta: '2027-01-12T12:15:00-08:00',
    updatedAt: inMinutes(0),
    lateMin: 0,
    nextSailingId: '2027-01-12_7_3_29996460',
    ...fields,
  };
}

export function createVesselsReply(vessels, { asOf = inMinutes(0), healthy = true } = {}) {
  return { asOf, vessels, source: { fetchedAt: asOf, healthy } };
}
