import { headingBetween, metresBetween, type Point } from '@dockward/core';

import type { PathEdge } from './router';
import { getTypicalTime, type TypicalTime } from './traffic/typical';
import type { DirectedPoint } from '../operator/traffic';

/** Shorter than the usual 800 m between sensor stations, so that one station describes a whole segment. */
const MAX_SEGMENT_KM = 0.5;

/** A short stretch of one highway carriageway, located by its midpoint. */
export interface HighwaySegment extends DirectedPoint, TypicalTime {
  lengthKm: number;
  freeFlowMin: number;
  routeNumbers: number[];
}

/** What is cached of a path: enough to compute its drive time under any traffic without another search. */
export interface RouteSummary extends TypicalTime {
  distanceKm: number;
  freeFlowMin: number;
  segments: HighwaySegment[];
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}

/** The position and heading `distanceM` along `shape`, or undefined past its end. */
function findPointAlong(shape: Point[], distanceM: number): DirectedPoint | undefined {
  let remainingM = distanceM;
  for (const [index, from] of shape.entries()) {
    const to = shape[index + 1] ?? from;
    const lengthM = metresBetween(from, to);
    if (remainingM < lengthM) {
      return { ...interpolatePoint(from, to, remainingM / lengthM), headingDeg: headingBetween(from, to) };
    }
    remainingM -= lengthM;
  }
  return undefined;
}

function splitEdge(edge: PathEdge): HighwaySegment[] {
  const segmentCount = Math.ceil(edge.lengthKm / MAX_SEGMENT_KM);
  const lengthKm = edge.lengthKm / segmentCount;
  const freeFlowMin = edge.freeFlowMin / segmentCount;
  const typicalTime = getTypicalTime({ ...edge, freeFlowMin });
  return Array.from({ length: segmentCount }, (_, index) => findPointAlong(edge.shape, (index + 0.5) * lengthKm * 1000))
    .filter((midpoint) => midpoint !== undefined)
    .map((midpoint) => ({ ...midpoint, ...typicalTime, lengthKm, freeFlowMin, routeNumbers: edge.routeNumbers }));
}

/**
 * Returns a function that summarizes the paths of one road graph. Summaries share the segments of the edges that they
 * have in common, so segment memory is bounded by the size of the highway network, not by the number of routes.
 */
export function createPathSummarizer(): (edges: PathEdge[]) => RouteSummary {
  const segmentsByEdge = new Map<string, HighwaySegment[]>();

  function getSegments(edge: PathEdge): HighwaySegment[] {
    const key = JSON.stringify([edge.shape[0], edge.shape.at(-1)]);
    let segments = segmentsByEdge.get(key);
    if (!segments) {
      segments = splitEdge(edge);
      segmentsByEdge.set(key, segments);
    }
    return segments;
  }

  return (edges) => {
    const segments = edges.filter((edge) => edge.roadClass !== 'street').flatMap(getSegments);
    const summary = { distanceKm: 0, freeFlowMin: 0, offPeakMin: 0, peakDelayMin: 0, segments };
    for (const edge of edges) {
      const { offPeakMin, peakDelayMin } = getTypicalTime(edge);
      summary.distanceKm += edge.lengthKm;
      summary.freeFlowMin += edge.freeFlowMin;
      summary.offPeakMin += offPeakMin;
      summary.peakDelayMin += peakDelayMin;
    }
    return summary;
  };
}
