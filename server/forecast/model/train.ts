import { weekdayOf } from '@dockward/core';
import { millisecondsInDay } from 'date-fns/constants';

import { createExamples, type Example, getCalibrationKey } from './examples';
import { type Departure, groupByServiceDay, type ServiceDay } from './legs';
import { type Ensembles, evaluateEnsembles, type Model } from './predict';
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

/**
 * Days are split into two folds, and each median ensemble is fitted without one of them. Every day thus has
 * out-of-sample errors, which the range is fitted and calibrated on.
 */
const FOLD_INDEXES = [0, 1];

/** A short history gets fewer trees, which limits overfitting. */
const MEDIAN_TREES = { perDay: 5, maxCount: 150, learningRate: 0.08 };
const RANGE_TREES = { perDay: 3, maxCount: 30, learningRate: 0.6 };

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

interface ExampleDay {
  foldIndex: number;
  examples: Example[];
}

export interface TrainingResult {
  history: ServiceDay[];
  ensembles: Ensembles;
  /** Out-of-sample results on the last `CALIBRATION_DAYS`. */
  outcomesByDay: Outcome[][];
}

function createExampleDay(day: ServiceDay, earlierDays: ServiceDay[]): ExampleDay {
  return {
    foldIndex: (Date.parse(day.date) / millisecondsInDay) % FOLD_INDEXES.length,
    examples: createExamples(day, computeStatistics(earlierDays, weekdayOf(day.date))),
  };
}

/** Fits the delay that remains after the baseline and, if given, the day's element of `heldOutEnsembles`. */
function fitQuantile(
  days: ExampleDay[],
  quantile: number,
  treeOptions: { treeCount: number; learningRate: number },
  heldOutEnsembles: Ensemble[] = [],
): Ensemble {
  const rows = days.flatMap(({ examples }) => examples.map(({ features }) => features));
  const targets = days.flatMap(({ foldIndex, examples }) =>
    examples.map(
      ({ actualDelay, baseline, features }) =>
        actualDelay - baseline - evaluateEnsemble(heldOutEnsembles[foldIndex] ?? [], features),
    ),
  );
  return fitEnsemble(rows, targets, { quantile, ...treeOptions });
}

function getTreeOptions({ perDay, maxCount, learningRate }: typeof MEDIAN_TREES, dayCount: number) {
  return { treeCount: Math.min(maxCount, perDay * dayCount), learningRate };
}

function fitEnsembles(days: ExampleDay[]): Ensembles {
  const median = FOLD_INDEXES.map((heldOutIndex) => {
    const trainingDays = days.filter(({ foldIndex }) => foldIndex !== heldOutIndex);
    return fitQuantile(trainingDays, 0.5, getTreeOptions(MEDIAN_TREES, days.length));
  });
  const rangeOptions = getTreeOptions(RANGE_TREES, days.length);
  return {
    median,
    lower: fitQuantile(days, 0.1, rangeOptions, median),
    upper: fitQuantile(days, 0.9, rangeOptions, median),
  };
}

function evaluateHeldOut(ensembles: Ensembles, { foldIndex, examples }: ExampleDay): Outcome[] {
  const heldOutEnsembles = { ...ensembles, median: ensembles.median.slice(foldIndex, foldIndex + 1) };
  return examples.map((example) => ({
    estimate: evaluateEnsembles(heldOutEnsembles, example),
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
  const ensembles = fitEnsembles(days);
  const outcomesByDay = days.slice(-CALIBRATION_DAYS).map((day) => evaluateHeldOut(ensembles, day));
  return { history, ensembles, outcomesByDay };
}

/** Adds a finished day to the statistics and the calibration of `result`, without refitting its ensembles. */
export function appendDay({ history, ensembles, outcomesByDay }: TrainingResult, day: ServiceDay): TrainingResult {
  const outcomes = evaluateHeldOut(ensembles, createExampleDay(day, history));
  return {
    history: [...history, day],
    ensembles,
    outcomesByDay: [...outcomesByDay, outcomes].slice(-CALIBRATION_DAYS),
  };
}

/** The model for the given `weekdays` after the end of the history. */
export function buildModel({ history, ensembles, outcomesByDay }: TrainingResult, weekdays = ALL_WEEKDAYS): Model {
  return {
    ensembles,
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
