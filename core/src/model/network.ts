import { z } from 'zod';

import type { Point } from '../geo';

export const RouteId = z.enum(['sea-bi', 'sea-br', 'ed-king', 'f-v-s', 'pd-tal']);
export type RouteId = z.infer<typeof RouteId>;

export interface Route {
  id: RouteId;
  name: string;
  terminalIds: string[];
  color: string;
}

export interface Terminal extends Point {
  id: number;
  name: string;
  shortName: string;
  walkOnCutoffMin: number;
  vehicleCutoffMin: number;
  /** The cameras known to watch it, holding lanes first. `/cameras` has the current list. */
  cameraIds: string[];
  /** Where roads and footpaths reach it. `lat` and `lon` mark the berth, in the water. */
  entrance: Point;
}

export interface Direction {
  /** Departure and arrival terminal, as in "7-3". */
  id: string;
  routeId: RouteId;
  from: Terminal;
  to: Terminal;
  crossingMin: number;
}

type LatLon = [number, number];

function terminal(id: number, name: string, berth: LatLon, entrance: LatLon, cameraIds: number[]): Terminal {
  return {
    id,
    name,
    shortName: name.replace(' Island', ''),
    lat: berth[0],
    lon: berth[1],
    entrance: { lat: entrance[0], lon: entrance[1] },
    walkOnCutoffMin: 10,
    vehicleCutoffMin: 20,
    cameraIds: cameraIds.map(String),
  };
}

export const TERMINALS: readonly Terminal[] = [
  terminal(7, 'Seattle', [47.602501, -122.340472], [47.6026, -122.3376], [9035]),
  terminal(3, 'Bainbridge Island', [47.622339, -122.509617], [47.6231, -122.5108], [9040, 9476, 9477, 9478, 9479]),
  terminal(4, 'Bremerton', [47.561847, -122.624089], [47.5625, -122.6251], [9037]),
  terminal(8, 'Edmonds', [47.813378, -122.385378], [47.8125, -122.3829], [9155, 9156, 9157, 9159, 9160]),
  terminal(12, 'Kingston', [47.794606, -122.494328], [47.7963, -122.4965], [9151, 9152, 9153, 9154, 9813, 10266]),
  terminal(9, 'Fauntleroy', [47.5232, -122.3967], [47.5232, -122.3931], [9038, 9377, 9402, 9403, 9404]),
  terminal(22, 'Vashon Island', [47.51095, -122.463639], [47.5084, -122.4641], [9041, 9042, 9043, 9044, 9717]),
  terminal(20, 'Southworth', [47.513064, -122.495742], [47.5119, -122.4995], [9039, 9391]),
  terminal(16, 'Point Defiance', [47.306519, -122.514053], [47.3056, -122.5142], [9741, 9742]),
  terminal(21, 'Tahlequah', [47.331961, -122.507786], [47.3331, -122.5071], [9045, 9046]),
];

export const ROUTES: readonly Route[] = [
  { id: 'sea-bi', name: 'Seattle – Bainbridge', terminalIds: ['7', '3'], color: '#2f7fd1' },
  { id: 'sea-br', name: 'Seattle – Bremerton', terminalIds: ['7', '4'], color: '#7a6ad8' },
  { id: 'ed-king', name: 'Edmonds – Kingston', terminalIds: ['8', '12'], color: '#1493a3' },
  { id: 'f-v-s', name: 'Fauntleroy – Vashon – Southworth', terminalIds: ['9', '22', '20'], color: '#b65aae' },
  { id: 'pd-tal', name: 'Point Defiance – Tahlequah', terminalIds: ['16', '21'], color: '#6d86a3' },
];

function finder<Item extends { id: string | number }>(items: readonly Item[], noun: string) {
  const byId = new Map(items.map((item) => [item.id, item]));
  return (id: Item['id']): Item => {
    const item = byId.get(id);
    if (!item) throw new RangeError(`Dockward covers no ${noun} ${id}`);
    return item;
  };
}

export const terminalById = finder(TERMINALS, 'terminal');
export const routeById = finder(ROUTES, 'route');

function bothWays(routeId: RouteId, a: number, b: number, crossingMin: number): Direction[] {
  const oneWay = (from: number, to: number): Direction => ({
    id: `${from}-${to}`,
    routeId,
    from: terminalById(from),
    to: terminalById(to),
    crossingMin,
  });
  return [oneWay(a, b), oneWay(b, a)];
}

export const DIRECTIONS: readonly Direction[] = [
  ...bothWays('sea-bi', 7, 3, 35),
  ...bothWays('sea-br', 7, 4, 60),
  ...bothWays('ed-king', 8, 12, 30),
  ...bothWays('f-v-s', 9, 22, 20),
  ...bothWays('f-v-s', 9, 20, 40),
  ...bothWays('f-v-s', 22, 20, 10),
  ...bothWays('pd-tal', 16, 21, 15),
];

export const directionById = finder(DIRECTIONS, 'direction');

/** Undefined for a pair that Dockward does not cover. */
export function directionBetween(from: number | null, to: number | null): Direction | undefined {
  return DIRECTIONS.find((direction) => direction.from.id === from && direction.to.id === to);
}

export function oppositeOf({ from, to }: Direction): Direction {
  return directionById(`${to.id}-${from.id}`);
}

export const TerminalId = z.literal(TERMINALS.map(({ id }) => id));
export const DirectionId = z.literal(DIRECTIONS.map(({ id }) => id));
