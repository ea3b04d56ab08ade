import { COMFORTABLE_SPARE_MIN, MAX_RIDE_OPTIONS } from '@dockward/core';

import type { Journey } from './journeys';
import { getPenalty, toPoints } from './score';

const getJourneyPenalty = ({ rides, walkMin }: Journey) => getPenalty(rides.length, walkMin);

/** Whether `journey` saves too little time over `other` to justify its extra rides and walking. */
function isOutweighedBy(journey: Journey, other: Journey): boolean {
  const savedMin =
    Math.max(0, journey.departureMinute - other.departureMinute) +
    Math.max(0, other.arrivalMinute - journey.arrivalMinute);
  return toPoints(savedMin) < getJourneyPenalty(journey) - getJourneyPenalty(other);
}

/** Whether `other` leaves later, arrives no later and takes no more vehicles. */
function isDominatedBy(journey: Journey, other: Journey): boolean {
  return (
    other.departureMinute > journey.departureMinute &&
    other.arrivalMinute <= journey.arrivalMinute &&
    other.rides.length <= journey.rides.length
  );
}

/** A walk can start at any time, so a ride competes with it only by being quicker or by saving enough walking. */
function beatsWalking(journey: Journey, directWalkMin: number): boolean {
  const savedMin = directWalkMin - (journey.arrivalMinute - journey.departureMinute);
  return toPoints(savedMin) > getJourneyPenalty(journey) - getPenalty(0, directWalkMin);
}

/**
 * Returns the latest `MAX_RIDE_OPTIONS` useful journeys, among them the latest with `COMFORTABLE_SPARE_MIN` to spare.
 * `candidates` and the result are in descending order of departure.
 */
export function selectJourneys(
  candidates: readonly Journey[],
  deadlineMinute: number,
  directWalkMin: number | null,
): Journey[] {
  const useful = candidates
    .filter((journey) => directWalkMin === null || beatsWalking(journey, directWalkMin))
    .filter((journey, _index, others) => !others.some((other) => isOutweighedBy(journey, other)))
    .filter((journey, _index, others) => !others.some((other) => isDominatedBy(journey, other)));

  const selected = useful.slice(0, MAX_RIDE_OPTIONS);
  const comfortable = useful.find(({ arrivalMinute }) => deadlineMinute - arrivalMinute >= COMFORTABLE_SPARE_MIN);
  if (comfortable && !selected.includes(comfortable)) selected[MAX_RIDE_OPTIONS - 1] = comfortable;
  return selected;
}
