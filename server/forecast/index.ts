import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Job } from '../jobs';
import type { FerryFeeds } from '../operator/feeds';
import type { AddForecasts, SailingBoard } from '../sailings';
import type { Base, Subject } from '../subject';
import { createSailingForecaster } from './liveForecasts';
import { loadSailingLog } from './log';
import { loadBackfill } from './log/backfill';
import { loadTrainer } from './training';

const LOG_INTERVAL_MS = 30_000;
/** The minimum interval between two requests for vessel history. */
const BACKFILL_INTERVAL_MS = 15_000;

export interface Forecaster {
  addForecasts: AddForecasts;
  /** Creates the jobs that log departures from `board`, backfill the log and train the model. */
  createSubject(board: SailingBoard): Subject;
}

export async function createForecaster(base: Base, ferries: FerryFeeds): Promise<Forecaster> {
  const sailingLog = await loadSailingLog(base.db, base.clock.now());
  const backfill = await loadBackfill(base.db, ferries, base.clock.now());
  const trainer = await loadTrainer(base);
  const forecastSailings = createSailingForecaster();

  const addForecasts: AddForecasts = (sailings, vessels, now) => {
    const state = { vessels, now, getLoggedDeparture: sailingLog.getDeparture };
    const forecasts = forecastSailings(sailings, trainer.getModel(), state);
    return sailings.map((sailing, index) => ({
      ...sailing,
      forecast: forecasts[index] ?? null,
      fillHistory: sailingLog.getFillHistory(sailing),
    }));
  };

  function createJobs(board: SailingBoard): Job[] {
    const listVesselNames = () => board.getVessels().map(({ name }) => name);
    return [
      {
        name: 'log sailings',
        everyMs: LOG_INTERVAL_MS,
        async run(now) {
          sailingLog.recordBoard(board, now);
          await sailingLog.flushRows();
          await sailingLog.refreshFillHistory(now);
        },
      },
      { name: 'prune sailing log', everyMs: millisecondsInHour, run: sailingLog.deleteExpiredRows },
      {
        name: 'backfill departures',
        everyMs: BACKFILL_INTERVAL_MS,
        run: (now) => backfill.fetchNextBatch(listVesselNames(), now),
      },
      {
        name: 'train forecast model',
        everyMs: millisecondsInMinute,
        // Training is not awaited, because shutdown waits for every running job.
        async run(now) {
          if (backfill.isSettled(listVesselNames(), now)) trainer.startIfDue(now);
          await trainer.flushModel();
        },
      },
    ];
  }

  async function closeSubject(): Promise<void> {
    await trainer.cancelTraining();
    await sailingLog
      .flushRows()
      .then(trainer.flushModel)
      .catch((error: unknown) => base.log.warn({ reason: String(error) }, 'Final save of forecast data failed'));
  }

  return { addForecasts, createSubject: (board) => ({ jobs: createJobs(board), close: closeSubject }) };
}
