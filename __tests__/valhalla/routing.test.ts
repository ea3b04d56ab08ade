// This file runs in a Jest process of its own. Jest discards `retainedActors` (see openRouter.ts) between files, so
// another file in the same worker could be routed on this one's tiles.
import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { terminalById, TERMINALS } from '@dockward/core';

import { startOperator } from '../../dev/server/operator';
import { encodeOsmPbf } from '../../dev/server/roads/osmPbf';
import { createSampleRoads, MOTORWAY, TOWNS } from '../../dev/server/roads/sampleRoads';
import { registerTrafficRoutes } from '../../dev/server/traffic';
import { stoppedClock } from '../../dev/stoppedClock';
import { UsageError } from '../../server/command';
import { createDrive, createRoadDriveTimes } from '../../server/drive';
import { getRoadsDirectory, importRoads } from '../../server/drive/importRoads';
import { ignoreProgress } from '../../server/imports/progress';
import { createTrafficFeeds } from '../../server/operator/traffic';
import { closeAfterTest } from '../support/server';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const NIGHT = new Date('2027-01-12T00:30:00-08:00');
const [BAINBRIDGE, SEATTLE, EDMONDS, TAHLEQUAH, VASHON] = [3, 7, 8, 21, 22];
const NO_TRAFFIC = { fetchFlowReadings: async () => [], fetchCorridorTimes: async () => [] };
const SAMPLE_PBF = encodeOsmPbf(createSampleRoads());

const hasValhallaBinary = ['linux-x64', 'linux-arm64', 'darwin-arm64'].includes(`${process.platform}-${process.arch}`);
const describeWithValhalla = hasValhallaBinary ? describe : describe.skip;

function writeInputFile(content, name = 'roads.osm.pbf') {
  const path = join(createTemporaryDirectory(), name);
  writeFileSync(path, content);
  return path;
}

const encodeRoad = (points, options) =>
  encodeOsmPbf([{ points, tags: { highway: 'primary', maxspeed: '30' } }], options);
const POULSBO_PBF = encodeRoad([TOWNS.poulsbo, terminalById(BAINBRIDGE).entrance], { firstId: 100 });
const VASHON_PBF = encodeRoad([TOWNS.vashon, terminalById(VASHON).entrance]);

async function importFiles(paths, dataDir = createTemporaryDirectory()) {
  await importRoads(dataDir, paths, ignoreProgress);
  return dataDir;
}

async function startDriveTimes(dataDir, feeds = NO_TRAFFIC) {
  const driveTimes = createRoadDriveTimes(dataDir, feeds);
  async function runJobs() {
    for (const job of driveTimes.jobs) await Promise.allSettled([job.run(NIGHT)]);
  }
  await runJobs();
  return {
    runJobs,
    getStatuses: driveTimes.sources,
    getDriveTime: (origin, terminalId) => driveTimes.getDriveTime(origin, terminalId, NIGHT, NIGHT),
  };
}

test('without an import, refuses with not_imported and does not load Valhalla', async () => {
  const loadValhalla = jest.fn();
  jest.doMock('@valhallajs/valhallajs', loadValhalla);
  const { getDriveTime } = await startDriveTimes(createTemporaryDirectory());
  const result = await getDriveTime(TOWNS.poulsbo, BAINBRIDGE).catch((error) => error.code);
  jest.dontMock('@valhallajs/valhallajs');
  expect(result).toBe('not_imported');
  expect(loadValhalla).not.toHaveBeenCalled();
});

describeWithValhalla('on the sample roads', () => {
  let dataDir;
  let getDriveTime;
  beforeAll(async () => {
    dataDir = await importFiles([writeInputFile(SAMPLE_PBF)]);
    ({ getDriveTime } = await startDriveTimes(dataDir));
  });

  test('the roads are loaded before any job has run', async () => {
    const drive = await createDrive({ clock: stoppedClock(NIGHT) }, createRoadDriveTimes(dataDir, NO_TRAFFIC));
    expect(drive.sources().roads.healthy).toBe(true);
  });

  test('16 km of 60 km/h street takes 16 minutes plus 10%', async () => {
    expect(await getDriveTime(TOWNS.poulsbo, BAINBRIDGE)).toMatchObject({ distanceKm: 16.1, minutes: 17.7 });
  });

  test.each(TERMINALS)('reaches $name, whose nearest way is a ferry', async ({ id }) => {
    const origin = [VASHON, TAHLEQUAH].includes(id) ? TOWNS.vashon : TOWNS.tacoma;
    expect((await getDriveTime(origin, id)).minutes).toBeGreaterThan(5);
  });

  test.each(TERMINALS)('an origin at the entrance of $name is under a minute away', async ({ id, entrance }) => {
    expect((await getDriveTime(entrance, id)).minutes).toBeLessThan(1);
  });

  test('an origin beside a motorway starts on the nearest street', async () => {
    const besideMotorway = { lat: TOWNS.everett.lat - 0.005, lon: MOTORWAY.lon - 0.001 };
    const { distanceKm: fromInterchangeKm } = await getDriveTime(TOWNS.everett, SEATTLE);
    expect((await getDriveTime(besideMotorway, SEATTLE)).distanceKm).toBeGreaterThan(fromInterchangeKm);
  });

  test('an origin with no street nearby starts on the motorway', async () => {
    const driveTime = await getDriveTime({ lat: 47.7, lon: MOTORWAY.lon - 0.001 }, SEATTLE);
    expect(driveTime.distanceKm).toBeCloseTo(12.5, 0);
  });

  test('drives round the Sound instead of taking a ferry', async () => {
    const driveTime = await getDriveTime(terminalById(SEATTLE).entrance, BAINBRIDGE);
    expect(driveTime.distanceKm).toBeGreaterThan(120);
    expect(driveTime.farSide).toBe(true);
  });

  test.each([
    ['no_road_route', 'an island terminal from the mainland', TOWNS.tacoma, VASHON],
    ['no_road_route', 'a mainland terminal from an island', TOWNS.vashon, SEATTLE],
    ['no_road_nearby', 'an origin aboard a ferry', { lat: 47.612, lon: -122.425 }, SEATTLE],
    ['no_road_nearby', 'an origin beyond the imported roads', { lat: 47.66, lon: -117.43 }, SEATTLE],
    ['outside_region', 'an origin in New York', { lat: 40.7, lon: -74 }, SEATTLE],
  ])('refuses with %s for %s', async (code, _description, origin, terminalId) => {
    await expect(getDriveTime(origin, terminalId)).rejects.toMatchObject({ code });
  });

  describe('with the traffic stand-in', () => {
    async function startWithTraffic(faultPath, fault) {
      const operator = closeAfterTest(await startOperator(stoppedClock(NIGHT), [registerTrafficRoutes]));
      if (fault) operator.setFault(faultPath, fault);
      const timeoutMs = fault === 'hang' ? 50 : undefined;
      return startDriveTimes(dataDir, createTrafficFeeds({ ...operator.settings, timeoutMs }));
    }

    async function getDelayMin(driveTimes, origin, terminalId) {
      const liveDrive = await driveTimes.getDriveTime(origin, terminalId);
      return liveDrive.minutes - (await getDriveTime(origin, terminalId)).minutes;
    }

    test('a 25-minute corridor that takes 40 adds 15 minutes', async () => {
      expect(await getDelayMin(await startWithTraffic(), TOWNS.everett, SEATTLE)).toBeCloseTo(15, 0);
    });

    test('southbound congestion does not delay a northbound drive', async () => {
      expect(await getDelayMin(await startWithTraffic(), TOWNS.tacoma, EDMONDS)).toBeCloseTo(0, 0);
    });

    test('flow readings still apply when the travel time feed fails', async () => {
      const driveTimes = await startWithTraffic('TravelTimes', 'fail');
      expect(await getDelayMin(driveTimes, TOWNS.everett, SEATTLE)).toBeCloseTo(9.5, 0);
    });

    test.each(['hang', 'fail', 'html', 'empty', 'nonsense'])(
      'feeds with the fault "%s" degrade to typical',
      async (fault) => {
        const driveTimes = await startWithTraffic('/Traffic/', fault);
        expect((await driveTimes.getDriveTime(TOWNS.everett, SEATTLE)).traffic).toBe('typical');
        expect(driveTimes.getStatuses()).toMatchObject({
          roads: { healthy: true },
          trafficFlow: { healthy: false },
          travelTimes: { healthy: false },
        });
      },
    );
  });
});

describeWithValhalla('importRoads', () => {
  test('a running server switches to a new import', async () => {
    const dataDir = await importFiles([writeInputFile(POULSBO_PBF)]);
    const { runJobs, getDriveTime } = await startDriveTimes(dataDir);
    expect((await getDriveTime(TOWNS.poulsbo, BAINBRIDGE)).minutes).toBe(35.5);
    await importFiles([writeInputFile(SAMPLE_PBF)], dataDir);
    await runJobs();
    expect((await getDriveTime(TOWNS.poulsbo, BAINBRIDGE)).minutes).toBe(17.7);
  });

  describe('after importing two files with unusual names', () => {
    let dataDir;
    beforeAll(async () => {
      dataDir = await importFiles([
        writeInputFile(POULSBO_PBF, 'download (1)'),
        writeInputFile(VASHON_PBF, 'VASHON.PBF'),
      ]);
    });

    test.each([
      [BAINBRIDGE, TOWNS.poulsbo],
      [VASHON, TOWNS.vashon],
    ])('routes to terminal %d', async (terminalId, origin) => {
      const { getDriveTime } = await startDriveTimes(dataDir);
      expect((await getDriveTime(origin, terminalId)).distanceKm).toBeGreaterThan(5);
    });

    test('refuses a terminal beyond the imported roads with not_imported', async () => {
      const { getDriveTime } = await startDriveTimes(dataDir);
      await expect(getDriveTime(TOWNS.poulsbo, SEATTLE)).rejects.toMatchObject({ code: 'not_imported' });
    });

    test('a failed import leaves those roads whole', async () => {
      const listFiles = () => readdirSync(getRoadsDirectory(dataDir), { recursive: true });
      const expectedFiles = listFiles();
      await expect(importFiles([writeInputFile('<html>')], dataDir)).rejects.toThrow(UsageError);
      expect(listFiles()).toEqual(expectedFiles);
      const { getDriveTime } = await startDriveTimes(dataDir);
      expect((await getDriveTime(TOWNS.poulsbo, BAINBRIDGE)).minutes).toBe(35.5);
    });
  });

  test.each([
    ['not a valid OpenStreetMap PBF file', '<html>404 Not Found</html>'],
    ['the file is truncated', SAMPLE_PBF.subarray(0, -20)],
    ['the file is not sorted by id', encodeOsmPbf(createSampleRoads(), { sorted: false })],
    ['the file contains no roads', encodeOsmPbf([{ points: [TOWNS.gorst, TOWNS.poulsbo], tags: { power: 'line' } }])],
    [
      'no road reaches a terminal',
      encodeRoad([
        { lat: 45.5, lon: -122.6 },
        { lat: 45.6, lon: -122.6 },
      ]),
    ],
  ])('names the file and the cause: %s', async (cause, content) => {
    const path = writeInputFile(content);
    await expect(importFiles([path])).rejects.toThrow(`${path}: ${cause}`);
  });

  test('names the bad file among several', async () => {
    const badPath = writeInputFile('<html>404 Not Found</html>');
    await expect(importFiles([writeInputFile(SAMPLE_PBF), badPath])).rejects.toEqual(
      new UsageError(`${badPath}: not a valid OpenStreetMap PBF file.`),
    );
  });

  test('refuses files that overlap', async () => {
    const paths = [writeInputFile(SAMPLE_PBF), writeInputFile(SAMPLE_PBF)];
    await expect(importFiles(paths)).rejects.toThrow(`${paths.join(', ')}: the files overlap`);
  });

  test('the command prints its progress and needs no database', () => {
    const inputPath = writeInputFile(POULSBO_PBF);
    const { status, stdout } = spawnSync(process.execPath, ['--import', 'tsx', 'server/drive/import.ts', inputPath], {
      env: { PATH: process.env.PATH, DATA_DIR: createTemporaryDirectory() },
      encoding: 'utf8',
    });
    expect(stdout).toMatch(/Reading ways.*Validating tiles.*1 of 10 terminals.*No drive times to: Seattle, /s);
    expect(status).toBe(0);
  });
});
