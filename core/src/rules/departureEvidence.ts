import type { VesselMatch } from './vesselMatch';
import type { TrackedSailing, VesselObservation } from '../model/tracking';
import { minutesBetween } from '../time';

/** A vessel that leaves earlier than this is repositioning, or its record has skipped ahead to a later sailing. */
export const MAX_EARLY_DEPARTURE_MIN = 20;

/** When the vessel left on the sailing that it reports; null if it has not. */
export function getDepartureTime({ leftDock, scheduledDepart }: VesselObservation): Date | null {
  if (!leftDock || !scheduledDepart) return null;
  return minutesBetween(leftDock, scheduledDepart) <= MAX_EARLY_DEPARTURE_MIN ? leftDock : null;
}

/** The earlier sailings of the rotation that the vessel's report proves to have departed. */
export function inferDepartures(vessel: VesselObservation, { earlier }: VesselMatch): TrackedSailing[] {
  const due = earlier.filter(({ scheduledDepart }) => scheduledDepart <= vessel.updatedAt);
  if (vessel.leftDock) return due;

  // A docked vessel's record can skip ahead, so a sailing from the same terminal may still be loading. It counts as
  // departed only if a sailing from another terminal followed it and the vessel was never observed arriving for it.
  const isElsewhere = (sailing: TrackedSailing) => sailing.departTerminalId !== vessel.departingTerminalId;
  return due
    .slice(0, due.findLastIndex(isElsewhere) + 1)
    .filter((sailing) => isElsewhere(sailing) || (!sailing.state.docked && !sailing.state.arrival));
}
