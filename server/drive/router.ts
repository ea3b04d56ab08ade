import type { Point } from '@dockward/core';

import type { DirectedPoint } from '../operator/traffic';

/** The part of a path between two junctions. */
export interface PathEdge {
  shape: Point[];
  lengthKm: number;
  /** On an empty road, including the turn onto this edge. */
  freeFlowMin: number;
  /** Ramps count as streets. WSDOT's readings describe only highways: motorways and trunk roads. */
  roadClass: 'motorway' | 'trunk' | 'street';
  /** 5 for "I 5", 520 for "SR 520". */
  routeNumbers: number[];
}

/** Searches a road graph. No path uses a ferry. Searches reject with `no_road_nearby` or `no_road_route`. */
export interface Router {
  /** Between the streets nearest to the two points. An origin with no street nearby can start on a motorway. */
  findStreetPath(origin: Point, destination: Point): Promise<PathEdge[]>;
  /** Between two points on highway carriageways. */
  findHighwayPath(start: DirectedPoint, end: DirectedPoint): Promise<PathEdge[]>;
  hasStreetNear(point: Point): Promise<boolean>;
}
