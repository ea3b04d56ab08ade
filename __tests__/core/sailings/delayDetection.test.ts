import { computeVesselDelayMin } from '@dockward/core';

import { buildReport, createFleetTracker, ROTATION } from './fleetTracker';
import { buildTrackedSailing, FAUNTLEROY, SOUTHWORTH, toTime, VASHON } from '../../support/tracking';

const [first, second, third, fourth] = ROTATION;

let tracker;
beforeEach(() => {
  tracker = createFleetTracker();
});

describe('a docked vessel', () => {
  test.each([
    [-10, 0],
    [4.9, 0],
    [5, 5],
    [7, 7],
    [7.9, 7],
    [90, 90],
  ])('at minute %d has a delay of %d', (minute, expectedMin) => {
    tracker.poll(minute, buildReport(first));

    expect(tracker.getDelayMin(first)).toBe(expectedMin);
  });

  test('keeps the time of first detection as its delay grows', () => {
    tracker.poll(6, buildReport(first));
    tracker.poll(9, buildReport(first));

    expect(tracker.getState(first).delay).toEqual({ minutes: 9, detectedAt: toTime(6) });
  });

  test('over 90 minutes late is a stuck record', () => {
    tracker.poll(89, buildReport(first));
    tracker.poll(91, buildReport(first));

    expect(tracker.getDelayMin(first)).toBe(0);
    expect(ROTATION.filter(tracker.isTracked)).toEqual([]);
  });

  test('that is later than the gap between sailings delays only the sailing that it reports', () => {
    const following = { ...first, id: 'following', scheduledDepart: toTime(45), vesselId: 37, vesselPosition: 2 };
    tracker = createFleetTracker([first, following, second]);
    tracker.poll(60, buildReport(first));

    expect([first, following, second].map(tracker.getDelayMin)).toEqual([60, 0, 0]);
  });

  test.each([
    ['is out of service', { inService: false }],
    ['has a position over 5 minutes old', { updatedAt: 14 }],
    ['reports no scheduled time', { scheduledDepart: null }],
    ['reports another terminal', { departingTerminalId: second.departTerminalId }],
  ])('that %s gives no delay', (_description, fields) => {
    tracker.poll(20, buildReport(first, fields));

    expect(ROTATION.map(tracker.getDelayMin)).toEqual([0, 0, 0, 0]);
  });

  test.each([
    ['its position goes stale', { updatedAt: 8 }],
    ['AtDock flickers', { atDock: false }],
    ['it loses its scheduled time', { scheduledDepart: null }],
  ])('keeps its last delay when %s', (_description, fields) => {
    tracker.poll(8, buildReport(first));
    tracker.poll(14, buildReport(first, fields));

    expect(tracker.getDelayMin(first)).toBe(8);
  });

  test('takes its final delay from the back-dated LeftDock', () => {
    tracker.poll(12, buildReport(first));
    tracker.poll(13, buildReport(first, { leftDock: 10 }));

    expect(tracker.getDelayMin(first)).toBe(10);
  });

  test('whose approach was not observed gets no turnaround', () => {
    tracker.poll(0, buildReport(first));
    tracker.poll(53, buildReport(second));

    expect(tracker.getDelayMin(second)).toBe(0);
  });

  test('delays both rows of a departure that serves two destinations', () => {
    const rows = [buildTrackedSailing(FAUNTLEROY, VASHON, 0), buildTrackedSailing(FAUNTLEROY, SOUTHWORTH, 0)];
    tracker = createFleetTracker(rows);
    tracker.poll(9, buildReport(rows[0]));

    expect(rows.map(tracker.getDelayMin)).toEqual([9, 9]);
  });
});

describe('a vessel under way', () => {
  test.each([
    [45, 0],
    [49, 0],
    [50, 5],
    [57, 12],
  ])('with an ETA at minute %d delays the sailing at minute 50 by %d', (eta, expectedMin) => {
    tracker.poll(25, buildReport(first, { leftDock: 20, eta }));

    expect(tracker.getDelayMin(second)).toBe(expectedMin);
  });

  test('delays no sailing beyond its next', () => {
    tracker.poll(85, buildReport(first, { leftDock: 80, eta: 115 }));

    expect([second, third].map(tracker.getDelayMin)).toEqual([70, 0]);
  });

  test('delays only the first of its sailings from the destination', () => {
    const following = { ...second, id: 'following', scheduledDepart: toTime(110) };
    tracker = createFleetTracker([first, second, following]);
    tracker.poll(85, buildReport(first, { leftDock: 80, eta: 115 }));

    expect([second, following].map(tracker.getDelayMin)).toEqual([70, 0]);
  });

  test('with no reported destination delays the next sailing from the scheduled destination', () => {
    tracker.poll(25, buildReport(first, { leftDock: 20, eta: 57, arrivingTerminalId: null }));

    expect(tracker.getDelayMin(second)).toBe(12);
  });

  test('skips a cancelled sailing when finding its next', () => {
    const replacement = { ...second, id: 'replacement', scheduledDepart: toTime(55) };
    tracker = createFleetTracker([first, { ...second, cancelled: true }, replacement]);
    tracker.poll(25, buildReport(first, { leftDock: 20, eta: 57 }));

    expect([second, replacement].map(tracker.getDelayMin)).toEqual([0, 7]);
  });

  test('has its ETA capped at LeftDock + the crossing + 5 minutes', () => {
    tracker.poll(25, buildReport(first, { leftDock: 20, eta: 110 }));

    expect(tracker.getState(second).arrival).toEqual(toTime(20 + 35 + 5));
  });

  test('has its ETA capped by its current crossing, not by that of its next sailing', () => {
    const rows = [buildTrackedSailing(VASHON, FAUNTLEROY, 0), buildTrackedSailing(FAUNTLEROY, SOUTHWORTH, 30)];
    tracker = createFleetTracker(rows);
    tracker.poll(5, buildReport(rows[0], { leftDock: 2, eta: 110 }));

    expect(tracker.getState(rows[1]).arrival).toEqual(toTime(2 + 20 + 5));
  });

  test('has its ETA capped at now once the crossing is overdue', () => {
    tracker.poll(66, buildReport(first, { leftDock: 20, eta: 110, updatedAt: 64 }));

    expect(tracker.getState(second).arrival).toEqual(toTime(66));
  });

  test('cannot arrive before its latest position, whatever its ETA', () => {
    tracker.poll(58, buildReport(first, { leftDock: 10, eta: 45 }));

    expect(tracker.getDelayMin(second)).toBe(13);
  });

  test('keeps the delay when it loses its ETA', () => {
    tracker.poll(25, buildReport(first, { leftDock: 20, eta: 57 }));
    tracker.poll(26, buildReport(first, { leftDock: 20 }));

    expect(tracker.getDelayMin(second)).toBe(12);
  });

  test('keeps the delay when it loses LeftDock', () => {
    tracker.poll(25, buildReport(first, { leftDock: 20, eta: 57 }));
    tracker.poll(26, buildReport(first, { atDock: false }));

    expect(tracker.getDelayMin(second)).toBe(12);
  });

  test('drops the delay when it makes up the time', () => {
    tracker.poll(25, buildReport(first, { leftDock: 15, eta: 53 }));
    tracker.poll(35, buildReport(first, { leftDock: 15, eta: 46 }));

    expect(tracker.getDelayMin(second)).toBe(0);
  });
});

describe('a vessel that arrives late', () => {
  beforeEach(() => tracker.poll(56, buildReport(first, { leftDock: 20, eta: 57 })));

  test('keeps arrival + 5 minutes as its delay', () => {
    tracker.poll(57, buildReport(second));
    tracker.poll(59, buildReport(second));

    expect(tracker.getDelayMin(second)).toBe(12);
  });

  test('takes its arrival from the first docked report, not from its ETA', () => {
    tracker.poll(59, buildReport(second));

    expect(tracker.getDelayMin(second)).toBe(59 + 5 - 50);
  });

  test.each([
    ['another vessel docks at the terminal', buildReport(second, { id: 17, scheduledDepart: null })],
    ['it docks at another terminal', buildReport(first, { scheduledDepart: null })],
  ])('has not arrived when %s', (_description, report) => {
    tracker.poll(59, report);

    expect(tracker.getState(second)).toMatchObject({ docked: false, arrival: toTime(57) });
  });

  test('keeps the delay while it reports no scheduled time', () => {
    tracker.poll(57, buildReport(second, { scheduledDepart: null }));

    expect(tracker.getDelayMin(second)).toBe(12);
  });

  test('arrived when it docked, not when it began reporting its scheduled time', () => {
    tracker.poll(57, buildReport(second, { scheduledDepart: null }));
    tracker.poll(60, buildReport(second));

    expect(tracker.getDelayMin(second)).toBe(12);
  });

  test('accrues delay once the turnaround has passed', () => {
    tracker.poll(57, buildReport(second));
    tracker.poll(66, buildReport(second));

    expect(tracker.getDelayMin(second)).toBe(16);
  });

  test('gets no extra turnaround after a gap in the feed', () => {
    tracker.poll(70, buildReport(second));

    expect(tracker.getDelayMin(second)).toBe(20);
  });

  test('keeps the delay when its record skips ahead to a later sailing', () => {
    tracker.poll(57, buildReport(fourth));

    expect(tracker.getDelayMin(second)).toBe(12);
  });
});

describe('computeVesselDelayMin at minute 20', () => {
  test.each([
    ['docked', {}, 20],
    ['under way', { leftDock: 8 }, 8],
    ['under way and under 5 minutes late', { leftDock: 4 }, 0],
    ['flickering', { atDock: false }, 0],
    ['out of service', { inService: false }, 0],
    ['stale', { updatedAt: 10 }, 0],
    ['unscheduled', { scheduledDepart: null }, 0],
    ['stuck', { scheduledDepart: toTime(-75) }, 0],
  ])('%s', (_description, fields, expectedMin) => {
    expect(computeVesselDelayMin(buildReport(first, { updatedAt: 20, ...fields }), toTime(20))).toBe(expectedMin);
  });
});
