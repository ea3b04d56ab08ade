import { clampNumber } from '@dockward/core';

import { type BinnedMatrix, createBinnedMatrix } from './bins';
import type { Ensemble, Tree } from './ensemble';
import { fitTree } from './fitTree';
import { createRandom } from '../../random';

const RANDOM_SEED = 1;
const ROW_SAMPLE_RATE = 0.4;
const FEATURE_SAMPLE_RATE = 0.4;

/** The quantile loss is quadratic within this distance of the target, which makes it differentiable. */
const SMOOTHING_WIDTH = 1;

export interface EnsembleOptions {
  /** The conditional quantile to estimate, from 0 to 1. */
  quantile: number;
  treeCount: number;
  learningRate: number;
}

/** Traverses `binnedTree` on the compact matrix, which is several times faster than `evaluateTree` on the rows. */
function updateResiduals(residuals: Float64Array, binnedTree: Tree, matrix: BinnedMatrix, learningRate: number): void {
  const { featureIndexes, thresholds, leafValues } = binnedTree;
  const { bins, featureCount } = matrix;
  for (let rowIndex = 0; rowIndex < residuals.length; rowIndex++) {
    let nodeIndex = 0;
    while (nodeIndex < thresholds.length) {
      const bin = bins[rowIndex * featureCount + (featureIndexes[nodeIndex] ?? 0)] ?? 0;
      nodeIndex = 2 * nodeIndex + 1 + Number(bin > (thresholds[nodeIndex] ?? 0));
    }
    residuals[rowIndex] = (residuals[rowIndex] ?? 0) - learningRate * (leafValues[nodeIndex - thresholds.length] ?? 0);
  }
}

/** Replaces the bin indexes of `binnedTree` with feature values, and applies `learningRate` to its leaves. */
function finalizeTree(binnedTree: Tree, { edgesByFeature }: BinnedMatrix, learningRate: number): Tree {
  const { featureIndexes, thresholds, leafValues } = binnedTree;
  return {
    featureIndexes,
    thresholds: thresholds.map((bin, index) => edgesByFeature[featureIndexes[index] ?? 0]?.[bin] ?? Number.MAX_VALUE),
    leafValues: leafValues.map((value) => value * learningRate),
  };
}

/** Stochastic gradient boosting on the quantile loss. The same input always gives the same ensemble. */
export function fitEnsemble(rows: readonly number[][], targets: readonly number[], options: EnsembleOptions): Ensemble {
  const { quantile, treeCount, learningRate } = options;
  const random = createRandom(RANDOM_SEED);
  const matrix = createBinnedMatrix(rows, random);
  const residuals = Float64Array.from(targets);
  const gradients = new Float64Array(rows.length);
  const hessians = new Float64Array(rows.length);
  const sampledRowIndexes = new Uint32Array(rows.length);

  return Array.from({ length: treeCount }, () => {
    let sampleSize = 0;
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
      if (random() > ROW_SAMPLE_RATE) continue;
      const residual = residuals[rowIndex] ?? 0;
      gradients[rowIndex] = quantile - 0.5 + clampNumber(residual / SMOOTHING_WIDTH, -1, 1) / 2;
      // The true second derivative is 0 almost everywhere; this is the weight of iteratively reweighted least squares.
      hessians[rowIndex] = 0.5 / (Math.abs(residual) + SMOOTHING_WIDTH);
      sampledRowIndexes[sampleSize++] = rowIndex;
    }
    const featureIndexes = [...matrix.edgesByFeature.keys()].filter(() => random() < FEATURE_SAMPLE_RATE);
    const binnedTree = fitTree(sampledRowIndexes.subarray(0, sampleSize), {
      matrix,
      featureIndexes,
      gradients,
      hessians,
    });
    updateResiduals(residuals, binnedTree, matrix, learningRate);
    return finalizeTree(binnedTree, matrix, learningRate);
  });
}
