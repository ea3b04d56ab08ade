import type { Vessel } from '@dockward/core';
import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';

import { getHullName, isLate } from './vesselState';
import type { I18n } from '../../i18n/i18n';
import { FONTS, GLYPH_RANGE, HULL_IMAGE_SIZE, LAYER_IDS } from '../../map/constants';
import { interpolateByZoom, matchProperty } from '../../map/expressions';
import { toLngLat } from '../../map/geometry';
import type { ChartTheme } from '../../map/useChartTheme';
import type { ChartOverlay } from '../../services/chart';

const SOURCE_ID = 'vessels';

/** In ascending priority. A later one is drawn on top, and keeps its label in a collision. */
const EMPHASES = ['idle', 'normal', 'late', 'selected'] as const;

interface Options {
  vessels: Vessel[];
  selectedId: number | null;
  now: Date;
  i18n: I18n;
  theme: ChartTheme;
}

/** Replaces characters that have no bundled glyph. One of them can leave a whole tile undrawn in MapLibre Native. */
function replaceUnbundledCharacters(text: string): string {
  return [...text].map((character) => (character.charCodeAt(0) > GLYPH_RANGE.end ? ' ' : character)).join('');
}

function getEmphasis(vessel: Vessel, { selectedId, now }: Options): (typeof EMPHASES)[number] {
  if (vessel.id === selectedId) return 'selected';
  if (isLate(vessel, now)) return 'late';
  return vessel.inService ? 'normal' : 'idle';
}

function buildFeature(vessel: Vessel, options: Options): Feature {
  const { now, i18n } = options;
  const emphasis = getEmphasis(vessel, options);
  const label = isLate(vessel, now)
    ? `${vessel.name}\n+${i18n.t('common.minutes', { minutes: vessel.lateMin })}`
    : vessel.name;
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLngLat(vessel) },
    properties: {
      vesselId: vessel.id,
      hull: getHullName(vessel, now),
      heading: vessel.headingDeg,
      label: replaceUnbundledCharacters(label),
      emphasis,
      // MapLibre draws overlapping icons in ascending key order, but places the label with the lowest key first.
      hullSortKey: EMPHASES.indexOf(emphasis),
      labelSortKey: EMPHASES.length - EMPHASES.indexOf(emphasis),
    },
  };
}

function buildLabelLayer({
  palette,
  colors,
  textScale,
}: ChartTheme): Omit<SymbolLayerSpecification, 'id'> & { beforeId: string } {
  return {
    type: 'symbol',
    source: SOURCE_ID,
    beforeId: LAYER_IDS.terminalLabels,
    layout: {
      'symbol-sort-key': ['get', 'labelSortKey'],
      'text-field': ['get', 'label'],
      'text-font': [FONTS.bold],
      'text-size': interpolateByZoom([8, 10.5 * textScale], [13, 14 * textScale]),
      'text-line-height': 1.1,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': ['case', matchProperty('emphasis', 'selected'), 2.4, 1.5],
    },
    paint: {
      'text-color': ['case', matchProperty('emphasis', 'late'), colors.warning, colors.text],
      'text-halo-color': palette.water,
      'text-halo-width': 1.5,
    },
  };
}

function buildLayers(theme: ChartTheme): ChartOverlay['layers'] {
  const { colors } = theme;
  return [
    {
      id: 'vessel-selection',
      type: 'circle',
      source: SOURCE_ID,
      beforeId: LAYER_IDS.terminalSymbols,
      filter: matchProperty('emphasis', 'selected'),
      paint: {
        'circle-radius': interpolateByZoom([8, 19], [13, 30]),
        'circle-color': colors.accent,
        'circle-opacity': 0.18,
        'circle-stroke-color': colors.accent,
        'circle-stroke-width': 2,
      },
    },
    // Idle vessels are moored side by side, so their names would crowd out the others at a low zoom.
    { ...buildLabelLayer(theme), id: 'idle-vessel-labels', filter: matchProperty('emphasis', 'idle'), minzoom: 12 },
    { ...buildLabelLayer(theme), id: 'vessel-labels', filter: ['!=', ['get', 'emphasis'], 'idle'] },
    {
      id: 'vessel-hulls',
      type: 'symbol',
      source: SOURCE_ID,
      layout: {
        'symbol-sort-key': ['get', 'hullSortKey'],
        'icon-image': ['get', 'hull'],
        'icon-size': interpolateByZoom([8, 34 / HULL_IMAGE_SIZE], [13, 58 / HULL_IMAGE_SIZE]),
        'icon-rotate': ['get', 'heading'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
  ];
}

/** Each vessel as a labelled hull that points along its heading. A feature's `vesselId` property identifies it. */
export function buildVesselOverlay(options: Options): ChartOverlay {
  return {
    id: SOURCE_ID,
    data: { type: 'FeatureCollection', features: options.vessels.map((vessel) => buildFeature(vessel, options)) },
    layers: buildLayers(options.theme),
    isPressable: true,
  };
}
