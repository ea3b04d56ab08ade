import { buildReport, createFleetTracker, ROTATION } from './fleetTracker';
import {
  BAINBRIDGE,
  buildTrackedSailing,
  FAUNTLEROY,
  SEATTLE,
  SOUTHWORTH,
  toTime,
  VASHON,
} from '../../support/tracking';

const [first, second, third] = ROTATION;
const KALEETAN = { id: 17, name: 'Kaleetan' };
const SECOND_VESSEL = { vesselId: 37, vesselName: 'Wenatchee', vesselPosition: 2 };

let tracker;
beforeEach(() => {
  tracker = createFleetTracker();
});

const listDeparted = (sailings = ROTATION) => sailings.filter((sailing) => tracker.getState(sailing).departed);
const listVesselNames = () => ROTATION.map((sailing) => tracker.getState(sailing).vessel?.name);

describe('a sailing has departed', () => {
  test('when its vessel reports LeftDock for it', () => {
    tracker.poll(3, buildReport(first, { leftDock: 2 }));

    expect(tracker.getState(first)).toMatchObject({ departed: true, leftDock: toTime(2) });
  });

  test('when its vessel reports LeftDock for a later sailing', () => {
    tracker.poll(103, buildReport(third, { leftDock: 101 }));

    expect(listDeparted()).toEqual([first, second, third]);
  });

  test('when its vessel, last observed loading for it, reports LeftDock for a later sailing', () => {
    tracker.poll(0, buildReport(first));
    tracker.poll(103, buildReport(third, { leftDock: 101 }));

    expect(listDeparted()).toContain(first);
  });

  test.each([
    ['is 20 minutes early', { leftDock: -20 }],
    ['is over 90 minutes late', { leftDock: 95 }],
    ['is reported together with AtDock', { leftDock: 2, atDock: true }],
  ])('when LeftDock %s', (_description, fields) => {
    tracker.poll(fields.leftDock + 1, buildReport(first, fields));

    expect(listDeparted()).toEqual([first]);
  });

  test.each(['vesselId', 'vesselPosition'])('when its vessel moves on and the timetable omits only %s', (field) => {
    const rows = [first, second].map((sailing) => ({ ...sailing, [field]: null }));
    tracker = createFleetTracker(rows);
    tracker.poll(40, buildReport(second));

    expect(listDeparted(rows)).toEqual([rows[0]]);
  });

  test('when its replacement vessel moves on and an out-of-service vessel still reports it', () => {
    tracker.poll(40, buildReport(first, { inService: false }), buildReport(second, KALEETAN));

    expect(listDeparted()).toEqual([first]);
  });

  test('when its vessel is docked at another terminal for a later sailing', () => {
    tracker.poll(40, buildReport(second));

    expect(listDeparted()).toEqual([first]);
  });

  test('when its vessel is first observed back at the same terminal after a round trip', () => {
    tracker.poll(88, buildReport(third));

    expect(listDeparted()).toEqual([first, second]);
  });

  test('when the position that reports LeftDock is stale', () => {
    tracker.poll(30, buildReport(first, { leftDock: 2, updatedAt: 10 }));

    expect(listDeparted()).toEqual([first]);
  });

  test('after its vessel drops out of the feed', () => {
    tracker.poll(3, buildReport(first, { leftDock: 2 }));
    tracker.poll(4);

    expect(listDeparted()).toEqual([first]);
  });

  test('for both destinations of one departure', () => {
    const rows = [buildTrackedSailing(FAUNTLEROY, VASHON, 0), buildTrackedSailing(FAUNTLEROY, SOUTHWORTH, 0)];
    tracker = createFleetTracker(rows);
    tracker.poll(3, buildReport(rows[0], { leftDock: 2 }));

    expect(listDeparted(rows)).toEqual(rows);
  });

  test('although the opposite vessel docks there still reporting the same scheduled time', () => {
    const opposite = buildTrackedSailing(BAINBRIDGE, SEATTLE, 0, SECOND_VESSEL);
    tracker = createFleetTracker([first, opposite]);
    tracker.poll(3, buildReport(first, { leftDock: 2 }), buildReport(opposite, { leftDock: 1 }));
    tracker.poll(36, buildReport(opposite, { departingTerminalId: SEATTLE }));

    expect(tracker.getState(first)).toMatchObject({ departed: true, delay: null });
  });

  test('although its vessel reverts to its scheduled time after a round trip', () => {
    tracker.poll(3, buildReport(first, { leftDock: 2 }));
    tracker.poll(52, buildReport(second, { leftDock: 51 }));
    tracker.poll(86, buildReport(first));

    expect(tracker.getState(first)).toMatchObject({ departed: true, delay: null });
  });
});

describe('a sailing has not departed', () => {
  test('when only its time has passed', () => {
    tracker.poll(60);

    expect(listDeparted()).toEqual([]);
  });

  test('while its vessel is still loading 28 minutes late', () => {
    tracker.poll(28, buildReport(first));

    expect(listDeparted()).toEqual([]);
  });

  test('when AtDock flickers without LeftDock', () => {
    tracker.poll(3, buildReport(first, { atDock: false }));

    expect(listDeparted()).toEqual([]);
  });

  test('when its vessel is docked for it again', () => {
    tracker.poll(3, buildReport(first, { leftDock: 2 }));
    tracker.poll(12, buildReport(first));

    expect(tracker.getState(first)).toMatchObject({ departed: false, leftDock: null, delay: { minutes: 12 } });
  });

  test('when a stale position shows its vessel leaving on the preceding sailing', () => {
    tracker.poll(70, buildReport(first, { leftDock: 60, updatedAt: 61 }));

    expect(listDeparted()).not.toContain(second);
  });

  test('when its vessel is docked for it after reporting LeftDock only for a later sailing', () => {
    tracker.poll(55, buildReport(second, { leftDock: 54 }));
    tracker.poll(56, buildReport(first));

    expect(listDeparted()).toEqual([]);
  });

  test.each([SECOND_VESSEL, { vesselId: 37 }, { vesselPosition: 2 }])(
    'when a later sailing with %j leaves',
    (vessel) => {
      const following = buildTrackedSailing(SEATTLE, BAINBRIDGE, 45, vessel);
      tracker = createFleetTracker([first, following]);
      tracker.poll(47, buildReport(following, { leftDock: 46 }));

      expect(listDeparted([first, following])).toEqual([following]);
    },
  );

  test.each([
    ['reports its destination', {}],
    ['is not in the timetable', KALEETAN],
    ['reports no destination', { arrivingTerminalId: null }],
  ])('when another vessel leaves the same terminal at the same time and %s', (_description, fields) => {
    const rows = [
      buildTrackedSailing(VASHON, SOUTHWORTH, 0),
      buildTrackedSailing(VASHON, FAUNTLEROY, 0, SECOND_VESSEL),
    ];
    tracker = createFleetTracker(rows);
    tracker.poll(3, buildReport(rows[1], { leftDock: 2, ...fields }));

    expect(listDeparted(rows)).toEqual([rows[1]]);
  });

  test('when a relief vessel takes the next sailing while its own is still loading', () => {
    tracker.poll(53, buildReport(second, { ...KALEETAN, leftDock: 51 }), buildReport(first));

    expect(listDeparted()).toEqual([second]);
  });

  test('when the timetable names no vessel and some vessel leaves on a later sailing', () => {
    const rows = [first, second].map((sailing) => ({ ...sailing, vesselId: null, vesselPosition: null }));
    tracker = createFleetTracker(rows);
    tracker.poll(53, buildReport(second, { leftDock: 51 }));

    expect(listDeparted(rows)).toEqual([rows[1]]);
  });

  test('when the record of its docked vessel skips ahead to a later sailing', () => {
    tracker.poll(10, buildReport(third));

    expect(listDeparted()).toEqual([]);
  });

  test('when the record skips ahead and the vessel is over one crossing late', () => {
    tracker.poll(54, buildReport(first));
    tracker.poll(55, buildReport(third));

    expect(tracker.getState(first).departed).toBe(false);
  });

  test('once a record that skipped ahead is corrected', () => {
    tracker.poll(55, buildReport(third));
    tracker.poll(56, buildReport(first));

    expect(listDeparted()).toEqual([]);
  });

  test('when its vessel leaves the dock over 20 minutes early', () => {
    tracker.poll(-20, buildReport(first, { leftDock: -21 }));

    expect(listDeparted()).toEqual([]);
  });

  test('when its vessel leaves the dock out of service', () => {
    tracker.poll(3, buildReport(first, { leftDock: 2, inService: false }));

    expect(listDeparted()).toEqual([]);
  });
});

describe('vessel assignment', () => {
  test('a replacement vessel takes over the rest of the rotation', () => {
    tracker.poll(3, buildReport(first, { leftDock: 2 }));
    tracker.poll(45, buildReport(second, KALEETAN));

    expect(listVesselNames()).toEqual(['Tacoma', 'Kaleetan', 'Kaleetan', 'Kaleetan']);
  });

  test('of two vessels on one rotation, the one on the later sailing takes the remaining sailings', () => {
    tracker.poll(45, buildReport(second, KALEETAN), buildReport(first));

    expect(listVesselNames()).toEqual(['Tacoma', 'Kaleetan', 'Kaleetan', 'Kaleetan']);
  });

  test('a docked vessel tracks its sailing and the later ones', () => {
    tracker.poll(45, buildReport(second));

    expect(ROTATION.map(tracker.isTracked)).toEqual([false, true, true, true]);
  });

  test('a vessel under way tracks only the later sailings', () => {
    tracker.poll(55, buildReport(second, { leftDock: 51 }));

    expect(ROTATION.map(tracker.isTracked)).toEqual([false, false, true, true]);
  });
});
