import { directionBetween, INITIAL_DEPARTURE_STATE, minutesBetween, trackFleet } from '@dockward/core';
import { addMinutes } from 'date-fns/addMinutes';

import { listDepartureFiles, readDepartureFiles } from '../../../bench/backtest/departureFiles';
import { serviceDate } from '../../../server/pacific';
import { recording } from '../../support/recordings';
import { FAUNTLEROY, SOUTHWORTH, VASHON } from '../../support/tracking';

function toTrackedSailing({ vesselName, leftDock, eta, ...departure }, id) {
  const { crossingMin } = directionBetween(departure.departTerminalId, departure.arriveTerminalId);
  const fields = { vesselId: vesselName, vesselName, vesselPosition: null, cancelled: false };
  return { id, crossingMin, actual: { leftDock, eta }, state: INITIAL_DEPARTURE_STATE, ...fields, ...departure };
}

/** The position that the vessel of `trips` would report at `now`, if it arrived at each recorded ETA. */
function reconstructReport(trips, now) {
  const lastTrip = trips.findLast(({ actual }) => actual.leftDock <= now);
  const isUnderWay =
    lastTrip && now < (lastTrip.actual.eta ?? addMinutes(lastTrip.actual.leftDock, lastTrip.crossingMin));
  const trip = isUnderWay ? lastTrip : trips.find(({ actual }) => actual.leftDock > now);
  if (!trip) return [];
  return {
    id: trip.vesselId,
    name: trip.vesselName,
    inService: true,
    atDock: !isUnderWay,
    departingTerminalId: trip.departTerminalId,
    arrivingTerminalId: trip.arriveTerminalId,
    scheduledDepart: trip.scheduledDepart,
    updatedAt: now,
    ...(isUnderWay ? trip.actual : { leftDock: null, eta: null }),
  };
}

/** Polls one service day once a minute. Returns each sailing's states from before its vessel actually left. */
function replayDay(departures) {
  let sailings = departures.toSorted((a, b) => a.scheduledDepart - b.scheduledDepart).map(toTrackedSailing);
  const trips = sailings.toSorted((a, b) => a.actual.leftDock - b.actual.leftDock);
  const vesselIds = [...new Set(trips.map(({ vesselId }) => vesselId))];
  const tripsByVessel = vesselIds.map((id) => trips.filter(({ vesselId }) => vesselId === id));
  const outcomes = sailings.map(({ scheduledDepart, actual }) => ({
    lateMin: Math.max(0, minutesBetween(scheduledDepart, actual.leftDock)),
    peakDelayMin: 0,
    readDepartedEarly: false,
  }));

  for (let now = sailings[0].scheduledDepart; now <= trips.at(-1).actual.leftDock; now = addMinutes(now, 1)) {
    ({ sailings } = trackFleet(
      sailings,
      tripsByVessel.flatMap((own) => reconstructReport(own, now)),
      now,
    ));
    for (const { id, state } of sailings.filter(({ actual }) => now < actual.leftDock)) {
      outcomes[id].peakDelayMin = Math.max(outcomes[id].peakDelayMin, state.delay?.minutes ?? 0);
      outcomes[id].readDepartedEarly ||= state.departed;
    }
  }
  return outcomes;
}

describe("positions reconstructed from the triangle's recorded departures", () => {
  let outcomes;

  beforeAll(async () => {
    const departures = (await readDepartureFiles(await listDepartureFiles(recording()))).filter(
      ({ departTerminalId, arriveTerminalId }) =>
        [FAUNTLEROY, VASHON, SOUTHWORTH].includes(departTerminalId) &&
        directionBetween(departTerminalId, arriveTerminalId),
    );
    const dates = departures.map(({ scheduledDepart }) => serviceDate(scheduledDepart));
    outcomes = [...new Set(dates)].flatMap((date) =>
      replayDay(departures.filter((_departure, index) => dates[index] === date)),
    );
  });

  test('every sailing that left 6 to 90 minutes late showed a delay first', () => {
    const late = outcomes.filter(({ lateMin }) => lateMin > 5 && lateMin <= 90);

    expect(late.length).toBeGreaterThan(2000);
    expect(late.filter(({ peakDelayMin }) => peakDelayMin === 0)).toEqual([]);
  });

  test('no delay overstated the actual lateness by 5 minutes or more', () => {
    expect(outcomes.filter(({ peakDelayMin, lateMin }) => peakDelayMin >= lateMin + 5)).toEqual([]);
  });

  // Beyond 25 minutes the operator sometimes labels a trip with a later sailing's time, which counts as evidence.
  test('no sailing under 25 minutes late read departed before it left', () => {
    expect(outcomes.filter(({ readDepartedEarly, lateMin }) => readDepartedEarly && lateMin < 25)).toEqual([]);
  });
});
