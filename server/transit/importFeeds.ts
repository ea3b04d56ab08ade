import { hash } from 'node:crypto';

import { shiftDate } from '@dockward/core';

import { UsageError } from '../command';
import { downloadBytes, formatLocation, isUrl } from './download';
import { findCurrentVersion, publishVersion } from '../imports/dataset';
import { ignoreProgress, type ProgressReporter } from '../imports/progress';
import { type Archive, openLocalArchive, openZip } from './gtfs/archive';
import { compileFeed } from './gtfs/compile';
import {
  type Feed,
  type FeedSource,
  getDatasetDirectory,
  type ImportedSource,
  listStops,
  readTimetable,
  type Timetable,
  writeTimetable,
} from './timetable';
import { computeTransferWalks } from './walking/stopLocator';

const DOWNLOAD_LIMITS = { timeoutMs: 5 * 60_000, maxBytes: 512 * 2 ** 20 };

async function openSource(location: string): Promise<{ archive: Archive; digest: string | null }> {
  if (!isUrl(location)) return { archive: await openLocalArchive(location), digest: null };
  const bytes = await downloadBytes(location, DOWNLOAD_LIMITS);
  return { archive: openZip(formatLocation(location), bytes), digest: hash('sha256', bytes) };
}

function buildTimetable(sources: ImportedSource[]): Timetable {
  return { sources, transferWalks: computeTransferWalks(listStops(sources)) };
}

function describeFeed({ agencies, stops, trips, firstDate, lastDate }: Feed): string {
  const counts = `${stops.length.toLocaleString('en-US')} stops, ${trips.length.toLocaleString('en-US')} trips`;
  return `${agencies.join(', ')}: ${counts}, ${firstDate} to ${lastDate}`;
}

/** Replaces the timetable in `dataDir` with `sources`. When one of them fails, the published timetable is unchanged. */
export async function importFeeds(
  dataDir: string,
  sources: readonly FeedSource[],
  reportProgress: ProgressReporter = ignoreProgress,
): Promise<void> {
  const imported: ImportedSource[] = [];
  for (const source of sources) {
    reportProgress(`Reading ${formatLocation(source.location)}`);
    const { archive, digest } = await openSource(source.location);
    const feed = await compileFeed(archive, reportProgress);
    reportProgress(describeFeed(feed));
    imported.push({ ...source, digest, feeds: [feed] });
  }
  reportProgress('Finding walks between stops');
  const timetable = buildTimetable(imported);
  await publishVersion(getDatasetDirectory(dataDir), (directory) => writeTimetable(directory, timetable));
  reportProgress(`Published in ${getDatasetDirectory(dataDir)}, in place of any earlier import`);
}

async function refreshSource(source: ImportedSource, today: string): Promise<ImportedSource> {
  if (!isUrl(source.location)) return source;
  const { archive, digest } = await openSource(source.location);
  if (digest === source.digest) return source;

  // Agencies publish an edition before it takes effect, so earlier editions keep the dates before its first.
  const latest = await compileFeed(archive, ignoreProgress);
  const handoverDate = shiftDate(latest.firstDate, -1);
  const earlier = source.feeds
    .map((feed) => (feed.lastDate > handoverDate ? { ...feed, lastDate: handoverDate } : feed))
    .filter(({ firstDate, lastDate }) => firstDate <= lastDate && lastDate >= shiftDate(today, -1));
  return { ...source, digest, feeds: [...earlier, latest] };
}

/**
 * Downloads each feed that was imported by URL, and publishes a new timetable if one has changed. A feed that fails
 * keeps its previous edition, and the call rejects after the others are published.
 */
export async function refreshFeeds(dataDir: string, today: string): Promise<void> {
  const datasetDirectory = getDatasetDirectory(dataDir);
  const version = await findCurrentVersion(datasetDirectory);
  if (!version) return;

  const { sources } = await readTimetable(version.directory);
  const refreshed: ImportedSource[] = [];
  const failures: string[] = [];
  for (const source of sources) {
    try {
      refreshed.push(await refreshSource(source, today));
    } catch (error) {
      refreshed.push(source);
      failures.push((error as Error).message);
    }
  }

  if (refreshed.some((source) => !sources.includes(source))) {
    const timetable = buildTimetable(refreshed);
    // An import that finished during the downloads has the newer list of sources.
    const isSuperseded = (await findCurrentVersion(datasetDirectory))?.directory !== version.directory;
    if (!isSuperseded) await publishVersion(datasetDirectory, (directory) => writeTimetable(directory, timetable));
  }
  if (failures.length > 0) throw new UsageError(failures.join('\n'));
}
