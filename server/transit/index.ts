import { inRegion, type Point, Refusal, type SourceStatus, TransitQuery, TransitReply } from '@dockward/core';

import { createDatasetLoader } from '../imports/loader';
import { pacificIso, serviceDate } from '../pacific';
import type { Base, Subject } from '../subject';
import { isUrl } from './download';
import { createJourneyPlanner, type JourneyPlanner } from './planner';
import { createRealtimePoller, type RealtimePoller } from './realtime/poller';
import { createRefresher } from './refresher';
import { findExpiredFeeds } from './serviceDays';
import { getDatasetDirectory, type ImportedSource, readTimetable } from './timetable';

const POLL_INTERVAL_MS = 60_000;
const CACHE_LIFETIME_MS = 60 * 60_000;

export interface TransitPlanner {
  /** Rejects with a `Refusal` when the start is outside the region, or no timetable covers that day. */
  findOptions(origin: Point, terminalId: number, arriveBy: Date, now: Date): Promise<TransitReply>;
}

interface LoadedTimetable {
  sources: ImportedSource[];
  planner: JourneyPlanner;
  realtime: RealtimePoller;
}

export async function createTransit(
  { clock, log }: Pick<Base, 'clock' | 'log'>,
  dataDir: string,
): Promise<TransitPlanner & Subject> {
  async function loadVersion(versionDirectory: string): Promise<LoadedTimetable> {
    const timetable = await readTimetable(versionDirectory);
    const realtime = createRealtimePoller(timetable.sources);
    // Polls before serving, or a restart or an import would bring cancelled trips back. /health shows failures.
    await realtime.pollFeeds(clock.now()).catch(() => undefined);
    return { sources: timetable.sources, planner: createJourneyPlanner(timetable), realtime };
  }

  const loader = createDatasetLoader('transit reload', getDatasetDirectory(dataDir), loadVersion);
  const refresher = createRefresher(dataDir, log);
  // An unreadable timetable fails this endpoint alone.
  await loader.reloadJob
    .run(clock.now())
    .catch((error: unknown) => log.warn({ reason: String(error) }, 'Timetable not loaded'));

  async function findOptions(origin: Point, terminalId: number, arriveBy: Date, now: Date): Promise<TransitReply> {
    if (!inRegion(origin)) throw new Refusal('outside_region', 'The start point is outside the region.');
    const loaded = loader.getData();
    if (!loaded) throw new Refusal('not_imported', 'No timetable has been imported. Run import:transit.');
    const plan = loaded.planner.planJourneys(origin, terminalId, arriveBy, loaded.realtime.getSnapshot());
    return { asOf: pacificIso(now), ...plan, realtimeOutage: loaded.realtime.hasUnreadFeed() };
  }

  const hasRemoteFeeds = () => loader.getData()?.sources.some(({ location }) => isUrl(location)) ?? false;

  async function pollSources(now: Date): Promise<void> {
    if (hasRemoteFeeds()) refresher.startIfDue(now);
    await loader.getData()?.realtime.pollFeeds(now);
  }

  function getSources(): Record<string, SourceStatus> {
    const loaded = loader.getData();
    const { fetchedAt, healthy } = loader.getStatus();
    const isCurrent = findExpiredFeeds(loaded?.sources ?? [], serviceDate(clock.now())).length === 0;
    return {
      transit: { fetchedAt, healthy: healthy && isCurrent },
      ...(hasRemoteFeeds() && { transitRefresh: refresher.getStatus() }),
      ...loaded?.realtime.getStatuses(),
    };
  }

  return {
    findOptions,
    routes(api) {
      api.get('/transit', { schema: { querystring: TransitQuery, response: { 200: TransitReply } } }, ({ query }) =>
        findOptions(query.from, query.to, new Date(query.arriveBy), clock.now()),
      );
    },
    jobs: [
      loader.reloadJob,
      { name: 'transit poll', everyMs: POLL_INTERVAL_MS, run: pollSources },
      { name: 'transit cache', everyMs: CACHE_LIFETIME_MS, run: async () => loader.getData()?.planner.clearCaches() },
    ],
    sources: getSources,
    close: refresher.close,
  };
}
