import { inRegion, metresBetween, type Point } from '@dockward/core';

import type { Footpath, TransferWalks } from '../timetable';
import {
  createWalkEndpoint,
  estimateWalkMinutes,
  getLongitudeScale,
  METRES_PER_DEGREE,
  type WalkEndpoint,
} from './walks';

export const MAX_TRANSFER_WALK_M = 400;

const CELLS_PER_DEGREE = 200;

export interface StopLocator {
  /** Returns the walks of at most `maxMetres` between `point` and the stops. */
  findFootpaths(point: Point, maxMetres: number): Footpath[];
}

const toCell = (degrees: number) => Math.floor(degrees * CELLS_PER_DEGREE);
const getCellKey = (row: number, column: number) => row * 360 * CELLS_PER_DEGREE + column;

/** Indexes `stops` in a uniform grid. No walk reaches a stop in open water or outside the region. */
export function createStopLocator(stops: readonly Point[]): StopLocator {
  const cells = new Map<number, { stopIndex: number; endpoint: WalkEndpoint }[]>();
  stops.forEach((stop, stopIndex) => {
    const endpoint = inRegion(stop) && createWalkEndpoint(stop);
    if (!endpoint) return;
    const key = getCellKey(toCell(stop.lat), toCell(stop.lon));
    const cell = cells.get(key) ?? [];
    cell.push({ stopIndex, endpoint });
    cells.set(key, cell);
  });

  return {
    findFootpaths(point, maxMetres) {
      const start = inRegion(point) && createWalkEndpoint(point);
      if (!start) return [];
      const latSpan = maxMetres / METRES_PER_DEGREE;
      const lonSpan = latSpan / getLongitudeScale(point.lat);
      const footpaths: Footpath[] = [];
      for (let row = toCell(point.lat - latSpan); row <= toCell(point.lat + latSpan); row++) {
        for (let column = toCell(point.lon - lonSpan); column <= toCell(point.lon + lonSpan); column++) {
          for (const { stopIndex, endpoint } of cells.get(getCellKey(row, column)) ?? []) {
            if (metresBetween(start, endpoint) > maxMetres) continue;
            const walkMin = estimateWalkMinutes(start, endpoint, maxMetres);
            if (walkMin !== null) footpaths.push({ stopIndex, walkMin });
          }
        }
      }
      return footpaths;
    },
  };
}

export function computeTransferWalks(stops: readonly Point[]): TransferWalks {
  const locator = createStopLocator(stops);
  const walks: Footpath[] = [];
  const offsets = [0];
  for (const stop of stops) {
    walks.push(...locator.findFootpaths(stop, MAX_TRANSFER_WALK_M));
    offsets.push(walks.length);
  }
  return {
    offsets: Int32Array.from(offsets),
    stopIndexes: Int32Array.from(walks, (walk) => walk.stopIndex),
    walkMinutes: Uint8Array.from(walks, (walk) => walk.walkMin),
  };
}
