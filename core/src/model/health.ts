import { z } from 'zod';

import { IsoTime } from '../time';

export const SourceStatus = z.object({
  /** The last good reply, or the import. */
  fetchedAt: IsoTime.nullable(),
  /** Whether the latest attempt succeeded. */
  healthy: z.boolean(),
});
export type SourceStatus = z.infer<typeof SourceStatus>;

export const HealthReply = z.object({
  asOf: IsoTime,
  database: z.enum(['up', 'down']),
  sources: z.record(z.string(), SourceStatus.extend({ ageSec: z.int().nullable() })),
});
export type HealthReply = z.infer<typeof HealthReply>;
