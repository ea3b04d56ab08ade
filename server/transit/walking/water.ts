import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Point } from '@dockward/core';

const LAYER_DIRECTORY = join(import.meta.dirname, '../../../assets/chart/layers');

/** About 11 m between scanlines. */
const SCANLINES_PER_DEGREE = 10_000;

type Position = [lon: number, lat: number];

/** A polygon layer, as the sorted longitudes at which its outlines cross each scanline of latitude. */
interface Layer {
  crossings: Map<number, number[]>;
  west: number;
  east: number;
}

function loadLayer(fileName: string): Layer {
  const { features } = JSON.parse(readFileSync(join(LAYER_DIRECTORY, fileName), 'utf8')) as {
    features: { geometry: { coordinates: Position[][] } }[];
  };
  const layer: Layer = { crossings: new Map(), west: Infinity, east: -Infinity };
  for (const ring of features.flatMap(({ geometry }) => geometry.coordinates)) {
    ring.forEach((position, index) => addEdge(layer, ring[index - 1] ?? position, position));
  }
  for (const longitudes of layer.crossings.values()) longitudes.sort((a, b) => a - b);
  return layer;
}

function addEdge(layer: Layer, [fromLon, fromLat]: Position, [toLon, toLat]: Position): void {
  layer.west = Math.min(layer.west, toLon);
  layer.east = Math.max(layer.east, toLon);
  const fromY = fromLat * SCANLINES_PER_DEGREE;
  const toY = toLat * SCANLINES_PER_DEGREE;
  for (let scanline = Math.ceil(Math.min(fromY, toY)); scanline < Math.max(fromY, toY); scanline++) {
    const longitudes = layer.crossings.get(scanline) ?? [];
    longitudes.push(fromLon + ((toLon - fromLon) * (scanline - fromY)) / (toY - fromY));
    layer.crossings.set(scanline, longitudes);
  }
}

/** Even-odd test. Undefined outside the extent of `layer`. */
function containsPoint(layer: Layer, { lat, lon }: Point): boolean | undefined {
  const longitudes = layer.crossings.get(Math.round(lat * SCANLINES_PER_DEGREE));
  if (!longitudes || lon <= layer.west || lon >= layer.east) return undefined;
  return longitudes.findIndex((crossing) => crossing > lon) % 2 === 1;
}

let layers: { land: Layer; lakes: Layer } | undefined;

/** Whether `point` is in the sea or a lake of the chart. Everything beyond the chart counts as land. */
export function isWater(point: Point): boolean {
  layers ??= { land: loadLayer('land.geojson'), lakes: loadLayer('lakes.geojson') };
  return containsPoint(layers.land, point) === false || containsPoint(layers.lakes, point) === true;
}
