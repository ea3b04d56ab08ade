import {
  createEstimate,
  effectiveDeparture,
  evaluateTrip,
  getSailingStatus,
  isDelayGap,
  parseSailingId,
  planningDates,
  planTrip,
  type Point,
  Refusal,
  type Sailing,
  type TravelMode,
  type Trip,
  type TripEstimate,
} from '@dockward/core';

import type { ReminderContext, ReminderRecord, ReminderSettings } from './records';
import { createRefusal } from './refusals';
import { TIMED_OUT, waitWithTimeout } from './timeout';
import { fetchTravel, getTravelKey, LOOKUP_TIMEOUT_MS } from './travel';
import { serviceDate } from '../pacific';
import type { SailingBoard } from '../sailings';

/** The trip of an arm or edit request, planned without regard to any stored reminder. */
interface TripPlan {
  trip: Trip;
  travelKey: string;
  estimate: TripEstimate;
}

function getArmableSailing(board: SailingBoard, sailingId: string, mode: TravelMode, now: Date): Sailing {
  const sailing = board.getSailing(sailingId);
  if (!sailing) {
    const key = parseSailingId(sailingId);
    const isTimetableMissing =
      key && planningDates(serviceDate(now)).includes(key.date) && !board.getDay(key.direction.routeId, key.date);
    if (isTimetableMissing)
      throw new Refusal('unavailable', 'The timetable for that day has not loaded. Try again shortly.');
    throw createRefusal('unknown_sailing');
  }
  const status = getSailingStatus(sailing, now);
  if (status === 'cancelled') throw createRefusal('sailing_cancelled');
  if (status === 'departed' || now > effectiveDeparture(sailing)) throw createRefusal('sailing_departed');
  if (mode === 'drive' && !sailing.takesCars) throw createRefusal('no_cars');
  return sailing;
}

/** Plans the trip on a fresh travel lookup, or rejects with the reason that it cannot be planned. */
export async function fetchTripPlan(
  context: ReminderContext,
  sailingId: string,
  settings: ReminderSettings & { origin: Point },
): Promise<TripPlan> {
  const { mode, bufferMin } = settings;
  const now = context.clock.now();
  const sailing = getArmableSailing(context.board, sailingId, mode, now);
  const travel = await waitWithTimeout(fetchTravel(context, sailing, settings, now), LOOKUP_TIMEOUT_MS);
  if (travel === TIMED_OUT) throw new Refusal('unavailable', 'The travel time lookup timed out. Try again shortly.');

  const trip = { sailing, mode, travel, bufferMin };
  const plan = planTrip(trip, now);
  if (plan.state !== 'planned') throw createRefusal('no_connection');
  return { trip, travelKey: getTravelKey(settings), estimate: createEstimate(trip, plan) };
}

/** Like `fetchTripPlan`, for a live reminder. During a gap in its sailing's delay, the refusal is a temporary one. */
export async function fetchEditedTripPlan(
  context: ReminderContext,
  reminder: ReminderRecord & { origin: Point },
): Promise<TripPlan> {
  const sailing = context.board.getSailing(reminder.sailingId);
  const isPending = sailing && !sailing.departed && !sailing.cancelled;
  if (isPending && isDelayGap(reminder.status.estimate, sailing, context.clock.now())) {
    throw new Refusal('unavailable', "The sailing's delay is not known just now. Try again shortly.");
  }
  return fetchTripPlan(context, reminder.sailingId, reminder);
}

/** The estimate that replaces that of `existing`. With unchanged travel inputs, an outage cannot shorten the trip. */
export function getUpdatedEstimate(
  existing: ReminderRecord,
  { trip, travelKey, estimate }: TripPlan,
  now: Date,
): TripEstimate {
  if (travelKey !== getTravelKey(existing)) return estimate;
  return evaluateTrip(existing.status.estimate, trip, trip.travel, now).estimate;
}
