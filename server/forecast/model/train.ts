import { weekdayOf } from '@dockward/core';
import { millisecondsInDay } from 'date-fns/constants';

import { createExamples, type Example, getCalibrationKey } from './examples';
import { type Departure, groupByServiceDay, type ServiceDay } from './legs';
import { type EnsemblesByFold, evaluateEnsembles, type Model } from './predict';
import { calibrateScale, type Outcome } from './range';
import { aggregateBy } from '../aggregate';
import { computeStatistics } from './statistics';
import { type Ensemble, evaluateEnsemble } from '../boosting/ensemble';
import { fitEnsemble } from '../boosting/fitEnsemble';

export const MIN_HISTORY_DAYS = 6;
export const MAX_TRAINING_DAYS = 70;

/** The first days of the log have too few days before them to give useful statistics. */
const WARM_UP_DAYS = 2;
const CALIBRATION_DAYS = 14;

/** A short history gets fewer trees, which limits overfitting. */
interface TreeBudget {
  perDay: number;
  maxCount: number;
  learningRate: number;
}

const MEDIAN_TREES: TreeBudget = { perDay: 10, maxCount: 150, learningRate: 0.08 };
const SPREAD_TREES: TreeBudget = { perDay: 10, maxCount: 40, learningRate: 0.3 };

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

interface ExampleDay {
  foldIndex: 0 | 1;
  examples: Example[];
}

export interface TrainingResult {
  history: ServiceDay[];
  ensemblesByFold: EnsemblesByFold;
  /** Out-of-sample results on the last `CALIBRATION_DAYS`. */
  outcomesByDay: Outcome[][];
}

/** Service dates alternate between two folds. */
function getFoldIndex(date: string): 0 | 1 {
  return (Date.parse(date) / millisecondsInDay) % 2 === 0 ? 0 : 1;
}

function createExampleDay(day: ServiceDay, earlierDays: ServiceDay[]): ExampleDay {
  return {
    foldIndex: getFoldIndex(day.date),
    examples: createExamples(day, computeStatistics(earlierDays, weekdayOf(day.date))),
  };
}

function fitQuantile(
  days: ExampleDay[],
  quantile: number,
  { perDay, maxCount, learningRate }: TreeBudget,
  getTarget: (example: Example) => number,
): Ensemble {
  const examples = days.flatMap((day) => day.examples);
  const rows = examples.map(({ features }) => features);
  const treeCount = Math.min(maxCount, perDay * days.length);
  return fitEnsemble(rows, examples.map(getTarget), { quantile, treeCount, learningRate });
}

const getBaselineError = ({ actualDelay, baseline }: Example) => actualDelay - baseline;

/** Fits the spread to the errors on `days` of a median that was fitted without them. */
function fitSpread(days: ExampleDay[], heldOutMedian: Ensemble): Ensemble {
  return fitQuantile(days, 0.8, SPREAD_TREES, (example) =>
    Math.abs(getBaselineError(example) - evaluateEnsemble(heldOutMedian, example.features)),
  );
}

function fitFolds(days: ExampleDay[]): EnsemblesByFold {
  const evenDays = days.filter(({ foldIndex }) => foldIndex === 0);
  const oddDays = days.filter(({ foldIndex }) => foldIndex === 1);
  const evenMedian = fitQuantile(evenDays, 0.5, MEDIAN_TREES, getBaselineError);
  const oddMedian = fitQuantile(oddDays, 0.5, MEDIAN_TREES, getBaselineError);
  return [
    { median: oddMedian, spread: fitSpread(oddDays, evenMedian) },
    { median: evenMedian, spread: fitSpread(evenDays, oddMedian) },
  ];
}

function evaluateHeldOut(ensemblesByFold: EnsemblesByFold, { foldIndex, examples }: ExampleDay): Outcome[] {
  return examples.map((example) => ({
    estimate: evaluateEnsembles(ensemblesByFold[foldIndex], example),
    routeId: example.routeId,
    horizonMin: example.horizonMin,
    actualDelay: example.actualDelay,
  }));
}

/** `history` is oldest first. Returns null when it has fewer than `MIN_HISTORY_DAYS`. */
export function trainEnsembles(history: ServiceDay[]): TrainingResult | null {
  if (history.length < MIN_HISTORY_DAYS) return null;
  const startIndex = Math.max(WARM_UP_DAYS, history.length - MAX_TRAINING_DAYS);
  const days = history
    .slice(startIndex)
    .map((day, index) => createExampleDay(day, history.slice(0, startIndex + index)));
  const ensemblesByFold = fitFolds(days);
  const outcomesByDay = days.slice(-CALIBRATION_DAYS).map((day) => evaluateHeldOut(ensemblesByFold, day));
  return { history, ensemblesByFold, outcomesByDay };
}

/** Adds a finished day to the statistics and the calibration of `result`, without refitting its ensembles. */
export function appendDay(
  { history, ensemblesByFold, outcomesByDay }: TrainingResult,
  day: ServiceDay,
): TrainingResult {
  const outcomes = evaluateHeldOut(ensemblesByFold, createExampleDay(day, history));
  return {
    history: [...history, day],
    ensemblesByFold,
    outcomesByDay: [...outcomesByDay, outcomes].slice(-CALIBRATION_DAYS),
  };
}

/** The model for the given `weekdays` after the end of the history. */
export function buildModel(
  { history, ensemblesByFold, outcomesByDay }: TrainingResult,
  weekdays = ALL_WEEKDAYS,
): Model {
  return {
    ensemblesByFold,
    rangeScales: aggregateBy(
      outcomesByDay.flat(),
      ({ routeId, horizonMin }) => getCalibrationKey(routeId, horizonMin),
      calibrateScale,
    ),
    statisticsByWeekday: Object.fromEntries(weekdays.map((weekday) => [weekday, computeStatistics(history, weekday)])),
  };
}

/** Returns null when `departures` span fewer than `MIN_HISTORY_DAYS`. */
export function trainModel(departures: Departure[]): Model | null {
  const result = trainEnsembles(groupByServiceDay(departures));
  return result && buildModel(result);
}
