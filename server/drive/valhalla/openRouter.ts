import { access } from 'node:fs/promises';

import { type Point, Refusal } from '@dockward/core';
import type { Actor } from '@valhallajs/valhallajs';

import { createRouterConfig, DRIVING_OPTIONS, getArchivePath } from './config';
import { traceEdges } from './traceEdges';
import type { DirectedPoint } from '../../operator/traffic';
import type { PathEdge, Router } from '../router';

/** Valhalla's default of 35 km snaps a point in the Sound, or outside the graph, to a distant shore. */
const MAX_ROAD_DISTANCE_M = 1_500;
/** Wide enough to include both carriageways of a highway. */
const MAX_HIGHWAY_DISTANCE_M = 200;
/** Over 90°, because a highway signposted north can run due east. */
const SIGNPOSTED_HEADING_TOLERANCE_DEG = 110;

const ERROR_UNCONNECTED_REGIONS = 170;
const ERROR_NO_EDGE_NEARBY = 171;
const ERROR_NO_PATH = 442;

/**
 * The binding caches an engine per thread under the memory address of its `Actor` and never evicts it. If an `Actor`
 * were garbage-collected, a later one at the same address would route on the earlier one's tiles.
 */
const retainedActors: Actor[] = [];

/** The native module is imported here, on demand, because it throws on platforms that it has no binary for. */
export async function createActor(versionDirectory: string): Promise<Actor> {
  // Valhalla treats a missing archive as an empty graph.
  await access(getArchivePath(versionDirectory));
  const valhalla = await import('@valhallajs/valhallajs');
  const actor = new valhalla.Actor(createRouterConfig(versionDirectory));
  retainedActors.push(actor);
  return actor;
}

/** Without the filter, a point near a terminal snaps to the ferry way. */
function createRoadLocation({ lat, lon }: Point) {
  return { lat, lon, search_cutoff: MAX_ROAD_DISTANCE_M, search_filter: { exclude_ferry: true } };
}

/** A home beside a motorway or above a tunnel has no access to it. */
export function createStreetLocation(point: Point) {
  return {
    ...createRoadLocation(point),
    search_filter: { exclude_ferry: true, exclude_tunnel: true, exclude_ramp: true, max_road_class: 'trunk' },
  };
}

function createHighwayLocation({ lat, lon, headingDeg }: DirectedPoint) {
  return {
    lat,
    lon,
    heading: headingDeg,
    heading_tolerance: SIGNPOSTED_HEADING_TOLERANCE_DEG,
    radius: MAX_HIGHWAY_DISTANCE_M,
    rank_candidates: false,
    search_cutoff: MAX_HIGHWAY_DISTANCE_M,
    search_filter: { exclude_ferry: true, exclude_ramp: true, min_road_class: 'trunk' },
  };
}

function convertError(error: { code?: number }): unknown {
  switch (error.code) {
    case ERROR_NO_EDGE_NEARBY:
      return new Refusal('no_road_nearby', `There is no road within ${MAX_ROAD_DISTANCE_M} m of lat, lon.`);
    case ERROR_UNCONNECTED_REGIONS:
    case ERROR_NO_PATH:
      return new Refusal('no_road_route', 'No road connects lat, lon to the terminal without a ferry.');
    default:
      return error;
  }
}

export async function openRouter(versionDirectory: string): Promise<Router> {
  const actor = await createActor(versionDirectory);

  async function findPath(locations: object[]): Promise<PathEdge[]> {
    const { trip } = await actor
      .route({ ...DRIVING_OPTIONS, locations, directions_type: 'none' })
      .catch((error) => Promise.reject(convertError(error)));
    return traceEdges(actor, trip.legs[0]);
  }

  return {
    async findStreetPath(origin, destination) {
      try {
        return await findPath([createStreetLocation(origin), createStreetLocation(destination)]);
      } catch (error) {
        if (!(error instanceof Refusal) || error.code !== 'no_road_nearby') throw error;
        return findPath([createRoadLocation(origin), createStreetLocation(destination)]);
      }
    },
    findHighwayPath: (start, end) => findPath([start, end].map(createHighwayLocation)),
    async hasStreetNear(point) {
      const results = await actor.locate({ ...DRIVING_OPTIONS, locations: [createStreetLocation(point)] });
      return results[0].edges?.length > 0;
    },
  };
}
