import type { RouteId } from '@dockward/core';
import { minutesInDay } from 'date-fns/constants';

import { reconstructContext } from './context';
import { extractFeatures, type ModelInput } from './features';
import { getDelay, type ServiceDay, toEpochMinute } from './legs';
import type { Statistics } from './statistics';
import { createRandom } from '../../random';

/** Intervals of minutes before the scheduled time. A negative horizon is an overdue sailing. */
const HORIZON_INTERVALS = [
  { min: -40, max: 0 },
  { min: 0, max: 20 },
  { min: 20, max: 45 },
  { min: 45, max: 80 },
  { min: 80, max: 240 },
  { min: 240, max: minutesInDay },
];

export interface Example extends ModelInput {
  routeId: RouteId;
  horizonMin: number;
  actualDelay: number;
}

/** Ranges are calibrated separately for each route and horizon interval. */
export function getCalibrationKey(routeId: RouteId, horizonMin: number): string {
  const intervalIndex = HORIZON_INTERVALS.findLastIndex(({ min }) => horizonMin >= min);
  return `${routeId}|${Math.max(0, intervalIndex)}`;
}

/** Samples each departure of `day` at a random horizon in each interval, unless it had departed by then. */
export function createExamples(day: ServiceDay, statistics: Statistics): Example[] {
  const random = createRandom(toEpochMinute(day.date));
  const examples: Example[] = [];
  for (const routeDepartures of day.departuresByRoute) {
    for (const departure of routeDepartures) {
      for (const { min, max } of HORIZON_INTERVALS) {
        const horizonMin = Math.floor(min + random() * (max - min));
        const now = departure.scheduledAt - horizonMin;
        if (departure.departedAt < now) continue;
        const { baseline, features } = extractFeatures(reconstructContext(departure, routeDepartures, now), statistics);
        examples.push({ baseline, features, routeId: departure.routeId, horizonMin, actualDelay: getDelay(departure) });
      }
    }
  }
  return examples;
}
