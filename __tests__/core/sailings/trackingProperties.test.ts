import { MAX_DELAY_MIN, MIN_DELAY_MIN, TURNAROUND_MIN } from '@dockward/core';
import fc from 'fast-check';

import { buildReport, createFleetTracker, ROTATION } from './fleetTracker';

const SCHEDULED_MINUTES = [0, 50, 100, 150];

const GLITCHES = [
  {},
  {},
  {},
  { eta: null },
  { scheduledDepart: null },
  { arrivingTerminalId: null },
  { atDock: false },
];

/** Actual departure and arrival minutes for `ROTATION`, with lateness carried from one trip to the next. */
const tripsArbitrary = fc
  .array(fc.record({ loadingMin: fc.nat(18), crossingMin: fc.integer({ min: 28, max: 45 }) }), {
    minLength: ROTATION.length,
    maxLength: ROTATION.length,
  })
  .map((legs) => {
    let readyMinute = 0;
    return legs.map(({ loadingMin, crossingMin }, index) => {
      const leftDock = Math.max(readyMinute, SCHEDULED_MINUTES[index]) + loadingMin;
      readyMinute = leftDock + crossingMin + TURNAROUND_MIN;
      const lateMin = leftDock - SCHEDULED_MINUTES[index];
      return { sailing: ROTATION[index], leftDock, eta: leftDock + crossingMin, lateMin };
    });
  });

const glitchesArbitrary = fc.array(fc.constantFrom(...GLITCHES), { minLength: 1, maxLength: 11 });

/** Polls once a minute through `trips`, cycling through `glitches`, and calls `onPoll` after each poll. */
function simulateTrips(trips, glitches, onPoll) {
  const tracker = createFleetTracker();
  for (let minute = 0; minute < trips.at(-1).eta; minute++) {
    const { sailing, leftDock, eta } = trips.find((trip) => minute < trip.eta);
    const progress = minute >= leftDock ? { leftDock, eta } : {};
    tracker.poll(minute, buildReport(sailing, { ...progress, ...glitches[minute % glitches.length] }));
    onPoll(tracker, minute);
  }
}

function assertOnEveryPoll(glitchesToApply, findViolation) {
  fc.assert(
    fc.property(tripsArbitrary, glitchesToApply, (trips, glitches) => {
      const violations = [];
      simulateTrips(trips, glitches, (tracker, minute) => {
        violations.push(
          ...trips.filter((trip) => findViolation(trip, tracker, minute)).map((trip) => ({ minute, trip })),
        );
      });
      expect(violations).toEqual([]);
    }),
    { numRuns: 50 },
  );
}

test('a sailing never reads departed before its vessel leaves', () => {
  assertOnEveryPoll(
    glitchesArbitrary,
    ({ sailing, leftDock }, tracker, minute) => minute < leftDock && tracker.getState(sailing).departed,
  );
});

test('with accurate reports, a delay never exceeds the actual lateness', () => {
  assertOnEveryPoll(fc.constant([{}]), ({ sailing, lateMin }, tracker) => tracker.getDelayMin(sailing) > lateMin);
});

test('with accurate ETAs, no glitch makes the delay of a pending sailing vanish', () => {
  fc.assert(
    fc.property(tripsArbitrary, glitchesArbitrary, (trips, glitches) => {
      const delayedIds = new Set();
      const vanishedIds = [];
      simulateTrips(trips, glitches, (tracker, minute) => {
        for (const { sailing } of trips.filter(({ leftDock }) => minute < leftDock)) {
          if (tracker.getDelayMin(sailing) > 0) delayedIds.add(sailing.id);
          else if (delayedIds.has(sailing.id)) vanishedIds.push(sailing.id);
        }
      });
      expect(vanishedIds).toEqual([]);
    }),
    { numRuns: 50 },
  );
});

describe('for arbitrary reports', () => {
  const minuteArbitrary = fc.integer({ min: -60, max: 300 });
  const reportArbitrary = fc
    .tuple(
      fc.constantFrom(...ROTATION),
      fc.record({
        id: fc.constantFrom(32, 17),
        inService: fc.boolean(),
        atDock: fc.boolean(),
        leftDock: fc.option(minuteArbitrary, { freq: 2 }),
        eta: fc.option(minuteArbitrary),
        updatedAt: fc.option(minuteArbitrary, { freq: 2 }),
      }),
    )
    .map(([sailing, fields]) => buildReport(sailing, fields));

  const statesArbitrary = fc
    .array(fc.tuple(minuteArbitrary, fc.array(reportArbitrary, { maxLength: 2 })))
    .map((polls) => {
      const tracker = createFleetTracker();
      for (const [minute, reports] of polls) tracker.poll(minute, ...reports);
      return ROTATION.map(tracker.getState);
    });

  test('a delay is a whole number of minutes from 5 to 90', () => {
    const isInRange = (minutes) => Number.isInteger(minutes) && minutes >= MIN_DELAY_MIN && minutes <= MAX_DELAY_MIN;

    fc.assert(
      fc.property(statesArbitrary, (states) => states.every(({ delay }) => !delay || isInRange(delay.minutes))),
    );
  });

  test('a sailing with LeftDock has departed', () => {
    fc.assert(
      fc.property(statesArbitrary, (states) => states.every(({ leftDock, departed }) => !leftDock || departed)),
    );
  });
});
