import { headingBetween, metresBetween, type Point } from '@dockward/core';

import type { FlowReading } from '../../operator/traffic';
import type { HighwaySegment } from '../route';

const MAX_SENSOR_DISTANCE_M = 1_000;
/** Measured across the direction of travel. It separates parallel highways that carry no route number. */
const MAX_LATERAL_OFFSET_M = 300;
const MAX_HEADING_DIFFERENCE_DEG = 60;

/** Neighbouring stations further apart than this, or nearly coincident, say nothing about a road's local heading. */
const MAX_NEIGHBOUR_DISTANCE_M = 3_000;
const MIN_BASELINE_M = 100;

/** At least `MAX_SENSOR_DISTANCE_M` in both axes up to 49.4° north. */
const CELL_SIZE_DEG = 0.014;
const CELLS_PER_ROW = Math.ceil(360 / CELL_SIZE_DEG);

/** From 0 to 180. */
function getHeadingDifference(firstDeg: number, secondDeg: number): number {
  const difference = Math.abs(firstDeg - secondDeg);
  return Math.min(difference, 360 - difference);
}

function groupReadings<Key>(readings: FlowReading[], getKey: (reading: FlowReading) => Key): Map<Key, FlowReading[]> {
  const groups = new Map<Key, FlowReading[]>();
  for (const reading of readings) {
    const key = getKey(reading);
    const group = groups.get(key);
    if (group) group.push(reading);
    else groups.set(key, [reading]);
  }
  return groups;
}

/** Mileposts rise in either direction of travel. Most steps agree with the signposted direction in only one order. */
function sortInTravelOrder(carriageway: FlowReading[]): FlowReading[] {
  const ascending = carriageway.toSorted((first, second) => first.milepost - second.milepost);
  const forwardSteps = ascending.filter((station, index) => {
    const next = ascending[index + 1];
    return next && getHeadingDifference(headingBetween(station, next), station.headingDeg) < 90;
  });
  return forwardSteps.length >= (ascending.length - 1) / 2 ? ascending : ascending.reverse();
}

/**
 * Replaces each signposted heading with the road's heading between the neighbouring stations. They can differ by 90°
 * or more: northbound I-5 runs east through Olympia and Fife.
 */
export function resolveHeadings(readings: FlowReading[]): FlowReading[] {
  const carriageways = groupReadings(readings, ({ routeNumber, headingDeg }) => `${routeNumber} ${headingDeg}`);
  return [...carriageways.values()].map(sortInTravelOrder).flatMap((stations) =>
    stations.map((station, index) => {
      const getNeighbour = (offset: number): Point => {
        const neighbour = stations[index + offset];
        return neighbour && metresBetween(station, neighbour) <= MAX_NEIGHBOUR_DISTANCE_M ? neighbour : station;
      };
      const previous = getNeighbour(-1);
      const next = getNeighbour(1);
      if (metresBetween(previous, next) < MIN_BASELINE_M) return station;
      return { ...station, headingDeg: headingBetween(previous, next) };
    }),
  );
}

function isOnCarriageway(reading: FlowReading, segment: HighwaySegment, distanceM: number): boolean {
  const bearingRad = ((headingBetween(segment, reading) - segment.headingDeg) * Math.PI) / 180;
  return (
    (segment.routeNumbers.length === 0 || segment.routeNumbers.includes(reading.routeNumber)) &&
    getHeadingDifference(reading.headingDeg, segment.headingDeg) <= MAX_HEADING_DIFFERENCE_DEG &&
    Math.abs(distanceM * Math.sin(bearingRad)) <= MAX_LATERAL_OFFSET_M
  );
}

function getCellIndex({ lat, lon }: Point): number {
  return Math.floor(lat / CELL_SIZE_DEG) * CELLS_PER_ROW + Math.floor((lon + 180) / CELL_SIZE_DEG);
}

const NEIGHBOUR_CELL_OFFSETS = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap((row) => [row - 1, row, row + 1]);

/** Returns a function that finds the nearest of `readings` on the same carriageway as a segment. */
export function createSensorMatcher(readings: FlowReading[]): (segment: HighwaySegment) => FlowReading | null {
  const readingsByCell = groupReadings(readings, getCellIndex);
  return (segment) => {
    const cellIndex = getCellIndex(segment);
    let nearest: FlowReading | null = null;
    let nearestDistanceM = MAX_SENSOR_DISTANCE_M;
    for (const offset of NEIGHBOUR_CELL_OFFSETS) {
      for (const reading of readingsByCell.get(cellIndex + offset) ?? []) {
        const distanceM = metresBetween(segment, reading);
        if (distanceM < nearestDistanceM && isOnCarriageway(reading, segment, distanceM)) {
          nearest = reading;
          nearestDistanceM = distanceM;
        }
      }
    }
    return nearest;
  };
}
