import { Zone } from '@dockward/core';
import { z } from 'zod';

import { createPersistedStore } from './persisted';

interface ConnectionState {
  isOnline: boolean;
  /** Time of the last successful API response, in epoch milliseconds. */
  lastResponseAt: number | null;
  /** Pacific UTC offsets from the last `/sailings` response. Defaults to standard time. */
  zone: Zone;
}

export const useConnectionStore = createPersistedStore<ConnectionState>(
  'connection',
  'cache',
  { isOnline: true, lastResponseAt: null, zone: { offsetMin: -480, change: null } },
  { lastResponseAt: z.number().nullable(), zone: Zone },
);

export function setOnline(isOnline: boolean): void {
  useConnectionStore.setState({ isOnline });
}

export function setZone(zone: Zone): void {
  // A new `zone` reference re-renders every formatted time, so equal values are skipped.
  if (JSON.stringify(zone) !== JSON.stringify(useConnectionStore.getState().zone))
    useConnectionStore.setState({ zone });
}
