import type { Point } from '@dockward/core';

import { toLngLat } from './geometry';
import type { ChartTheme } from './useChartTheme';
import type { ChartOverlay } from '../services/chart';

const SOURCE_ID = 'rider';

/** The conventional blue location dot. The overlay is empty when `position` is null. */
export function buildRiderOverlay(position: Point | null, { colors }: ChartTheme): ChartOverlay {
  return {
    id: SOURCE_ID,
    data: {
      type: 'FeatureCollection',
      features: position
        ? [{ type: 'Feature', properties: {}, geometry: { type: 'Point', coordinates: toLngLat(position) } }]
        : [],
    },
    layers: [
      {
        id: 'rider-halo',
        type: 'circle',
        source: SOURCE_ID,
        paint: { 'circle-radius': 17, 'circle-color': colors.accent, 'circle-opacity': 0.2 },
      },
      {
        id: 'rider-dot',
        type: 'circle',
        source: SOURCE_ID,
        paint: {
          'circle-radius': 6,
          'circle-color': colors.accent,
          'circle-stroke-color': '#ffffff',
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}
