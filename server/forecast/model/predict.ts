import { type Forecast, weekdayOf } from '@dockward/core';
import { millisecondsInDay } from 'date-fns/constants';

import type { Lookup } from '../aggregate';
import { type ForecastContext, getOverdueMin } from './context';
import { UNMEASURED_DURATIONS } from './durations';
import { getCalibrationKey } from './examples';
import { extractFeatures, type ModelInput } from './features';
import { getDockId } from './legs';
import { type Estimate, roundDelay, toForecast } from './range';
import type { Statistics } from './statistics';
import { applyTurnaroundRule } from './turnaroundRule';
import { type Ensemble, evaluateEnsemble } from '../boosting/ensemble';

/** A stored model of another version is ignored and replaced. */
export const MODEL_VERSION = 1;

const MIN_WIDTH_MIN = 0.25;

export interface Ensembles {
  /** The delay minus the baseline. */
  median: Ensemble;
  /** The 10th and 90th percentiles of the median's error. */
  lower: Ensemble;
  upper: Ensemble;
}

/** Element `i` is fitted without the days of fold `i`, so every day has out-of-sample errors. */
export type EnsemblesByFold = [Ensembles, Ensembles];

/** JSON-serializable. */
export interface Model {
  ensemblesByFold: EnsemblesByFold;
  /** The factor for the range's widths, by `getCalibrationKey`. */
  rangeScales: Lookup<number>;
  statisticsByWeekday: Lookup<Statistics>;
}

/** Service dates alternate between two folds. */
export function getFoldIndex(date: string): 0 | 1 {
  return (Date.parse(date) / millisecondsInDay) % 2 === 0 ? 0 : 1;
}

export function evaluateEnsembles({ median, lower, upper }: Ensembles, { baseline, features }: ModelInput): Estimate {
  return {
    median: baseline + evaluateEnsemble(median, features),
    lowerWidth: Math.max(MIN_WIDTH_MIN, -evaluateEnsemble(lower, features)),
    upperWidth: Math.max(MIN_WIDTH_MIN, evaluateEnsemble(upper, features)),
  };
}

/** The rule's error grows with the delay and with the number of legs that it is propagated through. */
function estimateWithoutModel(context: ForecastContext): Estimate {
  const median = applyTurnaroundRule(context, UNMEASURED_DURATIONS);
  const legFactor = Math.sqrt(context.remainingLegs.length);
  return { median, lowerWidth: (1 + 0.2 * median) * legFactor, upperWidth: (4 + 0.2 * median) * legFactor };
}

/** The target's expected delay with an 80% range. `date` is its service date. */
export function predictDelay(model: Model | null, context: ForecastContext, date: string): Forecast {
  const { target, now } = context;
  const minDelay = getOverdueMin(target, now);
  const statistics = model?.statisticsByWeekday[weekdayOf(date)];
  if (!model || !statistics?.durations.turnaroundByDock[getDockId(target)]) {
    return toForecast(estimateWithoutModel(context), 1, minDelay);
  }

  const input = extractFeatures(context, statistics);
  const evenEstimate = evaluateEnsembles(model.ensemblesByFold[0], input);
  const oddEstimate = evaluateEnsembles(model.ensemblesByFold[1], input);
  const minutes = roundDelay((evenEstimate.median + oddEstimate.median) / 2, minDelay);

  // The scale is calibrated on one fold's estimates at a time, and is not valid for their mean.
  const scale = model.rangeScales[getCalibrationKey(target.routeId, target.scheduledAt - now)] ?? 1;
  const { lowMin, highMin } = toForecast(getFoldIndex(date) === 0 ? evenEstimate : oddEstimate, scale, minDelay);
  return { minutes, lowMin: Math.min(lowMin, minutes), highMin: Math.max(highMin, minutes) };
}
