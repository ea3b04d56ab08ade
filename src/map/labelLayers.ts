import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import type { ChartPalette } from './chartPalettes';
import { FONTS, LAYER_IDS } from './constants';
import { type Expression, interpolateByZoom, matchProperty, selectTileLayer } from './expressions';

/** Terminal ids by label anchor. Each name goes on the landward side, clear of the track. */
const TERMINAL_IDS_BY_ANCHOR = {
  left: [7, 8, 9, 11, 13, 14, 16],
  right: [5, 10, 12, 17, 18, 19],
  bottomRight: [20],
  top: [1, 22],
};

const TERMINAL_ANCHOR: Expression = [
  'match',
  ['get', 'id'],
  TERMINAL_IDS_BY_ANCHOR.left,
  'left',
  TERMINAL_IDS_BY_ANCHOR.right,
  'right',
  TERMINAL_IDS_BY_ANCHOR.top,
  'top',
  TERMINAL_IDS_BY_ANCHOR.bottomRight,
  'bottom-right',
  'bottom',
];

/** Text layers from lowest to highest collision priority. `textScale` multiplies every font size. */
export function buildLabelLayers(palette: ChartPalette, textScale: number): SymbolLayerSpecification[] {
  const scaleText = (atZoom8: number, atZoom13: number) =>
    interpolateByZoom([8, atZoom8 * textScale], [13, atZoom13 * textScale]);
  const landHalo = { 'text-halo-color': palette.land, 'text-halo-width': 1.2 };
  return [
    {
      id: 'graticule-labels',
      type: 'symbol',
      ...selectTileLayer('graticule'),
      minzoom: 10,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 600,
        'text-field': ['get', 'label'],
        'text-font': [FONTS.regular],
        'text-size': 10 * textScale,
        'text-offset': [0, -0.7],
      },
      paint: { 'text-color': palette.gridLabel },
    },
    {
      id: 'compass-rose-label',
      type: 'symbol',
      ...selectTileLayer('compass_rose'),
      filter: matchProperty('part', 'north'),
      layout: { 'text-field': 'N', 'text-font': [FONTS.bold], 'text-size': 10, 'text-anchor': 'bottom' },
      paint: { 'text-color': palette.track },
    },
    {
      id: 'town-labels',
      type: 'symbol',
      ...selectTileLayer('names'),
      filter: ['any', matchProperty('kind', 'town'), matchProperty('kind', 'locality')],
      layout: {
        'symbol-sort-key': ['get', 'minzoom'],
        'text-field': ['get', 'name'],
        'text-font': [FONTS.regular],
        'text-size': scaleText(11, 14),
        'text-max-width': 7,
        'text-padding': 6,
      },
      paint: { 'text-color': palette.townLabel, ...landHalo },
    },
    {
      id: 'island-labels',
      type: 'symbol',
      ...selectTileLayer('names'),
      filter: matchProperty('kind', 'island'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [FONTS.regular],
        'text-size': scaleText(9, 13),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.18,
        'text-max-width': 6,
      },
      paint: { 'text-color': palette.islandLabel, ...landHalo },
    },
    {
      id: 'water-labels',
      type: 'symbol',
      ...selectTileLayer('names'),
      filter: matchProperty('kind', 'water'),
      layout: {
        'symbol-sort-key': ['get', 'minzoom'],
        'text-field': ['get', 'name'],
        'text-font': [FONTS.italic],
        'text-size': ['case', ['<=', ['get', 'minzoom'], 7], 14 * textScale, 11 * textScale],
        'text-rotate': ['coalesce', ['get', 'rotate'], 0],
        'text-letter-spacing': 0.1,
        'text-max-width': ['case', ['has', 'rotate'], 20, 6],
      },
      paint: { 'text-color': palette.waterLabel },
    },
    {
      id: LAYER_IDS.terminalLabels,
      type: 'symbol',
      ...selectTileLayer('terminals'),
      layout: {
        'symbol-sort-key': ['get', 'id'],
        'text-field': ['get', 'name'],
        'text-font': [FONTS.bold],
        'text-size': scaleText(11.5, 15),
        'text-anchor': TERMINAL_ANCHOR,
        'text-radial-offset': 1.2,
      },
      paint: { 'text-color': palette.terminalLabel, 'text-halo-color': palette.water, 'text-halo-width': 1.5 },
    },
  ];
}
