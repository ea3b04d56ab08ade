import { metresBetween, type Point } from '@dockward/core';

import { isWater } from './water';

export const METRES_PER_DEGREE = 111_195;

/** Straight-line metres a minute: 1.3 m/s along streets that are 1.3 times as long as the line. */
const METRES_PER_MINUTE = 60;

const SAMPLE_SPACING_M = 15;

/** The chart omits piers, so ferry stops lie in its water, up to this far from the shore. */
const MAX_PIER_M = 350;
const PIER_DIRECTION_COUNT = 16;

/** Sideways offsets of a walk's midpoint, as fractions of its length, tried in order to get round a cove. */
const DETOUR_OFFSETS = [0, 0.1, -0.1, 0.25, -0.25, 0.5, -0.5];

/** One end of a walk: the nearest point on land, and the distance to it. */
export interface WalkEndpoint extends Point {
  shore: Point;
  pierM: number;
}

export const getLongitudeScale = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** Returns null for a point in open water. */
export function createWalkEndpoint({ lat, lon }: Point): WalkEndpoint | null {
  for (let pierM = 0; pierM <= MAX_PIER_M; pierM += SAMPLE_SPACING_M) {
    for (let direction = 0; direction < PIER_DIRECTION_COUNT; direction++) {
      const angle = (2 * Math.PI * direction) / PIER_DIRECTION_COUNT;
      const shore = {
        lat: lat + (pierM * Math.cos(angle)) / METRES_PER_DEGREE,
        lon: lon + (pierM * Math.sin(angle)) / METRES_PER_DEGREE / getLongitudeScale(lat),
      };
      if (!isWater(shore)) return { lat, lon, shore, pierM };
    }
  }
  return null;
}

/** A single wet sample is tolerated: it is a creek mouth, or the line grazing the shore. */
function crossesWater(from: Point, to: Point): boolean {
  const sampleCount = Math.ceil(metresBetween(from, to) / SAMPLE_SPACING_M);
  let wasWet = false;
  for (let sample = 1; sample <= sampleCount; sample++) {
    const fraction = sample / sampleCount;
    const isWet = isWater({
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    });
    if (isWet && wasWet) return true;
    wasWet = isWet;
  }
  return wasWet;
}

function getDetourPoint(from: Point, to: Point, offset: number): Point {
  const lat = (from.lat + to.lat) / 2;
  const scale = getLongitudeScale(lat);
  return {
    lat: lat + (to.lon - from.lon) * scale * offset,
    lon: (from.lon + to.lon) / 2 - ((to.lat - from.lat) / scale) * offset,
  };
}

/** Returns whole minutes on foot, or null when no line of at most `maxMetres`, straight or bent once, stays on land. */
export function estimateWalkMinutes(from: WalkEndpoint, to: WalkEndpoint, maxMetres: number): number | null {
  // A fixed order makes the result exactly symmetric, which `listRides` relies on.
  if (from.lat > to.lat || (from.lat === to.lat && from.lon > to.lon)) return estimateWalkMinutes(to, from, maxMetres);

  // Two berths of one pier.
  const directMetres = metresBetween(from, to);
  if (directMetres <= Math.min(from.pierM, to.pierM, METRES_PER_MINUTE) && !crossesWater(from.shore, to.shore)) {
    return Math.ceil(directMetres / METRES_PER_MINUTE);
  }

  for (const offset of DETOUR_OFFSETS) {
    const via = getDetourPoint(from.shore, to.shore, offset);
    const metres = from.pierM + metresBetween(from.shore, via) + metresBetween(via, to.shore) + to.pierM;
    if (metres > maxMetres) return null;
    if (!crossesWater(from.shore, via) && !crossesWater(to.shore, via)) return Math.ceil(metres / METRES_PER_MINUTE);
  }
  return null;
}
