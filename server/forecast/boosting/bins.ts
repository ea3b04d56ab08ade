export const BIN_COUNT = 32;

const EDGE_SAMPLE_SIZE = 2000;

/** Below every finite value, so that bin 0 holds only missing values. JSON cannot represent -Infinity. */
const MISSING_VALUE_EDGE = -Number.MAX_VALUE;

/** Rows of features, with each feature quantized into bins of about equal size. */
export interface BinnedMatrix {
  featureCount: number;
  /** Bin `i` of a feature holds the values up to its edge `i`. */
  edgesByFeature: number[][];
  /** Row-major bin indexes. */
  bins: Uint8Array;
}

function findEdges(values: number[]): number[] {
  const sorted = Float64Array.from(values.filter(Number.isFinite)).sort();
  const edgeCount = BIN_COUNT - 2;
  const quantiles = Array.from(
    { length: edgeCount },
    (_, index) => sorted[Math.floor(((index + 0.5) / edgeCount) * sorted.length)] ?? MISSING_VALUE_EDGE,
  );
  return [...new Set([MISSING_VALUE_EDGE, ...quantiles])];
}

function findBin(edges: number[], value: number): number {
  let bin = 0;
  while (bin < edges.length && value > (edges[bin] ?? 0)) bin++;
  return bin;
}

export function createBinnedMatrix(rows: readonly number[][], random: () => number): BinnedMatrix {
  const featureCount = rows[0]?.length ?? 0;
  const sampleRows = rows.filter(() => random() * rows.length < EDGE_SAMPLE_SIZE);
  const edgesByFeature = Array.from({ length: featureCount }, (_, featureIndex) =>
    findEdges(sampleRows.map((row) => row[featureIndex] ?? NaN)),
  );
  const bins = new Uint8Array(rows.length * featureCount);
  let offset = 0;
  for (const row of rows) {
    for (let featureIndex = 0; featureIndex < featureCount; featureIndex++) {
      bins[offset++] = findBin(edgesByFeature[featureIndex] ?? [], row[featureIndex] ?? NaN);
    }
  }
  return { featureCount, edgesByFeature, bins };
}
