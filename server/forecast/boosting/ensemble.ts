/**
 * A complete binary regression tree in level order. A feature value above a node's threshold selects the right child;
 * NaN, which marks a missing value, selects the left.
 */
export interface Tree {
  featureIndexes: number[];
  thresholds: number[];
  leafValues: number[];
}

export type Ensemble = Tree[];

export function evaluateTree({ featureIndexes, thresholds, leafValues }: Tree, features: readonly number[]): number {
  let nodeIndex = 0;
  while (nodeIndex < thresholds.length) {
    const value = features[featureIndexes[nodeIndex] ?? 0] ?? NaN;
    nodeIndex = 2 * nodeIndex + 1 + Number(value > (thresholds[nodeIndex] ?? 0));
  }
  return leafValues[nodeIndex - thresholds.length] ?? 0;
}

export function evaluateEnsemble(ensemble: Ensemble, features: readonly number[]): number {
  let sum = 0;
  for (const tree of ensemble) sum += evaluateTree(tree, features);
  return sum;
}
