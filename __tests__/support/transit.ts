import { once } from 'node:events';
import { createServer } from 'node:http';

import { terminalById } from '@dockward/core';
import { pino } from 'pino';

import { createTemporaryDirectory } from './temporaryDirectory';
import { NOW } from '../../dev/fixtures/rows';
import { importTables } from '../../dev/server/transit';
import { createCalendarRow } from '../../dev/server/transit/gtfsFiles';
import { stoppedClock } from '../../dev/stoppedClock';
import { findCurrentVersion } from '../../server/imports/dataset';
import { createScheduler } from '../../server/jobs';
import { createTransit } from '../../server/transit';
import { getDatasetDirectory, readTimetable } from '../../server/transit/timetable';

export const BAINBRIDGE = 3;

/** `Across` is a 3-minute walk from `Hub`. No other two are within walking distance. */
export const STOPS = {
  Home: { lat: 47.7375, lon: -122.6425 },
  Hub: { lat: 47.6803, lon: -122.5403 },
  Across: { lat: 47.6818, lon: -122.5403 },
  Dock: terminalById(BAINBRIDGE).entrance,
};

const cleanups = [];
afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

/**
 * Builds a daily feed for 2027 with one bus route for each trip. `trips` maps an id to its calls, as in
 * "Home 12:00, Dock 12:30 drop_off_type=1". `tables` replaces or adds whole tables.
 */
export function createFeed(trips, tables = {}) {
  const ids = Object.keys(trips);
  return {
    agency: [{ agency_name: 'Test Transit', agency_timezone: 'America/Los_Angeles' }],
    calendar: [createCalendarRow('daily', '1111111', '2027-01-01', '2027-12-31')],
    stops: Object.entries(STOPS).map(([id, { lat, lon }]) => ({
      stop_id: id,
      stop_name: id,
      stop_lat: lat,
      stop_lon: lon,
    })),
    routes: ids.map((id) => ({ route_id: id, route_short_name: id, route_type: 3 })),
    trips: ids.map((id) => ({ route_id: id, service_id: 'daily', trip_id: id })),
    stop_times: ids.flatMap((id) =>
      trips[id].split(', ').map((call, index) => {
        const [stop, time = '', ...fields] = call.split(' ');
        const fullTime = time.length === 5 ? `${time}:00` : time;
        const row = {
          trip_id: id,
          stop_id: stop,
          stop_sequence: index + 1,
          arrival_time: fullTime,
          departure_time: fullTime,
        };
        return { ...row, ...Object.fromEntries(fields.map((field) => field.split('='))) };
      }),
    ),
    ...tables,
  };
}

export async function readPublishedTimetable(dataDir) {
  return readTimetable((await findCurrentVersion(getDatasetDirectory(dataDir))).directory);
}

/** Starts the transit subject alone on `dataDir`, at noon on Tuesday 2027-01-12. */
export async function startTransit(dataDir) {
  const clock = stoppedClock(NOW);
  const log = pino({ level: 'silent' });
  const transit = await createTransit({ clock, log }, dataDir);
  const scheduler = createScheduler(transit.jobs, log);
  cleanups.push(transit.close);

  /** `arriveBy` is an ISO time, or "HH:MM" on 2027-01-12. */
  function findOptions(arriveBy, origin = STOPS.Home, terminalId = BAINBRIDGE) {
    const deadline = new Date(arriveBy.length === 5 ? `2027-01-12T${arriveBy}:00-08:00` : arriveBy);
    return transit.findOptions(origin, terminalId, deadline, clock.now());
  }

  return {
    dataDir,
    findOptions,
    /** Resolves to a line for each option, as in "11:58 A+B 12:30". */
    findSummaries: async (...query) => (await findOptions(...query)).options.map(summarizeOption),
    getSources: transit.sources,
    advanceTime: (minutes) => scheduler.catchUp(clock.advance(minutes)),
  };
}

function summarizeOption({ departAt, arriveAt, legs }) {
  const lines = legs.flatMap(({ line }) => line || []).join('+');
  return `${departAt.slice(11, 16)} ${lines || 'walk'} ${arriveAt.slice(11, 16)}`;
}

export async function startTransitWithFeeds(...feeds) {
  const dataDir = createTemporaryDirectory();
  await importTables(dataDir, feeds);
  return startTransit(dataDir);
}

/** Serves `bodies`, by path, on loopback. A test can change it; other paths answer 404. */
export async function startAgencyServer(bodies) {
  const server = createServer((request, response) => {
    const body = bodies[request.url.split('?')[0]];
    response.writeHead(body ? 200 : 404, { connection: 'close' }).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  cleanups.push(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}
