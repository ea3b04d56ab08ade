import { z } from 'zod';

export const Latitude = z.number('expected a latitude').min(-90).max(90);
export const Longitude = z.number('expected a longitude').min(-180).max(180);

export const Point = z.object({ lat: Latitude, lon: Longitude });
export type Point = z.infer<typeof Point>;

/** Where a trip to a terminal can start: Washington State, with Portland and Vancouver at its edges. */
export const REGION = { south: 45.3, north: 49.4, west: -124.9, east: -116.9 } as const;

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

export function inRegion({ lat, lon }: Point): boolean {
  return lat >= REGION.south && lat <= REGION.north && lon >= REGION.west && lon <= REGION.east;
}

export function metresBetween(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const chord = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Degrees clockwise from north, for points a few kilometres apart at most. */
export function headingBetween(from: Point, to: Point): number {
  const east = (to.lon - from.lon) * Math.cos(from.lat * RADIANS);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS + 360) % 360;
}

/** Three decimals, about a city block: as precisely as a rider's position ever leaves the phone. */
export function coarsen({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}
