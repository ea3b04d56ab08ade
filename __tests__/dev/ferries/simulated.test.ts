import { readFileSync } from 'node:fs';

import {
  DIRECTIONS,
  headingBetween,
  metresBetween,
  minutesBetween,
  planningDates,
  RouteId,
  shiftDate,
  terminalById,
} from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';

import { NOW } from '../../../dev/fixtures/rows';
import { createSimulatedFerries } from '../../../dev/server/ferries';
import { pacificIso, serviceDate } from '../../../server/pacific';
import { ferryClient } from '../../support/ferries';

const TODAY = '2027-01-12';
const NIGHTS = [
  ['an ordinary night', '2027-01-12T22:00:00-08:00'],
  ['the night daylight saving starts', '2027-03-13T22:00:00-08:00'],
  ['the night daylight saving ends', '2027-11-06T22:00:00-07:00'],
];

const startClient = (start = NOW) => ferryClient(createSimulatedFerries(new Date(start)), start);
const fetchDay = async (client, date) =>
  (await Promise.all(RouteId.options.map((routeId) => client.timetable(routeId, date)))).flat();
const formatWallTime = (row) => pacificIso(row.scheduledDepart).slice(11, 16);
const formatDirectionId = (row) => `${row.departTerminalId}-${row.arriveTerminalId}`;

/** Calls `read` every `stepMin` for `hours` and returns the results. */
async function collectSamples({ clock }, { stepMin, hours }, read) {
  const samples = [];
  for (let minute = 0; minute < hours * 60; minute += stepMin) samples.push(await read(clock.advance(stepMin)));
  return samples;
}

const SHORE_EDGES = JSON.parse(readFileSync('assets/chart/layers/land.geojson', 'utf8'))
  .features.flatMap(({ geometry }) => geometry.coordinates)
  .flatMap((ring) => ring.slice(1).map(([x2, y2], index) => ({ x1: ring[index][0], y1: ring[index][1], x2, y2 })));

function isOnLand({ lat, lon }) {
  const crossesRay = ({ x1, y1, x2, y2 }) => y1 > lat !== y2 > lat && lon < x1 + ((lat - y1) * (x2 - x1)) / (y2 - y1);
  return SHORE_EDGES.filter(crossesRay).length % 2 === 1;
}

describe('timetable', () => {
  test('every direction has at least 18 sailings on every planning date', async () => {
    const client = await startClient();
    for (const date of planningDates(TODAY)) {
      const directionIds = (await fetchDay(client, date)).map(formatDirectionId);
      const counts = DIRECTIONS.map(({ id }) => directionIds.filter((each) => each === id).length);
      expect(Math.min(...counts)).toBeGreaterThanOrEqual(18);
    }
  });

  test('future sailings do not depend on the start time', async () => {
    const restart = addMinutes(NOW, 13);
    const fetchFuture = async (start) =>
      (await fetchDay(await startClient(start), TODAY)).filter((row) => row.scheduledDepart > restart);
    expect(await fetchFuture(restart)).toEqual(await fetchFuture(NOW));
  });

  test('a triangle departure is listed for both of its destinations', async () => {
    const rows = await (await startClient()).timetable('f-v-s', TODAY);
    expect(rows.filter((row) => row.departTerminalId === 22 && formatWallTime(row) === '12:10')).toMatchObject([
      { arriveTerminalId: 9, note: null },
      { arriveTerminalId: 20, note: expect.stringContaining('Via Fauntleroy'), crossingMin: 55 },
    ]);
  });

  test('one sailing a day takes no cars', async () => {
    const rows = await fetchDay(await startClient(), TODAY);
    expect(rows.filter((row) => !row.takesCars).map(formatWallTime)).toEqual(['23:35']);
  });
});

describe('vessels', () => {
  const STARTS = [
    ...Array.from({ length: 24 }, (_, index) => pacificIso(addMinutes(NOW, index * 61))),
    '2027-03-14T01:53:00-08:00',
    '2027-03-14T03:01:00-07:00',
    '2027-11-07T01:31:00-08:00',
  ];

  test.each(STARTS)('at start %s, a docked vessel on a covered route is 7 minutes late', async (start) => {
    const vessels = await (await startClient(start)).vessels();
    expect(vessels).toContainEqual(
      expect.objectContaining({ atDock: true, routeId: expect.any(String), scheduledDepart: addMinutes(start, -7) }),
    );
  });

  test('the fleet includes vessels on other routes, out of service and with a stale position', async () => {
    const vessels = await (await startClient()).vessels();
    expect({
      total: new Set(vessels.map(({ id }) => id)).size,
      otherRoutes: vessels.filter((vessel) => vessel.inService && !vessel.routeId).length,
      outOfService: vessels.filter((vessel) => !vessel.inService).length,
      stale: vessels.filter((vessel) => vessel.inService && minutesBetween(vessel.updatedAt, NOW) > 5).length,
    }).toEqual({ total: 21, otherRoutes: 7, outOfService: 4, stale: 1 });
  });

  test('moving and idle vessels are on water', async () => {
    const client = await startClient();
    const reports = (await collectSamples(client, { stepMin: 7, hours: 3 }, client.vessels)).flat();
    expect(reports.filter((vessel) => (vessel.speedKn > 0 || !vessel.inService) && isOnLand(vessel))).toEqual([]);
  });

  test('vessels move at their reported heading and speed', async () => {
    const client = await startClient();
    const moving = (await client.vessels()).filter((vessel) => vessel.speedKn > 3);
    client.clock.advance(2 / 60);
    const later = await client.vessels();

    expect(moving.length).toBeGreaterThan(3);
    for (const vessel of moving) {
      const next = later.find(({ id }) => id === vessel.id);
      const headingError = Math.abs(headingBetween(vessel, next) - vessel.headingDeg);
      expect(Math.min(headingError, 360 - headingError)).toBeLessThan(25);
      expect((metresBetween(vessel, next) * 1800) / 1852).toBeCloseTo(vessel.speedKn, 0);
    }
  });

  test.each(NIGHTS)('through %s, no vessel jumps', async (_, start) => {
    const client = await startClient(start);
    const [first, ...polls] = await collectSamples(client, { stepMin: 5, hours: 8 }, client.vessels);
    const distances = polls.flatMap((vessels, pollIndex) =>
      vessels.map((vessel, index) => metresBetween(vessel, (polls[pollIndex - 1] ?? first)[index])),
    );
    expect(Math.max(...distances)).toBeLessThan(2800);
  });

  test.each(NIGHTS)('through %s, every vessel on a covered route reports a timetabled sailing', async (_, start) => {
    const client = await startClient(start);
    const date = serviceDate(start);
    const rows = [...(await fetchDay(client, date)), ...(await fetchDay(client, shiftDate(date, 1)))];
    const keys = new Set(rows.map((row) => `${row.vesselId} ${row.departTerminalId} ${+row.scheduledDepart}`));
    const isTimetabled = (vessel) => keys.has(`${vessel.id} ${vessel.departingTerminalId} ${+vessel.scheduledDepart}`);

    const reports = (await collectSamples(client, { stepMin: 15, hours: 8 }, client.vessels)).flat();
    expect(reports.filter((vessel) => vessel.routeId && !isTimetabled(vessel))).toEqual([]);
  });

  test('docked vessels are at their berths', async () => {
    const docked = (await (await startClient()).vessels()).filter((vessel) => vessel.routeId && vessel.atDock);
    const distances = docked.map((vessel) => metresBetween(vessel, terminalById(vessel.departingTerminalId)));
    expect(distances).not.toEqual([]);
    expect(Math.max(...distances)).toBeLessThan(50);
  });
});

describe('space', () => {
  const fetchBainbridgeCounts = async (client) =>
    (await client.space()).filter((row) => row.arriveTerminalIds[0] === 3 && row.scheduledDepart > client.clock.now());

  test.each([NOW, '2027-01-13T02:40:00-08:00'])('at %s, a sailing loses 1 space a minute', async (start) => {
    const client = await startClient(start);
    const [before] = await fetchBainbridgeCounts(client);
    client.clock.advance(10);
    const [after] = await fetchBainbridgeCounts(client);
    expect(after.spacesLeft).toBe(before.spacesLeft - 10);
  });

  test('sailings after the next one are at capacity', async () => {
    const [, ...later] = await fetchBainbridgeCounts(await startClient());
    expect(new Set(later.map((row) => row.capacity - row.spacesLeft))).toEqual(new Set([0]));
  });

  test('only six terminals publish counts', async () => {
    const rows = await (await startClient()).space();
    expect(new Set(rows.map((row) => row.departTerminalId))).toEqual(new Set([3, 4, 7, 8, 12, 16]));
  });

  test('Point Defiance fills before departure', async () => {
    const rows = await (await startClient('2027-01-12T12:10:00-08:00')).space();
    expect(rows.find((row) => row.departTerminalId === 16).spacesLeft).toBe(0);
  });
});

describe('bulletins', () => {
  const fetchEffects = async (client) => (await client.bulletins()).flatMap(({ effects }) => effects);

  test.each(NIGHTS)('for a day from %s, a future sailing is always cancelled', async (_, start) => {
    const client = await startClient(start);
    const results = await collectSamples(client, { stepMin: 50, hours: 24 }, async (now) =>
      (await fetchEffects(client)).some((effect) => effect.kind === 'cancelled' && effect.scheduledDepart > now),
    );
    expect(results).not.toContain(false);
  });

  test('one vessel is reported behind schedule', async () => {
    const effects = await fetchEffects(await startClient());
    expect(effects.filter(({ kind }) => kind === 'behind')).toMatchObject([
      { boat: { name: 'Puyallup' }, minutes: 15 },
    ]);
  });
});

describe('history', () => {
  test('matches the positions that were reported', async () => {
    const client = await startClient();
    const { name, scheduledDepart, leftDock, eta } = (await client.vessels()).find((each) => each.routeId && each.eta);
    client.clock.advance(24 * 60);
    expect(await client.history(name, TODAY, TODAY)).toContainEqual(
      expect.objectContaining({ scheduledDepart, leftDock, eta }),
    );
  });

  test('delays are longer at the evening peak than at night', async () => {
    const rows = await (await startClient()).history('Tacoma', '2027-01-05', '2027-01-11');
    const listDelays = (hour) =>
      rows
        .filter((row) => formatWallTime(row).startsWith(hour))
        .map((row) => minutesBetween(row.scheduledDepart, row.leftDock));
    expect(rows).toHaveLength(7 * 32);
    expect(Math.min(...listDelays('17'))).toBeGreaterThan(Math.max(...listDelays('23')));
  });
});
