import fc from 'fast-check';

import { inMinutes, NOW } from '../../../dev/fixtures/rows';
import { pickVessel } from '../../../src/features/fleet/pickVessel';
import { buildVesselOverlay } from '../../../src/features/fleet/vesselOverlay';
import { getCrossingProgress, getHullName } from '../../../src/features/fleet/vesselState';
import { formatActivity, formatRouteName } from '../../../src/features/fleet/vesselText';
import { createI18n } from '../../../src/i18n/i18n';
import { CHART_PALETTES } from '../../../src/map/chartPalettes';
import { palettes } from '../../../src/theme/palettes';
import { createVessel } from '../../support/vessels';

const now = new Date(NOW);
const i18n = createI18n('en', true, { offsetMin: -480, change: null });

describe('getHullName', () => {
  test.each([
    [{}, 'underway'],
    [{ lateMin: 5 }, 'underwayLate'],
    [{ atDock: true }, 'docked'],
    [{ atDock: true, lateMin: 7 }, 'dockedLate'],
    [{ updatedAt: inMinutes(-5) }, 'underway'],
    [{ updatedAt: inMinutes(-6), lateMin: 7 }, 'stale'],
    [{ inService: false, updatedAt: inMinutes(-600), lateMin: 7 }, 'outOfService'],
  ])('%j is %s', (fields, expected) => {
    expect(getHullName(createVessel(fields), now)).toBe(expected);
  });
});

describe('getCrossingProgress', () => {
  test('is the elapsed fraction of the time from departure to ETA', () => {
    expect(getCrossingProgress(createVessel(), now)).toBeCloseTo(18 / 33);
  });

  test('is between 0 and 1 for any departure time and ETA', () => {
    const time = fc.integer({ min: -8, max: 8 }).map((minutes) => inMinutes(minutes));
    fc.assert(
      fc.property(fc.option(time), fc.option(time), (leftDock, eta) => {
        const progress = getCrossingProgress(createVessel({ leftDock, eta }), now);
        expect(progress).toBeGreaterThanOrEqual(0);
        expect(progress).toBeLessThanOrEqual(1);
      }),
    );
  });
});

describe('pickVessel', () => {
  const tapPoint = { lat: 47.6, lon: -122.4 };
  const overlapping = [1, 2, 3].map((id) => createVessel({ id, lat: 47.6 + id * 0.0003, lon: -122.4 }));
  const distant = createVessel({ id: 4, lat: 47.61, lon: -122.4 });

  test('picks the nearest candidate even when a distant one is selected', () => {
    expect(pickVessel([overlapping[0], distant, overlapping[1]], tapPoint, distant.id).id).toBe(1);
  });

  test('cycles through overlapping vessels', () => {
    const pickedIds = [1, 2, 3].map((selectedId) => pickVessel([...overlapping, distant], tapPoint, selectedId).id);

    expect(pickedIds).toEqual([2, 3, 1]);
  });
});

describe('chart label', () => {
  function getLabel(fields) {
    const theme = { palette: CHART_PALETTES.light, colors: palettes.light, textScale: 1 };
    return buildVesselOverlay({ vessels: [createVessel(fields)], selectedId: null, now, i18n, theme }).data.features[0]
      .properties.label;
  }

  test('includes the lateness', () => {
    expect(getLabel({ lateMin: 7 })).toBe('Wenatchee\n+7\u00a0min');
  });

  test('contains only bundled glyphs for any vessel name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (name) => {
        expect(getLabel({ name })).not.toMatch(/[\u0100-\uffff]/);
      }),
    );
  });
});

describe('formatActivity', () => {
  test.each([
    [{ eta: null }, 'To Seattle'],
    [{ arrivingTerminalName: null }, 'Under way'],
    [{ atDock: true, departingTerminalName: null }, 'At the dock'],
  ])('%j is "%s"', (fields, expected) => {
    expect(formatActivity(createVessel(fields), now, i18n)).toBe(expected);
  });
});

describe('formatRouteName', () => {
  test.each([
    [{ routeId: null, departingTerminalName: 'Mukilteo', arrivingTerminalName: 'Clinton' }, 'Mukilteo – Clinton'],
    [{ routeId: null, arrivingTerminalName: null }, 'On another route'],
    [{ inService: false }, 'Not on a route'],
  ])('%j is "%s"', (fields, expected) => {
    expect(formatRouteName(createVessel(fields), i18n)).toBe(expected);
  });
});
