import {
  advanceReminder,
  createReminderStatus,
  getNextDueTime,
  isNoticeRelevant,
  minutesBetween,
} from '@dockward/core';
import fc from 'fast-check';

import { createTestEstimate } from './fixtures';
import { inMinutes } from '../../../dev/fixtures/rows';

const getTime = (minute) => new Date(inMinutes(minute));
const NO_USAGE = { pushCount: 0, otherReservedCount: 0, otherLiveCount: 0, serviceDayEnd: getTime(900) };

/** Runs a reminder with leave-by at minute 70 through `steps`. Returns its final status and every event. */
function runSteps(steps, { leadMin = 5, ...usage } = {}) {
  let status = createReminderStatus(createTestEstimate());
  const events = [];
  for (const { minute, leaveBy = 70, sailingState = 'running', ...fields } of steps) {
    const evaluation = { sailingState, estimate: createTestEstimate({ leaveBy: inMinutes(leaveBy), ...fields }) };
    const currentUsage = { ...NO_USAGE, ...usage, pushCount: (usage.pushCount ?? 0) + events.length };
    const transition = advanceReminder({ status, leadMin }, evaluation, currentUsage, getTime(minute));
    status = transition.status;
    events.push(...transition.events);
  }
  return { status, events, kinds: events.map(({ kind }) => kind) };
}

describe('"Window changed"', () => {
  test.each([
    [66, []],
    [74, []],
    [65, ['windowChanged']],
    [75, ['windowChanged']],
  ])('a leave-by moved from minute 70 to %i issues %j', (leaveBy, expected) => {
    expect(runSteps([{ minute: 2, leaveBy }]).kinds).toEqual(expected);
  });

  test('is not issued when both leave-by times are past', () => {
    expect(runSteps([{ minute: 65 }, { minute: 80, leaveBy: 78 }]).kinds).toEqual(['timeToLeave']);
  });

  test('precedes "Time to leave" when a shift makes that due', () => {
    expect(runSteps([{ minute: 60, leaveBy: 55 }])).toMatchObject({
      kinds: ['windowChanged', 'timeToLeave'],
      status: { state: 'notified' },
    });
  });

  test('a throttled shift is reported by "Time to leave"', () => {
    const { events } = runSteps([
      { minute: 50, leaveBy: 62 },
      { minute: 52, leaveBy: 55 },
    ]);

    expect(events[1]).toMatchObject({ kind: 'timeToLeave', changedFrom: { leaveBy: inMinutes(62) } });
  });
});

describe('"Leave early"', () => {
  const leaveEarly = { at: inMinutes(60), reason: 'filling' };

  test('is folded into "Time to leave" when both are due', () => {
    expect(
      runSteps(
        [
          { minute: 45, leaveEarly },
          { minute: 47, leaveEarly },
        ],
        { leadMin: 30 },
      ).kinds,
    ).toEqual(['timeToLeave']);
  });

  test('is issued after "Time to leave" when its reason appears later', () => {
    expect(runSteps([{ minute: 40 }, { minute: 47, leaveEarly }], { leadMin: 30 }).kinds).toEqual([
      'timeToLeave',
      'leaveEarly',
    ]);
  });

  test('sets the next due time', () => {
    expect(getNextDueTime(runSteps([{ minute: 2, leaveEarly }]).status, 5)).toEqual(getTime(55));
  });
});

describe('cancellation', () => {
  const cancelAt = (minute) => ({ minute, sailingState: 'cancelled' });

  test('a second one is reported without a second "Sailing cancelled"', () => {
    expect(runSteps([cancelAt(2), { minute: 4 }, cancelAt(6), cancelAt(30)]).kinds).toEqual([
      'cancelled',
      'restored',
      'cancelledAgain',
    ]);
  });

  test('uses the push that was reserved for "Time to leave"', () => {
    expect(runSteps([cancelAt(2)], { pushCount: 19 }).kinds).toEqual(['cancelled']);
  });

  test('stands while the board does not have the sailing', () => {
    expect(runSteps([cancelAt(2), { minute: 66, sailingState: 'unknown' }]).status.state).toBe('cancelled');
  });

  test('makes an unsent "Time to leave" irrelevant', () => {
    const { status } = runSteps([{ minute: 65 }, cancelAt(66)]);

    expect(isNoticeRelevant(status, 'timeToLeave', getTime(65), getTime(67))).toBe(false);
  });

  test('an unsent one is irrelevant after its reversal', () => {
    const { status } = runSteps([cancelAt(2), { minute: 4 }]);

    expect(isNoticeRelevant(status, 'cancelled', getTime(2), getTime(5))).toBe(false);
  });
});

describe('over any sequence of sweeps', () => {
  const createSweeps = (sailingState) =>
    fc
      .array(
        fc.record({
          leaveBy: fc.integer({ min: 20, max: 100 }),
          leaveEarly: fc.constantFrom(null, { at: inMinutes(15), reason: 'filling' }),
          sailingState,
        }),
        { minLength: 60, maxLength: 60 },
      )
      .map((steps) => steps.map((step, index) => ({ ...step, minute: index * 2 })));
  const anySweeps = createSweeps(fc.constantFrom('running', 'running', 'running', 'cancelled', 'departed', 'unknown'));
  const anyOptions = fc.record({ leadMin: fc.nat(30), pushCount: fc.nat(10), otherReservedCount: fc.nat(9) });
  const countKind = (kinds, expectedKind) => kinds.filter((kind) => kind === expectedKind).length;

  test('a running sailing gets exactly one "Time to leave"', () => {
    fc.assert(
      fc.property(createSweeps(fc.constantFrom('running', 'unknown')), anyOptions, (steps, options) => {
        expect(countKind(runSteps(steps, options).kinds, 'timeToLeave')).toBe(1);
      }),
    );
  });

  test.each(['timeToLeave', 'leaveEarly', 'cancelled'])('%s is issued at most once', (kind) => {
    fc.assert(
      fc.property(anySweeps, anyOptions, (steps, options) => {
        expect(countKind(runSteps(steps, options).kinds, kind)).toBeLessThanOrEqual(1);
      }),
    );
  });

  test('the pushes reserved for other reminders are never used', () => {
    fc.assert(
      fc.property(anySweeps, anyOptions, (steps, options) => {
        expect(runSteps(steps, options).events.length).toBeLessThanOrEqual(
          20 - options.pushCount - options.otherReservedCount,
        );
      }),
    );
  });

  test('notices titled "Window changed" are at least 10 minutes apart', () => {
    fc.assert(
      fc.property(anySweeps, (steps) => {
        const events = runSteps(steps).events.filter(
          ({ kind }) => kind === 'windowChanged' || kind === 'cancelledAgain',
        );
        const gaps = events.slice(1).map(({ at }, index) => minutesBetween(events[index].at, at));
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(10);
      }),
    );
  });
});
