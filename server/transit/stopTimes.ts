/** One call of a trip at a stop. Times are seconds from the start of the GTFS service day. */
export interface StopTime {
  stopIndex: number;
  sequence: number;
  arrivalSec: number;
  departureSec: number;
  allowsPickup: boolean;
  allowsDropOff: boolean;
}

/** A feed's stop times, trip by trip, as fixed-width rows. A region has millions, too many to keep as objects. */
export type StopTimes = Int32Array;

const STOP_COLUMN = 0;
const SEQUENCE_COLUMN = 1;
const ARRIVAL_COLUMN = 2;
const DEPARTURE_COLUMN = 3;
const FLAGS_COLUMN = 4;
const COLUMN_COUNT = 5;

const PICKUP_FLAG = 1;
const DROP_OFF_FLAG = 2;

export function allocateStopTimes(rowCount: number): StopTimes {
  return new Int32Array(rowCount * COLUMN_COUNT);
}

export function writeStopTime(table: StopTimes, row: number, stopTime: StopTime): void {
  const offset = row * COLUMN_COUNT;
  table[offset + STOP_COLUMN] = stopTime.stopIndex;
  table[offset + SEQUENCE_COLUMN] = stopTime.sequence;
  table[offset + ARRIVAL_COLUMN] = stopTime.arrivalSec;
  table[offset + DEPARTURE_COLUMN] = stopTime.departureSec;
  table[offset + FLAGS_COLUMN] =
    (stopTime.allowsPickup ? PICKUP_FLAG : 0) | (stopTime.allowsDropOff ? DROP_OFF_FLAG : 0);
}

const readCell = (table: StopTimes, row: number, column: number) => table[row * COLUMN_COUNT + column] ?? -1;

export const getStopIndex = (table: StopTimes, row: number) => readCell(table, row, STOP_COLUMN);
export const getSequence = (table: StopTimes, row: number) => readCell(table, row, SEQUENCE_COLUMN);
export const getArrivalSec = (table: StopTimes, row: number) => readCell(table, row, ARRIVAL_COLUMN);
export const getDepartureSec = (table: StopTimes, row: number) => readCell(table, row, DEPARTURE_COLUMN);
export const allowsPickup = (table: StopTimes, row: number) => (readCell(table, row, FLAGS_COLUMN) & PICKUP_FLAG) > 0;
export const allowsDropOff = (table: StopTimes, row: number) =>
  (readCell(table, row, FLAGS_COLUMN) & DROP_OFF_FLAG) > 0;
