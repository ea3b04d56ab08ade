import { type Point, wallClock } from '@dockward/core';

import { pacificOffset } from '../../pacific';
import type { PathEdge } from '../router';

/** A drive time that varies over the week: `offPeakMin` + congestion × `peakDelayMin`. */
export interface TypicalTime {
  offPeakMin: number;
  peakDelayMin: number;
}

/** Multiples of the free-flow time at congestion 0 and 1. Roads with signals take 10% longer at any hour. */
const TIME_FACTORS = {
  urban: { motorway: { offPeak: 1, peak: 1.7 }, other: { offPeak: 1.1, peak: 1.5 } },
  rural: { motorway: { offPeak: 1, peak: 1.15 }, other: { offPeak: 1.1, peak: 1.25 } },
};

/** The built-up area along I-5 and I-405. Kitsap County and Vashon Island lie outside it. */
const URBAN_AREAS = [
  { name: 'Everett to Renton', south: 47.45, north: 48.08, west: -122.43, east: -122 },
  { name: 'Kent to Federal Way', south: 47.32, north: 47.45, west: -122.36, east: -122.1 },
  { name: 'Tacoma', south: 47.12, north: 47.32, west: -122.55, east: -122.2 },
  { name: 'Lakewood to Olympia', south: 46.98, north: 47.12, west: -122.95, east: -122.45 },
];

/** Congestion at the start of each Pacific hour, from 0 (empty roads) to 1 (the weekday afternoon peak). */
// prettier-ignore
const WEEKDAY_CONGESTION = [
  0,   0,    0,    0,    0,    0.2,  0.55, 0.9,  0.95, 0.6,  0.3,  0.25,
  0.3, 0.35, 0.55, 0.85, 1,    1,    0.7,  0.3,  0.1,  0.05, 0,    0,
];
// prettier-ignore
const WEEKEND_CONGESTION = [
  0,    0,    0,    0,    0,    0,    0,    0,    0.05, 0.1,  0.25, 0.35,
  0.45, 0.45, 0.45, 0.45, 0.45, 0.35, 0.25, 0.15, 0.05, 0.05, 0,    0,
];

/** The typical congestion at `time`, from 0 to 1, interpolated between hours. */
export function getTypicalCongestion(time: Date): number {
  const local = wallClock(time, pacificOffset(time));
  const isWeekend = local.getUTCDay() === 0 || local.getUTCDay() === 6;
  const byHour = isWeekend ? WEEKEND_CONGESTION : WEEKDAY_CONGESTION;
  const start = byHour[local.getUTCHours()] ?? 0;
  const end = byHour[local.getUTCHours() + 1] ?? 0;
  return start + ((end - start) * local.getUTCMinutes()) / 60;
}

function isUrban({ lat, lon }: Point): boolean {
  return URBAN_AREAS.some((area) => lat >= area.south && lat <= area.north && lon >= area.west && lon <= area.east);
}

export function getTypicalTime({ shape, freeFlowMin, roadClass }: PathEdge): TypicalTime {
  const factors = shape[0] && isUrban(shape[0]) ? TIME_FACTORS.urban : TIME_FACTORS.rural;
  const { offPeak, peak } = roadClass === 'motorway' ? factors.motorway : factors.other;
  return { offPeakMin: freeFlowMin * offPeak, peakDelayMin: freeFlowMin * (peak - offPeak) };
}

export function getTypicalMinutes({ offPeakMin, peakDelayMin }: TypicalTime, congestion: number): number {
  return offPeakMin + congestion * peakDelayMin;
}
