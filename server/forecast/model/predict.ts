import { type Forecast, weekdayOf } from '@dockward/core';

import { computeMean, type Lookup } from '../aggregate';
import { type ForecastContext, getOverdueMin } from './context';
import { UNMEASURED_DURATIONS } from './durations';
import { getCalibrationKey } from './examples';
import { extractFeatures, type ModelInput } from './features';
import { getDockId } from './legs';
import { DEFAULT_SCALE, type Estimate, type RangeScale, toForecast } from './range';
import type { Statistics } from './statistics';
import { applyTurnaroundRule } from './turnaroundRule';
import { type Ensemble, evaluateEnsemble } from '../boosting/ensemble';

/** A stored model of another version is ignored and replaced. */
export const MODEL_VERSION = 2;

const MIN_SPREAD_MIN = 0.5;

export interface Ensembles {
  /** The delay minus the baseline. */
  median: Ensemble;
  /** The 80th percentile of the median's absolute error. */
  spread: Ensemble;
}

/** Element `i` is fitted without the days of fold `i`, so every day has out-of-sample errors. */
export type EnsemblesByFold = [Ensembles, Ensembles];

/** JSON-serializable. */
export interface Model {
  ensemblesByFold: EnsemblesByFold;
  /** By `getCalibrationKey`. */
  rangeScales: Lookup<RangeScale>;
  statisticsByWeekday: Lookup<Statistics>;
}

export function evaluateEnsembles({ median, spread }: Ensembles, { baseline, features }: ModelInput): Estimate {
  return {
    median: baseline + evaluateEnsemble(median, features),
    spread: Math.max(MIN_SPREAD_MIN, evaluateEnsemble(spread, features)),
  };
}

/** The rule's error grows with the delay and with the number of legs that it is propagated through. */
function estimateWithoutModel(context: ForecastContext): Estimate {
  const median = applyTurnaroundRule(context, UNMEASURED_DURATIONS);
  return { median, spread: (2.5 + 0.2 * median) * Math.sqrt(context.remainingLegs.length) };
}

/** The target's expected delay with an 80% range. `date` is its service date. */
export function predictDelay(model: Model | null, context: ForecastContext, date: string): Forecast {
  const { target, now } = context;
  const minDelay = getOverdueMin(target, now);
  const statistics = model?.statisticsByWeekday[weekdayOf(date)];
  if (!model || !statistics?.durations.turnaroundByDock[getDockId(target)]) {
    return toForecast(estimateWithoutModel(context), DEFAULT_SCALE, minDelay);
  }

  const input = extractFeatures(context, statistics);
  const estimates = model.ensemblesByFold.map((ensembles) => evaluateEnsembles(ensembles, input));
  const meanEstimate = {
    median: computeMean(estimates.map(({ median }) => median)),
    spread: computeMean(estimates.map(({ spread }) => spread)),
  };
  const scale = model.rangeScales[getCalibrationKey(target.routeId, target.scheduledAt - now)];
  return toForecast(meanEstimate, scale ?? DEFAULT_SCALE, minDelay);
}
