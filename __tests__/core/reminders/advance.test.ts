import {
  advanceReminder,
  createReminderStatus,
  getNextDueTime,
  isNoticeRelevant,
  minutesBetween,
} from '@dockward/core';
import fc from 'fast-check';

import { createTestEstimate, createTestNotice } from './fixtures';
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

describe('"Time to leave"', () => {
  test.each([
    [64.9, []],
    [65, ['timeToLeave']],
  ])('with leave-by at minute 70 and a 5-minute lead, minute %d issues %j', (minute, expected) => {
    expect(runSteps([{ minute }]).kinds).toEqual(expected);
  });

  test('reports no change when the leave-by has not moved', () => {
    expect(runSteps([{ minute: 65 }]).events[0].changedFrom).toBeNull();
  });
});

describe('expiry', () => {
  test.each([
    [127, 'notified'],
    [127.1, 'expired'],
  ])('with an effective departure at minute 127, the state at minute %d is %s', (minute, expectedState) => {
    expect(runSteps([{ minute, delayMin: 7 }]).status.state).toBe(expectedState);
  });

  test('a reported departure expires the reminder without a notice', () => {
    expect(runSteps([{ minute: 66, leaveBy: 80, sailingState: 'departed' }])).toMatchObject({
      kinds: [],
      status: { state: 'expired' },
    });
  });

  test('a reversed departure restores the state that follows "Time to leave"', () => {
    const steps = [{ minute: 65 }, { minute: 110, sailingState: 'departed' }, { minute: 112 }];

    expect(runSteps(steps).status.state).toBe('notified');
  });

  test('a reminder expires while the board does not have the sailing', () => {
    expect(runSteps([{ minute: 121, sailingState: 'unknown' }]).status.state).toBe('expired');
  });
});

describe('device limits', () => {
  const reversedCancellation = [{ minute: 2, sailingState: 'cancelled' }, { minute: 4 }];

  test.each([
    [19, ['timeToLeave']],
    [20, []],
  ])('after %i pushes, a due "Time to leave" issues %j', (pushCount, expected) => {
    expect(runSteps([{ minute: 65 }], { pushCount }).kinds).toEqual(expected);
  });

  test.each([
    [18, ['windowChanged']],
    [19, []],
  ])('after %i pushes, with "Time to leave" still owed, a shift issues %j', (pushCount, expected) => {
    expect(runSteps([{ minute: 2, leaveBy: 62 }], { pushCount }).kinds).toEqual(expected);
  });

  test.each([
    [{ otherLiveCount: 9 }, 'armed'],
    [{ otherLiveCount: 10 }, 'cancelled'],
    [{ pushCount: 18 }, 'armed'],
    [{ pushCount: 19 }, 'cancelled'],
  ])('with initial usage %j, a reversed cancellation leaves the reminder %s', (usage, expectedState) => {
    expect(runSteps(reversedCancellation, usage).status.state).toBe(expectedState);
  });
});

describe('"Window changed"', () => {
  test.each([
    [66, []],
    [74, []],
    [65, ['windowChanged']],
    [75, ['windowChanged']],
  ])('a leave-by moved from minute 70 to %i issues %j', (leaveBy, expected) => {
    expect(runSteps([{ minute: 2, leaveBy }]).kinds).toEqual(expected);
  });

  test('leaves the reminder in the changed state', () => {
    const steps = [2, 4].map((minute) => ({ minute, leaveBy: 62 }));

    expect(runSteps(steps).status.state).toBe('changed');
  });

  test('is issued once small shifts add up to 5 minutes', () => {
    const steps = [
      { minute: 2, leaveBy: 67 },
      { minute: 4, leaveBy: 65 },
    ];

    expect(runSteps(steps).events).toMatchObject([{ kind: 'windowChanged', at: getTime(4) }]);
  });

  test.each([
    [11.9, [1]],
    [12, [1, 2]],
  ])('after one at minute 2, a shift at minute %d gives the sequence numbers %j', (minute, expected) => {
    const { events } = runSteps([
      { minute: 2, leaveBy: 62 },
      { minute, leaveBy: 54 },
    ]);

    expect(events.map(({ sequence }) => sequence)).toEqual(expected);
  });

  test('is not throttled by "Time to leave"', () => {
    expect(runSteps([{ minute: 65 }, { minute: 67, leaveBy: 80 }]).kinds).toEqual(['timeToLeave', 'windowChanged']);
  });

  test('is issued for a new obstacle although the leave-by has not moved', () => {
    expect(runSteps([{ minute: 2, obstacle: 'noConnection' }]).kinds).toEqual(['windowChanged']);
  });

  test('is issued when only the old leave-by is past', () => {
    expect(runSteps([{ minute: 65 }, { minute: 75, leaveBy: 85 }]).kinds).toEqual(['timeToLeave', 'windowChanged']);
  });

  test.each([
    ['old', { minute: 70, leaveBy: 60 }],
    ['new', { minute: 80, leaveBy: 80 }],
  ])('is not issued when the %s leave-by is now and the other is past', (_description, step) => {
    expect(runSteps([{ minute: 65 }, step]).kinds).toEqual(['timeToLeave']);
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

  test('is still issued after a "Window changed" that carried its time', () => {
    const steps = [2, 55].map((minute) => ({ minute, leaveBy: 80, leaveEarly }));

    expect(runSteps(steps).kinds).toEqual(['windowChanged', 'leaveEarly']);
  });

  test('is not issued for a cancelled sailing', () => {
    expect(runSteps([{ minute: 55, leaveEarly, sailingState: 'cancelled' }]).kinds).toEqual(['cancelled']);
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

    expect(isNoticeRelevant(status, createTestNotice('timeToLeave', 65), getTime(67))).toBe(false);
  });

  test('an unsent one is irrelevant after its reversal', () => {
    const { status } = runSteps([cancelAt(2), { minute: 4 }]);

    expect(isNoticeRelevant(status, createTestNotice('cancelled', 2), getTime(5))).toBe(false);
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
