import type { Forecast } from '@dockward/core';

import { computeMean, type Lookup } from '../aggregate';
import { type ForecastContext, getOverdueMin } from './context';
import { UNMEASURED_DURATIONS } from './durations';
import { getCalibrationKey } from './examples';
import { extractFeatures, type ModelInput } from './features';
import { getDockId } from './legs';
import { type Estimate, toForecast } from './range';
import type { Statistics } from './statistics';
import { applyTurnaroundRule } from './turnaroundRule';
import { type Ensemble, evaluateEnsemble } from '../boosting/ensemble';

/** A stored model of another version is ignored and replaced. */
export const MODEL_VERSION = 1;

const MIN_WIDTH_MIN = 0.25;

export interface Ensembles {
  /** Each predicts the delay minus the baseline, and their mean is used. */
  median: Ensemble[];
  /** The 10th and 90th percentiles of the median's error. */
  lower: Ensemble;
  upper: Ensemble;
}

/** JSON-serializable. */
export interface Model {
  ensembles: Ensembles;
  /** The factor for the range's widths, by `getCalibrationKey`. */
  rangeScales: Lookup<number>;
  statisticsByWeekday: Lookup<Statistics>;
}

export function evaluateEnsembles({ median, lower, upper }: Ensembles, { baseline, features }: ModelInput): Estimate {
  return {
    median: baseline + computeMean(median.map((ensemble) => evaluateEnsemble(ensemble, features))),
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

/** The target's expected delay with an 80% range. `weekday` is that of its service day. */
export function predictDelay(model: Model | null, context: ForecastContext, weekday: number): Forecast {
  const { target, now } = context;
  const minDelay = getOverdueMin(target, now);
  const statistics = model?.statisticsByWeekday[weekday];
  const hasDockHistory = statistics?.durations.turnaroundByDock[getDockId(target)] !== undefined;
  if (!model || !statistics || !hasDockHistory) return toForecast(estimateWithoutModel(context), 1, minDelay);

  const estimate = evaluateEnsembles(model.ensembles, extractFeatures(context, statistics));
  return toForecast(
    estimate,
    model.rangeScales[getCalibrationKey(target.routeId, target.scheduledAt - now)] ?? 1,
    minDelay,
  );
}
