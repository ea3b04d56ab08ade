import { minutesBetween } from '@dockward/core';
import { z } from 'zod';

import type { PastDeparture } from '../feeds';
import { readReply, rowsOf } from '../wire';
import { Name, orNull, RealDate } from './fields';

const LONGEST_CROSSING_MIN = 180;

/** This feed alone has names for terminals in place of ids, and they are its own. */
export const HISTORY_TERMINALS = new Map([
  ['Bainbridge', 3],
  ['Bremerton', 4],
  ['Colman', 7],
  ['Edmonds', 8],
  ['Fauntleroy', 9],
  ['Kingston', 12],
  ['Pt. Defiance', 16],
  ['Southworth', 20],
  ['Tahlequah', 21],
  ['Vashon', 22],
]);

const Terminal = Name.transform((name) => HISTORY_TERMINALS.get(name) ?? null);

const Crossings = rowsOf(
  z.object({
    Vessel: Name,
    Departing: orNull(Terminal),
    Arriving: orNull(Terminal),
    ScheduledDepart: RealDate,
    ActualDepart: orNull(RealDate),
    EstArrival: orNull(RealDate),
  }),
);

/** An unknown arrival is written as midnight. */
function believableEta(leftDock: Date, eta: Date | null): Date | null {
  return eta && eta > leftDock && minutesBetween(leftDock, eta) <= LONGEST_CROSSING_MIN ? eta : null;
}

export function readHistory(body: unknown): PastDeparture[] {
  return readReply('history', Crossings, body).flatMap((row) => {
    if (row.Departing === null || row.ActualDepart === null) return [];
    return {
      vesselName: row.Vessel,
      departTerminalId: row.Departing,
      arriveTerminalId: row.Arriving,
      scheduledDepart: row.ScheduledDepart,
      leftDock: row.ActualDepart,
      eta: believableEta(row.ActualDepart, row.EstArrival),
    };
  });
}
