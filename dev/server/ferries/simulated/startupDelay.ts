import { directionBetween, minutesBetween } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';

import { ALWAYS_LATE_VESSEL, type Leg } from './legs';

const DELAY_AT_START_MIN = 7;
const DELAY_AT_DEPARTURE_MIN = 15;
const MIN_LAYOVER_MIN = 5;

const getLegKey = ({ vessel, at }: Leg) => `${vessel} ${at.getTime()}`;

function delayLeg(leg: Leg, leftDock: Date): Leg {
  return { ...leg, leftDock, eta: addMinutes(leftDock, minutesBetween(leg.leftDock, leg.eta)) };
}

/**
 * Returns a mapping of legs under which one vessel is docked and exactly 7 minutes late at `start`.
 * It reschedules only the departure nearest that time, so the rest of the timetable is the same after a restart.
 *
 * @param legs The legs around `start`, sorted by scheduled time.
 */
export function createStartupDelay(legs: Leg[], start: Date): (leg: Leg) => Leg {
  const at = addMinutes(startOfMinute(start), -DELAY_AT_START_MIN);
  const getShiftMin = (leg: Leg) => Math.abs(minutesBetween(leg.at, at));
  const nearest = legs
    .filter(
      ({ vessel, from, to, cancelled }) => vessel !== ALWAYS_LATE_VESSEL && !cancelled && directionBetween(from, to),
    )
    .reduce((best, leg) => (getShiftMin(leg) < getShiftMin(best) ? leg : best));

  let previous = delayLeg({ ...nearest, at }, addMinutes(at, DELAY_AT_DEPARTURE_MIN));
  const overrides = new Map([[getLegKey(nearest), previous]]);
  for (const leg of legs.filter((each) => each.vessel === nearest.vessel && each.at > nearest.at)) {
    const readyAt = addMinutes(previous.eta, MIN_LAYOVER_MIN);
    if (readyAt <= leg.leftDock) break;
    previous = delayLeg(leg, readyAt);
    overrides.set(getLegKey(leg), previous);
  }
  return (leg) => overrides.get(getLegKey(leg)) ?? leg;
}
