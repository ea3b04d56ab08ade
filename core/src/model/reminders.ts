import { z } from 'zod';

import { IsoTime } from '../time';
import { TravelMode } from './rider';

export const Reminder = z.object({
  id: z.string(),
  sailingId: z.string(),
  mode: TravelMode,
  placeId: z.string().nullable(),
  leadMin: z.int(),
  lastLeaveBy: IsoTime,
  state: z.enum(['armed', 'notified', 'changed', 'expired', 'cancelled']),
  pushToken: z.string().nullable(),
  createdAt: IsoTime,
});
export type Reminder = z.infer<typeof Reminder>;
