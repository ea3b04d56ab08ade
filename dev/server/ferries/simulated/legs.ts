import { minutesBetween, shiftDate, wallClock } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';

import type { Rotation } from './rotations';
import { pacificOffset, serviceDayStart } from '../../../../server/pacific';
import { chance } from '../../../random';
import type { VesselName } from '../fleet';
import type { Trip } from '../world';

/** Its delay exceeds its layover, so it reaches every dock after its next scheduled departure. */
export const ALWAYS_LATE_VESSEL: VesselName = 'Puyallup';
export const ALWAYS_LATE_MIN = 15;

/** Its cycles in `CANCELLED_HOURS` are cancelled, and one of its departures takes no cars. */
const REDUCED_SERVICE_VESSEL: VesselName = 'Kittitas';
const CANCELLED_HOURS = [2, 8, 14, 20];
const PASSENGERS_ONLY_MINUTE_OF_DAY = 23 * 60 + 35;

const PEAK_HOURS = [8, 17];
const PEAK_WIDTH_HOURS = 1.75;
const PEAK_DELAY_MIN = 2.5;
const MAX_JITTER_MIN = 0.9;
/** The fraction of one leg's delay that the next leg inherits. */
const DELAY_CARRYOVER = 0.6;

/** A scheduled crossing with its simulated outcome. */
export interface Leg extends Trip {
  /** The second destination of the same departure, if it has one. */
  through: Pick<Trip, 'to' | 'note'> | null;
  cancelled: boolean;
  leftDock: Date;
  eta: Date;
}

export function getMinuteOfDay(time: Date): number {
  const wall = wallClock(time, pacificOffset(time));
  return wall.getUTCHours() * 60 + wall.getUTCMinutes();
}

/** 1 at the morning and evening peaks, falling to 0 at night. */
export function getPeakFactor(time: Date): number {
  const hour = getMinuteOfDay(time) / 60;
  return Math.max(...PEAK_HOURS.map((peak) => Math.exp(-(((hour - peak) / PEAK_WIDTH_HOURS) ** 2))));
}

/** Whole cycles only, so that a service day of 23 or 25 hours also ends with the vessel at its first stop. */
function listCycleStarts(date: string, cycleMin: number): Date[] {
  const dayStart = serviceDayStart(date);
  const cycleCount = Math.floor(minutesBetween(dayStart, serviceDayStart(shiftDate(date, 1))) / cycleMin);
  return Array.from({ length: cycleCount }, (_, index) => addMinutes(dayStart, index * cycleMin));
}

/** The legs of the cycles that start on service day `date`. Delay accumulates at the peaks and then decays. */
export function generateLegs({ vessel, position, cycleMin, stops }: Rotation, date: string): Leg[] {
  const terminalIds = [...stops, ...stops].map(({ from }) => from);
  const hasReducedService = vessel === REDUCED_SERVICE_VESSEL;
  const demandFactor = 0.5 + chance(vessel, date);
  let delayMin = 0;

  return listCycleStarts(date, cycleMin).flatMap((cycleStart) =>
    stops.map(({ from, offsetMin, durationMin, note = null, throughNote }, index): Leg => {
      const [to = from, throughTo = from] = terminalIds.slice(index + 1);
      const at = addMinutes(cycleStart, offsetMin);
      const baseDelayMin =
        vessel === ALWAYS_LATE_VESSEL
          ? ALWAYS_LATE_MIN
          : DELAY_CARRYOVER * delayMin + PEAK_DELAY_MIN * demandFactor * getPeakFactor(at);
      delayMin = baseDelayMin + MAX_JITTER_MIN * chance(vessel, at.getTime());
      const leftDock = addSeconds(at, Math.ceil(delayMin * 60));
      const takesCars = !hasReducedService || getMinuteOfDay(at) !== PASSENGERS_ONLY_MINUTE_OF_DAY;
      return {
        from,
        to,
        at,
        vessel,
        position,
        takesCars,
        note: takesCars ? note : 'Foot passengers and bicycles <i>only</i>.',
        through: throughNote ? { to: throughTo, note: throughNote } : null,
        cancelled: hasReducedService && CANCELLED_HOURS.includes(Math.floor(getMinuteOfDay(at) / 60)),
        leftDock,
        eta: addMinutes(leftDock, durationMin),
      };
    }),
  );
}
