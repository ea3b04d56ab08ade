import type { Clock } from '@dockward/core';
import { subMinutes } from 'date-fns/subMinutes';
import { pino } from 'pino';
import { z } from 'zod';

import { registerCameraRoutes } from './cameras';
import { type DevDatabase, namedDatabase, throwawayDatabase } from './databases';
import { createSimulatedFerries } from './ferries';
import { startOperator } from './operator';
import { createPushRelay } from './push';
import { loadRecording } from './replay';
import { resetSailings } from './resetSailings';
import { createSampleServer } from './sampleServer';
import { openDatabase } from '../../server/db/database';
import type { OperatorSettings } from '../../server/operator/http';
import { outsideSources } from '../../server/outside';
import { createServer, type Server } from '../../server/server';
import { setting } from '../../server/settings';
import { stoppedClock } from '../stoppedClock';

/** Minutes of polling simulated on start-up, so that sailings already have a fill rate. */
const WARM_UP_MIN = 12;

const systemClock: Clock = { now: () => new Date() };
const log = pino({ level: 'warn' });

const Minutes = z.coerce.number().min(0).max(600);
const DriveTimeOverride = z.object({ fixedMin: Minutes.optional(), extraMin: Minutes.default(0) });

export interface DevServer {
  server: Server;
  clock: Clock;
  /** Shown in the app's dev banner. */
  dataLabel: string;
  /** Set if the app must use a stopped clock. */
  stoppedAt?: Date;
}

/** The real server on simulated feeds and sample data. */
export async function createSampleDevServer(): Promise<DevServer> {
  const database = await namedDatabase('dockward_dev');
  await resetSailings(database.db);

  let lagMin = WARM_UP_MIN;
  const clock: Clock = { now: () => subMinutes(systemClock.now(), lagMin) };
  const server = await createSampleServer({
    clock,
    database,
    ferries: createSimulatedFerries(systemClock.now()),
    seed: ['transit', 'places', 'history'],
    overrides: { log },
  });
  for (; lagMin > 0; lagMin--) await server.catchUp(clock.now());

  server.api.post('/dev/drive-time', { schema: { hide: true, querystring: DriveTimeOverride } }, ({ query }) => {
    server.driveTimes.fixedMin = query.fixedMin ?? null;
    server.driveTimes.extraMin = query.extraMin;
    return query;
  });
  return { server, clock, dataLabel: 'Sample data' };
}

async function createServerOnImportedData(
  operator: OperatorSettings,
  database: Pick<DevDatabase, 'db' | 'close'>,
  clock: Clock,
): Promise<Server> {
  const relay = createPushRelay();
  const sources = outsideSources(operator, setting('DATA_DIR'));
  const server = await createServer({ ...sources, db: database.db, clock, log, push: relay.channel });
  relay.registerRoutes(server.api);
  return { ...server, close: () => server.close().then(database.close) };
}

/** `import:places` writes to the database that `DATABASE_URL` names, so live mode uses that one when it is set. */
async function openLiveDatabase(): Promise<Pick<DevDatabase, 'db' | 'close'>> {
  if (!process.env.DATABASE_URL) return namedDatabase('dockward_live');
  const db = await openDatabase(setting('DATABASE_URL'));
  return { db, close: () => db.destroy() };
}

/** The real server on the operator's real feeds and the imported data. */
export async function createLiveDevServer(): Promise<DevServer> {
  const operator = { accessCode: setting('WSDOT_ACCESS_CODE'), baseUrl: setting('WSDOT_BASE_URL') };
  const server = await createServerOnImportedData(operator, await openLiveDatabase(), systemClock);
  return { server, clock: systemClock, dataLabel: 'Live data' };
}

/** The real server on the recording in `directory` and the imported data, with the clock stopped at the recording's time. */
export async function createReplayDevServer(directory: string): Promise<DevServer> {
  const { feed, recordedAt } = loadRecording(directory);
  const clock = stoppedClock(recordedAt);
  const operator = await startOperator(clock, [feed, registerCameraRoutes]);
  const server = await createServerOnImportedData(operator.settings, await throwawayDatabase(), clock);
  return {
    server: { ...server, close: () => server.close().then(operator.close) },
    clock,
    dataLabel: 'Recorded data',
    stoppedAt: recordedAt,
  };
}
