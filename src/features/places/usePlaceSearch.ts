import { type PlaceMatch, PlacesQuery } from '@dockward/core';
import { useEffect, useState } from 'react';

import { type ApiErrorCode, getErrorCode } from '../../services/apiClient';
import { useServices } from '../../services/services';
import { useConnectionStore } from '../../store/connection';

const DEBOUNCE_MS = 200;

interface SearchResponse {
  requestKey: string;
  matches?: PlaceMatch[];
  errorCode?: ApiErrorCode;
}

/** `matches` and `errorCode` are those of the last response, kept while the next loads so that the list does not flicker. */
export interface PlaceSearch extends Omit<SearchResponse, 'requestKey'> {
  isLoading: boolean;
  refetch(): Promise<void>;
}

/** Searches when typing pauses and when connectivity changes. Responses are not cached, since they reveal what was typed. */
export function usePlaceSearch(text: string): PlaceSearch {
  const { feeds } = useServices();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [response, setResponse] = useState<SearchResponse | null>(null);
  const query = PlacesQuery.safeParse({ q: text }).data?.q;
  const requestKey = [query, isOnline, retryCount].join();
  if (!query && response) setResponse(null);

  useEffect(() => {
    if (!query) return undefined;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const outcome = await feeds.searchPlaces(query).then(
        ({ places }) => ({ matches: places }),
        (error: unknown) => ({ errorCode: getErrorCode(error) }),
      );
      if (isCurrent) setResponse({ requestKey, ...outcome });
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [feeds, query, requestKey]);

  return {
    matches: response?.matches,
    errorCode: response?.errorCode,
    isLoading: query !== undefined && response?.requestKey !== requestKey,
    refetch: async () => setRetryCount((count) => count + 1),
  };
}
