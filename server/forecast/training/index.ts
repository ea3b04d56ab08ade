import { minutesBetween } from '@dockward/core';

import { trainInChildProcess } from './childProcess';
import { loadModel, saveModel } from './storage';
import { serviceDate } from '../../pacific';
import type { Base } from '../../subject';
import { getDayStart, RETENTION_DAYS } from '../log';
import { loadDepartures } from '../log/tables';
import { toEpochMinute } from '../model/legs';
import type { Model } from '../model/predict';
import { MIN_HISTORY_DAYS } from '../model/train';

const RETRY_DELAY_MIN = 60;

/** Holds the current model and replaces it once per service day. */
export interface Trainer {
  /** Null until the log has had `MIN_HISTORY_DAYS`. */
  getModel(): Model | null;
  /** Starts training in the background, unless the model is today's or an attempt is recent. */
  startIfDue(now: Date): void;
  /** Stores the current model if the database does not have it yet. */
  flushModel(): Promise<void>;
  cancelTraining(): Promise<void>;
}

export async function loadTrainer({ db, log }: Base): Promise<Trainer> {
  let current = await loadModel(db);
  let stored = current;
  let attemptedAt: Date | undefined;
  let activeAttempt: Promise<void> | undefined;
  const cancellation = new AbortController();

  async function trainOnLog(now: Date): Promise<void> {
    const departures = await loadDepartures(db, getDayStart(now, -RETENTION_DAYS), getDayStart(now, 0));
    const requiredStart = toEpochMinute(getDayStart(now, 1 - MIN_HISTORY_DAYS));
    if (!departures.some(({ scheduledAt }) => scheduledAt < requiredStart)) return;

    const model = await trainInChildProcess(departures, cancellation.signal);
    if (!model) return;
    current = { date: serviceDate(now), model };
    log.info({ departureCount: departures.length }, 'Forecast model trained');
  }

  function logFailure(error: unknown): void {
    if (!cancellation.signal.aborted) log.warn({ reason: String(error) }, 'Forecast training failed');
  }

  return {
    getModel: () => current?.model ?? null,
    startIfDue(now) {
      if (activeAttempt || current?.date === serviceDate(now)) return;
      if (attemptedAt && minutesBetween(attemptedAt, now) < RETRY_DELAY_MIN) return;
      attemptedAt = now;
      activeAttempt = trainOnLog(now)
        .catch(logFailure)
        .finally(() => (activeAttempt = undefined));
    },
    async flushModel() {
      const pending = current;
      if (!pending || pending === stored) return;
      await saveModel(db, pending);
      stored = pending;
    },
    async cancelTraining() {
      cancellation.abort();
      await activeAttempt;
    },
  };
}
