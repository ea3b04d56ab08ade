// A score ranks the ways to the terminal: the time to spare on arrival, less penalties for rides and walking.
// The unit is half a minute. Higher is better, and 0 is unreachable.

const SPARE_MINUTE_POINTS = 2;

/** One more vehicle has to save five minutes, and one more minute on foot has to save half a minute. */
const RIDE_PENALTY = 10;
const WALK_MINUTE_PENALTY = 1;

/** Keeps a score positive whatever its penalties. */
const BASE_SCORE = 10_000;

export const toPoints = (minutes: number) => minutes * SPARE_MINUTE_POINTS;

export function getPenalty(rideCount: number, walkMin: number): number {
  return rideCount * RIDE_PENALTY + walkMin * WALK_MINUTE_PENALTY;
}

export function createScore(spareMin: number, rideCount: number, walkMin: number): number {
  return BASE_SCORE + toPoints(spareMin) - getPenalty(rideCount, walkMin);
}
