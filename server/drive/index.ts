import { DriveTime, DriveTimeQuery, Refusal } from '@dockward/core';
import { millisecondsInDay } from 'date-fns/constants';

import { createDriveTimes, type DriveTimes } from './driveTimes';
import { getRoadsDirectory } from './importRoads';
import { createRoadNetwork } from './roadNetwork';
import { openRouter } from './valhalla/openRouter';
import { createDatasetLoader } from '../imports/loader';
import type { TrafficFeeds } from '../operator/traffic';
import type { Base, Subject } from '../subject';

export type { DriveTimes };

const MAX_DEPARTURE_OFFSET_DAYS = 30;

/** Drive times on the roads imported into `dataDir`, under live traffic. Its jobs load the roads and poll the feeds. */
export function createRoadDriveTimes(dataDir: string, traffic: TrafficFeeds): DriveTimes {
  const roads = createDatasetLoader('roads', getRoadsDirectory(dataDir), async (versionDirectory) =>
    createRoadNetwork(await openRouter(versionDirectory)),
  );
  return createDriveTimes(roads, traffic);
}

export async function createDrive({ clock, log }: Base, driveTimes: DriveTimes): Promise<Subject> {
  // Otherwise the first requests and the first reminder sweep after a restart would find no roads.
  await driveTimes
    .loadRoads?.(clock.now())
    .catch((error: unknown) => log.warn({ reason: String(error) }, 'Roads not loaded'));

  return {
    ...driveTimes,
    routes(api) {
      driveTimes.routes?.(api);
      api.get('/drive-time', { schema: { querystring: DriveTimeQuery, response: { 200: DriveTime } } }, ({ query }) => {
        const now = clock.now();
        const at = query.at ? new Date(query.at) : now;
        if (Math.abs(at.getTime() - now.getTime()) > MAX_DEPARTURE_OFFSET_DAYS * millisecondsInDay) {
          throw new Refusal('bad_request', `at: expected a time within ${MAX_DEPARTURE_OFFSET_DAYS} days of now`);
        }
        return driveTimes.getDriveTime({ lat: query.lat, lon: query.lon }, query.terminal, at, now);
      });
    },
  };
}
