import { z } from 'zod';

import { Latitude, Longitude } from '../geo';
import { IsoTime } from '../time';
import { TerminalId } from './network';
import { createOptionalParam, numberParam, TimeParam } from './query';

export const DriveTimeQuery = z.object({
  lat: numberParam(Latitude),
  lon: numberParam(Longitude),
  terminal: numberParam(TerminalId),
  /** When the rider sets off. Defaults to now. */
  at: createOptionalParam(TimeParam),
});
export type DriveTimeQuery = z.infer<typeof DriveTimeQuery>;

export const OUTLOOK_STEP_MIN = 15;
export const OUTLOOK_STEPS = 105;

export const DriveTime = z.object({
  asOf: IsoTime,
  at: IsoTime,
  /** For a rider who sets off at `at`. */
  minutes: z.number(),
  /** The same at `at` and every 15 minutes after it for 26 hours, so that one reply serves a day's sailings. */
  outlook: z.array(z.number()),
  distanceKm: z.number(),
  traffic: z.enum(['live', 'typical']),
  /** The part of the route's length that has live readings, 0 to 1. */
  liveShare: z.number(),
  /** Trips that start later than this rest on typical traffic. */
  liveUntil: IsoTime.nullable(),
  /** A traffic feed has no current data, so a jam may be missing from the times. */
  trafficOutage: z.boolean().optional(),
  /** The road goes the long way round the Sound: the start is on the other side of the water. */
  farSide: z.boolean(),
});
export type DriveTime = z.infer<typeof DriveTime>;
