import { epochMs, type Instant, weekdayOf } from '@dockward/core';
import { millisecondsInMinute } from 'date-fns/constants';

import { pacificTime } from '../pacific';
import type { Feed, ImportedSource, Service } from './timetable';

const NOON_MIN = 12 * 60;

/** The planner's unit of time: whole minutes since the Unix epoch, rounded down. */
export function toEpochMinute(instant: Instant): number {
  return Math.floor(epochMs(instant) / millisecondsInMinute);
}

export function fromEpochMinute(minute: number): Date {
  return new Date(minute * millisecondsInMinute);
}

/** GTFS times count from 12 hours before noon, which differs from midnight on the two daylight-saving days. */
export function getDayStartMinute(date: string): number {
  return toEpochMinute(pacificTime(date, NOON_MIN)) - NOON_MIN;
}

export function isServiceActive({ weekly, exceptions }: Service, date: string): boolean {
  const exception = exceptions.get(date);
  if (exception !== undefined || !weekly) return exception ?? false;
  return date >= weekly.startDate && date <= weekly.endDate && weekly.weekdays.includes(weekdayOf(date));
}

export function coversDate(feed: Feed, date: string): boolean {
  return date >= feed.firstDate && date <= feed.lastDate;
}

/**
 * Returns the feeds that have ended by `date` or not yet begun, unless another edition covers it: a feed from the same
 * source, or one with the same agencies.
 */
export function findExpiredFeeds(sources: readonly ImportedSource[], date: string): Feed[] {
  const isCurrent = ({ feeds }: ImportedSource) => feeds.some((feed) => coversDate(feed, date));
  const getAgencyKey = (feed: Feed) => feed.agencies.join();
  const currentKeys = new Set(sources.filter(isCurrent).flatMap(({ feeds }) => feeds.map(getAgencyKey)));
  return sources.flatMap(({ feeds }) => feeds).filter((feed) => !currentKeys.has(getAgencyKey(feed)));
}
