import { inRegion, RouteId } from '@dockward/core';
import { z } from 'zod';

import type { VesselReport } from '../feeds';
import { readReply, rowsOf } from '../wire';
import { Id, Name, orNull, RealDate } from './fields';

const Vessel = z
  .object({
    VesselID: Id,
    VesselName: Name,
    Latitude: z.number(),
    Longitude: z.number(),
    Heading: z.number().min(0).lt(360).catch(0),
    Speed: z.number().min(0).catch(0),
    InService: z.boolean(),
    AtDock: z.boolean(),
    OpRouteAbbrev: z.array(z.unknown()).catch([]),
    VesselPositionNum: orNull(Id),
    DepartingTerminalID: orNull(Id),
    DepartingTerminalName: orNull(Name),
    ArrivingTerminalID: orNull(Id),
    ArrivingTerminalName: orNull(Name),
    ScheduledDeparture: orNull(RealDate),
    LeftDock: orNull(RealDate),
    Eta: orNull(RealDate),
    TimeStamp: RealDate,
  })
  .transform((row): VesselReport => ({
    id: row.VesselID,
    name: row.VesselName,
    lat: row.Latitude,
    lon: row.Longitude,
    headingDeg: row.Heading,
    speedKn: row.Speed,
    inService: row.InService,
    atDock: row.AtDock,
    routeId: RouteId.options.find((routeId) => row.OpRouteAbbrev.includes(routeId)) ?? null,
    position: row.VesselPositionNum,
    departingTerminalId: row.DepartingTerminalID,
    departingTerminalName: row.DepartingTerminalName,
    arrivingTerminalId: row.ArrivingTerminalID,
    arrivingTerminalName: row.ArrivingTerminalName,
    scheduledDepart: row.ScheduledDeparture,
    leftDock: row.LeftDock,
    eta: row.Eta,
    updatedAt: row.TimeStamp,
  }))
  .refine(inRegion);

const Fleet = rowsOf(Vessel);

export function readVessels(body: unknown): VesselReport[] {
  return readReply('vessels', Fleet, body);
}
