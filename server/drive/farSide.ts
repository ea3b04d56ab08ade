import { metresBetween, type Point } from '@dockward/core';

/** South to north through the Narrows, Colvos Passage, the main basin, Admiralty Inlet and the Strait to the ocean. */
const CENTRE_LINE: Point[] = [
  { lat: 47.13, lon: -122.68 },
  { lat: 47.268, lon: -122.55 },
  { lat: 47.32, lon: -122.56 },
  { lat: 47.4, lon: -122.535 },
  { lat: 47.51, lon: -122.484 },
  { lat: 47.57, lon: -122.45 },
  { lat: 47.85, lon: -122.44 },
  { lat: 47.98, lon: -122.62 },
  { lat: 48.2, lon: -122.8 },
  { lat: 48.5, lon: -124.9 },
  { lat: 49.5, lon: -124.9 },
];

/** Gig Harbor to Point Defiance and Tacoma to Bremerton cross the Narrows with less detour than this. */
const MIN_DETOUR_KM = 25;

/** Null south of the Sound, where no water lies between the two shores. */
function getShore({ lat, lon }: Point): 'east' | 'west' | null {
  const northIndex = CENTRE_LINE.findIndex((vertex) => vertex.lat > lat);
  const south = CENTRE_LINE[northIndex - 1];
  const north = CENTRE_LINE[northIndex];
  if (!south || !north) return null;
  const centreLon = south.lon + ((north.lon - south.lon) * (lat - south.lat)) / (north.lat - south.lat);
  return lon < centreLon ? 'west' : 'east';
}

export function areOnOppositeShores(origin: Point, entrance: Point): boolean {
  const originShore = getShore(origin);
  return originShore !== null && originShore !== getShore(entrance);
}

/** Whether a drive of `distanceKm` from `origin` to a terminal's `entrance` goes the long way round the Sound. */
export function isFarSide(origin: Point, entrance: Point, distanceKm: number): boolean {
  return areOnOppositeShores(origin, entrance) && distanceKm - metresBetween(origin, entrance) / 1000 > MIN_DETOUR_KM;
}
