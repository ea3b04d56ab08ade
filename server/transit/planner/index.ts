import {
  COMFORTABLE_SPARE_MIN,
  epochMs,
  type Point,
  Refusal,
  terminalById,
  type TransitOption,
  type TransitReply,
} from '@dockward/core';
import { LRUCache } from 'lru-cache';

import { serviceDate } from '../../pacific';
import { NO_UPDATES, type RealtimeSnapshot } from '../realtime/tripUpdates';
import { findExpiredFeeds, fromEpochMinute, toEpochMinute } from '../serviceDays';
import { type Footpath, listFeeds, listStops, type Timetable } from '../timetable';
import { scanConnections, type ScanResult, SEARCH_WINDOW_MIN } from './connectionScan';
import { listJourneys } from './journeys';
import { createRideOption, createWalkOption } from './options';
import { listFeedDays } from './runs';
import { selectJourneys } from './selection';
import { createStopLocator } from '../walking/stopLocator';
import { createWalkEndpoint, estimateWalkMinutes } from '../walking/walks';

/** From the origin to a stop, and from a stop to the terminal. */
export const MAX_STOP_WALK_M = 1500;
const MAX_DIRECT_WALK_M = 2400;

const SCAN_CACHE_BYTES = 64 * 2 ** 20;
const BYTES_PER_RUN = 56;
const MAX_CACHED_WALKS = 200_000;
const MAX_CACHED_PLANS = 5_000;

type TransitPlan = Omit<TransitReply, 'asOf'>;

export interface JourneyPlanner {
  /** Throws `timetable_expired` when it finds no option and an expired feed could have given one. */
  planJourneys(origin: Point, terminalId: number, arriveBy: Date, realtime?: RealtimeSnapshot): TransitPlan;
  /** Frees the caches, which otherwise keep departed sailings until they are full. */
  clearCaches(): void;
}

interface Target {
  terminalId: number;
  deadlineMinute: number;
  realtime: RealtimeSnapshot;
}

const getPointKey = ({ lat, lon }: Point) => `${lat},${lon}`;
const getTargetKey = (target: Target) => `${target.terminalId}/${target.deadlineMinute}/${target.realtime.version}`;

function estimateDirectWalk(origin: Point, entrance: Point): number | null {
  const [from, to] = [createWalkEndpoint(origin), createWalkEndpoint(entrance)];
  return from && to && estimateWalkMinutes(from, to, MAX_DIRECT_WALK_M);
}

/** Plans on one immutable timetable, and caches walks by point, scans by sailing and plans by both. */
export function createJourneyPlanner({ sources, transferWalks }: Timetable): JourneyPlanner {
  const feeds = listFeeds(sources);
  const feedByStop = feeds.flatMap((feed) => feed.stops.map(() => feed));
  const locator = createStopLocator(listStops(sources));

  const walkCache = new LRUCache<string, Footpath[], Point>({
    maxSize: MAX_CACHED_WALKS,
    sizeCalculation: (walks) => walks.length + 10,
    memoMethod: (_key, _stale, { context: point }) => locator.findFootpaths(point, MAX_STOP_WALK_M),
  });
  const scanCache = new LRUCache<string, ScanResult, Target>({
    maxSize: SCAN_CACHE_BYTES,
    sizeCalculation: ({ boardings, runs }) => boardings.byteLength + runs.length * BYTES_PER_RUN,
    memoMethod: (_key, _stale, { context: target }) => scanTarget(target),
  });
  const planCache = new LRUCache<string, TransitPlan>({ max: MAX_CACHED_PLANS });
  let realtimeVersion = NO_UPDATES.version;

  const findWalks = (point: Point) => walkCache.memo(getPointKey(point), { context: point });

  function scanTarget({ terminalId, deadlineMinute, realtime }: Target): ScanResult {
    const days = listFeedDays(feeds, realtime.feeds, deadlineMinute - SEARCH_WINDOW_MIN, deadlineMinute);
    return scanConnections(days, transferWalks, findWalks(terminalById(terminalId).entrance), deadlineMinute);
  }

  function findRideOptions(target: Target, access: Footpath[], directWalkMin: number | null): TransitOption[] {
    if (access.length === 0) return [];
    const scan = scanCache.memo(getTargetKey(target), { context: target });
    const journeys = selectJourneys(listJourneys(scan, access), target.deadlineMinute, directWalkMin);
    const options = journeys.map(createRideOption);
    // A loop route can give two journeys on the same vehicle, and so with the same id.
    return options.filter((option, index) => options.findLastIndex(({ id }) => id === option.id) === index);
  }

  function computePlan(origin: Point, target: Target): TransitPlan {
    const { entrance } = terminalById(target.terminalId);
    const [access, egress] = [findWalks(origin), findWalks(entrance)];
    const directWalkMin = estimateDirectWalk(origin, entrance);

    const options = findRideOptions(target, access, directWalkMin);
    if (directWalkMin !== null) {
      options.push(createWalkOption(directWalkMin, target.deadlineMinute - COMFORTABLE_SPARE_MIN));
    }
    options.sort((a, b) => epochMs(b.departAt) - epochMs(a.departAt));

    const date = serviceDate(fromEpochMinute(target.deadlineMinute));
    const expiredFeeds = findExpiredFeeds(sources, date);
    const nearbyFeeds = new Set([...access, ...egress].map(({ stopIndex }) => feedByStop[stopIndex]));
    const expiredNearby = expiredFeeds.filter((feed) => nearbyFeeds.has(feed));
    // A feed that serves neither end matters only when the others give no option.
    const expired = [...new Set((options.length > 0 ? expiredNearby : expiredFeeds).flatMap((feed) => feed.agencies))];
    if (options.length === 0 && (expiredNearby.length > 0 || expiredFeeds.length === feeds.length)) {
      throw new Refusal('timetable_expired', `The timetable of ${expired.join(', ')} does not cover ${date}.`);
    }
    return { options, expired, stopNearby: access.length > 0 };
  }

  return {
    planJourneys(origin, terminalId, arriveBy, realtime = NO_UPDATES) {
      // A scan references the snapshot that it was made with, and would keep a superseded one in memory.
      if (realtime.version !== realtimeVersion) scanCache.clear();
      realtimeVersion = realtime.version;

      const deadlineMinute = toEpochMinute(arriveBy);
      // A plan that no update can reach stays cached across realtime polls.
      const isAffected = deadlineMinute - SEARCH_WINDOW_MIN <= realtime.lastAffectedMinute;
      const target = { terminalId, deadlineMinute, realtime: isAffected ? realtime : NO_UPDATES };
      const key = `${getPointKey(origin)}/${getTargetKey(target)}`;
      const plan = planCache.get(key) ?? computePlan(origin, target);
      planCache.set(key, plan);
      return plan;
    },
    clearCaches() {
      for (const cache of [walkCache, scanCache, planCache]) cache.clear();
    },
  };
}
