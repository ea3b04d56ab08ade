import { RouteId } from '@dockward/core';

/** The operator's numbers for our routes. It counts each side of the triangle as a route. */
export const ROUTE_NUMBERS: Record<RouteId, number[]> = {
  'sea-bi': [5],
  'sea-br': [3],
  'ed-king': [6],
  'f-v-s': [14, 13, 15],
  'pd-tal': [1],
};

export function routesNumbered(numbers: unknown[]): RouteId[] {
  return RouteId.options.filter((routeId) => ROUTE_NUMBERS[routeId].some((number) => numbers.includes(number)));
}

/** Triangle bulletins also carry this route number, which has no timetable. */
const TRIANGLE_ALIAS = 29;

/** Whether all of the operator's `routeNumbers` belong to the same covered route. */
export function isSingleRoute(routeNumbers: unknown[]): boolean {
  return Object.values<unknown[]>(ROUTE_NUMBERS).some((ownNumbers) =>
    routeNumbers.every((number) => number === TRIANGLE_ALIAS || ownNumbers.includes(number)),
  );
}
