import type { FerryFeeds } from '../operator/feeds';
import type { AddForecasts, SailingBoard } from '../sailings';
import type { Base, Subject } from '../subject';

export interface Forecaster {
  addForecasts: AddForecasts;
  /** Creates the jobs that log departures from `board`, backfill the log and train the model. */
  createSubject(board: SailingBoard): Subject;
}

export async function createForecaster(_base: Base, _ferries: FerryFeeds): Promise<Forecaster> {
  return { addForecasts: (sailings) => sailings, createSubject: () => ({}) };
}
