import { clampNumber, type Point } from '@dockward/core';
import type { Position } from 'geojson';

import { CAMERA_ZOOM, CHART_BOUNDS } from './constants';
import type { Bounds, LngLat } from '../services/chart';

const [WEST, SOUTH, EAST, NORTH] = CHART_BOUNDS;

export function toLngLat({ lat, lon }: Point): LngLat {
  return [lon, lat];
}

export function toPoint([lon, lat]: LngLat): Point {
  return { lat, lon };
}

export function isOnChart({ lat, lon }: Point): boolean {
  return lon >= WEST && lon <= EAST && lat >= SOUTH && lat <= NORTH;
}

/** The nearest position inside `CHART_BOUNDS`. */
export function clampToChart([lon, lat]: LngLat): LngLat {
  return [clampNumber(lon, WEST, EAST), clampNumber(lat, SOUTH, NORTH)];
}

export function clampZoom(zoom: number): number {
  return clampNumber(zoom, CAMERA_ZOOM.min, CAMERA_ZOOM.max);
}

/** The smallest box that contains all `positions`. */
export function computeBounds(positions: Position[]): Bounds {
  const longitudes = positions.map(([lon = 0]) => lon);
  const latitudes = positions.map(([, lat = 0]) => lat);
  return [Math.min(...longitudes), Math.min(...latitudes), Math.max(...longitudes), Math.max(...latitudes)];
}
