import { minutesBetween } from '@dockward/core';

import { createSensorMatcher } from './sensors';
import { type CorridorTime, type FlowLevel, type FlowReading, KM_PER_MILE } from '../../operator/traffic';
import type { HighwaySegment, RouteSummary } from '../route';

/** Travel times are published every 5 minutes and polled every 2, so a current one can be 7 minutes old. */
const MAX_READING_AGE_MIN = 10;

/** The flow feed has levels but no speeds. */
const SPEEDS_MPH: Record<FlowLevel, number> = { wideOpen: 60, moderate: 40, heavy: 25, stopAndGo: 10 };

/** A corridor time that implies a mean speed outside this range is a fault in the feed. */
const MIN_CORRIDOR_SPEED_KMH = 5;
const MAX_CORRIDOR_SPEED_KMH = 160;

/** Corridors overlap, so scaling one disturbs others. A few passes (iterative proportional fitting) settle them. */
const SCALING_PASSES = 4;

export interface RoutedCorridor extends CorridorTime {
  route: RouteSummary;
}

/** The traffic at one instant. */
export interface TrafficSnapshot {
  /** Never below the segment's free-flow time. Null when no current reading covers the segment. */
  getLiveMinutes(segment: HighwaySegment): number | null;
}

export function isCurrent({ measuredAt }: FlowReading | CorridorTime, now: Date): boolean {
  return Math.abs(minutesBetween(measuredAt, now)) <= MAX_READING_AGE_MIN;
}

function hasPlausibleSpeed({ distanceKm, currentMin }: CorridorTime): boolean {
  const speedKmh = (distanceKm / currentMin) * 60;
  return speedKmh >= MIN_CORRIDOR_SPEED_KMH && speedKmh <= MAX_CORRIDOR_SPEED_KMH;
}

function getMinutesAtLevel({ lengthKm, freeFlowMin }: HighwaySegment, level: FlowLevel): number {
  return Math.max(freeFlowMin, (lengthKm / (SPEEDS_MPH[level] * KM_PER_MILE)) * 60);
}

/**
 * Flow readings locate congestion but have only four levels. Corridor times measure it but do not locate it. So each
 * segment takes its time from the nearest sensor, and then each corridor scales its segments to its measured time.
 */
export function createTrafficSnapshot(
  readings: FlowReading[],
  corridors: RoutedCorridor[],
  now: Date,
): TrafficSnapshot {
  const matchSensor = createSensorMatcher(readings.filter((reading) => reading.level && isCurrent(reading, now)));
  const minutesBySegment = new Map<HighwaySegment, number | null>();

  function getLiveMinutes(segment: HighwaySegment): number | null {
    let minutes = minutesBySegment.get(segment);
    if (minutes === undefined) {
      const level = matchSensor(segment)?.level;
      minutes = level ? getMinutesAtLevel(segment, level) : null;
      minutesBySegment.set(segment, minutes);
    }
    return minutes;
  }

  function scaleToCorridor({ route, currentMin }: RoutedCorridor): void {
    const getMinutes = (segment: HighwaySegment) => getLiveMinutes(segment) ?? segment.freeFlowMin;
    const delayMin = route.segments.reduce((sum, segment) => sum + getMinutes(segment) - segment.freeFlowMin, 0);
    const ratio = currentMin / (route.freeFlowMin + delayMin);
    for (const segment of route.segments) {
      minutesBySegment.set(segment, Math.max(segment.freeFlowMin, getMinutes(segment) * ratio));
    }
  }

  // The shortest corridor goes last, since it says the most about its own segments.
  const usableCorridors = corridors
    .filter((corridor) => isCurrent(corridor, now) && hasPlausibleSpeed(corridor))
    .sort((first, second) => second.distanceKm - first.distanceKm);
  for (let pass = 0; pass < SCALING_PASSES; pass++) usableCorridors.forEach(scaleToCorridor);

  return { getLiveMinutes };
}
