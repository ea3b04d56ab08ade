import { isVesselLive } from './delay';
import type { TrackedSailing, VesselObservation } from '../model/tracking';

/** A vessel's rotation (the sailings that the timetable assigns to one vessel), split at the sailing it reports. */
export interface VesselMatch {
  earlier: TrackedSailing[];
  /** One row per destination: a departure on the triangle can serve two. */
  current: TrackedSailing[];
  later: TrackedSailing[];
}

function reportsSailing(vessel: VesselObservation, sailing: TrackedSailing): boolean {
  return (
    vessel.departingTerminalId === sailing.departTerminalId &&
    vessel.scheduledDepart?.getTime() === sailing.scheduledDepart.getTime()
  );
}

/**
 * Matches `vessel` to `sailings` (one route, sorted by time) on departure terminal and scheduled time.
 * Sailings that another vessel of `fleet` reports, or has operated, are excluded from the rotation.
 */
export function matchVessel(
  vessel: VesselObservation,
  fleet: readonly VesselObservation[],
  sailings: readonly TrackedSailing[],
  now: Date,
): VesselMatch | undefined {
  const candidates = sailings.filter(({ state }) => !state.leftDock || state.vessel?.id === vessel.id);
  const current = candidates.filter((sailing) => reportsSailing(vessel, sailing));
  const [reported] = current;
  if (!vessel.inService || !reported) return undefined;

  const otherVessels = fleet.filter((other) => other.id !== vessel.id && isVesselLive(other, now));
  const rotation = candidates.filter(
    (sailing) =>
      sailing.vesselId === reported.vesselId &&
      sailing.vesselPosition === reported.vesselPosition &&
      (sailing.vesselId !== null || sailing.vesselPosition !== null) &&
      !otherVessels.some((other) => reportsSailing(other, sailing)),
  );
  const earlier = rotation.filter(({ scheduledDepart }) => scheduledDepart < reported.scheduledDepart);
  const later = rotation.filter(({ scheduledDepart }) => scheduledDepart > reported.scheduledDepart);

  // The feed can revert to the scheduled time of a trip that the vessel has completed.
  const isCompleted = reported.state.leftDock !== null && later.some(({ state }) => state.leftDock);
  return isCompleted ? undefined : { earlier, current, later };
}

/** The rows of the first departure that the vessel operates from the terminal it is heading for. */
export function findNextDeparture(vessel: VesselObservation, { current, later }: VesselMatch): TrackedSailing[] {
  const destinationIds = current.map(({ arriveTerminalId }) => vessel.arrivingTerminalId ?? arriveTerminalId);
  const onward = later.filter(
    ({ cancelled, departTerminalId }) => !cancelled && destinationIds.includes(departTerminalId),
  );
  return onward.filter(({ scheduledDepart }) => scheduledDepart.getTime() === onward[0]?.scheduledDepart.getTime());
}
