import { allowsDropOff, allowsPickup, getArrivalSec, getDepartureSec, getStopIndex, type StopTimes } from './stopTimes';

/**
 * The hops from one stop to the next that leave in the same minute, as fixed-width rows. They repeat what the stop
 * times hold so that a scan reads memory in order. Within a trip, later hops come first.
 */
export type Connections = Int32Array;

/** `stopTimeRow` is the row of the departure. `arrivalMin` counts from the start of the service day, rounded up. */
export const CONNECTION = { tripIndex: 0, stopTimeRow: 1, fromStop: 2, toStop: 3, arrivalMin: 4, width: 5 } as const;

/** In `fromStop` where there is no pickup, and in `toStop` where there is no drop-off. */
export const NO_STOP = -1;

/** Returns the connections of `trips` for each minute of the service day. */
export function indexConnections(
  trips: readonly { firstRow: number; lastRow: number }[],
  table: StopTimes,
): Connections[] {
  const cellsByMinute: (number[] | undefined)[] = [];
  trips.forEach(({ firstRow, lastRow }, tripIndex) => {
    for (let row = lastRow - 1; row >= firstRow; row--) {
      (cellsByMinute[Math.floor(getDepartureSec(table, row) / 60)] ??= []).push(
        tripIndex,
        row,
        allowsPickup(table, row) ? getStopIndex(table, row) : NO_STOP,
        allowsDropOff(table, row + 1) ? getStopIndex(table, row + 1) : NO_STOP,
        Math.ceil(getArrivalSec(table, row + 1) / 60),
      );
    }
  });
  return Array.from(cellsByMinute, (cells = []) => Int32Array.from(cells));
}
