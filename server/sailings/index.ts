import type { RouteId, Sailing, SailingsReply, Vessel } from '@dockward/core';

import type { FerryFeeds } from '../operator/feeds';
import type { Base, Subject } from '../subject';

/** The one board of sailings, as of the latest polls. Reading it costs nothing and calls no one. */
export interface Board {
  day(routeId: RouteId, date: string): SailingsReply | undefined;
  sailing(id: string): Sailing | undefined;
  vessels(): Vessel[];
}

/** Fills in `forecast` and `fillHistory` on one route's sailings of one day, and changes nothing else. */
export type Foresee = (sailings: Sailing[], vessels: Vessel[], now: Date) => Sailing[];

export async function createSailings(_base: Base, _ferries: FerryFeeds, _foresee: Foresee): Promise<Board & Subject> {
  return { day: () => undefined, sailing: () => undefined, vessels: () => [] };
}
