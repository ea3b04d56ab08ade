import type { SourceStatus } from '@dockward/core';

import { type DatasetVersion, findCurrentVersion } from './dataset';
import type { Job } from '../jobs';
import { pacificIso } from '../pacific';

const RELOAD_INTERVAL_MS = 5_000;

/** Holds the published version of a dataset in memory. */
export interface DatasetLoader<Data> {
  /** Null until `reloadJob` has loaded a version. */
  getData(): Data | null;
  /** `fetchedAt` is the time of the loaded import. */
  getStatus(): SourceStatus;
  /** Loads a newly published version. When loading fails, the loaded version keeps serving. */
  reloadJob: Job;
}

export function createDatasetLoader<Data>(
  jobName: string,
  datasetDirectory: string,
  loadVersion: (versionDirectory: string) => Promise<Data>,
): DatasetLoader<Data> {
  let loaded: { version: DatasetVersion; data: Data } | null = null;
  let healthy = false;

  async function reloadDataset(): Promise<void> {
    try {
      const version = await findCurrentVersion(datasetDirectory);
      if (version && version.directory !== loaded?.version.directory) {
        loaded = { version, data: await loadVersion(version.directory) };
      }
      healthy = version !== null;
    } catch (error) {
      healthy = false;
      throw error;
    }
  }

  return {
    getData: () => loaded?.data ?? null,
    getStatus: () => ({ fetchedAt: loaded && pacificIso(loaded.version.importedAt), healthy }),
    reloadJob: { name: jobName, everyMs: RELOAD_INTERVAL_MS, run: reloadDataset },
  };
}
