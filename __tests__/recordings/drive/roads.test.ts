import { metresBetween, terminalById, TERMINALS } from '@dockward/core';

import { createRoadDriveTimes } from '../../../server/drive';
import { createTimeline, estimateDriveTime } from '../../../server/drive/estimate';
import { getRoadsDirectory, importRoads } from '../../../server/drive/importRoads';
import { createRoadNetwork } from '../../../server/drive/roadNetwork';
import { resolveHeadings } from '../../../server/drive/traffic/sensors';
import { createTrafficSnapshot } from '../../../server/drive/traffic/snapshot';
import { openRouter } from '../../../server/drive/valhalla/openRouter';
import { findCurrentVersion } from '../../../server/imports/dataset';
import { ignoreProgress } from '../../../server/imports/progress';
import { parseCorridorTimes, parseFlowReadings } from '../../../server/operator/traffic';
import { recordedJson, recording } from '../../support/recordings';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const ORIGINS = {
  Bellevue: { lat: 47.6101, lon: -122.2015 },
  Everett: { lat: 47.979, lon: -122.2021 },
  GigHarbor: { lat: 47.3293, lon: -122.5801 },
  Northgate: { lat: 47.7086, lon: -122.3232 },
  PikePlace: { lat: 47.6097, lon: -122.3422 },
  Poulsbo: { lat: 47.7359, lon: -122.6465 },
  SeaTac: { lat: 47.4436, lon: -122.2961 },
  Silverdale: { lat: 47.6445, lon: -122.6949 },
  Tacoma: { lat: 47.2529, lon: -122.4443 },
  Vashon: { lat: 47.4473, lon: -122.4599 },
};
const PEAK_MOMENTS = ['2025-11-04T1528', '2025-11-04T1602'];

const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

function readTraffic(moment) {
  return {
    now: new Date(moment.replace(/(\d\d)$/, ':$1:00-08:00')),
    readings: parseFlowReadings(recordedJson('operator', moment, 'trafficflow.json')),
    corridors: parseCorridorTimes(recordedJson('operator', moment, 'traveltimes.json')),
  };
}

async function importNetwork(name) {
  const dataDir = createTemporaryDirectory();
  await importRoads(dataDir, [recording('roads', `${name}.osm.pbf`)], ignoreProgress);
  const router = await openRouter((await findCurrentVersion(getRoadsDirectory(dataDir))).directory);
  return {
    router,
    findPath: (origin, terminalId) => router.findStreetPath(origin, terminalById(terminalId).entrance),
    async getDriveTime(origin, terminalId, moment = '2025-11-04T1602') {
      const { now, readings, corridors } = readTraffic(moment);
      const feeds = { fetchFlowReadings: async () => readings, fetchCorridorTimes: async () => corridors };
      const driveTimes = createRoadDriveTimes(dataDir, feeds);
      for (const job of driveTimes.jobs) await job.run(now);
      return driveTimes.getDriveTime(origin, terminalId, now, now);
    },
  };
}

describe('psrc-arterials-derived', () => {
  let roads;
  beforeAll(async () => {
    roads = await importNetwork('psrc-arterials-derived');
  });

  test.each([
    ['Poulsbo', 3, 19],
    ['Silverdale', 4, 15],
    ['Everett', 8, 22],
    ['Poulsbo', 12, 16],
    ['SeaTac', 9, 15],
    ['Vashon', 22, 7],
    ['GigHarbor', 20, 25],
    ['Tacoma', 16, 9],
    ['Bellevue', 7, 12],
    ['Bellevue', 3, 113],
  ])('%s to terminal %d takes %d minutes at free flow', async (origin, terminalId, expectedMin) => {
    expect(sumField(await roads.findPath(ORIGINS[origin], terminalId), 'freeFlowMin')).toBeCloseTo(expectedMin, 0);
  });

  test.each(TERMINALS)('a route ends within 50 m of the entrance of $name', async ({ id, entrance }) => {
    const path = await roads.findPath([21, 22].includes(id) ? ORIGINS.Vashon : ORIGINS.Tacoma, id);
    expect(metresBetween(path.at(-1).shape.at(-1), entrance)).toBeLessThan(50);
  });

  test.each([
    [7, 3],
    [7, 4],
    [8, 12],
    [9, 20],
    [3, 7],
    [4, 7],
    [12, 8],
    [20, 9],
  ])('terminal %d to terminal %d goes round the Sound, not by ferry', async (fromId, toId) => {
    const driveTime = await roads.getDriveTime(terminalById(fromId).entrance, toId);
    expect(driveTime.distanceKm).toBeGreaterThan(80);
    expect(driveTime.farSide).toBe(true);
  });

  test('Tacoma has no road to Vashon', async () => {
    await expect(roads.getDriveTime(ORIGINS.Tacoma, 22)).rejects.toMatchObject({ code: 'no_road_route' });
  });

  test('Poulsbo to Bainbridge has no sensors and takes the peak factor', async () => {
    const driveTime = await roads.getDriveTime(ORIGINS.Poulsbo, 3);
    expect(driveTime).toMatchObject({ traffic: 'typical', minutes: expect.closeTo(24, 0) });
  });

  describe.each(PEAK_MOMENTS)('against the corridor times of %s', (moment) => {
    const { now, readings, corridors } = readTraffic(moment);
    const routedCorridors = [];
    beforeAll(async () => {
      const network = await createRoadNetwork(roads.router);
      for (const corridor of corridors) {
        const route = await network.getCorridorRoute(corridor);
        if (route) routedCorridors.push({ ...corridor, route });
      }
    });

    /** The mean absolute error over that of free flow. `selectCorridors` picks the corridor times that are known. */
    function computeErrorRatio(selectCorridors) {
      const orientedReadings = resolveHeadings(readings);
      const errors = routedCorridors.map((corridor) => {
        const snapshot = createTrafficSnapshot(orientedReadings, selectCorridors(corridor), now);
        const { minutes } = estimateDriveTime(corridor.route, snapshot, createTimeline(now, now));
        return {
          live: Math.abs(minutes - corridor.currentMin),
          freeFlow: Math.abs(corridor.route.freeFlowMin - corridor.currentMin),
        };
      });
      return sumField(errors, 'live') / sumField(errors, 'freeFlow');
    }

    test('at least 40 corridors match the network', () => {
      expect(routedCorridors.length).toBeGreaterThanOrEqual(40);
    });

    test('flow readings alone have at most half the error of free flow', () => {
      expect(computeErrorRatio(() => [])).toBeLessThanOrEqual(0.5);
    });

    test('the other corridors lower the error on a held-out one', () => {
      const selectOthers = (heldOut) => routedCorridors.filter((corridor) => corridor !== heldOut);
      expect(computeErrorRatio(selectOthers)).toBeLessThan(computeErrorRatio(() => []));
    });
  });
});

describe('seattle-drivable-2026-07', () => {
  let roads;
  beforeAll(async () => {
    roads = await importNetwork('seattle-drivable-2026-07');
  });

  test.each([7, 9])('a route ends within 50 m of the entrance of terminal %d', async (terminalId) => {
    const path = await roads.findPath(ORIGINS.Northgate, terminalId);
    expect(metresBetween(path.at(-1).shape.at(-1), terminalById(terminalId).entrance)).toBeLessThan(50);
  });

  test('an origin across the Sound does not snap to the city', async () => {
    await expect(roads.getDriveTime(ORIGINS.Poulsbo, 7)).rejects.toMatchObject({ code: 'no_road_nearby' });
  });

  test.each([...PEAK_MOMENTS, '2025-11-08T0031', '2025-11-15T0945'])(
    'the readings of %s cover most of a drive down I-5',
    async (moment) => {
      expect((await roads.getDriveTime(ORIGINS.Northgate, 7, moment)).liveShare).toBeGreaterThan(0.6);
    },
  );
});

describe('seattle-downtown-2020', () => {
  let roads;
  beforeAll(async () => {
    roads = await importNetwork('seattle-downtown-2020');
  });

  test.each([
    ['Pike Place', ORIGINS.PikePlace],
    ['the berth, which lies on the ferry ways', terminalById(7)],
  ])('a route from %s stays on land', async (_description, origin) => {
    const longitudes = (await roads.findPath(origin, 7)).flatMap((edge) => edge.shape.map((point) => point.lon));
    expect(Math.min(...longitudes)).toBeGreaterThan(-122.345);
  });
});
