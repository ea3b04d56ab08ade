import type { Clock } from '@dockward/core';
import { z } from 'zod';
import { create } from 'zustand';

import { useConnectionStore } from './connection';
import { createPersistedStore } from './persisted';
import { setBoundedEntry } from '../lib/boundedRecord';
import { type ApiErrorCode, getErrorCode } from '../services/apiClient';

export interface FeedRequest<Data> {
  key: string;
  fetchData(): Promise<Data>;
}

interface CacheEntry<Data> {
  data: Data;
  fetchedAt: number;
}

interface RequestStatus {
  startedAt: number;
  isLoading: boolean;
  /** Kept while the next request is in flight, so the error UI does not flicker on each poll. */
  errorCode?: ApiErrorCode;
}

const DEDUPE_INTERVAL_MS = 10_000;

/** Creates a persisted response cache of at most `maxEntries` keys, with the latest request status for each key. */
export function createFeedStore<Data>(name: string, schema: z.ZodType<Data>, maxEntries: number) {
  const cache = createPersistedStore<{ entries: Record<string, CacheEntry<Data>> }>(
    name,
    'cache',
    { entries: {} },
    { entries: z.record(z.string(), z.object({ data: schema, fetchedAt: z.number() })) },
  );
  const statuses = create<Record<string, RequestStatus>>(() => ({}));

  function setStatus(key: string, status: RequestStatus): void {
    statuses.setState((state) => setBoundedEntry(state, key, status, maxEntries), true);
  }

  async function fetchEntry({ key, fetchData }: FeedRequest<Data>, clock: Clock): Promise<void> {
    const previousStatus = statuses.getState()[key];
    if (previousStatus?.isLoading) return;

    const startedAt = clock.now().getTime();
    setStatus(key, { startedAt, isLoading: true, errorCode: previousStatus?.errorCode });
    try {
      const entry = { data: await fetchData(), fetchedAt: startedAt };
      cache.setState(({ entries }) => ({ entries: setBoundedEntry(entries, key, entry, maxEntries) }));
      useConnectionStore.setState({ lastResponseAt: startedAt });
      setStatus(key, { startedAt, isLoading: false });
    } catch (error) {
      setStatus(key, { startedAt, isLoading: false, errorCode: getErrorCode(error) });
    }
  }

  /** Fetches if the last request for the key started at least `intervalMs` ago. */
  function pollEntry(request: FeedRequest<Data>, clock: Clock, intervalMs: number): void {
    const startedAt = statuses.getState()[request.key]?.startedAt ?? -Infinity;
    // The absolute value keeps polling alive if the device clock is set back.
    if (Math.abs(clock.now().getTime() - startedAt) >= intervalMs) void fetchEntry(request, clock);
  }

  /** Fetches unless a request for the key succeeded within `DEDUPE_INTERVAL_MS`. */
  function revalidateEntry(request: FeedRequest<Data>, clock: Clock): void {
    const hasSucceeded = request.key in cache.getState().entries && !statuses.getState()[request.key]?.errorCode;
    pollEntry(request, clock, hasSucceeded ? DEDUPE_INTERVAL_MS : 0);
  }

  return { cache, statuses, fetchEntry, pollEntry, revalidateEntry };
}

export type FeedStore<Data> = ReturnType<typeof createFeedStore<Data>>;
