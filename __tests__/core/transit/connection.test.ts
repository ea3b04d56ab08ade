import { epochMs, MAX_RIDE_OPTIONS, openConnections, pickConnection } from '@dockward/core';
import fc from 'fast-check';

import { aBus as createBus, inMinutes, NOW } from '../../../dev/fixtures/rows';

const DEADLINE = new Date(inMinutes(60));

function createWalk(walkMin) {
  const times = { departAt: inMinutes(0), arriveAt: inMinutes(walkMin) };
  const leg = { mode: 'walk', line: '', headsign: null, from: null, to: null, lateMin: null, ...times };
  return { id: 'walk', mode: 'walk', line: '', walkMin, legs: [leg], ...times };
}

describe('openConnections', () => {
  test('sorts by departure, latest first', () => {
    const [early, late] = [createBus(5, 30), createBus(20, 45)];
    expect(openConnections([early, late], DEADLINE, NOW)).toEqual([late, early]);
  });

  test('keeps an option until its departure minute has ended', () => {
    const options = [createBus(0, 30)];
    expect(openConnections(options, DEADLINE, new Date(NOW.getTime() + 59_999))).toEqual(options);
    expect(openConnections(options, DEADLINE, new Date(NOW.getTime() + 60_000))).toEqual([]);
  });

  test('keeps an arrival at the deadline and drops one after it', () => {
    expect(openConnections([createBus(30, 60), createBus(31, 61)], DEADLINE, NOW)).toEqual([createBus(30, 60)]);
  });

  test('times a walk to arrive with 6 minutes to spare', () => {
    const expected = { departAt: inMinutes(34), arriveAt: inMinutes(54) };
    expect(openConnections([createWalk(20)], DEADLINE, NOW)).toMatchObject([{ ...expected, legs: [expected] }]);
  });

  test('starts a walk now when less than 6 minutes can be spared', () => {
    expect(openConnections([createWalk(20)], DEADLINE, new Date(inMinutes(38)))[0].departAt).toBe(inMinutes(38));
  });

  test('drops a walk that cannot arrive by the deadline', () => {
    expect(openConnections([createWalk(20)], DEADLINE, new Date(inMinutes(41)))).toEqual([]);
  });
});

describe('pickConnection', () => {
  const [early, comfortable, tight, tightest] = [
    createBus(5, 35),
    createBus(24, 54),
    createBus(25, 55),
    createBus(29, 59),
  ];
  const options = [tightest, tight, comfortable, early];
  const fullList = Array.from({ length: MAX_RIDE_OPTIONS }, (_, index) => createBus(10 + index, 40 + index));

  test('defaults to the latest option with 6 minutes to spare', () => {
    expect(pickConnection(options, null, DEADLINE, NOW)).toBe(comfortable);
  });

  test('moves to the next option once the default has left', () => {
    expect(pickConnection(options, null, DEADLINE, new Date(inMinutes(25)))).toBe(tight);
  });

  test('defaults to the earliest option when none has 6 minutes to spare', () => {
    expect(pickConnection([tightest, createBus(27, 57), tight], null, DEADLINE, NOW)).toBe(tight);
  });

  test('returns undefined once every option has left', () => {
    expect(pickConnection(options, early, DEADLINE, new Date(inMinutes(30)))).toBeUndefined();
  });

  test('returns the current times of the chosen option', () => {
    expect(pickConnection(options, { ...tight, arriveAt: inMinutes(50) }, DEADLINE, NOW)).toBe(tight);
  });

  test('moves to the next option once the chosen one has left', () => {
    expect(pickConnection(options, createBus(-1, 29), DEADLINE, NOW)).toBe(early);
  });

  test('replaces a withdrawn choice with an option that leaves no later', () => {
    expect(pickConnection(options, createBus(15, 45), DEADLINE, NOW)).toBe(early);
  });

  test.each([24, 26])(
    'replaces a withdrawn choice at minute %i with the latest that has 6 minutes to spare',
    (minute) => {
      expect(pickConnection(options, createBus(minute, 50, '91'), DEADLINE, NOW)).toBe(comfortable);
    },
  );

  test('drops a withdrawn choice that was the earliest of a short list', () => {
    expect(pickConnection(options, createBus(2, 32), DEADLINE, NOW)).toBe(early);
  });

  test('keeps a choice that later options pushed off a full list', () => {
    expect(pickConnection(fullList, early, DEADLINE, NOW)).toBe(early);
  });

  test.each([10, 12])('drops a withdrawn choice at minute %i, which a full list would include', (minute) => {
    expect(fullList).toContain(pickConnection(fullList, createBus(minute, 45, '91'), DEADLINE, NOW));
  });

  test('does not count a walk toward a full list', () => {
    const rides = fullList.slice(1);
    expect(pickConnection([...rides, { ...createWalk(50), departAt: inMinutes(20) }], early, DEADLINE, NOW)).toBe(
      rides[0],
    );
  });

  test('drops a choice that a full list shows arriving after the deadline', () => {
    const delayedChoice = { ...createBus(31, 61), id: early.id };
    const otherRides = fullList.slice(1);
    expect(pickConnection([...otherRides, delayedChoice], early, DEADLINE, NOW)).toBe(otherRides[0]);
  });

  test('late arrivals never move the departure later while an option that leaves no later is open', () => {
    const createMinutesArbitrary = (max) => fc.integer({ min: 0, max });
    const trips = fc.uniqueArray(
      fc.record({
        start: createMinutesArbitrary(40),
        duration: createMinutesArbitrary(30),
        delay: createMinutesArbitrary(15),
      }),
      {
        selector: (trip) => trip.start,
      },
    );
    fc.assert(
      fc.property(trips, fc.nat(12), (generated, chosenIndex) => {
        const scheduled = generated.map(({ start, duration }) => createBus(start, start + duration));
        const delayed = generated.map(({ start, duration, delay }) => createBus(start, start + duration + delay));
        const chosen = openConnections(scheduled, DEADLINE, NOW)[chosenIndex] ?? null;
        const before = pickConnection(scheduled, chosen, DEADLINE, NOW);
        const leavesNoLater = (option) => epochMs(option.departAt) <= epochMs(before.departAt);
        fc.pre(openConnections(delayed, DEADLINE, NOW).some(leavesNoLater));
        expect(leavesNoLater(pickConnection(delayed, chosen, DEADLINE, NOW))).toBe(true);
      }),
    );
  });
});
