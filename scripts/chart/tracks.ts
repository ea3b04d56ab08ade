import type { LineString, Position } from 'geojson';

import { readLayer } from './layers';

/** The lines of each covered route by route id, and those of every other route under `other`. */
export function buildRouteTracks(): Record<string, Position[][]> {
  const { features } = readLayer<LineString, { route: string; covered: boolean }>('ferry_routes');
  const tracks: Record<string, Position[][]> = {};
  for (const { geometry, properties } of features) {
    (tracks[properties.covered ? properties.route : 'other'] ??= []).push(geometry.coordinates);
  }
  return tracks;
}
