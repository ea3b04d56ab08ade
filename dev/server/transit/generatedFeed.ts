import type { Point } from '@dockward/core';

import { createCalendarRow, formatGtfsTime, type GtfsRow, type GtfsTables } from './gtfsFiles';
import { isWater } from '../../../server/transit/walking/water';
import { createSeededRandom } from '../../random';

/** From Fauntleroy to Edmonds, on the east side of the Sound. */
export const SEATTLE_AREA = { south: 47.48, north: 47.84, west: -122.41, east: -122.1 };

/** The terminals inside `SEATTLE_AREA`. */
export const SEATTLE_AREA_TERMINAL_IDS = [7, 8, 9];

/** About 280 m between neighbouring stops. */
const GRID_STEP = { lat: 0.0025, lon: 0.0037 };

export interface GeneratorOptions {
  seed: string;
  connectionCount: number;
  tripsPerRoute?: number;
  area?: typeof SEATTLE_AREA;
  /** The first and last hour at which trips start. */
  serviceHours?: [number, number];
  /** The weekdays of each service, as `createCalendarRow` takes them. Trips are spread evenly over the services. */
  services?: string[];
}

export function pickLandPoint(random: () => number, { south, north, west, east } = SEATTLE_AREA): Point {
  for (;;) {
    const point = { lat: south + random() * (north - south), lon: west + random() * (east - west) };
    if (!isWater(point)) return point;
  }
}

/** Returns the grid points on land along the line between two points, one at every second step. */
function listGridPoints(from: Point, to: Point): Point[] {
  const stepCount = Math.hypot((to.lat - from.lat) / GRID_STEP.lat, (to.lon - from.lon) / GRID_STEP.lon);
  const points: Point[] = [];
  for (let step = 0; step < stepCount; step += 2) {
    const snapToGrid = (axis: keyof Point) =>
      Math.round((from[axis] + ((to[axis] - from[axis]) * step) / stepCount) / GRID_STEP[axis]) * GRID_STEP[axis];
    points.push({ lat: snapToGrid('lat'), lon: snapToGrid('lon') });
  }
  return points.filter((point) => !isWater(point));
}

/**
 * Generates a feed for 2027 of straight routes that cross on a grid of stops. Running times vary, so trips overtake
 * each other, and one call in twenty has no pickup or no drop-off.
 */
export function generateFeed(options: GeneratorOptions): GtfsTables {
  const { seed, connectionCount, tripsPerRoute = 70, area, serviceHours = [5, 24], services = ['1111111'] } = options;
  const random = createSeededRandom(seed);
  const stops = new Map<string, GtfsRow>();
  const routes: GtfsRow[] = [];
  const trips: GtfsRow[] = [];
  const stopTimes: GtfsRow[] = [];

  function addStop({ lat, lon }: Point): string {
    const id = `${lat.toFixed(4)}${lon.toFixed(4)}`;
    stops.set(id, { stop_id: id, stop_name: id, stop_lat: lat.toFixed(4), stop_lon: lon.toFixed(4) });
    return id;
  }

  function addTrip(routeId: number, stopIds: string[], startSec: number): void {
    const tripId = trips.length;
    trips.push({ route_id: routeId, service_id: Math.floor(random() * services.length), trip_id: tripId });
    let seconds = startSec;
    stopIds.forEach((stopId, sequence) => {
      const dwellSec = random() < 0.1 ? 90 : 0;
      stopTimes.push({
        trip_id: tripId,
        stop_id: stopId,
        stop_sequence: sequence,
        arrival_time: formatGtfsTime(seconds),
        departure_time: formatGtfsTime(seconds + dwellSec),
        pickup_type: random() < 0.05 ? 1 : 0,
        drop_off_type: random() < 0.05 ? 1 : 0,
      });
      seconds += dwellSec + Math.floor(random() * 140);
    });
  }

  const [firstHour, lastHour] = serviceHours;
  const headwaySec = ((lastHour - firstHour) * 3600) / tripsPerRoute;
  while (stopTimes.length - trips.length < connectionCount) {
    const stopIds = listGridPoints(pickLandPoint(random, area), pickLandPoint(random, area)).map(addStop);
    if (stopIds.length < 2) continue;
    const routeId = routes.length;
    routes.push({ route_id: routeId, route_short_name: `${seed}-${routeId}`, route_type: 3 });
    for (const direction of [stopIds, stopIds.toReversed()]) {
      const firstStartSec = firstHour * 3600 + random() * headwaySec;
      for (let trip = 0; trip < tripsPerRoute; trip++)
        addTrip(routeId, direction, Math.floor(firstStartSec + trip * headwaySec));
    }
  }

  return {
    agency: [{ agency_name: `Generated ${seed}`, agency_timezone: 'America/Los_Angeles' }],
    calendar: services.map((weekdays, id) => createCalendarRow(String(id), weekdays, '2027-01-01', '2027-12-31')),
    stops: [...stops.values()],
    routes,
    trips,
    stop_times: stopTimes,
  };
}
