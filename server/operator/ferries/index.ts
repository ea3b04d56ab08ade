import type { RouteId } from '@dockward/core';
import { compareAsc } from 'date-fns/compareAsc';

import type { FerryFeeds, TimetableRow } from '../feeds';
import { createOperatorHttp, OperatorRefusal, type OperatorSettings } from '../http';
import { readAlerts } from './alerts';
import { readHistory } from './history';
import { ROUTE_NUMBERS } from './routes';
import { readSpace } from './space';
import { readTimetable } from './timetable';
import { readVessels } from './vessels';

/** A date out of range "is not valid" too, but not "for a TripDate". */
const NO_SERVICE = /is not valid for a TripDate/i;

const isNoServiceRefusal = (error: unknown) => error instanceof OperatorRefusal && NO_SERVICE.test(error.message);

function distinctByTime(rows: TimetableRow[]): TimetableRow[] {
  const keyOf = (row: TimetableRow) =>
    [row.departTerminalId, row.arriveTerminalId, row.scheduledDepart.getTime()].join();
  return [...new Map(rows.map((row) => [keyOf(row), row])).values()].sort((a, b) =>
    compareAsc(a.scheduledDepart, b.scheduledDepart),
  );
}

export function createFerryFeeds(settings: OperatorSettings): FerryFeeds {
  const http = createOperatorHttp(settings);

  // Always by date: `scheduletoday` turns over at midnight, with boats still to sail.
  async function schedule(routeId: RouteId, routeNumber: number, date: string): Promise<TimetableRow[]> {
    try {
      return readTimetable(routeId, await http.ferries(`schedule/rest/schedule/${date}/${routeNumber}`));
    } catch (error) {
      if (isNoServiceRefusal(error)) return [];
      throw error;
    }
  }

  return {
    async timetable(routeId, date) {
      const sides = await Promise.all(ROUTE_NUMBERS[routeId].map((number) => schedule(routeId, number, date)));
      return distinctByTime(sides.flat());
    },
    confirmNoService: ({ from, to }, date) =>
      http.ferries(`schedule/rest/schedule/${date}/${from.id}/${to.id}`).then(() => false, isNoServiceRefusal),
    vessels: async () => readVessels(await http.ferries('vessels/rest/vessellocations')),
    space: async () => readSpace(await http.ferries('terminals/rest/terminalsailingspace')),
    bulletins: async () => readAlerts(await http.ferries('schedule/rest/alerts')),
    async history(vesselName, from, to) {
      // With its space, "Walla Walla" is an unknown boat and gets an empty list.
      const name = encodeURIComponent(vesselName.replaceAll(' ', ''));
      return readHistory(await http.ferries(`vessels/rest/vesselhistory/${name}/${from}/${to}`));
    },
  };
}
