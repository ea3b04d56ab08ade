import { isNearTerminal, isNoRouteCode, landfall, planTrip, getSailingStatus, terminalById } from '@dockward/core';
import fc from 'fast-check';

import { aBus, aDrive, aSailing, counted, delayed, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { createTime, getMinutesFromNow, planDrive, planTransit } from '../../support/plans';

function planWithTravel(travel, mode = 'drive', sailing = aSailing()) {
  return planTrip({ sailing, mode, bufferMin: 10, travel }, NOW);
}

describe('leave-by for a drive', () => {
  test('is departure minus cutoff, drive time and buffer', () => {
    expect(getMinutesFromNow(planDrive(aSailing()).leaveBy)).toBe(60 - 20 - 20 - 10);
  });

  test('moves later by the delay', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 90 }), (delayMin) => {
        expect(getMinutesFromNow(planDrive(delayed(aSailing(), delayMin)).leaveBy)).toBe(10 + delayMin);
      }),
    );
  });

  test('rounds the drive time up', () => {
    expect(planDrive(aSailing(), { drive: aDrive(20.1) })).toMatchObject({ travelMin: 21, leaveBy: createTime(9) });
  });

  test('rounds down to the minute', () => {
    expect(planDrive(aSailing({ scheduledDepart: inMinutes(60.75) })).leaveBy).toEqual(createTime(10));
  });

  test('uses a posted wait as the cutoff', () => {
    expect(planDrive(aSailing({ vehicleCutoffMin: 60 })).deadline).toEqual(NOW);
  });

  test('uses the drive time at the leave time, not the current one', () => {
    const drive = aDrive(20, { outlook: [20, 20, 20, 20, 50, 50, 50, 50, 50] });
    expect(planDrive(aSailing({ scheduledDepart: inMinutes(180) }), { drive }).travelMin).toBe(50);
  });

  test('interpolates between outlook steps', () => {
    const drive = aDrive(60, { outlook: [60, 60, 90] });
    expect(planDrive(aSailing(), { drive, now: createTime(20) }).travelMin).toBe(70);
  });

  test('uses the last outlook step beyond the end of the outlook', () => {
    const drive = aDrive(20, { outlook: [20, 35] });
    expect(planDrive(aSailing({ scheduledDepart: inMinutes(600) }), { drive }).travelMin).toBe(35);
  });
});

test('a forecast changes nothing in the plan', () => {
  fc.assert(
    fc.property(fc.nat(90), (minutes) => {
      const forecast = { minutes, lowMin: minutes, highMin: minutes };
      expect(planDrive(counted(aSailing({ forecast }), 40, 1))).toEqual(planDrive(counted(aSailing(), 40, 1)));
    }),
  );
});

test.each([
  [inMinutes(10), 'live'],
  [inMinutes(9), 'typical'],
  [null, 'typical'],
])('liveUntil %s labels the traffic as %s', (liveUntil, expectedTraffic) => {
  expect(planDrive(aSailing(), { drive: aDrive(20, { liveUntil }) }).traffic).toBe(expectedTraffic);
});

test.each([
  [{ cancelled: true }, 'cancelled'],
  [{ departed: true }, 'departed'],
  [{ takesCars: false }, 'noCars'],
])('a sailing with %o has no drive odds', (fields, expectedState) => {
  expect(planDrive(aSailing(fields))).toEqual({ state: expectedState });
});

test.each([
  [{ kind: 'needsStart' }, { state: 'needsStart' }],
  [{ kind: 'unknown' }, { state: 'travelUnknown' }],
  [
    { kind: 'noRoute', code: 'no_road_route' },
    { state: 'noRoute', code: 'no_road_route' },
  ],
])('travel %o gives %o', (travel, expectedPlan) => {
  expect(planWithTravel(travel)).toEqual(expectedPlan);
});

describe('a cached prediction', () => {
  const travel = { kind: 'cached', travelMin: 25, leaveBy: inMinutes(5) };

  test('follows a new delay when driving', () => {
    expect(planWithTravel(travel, 'drive', delayed(aSailing(), 7))).toMatchObject({
      leaveBy: createTime(12),
      traffic: null,
    });
  });

  test('keeps its leave-by on transit', () => {
    expect(planWithTravel(travel, 'transit', delayed(aSailing(), 7)).leaveBy).toEqual(createTime(5));
  });
});

describe('a walk-on', () => {
  const options = [aBus(15, 42)];

  test('uses no space term and no buffer', () => {
    expect(planTransit(counted(aSailing(), 0, 3), options)).toMatchObject({
      percent: 99,
      deck: null,
      timeOnly: false,
      bufferMin: 0,
    });
  });

  test('leaves when the connection starts', () => {
    expect(planTransit(aSailing(), options)).toMatchObject({ leaveBy: createTime(15), travelMin: 27 });
  });

  test('is unaffected by a posted wait for drivers', () => {
    expect(planTransit(aSailing({ vehicleCutoffMin: 60 }), options).deadline).toEqual(createTime(50));
  });

  test('can board a sailing that takes no cars', () => {
    expect(planTransit(aSailing({ takesCars: false }), options).state).toBe('planned');
  });

  test('has no connection when every option arrives after the cutoff', () => {
    expect(planTransit(aSailing(), [aBus(30, 51)])).toEqual({ state: 'noConnection' });
  });
});

test.each([
  [0, false, 'upcoming'],
  [-1, false, 'noLiveStatus'],
  [-90, false, 'noLiveStatus'],
  [-91, false, 'departed'],
  [-4, true, 'upcoming'],
])('a sailing scheduled in %i minutes with tracked=%s is %s', (minutes, tracked, expectedStatus) => {
  expect(getSailingStatus(aSailing({ scheduledDepart: inMinutes(minutes), tracked }), NOW)).toBe(expectedStatus);
});

test.each([
  [120, 'upcoming'],
  [121, 'departed'],
])('with a 120-minute bulletin, a sailing %i minutes past its time is %s', (elapsedMin, expectedStatus) => {
  const sailing = delayed(aSailing({ scheduledDepart: inMinutes(-elapsedMin) }), 0, 120);
  expect(getSailingStatus(sailing, NOW)).toBe(expectedStatus);
});

test('arrival includes the delay', () => {
  expect(landfall(delayed(aSailing(), 7))).toEqual(createTime(60 + 7 + 35));
});

test('arrival counts from leftDock once it is known', () => {
  expect(landfall(aSailing({ leftDock: inMinutes(63) }))).toEqual(createTime(63 + 35));
});

test.each([
  [190, true],
  [210, false],
])('%i m north of the Bainbridge entrance: near the terminal is %s', (metres, expected) => {
  const terminal = terminalById(3);
  expect(isNearTerminal({ ...terminal.entrance, lat: terminal.entrance.lat + metres / 111_195 }, terminal)).toBe(
    expected,
  );
});

test.each([
  ['outside_region', true],
  ['no_road_nearby', true],
  ['no_road_route', true],
  ['unavailable', false],
])('isNoRouteCode(%s) is %s', (code, expected) => {
  expect(isNoRouteCode(code)).toBe(expected);
});
