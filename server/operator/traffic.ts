import { inRegion, type Point } from '@dockward/core';
import { z } from 'zod';

import { createOperatorHttp, type OperatorSettings } from './http';
import { readReply, rowsOf, WireDate } from './wire';

export const KM_PER_MILE = 1.609344;

export type FlowLevel = 'wideOpen' | 'moderate' | 'heavy' | 'stopAndGo';

export interface DirectedPoint extends Point {
  /** The direction of travel, clockwise from north. */
  headingDeg: number;
}

/** One sensor station on one carriageway. `headingDeg` is the signposted direction: 0, 90, 180 or 270. */
export interface FlowReading extends DirectedPoint {
  routeNumber: number;
  milepost: number;
  /** Null when the station reports "unknown" or "no data". */
  level: FlowLevel | null;
  measuredAt: Date;
}

/** The current travel time along a fixed stretch of highway. The endpoints carry their signposted direction. */
export interface CorridorTime {
  start: DirectedPoint;
  end: DirectedPoint;
  distanceKm: number;
  currentMin: number;
  measuredAt: Date;
}

/** WSDOT's traffic feeds, for general-purpose lanes only. A call rejects on a timeout, an error or a malformed reply. */
export interface TrafficFeeds {
  fetchFlowReadings(): Promise<FlowReading[]>;
  fetchCorridorTimes(): Promise<CorridorTime[]>;
}

const FLOW_LEVELS: Record<number, FlowLevel> = { 1: 'wideOpen', 2: 'moderate', 3: 'heavy', 4: 'stopAndGo' };
const HEADINGS_DEG = { N: 0, E: 90, S: 180, W: 270 };

/** A `RoadName` like "005RL005EXP". These lanes run in the main line's median and have their own traffic. */
const REVERSIBLE_LANES = /RL/;
/** A corridor `Name` like "Everett-Seattle HOV" or "Everett-Seattle EL" (express lanes). */
const RESTRICTED_LANES = /\b(HOV|EL|ETL)\b/;

/** "NB" in the flow feed and "N" in the travel time feed. */
const WireHeading = z
  .string()
  .transform((direction) => direction.charAt(0))
  .pipe(z.enum(['N', 'E', 'S', 'W']))
  .transform((direction) => HEADINGS_DEG[direction]);

const WireLocation = z.object({ Latitude: z.number(), Longitude: z.number(), Direction: WireHeading });

const FlowReply = rowsOf(
  z.object({
    FlowReadingValue: z.int(),
    FlowStationLocation: WireLocation.extend({ RoadName: z.string().regex(/^\d/), MilePost: z.number() }),
    Time: WireDate,
  }),
).refine((rows) => rows.length > 0, 'the list is empty');

const TravelTimesReply = rowsOf(
  z.object({
    Name: z.string(),
    StartPoint: WireLocation,
    EndPoint: WireLocation,
    Distance: z.number().positive(),
    CurrentTime: z.number(),
    TimeUpdated: WireDate,
  }),
).refine((rows) => rows.length > 0, 'the list is empty');

function convertLocation({ Latitude, Longitude, Direction }: z.output<typeof WireLocation>): DirectedPoint {
  return { lat: Latitude, lon: Longitude, headingDeg: Direction };
}

export function parseFlowReadings(body: unknown): FlowReading[] {
  const readings = readReply('traffic flow', FlowReply, body)
    .filter((row) => !REVERSIBLE_LANES.test(row.FlowStationLocation.RoadName))
    .map(({ FlowReadingValue, FlowStationLocation: location, Time }) => ({
      ...convertLocation(location),
      routeNumber: parseInt(location.RoadName, 10),
      milepost: location.MilePost,
      level: FLOW_LEVELS[FlowReadingValue] ?? null,
      measuredAt: Time,
    }));
  // A station without a position reports 0, 0.
  return readings.filter(inRegion);
}

export function parseCorridorTimes(body: unknown): CorridorTime[] {
  // A `CurrentTime` of 0 means unavailable.
  return readReply('travel times', TravelTimesReply, body)
    .filter((row) => row.CurrentTime > 0 && !RESTRICTED_LANES.test(row.Name))
    .map((row) => ({
      start: convertLocation(row.StartPoint),
      end: convertLocation(row.EndPoint),
      distanceKm: row.Distance * KM_PER_MILE,
      currentMin: row.CurrentTime,
      measuredAt: row.TimeUpdated,
    }));
}

export function createTrafficFeeds(settings: OperatorSettings): TrafficFeeds {
  const http = createOperatorHttp(settings);
  return {
    fetchFlowReadings: async () =>
      parseFlowReadings(await http.traffic('TrafficFlow/TrafficFlowREST.svc/GetTrafficFlowsAsJson')),
    fetchCorridorTimes: async () =>
      parseCorridorTimes(await http.traffic('TravelTimes/TravelTimesREST.svc/GetTravelTimesAsJson')),
  };
}
