import type { LayerSpecification } from '@maplibre/maplibre-react-native';

import type { ChartPalette } from './chartPalettes';
import { LAYER_IDS } from './constants';
import { type Expression, interpolateByZoom, matchProperty, selectTileLayer } from './expressions';

const ROUND_JOIN = { 'line-join': 'round' } as const;

function buildShoreBand(withinMetres: number, color: string): LayerSpecification {
  return {
    id: `shore-band-${withinMetres}`,
    type: 'fill',
    ...selectTileLayer('shore_bands'),
    filter: matchProperty('within_m', withinMetres),
    paint: { 'fill-color': color },
  };
}

function buildShoreline(tileLayer: string, color: string): LayerSpecification {
  return {
    id: `${tileLayer}-shoreline`,
    type: 'line',
    ...selectTileLayer(tileLayer),
    layout: ROUND_JOIN,
    paint: { 'line-color': color, 'line-width': interpolateByZoom([7, 0.5], [10, 0.9], [14, 1.6]) },
  };
}

/** Water, land, graticule, compass rose, tracks and terminals, from bottom to top. */
export function buildShapeLayers(palette: ChartPalette): LayerSpecification[] {
  const trackColor: Expression = ['case', matchProperty('covered', true), palette.track, palette.otherTrack];
  return [
    { id: 'water', type: 'background', paint: { 'background-color': palette.water } },
    buildShoreBand(700, palette.outerBand),
    buildShoreBand(350, palette.middleBand),
    buildShoreBand(120, palette.innerBand),
    { id: 'land', type: 'fill', ...selectTileLayer('land'), paint: { 'fill-color': palette.land } },
    {
      id: 'shore-tint',
      type: 'line',
      ...selectTileLayer('land'),
      minzoom: 9,
      layout: ROUND_JOIN,
      paint: {
        'line-color': palette.shoreTint,
        'line-width': interpolateByZoom([9, 2], [14, 10]),
        'line-offset': interpolateByZoom([9, 1], [14, 3]),
        'line-blur': interpolateByZoom([9, 1], [14, 6]),
      },
    },
    { id: 'lakes', type: 'fill', ...selectTileLayer('lakes'), paint: { 'fill-color': palette.middleBand } },
    buildShoreline('land', palette.shoreline),
    buildShoreline('lakes', palette.shoreline),
    {
      id: 'graticule',
      type: 'line',
      ...selectTileLayer('graticule'),
      paint: { 'line-color': palette.graticule, 'line-opacity': 0.25, 'line-width': 0.7 },
    },
    {
      id: 'compass-rose-fill',
      type: 'fill',
      ...selectTileLayer('compass_rose'),
      filter: matchProperty('part', 'fill'),
      paint: { 'fill-color': palette.track, 'fill-opacity': 0.4 },
    },
    {
      id: 'compass-rose-outline',
      type: 'line',
      ...selectTileLayer('compass_rose'),
      filter: matchProperty('part', 'outline'),
      paint: { 'line-color': palette.track, 'line-opacity': 0.5, 'line-width': 0.7 },
    },
    {
      id: 'tracks',
      type: 'line',
      ...selectTileLayer('ferry_routes'),
      layout: ROUND_JOIN,
      paint: { 'line-color': trackColor, 'line-width': interpolateByZoom([7, 0.9], [13, 2]), 'line-dasharray': [4, 3] },
    },
    {
      id: 'docks',
      type: 'line',
      ...selectTileLayer('docks'),
      minzoom: 11,
      paint: { 'line-color': palette.shoreline, 'line-width': interpolateByZoom([11, 2], [14, 7]) },
    },
    {
      id: LAYER_IDS.terminalSymbols,
      type: 'circle',
      ...selectTileLayer('terminals'),
      paint: {
        'circle-radius': interpolateByZoom([7, 2], [10, 3.5], [14, 6]),
        'circle-color': palette.water,
        'circle-stroke-color': trackColor,
        'circle-stroke-width': interpolateByZoom([7, 1.4], [10, 2.2]),
      },
    },
  ];
}
