import { z } from 'zod';

import { Point } from '../geo';
import { IsoTime } from '../time';

export const Place = Point.extend({ id: z.string(), label: z.string(), createdAt: IsoTime });
export type Place = z.infer<typeof Place>;

export const PlacesQuery = z.object({ q: z.string().trim().min(2).max(200) });
export type PlacesQuery = z.infer<typeof PlacesQuery>;

export const PlaceMatch = Point.extend({
  id: z.string(),
  label: z.string(),
  /** The exact house number is unknown, and this is the nearest one. */
  approximate: z.boolean(),
});
export type PlaceMatch = z.infer<typeof PlaceMatch>;

export const PlacesReply = z.object({ places: z.array(PlaceMatch) });
export type PlacesReply = z.infer<typeof PlacesReply>;
