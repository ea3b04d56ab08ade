import { type DriveTime, type Point, Refusal } from '@dockward/core';

import type { TrafficFeeds } from '../operator/traffic';
import type { Base, Subject } from '../subject';

export interface DriveTimes extends Subject {
  /** `at` is the departure time. Rejects with a `Refusal` when no route exists or no roads are imported. */
  getDriveTime(origin: Point, terminalId: number, at: Date, now: Date): Promise<DriveTime>;
}

/** Drive times on the roads imported into `dataDir`, under live traffic. */
export function createRoadDriveTimes(_dataDir: string, _traffic: TrafficFeeds): DriveTimes {
  return { getDriveTime: () => Promise.reject(new Refusal('not_imported', 'No roads have been imported.')) };
}

export function createDrive(_base: Base, driveTimes: DriveTimes): Subject {
  return driveTimes;
}
