import { shiftDate } from '@dockward/core';

import { listBulletins } from './bulletins';
import { generateLegs, type Leg } from './legs';
import { listPositions } from './positions';
import { ROTATIONS } from './rotations';
import { listSpaceCounts } from './spaceCounts';
import { createStartupDelay } from './startupDelay';
import { serviceDate, serviceDayStart } from '../../../../server/pacific';
import type { WireFeed } from '../../operator';
import { serveWorld } from '../serveWorld';
import type { Trip } from '../world';

type LegsForDate = (date: string) => Leg[];

function memoizeByDate(compute: LegsForDate): LegsForDate {
  const cache = new Map<string, Leg[]>();
  return (date) => {
    const legs = cache.get(date) ?? compute(date);
    cache.set(date, legs);
    return legs;
  };
}

const getFleetLegs = memoizeByDate((date) => ROTATIONS.flatMap((rotation) => generateLegs(rotation, date)));

/** Sorted by scheduled time. It includes one extra day at each end, because cycles cross the day boundary. */
function listLegs(getLegs: LegsForDate, firstDate: string, lastDate = firstDate): Leg[] {
  const legs: Leg[] = [];
  for (let date = shiftDate(firstDate, -1); date <= shiftDate(lastDate, 1); date = shiftDate(date, 1)) {
    legs.push(...getLegs(date));
  }
  return legs.sort((a, b) => a.at.getTime() - b.at.getTime());
}

function listTrips(legs: Leg[], date: string): Trip[] {
  const [startMs, endMs] = [serviceDayStart(date).getTime(), serviceDayStart(shiftDate(date, 1)).getTime()];
  return legs
    .filter(({ at }) => at.getTime() >= startMs && at.getTime() < endMs)
    .flatMap((leg) => (leg.through ? [leg, { ...leg, ...leg.through }] : leg));
}

/** The whole fleet as a pure function of the clock. At `start`, one vessel is at its dock and 7 minutes late. */
export function createSimulatedFerries(start: Date): WireFeed {
  const applyStartupDelay = createStartupDelay(listLegs(getFleetLegs, serviceDate(start)), start);
  const getLegsAround = memoizeByDate((date) => listLegs(getFleetLegs, date).map(applyStartupDelay));

  return serveWorld({
    timetable: (date) => listTrips(getLegsAround(date), date),
    counts: (now) => listSpaceCounts(getLegsAround(serviceDate(now)), now),
    boats: (now) => listPositions(getLegsAround(serviceDate(now)), now),
    notices: (now) => listBulletins(getLegsAround(serviceDate(now)), now),
    crossings: (vessel, firstDate, lastDate) =>
      ROTATIONS.filter((rotation) => rotation.vessel === vessel)
        .flatMap((rotation) => listLegs((date) => generateLegs(rotation, date), firstDate, lastDate))
        .filter((leg) => !leg.cancelled)
        .map(applyStartupDelay),
  });
}
