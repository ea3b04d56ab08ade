import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Clock } from '@dockward/core';
import { pino } from 'pino';

import { registerCameraRoutes } from './cameras';
import { type DevDatabase, throwawayDatabase } from './databases';
import { type StandInDriveTimes, standInDriveTimes } from './driveTimes';
import { createSimulatedFerries } from './ferries';
import { seedHistory } from './history';
import { type OperatorStandIn, startOperator, type WireFeed } from './operator';
import { seedPlaces } from './places';
import { createPushRelay, type PushRelay } from './push';
import { registerTrafficRoutes } from './traffic';
import { seedTransit } from './transit';
import { outsideSources } from '../../server/outside';
import { createServer, type Server, type ServerServices } from '../../server/server';

export type SampleData = 'transit' | 'places' | 'history';

export interface SampleOptions {
  clock: Clock;
  /** Defaults to the simulated fleet. */
  ferries?: WireFeed;
  /** Defaults to a throwaway one. Either way it is closed with the server. */
  database?: DevDatabase;
  /** The sample data to load first. */
  seed?: SampleData[];
  operatorTimeoutMs?: number;
  overrides?: Partial<ServerServices>;
}

export interface SampleServer extends Server {
  database: DevDatabase;
  operator: OperatorStandIn;
  driveTimes: StandInDriveTimes;
  relay: PushRelay;
}

/** The real server on PostgreSQL, with a stand-in for everything outside it. No job has run yet. */
export async function createSampleServer(options: SampleOptions): Promise<SampleServer> {
  const { clock, seed = [], ferries = createSimulatedFerries(clock.now()) } = options;
  const database = options.database ?? (await throwawayDatabase());
  const dataDir = await mkdtemp(join(tmpdir(), 'dockward-'));
  const operator = await startOperator(clock, [ferries, registerCameraRoutes, registerTrafficRoutes]);
  const outside = outsideSources({ ...operator.settings, timeoutMs: options.operatorTimeoutMs }, dataDir);

  const seeders: Record<SampleData, (now: Date) => Promise<void>> = {
    transit: (now) => seedTransit(dataDir, now),
    places: (now) => seedPlaces(database.db, now),
    history: (now) => seedHistory(database.db, outside.ferries, now),
  };
  await Promise.all(seed.map((data) => seeders[data](clock.now())));

  const driveTimes = standInDriveTimes();
  const relay = createPushRelay();
  const server = await createServer({
    ...outside,
    db: database.db,
    clock,
    log: pino({ level: 'silent' }),
    driveTimes,
    push: relay.channel,
    ...options.overrides,
  });
  relay.registerRoutes(server.api);

  return {
    ...server,
    database,
    operator,
    driveTimes,
    relay,
    async close() {
      await operator.close();
      await server.close();
      await database.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
