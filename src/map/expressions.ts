import type { FilterSpecification, LineLayerSpecification } from '@maplibre/maplibre-react-native';

/** The package exports no expression type. These are the array forms that a filter and a paint property share. */
export type Expression = Extract<NonNullable<LineLayerSpecification['paint']>['line-width'], FilterSpecification>;

/** A value that changes linearly between `[zoom, value]` stops and is constant outside them. */
export function interpolateByZoom(...stops: [zoom: number, value: number][]): Expression {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

export function matchProperty(name: string, value: string | number | boolean): Expression {
  return ['==', ['get', name], value];
}

/** The `source` and `source-layer` of a style layer that draws the bundled tiles. */
export function selectTileLayer(name: string) {
  return { source: 'chart', 'source-layer': name };
}
