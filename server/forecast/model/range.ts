import type { Forecast, RouteId } from '@dockward/core';

const TARGET_COVERAGE = 0.8;
const MIN_OUTCOME_COUNT = 20;
const MAX_SCALE = 4;
const BISECTION_STEP_COUNT = 10;

/** An unrounded median delay, with its uncalibrated distances to the 10th and 90th percentiles. */
export interface Estimate {
  median: number;
  lowerWidth: number;
  upperWidth: number;
}

export interface Outcome {
  estimate: Estimate;
  routeId: RouteId;
  horizonMin: number;
  actualDelay: number;
}

/** Whole minutes, never below `minDelay` or 0. */
export function roundDelay(delay: number, minDelay: number): number {
  return Math.max(0, minDelay, Math.round(delay));
}

/** Rounds `estimate`, with its widths multiplied by `scale`. */
export function toForecast({ median, lowerWidth, upperWidth }: Estimate, scale: number, minDelay: number): Forecast {
  return {
    minutes: roundDelay(median, minDelay),
    lowMin: roundDelay(median - scale * lowerWidth, minDelay),
    highMin: roundDelay(median + scale * upperWidth, minDelay),
  };
}

export function isInRange(delay: number, { lowMin, highMin }: Forecast): boolean {
  return delay >= lowMin && delay <= highMin;
}

/** The smallest scale at which the rounded ranges contain `TARGET_COVERAGE` of `outcomes`; 1 when there are too few. */
export function calibrateScale(outcomes: Outcome[]): number {
  if (outcomes.length < MIN_OUTCOME_COUNT) return 1;
  let low = 0;
  let high = MAX_SCALE;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const scale = (low + high) / 2;
    const covered = outcomes.filter(({ estimate, horizonMin, actualDelay }) =>
      isInRange(actualDelay, toForecast(estimate, scale, -horizonMin)),
    );
    if (covered.length >= TARGET_COVERAGE * outcomes.length) high = scale;
    else low = scale;
  }
  return high;
}
