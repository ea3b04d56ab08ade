import type { RouteId, Sailing, SailingsReply, Vessel } from '@dockward/core';

import type { FerryFeeds } from '../operator/feeds';
import type { Base, Subject } from '../subject';

/** In-memory view of all sailings and vessels as of the latest polls. Reads do no I/O. */
export interface SailingBoard {
  getDay(routeId: RouteId, date: string): SailingsReply | undefined;
  getSailing(id: string): Sailing | undefined;
  getVessels(): Vessel[];
}

/** Returns `sailings` (one route, one service date) with `forecast` and `fillHistory` set and all else unchanged. */
export type AddForecasts = (sailings: Sailing[], vessels: Vessel[], now: Date) => Sailing[];

export async function createSailings(
  _base: Base,
  _ferries: FerryFeeds,
  _addForecasts: AddForecasts,
): Promise<SailingBoard & Subject> {
  return { getDay: () => undefined, getSailing: () => undefined, getVessels: () => [] };
}
