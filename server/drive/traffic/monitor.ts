import type { SourceStatus } from '@dockward/core';

import { resolveHeadings } from './sensors';
import { createTrafficSnapshot, isCurrent, type RoutedCorridor, type TrafficSnapshot } from './snapshot';
import type { Job } from '../../jobs';
import type { CorridorTime, FlowReading, TrafficFeeds } from '../../operator/traffic';
import { createSource } from '../../source';
import type { RoadNetwork } from '../roadNetwork';

const FLOW_POLL_INTERVAL_MS = 90_000;
const CORRIDOR_POLL_INTERVAL_MS = 120_000;
const CORRIDOR_ROUTING_INTERVAL_MS = 2_000;

/** A snapshot is rebuilt this often even without new data, so that readings expire while a feed is down. */
const SNAPSHOT_TTL_MS = 30_000;

interface MonitoredSnapshot extends TrafficSnapshot {
  /** True when either feed has no current data, as before its first poll. */
  hasOutage: boolean;
}

export interface TrafficMonitor {
  jobs: Job[];
  getStatuses(): Record<string, SourceStatus>;
  /** Uses only what the jobs have fetched. */
  getSnapshot(now: Date): MonitoredSnapshot;
}

export function createTrafficMonitor(feeds: TrafficFeeds, getNetwork: () => RoadNetwork | null): TrafficMonitor {
  const flowSource = createSource();
  const corridorSource = createSource();
  let readings: FlowReading[] = [];
  let corridorTimes: CorridorTime[] = [];
  let routed: { network: RoadNetwork; corridorTimes: CorridorTime[]; corridors: RoutedCorridor[] } | null = null;
  let cached: { createdMs: number; snapshot: MonitoredSnapshot } | null = null;

  async function pollFlow(now: Date): Promise<void> {
    try {
      readings = resolveHeadings(await flowSource.attempt(now, () => feeds.fetchFlowReadings()));
    } finally {
      cached = null;
    }
  }

  async function pollCorridors(now: Date): Promise<void> {
    corridorTimes = await corridorSource.attempt(now, () => feeds.fetchCorridorTimes());
  }

  /** A job of its own, because it must follow both a poll and a road import. */
  async function routeCorridors(): Promise<void> {
    const network = getNetwork();
    if (!network || (routed?.network === network && routed.corridorTimes === corridorTimes)) return;
    const next = { network, corridorTimes, corridors: [] as RoutedCorridor[] };
    // Sequential, so that riders' searches do not queue behind these.
    for (const corridor of next.corridorTimes) {
      const route = await network.getCorridorRoute(corridor);
      if (route) next.corridors.push({ ...corridor, route });
    }
    routed = next;
    cached = null;
  }

  function createSnapshot(now: Date): MonitoredSnapshot {
    const hasFlow = readings.some((reading) => isCurrent(reading, now));
    const hasCorridors = routed?.corridorTimes.some((corridor) => isCurrent(corridor, now));
    return { ...createTrafficSnapshot(readings, routed?.corridors ?? [], now), hasOutage: !hasFlow || !hasCorridors };
  }

  return {
    jobs: [
      { name: 'traffic flow', everyMs: FLOW_POLL_INTERVAL_MS, run: pollFlow },
      { name: 'travel times', everyMs: CORRIDOR_POLL_INTERVAL_MS, run: pollCorridors },
      { name: 'corridor routing', everyMs: CORRIDOR_ROUTING_INTERVAL_MS, run: routeCorridors },
    ],
    getStatuses: () => ({ trafficFlow: flowSource.status(), travelTimes: corridorSource.status() }),
    getSnapshot(now) {
      // An earlier `now` reuses the snapshot: a long reminder sweep interleaves with riders' requests.
      if (!cached || now.getTime() - cached.createdMs >= SNAPSHOT_TTL_MS) {
        cached = { createdMs: now.getTime(), snapshot: createSnapshot(now) };
      }
      return cached.snapshot;
    },
  };
}
