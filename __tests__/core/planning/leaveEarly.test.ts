import { advisedEarlyMin, oddsLeavingAt } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { aBus, aDrive, aSailing, counted, delayed, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { createSamples, createTime, planDrive, planTransit } from '../../support/plans';

/** Departs at 3:00 PM. The default leave-by is in 130 minutes. */
function createLaterSailing(fields) {
  return aSailing({ scheduledDepart: inMinutes(180), ...fields });
}

describe('the deck is filling', () => {
  test('gives the last minute with likely odds', () => {
    fc.assert(
      fc.property(fc.integer({ min: 45, max: 160 }), (spaces) => {
        const plan = planDrive(counted(createLaterSailing(), spaces, 1));
        const bands = [0, 1].map((offsetMin) => oddsLeavingAt(plan, addMinutes(plan.leaveEarly.at, offsetMin)).band);
        expect(bands).toEqual(['likely', 'tight']);
      }),
    );
  });

  test('gives now when leaving now is only tight', () => {
    expect(planDrive(counted(createLaterSailing(), 36, 1)).leaveEarly).toEqual({ at: NOW, reason: 'filling' });
  });

  test('does not apply when leaving now is unlikely', () => {
    expect(planDrive(counted(createLaterSailing(), 25, 1)).leaveEarly).toBeNull();
  });

  test('does not apply when the odds are tight for lack of time', () => {
    expect(planDrive(counted(aSailing(), 190), { drive: aDrive(35), bufferMin: 0 }).leaveEarly).toBeNull();
  });

  test('does not apply when the odds are likely', () => {
    expect(planDrive(counted(createLaterSailing(), 190, 1), { bufferMin: 0 }).leaveEarly).toBeNull();
  });
});

describe('the sailing usually fills', () => {
  const fillHistory = { days: 4, filledDays: 3, minutesBefore: 35 };

  test('puts the rider at the booth before the usual fill time', () => {
    expect(planDrive(createLaterSailing({ fillHistory })).leaveEarly).toEqual({
      at: createTime(115),
      reason: 'usuallyFills',
    });
  });

  test('does not apply when it filled on only half of the days', () => {
    expect(planDrive(createLaterSailing({ fillHistory: { ...fillHistory, filledDays: 2 } })).leaveEarly).toBeNull();
  });

  test.each([
    [9, 'usuallyFills'],
    [10, undefined],
  ])('after %i minutes of moving counts the reason is %s', (movingMin, expectedReason) => {
    const sailing = {
      ...counted(createLaterSailing({ fillHistory }), 180),
      samples: createSamples([-movingMin, 181], [0, 180]),
    };
    expect(planDrive(sailing).leaveEarly?.reason).toBe(expectedReason);
  });

  test.each([
    [24, undefined],
    [25, 'usuallyFills'],
  ])('filling %i minutes before departure gives the reason %s', (minutesBefore, expectedReason) => {
    expect(planDrive(createLaterSailing({ fillHistory: { ...fillHistory, minutesBefore } })).leaveEarly?.reason).toBe(
      expectedReason,
    );
  });

  test('does not apply to walk-ons', () => {
    expect(planTransit(createLaterSailing({ fillHistory }), [aBus(100, 130), aBus(130, 160)]).leaveEarly).toBeNull();
  });
});

describe("the operator's peak advice", () => {
  const fauntleroy = { departTerminalId: 9, arriveTerminalId: 22 };

  test.each([
    [9, 22, '2027-01-12T14:59', undefined],
    [9, 22, '2027-01-11T15:00', 45],
    [9, 22, '2027-01-15T19:30', 45],
    [9, 22, '2027-01-12T19:31', undefined],
    [9, 22, '2027-01-16T16:00', undefined],
    [9, 22, '2027-01-17T16:00', undefined],
    [22, 9, '2027-01-12T04:59', undefined],
    [22, 9, '2027-01-12T10:00', 45],
    [20, 9, '2027-01-12T01:00', undefined],
    [20, 9, '2027-01-12T08:20', 30],
    [21, 16, '2027-01-12T01:00', undefined],
    [21, 16, '2027-01-12T07:00', 20],
    [3, 7, '2027-01-12T07:00', undefined],
  ])('from terminal %i to %i at %s is %s minutes', (departTerminalId, arriveTerminalId, time, expectedMin) => {
    expect(advisedEarlyMin(aSailing({ departTerminalId, arriveTerminalId, scheduledDepart: `${time}:00-08:00` }))).toBe(
      expectedMin,
    );
  });

  test('replaces the cutoff', () => {
    expect(planDrive(createLaterSailing(fauntleroy)).leaveEarly).toEqual({ at: createTime(105), reason: 'peakAdvice' });
  });

  test('does not apply when the sailing has a count', () => {
    expect(planDrive(counted(createLaterSailing(fauntleroy), 90)).leaveEarly).toBeNull();
  });

  test('does not apply to walk-ons', () => {
    expect(planTransit(createLaterSailing(fauntleroy), [aBus(90, 120), aBus(130, 160)]).leaveEarly).toBeNull();
  });

  test.each([
    [40, 'peakAdvice'],
    [50, 'usuallyFills'],
  ])('against a usual fill %i minutes before departure, %s is earlier', (minutesBefore, expectedReason) => {
    const sailing = createLaterSailing({ ...fauntleroy, fillHistory: { days: 4, filledDays: 4, minutesBefore } });
    expect(planDrive(sailing).leaveEarly.reason).toBe(expectedReason);
  });
});

describe('the boat may make up time', () => {
  test('gives the leave-by from the detected delay alone', () => {
    expect(planDrive(delayed(aSailing(), 6, 30)).leaveEarly).toEqual({ at: createTime(16), reason: 'mayRecover' });
  });

  test('gives a walk-on the earlier connection', () => {
    expect(planTransit(delayed(aSailing(), 0, 30), [aBus(15, 42), aBus(45, 72)]).leaveEarly.at).toEqual(createTime(15));
  });

  test('does not apply to a walk-on with no earlier connection', () => {
    expect(planTransit(delayed(aSailing(), 0, 30), [aBus(45, 72)]).leaveEarly).toBeNull();
  });

  test('does not apply to a detected delay', () => {
    expect(planDrive(delayed(aSailing(), 30)).leaveEarly).toBeNull();
  });

  test('is never in the past', () => {
    expect(planDrive(delayed(aSailing(), 0, 30), { now: createTime(20) }).leaveEarly.at).toEqual(createTime(20));
  });
});
