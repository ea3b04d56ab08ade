import { type RouteId, ROUTES, type Vessel } from '@dockward/core';
import type { Position } from 'geojson';

import tracks from '../../../assets/chart/tracks.json';
import { computeBounds } from '../../map/geometry';
import type { Bounds } from '../../services/chart';

/** `other` is every route that Dockward does not cover. */
export type RouteFilter = 'all' | RouteId | 'other';

export type VesselGroupId = RouteId | 'other' | 'outOfService';

const ROUTE_IDS = ROUTES.map(({ id }) => id);

export const ROUTE_FILTERS: RouteFilter[] = ['all', ...ROUTE_IDS, 'other'];

const GROUP_IDS: VesselGroupId[] = [...ROUTE_IDS, 'other', 'outOfService'];

function getGroupId(vessel: Vessel): VesselGroupId {
  return vessel.inService ? (vessel.routeId ?? 'other') : 'outOfService';
}

export function filterVessels(vessels: Vessel[], filter: RouteFilter): Vessel[] {
  return filter === 'all' ? vessels : vessels.filter((vessel) => getGroupId(vessel) === filter);
}

/** The non-empty groups in display order. Each is sorted by name, so a refresh does not reorder its rows. */
export function groupVessels(vessels: Vessel[]): { id: VesselGroupId; vessels: Vessel[] }[] {
  const sorted = [...vessels].sort((a, b) => a.name.localeCompare(b.name));
  const groups = GROUP_IDS.map((id) => ({ id, vessels: sorted.filter((vessel) => getGroupId(vessel) === id) }));
  return groups.filter((group) => group.vessels.length > 0);
}

/** The lines to highlight. There are none for `all`. */
export function getFilterTracks(filter: RouteFilter): Position[][] {
  return filter === 'all' ? [] : tracks[filter];
}

/** The area to frame. For `all` it is the covered routes. */
export function getFilterBounds(filter: RouteFilter): Bounds {
  const lines = filter === 'all' ? ROUTE_IDS.flatMap(getFilterTracks) : getFilterTracks(filter);
  return computeBounds(lines.flat());
}
