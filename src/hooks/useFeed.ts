import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useScreenTick } from './useScreenTick';
import type { ApiErrorCode } from '../services/apiClient';
import { useServices } from '../services/services';
import { useConnectionStore } from '../store/connection';
import type { FeedRequest, FeedStore } from '../store/feedStore';

/** The last successful response, if any, and the status of the latest request. */
export interface Feed<Data> {
  data?: Data;
  fetchedAt?: Date;
  errorCode?: ApiErrorCode;
  /** True while a failed request is being retried. */
  isLoading: boolean;
  refetch(): Promise<void>;
}

/** Polls each request every `intervalMs` while the screen is active and the device is online. Null requests are skipped. */
export function useFeeds<Data>(
  store: FeedStore<Data>,
  requests: (FeedRequest<Data> | null)[],
  intervalMs: number,
): Feed<Data>[] {
  const { clock } = useServices();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const keys = requests.map((request) => request?.key ?? '');
  const entries = useStore(
    store.cache,
    useShallow((state) => keys.map((key) => state.entries[key])),
  );
  // Only failed requests are selected, so the start of a routine poll causes no re-render.
  const failedStatuses = useStore(
    store.statuses,
    useShallow((state) => keys.map((key) => (state[key]?.errorCode ? state[key] : undefined))),
  );

  const latestRequests = useRef(requests);
  useEffect(() => {
    latestRequests.current = requests;
  });

  const requestKeys = keys.join();
  useScreenTick(
    useCallback(
      (isFirstTick) => {
        if (!isOnline || !requestKeys) return;
        for (const request of latestRequests.current) {
          if (!request) continue;
          if (isFirstTick) store.revalidateEntry(request, clock);
          else store.pollEntry(request, clock, intervalMs);
        }
      },
      [store, requestKeys, isOnline, intervalMs, clock],
    ),
  );

  return requests.map((request, index) => {
    const entry = entries[index];
    const status = failedStatuses[index];
    // While offline, only a feed with no cached data reports an error. The offline banner covers the rest.
    const offlineErrorCode = request && !entry ? 'unreachable' : undefined;
    return {
      data: entry?.data,
      fetchedAt: entry && new Date(entry.fetchedAt),
      errorCode: isOnline ? status?.errorCode : offlineErrorCode,
      isLoading: status?.isLoading ?? false,
      refetch: async () => (request ? store.fetchEntry(request, clock) : undefined),
    };
  });
}

export function useFeed<Data>(
  store: FeedStore<Data>,
  request: FeedRequest<Data> | null,
  intervalMs: number,
): Feed<Data> {
  return useFeeds(store, [request], intervalMs)[0] as Feed<Data>;
}
