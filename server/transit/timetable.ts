import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { Point, TransitMode } from '@dockward/core';

import type { Connections } from './connections';
import type { StopTimes } from './stopTimes';

const TIMETABLE_FILE = 'timetable.v8';

/** Increment when the types below change. */
const FORMAT_VERSION = 1;

export interface Stop extends Point {
  id: string;
  name: string;
}

export interface Route {
  mode: Exclude<TransitMode, 'walk'>;
  line: string;
  lineName: string | null;
  agency: string;
}

/** Dates are ISO. A service defined only by exceptions has no `weekly`. */
export interface Service {
  weekly: { weekdays: number[]; startDate: string; endDate: string } | null;
  /** True where service is added, false where it is removed. */
  exceptions: Map<string, boolean>;
}

/** Each departure of a frequency-based GTFS trip is a `Trip` of its own, with the same `id`. */
export interface Trip {
  id: string;
  route: Route;
  serviceIndex: number;
  headsign: string | null;
  /** The inclusive range of its rows in `Feed.stopTimes`. */
  firstRow: number;
  lastRow: number;
}

/** One compiled GTFS feed. */
export interface Feed {
  agencies: string[];
  /** The inclusive range of service dates that the feed describes. */
  firstDate: string;
  lastDate: string;
  stops: Stop[];
  services: Service[];
  trips: Trip[];
  stopTimes: StopTimes;
  /** Indexed by the minute of the service day in which they leave. */
  connectionsByMinute: Connections[];
}

export interface FeedSource {
  /** An absolute path or an http(s) URL. */
  location: string;
  realtimeUrl: string | null;
}

export interface ImportedSource extends FeedSource {
  /** SHA-256 of the latest download; null for a local file. */
  digest: string | null;
  /** Consecutive editions. There are several while a downloaded edition has yet to take effect. */
  feeds: Feed[];
}

/** A walk to or from a stop. `stopIndex` is an index into `listStops`. */
export interface Footpath {
  stopIndex: number;
  walkMin: number;
}

/** The stops within a transfer walk of each stop, itself included, as a symmetric sparse matrix in compressed rows. */
export interface TransferWalks {
  /** The walks of stop `n` are those from index `offsets[n]` up to `offsets[n + 1]`. */
  offsets: Int32Array;
  stopIndexes: Int32Array;
  walkMinutes: Uint8Array;
}

export interface Timetable {
  sources: ImportedSource[];
  transferWalks: TransferWalks;
}

export function listFeeds(sources: readonly ImportedSource[]): Feed[] {
  return sources.flatMap((source) => source.feeds);
}

export function listStops(sources: readonly ImportedSource[]): Stop[] {
  return listFeeds(sources).flatMap((feed) => feed.stops);
}

export function getDatasetDirectory(dataDir: string): string {
  return join(dataDir, 'transit');
}

export async function writeTimetable(versionDirectory: string, timetable: Timetable): Promise<void> {
  const bytes = serialize({ formatVersion: FORMAT_VERSION, timetable });
  await writeFile(join(versionDirectory, TIMETABLE_FILE), bytes, { flush: true });
}

export async function readTimetable(versionDirectory: string): Promise<Timetable> {
  const bytes = await readFile(join(versionDirectory, TIMETABLE_FILE));
  const { formatVersion, timetable } = deserialize(bytes) as { formatVersion: number; timetable: Timetable };
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`The timetable has format ${formatVersion}, not ${FORMAT_VERSION}. Run import:transit again.`);
  }
  return timetable;
}
