import {
  type DepartureState,
  parseSailingId,
  PLANNING_DAYS,
  pruneSpaceSeries,
  RouteId,
  shiftDate,
  type SpaceSeries,
} from '@dockward/core';
import { z } from 'zod';

import { loadPersistentMap, type PersistentMap } from './persistentMap';
import type { Database } from '../db/database';
import type { BulletinReport, TimetableRow, VesselReport } from '../operator/feeds';
import { serviceDate } from '../pacific';

export interface TimetableEntry extends TimetableRow {
  id: string;
  /** Consecutive healthy timetables that have omitted this sailing. */
  missingCount: number;
}

export interface Timetable {
  fetchedAt: Date;
  /** Sorted by scheduled time. */
  entries: TimetableEntry[];
}

export interface BulletinRecord extends Omit<BulletinReport, 'restoresService' | 'namesOtherDay'> {
  /** When the feed stopped listing this version of the bulletin. */
  withdrawnAt: Date | null;
}

/** Everything that the polls have accumulated. */
export interface BoardState {
  /** By `getDayKey`. */
  timetables: PersistentMap<Timetable>;
  /** By sailing id, like `spaces` and `trackedAt`. */
  departures: PersistentMap<DepartureState>;
  spaces: PersistentMap<SpaceSeries>;
  /** By bulletin id; a superseded version by its id and the time of the edit. */
  bulletins: PersistentMap<BulletinRecord>;
  /** By feed name, the time of its newest data: the age of the state that a restart restores. */
  polledAt: PersistentMap<Date>;
  /** Not persisted, like `fleet`: no position is live after a restart. */
  trackedAt: Map<string, Date>;
  fleet: VesselReport[];
  /** Derived from `spaces`. */
  publishingTerminals: Set<number>;
}

const StoredDate = z.iso.datetime().transform((text) => new Date(text));

const StoredTimetable = z.object({
  fetchedAt: StoredDate,
  entries: z.array(
    z.object({
      id: z.string(),
      departTerminalId: z.int(),
      arriveTerminalId: z.int(),
      scheduledDepart: StoredDate,
      crossingMin: z.int(),
      vesselId: z.int().nullable(),
      vesselName: z.string().nullable(),
      vesselPosition: z.int().nullable(),
      takesCars: z.boolean(),
      note: z.string().nullable(),
      missingCount: z.int(),
    }),
  ),
});

const StoredDeparture = z.object({
  vessel: z.object({ id: z.int(), name: z.string() }).nullable(),
  arrival: StoredDate.nullable(),
  docked: z.boolean(),
  departed: z.boolean(),
  leftDock: StoredDate.nullable(),
  delay: z.object({ minutes: z.int(), detectedAt: StoredDate }).nullable(),
});

const StoredSpaceSeries = z.object({
  vesselId: z.int().nullable(),
  capacity: z.int(),
  cancelled: z.boolean(),
  counting: z.boolean(),
  samples: z.array(z.object({ at: StoredDate, spacesLeft: z.int() })),
});

const StoredEffect = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('behind'),
    boat: z.object({ position: z.int().nullable(), name: z.string().nullable() }),
    minutes: z.int(),
  }),
  z.object({
    kind: z.literal(['cancelled', 'reinstated']),
    departTerminalId: z.int(),
    arriveTerminalId: z.int().nullable(),
    scheduledDepart: StoredDate,
  }),
  z.object({ kind: z.literal('wait'), terminalId: z.int(), arriveTerminalId: z.int().nullable(), minutes: z.int() }),
]);

const StoredBulletin = z.object({
  id: z.string(),
  routeIds: z.array(RouteId),
  title: z.string(),
  text: z.string(),
  publishedAt: StoredDate,
  withdrawnAt: StoredDate.nullable(),
  effects: z.array(StoredEffect),
});

export const getDayKey = (routeId: RouteId, date: string): string => `${date}_${routeId}`;

/** The terminals that the feed has listed since the previous service day. One reply omits those closed for the night. */
export function findPublishingTerminals(spaces: BoardState['spaces']): Set<number> {
  return new Set([...spaces.keys()].flatMap((id) => parseSailingId(id)?.direction.from.id ?? []));
}

export async function loadState(db: Database): Promise<BoardState> {
  const spaces = await loadPersistentMap<SpaceSeries>(db, 'sailing_spaces', StoredSpaceSeries);
  return {
    timetables: await loadPersistentMap<Timetable>(db, 'sailing_timetables', StoredTimetable),
    departures: await loadPersistentMap<DepartureState>(db, 'sailing_departures', StoredDeparture),
    spaces,
    bulletins: await loadPersistentMap<BulletinRecord>(db, 'sailing_bulletins', StoredBulletin),
    polledAt: await loadPersistentMap<Date>(db, 'sailing_polls', StoredDate),
    trackedAt: new Map(),
    fleet: [],
    publishingTerminals: findPublishingTerminals(spaces),
  };
}

export async function saveState({ timetables, departures, spaces, bulletins, polledAt }: BoardState): Promise<void> {
  for (const map of [timetables, departures, spaces, bulletins, polledAt]) await map.flushChanges();
}

function isObsolete({ withdrawnAt, effects }: BulletinRecord, oldestDate: string): boolean {
  if (!withdrawnAt) return false;
  const sailingTimes = effects.flatMap((effect) => ('scheduledDepart' in effect ? effect.scheduledDepart : []));
  return [withdrawnAt, ...sailingTimes].every((time) => serviceDate(time) < oldestDate);
}

/** Removes expired samples and bulletins, and all state outside the previous service day and the planning days. */
export function pruneState({ timetables, departures, spaces, bulletins, trackedAt }: BoardState, now: Date): void {
  const oldestDate = shiftDate(serviceDate(now), -1);
  const endDate = shiftDate(serviceDate(now), PLANNING_DAYS);
  for (const map of [timetables, departures, spaces, trackedAt]) {
    // Day keys and sailing ids both start with their service date.
    for (const key of map.keys()) if (key < oldestDate || key >= endDate) map.delete(key);
  }
  for (const [id, series] of spaces) spaces.set(id, pruneSpaceSeries(series, now));
  for (const [id, bulletin] of bulletins) if (isObsolete(bulletin, oldestDate)) bulletins.delete(id);
}
