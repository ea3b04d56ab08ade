import type { Actor } from '@valhallajs/valhallajs';

import { DRIVING_OPTIONS } from './config';
import { decodePolyline } from './polyline';
import type { PathEdge } from '../router';

const ROUTE_NUMBER = /^(?:I|US|SR|WA)[ -](\d+)/;

const TRACE_ATTRIBUTES = [
  'shape',
  'edge.names',
  'edge.length',
  'edge.road_class',
  'edge.use',
  'edge.begin_shape_index',
  'edge.end_shape_index',
  'node.elapsed_time',
];

/** One leg of a `route` response. `time` is in seconds and `length` in kilometres. */
interface RouteLeg {
  shape: string;
  summary: { time: number; length: number };
}

interface TraceResponse {
  shape: string;
  edges: {
    names?: string[];
    length: number;
    road_class: string;
    use: string;
    begin_shape_index: number;
    end_shape_index: number;
    end_node: { elapsed_time: number };
  }[];
}

function parseRouteNumbers(names: string[]): number[] {
  return names.flatMap((name) => ROUTE_NUMBER.exec(name)?.[1] ?? []).map(Number);
}

function convertRoadClass(roadClass: string, use: string): PathEdge['roadClass'] {
  return use === 'road' && (roadClass === 'motorway' || roadClass === 'trunk') ? roadClass : 'street';
}

function convertTrace({ shape, edges }: TraceResponse): PathEdge[] {
  const points = decodePolyline(shape);
  return edges.map((edge, index) => ({
    shape: points.slice(edge.begin_shape_index, edge.end_shape_index + 1),
    lengthKm: edge.length,
    freeFlowMin: (edge.end_node.elapsed_time - (edges[index - 1]?.end_node.elapsed_time ?? 0)) / 60,
    roadClass: convertRoadClass(edge.road_class, edge.use),
    routeNumbers: parseRouteNumbers(edge.names ?? []),
  }));
}

/**
 * Recovers the edges of a route by matching its shape to the graph. Matching can miss part of a route, or all of a
 * very short one, so a final street edge holds whatever the leg's totals have beyond the matched edges.
 */
export async function traceEdges(actor: Actor, { shape, summary }: RouteLeg): Promise<PathEdge[]> {
  const edges = await actor
    .traceAttributes({
      ...DRIVING_OPTIONS,
      encoded_polyline: shape,
      shape_match: 'walk_or_snap',
      filters: { action: 'include', attributes: TRACE_ATTRIBUTES },
    })
    .then(
      (response) => convertTrace(response as TraceResponse),
      () => [],
    );
  const matchedKm = edges.reduce((sum, edge) => sum + edge.lengthKm, 0);
  const matchedMin = edges.reduce((sum, edge) => sum + edge.freeFlowMin, 0);
  const remainder: PathEdge = {
    shape: edges.at(-1)?.shape ?? decodePolyline(shape),
    lengthKm: Math.max(0, summary.length - matchedKm),
    freeFlowMin: Math.max(0, summary.time / 60 - matchedMin),
    roadClass: 'street',
    routeNumbers: [],
  };
  return [...edges, remainder];
}
