import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';

export const CHART_DIRECTORY = join(dirname(fileURLToPath(import.meta.url)), '../../assets/chart');

/** Reads `assets/chart/layers/<name>.geojson`. */
export function readLayer<Shape extends Geometry = Geometry, Properties = GeoJsonProperties>(
  name: string,
): FeatureCollection<Shape, Properties> {
  return JSON.parse(readFileSync(join(CHART_DIRECTORY, 'layers', `${name}.geojson`), 'utf8'));
}
