import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';

import type { TravelMode } from '../model/rider';
import type { Sailing } from '../model/sailings';
import { minutesBetween, weekdayOf } from '../time';
import { effectiveDeparture } from './departure';
import { floorToMinute } from './leaveBy';
import { type Approach, currentOdds, oddsLeavingAt } from './odds';
import { movingMinutes } from './space';

const WORTH_SAYING_MIN = 5;
const TRUST_COUNTS_AFTER_MIN = 10;

/** The low end of how early the operator asks drivers to come on weekday peaks, by terminal. */
const PEAK_ADVICE: Partial<Record<number, { from: string; through: string; earlyMin: number }>> = {
  9: { from: '15:00', through: '19:30', earlyMin: 45 },
  22: { from: '05:00', through: '10:00', earlyMin: 45 },
  20: { from: '03:00', through: '08:20', earlyMin: 30 },
  21: { from: '03:00', through: '11:59', earlyMin: 20 },
};

export type LeaveEarlyReason = 'filling' | 'usuallyFills' | 'peakAdvice' | 'mayRecover';

export interface LeaveEarly {
  at: Date;
  reason: LeaveEarlyReason;
}

interface Situation {
  sailing: Sailing;
  mode: TravelMode;
  approach: Approach;
  leaveBy: Date;
  /** When the rider would set off for an earlier deadline; undefined when nothing gets there by then. */
  setOffFor(deadline: Date): Date | undefined;
}

type Rule = (situation: Situation, now: Date) => Date | undefined;

const filling: Rule = ({ approach, leaveBy }, now) => {
  const lacksSpace =
    currentOdds(approach, now).band !== 'likely' && currentOdds({ ...approach, deck: null }, now).band === 'likely';
  if (!lacksSpace || oddsLeavingAt(approach, now).band === 'unlikely') return undefined;

  // The odds only fall as the rider waits, so bisection finds the last Likely minute.
  const first = floorToMinute(now);
  let low = 0;
  let high = minutesBetween(first, leaveBy);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (oddsLeavingAt(approach, addMinutes(first, middle)).band === 'likely') low = middle;
    else high = middle - 1;
  }
  return addMinutes(first, low);
};

const usuallyFills: Rule = ({ sailing, mode, setOffFor }) => {
  const history = sailing.fillHistory;
  if (mode !== 'drive' || !history || history.minutesBefore === null) return undefined;
  if (history.filledDays * 2 <= history.days) return undefined;
  if (movingMinutes(sailing.samples) >= TRUST_COUNTS_AFTER_MIN) return undefined;
  return setOffFor(subMinutes(sailing.scheduledDepart, history.minutesBefore));
};

/** How early the operator asks drivers to come for this sailing, where it has advice in place of a count. */
export function advisedEarlyMin({ departTerminalId, scheduledDepart, driveUpSpacesLeft }: Sailing): number | undefined {
  const advice = PEAK_ADVICE[departTerminalId];
  if (!advice || driveUpSpacesLeft !== null) return undefined;
  const weekday = weekdayOf(scheduledDepart.slice(0, 10));
  const time = scheduledDepart.slice(11, 16);
  return weekday >= 1 && weekday <= 5 && time >= advice.from && time <= advice.through ? advice.earlyMin : undefined;
}

const peakAdvice: Rule = ({ sailing, mode, setOffFor }) => {
  const earlyMin = mode === 'drive' ? advisedEarlyMin(sailing) : undefined;
  return earlyMin === undefined ? undefined : setOffFor(subMinutes(effectiveDeparture(sailing), earlyMin));
};

/** The minutes by which a bulletin's delay exceeds the detected one. Zero without a bulletin. */
export function getRecoverableMin({ delay }: Sailing): number {
  return delay?.source === 'bulletin' ? delay.minutes - delay.detectedMin : 0;
}

const mayRecover: Rule = ({ sailing, approach, setOffFor }) => {
  const recoverableMin = getRecoverableMin(sailing);
  return recoverableMin > 0 ? setOffFor(subMinutes(approach.deadline, recoverableMin)) : undefined;
};

const RULES: [LeaveEarlyReason, Rule][] = [
  ['filling', filling],
  ['usuallyFills', usuallyFills],
  ['peakAdvice', peakAdvice],
  ['mayRecover', mayRecover],
];

/** The leave-by ignores space and trusts bulletins. This is the earliest reason to beat it, never before now. */
export function leaveEarly(situation: Situation, now: Date): LeaveEarly | null {
  let earliest: LeaveEarly | null = null;
  for (const [reason, rule] of RULES) {
    const at = rule(situation, now);
    if (at && (!earliest || at < earliest.at)) earliest = { at, reason };
  }
  if (!earliest) return null;

  const at = max([earliest.at, floorToMinute(now)]);
  return minutesBetween(at, situation.leaveBy) >= WORTH_SAYING_MIN ? { at, reason: earliest.reason } : null;
}
