import type { LineString, Position } from 'geojson';
import { format } from 'prettier';

import { readLayer } from './layers';

/** JSON with the lines of each covered route by route id, and those of every other route under `other`. */
export async function buildTracksFile(): Promise<Uint8Array> {
  const { features } = readLayer<LineString, { route: string; covered: boolean }>('ferry_routes');
  const tracks: Record<string, Position[][]> = {};
  for (const { geometry, properties } of features) {
    (tracks[properties.covered ? properties.route : 'other'] ??= []).push(geometry.coordinates);
  }
  return Buffer.from(await format(JSON.stringify(tracks), { parser: 'json' }));
}
