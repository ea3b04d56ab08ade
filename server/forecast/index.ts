import type { FerryFeeds } from '../operator/feeds';
import type { Board, Foresee } from '../sailings';
import type { Base, Subject } from '../subject';

export interface Forecaster {
  foresee: Foresee;
  /** The jobs that log the board's departures, backfill the log and learn from it. */
  learnFrom(board: Board): Subject;
}

export async function createForecaster(_base: Base, _ferries: FerryFeeds): Promise<Forecaster> {
  return { foresee: (sailings) => sailings, learnFrom: () => ({}) };
}
