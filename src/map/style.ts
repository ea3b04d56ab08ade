import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Polygon, Position } from 'geojson';

import type { ChartPalette } from './chartPalettes';
import { CHART_BOUNDS } from './constants';
import { buildLabelLayers } from './labelLayers';
import { buildShapeLayers } from './shapeLayers';
import type { Bounds, ChartAssetUrls } from '../services/chart';

function buildRing([west, south, east, north]: Bounds): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Everything outside the tiles. `maxBounds` limits only the camera's centre, and this area must not read as water. */
const MARGIN: Polygon = {
  type: 'Polygon',
  coordinates: [buildRing([-140, 35, -105, 60]), buildRing(CHART_BOUNDS).reverse()],
};

/** The base chart. It has no live data, because MapLibre Native reloads every tile when its style changes. */
export function buildChartStyle(urls: ChartAssetUrls, palette: ChartPalette, textScale: number): StyleSpecification {
  return {
    version: 8,
    glyphs: urls.glyphs,
    sources: {
      chart: { type: 'vector', url: urls.tiles },
      margin: { type: 'geojson', data: MARGIN },
    },
    layers: [
      ...buildShapeLayers(palette),
      { id: 'margin', type: 'fill', source: 'margin', paint: { 'fill-color': palette.margin } },
      { id: 'border', type: 'line', source: 'margin', paint: { 'line-color': palette.shoreline, 'line-width': 2 } },
      ...buildLabelLayers(palette, textScale),
    ],
  };
}
