import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { terminalById } from '../model/network';
import type { TravelMode } from '../model/rider';
import type { Sailing } from '../model/sailings';
import { type Instant, minutesBetween } from '../time';
import { MAX_DELAY_MIN } from './delay';

export type SailingStatus = 'upcoming' | 'noLiveStatus' | 'departed' | 'cancelled';

export function effectiveDeparture(sailing: Sailing): Date {
  return addMinutes(sailing.scheduledDepart, sailing.delay?.minutes ?? 0);
}

/** When the boat reaches the other side. */
export function landfall(sailing: Sailing): Date {
  return addMinutes(sailing.leftDock ?? effectiveDeparture(sailing), sailing.crossingMin);
}

export function cutoffMin(sailing: Sailing, mode: TravelMode): number {
  return mode === 'drive' ? sailing.vehicleCutoffMin : terminalById(sailing.departTerminalId).walkOnCutoffMin;
}

/** When the rider must be at the terminal. */
export function arrivalDeadline(sailing: Sailing, mode: TravelMode): Date {
  return subMinutes(effectiveDeparture(sailing), cutoffMin(sailing, mode));
}

/** True once a sailing with no departure evidence counts as departed. A bulletin's `delayMin` can exceed `MAX_DELAY_MIN`. */
export function isSailingOverdue(scheduledDepart: Instant, delayMin: number, now: Date): boolean {
  return minutesBetween(scheduledDepart, now) > Math.max(MAX_DELAY_MIN, delayMin);
}

/** A sailing's time passing does not mean that it has left: the boat may still be loading. */
export function getSailingStatus(sailing: Sailing, now: Date): SailingStatus {
  if (sailing.cancelled) return 'cancelled';
  if (sailing.departed || isSailingOverdue(sailing.scheduledDepart, sailing.delay?.minutes ?? 0, now))
    return 'departed';
  return !sailing.tracked && now > effectiveDeparture(sailing) ? 'noLiveStatus' : 'upcoming';
}
