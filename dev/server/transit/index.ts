import { join } from 'node:path';

import { shiftDate } from '@dockward/core';

import { createCalendarRow, formatGtfsTime, type GtfsRow, type GtfsTables, writeGtfsDirectory } from './gtfsFiles';
import { SAMPLE_LINES, SAMPLE_STOPS } from './sampleLines';
import { serviceDate } from '../../../server/pacific';
import { importFeeds } from '../../../server/transit/importFeeds';

/** Service runs for 25 hours, which leaves no gap on the night that clocks go back. */
export const SERVICE_DURATION_MIN = 25 * 60;

export function createSampleTables(today: string): GtfsTables {
  const routes: GtfsRow[] = [];
  const trips: GtfsRow[] = [];
  const stopTimes: GtfsRow[] = [];
  const frequencies: GtfsRow[] = [];
  SAMPLE_LINES.forEach(({ line, name, routeType, headwayMin, calls }, id) => {
    routes.push({ route_id: id, route_short_name: line, route_long_name: name, route_type: routeType });
    trips.push({ route_id: id, service_id: 'daily', trip_id: id, trip_headsign: Object.keys(calls).at(-1) ?? '' });
    Object.entries(calls).forEach(([stop, minute], sequence) => {
      const time = formatGtfsTime(minute * 60);
      stopTimes.push({ trip_id: id, stop_id: stop, stop_sequence: sequence, arrival_time: time, departure_time: time });
    });
    const startMin = Math.min(...Object.values(calls));
    frequencies.push({
      trip_id: id,
      start_time: formatGtfsTime(startMin * 60),
      end_time: formatGtfsTime((startMin + SERVICE_DURATION_MIN) * 60),
      headway_secs: headwayMin * 60,
      exact_times: 1,
    });
  });

  return {
    agency: [{ agency_name: 'Sample Transit', agency_timezone: 'America/Los_Angeles' }],
    calendar: [createCalendarRow('daily', '1111111', shiftDate(today, -7), shiftDate(today, 365))],
    stops: Object.entries(SAMPLE_STOPS).map(([name, [lat, lon]]) => ({
      stop_id: name,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lon,
    })),
    routes,
    trips,
    stop_times: stopTimes,
    frequencies,
  };
}

/** Writes each of `feeds` as GTFS under `dataDir`, and imports them with the real importer. */
export async function importTables(dataDir: string, feeds: GtfsTables[]): Promise<void> {
  const sources = [];
  for (const [index, tables] of feeds.entries()) {
    const location = join(dataDir, `gtfs-${index}`);
    await writeGtfsDirectory(location, tables);
    sources.push({ location, realtimeUrl: null });
  }
  await importFeeds(dataDir, sources);
}

/** Imports the sample timetable into `dataDir`. It reaches all ten terminals at any hour, for a year from `now`. */
export function seedTransit(dataDir: string, now: Date): Promise<void> {
  return importTables(dataDir, [createSampleTables(serviceDate(now))]);
}
