import {
  type Delay,
  findBulletinDelay,
  findPostedWaitMin,
  isSailingOverdue,
  isStale,
  type RouteId,
  type Sailing,
  terminalById,
  type TrackedSailing,
} from '@dockward/core';

import { listRouteEffects } from './bulletins';
import { listActiveDates, type TrackedEntry } from './departures';
import { buildSamples, buildSpaceFields, explainUnlisted } from './spaces';
import type { BoardState } from './state';
import { pacificIso, serviceDate } from '../pacific';

function buildDelay(
  { id: sailingId, state }: TrackedSailing,
  announced: ReturnType<typeof findBulletinDelay>,
): Delay | null {
  const detectedMin = state.delay?.minutes ?? 0;
  if (announced) {
    const detectedAt = pacificIso(announced.publishedAt);
    return { sailingId, minutes: announced.minutes, source: 'bulletin', detectedAt, detectedMin };
  }
  if (!state.delay) return null;
  const detectedAt = pacificIso(state.delay.detectedAt);
  return { sailingId, minutes: detectedMin, source: 'detected', detectedAt, detectedMin };
}

/** The API rows of one route and service date, without forecasts. */
export function buildSailingRows(
  state: BoardState,
  getTrackedSailings: (routeId: RouteId, date: string) => TrackedEntry[],
  routeId: RouteId,
  date: string,
  now: Date,
): Sailing[] {
  const effects = listRouteEffects(state, routeId);
  const activeSailings = listActiveDates(now).flatMap((activeDate) => getTrackedSailings(routeId, activeDate));
  const isFutureDay = date > serviceDate(now);

  return getTrackedSailings(routeId, date).map((sailing) => {
    const { id, departTerminalId, cancelled } = sailing;
    const { vessel, leftDock } = sailing.state;
    const announcedDelay = findBulletinDelay(sailing, activeSailings, effects);
    const isOverdue = isSailingOverdue(sailing.scheduledDepart, announcedDelay?.minutes ?? 0, now);
    const departed = !cancelled && (sailing.state.departed || isOverdue);
    const isPending = !cancelled && !departed;
    const series = state.spaces.get(id);
    const trackedAt = state.trackedAt.get(id);
    const postedWaitMin = isPending ? findPostedWaitMin(sailing, effects, now) : 0;
    return {
      id,
      routeId,
      departTerminalId,
      arriveTerminalId: sailing.arriveTerminalId,
      scheduledDepart: pacificIso(sailing.scheduledDepart),
      crossingMin: sailing.crossingMin,
      vesselId: vessel?.id ?? sailing.vesselId,
      vesselName: vessel?.name ?? sailing.vesselName,
      takesCars: sailing.takesCars,
      note: sailing.note,
      ...buildSpaceFields(series, explainUnlisted(departTerminalId, state.publishingTerminals, isFutureDay)),
      samples: isPending ? buildSamples(id, series) : [],
      vehicleCutoffMin: Math.max(terminalById(departTerminalId).vehicleCutoffMin, postedWaitMin),
      cancelled,
      departed,
      leftDock: departed && leftDock ? pacificIso(leftDock) : null,
      tracked: isPending && trackedAt !== undefined && !isStale(trackedAt, now),
      delay: cancelled ? null : buildDelay(sailing, isPending ? announcedDelay : undefined),
      forecast: null,
      fillHistory: null,
    };
  });
}
