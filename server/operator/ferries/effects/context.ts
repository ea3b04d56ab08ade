import { DIRECTIONS, type RouteId } from '@dockward/core';

/** The structured fields of a bulletin, against which its text is interpreted. */
export interface BulletinContext {
  routeIds: RouteId[];
  /** False when the bulletin is also posted to another route, covered or not. */
  isSingleRoute: boolean;
  publishedAt: Date;
}

/** The terminals that the bulletin's routes serve from `terminalId`. */
export function listDestinationIds(terminalId: number, { routeIds }: BulletinContext): number[] {
  return DIRECTIONS.filter(({ from, routeId }) => from.id === terminalId && routeIds.includes(routeId)).map(
    ({ to }) => to.id,
  );
}
