import type { PushChannel } from '@dockward/core';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';

import { createOutbox } from './outbox';
import type { ReminderContext, ReminderSources, ReminderTables } from './records';
import { deleteOldRows } from './repository';
import { registerReminderRoutes } from './routes';
import { processDueReminders, sweepReminders } from './sweep';
import type { Job } from '../jobs';
import { serviceDate } from '../pacific';
import type { Base, Subject } from '../subject';

const SWEEP_INTERVAL_MS = 2 * millisecondsInMinute;
const POLL_INTERVAL_MS = 500;

/** An ended reminder stays listed over a long weekend, so that the rider can arm it again. */
const RETENTION_HOURS = 96;

/** A sweep can take many seconds, so these jobs read `base.clock` for each batch instead of using their start time. */
export function createReminders(base: Base, sources: ReminderSources, push?: PushChannel): Subject {
  const context: ReminderContext = {
    ...base,
    ...sources,
    db: base.db.withTables<ReminderTables>(),
    hasPushChannel: push !== undefined,
  };
  const outbox = push && createOutbox(context, push);
  const shutdown = new AbortController();

  const jobs: Job[] = [
    { name: 'reminderSweep', everyMs: SWEEP_INTERVAL_MS, run: () => sweepReminders(context, shutdown.signal) },
    { name: 'reminderDue', everyMs: POLL_INTERVAL_MS, run: () => processDueReminders(context) },
    {
      name: 'reminderCleanup',
      everyMs: millisecondsInHour,
      run: (now) => deleteOldRows(context.db, subHours(now, RETENTION_HOURS), serviceDate(now)),
    },
  ];
  if (outbox) jobs.push({ name: 'reminderPush', everyMs: POLL_INTERVAL_MS, run: outbox.sendPending });

  return {
    jobs,
    routes(api) {
      registerReminderRoutes(api, context);
      // Shutdown waits for running jobs, and a sweep on a cold route cache can take minutes.
      api.addHook('preClose', async () => shutdown.abort());
    },
    close: outbox?.close,
  };
}
