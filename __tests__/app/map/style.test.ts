import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { NOW } from '../../../dev/fixtures/rows';
import { buildTrackOverlay } from '../../../src/features/fleet/trackOverlay';
import { buildVesselOverlay } from '../../../src/features/fleet/vesselOverlay';
import { CHART_PALETTES } from '../../../src/map/chartPalettes';
import { FONTS } from '../../../src/map/constants';
import { buildRiderOverlay } from '../../../src/map/riderOverlay';
import { buildChartStyle } from '../../../src/map/style';
import { palettes } from '../../../src/theme/palettes';
import { createVessel } from '../../support/vessels';

const URLS = { tiles: 'pmtiles://file:///chart.pmtiles', glyphs: 'file:///glyphs/{fontstack}-{range}.pbf' };

describe.each(Object.keys(CHART_PALETTES))('%s style with every overlay', (themeName) => {
  const theme = { palette: CHART_PALETTES[themeName], colors: palettes[themeName], textScale: 1 };
  const baseStyle = buildChartStyle(URLS, theme.palette, theme.textScale);
  const overlays = [
    buildTrackOverlay('f-v-s', theme),
    buildRiderOverlay({ lat: 47.7, lon: -122.6 }, theme),
    buildVesselOverlay({ vessels: [createVessel()], selectedId: null, now: new Date(NOW), theme }),
  ];
  const overlayLayers = overlays.flatMap(({ layers }) => layers);
  const style = {
    ...baseStyle,
    sources: {
      ...baseStyle.sources,
      ...Object.fromEntries(overlays.map(({ id, data }) => [id, { type: 'geojson', data }])),
    },
    layers: [...baseStyle.layers, ...overlayLayers.map(({ beforeId, ...layer }) => layer)],
  };

  test("passes MapLibre's validator", () => {
    expect(validateStyleMin(style)).toEqual([]);
  });

  test('gives each text layer exactly one bundled font', () => {
    const textLayers = style.layers.filter(({ layout }) => layout?.['text-field']);

    expect(new Set(textLayers.map(({ layout }) => String(layout['text-font'])))).toEqual(new Set(Object.values(FONTS)));
  });

  test('inserts overlay layers only beneath layers that exist', () => {
    const beforeIds = overlayLayers.flatMap(({ beforeId }) => beforeId ?? []);

    expect(baseStyle.layers.map(({ id }) => id)).toEqual(expect.arrayContaining(beforeIds));
  });

  test('uses no colour interpolation that MapLibre Native lacks', () => {
    expect(JSON.stringify(style)).not.toMatch(/interpolate-(hcl|lab)/);
  });

  test('refers to no network resource', () => {
    expect(JSON.stringify(style)).not.toMatch(/https?:/);
  });
});
