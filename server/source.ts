import type { SourceStatus } from '@dockward/core';

import { pacificIso } from './pacific';

/** Keeps the health of one outside source. */
export interface Source {
  /** Runs one attempt, notes how it went, and passes on its result or its error. */
  attempt<Result>(now: Date, read: () => Promise<Result>): Promise<Result>;
  status(): SourceStatus;
}

/** `lastGood` is the time of data restored from storage. */
export function createSource(lastGood: Date | null = null): Source {
  let status: SourceStatus = { fetchedAt: lastGood && pacificIso(lastGood), healthy: false };
  return {
    async attempt(now, read) {
      try {
        const result = await read();
        status = { fetchedAt: pacificIso(now), healthy: true };
        return result;
      } catch (error) {
        status = { ...status, healthy: false };
        throw error;
      }
    },
    status: () => status,
  };
}
