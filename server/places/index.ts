import { PlacesQuery, PlacesReply } from '@dockward/core';

import { searchPlaces } from './search';
import { findImportTime } from './storage';
import { pacificIso } from '../pacific';
import type { Base, Subject } from '../subject';

const IMPORT_CHECK_INTERVAL_MS = 60_000;

export function createPlaces({ db }: Base): Subject {
  let importedAt: Date | null = null;

  async function refreshImportTime(): Promise<void> {
    importedAt = await findImportTime(db);
  }

  return {
    routes(api) {
      const schema = { querystring: PlacesQuery, response: { 200: PlacesReply } };
      api.get('/places', { schema }, async ({ query }) => ({ places: await searchPlaces(db, query.q) }));
    },
    jobs: [{ name: 'places', everyMs: IMPORT_CHECK_INTERVAL_MS, run: refreshImportTime }],
    sources: () => ({ places: { fetchedAt: importedAt && pacificIso(importedAt), healthy: importedAt !== null } }),
  };
}
