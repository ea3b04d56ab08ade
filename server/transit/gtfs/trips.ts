import type { StopTime } from '../stopTimes';
import type { Route, Service } from '../timetable';
import { type Archive, readOptionalTable, readTable } from './archive';
import { addRecord, createFieldError, normalizeName, parseInteger, parseTime, resolveReference } from './fields';

const MIN_HEADWAY_SEC = 10;

interface Frequency {
  startSec: number;
  endSec: number;
  headwaySec: number;
  hasExactTimes: boolean;
}

/** A row of stop_times.txt. */
export interface ParsedStopTime extends StopTime {
  lineNumber: number;
}

/** A row of trips.txt, with the rows of other files that refer to it. */
export interface ParsedTrip {
  id: string;
  route: Route;
  service: Service;
  headsign: string | null;
  stopTimes: ParsedStopTime[];
  frequencies: Frequency[];
}

/** Trips by id; null for a trip on a route that the planner does not use. */
export type ParsedTrips = Map<string, ParsedTrip | null>;

/** What to add to a trip's stop times to get one of its departures. */
export interface TimeShift {
  departureSec: number;
  arrivalSec: number;
}

export async function readTrips(
  archive: Archive,
  routes: ReadonlyMap<string, Route | null>,
  services: ReadonlyMap<string, Service>,
): Promise<ParsedTrips> {
  const trips: ParsedTrips = new Map();
  const columns = { required: ['route_id', 'service_id', 'trip_id'], optional: ['trip_headsign'] } as const;
  await readTable(archive, 'trips.txt', columns, (row) => {
    const route = resolveReference(row, 'route_id', routes, 'routes.txt');
    const service = resolveReference(row, 'service_id', services, 'calendar.txt or calendar_dates.txt');
    const headsign = normalizeName(row.trip_headsign) || null;
    const trip = route && { id: row.trip_id, route, service, headsign, stopTimes: [], frequencies: [] };
    addRecord(row, 'trip_id', trips, trip);
  });
  return trips;
}

/** Fills in `frequencies` of each of `trips`. */
export async function readFrequencies(archive: Archive, trips: ParsedTrips): Promise<void> {
  const columns = {
    required: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    optional: ['exact_times'],
  } as const;
  await readOptionalTable(archive, 'frequencies.txt', columns, (row) => {
    const [startSec, endSec] = [parseTime(row, 'start_time'), parseTime(row, 'end_time')];
    if (endSec < startSec) throw createFieldError(row, 'end_time', 'is before start_time');
    resolveReference(row, 'trip_id', trips, 'trips.txt')?.frequencies.push({
      startSec,
      endSec,
      headwaySec: parseInteger(row, 'headway_secs', { min: MIN_HEADWAY_SEC }),
      hasExactTimes: parseInteger(row, 'exact_times', { max: 1, defaultValue: 0 }) === 1,
    });
  });
}

/**
 * Returns one shift for each departure of `trip`. Without exact times a vehicle can come up to one headway after the
 * nominal time, so arrivals assume that it does.
 */
export function listTimeShifts({ stopTimes, frequencies }: ParsedTrip): TimeShift[] {
  if (frequencies.length === 0) return [{ departureSec: 0, arrivalSec: 0 }];
  const templateStartSec = stopTimes[0]?.departureSec ?? 0;
  return frequencies.flatMap(({ startSec, endSec, headwaySec, hasExactTimes }) =>
    Array.from({ length: Math.ceil((endSec - startSec) / headwaySec) }, (_, index) => {
      const departureSec = startSec + index * headwaySec - templateStartSec;
      return { departureSec, arrivalSec: departureSec + (hasExactTimes ? 0 : headwaySec) };
    }),
  );
}
