import { getStopIndex } from '../stopTimes';
import type { Footpath } from '../timetable';
import type { Boarding } from './boardings';
import { BOARDING_MARGIN_MIN, getEgressScore, type ScanResult, SEARCH_WINDOW_MIN } from './connectionScan';
import { getArrivalMinute, type Run } from './runs';
import { getPenalty } from './score';

/** `boardRow` and `alightRow` are rows of the feed's stop times. */
export interface Ride {
  /** The walk to the ride, from the origin or from the previous ride. */
  walkMin: number;
  run: Run;
  boardRow: number;
  alightRow: number;
}

/** Times are epoch minutes. */
export interface Journey {
  /** When the rider starts walking. */
  departureMinute: number;
  arrivalMinute: number;
  rides: Ride[];
  /** The walk from the last ride to the terminal. */
  egressMin: number;
  /** All the walks. */
  walkMin: number;
}

/** A walk to a boarding. */
interface Approach {
  walkMin: number;
  boarding: Boarding;
}

/** The scan keeps no links between boardings: the next one is any reachable one that accounts for `score`. */
function findTransfer(
  { transferWalks, boardings }: ScanResult,
  stop: number,
  leadMin: number,
  score: number,
): Approach {
  const { offsets, stopIndexes, walkMinutes } = transferWalks;
  for (let walk = offsets[stop] ?? 0; walk < (offsets[stop + 1] ?? 0); walk++) {
    const walkMin = walkMinutes[walk] ?? 0;
    const boarding = boardings
      .listAtStop(stopIndexes[walk] ?? 0)
      .find(
        (next) =>
          next.leadMin + BOARDING_MARGIN_MIN + walkMin <= leadMin && next.score - getPenalty(1, walkMin) === score,
      );
    if (boarding) return { walkMin, boarding };
  }
  throw new Error(`No transfer from stop ${stop} at lead time ${leadMin} has score ${score}.`);
}

function traceJourney(scan: ScanResult, first: Approach, departureMinute: number): Journey {
  const rides: Ride[] = [];
  let approach = first;
  for (;;) {
    const { runIndex, boardRow, alightRow, score } = approach.boarding;
    const run = scan.runs[runIndex];
    if (!run) throw new RangeError(`The scan has no run ${runIndex}.`);
    rides.push({ walkMin: approach.walkMin, run, boardRow, alightRow });

    const stop = run.day.stopOffset + getStopIndex(run.day.feed.stopTimes, alightRow);
    const alightMinute = getArrivalMinute(run, alightRow);
    const leadMin = scan.deadlineMinute - alightMinute;
    if (getEgressScore(scan.egressMinutes, stop, leadMin) === score) {
      const egressMin = scan.egressMinutes[stop] ?? 0;
      const totalWalkMin = rides.reduce((sum, ride) => sum + ride.walkMin, egressMin);
      return { departureMinute, arrivalMinute: alightMinute + egressMin, rides, egressMin, walkMin: totalWalkMin };
    }
    approach = findTransfer(scan, stop, leadMin, score);
  }
}

/**
 * Returns the journeys that start with one of the walks in `access` and are Pareto-optimal by departure and score,
 * latest departure first.
 */
export function listJourneys(scan: ScanResult, access: readonly Footpath[]): Journey[] {
  const bestByLeadMin = new Array<(Approach & { score: number }) | undefined>(SEARCH_WINDOW_MIN + 1);
  for (const { stopIndex, walkMin } of access) {
    for (const boarding of scan.boardings.listAtStop(stopIndex)) {
      const leadMin = boarding.leadMin + BOARDING_MARGIN_MIN + walkMin;
      const score = boarding.score - getPenalty(0, walkMin);
      if (leadMin <= SEARCH_WINDOW_MIN && score > (bestByLeadMin[leadMin]?.score ?? 0)) {
        bestByLeadMin[leadMin] = { walkMin, boarding, score };
      }
    }
  }

  const journeys: Journey[] = [];
  let scoreToBeat = 0;
  for (const [leadMin, best] of bestByLeadMin.entries()) {
    if (!best || best.score <= scoreToBeat) continue;
    scoreToBeat = best.score;
    journeys.push(traceJourney(scan, best, scan.deadlineMinute - leadMin));
  }
  return journeys;
}
