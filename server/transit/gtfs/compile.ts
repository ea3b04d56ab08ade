import { UsageError } from '../../command';
import type { ProgressReporter } from '../../imports/progress';
import { indexConnections } from '../connections';
import { allocateStopTimes, type StopTimes, writeStopTime } from '../stopTimes';
import type { Feed, Service, Trip } from '../timetable';
import type { Archive } from './archive';
import { readRoutes } from './routes';
import { findDateRange, readServices } from './services';
import { readStopTimes } from './stopTimes';
import { listTimeShifts, type ParsedTrip, readFrequencies, readTrips } from './trips';

/** After frequencies are expanded. */
const MAX_STOP_TIMES = 20_000_000;

function countStopTimes(label: string, parsedTrips: readonly ParsedTrip[]): number {
  let rowCount = 0;
  for (const trip of parsedTrips) {
    rowCount += listTimeShifts(trip).length * trip.stopTimes.length;
    if (rowCount > MAX_STOP_TIMES) {
      throw new UsageError(`${label}: the feed has over ${MAX_STOP_TIMES.toLocaleString('en-US')} stop times.`);
    }
  }
  return rowCount;
}

/** Writes every departure of `parsedTrips` into `table`. */
function packTrips(parsedTrips: readonly ParsedTrip[], services: readonly Service[], table: StopTimes): Trip[] {
  const serviceIndexes = new Map(services.map((service, index) => [service, index]));
  const trips: Trip[] = [];
  let row = 0;
  for (const parsedTrip of parsedTrips) {
    const { id, route, headsign, service, stopTimes } = parsedTrip;
    const serviceIndex = serviceIndexes.get(service) ?? -1;
    for (const shift of listTimeShifts(parsedTrip)) {
      const firstRow = row;
      for (const stopTime of stopTimes) {
        const arrivalSec = stopTime.arrivalSec + shift.arrivalSec;
        const departureSec = stopTime.departureSec + shift.departureSec;
        writeStopTime(table, row++, { ...stopTime, arrivalSec, departureSec });
      }
      trips.push({ id, route, serviceIndex, headsign, firstRow, lastRow: row - 1 });
    }
  }
  return trips;
}

/** Reads and validates a GTFS feed. Rejects with a `UsageError` that names the file and line of invalid content. */
export async function compileFeed(archive: Archive, reportProgress: ProgressReporter): Promise<Feed> {
  const tripsById = await readTrips(archive, await readRoutes(archive), await readServices(archive));
  await readFrequencies(archive, tripsById);
  const stops = await readStopTimes(archive, tripsById, reportProgress);

  const parsedTrips = [...tripsById.values()].flatMap((trip) => (trip && trip.stopTimes.length > 1 ? [trip] : []));
  const services = [...new Set(parsedTrips.map((trip) => trip.service))];
  const dateRange = findDateRange(services);
  if (!dateRange) throw new UsageError(`${archive.label}: the feed has no scheduled bus, rail or water taxi trip.`);

  const stopTimes = allocateStopTimes(countStopTimes(archive.label, parsedTrips));
  const trips = packTrips(parsedTrips, services, stopTimes);
  const agencies = [...new Set(trips.map((trip) => trip.route.agency))].sort();
  const connectionsByMinute = indexConnections(trips, stopTimes);
  return { agencies, ...dateRange, stops, services, trips, stopTimes, connectionsByMinute };
}
