import { hash } from 'node:crypto';

import { minutesBetween, type TransitLeg, type TransitOption } from '@dockward/core';
import { LRUCache } from 'lru-cache';

import { pacificIso } from '../../pacific';
import { fromEpochMinute } from '../serviceDays';
import { getDepartureSec, getStopIndex } from '../stopTimes';
import type { Journey, Ride } from './journeys';
import { getArrivalDelaySec, getArrivalMinute, getDepartureDelaySec, getDepartureMinute, type Run } from './runs';

const ID_LENGTH = 16;

// Cached plans hold dozens of times each, and share these strings.
const isoByMinute = new LRUCache<number, string>({
  max: 20_000,
  memoMethod: (minute) => pacificIso(fromEpochMinute(minute)),
});

const formatMinute = (minute: number) => isoByMinute.memo(minute);

function getStopName({ day: { feed } }: Run, row: number): string {
  return feed.stops[getStopIndex(feed.stopTimes, row)]?.name ?? '';
}

function createWalkLeg(from: string | null, to: string | null, startMinute: number, walkMin: number): TransitLeg {
  const [departAt, arriveAt] = [formatMinute(startMinute), formatMinute(startMinute + walkMin)];
  return { mode: 'walk', line: '', headsign: null, from, to, departAt, arriveAt, lateMin: null };
}

function createRideLeg({ run, boardRow, alightRow }: Ride): TransitLeg {
  const delaySec = getArrivalDelaySec(run, alightRow) ?? getDepartureDelaySec(run, boardRow);
  return {
    ...run.trip.route,
    headsign: run.trip.headsign,
    from: getStopName(run, boardRow),
    to: getStopName(run, alightRow),
    departAt: formatMinute(getDepartureMinute(run, boardRow)),
    arriveAt: formatMinute(getArrivalMinute(run, alightRow)),
    lateMin: delaySec !== undefined && run.day.updates?.isLive ? Math.max(0, Math.round(delaySec / 60)) : null,
  };
}

/** Depends only on the vehicles taken, so that a rider's choice survives a delay, a new import and a moved origin. */
function createJourneyId(rides: readonly Ride[]): string {
  const runKeys = rides.map(({ run: { day, trip } }) => {
    return [trip.route.agency, trip.id, day.date, getDepartureSec(day.feed.stopTimes, trip.firstRow)];
  });
  return hash('sha256', JSON.stringify(runKeys)).slice(0, ID_LENGTH);
}

function createLegs({ departureMinute, rides, egressMin }: Journey): TransitLeg[] {
  const legs: TransitLeg[] = [];
  let from: string | null = null;
  let startMinute = departureMinute;
  for (const ride of rides) {
    const leg = createRideLeg(ride);
    if (ride.walkMin > 0) legs.push(createWalkLeg(from, leg.from, startMinute, ride.walkMin));
    legs.push(leg);
    from = leg.to;
    startMinute = getArrivalMinute(ride.run, ride.alightRow);
  }
  if (egressMin > 0) legs.push(createWalkLeg(from, null, startMinute, egressMin));
  return legs;
}

export function createRideOption(journey: Journey): TransitOption {
  const legs = createLegs(journey);
  const getDuration = (leg: TransitLeg) => minutesBetween(leg.departAt, leg.arriveAt);
  const { mode, line } = legs
    .filter((leg) => leg.mode !== 'walk')
    .reduce((longest, leg) => (getDuration(leg) > getDuration(longest) ? leg : longest));
  const [departAt, arriveAt] = [formatMinute(journey.departureMinute), formatMinute(journey.arrivalMinute)];
  return { id: createJourneyId(journey.rides), mode, line, departAt, arriveAt, walkMin: journey.walkMin, legs };
}

export function createWalkOption(walkMin: number, arrivalMinute: number): TransitOption {
  const leg = createWalkLeg(null, null, arrivalMinute - walkMin, walkMin);
  return { id: 'walk', mode: 'walk', line: '', departAt: leg.departAt, arriveAt: leg.arriveAt, walkMin, legs: [leg] };
}
