import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { headingBetween, metresBetween, type Point } from '@dockward/core';
import type { FeatureCollection, Geometry, LineString } from 'geojson';

const LAYERS = join(dirname(fileURLToPath(import.meta.url)), '../../../assets/chart/layers');
const METRES_A_MINUTE_PER_KNOT = 1852 / 60;

/** The share of a crossing spent gathering speed, and again losing it. */
const RAMP = 0.1;

export interface Fix extends Point {
  headingDeg: number;
  speedKn: number;
}

export interface Track {
  /** The operator's abbreviation for the route. */
  route: string;
  legs: { from: Point; to: Point; metres: number }[];
}

function layer<Shape extends Geometry, Properties>(name: string) {
  const collection: FeatureCollection<Shape, Properties> = JSON.parse(
    readFileSync(join(LAYERS, `${name}.geojson`), 'utf8'),
  );
  return collection.features;
}

function trackThrough(route: string, points: Point[]): Track {
  const legs = points.flatMap((from, index) => {
    const to = points[index + 1];
    return to ? { from, to, metres: metresBetween(from, to) } : [];
  });
  return { route, legs: legs.filter(({ metres }) => metres > 0) };
}

const TRACKS = new Map(
  layer<LineString, { route: string; from_id: number; to_id: number }>('ferry_routes').flatMap(
    ({ geometry, properties: { route, from_id, to_id } }) => {
      const points = geometry.coordinates.map(([lon = 0, lat = 0]) => ({ lat, lon }));
      return [
        [`${from_id}-${to_id}`, trackThrough(route, points)],
        [`${to_id}-${from_id}`, trackThrough(route, points.toReversed())],
      ];
    },
  ),
);

/** Every terminal on the chart, those that Dockward does not cover included. */
export const TERMINAL_NAMES = new Map(
  layer<Geometry, { id: number; name: string }>('terminals').map(({ properties: { id, name } }) => [id, name]),
);

export function trackBetween(from: number, to: number): Track {
  const track = TRACKS.get(`${from}-${to}`);
  if (!track) throw new RangeError(`No boat sails from terminal ${from} to terminal ${to}`);
  return track;
}

/** The share of the distance that lies astern after that share of the time. */
function shareSailed(time: number): number {
  if (time > 0.5) return 1 - shareSailed(1 - time);
  return (time < RAMP ? time ** 2 / (2 * RAMP) : time - RAMP / 2) / (1 - RAMP);
}

/** Where a boat is `elapsedMin` into a crossing. Before it starts and after it ends, that is the berth. */
export function fixAlong({ legs }: Track, elapsedMin: number, crossingMin: number): Fix {
  const time = Math.min(Math.max(elapsedMin / crossingMin, 0), 1);
  const length = legs.reduce((sum, { metres }) => sum + metres, 0);
  const cruisingKn = length / (crossingMin * (1 - RAMP)) / METRES_A_MINUTE_PER_KNOT;

  let ahead = shareSailed(time) * length;
  const { from, to, metres } = legs.reduce((leg, next) => {
    if (ahead <= leg.metres) return leg;
    ahead -= leg.metres;
    return next;
  });
  return {
    lat: from.lat + ((to.lat - from.lat) * ahead) / metres,
    lon: from.lon + ((to.lon - from.lon) * ahead) / metres,
    headingDeg: headingBetween(from, to),
    speedKn: cruisingKn * Math.min(1, time / RAMP, (1 - time) / RAMP),
  };
}
