import { coarsen, metresBetween, type Point, Refusal, type Terminal, TERMINALS } from '@dockward/core';
import { LRUCache } from 'lru-cache';

import { createPathSummarizer, type RouteSummary } from './route';
import type { PathEdge, Router } from './router';
import type { CorridorTime } from '../operator/traffic';

/** Twice the 50,000 routes of a full reminder sweep, which would evict each entry before reuse in a smaller cache. */
const MAX_CACHED_ROUTES = 100_000;
const MAX_CACHED_CORRIDORS = 1_000;

/** The speed between the origin and the nearest mapped street: a driveway or a car park. */
const ACCESS_SPEED_KMH = 20;

/** A path that differs by more than this fraction from a corridor's published length follows other roads. */
const CORRIDOR_LENGTH_TOLERANCE = 0.07;

/** One imported road graph and the routes found on it. */
export interface RoadNetwork {
  /** Rejects with a `Refusal` when there is no route. */
  getRoute(origin: Point, terminal: Terminal): Promise<RouteSummary>;
  /** Null when the graph has no path that matches the corridor. */
  getCorridorRoute(corridor: CorridorTime): Promise<RouteSummary | null>;
}

/** Caches promises, so that concurrent calls share one search. A `Refusal` stays cached; any other error does not. */
function createSearchCache(maxEntries: number) {
  const cache = new LRUCache<string, Promise<RouteSummary>>({ max: maxEntries });
  return (key: string, search: () => Promise<RouteSummary>): Promise<RouteSummary> => {
    const cached = cache.get(key);
    if (cached) return cached;
    const result = search();
    cache.set(key, result);
    result.catch((error: unknown) => {
      if (!(error instanceof Refusal)) cache.delete(key);
    });
    return result;
  };
}

function createAccessEdge(origin: Point, streetPoint: Point): PathEdge {
  const lengthKm = metresBetween(origin, streetPoint) / 1000;
  const freeFlowMin = (lengthKm / ACCESS_SPEED_KMH) * 60;
  return { shape: [origin, streetPoint], lengthKm, freeFlowMin, roadClass: 'street', routeNumbers: [] };
}

/** The terminals whose entrance is near a street of the graph. */
export async function findCoveredTerminals(router: Router): Promise<Terminal[]> {
  const isCovered = await Promise.all(TERMINALS.map(({ entrance }) => router.hasStreetNear(entrance)));
  return TERMINALS.filter((_, index) => isCovered[index]);
}

export async function createRoadNetwork(router: Router): Promise<RoadNetwork> {
  const coveredTerminals = await findCoveredTerminals(router);
  const summarizePath = createPathSummarizer();
  const getCachedRoute = createSearchCache(MAX_CACHED_ROUTES);
  const getCachedCorridor = createSearchCache(MAX_CACHED_CORRIDORS);

  async function searchRoute(origin: Point, terminal: Terminal): Promise<RouteSummary> {
    // Checked first, because the router's `no_road_nearby` does not say which end has no road.
    if (!coveredTerminals.includes(terminal)) {
      throw new Refusal('not_imported', `The imported roads do not reach the ${terminal.name} terminal.`);
    }
    const edges = await router.findStreetPath(origin, terminal.entrance);
    return summarizePath([createAccessEdge(origin, edges[0]?.shape[0] ?? origin), ...edges]);
  }

  return {
    getRoute(exactOrigin, terminal) {
      const origin = coarsen(exactOrigin);
      return getCachedRoute([origin.lat, origin.lon, terminal.id].join(), () => searchRoute(origin, terminal));
    },

    async getCorridorRoute({ start, end, distanceKm }) {
      try {
        const route = await getCachedCorridor(JSON.stringify([start, end]), () =>
          router.findHighwayPath(start, end).then(summarizePath),
        );
        return Math.abs(route.distanceKm / distanceKm - 1) <= CORRIDOR_LENGTH_TOLERANCE ? route : null;
      } catch (error) {
        if (error instanceof Refusal) return null;
        throw error;
      }
    },
  };
}
