import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'date-fns/clamp';
import { max } from 'date-fns/max';

import { minutesBetween } from '../time';
import { type Deck, spacesAt } from './space';

export const LIKELY_FROM_PERCENT = 75;
export const TIGHT_FROM_PERCENT = 40;

const TRAVEL_UNCERTAINTY_MIN = 5;
const EVEN_ODDS_SPACES = 5;
const SPACE_UNCERTAINTY = 4;

export type Band = 'likely' | 'tight' | 'unlikely';

export interface Odds {
  percent: number;
  band: Band;
}

/** What the odds depend on. With no deck (a walk-on, or no count) they are time odds only. */
export interface Approach {
  deadline: Date;
  travelMin: number;
  bufferMin: number;
  deck: Deck | null;
}

const logistic = (x: number) => 1 / (1 + Math.exp(-x));

export function bandOf(percent: number): Band {
  if (percent >= LIKELY_FROM_PERCENT) return 'likely';
  return percent >= TIGHT_FROM_PERCENT ? 'tight' : 'unlikely';
}

function odds({ deadline, deck }: Approach, earliestArrival: Date, atBooth: Date): Odds {
  const pTime = logistic(minutesBetween(earliestArrival, deadline) / TRAVEL_UNCERTAINTY_MIN);
  const pSpace = deck ? logistic((spacesAt(deck, atBooth) - EVEN_ODDS_SPACES) / SPACE_UNCERTAINTY) : 1;
  const percent = Math.round(100 * pSpace * pTime);
  return { percent, band: bandOf(percent) };
}

/** When a rider who follows the plan passes the tollbooth, where the operator counts cars. */
export function boothArrival({ deadline, travelMin }: Approach, now: Date): Date {
  return max([deadline, addMinutes(now, travelMin)]);
}

export function currentOdds(approach: Approach, now: Date): Odds {
  return odds(approach, addMinutes(now, approach.travelMin), boothArrival(approach, now));
}

/** The odds of a rider who sets off at `leaveAt`, and may use up the buffer on the way. */
export function oddsLeavingAt(approach: Approach, leaveAt: Date): Odds {
  const start = addMinutes(leaveAt, approach.travelMin);
  return odds(approach, start, clamp(approach.deadline, { start, end: addMinutes(start, approach.bufferMin) }));
}
