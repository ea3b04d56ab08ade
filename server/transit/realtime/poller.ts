import { isStale, type SourceStatus } from '@dockward/core';

import { createSource } from '../../source';
import { downloadBytes, formatLocation } from '../download';
import type { Feed, ImportedSource } from '../timetable';
import {
  decodeTripUpdates,
  type FeedUpdates,
  matchTripUpdates,
  NO_UPDATES,
  type RealtimeSnapshot,
} from './tripUpdates';

const DOWNLOAD_LIMITS = { timeoutMs: 8_000, maxBytes: 32 * 2 ** 20 };

export interface RealtimePoller {
  /** Reads every realtime address. One that fails keeps its previous updates, and the call rejects. */
  pollFeeds(now: Date): Promise<void>;
  getSnapshot(): RealtimeSnapshot;
  /** Whether some realtime address has yet to be read successfully. */
  hasUnreadFeed(): boolean;
  getStatuses(): Record<string, SourceStatus>;
}

export function createRealtimePoller(sources: readonly ImportedSource[]): RealtimePoller {
  const endpoints = sources.flatMap(({ realtimeUrl, feeds }) =>
    realtimeUrl ? [{ url: realtimeUrl, feeds, health: createSource() }] : [],
  );
  const latestByFeed = new Map<Feed, { updates: FeedUpdates; createdAt: Date }>();
  let snapshot = NO_UPDATES;

  function hasLiveUpdates(feed: Feed, now: Date): boolean {
    const latest = latestByFeed.get(feed);
    return latest !== undefined && latest.updates.runs.size > 0 && !isStale(latest.createdAt, now);
  }

  /** A message that suddenly has no updates is a failed poll until the previous updates are stale. */
  async function readEndpoint(url: string, feeds: readonly Feed[], now: Date): Promise<void> {
    const message = decodeTripUpdates(await downloadBytes(url, DOWNLOAD_LIMITS));
    const createdAt = message.createdAt && message.createdAt < now ? message.createdAt : now;
    if (isStale(createdAt, now)) throw new Error(`${formatLocation(url)}: last updated ${createdAt.toISOString()}.`);
    if (message.updates.length === 0 && feeds.some((feed) => hasLiveUpdates(feed, now))) {
      throw new Error(`${formatLocation(url)}: the message has no trip updates.`);
    }
    for (const feed of feeds)
      latestByFeed.set(feed, { updates: matchTripUpdates(feed, message.updates, now), createdAt });
  }

  function publishSnapshot(now: Date): void {
    const feeds = new Map<Feed, FeedUpdates>();
    for (const [feed, { updates, createdAt }] of latestByFeed) {
      feeds.set(feed, { ...updates, isLive: !isStale(createdAt, now) });
    }
    const lastAffectedMinute = Math.max(...[...feeds.values()].map((updates) => updates.lastAffectedMinute));
    snapshot = { version: snapshot.version + 1, feeds, lastAffectedMinute };
  }

  return {
    async pollFeeds(now) {
      const results = await Promise.allSettled(
        endpoints.map(({ url, feeds, health }) => health.attempt(now, () => readEndpoint(url, feeds, now))),
      );
      publishSnapshot(now);
      const failures = results.flatMap((result) => (result.status === 'rejected' ? [String(result.reason)] : []));
      if (failures.length > 0) throw new Error(failures.join(' '));
    },
    getSnapshot: () => snapshot,
    hasUnreadFeed: () => endpoints.some(({ health }) => health.status().fetchedAt === null),
    getStatuses: () =>
      Object.fromEntries(
        endpoints.map(({ feeds, health }) => [`transitRealtime:${feeds.at(-1)?.agencies.join(', ')}`, health.status()]),
      ),
  };
}
