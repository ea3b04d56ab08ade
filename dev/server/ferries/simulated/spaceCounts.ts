import { DIRECTIONS, minutesBetween } from '@dockward/core';

import { getMinuteOfDay, getPeakFactor, type Leg } from './legs';
import { TERMINAL } from './rotations';
import { chance } from '../../../random';
import { driveUpCapacity } from '../fleet';
import type { Count } from '../world';

const LISTED_AHEAD_MIN = 8 * 60;

/** A sailing this late drops out of the feed, even while its vessel is still loading. */
const LISTED_PAST_MIN = 10;

const TERMINALS_WITHOUT_COUNTS = [TERMINAL.fauntleroy, TERMINAL.vashon, TERMINAL.southworth, TERMINAL.tahlequah];
const DIRECTIONS_WITH_COUNTS = DIRECTIONS.filter(({ from }) => !TERMINALS_WITHOUT_COUNTS.includes(from.id));

/** Cars per minute. Seattle to Bainbridge always has a rate of 1, and Point Defiance always fills. */
function getFillRate({ from, to, at, vessel }: Leg, countingMin: number): number {
  if (from === TERMINAL.seattle && to === TERMINAL.bainbridge) return 1;
  const noise = chance(from, to, getMinuteOfDay(at));
  const loadFactor =
    from === TERMINAL.pointDefiance ? 1.2 + 0.4 * noise : 0.25 + 0.45 * noise + 0.6 * getPeakFactor(at);
  return (loadFactor * driveUpCapacity(vessel)) / countingMin;
}

/** Cars count towards `leg` from the scheduled time of `previous` until its own. */
function countSpaces(leg: Leg, previous: Leg, now: Date): Count {
  const capacity = driveUpCapacity(leg.vessel);
  const countingMin = minutesBetween(previous.at, leg.at);
  const elapsedMin = Math.min(minutesBetween(previous.at, now), countingMin);
  const carCount = elapsedMin < 0 ? 0 : 1 + Math.floor(elapsedMin * getFillRate(leg, countingMin));
  return { ...leg, capacity, spaces: Math.max(capacity - carCount, 0) };
}

/** The rows of the space feed at `now`. `legs` are sorted by scheduled time. */
export function listSpaceCounts(legs: Leg[], now: Date): Count[] {
  const isListed = ({ at, leftDock }: Leg) =>
    leftDock > now && minutesBetween(at, now) < LISTED_PAST_MIN && minutesBetween(now, at) <= LISTED_AHEAD_MIN;

  return DIRECTIONS_WITH_COUNTS.flatMap(({ from, to }) =>
    legs
      .filter((leg) => leg.from === from.id && leg.to === to.id)
      .flatMap((leg, index, directionLegs) => {
        const previous = directionLegs[index - 1];
        return previous && isListed(leg) ? countSpaces(leg, previous, now) : [];
      }),
  );
}
