import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';

/** On the Kitsap Peninsula, clear of every track and inside the map's initial view. */
const CENTER = { lon: -122.604, lat: 47.448 };
const RADIUS_DEG = 0.0245;
const MIN_ZOOM = 9;
const TICK_INTERVAL_DEG = 10;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The position at `bearingDeg` from the centre; `distance` is a fraction of the radius. */
function getPosition(bearingDeg: number, distance: number): Position {
  const east = Math.sin(bearingDeg * RADIANS_PER_DEGREE) / Math.cos(CENTER.lat * RADIANS_PER_DEGREE);
  const north = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  return [CENTER.lon + east * distance * RADIUS_DEG, CENTER.lat + north * distance * RADIUS_DEG];
}

function listBearings(intervalDeg: number): number[] {
  return Array.from({ length: 360 / intervalDeg }, (_, index) => index * intervalDeg);
}

function buildRing(distance: number): Position[] {
  return [...listBearings(3), 0].map((bearing) => getPosition(bearing, distance));
}

/** One half of a star point: `side` is -1 for the anticlockwise half and 1 for the clockwise half. */
function buildStarHalf(bearingDeg: number, side: -1 | 1): Position[] {
  const tip = getPosition(bearingDeg, bearingDeg % 90 === 0 ? 0.72 : 0.42);
  return [getPosition(0, 0), tip, getPosition(bearingDeg + side * 22.5, 0.22), getPosition(0, 0)];
}

function createFeature(part: string, geometry: Geometry): Feature {
  return { type: 'Feature', properties: { part, minzoom: MIN_ZOOM }, geometry };
}

/** A compass rose aligned with true north. */
export function buildCompassRose(): FeatureCollection {
  const ticks = listBearings(TICK_INTERVAL_DEG).map((bearing) => [
    getPosition(bearing, 1),
    getPosition(bearing, bearing % 30 === 0 ? 0.8 : 0.9),
  ]);
  const outlinedHalves = listBearings(45).map((bearing) => buildStarHalf(bearing, -1));
  const filledHalves = listBearings(45).map((bearing) => [buildStarHalf(bearing, 1)]);
  return {
    type: 'FeatureCollection',
    features: [
      createFeature('outline', { type: 'MultiLineString', coordinates: [buildRing(1), ...ticks, ...outlinedHalves] }),
      createFeature('fill', { type: 'MultiPolygon', coordinates: filledHalves }),
      createFeature('north', { type: 'Point', coordinates: getPosition(0, 1) }),
    ],
  };
}
