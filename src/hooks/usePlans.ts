import {
  findOldestStaleTime,
  floorToMinute,
  metresBetween,
  type Plan,
  planTrip,
  type Point,
  type Prediction,
  type Sailing,
  type TransitOption,
  type Travel,
  type TravelMode,
} from '@dockward/core';
import { useShallow } from 'zustand/react/shallow';

import { createTravelRequest } from './travelRequest';
import { type Feed, useFeeds } from './useFeed';
import { useServiceDate } from './useNow';
import { PREDICTION_REFRESH_MS, type Schedule } from './useSchedule';
import { useStartPoint } from './useStartPoint';
import { useTravelMode } from './useTravelMode';
import { useServices } from '../services/services';
import { useSettingsStore } from '../store/settings';
import { type TravelReply, travelStore } from '../store/travel';
import { findConnection, getPredictionKey, useTripStore } from '../store/trip';

/** A stored prediction is used as a fallback only within this distance of its origin, in metres. */
const PREDICTION_REUSE_DISTANCE_M = 1_500;

export interface PlanResult {
  sailing: Sailing;
  mode: TravelMode;
  plan: Plan;
  /** The drive time or transit options behind `plan`. */
  travel: Feed<TravelReply>;
  /** Time of the oldest input if that is over 5 minutes old, otherwise null. */
  staleSince: Date | null;
}

function isReusable(prediction: Prediction, origin: Point, now: Date): boolean {
  // A transit prediction describes one connection, which cannot be taken after its leave-by.
  if (prediction.mode === 'transit' && new Date(prediction.leaveBy) < floorToMinute(now)) return false;
  return metresBetween(origin, { lat: prediction.originLat, lon: prediction.originLon }) <= PREDICTION_REUSE_DISTANCE_M;
}

export function resolveTravel(reply?: TravelReply, selected?: TransitOption, fallback?: Prediction): Travel {
  if (reply?.kind === 'transit') return { kind: 'transit', options: reply.options, chosen: selected ?? null };
  if (reply) return reply;
  return fallback ? { kind: 'cached', travelMin: fallback.travelMin, leaveBy: fallback.leaveBy } : { kind: 'unknown' };
}

/** False for a sailing whose plan does not depend on travel: one that is cancelled, has departed or takes no cars. */
export function needsTravel(sailing: Sailing, mode: TravelMode, now: Date): boolean {
  return planTrip({ sailing, mode, bufferMin: 0, travel: { kind: 'unknown' } }, now).state === 'travelUnknown';
}

/** Computes a plan for each of `sailings` from the current start point and travel mode, and polls the travel data. */
export function usePlans(sailings: Sailing[], schedule: Schedule, now: Date): PlanResult[] {
  const { feeds } = useServices();
  const today = useServiceDate(now);
  const mode = useTravelMode();
  const startPoint = useStartPoint();
  const origin = startPoint?.origin;
  const bufferMin = useSettingsStore((state) => state.bufferMin);
  const connections = useTripStore((state) => state.connections);

  const requests = sailings.map((sailing) =>
    origin && needsTravel(sailing, mode, now) ? createTravelRequest(feeds, { sailing, mode, origin, today }) : null,
  );
  const travelFeeds = useFeeds(travelStore, requests, PREDICTION_REFRESH_MS);
  const fallbacks = useTripStore(
    useShallow(({ predictions }) =>
      sailings.map(({ id }, index) => {
        const prediction = travelFeeds[index]?.data ? undefined : predictions[getPredictionKey(id, mode)];
        return prediction && origin && isReusable(prediction, origin, now) ? prediction : undefined;
      }),
    ),
  );
  const liveSources = schedule.data?.date === today ? schedule.data.sources : undefined;

  return sailings.map((sailing, index) => {
    const feed = travelFeeds[index] as Feed<TravelReply>;
    const fallback = fallbacks[index];
    const travel: Travel = origin
      ? resolveTravel(feed.data, findConnection(connections, sailing.id, origin), fallback)
      : { kind: 'needsStart' };
    const plan = planTrip({ sailing, mode, bufferMin, travel }, now);
    const countedAt = plan.state === 'planned' ? plan.deck?.countedAt : null;
    const inputTimes = [
      schedule.fetchedAt,
      liveSources?.vessels.fetchedAt,
      liveSources?.bulletins.fetchedAt,
      countedAt,
      feed.fetchedAt,
      fallback?.computedAt,
      startPoint?.lastConfirmedAt,
    ];
    return { sailing, mode, plan, travel: feed, staleSince: findOldestStaleTime(inputTimes, now) };
  });
}

export function usePlan(sailing: Sailing, schedule: Schedule, now: Date): PlanResult {
  return usePlans([sailing], schedule, now)[0] as PlanResult;
}
