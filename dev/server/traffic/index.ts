import { createFlowRow, createTravelTimeRow } from './wireRows';
import type { WireFeed } from '../operator';
import { createRange, MOTORWAY, TOWNS } from '../roads/sampleRoads';

const STATION_SPACING_DEG = 0.008;
const SEATTLE_LAT = 47.6;
const NORTHGATE_LAT = 47.7;

const WIDE_OPEN = 1;
const HEAVY = 3;

function createFlowRows(now: Date) {
  return createRange(MOTORWAY.southLat, MOTORWAY.northLat, STATION_SPACING_DEG).flatMap((lat) => [
    createFlowRow(lat, 'NB', WIDE_OPEN, now),
    createFlowRow(lat, 'SB', lat > SEATTLE_LAT && lat < NORTHGATE_LAT ? HEAVY : WIDE_OPEN, now),
  ]);
}

function createTravelTimeRows(now: Date) {
  const everettLat = TOWNS.everett.lat;
  return [
    createTravelTimeRow('Everett-Seattle', everettLat, SEATTLE_LAT, 40, now),
    createTravelTimeRow('Everett-Seattle HOV', everettLat, SEATTLE_LAT, 28, now),
    createTravelTimeRow('Everett-Seattle EL', everettLat, SEATTLE_LAT, 0, now),
    createTravelTimeRow('Seattle-Everett', SEATTLE_LAT, everettLat, 25, now),
  ];
}

/** WSDOT's traffic feeds for the sample motorway. Southbound traffic is always heavy from Northgate to Seattle. */
export const registerTrafficRoutes: WireFeed = (app, clock) => {
  app.get('/Traffic/api/TrafficFlow/TrafficFlowREST.svc/GetTrafficFlowsAsJson', () => createFlowRows(clock.now()));
  app.get('/Traffic/api/TravelTimes/TravelTimesREST.svc/GetTravelTimesAsJson', () => createTravelTimeRows(clock.now()));
};
