import { fork } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { minutesBetween, STALE_AFTER_MIN } from '@dockward/core';

import { FAULT_KINDS, FAULT_STEPS, FAULTS, STEP_MIN, WINDOW_STEPS } from './faultSchedule';
import { findSensitiveLines } from './rider';
import { serviceDate } from '../../../server/pacific';

const SIMULATION_TIMEOUT_MS = 600_000;
/** Includes about 4 MB for the first forecast model, which is trained during the day. */
const MAX_HEAP_GROWTH_MB = 12;
const DATABASE_ENDPOINTS = ['health', 'places', 'reminders'];

const PERIODS = {
  'a whole service day, through the night that clocks go back': [
    '2027-11-06T02:30:00-07:00',
    '2027-11-07T04:00:00-08:00',
  ],
  'the night that clocks go forward': ['2027-03-13T22:30:00-08:00', '2027-03-14T06:00:00-07:00'],
};

async function runSimulation(period) {
  const child = fork(require.resolve('./simulation.ts'), period, {
    execArgv: ['--expose-gc', '--import', 'tsx'],
    silent: true,
  });
  let trace;
  child.on('message', (message) => (trace = message));
  const [log, errorOutput, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (exitCode !== 0) throw new Error(`The simulation exited with code ${exitCode}: ${errorOutput}`);
  return { ...trace, log: log + errorOutput };
}

/** Growth after warm-up. The highest sample is left out, since it can include the rows of a training in progress. */
function getHeapGrowth([, warmMegabytes, ...laterMegabytes]) {
  return laterMegabytes.toSorted((a, b) => a - b).at(-2) - warmMegabytes;
}

test.each([
  ['ignores one peak', [50, 60, 61, 95, 62], 2],
  ['shows a steady leak', [50, 60, 70, 80, 90], 20],
])('the heap growth %s', (_description, samples, expected) => {
  expect(getHeapGrowth(samples)).toBe(expected);
});

test('the fault schedule fits in the 25-hour service day', () => {
  expect(FAULTS.length * WINDOW_STEPS * STEP_MIN).toBeLessThanOrEqual(25 * 60);
});

describe.each(Object.entries(PERIODS))('%s', (_description, period) => {
  let trace;
  beforeAll(async () => {
    trace = await runSimulation(period);
  }, SIMULATION_TIMEOUT_MS);

  /** The last step of each fault of `source`. */
  function listFaultEnds(source) {
    const steps = trace.steps.filter(
      (step, index) => step.fault?.source === source && (index + 1) % WINDOW_STEPS === 0,
    );
    expect(steps).not.toHaveLength(0);
    return steps;
  }

  function listLeaveSteps({ sailingId }) {
    return trace.steps.flatMap((step) =>
      step.pushes.filter((push) => push.sailingId === sailingId && push.title === 'Time to leave').map(() => step),
    );
  }

  test('every endpoint answers 200, except for 503 from those that need the database while it is away', () => {
    for (const { time, fault, statusCodes } of trace.steps) {
      const failures = Object.entries(statusCodes).filter(([, statusCode]) => statusCode !== 200);
      const expected = fault?.source === 'database' ? DATABASE_ENDPOINTS.map((name) => [name, 503]) : [];

      expect({ time, failures }).toEqual({ time, failures: expected });
    }
  });

  test('the default date is always the current service day', () => {
    expect(trace.steps.filter(({ time, date }) => date !== serviceDate(time))).toEqual([]);
  });

  test('no fault removes a sailing, a vessel or a camera', () => {
    for (const step of trace.steps) {
      const { sailingCount, vesselCount, cameraCount } = trace.steps.find(({ date }) => date === step.date);

      expect(step).toMatchObject({ time: step.time, sailingCount, vesselCount, cameraCount });
    }
  });

  test('no fault cancels a sailing', () => {
    expect(trace.steps.filter(({ falseCancellationCount }) => falseCancellationCount > 0)).toEqual([]);
  });

  test.each(['vessels', 'space', 'cameraImages'])('data from a failing %s source carries its true age', (source) => {
    for (const { ageMin } of listFaultEnds(source))
      expect(ageMin[source]).toBeGreaterThanOrEqual(FAULT_STEPS * STEP_MIN);
  });

  test.each(['timetable', 'vessels', 'space', 'bulletins', 'cameraList', 'cameraImages'])(
    '/health reports a failing %s source',
    (source) => {
      // An empty list is a valid reply from the space and bulletin feeds.
      const steps = listFaultEnds(source).filter(({ fault }) => fault.kind !== 'empty');

      expect(steps.filter(({ sources }) => sources[source].healthy)).toEqual([]);
    },
  );

  test('every source recovers after its fault', () => {
    const windowedNames = Object.keys(trace.steps[0].sources).filter((name) => name !== 'transitRefresh');
    const recoveryStepCount = 2 * WINDOW_STEPS;
    for (let index = 0; index + recoveryStepCount <= trace.steps.length; index++) {
      const steps = trace.steps.slice(index, index + recoveryStepCount);
      const unhealthy = windowedNames.filter((name) => steps.every(({ sources }) => !sources[name].healthy));

      expect({ time: steps[0].time, unhealthy }).toEqual({ time: steps[0].time, unhealthy: [] });
    }
  });

  test('no sailing is tracked on stale positions', () => {
    const staleSteps = trace.steps.filter(({ ageMin }) => ageMin.vessels > STALE_AFTER_MIN);

    expect(new Set(staleSteps.map(({ trackedCount }) => trackedCount))).toEqual(new Set([0]));
  });

  test('drive times fall back from live to typical traffic', () => {
    expect(trace.steps.map(({ traffic }) => traffic)).toContain('live');
    expect(listFaultEnds('traffic').filter(({ traffic }) => traffic !== 'typical')).toEqual([]);
  });

  test('/health reports each faulty timetable download, and the recovery', () => {
    const outcomes = trace.steps
      .filter(({ download }) => download)
      .map(({ download, sources }) => ({ kind: download.kind, healthy: sources.transitRefresh.healthy }));

    expect(new Set(outcomes.map(({ kind }) => kind))).toEqual(new Set([...FAULT_KINDS, null]));
    expect(outcomes.filter(({ kind, healthy }) => healthy !== (kind === null))).toEqual([]);
  });

  test('/health reports a failing realtime feed', () => {
    // A message without trip updates is valid once the previous ones are stale.
    const steps = listFaultEnds('transitRealtime').filter(({ fault }) => fault.kind !== 'empty');

    expect(steps.filter(({ sources }) => sources['transitRealtime:Sample Transit'].healthy)).toEqual([]);
  });

  test('no fault removes the transit options', () => {
    expect(trace.steps.filter(({ transitOptionCount }) => transitOptionCount === 0)).toEqual([]);
  });

  test('transit options fall back from live to timetabled', () => {
    expect(trace.steps.map(({ isTransitLive }) => isTransitLive)).toContain(true);
    expect(listFaultEnds('transitRealtime').filter(({ isTransitLive }) => isTransitLive)).toEqual([]);
  });

  test('every reminder whose sailing has left sent "Time to leave" exactly once', () => {
    const expired = trace.reminders.filter(({ state }) => state === 'expired');

    expect(expired).not.toHaveLength(0);
    expect(expired.filter((reminder) => listLeaveSteps(reminder).length !== 1)).toEqual([]);
  });

  test('every armed reminder is still listed, and has expired if its sailing has left', () => {
    const isLongPast = ({ scheduledDepart }) => minutesBetween(scheduledDepart, trace.steps.at(-1).time) > 60;

    expect(trace.reminders).not.toContain(null);
    expect(trace.reminders.filter((reminder) => isLongPast(reminder) && reminder.state !== 'expired')).toEqual([]);
  });

  test('memory stays flat', () => {
    expect(getHeapGrowth(trace.heapMegabytes)).toBeLessThan(MAX_HEAP_GROWTH_MB);
  });

  test('the log reports the faults without any private data', () => {
    expect(trace.log).toContain('Job failed');
    expect(findSensitiveLines(trace.log)).toEqual([]);
  });
});
