import { type Clock, parseSailingId, type PushChannel, type Sailing, type TransitOption } from '@dockward/core';
import { pino } from 'pino';

import type { Database } from '../../../server/db/database';
import { createApi } from '../../../server/http/api';
import { createScheduler } from '../../../server/jobs';
import { pacificIso, pacificZone } from '../../../server/pacific';
import { createReminders } from '../../../server/reminders';
import type { SailingBoard } from '../../../server/sailings';
import type { TransitPlanner } from '../../../server/transit';
import { standInDriveTimes } from '../driveTimes';

function createFakeBoard(sailings: Map<string, Sailing>, clock: Clock): SailingBoard {
  return {
    getSailing: (id) => sailings.get(id),
    getVessels: () => [],
    getDay(routeId, date) {
      const rows = [...sailings.values()].filter(
        (row) => row.routeId === routeId && parseSailingId(row.id)?.date === date,
      );
      if (rows.length === 0) return undefined;
      const asOf = pacificIso(clock.now());
      const source = { fetchedAt: asOf, healthy: true };
      const sources = { timetable: source, vessels: source, space: source, bulletins: source };
      return { asOf, date, zone: pacificZone(clock.now()), sailings: rows, bulletins: [], sources };
    },
  };
}

/** The reminder routes and jobs alone, on sources whose data tests and benchmarks set directly. */
export async function createReminderServer(db: Database, clock: Clock, initialSailings: Sailing[], push?: PushChannel) {
  const log = pino({ level: 'silent' });
  const sailings = new Map(initialSailings.map((sailing) => [sailing.id, sailing]));
  const driveTimes = standInDriveTimes();
  const transit: TransitPlanner & { options: TransitOption[] } = {
    options: [],
    findOptions: async () => ({ asOf: pacificIso(clock.now()), options: transit.options, expired: [] }),
  };

  const subject = createReminders(
    { db, clock, log },
    { board: createFakeBoard(sailings, clock), driveTimes, transit },
    push,
  );
  const api = await createApi(log, Number.MAX_SAFE_INTEGER);
  subject.routes?.(api);
  const jobs = subject.jobs ?? [];
  const scheduler = createScheduler(jobs, log);

  return {
    ...scheduler,
    api,
    sailings,
    driveTimes,
    transit,
    /** Runs one job, whether or not it is due. Unlike the scheduler, it rejects when the job fails. */
    async runJob(name: string): Promise<void> {
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job) throw new RangeError(`No job is named ${name}`);
      await job.run(clock.now());
    },
    async close(): Promise<void> {
      await Promise.all([api.close(), scheduler.drain()]);
      await subject.close?.();
    },
  };
}
