import { getPollTimes, hasOlderPoll } from '@dockward/core';

import { inMinutes, NOW } from '../../../dev/fixtures/rows';

const RECORDED = { timetable: 10, space: 20, bulletins: 30 };
const LATER = { timetable: 40, space: 40, bulletins: 40 };

test('getPollTimes reads each source, and gives 0 for one that was never fetched', () => {
  const sources = {
    timetable: { fetchedAt: inMinutes(-1) },
    space: { fetchedAt: null },
    bulletins: { fetchedAt: inMinutes(0) },
  };

  expect(getPollTimes(sources)).toEqual({ timetable: NOW.getTime() - 60_000, space: 0, bulletins: NOW.getTime() });
});

describe('hasOlderPoll', () => {
  test.each(Object.keys(RECORDED))('is true when only the %s poll is older', (name) => {
    expect(hasOlderPoll({ ...LATER, [name]: RECORDED[name] - 1 }, RECORDED)).toBe(true);
  });

  test.each([
    ['the polls are the recorded ones', RECORDED, RECORDED],
    ['every poll is later', LATER, RECORDED],
    ['none is recorded', RECORDED, null],
  ])('is false when %s', (_description, current, recorded) => {
    expect(hasOlderPoll(current, recorded)).toBe(false);
  });
});
