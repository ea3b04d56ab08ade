import { NOW } from '../../dev/fixtures/rows';
import { startOperator } from '../../dev/server/operator';
import { stoppedClock } from '../../dev/stoppedClock';
import { createFerryFeeds } from '../../server/operator/ferries';

const running = [];

afterEach(() => Promise.all(running.splice(0).map((operator) => operator.close())));

/** The real ferry client, calling a stand-in on a stopped clock. */
export async function ferryClient(feed, at = NOW) {
  const clock = stoppedClock(at);
  const operator = await startOperator(clock, [feed]);
  running.push(operator);
  return { ...createFerryFeeds(operator.settings), clock, operator };
}

/** A Pacific time of day, as in "16:45", on the day of `NOW`. */
export const parsePacificTime = (time) => new Date(`2027-01-12T${time}:00-08:00`);

export const formatWireTime = (time) => `/Date(${parsePacificTime(time).getTime()}-0800)/`;

export const createWireVessel = (fields = {}) => ({
  VesselID: 32,
  VesselName: 'Tacoma',
  Latitude: 47.61,
  Longitude: -122.42,
  Speed: 16.5,
  Heading: 275,
  InService: true,
  AtDock: false,
  DepartingTerminalID: 7,
  DepartingTerminalName: 'Seattle',
  ArrivingTerminalID: 3,
  ArrivingTerminalName: 'Bainbridge Island',
  ScheduledDeparture: formatWireTime('11:45'),
  LeftDock: formatWireTime('11:47'),
  Eta: formatWireTime('12:19'),
  OpRouteAbbrev: ['sea-bi'],
  VesselPositionNum: 1,
  TimeStamp: formatWireTime('12:00'),
  ...fields,
});

/** One direction's timetable: by default Seattle to Bainbridge, with each departure at 13:00. */
export const createWireSchedule = (departures, pair = {}) => ({
  TerminalCombos: [
    {
      DepartingTerminalID: 7,
      ArrivingTerminalID: 3,
      Annotations: [],
      Times: departures.map((fields) => ({
        DepartingTime: formatWireTime('13:00'),
        ArrivingTime: null,
        LoadingRule: 3,
        VesselID: 32,
        VesselName: 'Tacoma',
        VesselPositionNum: 1,
        AnnotationIndexes: [],
        ...fields,
      })),
      ...pair,
    },
  ],
});

/** A Seattle – Bainbridge bulletin published at 12:00. */
export const createWireAlert = (fields = {}) => ({
  BulletinID: 501,
  AlertFullTitle: 'Sea/BI - Galley closed',
  RouteAlertText: null,
  BulletinText: null,
  PublishDate: formatWireTime('12:00'),
  AffectedRouteIDs: [5],
  AllRoutesFlag: false,
  ...fields,
});
