import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { max } from 'date-fns/max';
import { z } from 'zod';

import { CAMERA_LIST_PATH, formatImageUrl } from './cameras';
import { ferryApi, formatVesselSegment, isBetweenDates } from './ferries/api';
import { STAND_IN_ACCESS_CODE, type WireFeed } from './operator';
import { UsageError } from '../../server/command';
import { rowsOf, WireDate } from '../../server/operator/wire';
import { serviceDate } from '../../server/pacific';

const TRAVELER_FILE_BY_PATH = new Map([
  ['/Traffic/api/TrafficFlow/TrafficFlowREST.svc/GetTrafficFlowsAsJson', 'trafficflow.json'],
  ['/Traffic/api/TravelTimes/TravelTimesREST.svc/GetTravelTimesAsJson', 'traveltimes.json'],
]);

// These schemas select rows from a reply without transforming them.
const WireDateText = z.string().refine((text) => WireDate.safeParse(text).success);
const Timetable = z.object({
  TerminalCombos: z.array(
    z.looseObject({
      DepartingTerminalID: z.int(),
      ArrivingTerminalID: z.int(),
      Times: z.array(z.looseObject({ DepartingTime: WireDateText })),
    }),
  ),
});
const History = rowsOf(z.looseObject({ Vessel: z.string(), ScheduledDepart: WireDateText })).catch([]);
const Cameras = rowsOf(z.looseObject({ CameraID: z.int() }));

/** Parsed JSON bodies by file name. */
type Replies = Map<string, unknown>;

export interface Recording {
  feed: WireFeed;
  /** The time of the newest vessel position or, without positions, of the newest bulletin. */
  recordedAt: Date;
}

function readJsonFile(path: string): unknown {
  try {
    return JSON.parse(readFileSync(path, 'utf8'));
  } catch {
    throw new UsageError(`${path} cannot be read as JSON.`);
  }
}

function readReplies(directory: string): Replies {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new UsageError(`${directory} is not a directory.`);
  }
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.json'));
  return new Map(fileNames.map((name) => [name, readJsonFile(join(directory, name))]));
}

function filterByPrefix(replies: Replies, prefix: string): unknown[] {
  return [...replies].filter(([name]) => name.startsWith(prefix)).map(([, body]) => body);
}

function findLatestDate(body: unknown, field: string): Date | undefined {
  const rows = rowsOf(z.object({ [field]: WireDate })).safeParse(body).data ?? [];
  return rows.length > 0 ? max(rows.flatMap((row) => row[field] ?? [])) : undefined;
}

function createFerryReplay(replies: Replies): WireFeed {
  const combos = [...filterByPrefix(replies, 'schedule'), ...filterByPrefix(replies, 'derived-schedule')].flatMap(
    (body) => Timetable.safeParse(body).data?.TerminalCombos ?? [],
  );
  const crossings = filterByPrefix(replies, 'vesselhistory').flatMap((body) => History.parse(body));

  return ferryApi({
    terminalCombo: (date, from, to) =>
      combos.find(
        ({ DepartingTerminalID, ArrivingTerminalID, Times: [first] }) =>
          DepartingTerminalID === from &&
          ArrivingTerminalID === to &&
          first &&
          serviceDate(WireDate.parse(first.DepartingTime)) === date,
      ),
    vessels: () => replies.get('vessellocations.json'),
    space: () => filterByPrefix(replies, 'terminalsailingspace')[0],
    alerts: () => replies.get('alerts.json'),
    history: (vessel, from, to) =>
      crossings.filter(
        (row) =>
          formatVesselSegment(row.Vessel) === vessel && isBetweenDates(WireDate.parse(row.ScheduledDepart), from, to),
      ),
  });
}

// Hooks, not routes, so that they take precedence over the sample feeds registered on the same paths.
function createTrafficReplay(replies: Replies): WireFeed {
  return (app) =>
    app.addHook('onRequest', (request, reply, next) => {
      const [path = '', query] = request.url.split('?');
      const fileName = TRAVELER_FILE_BY_PATH.get(path);
      if (!fileName) return next();
      const body = new URLSearchParams(query).get('AccessCode') === STAND_IN_ACCESS_CODE && replies.get(fileName);
      if (body) reply.send(body);
      else reply.code(400).type('text/html').send('Bad Request');
    });
}

/** A recording has no images, so each recorded camera is pointed at a sample image. */
function createCameraReplay(replies: Replies): WireFeed {
  const cameras = Cameras.safeParse(replies.get('highwaycameras.json')).data;
  return (app) =>
    app.addHook('onRequest', (request, reply, next) => {
      if (!cameras || !request.url.startsWith(CAMERA_LIST_PATH)) return next();
      reply.send(cameras.map((row) => ({ ...row, ImageURL: formatImageUrl(app.listeningOrigin, row.CameraID) })));
    });
}

/**
 * Serves a directory of operator replies, all recorded at one moment, on the operator's paths.
 *
 * @throws UsageError when `directory` is not such a recording.
 */
export function loadRecording(directory: string): Recording {
  const replies = readReplies(directory);
  const recordedAt =
    findLatestDate(replies.get('vessellocations.json'), 'TimeStamp') ??
    findLatestDate(replies.get('alerts.json'), 'PublishDate');
  if (!recordedAt) {
    throw new UsageError(`${directory} is not a recording: it needs a vessellocations.json or an alerts.json.`);
  }

  const feeds = [createFerryReplay(replies), createTrafficReplay(replies), createCameraReplay(replies)];
  return { recordedAt, feed: (app, clock) => feeds.forEach((feed) => feed(app, clock)) };
}
