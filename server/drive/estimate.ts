import { clampNumber, type DriveTime, minutesBetween, OUTLOOK_STEP_MIN, OUTLOOK_STEPS } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';

import type { RouteSummary } from './route';
import { pacificIso } from '../pacific';
import type { TrafficSnapshot } from './traffic/snapshot';
import { getTypicalCongestion, getTypicalMinutes } from './traffic/typical';

/** Live traffic has full weight for departures up to the first of these from now, and none from the second. */
const LIVE_FULL_WEIGHT_MIN = 30;
const LIVE_HORIZON_MIN = 90;

/** Readings on less than this share of a route still apply, but the reply calls the drive time typical. */
const MIN_LIVE_SHARE = 0.1;

/** The midpoint of a drive is at most this many outlook steps (6 hours) after its departure. */
const MAX_MIDPOINT_STEPS = 24;

/** The part of an estimate that depends on the time but not on the route. A reminder sweep computes it once. */
export interface Timeline {
  atIso: string;
  nowIso: string;
  liveUntilIso: string;
  currentCongestion: number;
  /** Both have one entry per outlook step from `at`. */
  congestionByStep: number[];
  liveWeightByStep: number[];
}

function getLiveWeight(departure: Date, now: Date): number {
  const leadMin = Math.abs(minutesBetween(now, departure));
  return clampNumber((LIVE_HORIZON_MIN - leadMin) / (LIVE_HORIZON_MIN - LIVE_FULL_WEIGHT_MIN), 0, 1);
}

export function createTimeline(at: Date, now: Date): Timeline {
  const stepTimes = Array.from({ length: OUTLOOK_STEPS + MAX_MIDPOINT_STEPS }, (_, step) =>
    addMinutes(at, step * OUTLOOK_STEP_MIN),
  );
  return {
    atIso: pacificIso(at),
    nowIso: pacificIso(now),
    liveUntilIso: pacificIso(addMinutes(now, LIVE_HORIZON_MIN)),
    currentCongestion: getTypicalCongestion(now),
    congestionByStep: stepTimes.map(getTypicalCongestion),
    liveWeightByStep: stepTimes.map((time) => getLiveWeight(time, now)),
  };
}

/** Sums, over the segments that have readings, their length and their live time minus their typical time. */
function measureLiveTraffic(route: RouteSummary, snapshot: TrafficSnapshot, congestion: number) {
  let liveKm = 0;
  let deviationMin = 0;
  for (const segment of route.segments) {
    const liveMin = snapshot.getLiveMinutes(segment);
    if (liveMin === null) continue;
    liveKm += segment.lengthKm;
    deviationMin += liveMin - getTypicalMinutes(segment, congestion);
  }
  return { liveShare: liveKm > 0 ? liveKm / route.distanceKm : 0, deviationMin };
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/**
 * Each departure takes the typical time at the midpoint of its drive, plus the current deviation from typical, which
 * fades with the lead time. Roads that are clear before the peak therefore do not hide the peak.
 */
export function estimateDriveTime(
  route: RouteSummary,
  snapshot: TrafficSnapshot,
  timeline: Timeline,
): Omit<DriveTime, 'farSide'> {
  const { congestionByStep, liveWeightByStep } = timeline;
  const { liveShare, deviationMin } = measureLiveTraffic(route, snapshot, timeline.currentCongestion);
  const midpointSteps = Math.min(MAX_MIDPOINT_STEPS, Math.round(route.freeFlowMin / 2 / OUTLOOK_STEP_MIN));

  function getMinutes(step: number): number {
    const typicalMin = getTypicalMinutes(route, congestionByStep[step + midpointSteps] ?? 0);
    return roundToTenth(Math.max(route.offPeakMin, typicalMin + deviationMin * (liveWeightByStep[step] ?? 0)));
  }

  const outlook: number[] = [];
  for (let step = 0; step < OUTLOOK_STEPS; step++) outlook.push(getMinutes(step));

  const hasLiveTraffic = liveShare >= MIN_LIVE_SHARE;
  return {
    asOf: timeline.nowIso,
    at: timeline.atIso,
    minutes: getMinutes(0),
    outlook,
    distanceKm: roundToTenth(route.distanceKm),
    traffic: hasLiveTraffic && liveWeightByStep[0] !== 0 ? 'live' : 'typical',
    liveShare: Math.round(liveShare * 100) / 100,
    liveUntil: hasLiveTraffic ? timeline.liveUntilIso : null,
  };
}
