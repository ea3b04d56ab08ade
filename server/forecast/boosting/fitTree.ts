import { BIN_COUNT, type BinnedMatrix } from './bins';
import type { Tree } from './ensemble';

const TREE_DEPTH = 5;
const L2_REGULARIZATION = 10;

export interface TreeInput {
  matrix: BinnedMatrix;
  /** The features that the tree may split on. */
  featureIndexes: number[];
  /** The negative gradient of the loss, by row index. */
  gradients: Float64Array;
  /** The second derivative of the loss, by row index. */
  hessians: Float64Array;
}

interface TreeNode {
  rowIndexes: Uint32Array;
  /** The sums of gradients and hessians, interleaved, for each bin of each of `featureIndexes`. */
  histogram: Float64Array;
}

interface Split {
  featureIndex: number;
  lastLeftBin: number;
}

/** Sends every row to the left child. */
const NO_SPLIT: Split = { featureIndex: 0, lastLeftBin: BIN_COUNT };

function createNode(rowIndexes: Uint32Array, { matrix, featureIndexes, gradients, hessians }: TreeInput): TreeNode {
  const { bins, featureCount } = matrix;
  const histogram = new Float64Array(featureIndexes.length * BIN_COUNT * 2);
  for (let index = 0; index < rowIndexes.length; index++) {
    const rowIndex = rowIndexes[index] ?? 0;
    const gradient = gradients[rowIndex] ?? 0;
    const hessian = hessians[rowIndex] ?? 0;
    for (let column = 0; column < featureIndexes.length; column++) {
      const bin = bins[rowIndex * featureCount + (featureIndexes[column] ?? 0)] ?? 0;
      const offset = (column * BIN_COUNT + bin) * 2;
      histogram[offset] = (histogram[offset] ?? 0) + gradient;
      histogram[offset + 1] = (histogram[offset + 1] ?? 0) + hessian;
    }
  }
  return { rowIndexes, histogram };
}

/** Only the smaller child's rows are scanned; the other histogram is the parent's minus that one. */
function createChildren(parent: TreeNode, [left, right]: [Uint32Array, Uint32Array], input: TreeInput): TreeNode[] {
  const isLeftSmaller = left.length < right.length;
  const smaller = createNode(isLeftSmaller ? left : right, input);
  const { histogram } = parent;
  for (let offset = 0; offset < histogram.length; offset++) {
    histogram[offset] = (histogram[offset] ?? 0) - (smaller.histogram[offset] ?? 0);
  }
  return isLeftSmaller ? [smaller, { rowIndexes: right, histogram }] : [{ rowIndexes: left, histogram }, smaller];
}

function computeGain(gradient: number, hessian: number): number {
  return (gradient * gradient) / (hessian + L2_REGULARIZATION);
}

function findBestSplit({ histogram }: TreeNode, featureIndexes: number[]): Split {
  let gradient = 0;
  let hessian = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    gradient += histogram[bin * 2] ?? 0;
    hessian += histogram[bin * 2 + 1] ?? 0;
  }

  let bestGain = computeGain(gradient, hessian);
  let bestSplit = NO_SPLIT;
  for (const [column, featureIndex] of featureIndexes.entries()) {
    let leftGradient = 0;
    let leftHessian = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const offset = (column * BIN_COUNT + bin) * 2;
      leftGradient += histogram[offset] ?? 0;
      leftHessian += histogram[offset + 1] ?? 0;
      const gain = computeGain(leftGradient, leftHessian) + computeGain(gradient - leftGradient, hessian - leftHessian);
      if (gain > bestGain) {
        bestGain = gain;
        bestSplit = { featureIndex, lastLeftBin: bin };
      }
    }
  }
  return bestSplit;
}

/** Partitions `rowIndexes` in place, and returns views of the left and right parts. */
function partitionRows(rowIndexes: Uint32Array, split: Split, matrix: BinnedMatrix): [Uint32Array, Uint32Array] {
  const { bins, featureCount } = matrix;
  let leftCount = 0;
  for (let index = 0; index < rowIndexes.length; index++) {
    const rowIndex = rowIndexes[index] ?? 0;
    if ((bins[rowIndex * featureCount + split.featureIndex] ?? 0) > split.lastLeftBin) continue;
    rowIndexes[index] = rowIndexes[leftCount] ?? 0;
    rowIndexes[leftCount++] = rowIndex;
  }
  return [rowIndexes.subarray(0, leftCount), rowIndexes.subarray(leftCount)];
}

function computeLeafValue(rowIndexes: Uint32Array, { gradients, hessians }: TreeInput): number {
  let gradient = 0;
  let hessian = 0;
  for (const rowIndex of rowIndexes) {
    gradient += gradients[rowIndex] ?? 0;
    hessian += hessians[rowIndex] ?? 0;
  }
  return gradient / (hessian + L2_REGULARIZATION);
}

/** Fits one Newton step to the given rows, and reorders `rowIndexes`. The tree's thresholds are bin indexes. */
export function fitTree(rowIndexes: Uint32Array, input: TreeInput): Tree {
  const tree: Tree = { featureIndexes: [], thresholds: [], leafValues: [] };
  let nodes = [createNode(rowIndexes, input)];
  for (let depth = 1; depth <= TREE_DEPTH; depth++) {
    const children: TreeNode[] = [];
    for (const node of nodes) {
      const split = findBestSplit(node, input.featureIndexes);
      tree.featureIndexes.push(split.featureIndex);
      tree.thresholds.push(split.lastLeftBin);
      const parts = partitionRows(node.rowIndexes, split, input.matrix);
      if (depth < TREE_DEPTH) children.push(...createChildren(node, parts, input));
      else tree.leafValues.push(...parts.map((part) => computeLeafValue(part, input)));
    }
    nodes = children;
  }
  return tree;
}
