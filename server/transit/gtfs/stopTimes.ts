import { metresBetween } from '@dockward/core';

import type { ProgressReporter } from '../../imports/progress';
import type { Stop } from '../timetable';
import { type Archive, createLineError, readTable } from './archive';
import {
  addRecord,
  createFieldError,
  normalizeName,
  parseDegrees,
  parseInteger,
  parseTime,
  resolveReference,
} from './fields';
import type { ParsedStopTime, ParsedTrip, ParsedTrips } from './trips';

const PROGRESS_INTERVAL_ROWS = 500_000;

/** The time of a stop between timepoints, until it is interpolated. */
const UNTIMED = -1;

/** The pickup and drop-off types that need no booking: regular, and by telling the driver. */
const UNBOOKED_TYPES = [0, 3];
const BOARDING_TYPE_RANGE = { max: 3, defaultValue: 0 };

/** Returns stops by id; null for a location without coordinates, such as a node inside a station. */
async function readStops(archive: Archive): Promise<Map<string, Stop | null>> {
  const stops = new Map<string, Stop | null>();
  await readTable(archive, 'stops.txt', { required: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'] }, (row) => {
    if (!row.stop_lat && !row.stop_lon) return addRecord(row, 'stop_id', stops, null);
    const [lat, lon] = [parseDegrees(row, 'stop_lat', 90), parseDegrees(row, 'stop_lon', 180)];
    addRecord(row, 'stop_id', stops, { id: row.stop_id, name: normalizeName(row.stop_name || row.stop_id), lat, lon });
  });
  return stops;
}

/** Sets the times between the two timed ends of `section`, in proportion to the distance from stop to stop. */
function interpolateTimes(section: ParsedStopTime[], stops: readonly Stop[]): void {
  const startSec = section[0]?.departureSec ?? 0;
  const durationSec = (section.at(-1)?.arrivalSec ?? 0) - startSec;
  const points = section.flatMap(({ stopIndex }) => stops[stopIndex] ?? []);
  let totalMetres = 0;
  const distances = points.map((point, index) => (totalMetres += metresBetween(points[index - 1] ?? point, point)));
  section.forEach((stopTime, index) => {
    if (stopTime.arrivalSec !== UNTIMED) return;
    const fraction = totalMetres > 0 ? (distances[index] ?? 0) / totalMetres : 0;
    stopTime.arrivalSec = stopTime.departureSec = Math.round(startSec + durationSec * fraction);
  });
}

/** Sorts, validates and interpolates the stop times of `trip`, and drops exact repeats of a row. */
function normalizeStopTimes(archive: Archive, trip: ParsedTrip, stops: readonly Stop[]): ParsedStopTime[] {
  const createError = ({ lineNumber }: ParsedStopTime, reason: string) =>
    createLineError(archive, 'stop_times.txt', lineNumber, `trip ${JSON.stringify(trip.id)} ${reason}.`);

  const sorted = trip.stopTimes.sort((a, b) => a.sequence - b.sequence);
  const stopTimes = sorted.filter((current, index) => {
    const previous = sorted[index - 1];
    if (previous?.sequence !== current.sequence) return true;
    if (previous.stopIndex === current.stopIndex && previous.departureSec === current.departureSec) return false;
    throw createError(current, `has stop_sequence ${current.sequence} twice`);
  });

  let timedIndex = 0;
  let latestSec = 0;
  stopTimes.forEach((current, index) => {
    if (current.arrivalSec === UNTIMED) {
      if (index > 0 && index < stopTimes.length - 1) return;
      throw createError(current, 'needs a time at its first and last stop');
    }
    if (current.arrivalSec < latestSec || current.departureSec < current.arrivalSec) {
      throw createError(current, 'goes back in time here. Times after midnight continue from 24:00:00');
    }
    if (index - timedIndex > 1) interpolateTimes(stopTimes.slice(timedIndex, index + 1), stops);
    timedIndex = index;
    latestSec = current.departureSec;
  });
  return stopTimes;
}

/** Fills in `stopTimes` of each of `trips`. Returns the stops in use, which `stopIndex` refers to. */
export async function readStopTimes(
  archive: Archive,
  trips: ParsedTrips,
  reportProgress: ProgressReporter,
): Promise<Stop[]> {
  const stopsById = await readStops(archive);
  const stopIndexes = new Map<Stop, number>();
  let rowCount = 0;

  const columns = {
    required: ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'],
    optional: ['pickup_type', 'drop_off_type', 'start_pickup_drop_off_window'],
  } as const;
  await readTable(archive, 'stop_times.txt', columns, (row) => {
    if (++rowCount % PROGRESS_INTERVAL_ROWS === 0) reportProgress(`${rowCount.toLocaleString('en-US')} stop times`);
    const trip = resolveReference(row, 'trip_id', trips, 'trips.txt');
    const isOnDemand = row.start_pickup_drop_off_window !== '';
    if (!trip || isOnDemand) return;

    const stop = resolveReference(row, 'stop_id', stopsById, 'stops.txt');
    if (!stop) throw createFieldError(row, 'stop_id', 'has no coordinates in stops.txt');
    const stopIndex = stopIndexes.get(stop) ?? stopIndexes.size;
    stopIndexes.set(stop, stopIndex);

    const arrivalSec = row.arrival_time ? parseTime(row, 'arrival_time') : undefined;
    const departureSec = row.departure_time ? parseTime(row, 'departure_time') : undefined;
    trip.stopTimes.push({
      stopIndex,
      sequence: parseInteger(row, 'stop_sequence'),
      arrivalSec: arrivalSec ?? departureSec ?? UNTIMED,
      departureSec: departureSec ?? arrivalSec ?? UNTIMED,
      allowsPickup: UNBOOKED_TYPES.includes(parseInteger(row, 'pickup_type', BOARDING_TYPE_RANGE)),
      allowsDropOff: UNBOOKED_TYPES.includes(parseInteger(row, 'drop_off_type', BOARDING_TYPE_RANGE)),
      lineNumber: row.lineNumber,
    });
  });

  const stops = [...stopIndexes.keys()];
  for (const trip of trips.values()) if (trip) trip.stopTimes = normalizeStopTimes(archive, trip, stops);
  return stops;
}
