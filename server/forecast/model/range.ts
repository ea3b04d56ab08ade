import type { Forecast, RouteId } from '@dockward/core';

const TARGET_COVERAGE = 0.8;
const UPPER_QUANTILE = 0.9;
const MIN_OUTCOME_COUNT = 20;
const MAX_SCALE = 4;
const BISECTION_STEP_COUNT = 8;

/** In unrounded minutes. */
export interface Estimate {
  median: number;
  /** The uncalibrated 80th percentile of the median's absolute error. */
  spread: number;
}

/** The distances from the median to the bounds of the range, as multiples of the spread. */
export interface RangeScale {
  lower: number;
  upper: number;
}

export const DEFAULT_SCALE: RangeScale = { lower: 0.7, upper: 1.3 };

export interface Outcome {
  estimate: Estimate;
  routeId: RouteId;
  horizonMin: number;
  actualDelay: number;
}

/** Whole minutes, none below `minDelay` or 0. */
export function toForecast({ median, spread }: Estimate, { lower, upper }: RangeScale, minDelay: number): Forecast {
  return {
    minutes: Math.max(0, minDelay, Math.round(median)),
    lowMin: Math.max(0, minDelay, Math.round(median - lower * spread)),
    highMin: Math.max(0, minDelay, Math.round(median + upper * spread)),
  };
}

export function isInRange(delay: number, { lowMin, highMin }: Forecast): boolean {
  return delay >= lowMin && delay <= highMin;
}

/** The smallest scale for which `isCovered` holds on `fraction` of `outcomes`, by bisection. */
function findScale(
  outcomes: Outcome[],
  fraction: number,
  isCovered: (outcome: Outcome, scale: number) => boolean,
): number {
  let low = 0;
  let high = MAX_SCALE;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const scale = (low + high) / 2;
    if (outcomes.filter((outcome) => isCovered(outcome, scale)).length >= fraction * outcomes.length) high = scale;
    else low = scale;
  }
  return high;
}

/** Calibrates the rounded bounds rather than the estimates, because most delays are one of a few whole numbers. */
export function calibrateScale(outcomes: Outcome[]): RangeScale {
  if (outcomes.length < MIN_OUTCOME_COUNT) return DEFAULT_SCALE;
  const upper = findScale(
    outcomes,
    UPPER_QUANTILE,
    ({ estimate, horizonMin, actualDelay }, scale) =>
      actualDelay <= toForecast(estimate, { lower: 0, upper: scale }, -horizonMin).highMin,
  );
  const lower = findScale(outcomes, TARGET_COVERAGE, ({ estimate, horizonMin, actualDelay }, scale) =>
    isInRange(actualDelay, toForecast(estimate, { lower: scale, upper }, -horizonMin)),
  );
  return { lower, upper };
}
