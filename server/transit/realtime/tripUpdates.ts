import { shiftDate } from '@dockward/core';
import bindings, { type transit_realtime as Wire } from 'gtfs-realtime-bindings';

import { serviceDate } from '../../pacific';
import { coversDate, getDayStartMinute, isServiceActive, toEpochMinute } from '../serviceDays';
import { getArrivalSec, getDepartureSec, getSequence, getStopIndex } from '../stopTimes';
import type { Feed, Trip } from '../timetable';

const { FeedMessage, TripDescriptor, TripUpdate } = bindings.transit_realtime;
const TripStatus = TripDescriptor.ScheduleRelationship;
const StopStatus = TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** `TripDescriptor.ScheduleRelationship.DELETED`, which is newer than the bindings. */
const TRIP_DELETED = 7;

/** A prediction outside these bounds is taken for a fault of the feed and ignored. */
const MAX_EARLY_SEC = 15 * 60;
const MAX_LATE_SEC = 3 * 3600;

/** The prediction for one stop of a trip. A delay is undefined where the feed gives none. */
export interface CallUpdate {
  arrivalDelaySec: number | undefined;
  departureDelaySec: number | undefined;
  skipped: boolean;
}

export interface RunUpdate {
  cancelled: boolean;
  /** One for each stop of the trip. */
  calls: CallUpdate[];
}

export interface FeedUpdates {
  /** By trip, then by service date. */
  runs: Map<Trip, Map<string, RunUpdate>>;
  /** The last scheduled departure of any updated run, in epoch minutes. */
  lastAffectedMinute: number;
  /** False once stale. The updates still restrict the plan, but no lateness is reported from them. */
  isLive: boolean;
}

export interface RealtimeSnapshot {
  /** Differs whenever `feeds` does. */
  version: number;
  feeds: ReadonlyMap<Feed, FeedUpdates>;
  lastAffectedMinute: number;
}

export const NO_UPDATES: RealtimeSnapshot = { version: 0, feeds: new Map(), lastAffectedMinute: -Infinity };

export interface TripUpdateMessage {
  createdAt: Date | null;
  updates: Wire.ITripUpdate[];
}

/** Throws when `bytes` is not a GTFS-realtime protocol buffer. */
export function decodeTripUpdates(bytes: Uint8Array): TripUpdateMessage {
  // `toObject` leaves absent fields undefined, where the decoded message reads them as 0.
  const { header, entity } = FeedMessage.toObject(FeedMessage.decode(bytes), { longs: Number }) as Wire.IFeedMessage;
  return {
    createdAt: header.timestamp ? new Date(Number(header.timestamp) * 1000) : null,
    updates: (entity ?? []).flatMap(({ tripUpdate, isDeleted }) => (tripUpdate && !isDeleted ? [tripUpdate] : [])),
  };
}

const tripIndexes = new WeakMap<Feed, Map<string, Trip[]>>();

function findTripsById(feed: Feed, tripId: string): Trip[] {
  let index = tripIndexes.get(feed);
  if (!index) {
    index = new Map();
    for (const trip of feed.trips) index.set(trip.id, [...(index.get(trip.id) ?? []), trip]);
    tripIndexes.set(feed, index);
  }
  return index.get(tripId) ?? [];
}

/** Departures of a frequency-based trip share its id, and `startTime` tells them apart. */
function findTrip(feed: Feed, { tripId, startTime }: Wire.ITripDescriptor): Trip | undefined {
  const trips = findTripsById(feed, tripId ?? '');
  if (trips.length === 1) return trips[0];
  const startSec = startTime?.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return trips.find(({ firstRow }) => getDepartureSec(feed.stopTimes, firstRow) === startSec);
}

/** Without `startDate`, an update is for the run that starts nearest to `now`. */
function findServiceDate(feed: Feed, trip: Trip, { startDate }: Wire.ITripDescriptor, now: Date): string | undefined {
  const service = feed.services[trip.serviceIndex];
  const today = serviceDate(now);
  const dates = [-1, 0, 1]
    .map((offset) => shiftDate(today, offset))
    .filter((date) => service && coversDate(feed, date) && isServiceActive(service, date));
  if (startDate) return dates.find((date) => date.replaceAll('-', '') === startDate);

  const startMin = getDepartureSec(feed.stopTimes, trip.firstRow) / 60;
  const getDistanceMin = (date: string) => Math.abs(getDayStartMinute(date) + startMin - toEpochMinute(now));
  return dates.sort((a, b) => getDistanceMin(a) - getDistanceMin(b))[0];
}

function matchStopUpdates(
  feed: Feed,
  trip: Trip,
  update: Wire.ITripUpdate,
): Map<number, Wire.TripUpdate.IStopTimeUpdate> {
  const updatesByRow = new Map<number, Wire.TripUpdate.IStopTimeUpdate>();
  let nextRow = trip.firstRow;
  for (const stopUpdate of update.stopTimeUpdate ?? []) {
    for (let row = nextRow; row <= trip.lastRow; row++) {
      const isMatch =
        typeof stopUpdate.stopSequence === 'number'
          ? stopUpdate.stopSequence === getSequence(feed.stopTimes, row)
          : stopUpdate.stopId === feed.stops[getStopIndex(feed.stopTimes, row)]?.id;
      if (!isMatch) continue;
      updatesByRow.set(row, stopUpdate);
      nextRow = row + 1;
      break;
    }
  }
  return updatesByRow;
}

function readDelaySec(
  event: Wire.TripUpdate.IStopTimeEvent | null | undefined,
  scheduledEpochSec: number,
): number | undefined {
  const delaySec = event?.time ? Number(event.time) - scheduledEpochSec : event?.delay;
  return typeof delaySec === 'number' && delaySec >= -MAX_EARLY_SEC && delaySec <= MAX_LATE_SEC ? delaySec : undefined;
}

/** A delay carries on to the following stops until another prediction or NO_DATA replaces it. */
function predictCalls(feed: Feed, trip: Trip, date: string, update: Wire.ITripUpdate): CallUpdate[] {
  const dayStartSec = getDayStartMinute(date) * 60;
  const updatesByRow = matchStopUpdates(feed, trip, update);
  const calls: CallUpdate[] = [];
  let carriedDelaySec = readDelaySec({ delay: update.delay }, 0);
  for (let row = trip.firstRow; row <= trip.lastRow; row++) {
    const { arrival, departure, scheduleRelationship } = updatesByRow.get(row) ?? {};
    if (scheduleRelationship === StopStatus.NO_DATA) carriedDelaySec = undefined;
    const arrivalDelaySec = readDelaySec(arrival, dayStartSec + getArrivalSec(feed.stopTimes, row));
    const departureDelaySec = readDelaySec(departure, dayStartSec + getDepartureSec(feed.stopTimes, row));
    carriedDelaySec = departureDelaySec ?? arrivalDelaySec ?? carriedDelaySec;
    calls.push({
      arrivalDelaySec: arrivalDelaySec ?? carriedDelaySec,
      departureDelaySec: carriedDelaySec,
      skipped: scheduleRelationship === StopStatus.SKIPPED,
    });
  }
  return calls;
}

/** Matches `updates` to the runs of `feed`. Added, duplicated and unknown trips are ignored. */
export function matchTripUpdates(feed: Feed, updates: readonly Wire.ITripUpdate[], now: Date): FeedUpdates {
  const matched: FeedUpdates = { runs: new Map(), lastAffectedMinute: -Infinity, isLive: true };
  for (const update of updates) {
    const status: number = update.trip.scheduleRelationship ?? TripStatus.SCHEDULED;
    const cancelled = status === TripStatus.CANCELED || status === TRIP_DELETED;
    if (!cancelled && status !== TripStatus.SCHEDULED) continue;
    const trip = findTrip(feed, update.trip);
    const date = trip && findServiceDate(feed, trip, update.trip, now);
    if (!trip || !date) continue;

    const runsByDate = matched.runs.get(trip) ?? new Map<string, RunUpdate>();
    runsByDate.set(date, { cancelled, calls: predictCalls(feed, trip, date, update) });
    matched.runs.set(trip, runsByDate);
    const endMinute = getDayStartMinute(date) + getDepartureSec(feed.stopTimes, trip.lastRow) / 60;
    matched.lastAffectedMinute = Math.max(matched.lastAffectedMinute, endMinute);
  }
  return matched;
}
