import { DriveTime, NO_ROUTE_CODES, TransitReply } from '@dockward/core';
import { z } from 'zod';

import { createFeedStore } from './feedStore';

const MAX_ENTRIES = 80;

const TravelReply = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('drive'), drive: DriveTime }),
  TransitReply.extend({ kind: z.literal('transit') }),
  z.object({ kind: z.literal('noRoute'), code: z.enum(NO_ROUTE_CODES) }),
]);
export type TravelReply = z.infer<typeof TravelReply>;

/** `/drive-time` and `/transit` responses, keyed by origin and destination. */
export const travelStore = createFeedStore('travel', TravelReply, MAX_ENTRIES);
