import { type DriveTime, inRegion, type Point, Refusal, terminalById } from '@dockward/core';
import { LRUCache } from 'lru-cache';

import { createTimeline, estimateDriveTime, type Timeline } from './estimate';
import { isFarSide } from './farSide';
import type { RoadNetwork } from './roadNetwork';
import { createTrafficMonitor } from './traffic/monitor';
import type { DatasetLoader } from '../imports/loader';
import type { TrafficFeeds } from '../operator/traffic';
import type { Subject } from '../subject';

/** A reminder sweep uses one timeline for each service day. */
const MAX_CACHED_TIMELINES = 64;

export interface DriveTimes extends Subject {
  /** Loads the imported roads, if any, without waiting for the reload job. */
  loadRoads?(now: Date): Promise<void>;
  /** `at` is the departure time. Rejects with a `Refusal` when no route exists or no roads are imported. */
  getDriveTime(origin: Point, terminalId: number, at: Date, now: Date): Promise<DriveTime>;
}

export function assertInRegion(origin: Point): void {
  if (!inRegion(origin)) throw new Refusal('outside_region', 'lat, lon is outside Washington State.');
}

export function createDriveTimes(roads: DatasetLoader<RoadNetwork>, feeds: TrafficFeeds): DriveTimes {
  const traffic = createTrafficMonitor(feeds, roads.getData);
  const timelines = new LRUCache<string, Timeline, { at: Date; now: Date }>({
    max: MAX_CACHED_TIMELINES,
    memoMethod: (_key, _stale, { context: { at, now } }) => createTimeline(at, now),
  });

  function getTimeline(at: Date, now: Date): Timeline {
    return timelines.memo(`${at.getTime()},${now.getTime()}`, { context: { at, now } });
  }

  return {
    loadRoads: (now) => roads.reloadJob.run(now),
    jobs: [roads.reloadJob, ...traffic.jobs],
    sources: () => ({ roads: roads.getStatus(), ...traffic.getStatuses() }),

    async getDriveTime(origin, terminalId, at, now) {
      assertInRegion(origin);
      const network = roads.getData();
      if (!network) throw new Refusal('not_imported', 'No roads have been imported.');

      const terminal = terminalById(terminalId);
      const route = await network.getRoute(origin, terminal);
      const snapshot = traffic.getSnapshot(now);
      return {
        ...estimateDriveTime(route, snapshot, getTimeline(at, now)),
        trafficOutage: snapshot.hasOutage,
        farSide: isFarSide(origin, terminal.entrance, route.distanceKm),
      };
    },
  };
}
