import { shiftDate } from '@dockward/core';

import { serviceDate } from '../../pacific';
import type { FeedUpdates, RunUpdate } from '../realtime/tripUpdates';
import { coversDate, fromEpochMinute, getDayStartMinute, isServiceActive } from '../serviceDays';
import { getArrivalSec, getDepartureSec } from '../stopTimes';
import type { Feed, Trip } from '../timetable';

/** One feed on one service date. */
export interface FeedDay {
  feed: Feed;
  /** Converts the feed's stop indexes to the timetable's. */
  stopOffset: number;
  date: string;
  startMinute: number;
  activeServices: boolean[];
  updates: FeedUpdates | undefined;
}

/** One trip on one service date. */
export interface Run {
  day: FeedDay;
  trip: Trip;
  update: RunUpdate | undefined;
}

/** Returns the service dates of each feed that have departures between `firstMinute` and `lastMinute`. */
export function listFeedDays(
  feeds: readonly Feed[],
  updatesByFeed: ReadonlyMap<Feed, FeedUpdates>,
  firstMinute: number,
  lastMinute: number,
): FeedDay[] {
  const latestDate = shiftDate(serviceDate(fromEpochMinute(lastMinute)), 1);
  const longestDayMin = Math.max(...feeds.map((feed) => feed.connectionsByMinute.length));
  const days: FeedDay[] = [];
  for (let date = latestDate; getDayStartMinute(date) + longestDayMin > firstMinute; date = shiftDate(date, -1)) {
    const startMinute = getDayStartMinute(date);
    let stopOffset = 0;
    for (const feed of feeds) {
      const overlaps = startMinute <= lastMinute && startMinute + feed.connectionsByMinute.length > firstMinute;
      if (overlaps && coversDate(feed, date)) {
        const activeServices = feed.services.map((service) => isServiceActive(service, date));
        days.push({ feed, stopOffset, date, startMinute, activeServices, updates: updatesByFeed.get(feed) });
      }
      stopOffset += feed.stops.length;
    }
  }
  return days;
}

/** Returns null when the trip does not run on `day` or is cancelled. */
export function findRun(day: FeedDay, tripIndex: number): Run | null {
  const trip = day.feed.trips[tripIndex];
  if (!trip || !day.activeServices[trip.serviceIndex]) return null;
  const update = day.updates?.runs.get(trip)?.get(day.date);
  return update?.cancelled ? null : { day, trip, update };
}

/** Seconds behind the timetable when leaving `row`; undefined without a prediction. */
export function getDepartureDelaySec({ trip, update }: Run, row: number): number | undefined {
  return update?.calls[row - trip.firstRow]?.departureDelaySec;
}

export function getArrivalDelaySec({ trip, update }: Run, row: number): number | undefined {
  return update?.calls[row - trip.firstRow]?.arrivalDelaySec;
}

export function isSkipped({ trip, update }: Run, row: number): boolean {
  return update?.calls[row - trip.firstRow]?.skipped === true;
}

/** The earlier of the timetable and the prediction, rounded down: a late vehicle can make up time. */
export function getDepartureMinute(run: Run, row: number): number {
  const scheduledMinute = run.day.startMinute + Math.floor(getDepartureSec(run.day.feed.stopTimes, row) / 60);
  const delaySec = getDepartureDelaySec(run, row) ?? 0;
  return delaySec < 0 ? scheduledMinute - Math.floor(-delaySec / 60) : scheduledMinute;
}

/** The later of the timetable and the prediction, rounded up: an early vehicle can lose time. */
export function getArrivalMinute(run: Run, row: number): number {
  const delaySec = Math.max(0, getArrivalDelaySec(run, row) ?? 0);
  return run.day.startMinute + Math.ceil((getArrivalSec(run.day.feed.stopTimes, row) + delaySec) / 60);
}
