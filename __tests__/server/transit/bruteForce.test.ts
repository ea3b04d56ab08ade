import { epochMs, minutesBetween } from '@dockward/core';

import { createSeededRandom } from '../../../dev/random';
import { importTables } from '../../../dev/server/transit';
import { generateFeed, pickLandPoint } from '../../../dev/server/transit/generatedFeed';
import { pacificTime } from '../../../server/pacific';
import { createJourneyPlanner } from '../../../server/transit/planner';
import { matchTripUpdates } from '../../../server/transit/realtime/tripUpdates';
import { listFeeds } from '../../../server/transit/timetable';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { readPublishedTimetable } from '../../support/transit';
import { createFrontComparer } from '../../support/transitBruteForce';

const SEATTLE = 7;
const AREA = { south: 47.55, north: 47.67, west: -122.39, east: -122.28 };
const QUERY_COUNT = 40;

let timetable;

beforeAll(async () => {
  const dataDir = createTemporaryDirectory();
  const options = {
    connectionCount: 12_000,
    tripsPerRoute: 50,
    area: AREA,
    serviceHours: [0, 27],
    services: ['1111111', '1111111', '1111100', '0000011'],
  };
  await importTables(
    dataDir,
    ['north', 'south'].map((seed) => generateFeed({ seed, ...options })),
  );
  timetable = await readPublishedTimetable(dataDir);
});

function createQueries(date) {
  const random = createSeededRandom(date);
  return Array.from({ length: QUERY_COUNT }, () => [
    pickLandPoint(random, AREA),
    SEATTLE,
    pacificTime(date, Math.floor(random() * 1440)),
  ]);
}

function expectAgreement(results) {
  for (const { actual, expected } of results) expect(actual).toEqual(expected);
  expect(results.filter(({ expected }) => expected.length > 0).length).toBeGreaterThan(QUERY_COUNT / 2);
}

test.each(['2027-01-12', '2027-01-16', '2027-03-14', '2027-11-07'])(
  'the scan agrees with exhaustive search on %s',
  (date) => {
    const compareFronts = createFrontComparer(timetable);
    expectAgreement(createQueries(date).map((query) => compareFronts(...query)));
  },
);

test('the scan agrees with exhaustive search under early, late, skipped and cancelled trips', () => {
  const random = createSeededRandom('updates');
  const createUpdate = (trip) => ({
    trip: { tripId: trip.id, startDate: '20270112', scheduleRelationship: random() < 0.1 ? 3 : 0 },
    stopTimeUpdate: [0, 3, 6].map((stopSequence) => ({
      stopSequence,
      departure: { delay: Math.floor(random() * 1500) - 700 },
      scheduleRelationship: random() < 0.2 ? 1 : 0,
    })),
  });
  const noon = pacificTime('2027-01-12', 720);
  const updates = listFeeds(timetable.sources).map((feed) => [
    feed,
    matchTripUpdates(feed, feed.trips.map(createUpdate), noon),
  ]);
  const compareFronts = createFrontComparer(timetable, new Map(updates));
  expectAgreement(createQueries('2027-01-12').map((query) => compareFronts(...query)));
});

describe('on random queries', () => {
  let plans;

  beforeAll(() => {
    const planner = createJourneyPlanner(timetable);
    const queries = ['2027-01-13', '2027-01-14', '2027-01-17'].flatMap(createQueries);
    plans = queries.map((query) => ({ arriveBy: query[2], ...planner.planJourneys(...query) }));
    expect(plans.flatMap(({ options }) => options).length).toBeGreaterThan(queries.length);
  });

  test('every option arrives by the deadline', () => {
    expect(
      plans.flatMap(({ options, arriveBy }) => options.filter(({ arriveAt }) => new Date(arriveAt) > arriveBy)),
    ).toEqual([]);
  });

  test('each leg starts where the last ended, with two minutes before a ride', () => {
    for (const { departAt, arriveAt, legs } of plans.flatMap(({ options }) => options)) {
      legs.forEach((leg, index) => {
        const previous = legs[index - 1] ?? { to: leg.from, arriveAt: departAt };
        expect(leg.from).toBe(previous.to);
        expect(minutesBetween(previous.arriveAt, leg.departAt)).toBeGreaterThanOrEqual(leg.mode === 'walk' ? 0 : 2);
      });
      expect(legs.at(-1).arriveAt).toBe(arriveAt);
    }
  });

  test('no option is dominated in departure, arrival and ride count', () => {
    const countRides = ({ legs }) => legs.filter(({ mode }) => mode !== 'walk').length;
    const isDominantOver = (a, b) =>
      a !== b &&
      epochMs(a.departAt) >= epochMs(b.departAt) &&
      epochMs(a.arriveAt) <= epochMs(b.arriveAt) &&
      countRides(a) <= countRides(b);
    expect(plans.flatMap(({ options }) => options.filter((b) => options.some((a) => isDominantOver(a, b))))).toEqual(
      [],
    );
  });
});
