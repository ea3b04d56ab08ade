import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Clock } from '@dockward/core';

import { registerCameraRoutes } from '../../../dev/server/cameras';
import { type DevDatabase, throwawayDatabase } from '../../../dev/server/databases';
import { createSimulatedFerries } from '../../../dev/server/ferries';
import { type OperatorStandIn, startOperator } from '../../../dev/server/operator';
import { seedPlaces } from '../../../dev/server/places';
import { seedRoads } from '../../../dev/server/roads';
import { registerTrafficRoutes } from '../../../dev/server/traffic';
import { seedTransit } from '../../../dev/server/transit';

export interface Environment {
  database: DevDatabase;
  dataDir: string;
  operator: OperatorStandIn;
  close(): Promise<void>;
}

/** What the release server needs around it: a database, imported sample data and the operator on loopback. */
export async function createEnvironment(clock: Clock): Promise<Environment> {
  const now = clock.now();
  const database = await throwawayDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'dockward-'));
  const operator = await startOperator(clock, [
    createSimulatedFerries(now),
    registerCameraRoutes,
    registerTrafficRoutes,
  ]);
  await Promise.all([seedRoads(dataDir, 1), seedTransit(dataDir, now), seedPlaces(database.db, now)]);
  return {
    database,
    dataDir,
    operator,
    async close() {
      await operator.close();
      await database.close();
      await rm(dataDir, { recursive: true });
    },
  };
}
