import { z } from 'zod';

import { Point } from '../geo';
import { IsoTime } from '../time';
import { SourceStatus } from './health';
import { RouteId } from './network';

export const Vessel = Point.extend({
  id: z.int(),
  name: z.string(),
  headingDeg: z.number(),
  speedKn: z.number(),
  atDock: z.boolean(),
  inService: z.boolean(),
  /** Null off the routes that Dockward covers, where the terminals are not ours either. */
  routeId: RouteId.nullable(),
  departingTerminalId: z.int().nullable(),
  departingTerminalName: z.string().nullable(),
  arrivingTerminalId: z.int().nullable(),
  arrivingTerminalName: z.string().nullable(),
  scheduledDepart: IsoTime.nullable(),
  leftDock: IsoTime.nullable(),
  eta: IsoTime.nullable(),
  updatedAt: IsoTime,
  /** How late it is on its present trip; 0 under five minutes. */
  lateMin: z.int(),
  nextSailingId: z.string().nullable(),
});
export type Vessel = z.infer<typeof Vessel>;

export const VesselsReply = z.object({ asOf: IsoTime, vessels: z.array(Vessel), source: SourceStatus });
export type VesselsReply = z.infer<typeof VesselsReply>;
