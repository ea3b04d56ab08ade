import { directionBetween } from '@dockward/core';
import { z } from 'zod';

import type { SpaceReport } from '../feeds';
import { readReply, rowsOf } from '../wire';
import { Id, orNull, RealDate } from './fields';

// A count's own `TerminalID` can be the departing terminal's, so only `ArrivalTerminalIDs` says where it leads.
const Count = z.object({
  ArrivalTerminalIDs: z.array(Id),
  DisplayDriveUpSpace: z.boolean().catch(false),
  DriveUpSpaceCount: orNull(z.int()),
});

const Departure = z.object({
  Departure: RealDate,
  IsCancelled: z.boolean().catch(false),
  VesselID: orNull(Id),
  MaxSpaceCount: z.int32().nonnegative().catch(0),
  SpaceForArrivalTerminals: rowsOf(Count),
});

const Terminals = rowsOf(
  z.object({ TerminalID: Id, IsNoFareCollected: z.boolean().catch(false), DepartingSpaces: rowsOf(Departure) }),
);

export function readSpace(body: unknown): SpaceReport[] {
  return readReply('space', Terminals, body)
    .flatMap(({ TerminalID, IsNoFareCollected, DepartingSpaces }) =>
      DepartingSpaces.flatMap((departure) =>
        departure.SpaceForArrivalTerminals.map((count): SpaceReport => {
          const capacity = departure.MaxSpaceCount;
          // Cars are counted as they pay, so a terminal that collects no fare has no live count.
          const live = count.DisplayDriveUpSpace && !IsNoFareCollected && capacity > 0;
          const spaces = live ? count.DriveUpSpaceCount : null;
          return {
            departTerminalId: TerminalID,
            arriveTerminalIds: count.ArrivalTerminalIDs.filter((to) => directionBetween(TerminalID, to)),
            scheduledDepart: departure.Departure,
            vesselId: departure.VesselID,
            capacity,
            spacesLeft: spaces === null ? null : Math.min(Math.max(spaces, 0), capacity),
            cancelled: departure.IsCancelled,
          };
        }),
      ),
    )
    .filter((report) => report.arriveTerminalIds.length > 0);
}
