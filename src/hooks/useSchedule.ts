import {
  type Direction,
  isStale,
  parseSailingId,
  type RouteId,
  type Sailing,
  type SailingsReply,
} from '@dockward/core';

import { type Feed, useFeeds } from './useFeed';
import { useNow } from './useNow';
import type { Feeds } from '../services/feeds';
import { useServices } from '../services/services';
import { setZone } from '../store/connection';
import type { FeedRequest } from '../store/feedStore';
import { scheduleStore } from '../store/schedule';

export const PREDICTION_REFRESH_MS = 60_000;

export type Schedule = Feed<SailingsReply>;

interface ScheduleQuery {
  route: RouteId;
  date: string;
}

export function createScheduleRequest(feeds: Feeds, query: ScheduleQuery): FeedRequest<SailingsReply> {
  return {
    key: `${query.route}|${query.date}`,
    async fetchData() {
      const reply = await feeds.getSailings(query);
      setZone(reply.zone);
      return reply;
    },
  };
}

/** `Sailing.tracked` is valid only while the response is fresh. Otherwise a boat that has left would stay "upcoming". */
function expireTracking(schedule: Schedule, now: Date): Schedule {
  const { data, fetchedAt } = schedule;
  if (!data || !fetchedAt || !isStale(fetchedAt, now)) return schedule;
  return { ...schedule, data: { ...data, sailings: data.sailings.map((sailing) => ({ ...sailing, tracked: false })) } };
}

/** Polls `/sailings` for each of `queries`. A null query fetches nothing. */
export function useSchedules(queries: (ScheduleQuery | null)[], now: Date): Schedule[] {
  const { feeds } = useServices();
  const requests = queries.map((query) => query && createScheduleRequest(feeds, query));
  return useFeeds(scheduleStore, requests, PREDICTION_REFRESH_MS).map((schedule) => expireTracking(schedule, now));
}

export function useSchedule(query: ScheduleQuery | null, now: Date): Schedule {
  return useSchedules([query], now)[0] as Schedule;
}

/** Polls the schedule that contains `sailingId`. `sailing` is undefined while loading or if the id is not in it. */
export function useSailing(sailingId: string): { schedule: Schedule; sailing: Sailing | undefined } {
  const key = parseSailingId(sailingId);
  const schedule = useSchedule(key ? { route: key.direction.routeId, date: key.date } : null, useNow());
  return { schedule, sailing: schedule.data?.sailings.find(({ id }) => id === sailingId) };
}

export function getDirectionSailings(schedule: Schedule | undefined, { from, to }: Direction): Sailing[] {
  const sailings = schedule?.data?.sailings ?? [];
  return sailings.filter((sailing) => sailing.departTerminalId === from.id && sailing.arriveTerminalId === to.id);
}
