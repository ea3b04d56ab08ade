import { z } from 'zod';

import { Latitude, Longitude } from '../geo';
import { IsoTime } from '../time';
import { DirectionId, RouteId } from './network';

export const TravelMode = z.enum(['drive', 'transit']);
export type TravelMode = z.infer<typeof TravelMode>;

export const DEFAULT_BUFFER_MIN = 10;
export const MAX_BUFFER_MIN = 60;
export const BufferMin = z.int().min(0).max(MAX_BUFFER_MIN);

export const Settings = z.object({ defaultMode: TravelMode, bufferMin: BufferMin, disclaimerAccepted: z.boolean() });
export type Settings = z.infer<typeof Settings>;

export const Favorite = z.object({ routeId: RouteId, direction: DirectionId });
export type Favorite = z.infer<typeof Favorite>;

export const Prediction = z.object({
  sailingId: z.string(),
  mode: TravelMode,
  originLat: Latitude,
  originLon: Longitude,
  travelMin: z.number(),
  leaveBy: IsoTime,
  probability: z.number().min(0).max(1),
  computedAt: IsoTime,
});
export type Prediction = z.infer<typeof Prediction>;

export const Language = z.enum(['en', 'es']);
export type Language = z.infer<typeof Language>;
