import { z } from 'zod';

import { IsoTime } from '../time';
import { SourceStatus } from './health';
import { TerminalId } from './network';

/** The polling interval of both the server and the app. */
export const CAMERA_REFRESH_MS = 30_000;

export const Camera = z.object({
  id: z.string(),
  terminalId: TerminalId,
  title: z.string(),
  /** On our own server. It changes when the picture does. */
  imageUrl: z.string(),
  /** The `Last-Modified` time of the image; null when it is unknown. */
  takenAt: IsoTime.nullable(),
});
export type Camera = z.infer<typeof Camera>;

export const CamerasReply = z.object({ asOf: IsoTime, cameras: z.array(Camera), source: SourceStatus });
export type CamerasReply = z.infer<typeof CamerasReply>;

export const CameraImageParams = z.object({ id: z.string() });

/** `v` is the image version from `Camera.imageUrl`. */
export const CameraImageQuery = z.object({ v: z.string().optional() });
