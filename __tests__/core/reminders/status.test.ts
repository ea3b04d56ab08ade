import {
  advanceReminder,
  createReminderStatus,
  getNextDueTime,
  isAwaitingDelay,
  isNoticeRelevant,
  isPushReserved,
  rearmForNewTrip,
} from '@dockward/core';
import fc from 'fast-check';

import { createTestEstimate, createTestNotice } from './fixtures';
import { aSailing, inMinutes } from '../../../dev/fixtures/rows';
import { createTime } from '../../support/plans';

/** A reminder with leave-by at minute 70 and departure at minute 120. `notices` are [kind, minute] pairs. */
function createStatus(state, ...notices) {
  const history = notices.map(([kind, minute]) => ({ kind, sequence: 1, at: inMinutes(minute) }));
  return { ...createReminderStatus(createTestEstimate()), state, history };
}

function advanceStatus(status, minute, { pushCount = 0, dayEndMinute = 900, ...fields } = {}) {
  const evaluation = { estimate: status.estimate, sailingState: 'running', ...fields };
  const usage = { pushCount, otherReservedCount: 0, otherLiveCount: 0, serviceDayEnd: createTime(dayEndMinute) };
  return advanceReminder({ status, leadMin: 5 }, evaluation, usage, createTime(minute));
}

test('a new reminder is armed and has no notices', () => {
  expect(createReminderStatus(createTestEstimate())).toMatchObject({ state: 'armed', history: [] });
});

describe('getNextDueTime', () => {
  test('is the leave-by minus the lead time while "Time to leave" is owed', () => {
    expect(getNextDueTime(createStatus('armed'), 5)).toEqual(createTime(65));
  });

  test('is the departure after "Time to leave"', () => {
    expect(getNextDueTime(createStatus('notified', ['timeToLeave', 65]), 5)).toEqual(createTime(120));
  });
});

test.each([
  [66, true],
  [65, false],
])('for a push due at minute 65 and a service day ending at minute %i, isPushReserved is %s', (endMinute, expected) => {
  expect(isPushReserved(createStatus('armed'), 5, createTime(endMinute))).toBe(expected);
});

describe('an undelivered notice', () => {
  test.each([
    ['timeToLeave', 'notified', true],
    ['timeToLeave', 'expired', false],
    ['windowChanged', 'changed', true],
    ['cancelled', 'cancelled', true],
    ['cancelledAgain', 'cancelled', true],
  ])('of kind %s in state %s: relevant is %s', (kind, state, expected) => {
    expect(isNoticeRelevant(createStatus(state, [kind, 65]), createTestNotice(kind, 65), createTime(66))).toBe(
      expected,
    );
  });

  test.each([
    [120, true],
    [121, false],
  ])('for a departure at minute 120, at minute %i: relevant is %s', (minute, expected) => {
    const status = createStatus('notified', ['timeToLeave', 65]);

    expect(isNoticeRelevant(status, createTestNotice('timeToLeave', 65), createTime(minute))).toBe(expected);
  });

  test.each([
    ['timeToLeave', 'windowChanged', 'changed', true],
    ['leaveEarly', 'windowChanged', 'changed', true],
    ['leaveEarly', 'timeToLeave', 'notified', false],
    ['windowChanged', 'windowChanged', 'changed', false],
    ['windowChanged', 'timeToLeave', 'notified', false],
    ['windowChanged', 'restored', 'armed', false],
    ['restored', 'restored', 'armed', false],
    ['cancelled', 'restored', 'cancelled', false],
    ['cancelledAgain', 'restored', 'cancelled', false],
  ])('of kind %s, followed by %s, in state %s: relevant is %s', (kind, laterKind, state, expected) => {
    const status = createStatus(state, [kind, 50], [laterKind, 65]);

    expect(isNoticeRelevant(status, createTestNotice(kind, 50), createTime(70))).toBe(expected);
  });
});

describe('rearmForNewTrip', () => {
  const NOTIFIED = createStatus('notified', ['timeToLeave', 40]);
  const rearmStatus = (status) => rearmForNewTrip(status, 5, createTime(64));

  test('changes nothing once the new due time has come', () => {
    expect(rearmForNewTrip(NOTIFIED, 5, createTime(65))).toBe(NOTIFIED);
  });

  test.each([
    ['notified', 'armed'],
    ['cancelled', 'cancelled'],
  ])('takes the state %s to %s', (state, expected) => {
    expect(rearmStatus({ ...NOTIFIED, state }).state).toBe(expected);
  });

  test.each([
    ['issued', NOTIFIED],
    ['not issued', createStatus('armed')],
  ])('gives the next "Time to leave" sequence 2 when the first was %s', (_description, previous) => {
    const { events } = advanceStatus(rearmStatus(previous), 65);

    expect(events).toMatchObject([{ kind: 'timeToLeave', sequence: 2 }]);
  });

  test.each([
    ['timeToLeave', 1, false],
    ['timeToLeave', 2, true],
    ['windowChanged', 1, true],
  ])('leaves an undelivered %s of sequence %i relevant: %s', (kind, sequence, expected) => {
    expect(isNoticeRelevant(rearmStatus(NOTIFIED), createTestNotice(kind, 65, sequence), createTime(66))).toBe(
      expected,
    );
  });

  test.each([
    ['leaveEarly', true],
    ['timeToLeave', false],
  ])('after a leave-early time carried by %s, leaveEarlyReported is %s', (kind, expected) => {
    const status = { ...createStatus('armed', [kind, 40]), leaveEarlyReported: true };

    expect(rearmStatus(status).leaveEarlyReported).toBe(expected);
  });
});

test('the poll times of a cancellation are recorded, and kept by later evaluations', () => {
  const cancellationPollTimes = { timetable: 1, space: 2, bulletins: 3 };
  const { status } = advanceStatus(createStatus('armed'), 2, { sailingState: 'cancelled', cancellationPollTimes });

  expect(advanceStatus(status, 4, { sailingState: 'cancelled' }).status).toMatchObject({ cancellationPollTimes });
});

describe('after the daily limit refuses a notice', () => {
  const estimate = createTestEstimate({ leaveEarly: { at: inMinutes(60), reason: 'filling' } });

  test.each([
    ['"Leave early" gives way to "Time to leave"', 55, { pushCount: 19 }, 65],
    ['"Leave early" is due again when the limit resets', 55, { pushCount: 20, dayEndMinute: 58 }, 58],
    ['"Time to leave" gives way to the departure', 65, { pushCount: 20 }, 120],
    ['"Time to leave" is due again when the limit resets', 65, { pushCount: 20, dayEndMinute: 68 }, 68],
  ])('%s', (_description, minute, usage, expectedMinute) => {
    const { status } = advanceStatus(createStatus('armed'), minute, { estimate, ...usage });

    expect(getNextDueTime(status, 5)).toEqual(createTime(expectedMinute));
  });

  test('the next evaluation with a spare push issues it and clears the deferral', () => {
    const { status } = advanceStatus(createStatus('armed'), 55, { estimate, pushCount: 19 });

    const transition = advanceStatus(status, 57, { pushCount: 18 });

    expect(transition.events).toMatchObject([{ kind: 'leaveEarly' }]);
    expect(transition.status.deferredUntil).toEqual({});
  });

  test('no evaluation before the departure leaves the reminder due', () => {
    fc.assert(
      fc.property(fc.nat(119), fc.integer({ min: 17, max: 20 }), (minute, pushCount) => {
        const { status } = advanceStatus(createStatus('armed'), minute, { estimate, pushCount });
        expect(getNextDueTime(status, 5).getTime()).toBeGreaterThan(createTime(minute).getTime());
      }),
    );
  });
});

describe('a reminder that expired without "Time to leave"', () => {
  const SAILING = aSailing({ scheduledDepart: inMinutes(120) });

  test.each([
    ['has not left', true, SAILING],
    ['has left', false, { ...SAILING, departed: true }],
    ['is unknown', false, undefined],
  ])('when its sailing %s, awaits a delay: %s', (_description, expected, sailing) => {
    expect(isAwaitingDelay(createStatus('expired'), sailing, createTime(125))).toBe(expected);
  });

  test.each([
    [0, 210],
    [100, 220],
  ])('with a delayMin of %i, is next due at minute %i', (delayMin, expectedMinute) => {
    const status = { ...createStatus('expired'), estimate: createTestEstimate({ delayMin }) };

    expect(getNextDueTime(status, 5)).toEqual(createTime(expectedMinute));
  });
});

test.each([
  ['an alerted', createStatus('expired', ['timeToLeave', 65])],
  ['a cancelled', createStatus('cancelled')],
])('%s reminder does not await a delay', (_description, status) => {
  expect(isAwaitingDelay(status, aSailing(), createTime(125))).toBe(false);
});
