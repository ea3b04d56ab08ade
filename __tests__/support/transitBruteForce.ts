import { TZDate } from '@date-fns/tz';
import { shiftDate, terminalById } from '@dockward/core';

import { serviceDate } from '../../server/pacific';
import { MAX_STOP_WALK_M } from '../../server/transit/planner';
import { scanConnections } from '../../server/transit/planner/connectionScan';
import { listJourneys } from '../../server/transit/planner/journeys';
import { listFeedDays } from '../../server/transit/planner/runs';
import { isServiceActive, toEpochMinute } from '../../server/transit/serviceDays';
import * as stopTimes from '../../server/transit/stopTimes';
import { listFeeds, listStops } from '../../server/transit/timetable';
import { createStopLocator } from '../../server/transit/walking/stopLocator';

const WINDOW_MIN = 180;
const MARGIN_MIN = 2;
const RIDE_COST = 5;
const WALK_COST = 0.5;

/** Lists the calls of every run that overlaps the window, in epoch minutes. */
function listRuns(feeds, updatesByFeed, arriveBy) {
  const deadline = toEpochMinute(arriveBy);
  const runs = [];
  let stopOffset = 0;
  for (const feed of feeds) {
    for (const date of [-2, -1, 0, 1].map((days) => shiftDate(serviceDate(arriveBy), days))) {
      const [year, month, day] = date.split('-').map(Number);
      const dayStart = new TZDate(year, month - 1, day, 12, 'America/Los_Angeles').getTime() / 60_000 - 720;
      const isActive = feed.services.map((service) => isServiceActive(service, date));
      for (const trip of feed.trips) {
        const update = updatesByFeed.get(feed)?.runs.get(trip)?.get(date);
        const start = dayStart + stopTimes.getDepartureSec(feed.stopTimes, trip.firstRow) / 60;
        if (!isActive[trip.serviceIndex] || update?.cancelled || start > deadline + 1 || start < deadline - 480)
          continue;
        const calls = [];
        for (let row = trip.firstRow; row <= trip.lastRow; row++) {
          const { arrivalDelaySec = 0, departureDelaySec = 0, skipped } = update?.calls[row - trip.firstRow] ?? {};
          calls.push({
            stop: stopOffset + stopTimes.getStopIndex(feed.stopTimes, row),
            arrival:
              dayStart + Math.ceil((stopTimes.getArrivalSec(feed.stopTimes, row) + Math.max(0, arrivalDelaySec)) / 60),
            departure:
              dayStart +
              Math.floor(stopTimes.getDepartureSec(feed.stopTimes, row) / 60) +
              Math.trunc(Math.min(0, departureDelaySec) / 60),
            canBoard: !skipped && stopTimes.allowsPickup(feed.stopTimes, row),
            canAlight: !skipped && stopTimes.allowsDropOff(feed.stopTimes, row),
          });
        }
        if (calls.at(-1).arrival >= deadline - WINDOW_MIN) runs.push(calls);
      }
    }
    stopOffset += feed.stops.length;
  }
  return runs;
}

/** Searches forwards from each departure minute through every boarding, alighting and transfer that is possible. */
function searchExhaustively(runs, { offsets, stopIndexes, walkMinutes }, access, egress, deadline) {
  const egressByStop = new Map(egress.map(({ stopIndex, walkMin }) => [stopIndex, walkMin]));
  const boardingsByStop = Array.from(offsets, () => []);
  for (const calls of runs) {
    calls.forEach(
      (call, index) => call.canBoard && boardingsByStop[call.stop].push({ call, laterCalls: calls.slice(index + 1) }),
    );
  }

  // Penalties found for a later departure stay valid for an earlier one, so they are kept between searches.
  const lowestPenalties = new Map();
  let lowestCost = Infinity;
  function searchFrom(states) {
    for (const { stop, minute, penalty } of states) {
      for (const boarding of boardingsByStop[stop]) {
        if (boarding.call.departure < minute + MARGIN_MIN || penalty >= lowestPenalties.get(boarding)) continue;
        lowestPenalties.set(boarding, penalty);
        for (const call of boarding.laterCalls) {
          if (!call.canAlight || call.arrival > deadline || penalty >= lowestPenalties.get(call)) continue;
          lowestPenalties.set(call, penalty);
          const egressMin = egressByStop.get(call.stop) ?? Infinity;
          if (call.arrival + egressMin <= deadline) {
            lowestCost = Math.min(lowestCost, call.arrival + egressMin + penalty + RIDE_COST + egressMin * WALK_COST);
          }
          for (let walk = offsets[call.stop]; walk < offsets[call.stop + 1]; walk++) {
            const walkMin = walkMinutes[walk];
            states.push({
              stop: stopIndexes[walk],
              minute: call.arrival + walkMin,
              penalty: penalty + RIDE_COST + walkMin * WALK_COST,
            });
          }
        }
      }
    }
  }

  const front = [];
  for (let departure = deadline; departure >= deadline - WINDOW_MIN; departure--) {
    const previousCost = lowestCost;
    searchFrom(
      access.map(({ stopIndex, walkMin }) => ({
        stop: stopIndex,
        minute: departure + walkMin,
        penalty: walkMin * WALK_COST,
      })),
    );
    if (lowestCost < previousCost) front.push({ departure, cost: lowestCost });
  }
  return front;
}

/** Returns a function that gives the Pareto front of departure and cost, by the planner and by exhaustive search. */
export function createFrontComparer({ sources, transferWalks }, updatesByFeed = new Map()) {
  const feeds = listFeeds(sources);
  const locator = createStopLocator(listStops(sources));
  return (origin, terminalId, arriveBy) => {
    const deadline = toEpochMinute(arriveBy);
    const access = locator.findFootpaths(origin, MAX_STOP_WALK_M);
    const egress = locator.findFootpaths(terminalById(terminalId).entrance, MAX_STOP_WALK_M);
    const days = listFeedDays(feeds, updatesByFeed, deadline - WINDOW_MIN, deadline);
    return {
      actual: listJourneys(scanConnections(days, transferWalks, egress, deadline), access).map((journey) => ({
        departure: journey.departureMinute,
        cost: journey.arrivalMinute + journey.rides.length * RIDE_COST + journey.walkMin * WALK_COST,
      })),
      expected: searchExhaustively(listRuns(feeds, updatesByFeed, arriveBy), transferWalks, access, egress, deadline),
    };
  };
}
