import { type DriveTime, type Point, Refusal } from '@dockward/core';

import type { TrafficFeeds } from '../operator/traffic';
import type { Base, Subject } from '../subject';

export interface DriveTimes extends Subject {
  /** For a rider who sets off at `at`. Rejects with a `Refusal` when there is no way, or no road data. */
  driveTime(origin: Point, terminalId: number, at: Date, now: Date): Promise<DriveTime>;
}

/** Drive times on the roads imported into `dataDir`, under live traffic. */
export function createRoadDriveTimes(_dataDir: string, _traffic: TrafficFeeds): DriveTimes {
  return { driveTime: () => Promise.reject(new Refusal('not_imported', 'No roads have been imported.')) };
}

export function createDrive(_base: Base, driveTimes: DriveTimes): Subject {
  return driveTimes;
}
