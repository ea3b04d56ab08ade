import { z } from 'zod';

import { Point } from '../geo';
import { IsoTime } from '../time';

export const Place = Point.extend({
  id: z.string(),
  label: z.string(),
  /** The label of the search match that it was saved from, if any. */
  address: z.string().optional(),
  createdAt: IsoTime,
});
export type Place = z.infer<typeof Place>;

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 200;

export const PlacesQuery = z.object({ q: z.string().trim().min(MIN_PLACE_QUERY_LENGTH).max(MAX_PLACE_QUERY_LENGTH) });
export type PlacesQuery = z.infer<typeof PlacesQuery>;

export const PlaceKind = z.enum(['address', 'street', 'town', 'postcode', 'terminal', 'landmark', 'coordinates']);
export type PlaceKind = z.infer<typeof PlaceKind>;

export const PlaceMatch = Point.extend({
  id: z.string(),
  kind: PlaceKind,
  label: z.string(),
  /** The exact house number is unknown, and this is the nearest one. */
  approximate: z.boolean(),
});
export type PlaceMatch = z.infer<typeof PlaceMatch>;

export const PlacesReply = z.object({ places: z.array(PlaceMatch) });
export type PlacesReply = z.infer<typeof PlacesReply>;

/** Decimal degrees to about a metre, as in "47.62500, -122.52000". */
export function formatCoordinates({ lat, lon }: Point): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
