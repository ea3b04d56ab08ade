import {
  isStale,
  parseSailingId,
  planningDates,
  RouteId,
  type Sailing,
  type SailingsReply,
  type SourceStatus,
  type Vessel,
} from '@dockward/core';

import { recordBulletins } from './bulletins';
import { findFleetTime, recordFleet, updateDepartures } from './departures';
import { registerSailingRoutes } from './routes';
import { type AddForecasts, createSnapshot, type Snapshot } from './snapshot';
import { recordSpaces } from './spaces';
import { type BoardState, loadState, pruneState, saveState } from './state';
import { createTimetablePoller, type RefreshPolicy } from './timetables';
import type { Job } from '../jobs';
import type { FerryFeeds } from '../operator/feeds';
import { pacificIso, serviceDate } from '../pacific';
import { createSource } from '../source';
import type { Base, Subject } from '../subject';

export type { AddForecasts } from './snapshot';

const VESSEL_INTERVAL_MS = 10_000;
const FEED_INTERVAL_MS = 60_000;
const SAVE_INTERVAL_MS = 10_000;
const CURRENT_DAY_POLICY: RefreshPolicy = { refreshMin: 5, retryMin: 1 };
const FUTURE_DAY_POLICY: RefreshPolicy = { refreshMin: 60, retryMin: 5 };

/** In-memory view of all sailings and vessels as of the latest polls. Reads do no I/O. */
export interface SailingBoard {
  /** Covers the previous service day and the planning days. Undefined if the timetable has never loaded. */
  getDay(routeId: RouteId, date: string): SailingsReply | undefined;
  getSailing(id: string): Sailing | undefined;
  getVessels(): Vessel[];
}

/** Healthy if all of `statuses` are, and as old as the oldest. */
function combineStatuses(statuses: SourceStatus[]): SourceStatus {
  const getFetchedMs = ({ fetchedAt }: SourceStatus) => (fetchedAt ? Date.parse(fetchedAt) : 0);
  const [oldest] = statuses.toSorted((a, b) => getFetchedMs(a) - getFetchedMs(b));
  return { fetchedAt: oldest?.fetchedAt ?? null, healthy: statuses.every(({ healthy }) => healthy) };
}

interface PersistentSource {
  /** `read` resolves to the time of the data that it stored. Stale data fails the poll. */
  pollFeed(now: Date, read: () => Promise<Date>): Promise<void>;
  getStatus(): SourceStatus;
}

/** A source whose `fetchedAt` is the time of its data, and survives a restart. */
function createPersistentSource({ polledAt }: BoardState, feedName: string): PersistentSource {
  const source = createSource();
  return {
    pollFeed: (now, read) =>
      source.attempt(now, async () => {
        const dataTime = await read();
        polledAt.set(feedName, dataTime);
        if (isStale(dataTime, now))
          throw new Error(`The ${feedName} feed has not updated since ${pacificIso(dataTime)}`);
      }),
    getStatus() {
      const dataTime = polledAt.get(feedName);
      return { fetchedAt: dataTime ? pacificIso(dataTime) : null, healthy: source.status().healthy };
    },
  };
}

export async function createSailings(
  { db, clock, log }: Base,
  ferries: FerryFeeds,
  addForecasts: AddForecasts,
): Promise<SailingBoard & Subject> {
  const state = await loadState(db);
  const timetables = createTimetablePoller(state, ferries, log);
  const sources = {
    vessels: createPersistentSource(state, 'vessels'),
    space: createPersistentSource(state, 'space'),
    bulletins: createPersistentSource(state, 'bulletins'),
  };
  let snapshot: Snapshot | undefined;

  const getLiveStatuses = () => ({
    vessels: sources.vessels.getStatus(),
    space: sources.space.getStatus(),
    bulletins: sources.bulletins.getStatus(),
  });

  const addOptionalForecasts: AddForecasts = (sailings, vessels, now) => {
    try {
      return addForecasts(sailings, vessels, now);
    } catch (error) {
      log.warn({ reason: String(error) }, 'Forecasting failed; sailings are served without forecasts');
      return sailings;
    }
  };

  function getSnapshot(): Snapshot {
    snapshot ??= createSnapshot(
      state,
      { ...getLiveStatuses(), getTimetableStatus: timetables.getStatus },
      addOptionalForecasts,
      clock.now(),
    );
    return snapshot;
  }

  /** A failed poll invalidates the snapshot too: the source's health has changed and its data has aged. */
  function createPollJob(name: string, everyMs: number, poll: Job['run']): Job {
    return { name, everyMs, run: (now) => poll(now).finally(() => (snapshot = undefined)) };
  }

  async function pollCurrentTimetables(now: Date): Promise<void> {
    const previousCount = state.timetables.size;
    await timetables.pollDate(serviceDate(now), CURRENT_DAY_POLICY, now);
    // On a first start, the positions can arrive before the timetables that they are matched to.
    const fleetPolledAt = state.polledAt.get('vessels');
    if (fleetPolledAt && state.timetables.size > previousCount) updateDepartures(state, fleetPolledAt);
  }

  const jobs: Job[] = [
    createPollJob('current timetables', FEED_INTERVAL_MS, pollCurrentTimetables),
    createPollJob('future timetables', FEED_INTERVAL_MS, async (now) => {
      // A failure ends this run. The next run skips the failed date until its retry is due.
      for (const date of planningDates(serviceDate(now)).slice(1))
        await timetables.pollDate(date, FUTURE_DAY_POLICY, now);
    }),
    createPollJob('bulletins', FEED_INTERVAL_MS, (now) =>
      sources.bulletins.pollFeed(now, async () => {
        recordBulletins(state, await ferries.bulletins(), sources.bulletins.getStatus().fetchedAt, now);
        return now;
      }),
    ),
    createPollJob('space', FEED_INTERVAL_MS, (now) =>
      sources.space.pollFeed(now, async () => {
        recordSpaces(state, await ferries.space(), now);
        return now;
      }),
    ),
    createPollJob('vessels', VESSEL_INTERVAL_MS, (now) =>
      sources.vessels.pollFeed(now, async () => {
        const reports = await ferries.vessels();
        recordFleet(state, reports, now);
        return findFleetTime(reports, now);
      }),
    ),
    {
      name: 'save sailings',
      everyMs: SAVE_INTERVAL_MS,
      async run(now) {
        pruneState(state, now);
        await saveState(state);
      },
    },
  ];

  const getDay: SailingBoard['getDay'] = (routeId, date) => getSnapshot().getSailingsReply(routeId, date);

  return {
    getDay,
    getSailing(id) {
      const key = parseSailingId(id);
      return key && getDay(key.direction.routeId, key.date)?.sailings.find((sailing) => sailing.id === id);
    },
    getVessels: () => getSnapshot().getVesselsReply().vessels,
    jobs,
    routes: (api) => registerSailingRoutes(api, clock, getSnapshot),
    sources() {
      const today = serviceDate(clock.now());
      const timetable = combineStatuses(RouteId.options.map((routeId) => timetables.getStatus(routeId, today)));
      return { timetable, ...getLiveStatuses() };
    },
    close: () =>
      saveState(state).catch((error: unknown) => log.warn({ reason: String(error) }, 'Final save of sailings failed')),
  };
}
