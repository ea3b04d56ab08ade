/**
 * A way to the terminal that starts by boarding a run at a stop. `leadMin` is the departure in minutes before the
 * deadline, and the two rows are in the feed's stop times.
 */
export interface Boarding {
  stop: number;
  leadMin: number;
  score: number;
  runIndex: number;
  boardRow: number;
  alightRow: number;
}

/** The offset of the previous boarding at the same stop, then the other fields of a `Boarding`. */
const FIELD_COUNT = 6;
const NO_OFFSET = -1;
const INITIAL_CAPACITY = 4096;

/** A growable list of boardings in one typed array. A scan finds too many to keep an object for each. */
export class BoardingList {
  private length = 0;
  private cells = new Int32Array(INITIAL_CAPACITY * FIELD_COUNT);
  private readonly lastOffsets: Int32Array;

  constructor(stopCount: number) {
    this.lastOffsets = new Int32Array(stopCount).fill(NO_OFFSET);
  }

  get byteLength(): number {
    return this.cells.byteLength + this.lastOffsets.byteLength;
  }

  append(boarding: Boarding): void {
    const offset = this.length++ * FIELD_COUNT;
    if (offset === this.cells.length) this.doubleCapacity();
    const { cells } = this;
    cells[offset] = this.lastOffsets[boarding.stop] ?? NO_OFFSET;
    cells[offset + 1] = boarding.leadMin;
    cells[offset + 2] = boarding.score;
    cells[offset + 3] = boarding.runIndex;
    cells[offset + 4] = boarding.boardRow;
    cells[offset + 5] = boarding.alightRow;
    this.lastOffsets[boarding.stop] = offset;
  }

  listAtStop(stop: number): Boarding[] {
    const { cells } = this;
    const boardings: Boarding[] = [];
    for (let offset = this.lastOffsets[stop] ?? NO_OFFSET; offset !== NO_OFFSET; offset = cells[offset] ?? NO_OFFSET) {
      boardings.push({
        stop,
        leadMin: cells[offset + 1] ?? 0,
        score: cells[offset + 2] ?? 0,
        runIndex: cells[offset + 3] ?? 0,
        boardRow: cells[offset + 4] ?? 0,
        alightRow: cells[offset + 5] ?? 0,
      });
    }
    return boardings;
  }

  private doubleCapacity(): void {
    const grown = new Int32Array(this.cells.length * 2);
    grown.set(this.cells);
    this.cells = grown;
  }
}
