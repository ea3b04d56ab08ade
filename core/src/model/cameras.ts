import { z } from 'zod';

import { IsoTime } from '../time';
import { SourceStatus } from './health';
import { TerminalId } from './network';

export const Camera = z.object({
  id: z.string(),
  terminalId: TerminalId,
  title: z.string(),
  /** On our own server. It changes when the picture does. */
  imageUrl: z.string(),
  takenAt: IsoTime.nullable(),
});
export type Camera = z.infer<typeof Camera>;

export const CamerasReply = z.object({ asOf: IsoTime, cameras: z.array(Camera), source: SourceStatus });
export type CamerasReply = z.infer<typeof CamerasReply>;
