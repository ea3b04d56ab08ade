import fc from 'fast-check';

import { replayDepartures } from '../../../bench/backtest/replay';
import { scorePredictions } from '../../../bench/backtest/scores';
import { getLegKey, toEpochMinute } from '../../../server/forecast/model/legs';
import { createRandom } from '../../../server/random';
import { createLeg, generateDepartures } from '../../support/departures';

const FROM_DATE = '2027-01-10';

/** The last vessel of the last training day is so late that it departs after the next day's first forecasts. */
const DEPARTURES = generateDepartures(9).map((leg) =>
  leg.scheduledAt === toEpochMinute('2027-01-10T01:10:00-08:00')
    ? { ...leg, departedAt: leg.departedAt + 330, eta: leg.eta + 330 }
    : leg,
);
const { predictions: PREDICTIONS } = replayDepartures(DEPARTURES, FROM_DATE);

function selectPredictions(predictions, isSelectedTime) {
  return predictions
    .filter(({ departure, horizonMin }) => isSelectedTime(departure.scheduledAt - horizonMin))
    .map(({ departure, ...estimates }) => ({ legKey: getLegKey(departure), ...estimates }));
}

/** Postpones every departure at or after `cutoff`, and changes its ETA. */
function replayWithChangedFuture(cutoff) {
  const random = createRandom(cutoff);
  const changedDepartures = DEPARTURES.map((leg) => {
    if (leg.departedAt < cutoff) return leg;
    const departedAt = leg.departedAt + 1 + Math.floor(random() * 40);
    return { ...leg, departedAt, eta: departedAt + 20 + Math.floor(random() * 30) };
  });
  return replayDepartures(changedDepartures, FROM_DATE).predictions;
}

test('changing later departures changes no earlier forecast', () => {
  const firstForecastAt = toEpochMinute('2027-01-10T05:00:00-08:00');
  const cutoffArbitrary = fc.integer({ min: firstForecastAt, max: firstForecastAt + 40 * 60 });
  fc.assert(
    fc.property(cutoffArbitrary, (cutoff) => {
      const isEarlier = (time) => time <= cutoff;
      const expected = selectPredictions(PREDICTIONS, isEarlier);
      expect(expected).not.toHaveLength(0);
      expect(selectPredictions(replayWithChangedFuture(cutoff), isEarlier)).toEqual(expected);
    }),
    { numRuns: 6, examples: [[firstForecastAt + 90]], endOnFailure: true },
  );
});

test('changing departures does change later forecasts', () => {
  const cutoff = toEpochMinute('2027-01-10T12:00:00-08:00');
  const isLater = (time) => time > cutoff;
  expect(selectPredictions(replayWithChangedFuture(cutoff), isLater)).not.toEqual(
    selectPredictions(PREDICTIONS, isLater),
  );
});

test('deleting later rows changes no forecast of the remaining ones', () => {
  const cutoff = toEpochMinute('2027-01-11T15:30:00-08:00');
  const { predictions } = replayDepartures(
    DEPARTURES.filter(({ scheduledAt }) => scheduledAt < cutoff),
    FROM_DATE,
  );
  expect(predictions).toEqual(PREDICTIONS.filter(({ departure }) => departure.scheduledAt < cutoff));
});

test('the model has a smaller error than the peer rule on a daily pattern', () => {
  expect(scorePredictions(PREDICTIONS, 60).errorRatio).toBeLessThan(0.75);
});

test('scores are computed from the delays at one horizon', () => {
  const createPrediction = (delay, peerRuleMin, minutes, horizonMin = 30) => ({
    departure: createLeg({ scheduledAt: 0, departedAt: delay }),
    horizonMin,
    specRuleMin: 0,
    peerRuleMin,
    forecast: { minutes, lowMin: minutes - 2, highMin: minutes + 2 },
  });
  const predictions = [createPrediction(10, 4, 8), createPrediction(20, 10, 14), createPrediction(99, 0, 0, 60)];
  expect(scorePredictions(predictions, 30)).toEqual({
    departureCount: 2,
    timetable: { meanErrorMin: 15, recall: 0 },
    specRule: { meanErrorMin: 15, recall: 0 },
    peerRule: { meanErrorMin: 8, recall: 0.5 },
    model: { meanErrorMin: 4, recall: 1 },
    errorRatio: 0.5,
    coverage: 0.5,
  });
});
