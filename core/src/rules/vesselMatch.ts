import { isVesselLive } from './delay';
import type { TrackedSailing, VesselObservation } from '../model/tracking';

/** A vessel's rotation (the sailings that the timetable assigns to one vessel), split at the sailing it reports. */
export interface VesselMatch {
  earlier: TrackedSailing[];
  /** One row per destination: a departure on the triangle can serve two. */
  current: TrackedSailing[];
  later: TrackedSailing[];
}

function isSameRotation(a: TrackedSailing, b: TrackedSailing): boolean {
  return a.vesselId === b.vesselId && a.vesselPosition === b.vesselPosition;
}

/** Whether two rows are one vessel's departure, listed once for each destination that it serves. */
export function isSameDeparture(a: TrackedSailing, b: TrackedSailing): boolean {
  return (
    a.departTerminalId === b.departTerminalId &&
    a.scheduledDepart.getTime() === b.scheduledDepart.getTime() &&
    isSameRotation(a, b)
  );
}

/** The rows of the departure that `vessel` reports. */
function findReportedSailings(vessel: VesselObservation, sailings: readonly TrackedSailing[]): TrackedSailing[] {
  const simultaneous = sailings.filter(
    ({ departTerminalId, scheduledDepart }) =>
      departTerminalId === vessel.departingTerminalId &&
      scheduledDepart.getTime() === vessel.scheduledDepart?.getTime(),
  );
  // Two vessels can leave one terminal at the same time for different destinations, as at Vashon.
  const closest =
    simultaneous.find(({ arriveTerminalId }) => arriveTerminalId === vessel.arrivingTerminalId) ??
    simultaneous.find(({ state, vesselId }) => (state.vessel?.id ?? vesselId) === vessel.id) ??
    simultaneous[0];
  return closest ? simultaneous.filter((sailing) => isSameRotation(sailing, closest)) : [];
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
  const hasLeftWithOtherVessel = ({ state }: TrackedSailing) =>
    state.leftDock !== null && state.vessel?.id !== vessel.id;
  const current = findReportedSailings(vessel, sailings);
  const [reported] = current;
  if (!vessel.inService || !reported || hasLeftWithOtherVessel(reported)) return undefined;
  if (reported.vesselId === null && reported.vesselPosition === null) return { earlier: [], current, later: [] };

  const reportedByFleet = fleet
    .filter((report) => isVesselLive(report, now))
    .flatMap((report) => findReportedSailings(report, sailings));
  const rotation = sailings.filter(
    (sailing) =>
      isSameRotation(sailing, reported) && !hasLeftWithOtherVessel(sailing) && !reportedByFleet.includes(sailing),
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
