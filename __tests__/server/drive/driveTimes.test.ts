import { DriveTime, driveMinutes, OUTLOOK_STEPS, Refusal } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { createRange } from '../../../dev/server/roads/sampleRoads';
import { createDriveTimes } from '../../../server/drive/driveTimes';
import { createRoadNetwork } from '../../../server/drive/roadNetwork';

const SEATTLE = 7;
const NIGHT = new Date('2027-01-12T00:30:00-08:00');
const NOON = new Date('2027-01-12T12:00:00-08:00');
const PEAK = new Date('2027-01-12T16:00:00-08:00');

const START = { lat: 47.69, lon: -122.32, headingDeg: 180 };
const END = { lat: 47.6, lon: -122.32, headingDeg: 180 };
/** 6 miles at 60 mph: 9 minutes in moderate traffic, 14.4 in heavy and 36 in stop and go. */
const HIGHWAY = { shape: [START, END], lengthKm: 9.656064, freeFlowMin: 6, roadClass: 'motorway', routeNumbers: [5] };
const STREET = { ...HIGHWAY, freeFlowMin: 10, roadClass: 'street' };

function createReadings(level, measuredAt = NIGHT) {
  return createRange(END.lat, START.lat, 0.006).map((lat, milepost) => {
    return { ...START, lat, milepost, routeNumber: 5, level, measuredAt };
  });
}

function createCorridor(fields) {
  return { start: START, end: END, distanceKm: HIGHWAY.lengthKm, currentMin: 20, measuredAt: NIGHT, ...fields };
}

async function startDriveTimes({ path = [HIGHWAY], readings = [], corridors = [], now = NIGHT } = {}) {
  const router = {
    findStreetPath: jest.fn(async () => path),
    findHighwayPath: jest.fn(async () => [HIGHWAY]),
    hasStreetNear: async () => true,
  };
  const feeds = {
    fetchFlowReadings: jest.fn(async () => readings),
    fetchCorridorTimes: jest.fn(async () => corridors),
  };
  const network = await createRoadNetwork(router);
  const driveTimes = createDriveTimes({ getData: () => network, reloadJob: { run: async () => undefined } }, feeds);

  async function runJobs(time = now) {
    for (const job of driveTimes.jobs) await Promise.allSettled([job.run(time)]);
  }
  function getDriveTime({ origin = START, terminalId = SEATTLE, time = now, at = time } = {}) {
    return driveTimes.getDriveTime(origin, terminalId, at, time);
  }
  await runJobs();
  return { router, feeds, runJobs, getDriveTime };
}

const estimateOnce = async (scenario, request) => (await startDriveTimes(scenario)).getDriveTime(request);

describe('typical traffic', () => {
  test('a route without readings is typical', async () => {
    expect(await estimateOnce()).toMatchObject({ minutes: 6, traffic: 'typical', liveShare: 0, liveUntil: null });
  });

  test('the departure time, not the current time, selects the factor', async () => {
    expect((await estimateOnce({}, { at: PEAK })).minutes).toBe(10.2);
  });

  test('the outlook gives a later sailing the traffic of its own hour', async () => {
    expect(driveMinutes(await estimateOnce({ path: [STREET] }), addMinutes(PEAK, 45), NIGHT)).toBe(15);
  });

  test('a long drive takes the traffic of its midpoint', async () => {
    const path = [{ ...HIGHWAY, freeFlowMin: 120 }];
    expect((await estimateOnce({ path }, { at: addMinutes(PEAK, -60) })).minutes).toBe(204);
  });

  test('the distance from the origin to the first street counts', async () => {
    const origin = { lat: START.lat + 0.009, lon: START.lon };
    expect(await estimateOnce({}, { origin })).toMatchObject({ minutes: 9.3, distanceKm: 10.7 });
  });
});

describe('flow readings', () => {
  test.each([
    ['wideOpen', 6],
    ['moderate', 9],
    ['heavy', 14.4],
    ['stopAndGo', 36],
  ])('%s traffic takes %d minutes', async (level, minutes) => {
    const driveTime = await estimateOnce({ readings: createReadings(level) });
    expect(driveTime).toMatchObject({ minutes, traffic: 'live', liveShare: 1 });
  });

  test('a clear highway at the peak is faster than typical', async () => {
    expect((await estimateOnce({ readings: createReadings('wideOpen', PEAK), now: PEAK })).minutes).toBe(6);
  });

  test('a clear highway at noon does not hide the peak', async () => {
    const driveTime = await estimateOnce({ readings: createReadings('wideOpen', NOON), now: NOON }, { at: PEAK });
    expect(driveTime).toMatchObject({ minutes: 10.2, traffic: 'typical' });
  });

  test('a delay fades for departures from 30 to 90 minutes ahead', async () => {
    const { outlook, liveUntil } = await estimateOnce({ readings: createReadings('stopAndGo') });
    expect(outlook.slice(0, 8)).toEqual([36, 36, 36, 28.5, 21, 13.5, 6, 6]);
    expect(liveUntil).toBe('2027-01-12T02:00:00-08:00');
  });

  test('readings do not apply to a street beside the highway', async () => {
    const driveTime = await estimateOnce({ path: [HIGHWAY, STREET], readings: createReadings('stopAndGo') });
    expect(driveTime).toMatchObject({ minutes: 36 + 11, liveShare: 0.5 });
  });

  test('a route with readings on under a tenth of its length is labelled typical', async () => {
    const path = [HIGHWAY, { ...STREET, lengthKm: 100 }];
    const driveTime = await estimateOnce({ path, readings: createReadings('stopAndGo') });
    expect(driveTime).toMatchObject({ minutes: 36 + 11, traffic: 'typical', liveUntil: null });
  });

  test('a station without a reading gives way to its neighbours', async () => {
    const readings = createReadings('heavy').map((reading, index) =>
      index % 2 ? { ...reading, level: null } : reading,
    );
    expect((await estimateOnce({ readings })).minutes).toBe(14.4);
  });

  test.each([-11, 11])('a reading dated %d minutes from now is ignored', async (offsetMin) => {
    const readings = createReadings('stopAndGo', addMinutes(NIGHT, offsetMin));
    expect(await estimateOnce({ readings })).toMatchObject({ minutes: 6, traffic: 'typical' });
  });

  test('readings outlast a failed poll until they are 10 minutes old', async () => {
    const { feeds, runJobs, getDriveTime } = await startDriveTimes({ readings: createReadings('heavy') });
    feeds.fetchFlowReadings.mockRejectedValue(new Error('timeout'));
    await runJobs(addMinutes(NIGHT, 9));
    expect((await getDriveTime({ time: addMinutes(NIGHT, 9) })).traffic).toBe('live');
    expect((await getDriveTime({ time: addMinutes(NIGHT, 11) })).traffic).toBe('typical');
  });
});

describe('corridor times', () => {
  test('a corridor covers a highway without sensors', async () => {
    expect(await estimateOnce({ corridors: [createCorridor()] })).toMatchObject({ minutes: 20, traffic: 'live' });
  });

  test.each(['moderate', 'stopAndGo'])('a corridor time overrides the estimate from %s readings', async (level) => {
    expect((await estimateOnce({ corridors: [createCorridor()], readings: createReadings(level) })).minutes).toBe(20);
  });

  test.each([
    ['a stale time', { measuredAt: addMinutes(NIGHT, -11) }],
    ['an implausible time', { currentMin: 999 }],
    ['a length that the routed path does not have', { distanceKm: 12 }],
  ])('a corridor with %s is ignored', async (_description, fields) => {
    expect(await estimateOnce({ corridors: [createCorridor(fields)] })).toMatchObject({ minutes: 6, liveShare: 0 });
  });

  test('a corridor outside the imported roads does not affect the others', async () => {
    const { router, feeds, runJobs, getDriveTime } = await startDriveTimes();
    router.findHighwayPath.mockRejectedValueOnce(new Refusal('no_road_nearby', ''));
    feeds.fetchCorridorTimes.mockResolvedValue([createCorridor({ start: { ...START, lat: 46 } }), createCorridor()]);
    await runJobs();
    expect((await getDriveTime()).minutes).toBe(20);
  });
});

describe('trafficOutage', () => {
  const EXPIRED = addMinutes(NIGHT, -11);

  test.each([
    [false, 'both feeds are current', {}],
    [false, 'no corridor lies on the imported roads', { corridors: [createCorridor({ distanceKm: 12 })] }],
    [true, 'the flow readings have expired', { readings: createReadings('heavy', EXPIRED) }],
    [true, 'the corridor times have expired', { corridors: [createCorridor({ measuredAt: EXPIRED })] }],
    [true, 'nothing has been fetched', { readings: [], corridors: [] }],
  ])('is %s when %s', async (expected, _description, feeds) => {
    const driveTime = await estimateOnce({
      readings: createReadings('heavy'),
      corridors: [createCorridor()],
      ...feeds,
    });
    expect(driveTime.trafficOutage).toBe(expected);
  });
});

describe('route cache', () => {
  test('origins that round to the same point share one search', async () => {
    const { router, getDriveTime } = await startDriveTimes();
    await getDriveTime({ origin: { lat: 47.6901, lon: -122.3204 } });
    await getDriveTime({ origin: { lat: 47.6897, lon: -122.3198 } });
    expect(router.findStreetPath.mock.calls).toEqual([[{ lat: 47.69, lon: -122.32 }, expect.anything()]]);
  });

  test('each terminal has its own search', async () => {
    const { router, getDriveTime } = await startDriveTimes();
    for (const terminalId of [7, 9]) await getDriveTime({ terminalId });
    expect(router.findStreetPath).toHaveBeenCalledTimes(2);
  });

  test('concurrent identical requests share one search', async () => {
    const { router, getDriveTime } = await startDriveTimes();
    await Promise.all([getDriveTime(), getDriveTime(), getDriveTime()]);
    expect(router.findStreetPath).toHaveBeenCalledTimes(1);
  });

  test('new traffic changes the time without a new search', async () => {
    const { router, feeds, runJobs, getDriveTime } = await startDriveTimes();
    await getDriveTime();
    feeds.fetchFlowReadings.mockResolvedValue(createReadings('heavy'));
    await runJobs();
    expect((await getDriveTime()).minutes).toBe(14.4);
    expect(router.findStreetPath).toHaveBeenCalledTimes(1);
  });

  test('a refusal is cached', async () => {
    const { router, getDriveTime } = await startDriveTimes();
    router.findStreetPath.mockRejectedValueOnce(new Refusal('no_road_route', 'No road.'));
    await expect(getDriveTime()).rejects.toThrow('No road.');
    await expect(getDriveTime()).rejects.toThrow('No road.');
  });

  test('any other error is not cached', async () => {
    const { router, getDriveTime } = await startDriveTimes();
    router.findStreetPath.mockRejectedValueOnce(new Error('out of memory'));
    await expect(getDriveTime()).rejects.toThrow('out of memory');
    expect((await getDriveTime()).minutes).toBe(6);
  });
});

test('a request never calls the traffic feeds', async () => {
  const { feeds, getDriveTime } = await startDriveTimes();
  await getDriveTime({ time: PEAK });
  expect(feeds.fetchFlowReadings).toHaveBeenCalledTimes(1);
  expect(feeds.fetchCorridorTimes).toHaveBeenCalledTimes(1);
});

test('under any traffic, every step of the outlook is at least the free-flow time', async () => {
  const level = fc.constantFrom(null, 'wideOpen', 'moderate', 'heavy', 'stopAndGo');
  const minuteOfWeek = fc.nat(7 * 24 * 60);
  await fc.assert(
    fc.asyncProperty(level, fc.integer({ min: 1, max: 200 }), minuteOfWeek, async (flowLevel, currentMin, minute) => {
      const now = addMinutes(NIGHT, minute);
      const corridors = [createCorridor({ currentMin, measuredAt: now })];
      const { outlook } = DriveTime.parse(
        await estimateOnce({ readings: createReadings(flowLevel, now), corridors, now }),
      );
      expect(outlook.filter((minutes) => minutes >= HIGHWAY.freeFlowMin)).toHaveLength(OUTLOOK_STEPS);
    }),
    { numRuns: 50 },
  );
});
