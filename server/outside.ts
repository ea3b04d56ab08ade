import { createRoadDriveTimes } from './drive';
import { createCameraFeed } from './operator/cameras';
import { createFerryFeeds } from './operator/ferries';
import type { OperatorSettings } from './operator/http';
import { createTrafficFeeds } from './operator/traffic';
import type { ServerServices } from './server';

/** The real clients for the operator's feeds and for the imported data. */
export function outsideSources(
  operator: OperatorSettings,
  dataDir: string,
): Pick<ServerServices, 'ferries' | 'cameras' | 'driveTimes' | 'dataDir'> {
  return {
    ferries: createFerryFeeds(operator),
    cameras: createCameraFeed(operator),
    driveTimes: createRoadDriveTimes(dataDir, createTrafficFeeds(operator)),
    dataDir,
  };
}
