import { getFilterTracks, type RouteFilter } from './routeFilter';
import { LAYER_IDS } from '../../map/constants';
import { interpolateByZoom } from '../../map/expressions';
import type { ChartTheme } from '../../map/useChartTheme';
import type { ChartOverlay } from '../../services/chart';

const SOURCE_ID = 'filtered-tracks';

/** Highlights the tracks of the routes that `filter` selects. */
export function buildTrackOverlay(filter: RouteFilter, { palette }: ChartTheme): ChartOverlay {
  return {
    id: SOURCE_ID,
    data: {
      type: 'FeatureCollection',
      features: getFilterTracks(filter).map((coordinates) => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'LineString', coordinates },
      })),
    },
    layers: [
      {
        id: 'track-highlight',
        type: 'line',
        source: SOURCE_ID,
        beforeId: LAYER_IDS.terminalSymbols,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': palette.track, 'line-opacity': 0.18, 'line-width': interpolateByZoom([7, 5], [13, 16]) },
      },
    ],
  };
}
