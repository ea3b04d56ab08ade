import { isDeepStrictEqual } from 'node:util';

import { type Forecast, MAX_DELAY_MIN, PLANNING_DAYS, RouteId, type Sailing, getSailingStatus } from '@dockward/core';
import { LRUCache } from 'lru-cache';

import { serviceDate, serviceDayStart } from '../pacific';
import { convertSailing, type LiveState } from './liveLegs';
import { createContext } from './model/context';
import { getLegKey, hasDeparted, type Leg, sortByTimetable, toEpochMinute } from './model/legs';
import { type Model, predictDelay } from './model/predict';

/** Until this long before a service day starts, its forecasts do not depend on the time. */
const LEAD_TIME_MIN = 240;

interface DayInput {
  date: string;
  /** Minutes since the Unix epoch. */
  now: number;
  /** Distinct, in timetable order. */
  legs: Leg[];
}

interface CacheEntry {
  model: Model | null;
  input: DayInput;
  forecastByLegKey: Map<string, Forecast>;
}

/** Returns one element for each of `sailings` (one route and service date): null unless the sailing is upcoming. */
export type ForecastSailings = (sailings: Sailing[], model: Model | null, state: LiveState) => (Forecast | null)[];

function forecastDay(model: Model | null, { date, now, legs }: DayInput): Map<string, Forecast> {
  const forecastByLegKey = new Map<string, Forecast>();
  for (const [index, leg] of legs.entries()) {
    if (hasDeparted(leg) || now - leg.scheduledAt > MAX_DELAY_MIN) continue;
    forecastByLegKey.set(getLegKey(leg), predictDelay(model, createContext(leg, legs.slice(0, index), now), date));
  }
  return forecastByLegKey;
}

/** A delay detected from positions is a lower bound. A bulletin's is not, since vessels often depart sooner. */
function applyDetectedDelay({ minutes, lowMin, highMin }: Forecast, { delay }: Sailing): Forecast {
  const detectedMin = delay?.detectedMin ?? 0;
  return {
    minutes: Math.max(minutes, detectedMin),
    lowMin: Math.max(lowMin, detectedMin),
    highMin: Math.max(highMin, detectedMin),
  };
}

/** The board rebuilds a day after every poll, but its legs change about once a minute, so results are memoized. */
export function createSailingForecaster(): ForecastSailings {
  const cache = new LRUCache<string, CacheEntry>({ max: RouteId.options.length * (PLANNING_DAYS + 1) });

  function getDayForecasts(cacheKey: string, model: Model | null, input: DayInput): Map<string, Forecast> {
    const cached = cache.get(cacheKey);
    if (cached?.model === model && isDeepStrictEqual(cached.input, input)) return cached.forecastByLegKey;
    const forecastByLegKey = forecastDay(model, input);
    cache.set(cacheKey, { model, input, forecastByLegKey });
    return forecastByLegKey;
  }

  return (sailings, model, state) => {
    const [firstSailing] = sailings;
    if (!firstSailing) return [];
    const date = serviceDate(firstSailing.scheduledDepart);
    const rows = sailings.map((sailing) => {
      const leg = convertSailing(sailing, state);
      return { sailing, leg, legKey: getLegKey(leg) };
    });
    const legByKey = new Map(rows.filter(({ sailing }) => !sailing.cancelled).map(({ legKey, leg }) => [legKey, leg]));
    const forecastByLegKey = getDayForecasts(`${firstSailing.routeId}|${date}`, model, {
      date,
      now: Math.max(toEpochMinute(state.now), toEpochMinute(serviceDayStart(date)) - LEAD_TIME_MIN),
      legs: sortByTimetable(legByKey.values()),
    });
    return rows.map(({ sailing, legKey }) => {
      const forecast = forecastByLegKey.get(legKey);
      return forecast && getSailingStatus(sailing, state.now) === 'upcoming'
        ? applyDetectedDelay(forecast, sailing)
        : null;
    });
  };
}
