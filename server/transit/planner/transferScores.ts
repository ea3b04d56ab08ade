// A scan runs to its end before the next starts, so all scans share one buffer.
let sharedBuffer = new Uint16Array(0);

/**
 * The best score of a rider who gets off a vehicle and takes another: one row for each minute before the deadline, and
 * one column for each stop. Valid until the next instance is created.
 */
export class TransferScores {
  private readonly scores: Uint16Array;
  /** For each row that is not yet built, pairs of stop and score. */
  private readonly pending: number[][];
  private currentOffset = 0;

  constructor(
    private readonly stopCount: number,
    maxLeadMin: number,
  ) {
    const length = (maxLeadMin + 1) * stopCount;
    if (sharedBuffer.length < length) sharedBuffer = new Uint16Array(length);
    this.scores = sharedBuffer.fill(0, 0, stopCount);
    this.pending = Array.from({ length: maxLeadMin + 1 }, () => []);
  }

  /** Builds the row for `leadMin`. Call it for 1, 2, 3 and so on, in order. */
  buildRow(leadMin: number): void {
    const { scores, stopCount } = this;
    const offset = (this.currentOffset = leadMin * stopCount);
    scores.copyWithin(offset, offset - stopCount, offset);
    const pairs = this.pending[leadMin] ?? [];
    for (let index = 0; index < pairs.length; index += 2) {
      const cell = offset + (pairs[index] ?? 0);
      scores[cell] = Math.max(scores[cell] ?? 0, pairs[index + 1] ?? 0);
    }
  }

  /** The row for `leadMin` must be built. */
  getScore(leadMin: number, stop: number): number {
    return this.scores[leadMin * this.stopCount + stop] ?? 0;
  }

  /** Raises `stop` to `score` from the row for `leadMin` on, which must not be built yet. */
  raiseScore(leadMin: number, stop: number, score: number): void {
    if (leadMin < this.pending.length && score > (this.scores[this.currentOffset + stop] ?? 0)) {
      this.pending[leadMin]?.push(stop, score);
    }
  }
}
