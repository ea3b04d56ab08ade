import { Forecast, shiftDate } from '@dockward/core';
import fc from 'fast-check';

import { createContext, reconstructContext } from '../../../server/forecast/model/context';
import { getDelay, getMinuteOfDay, groupByServiceDay, toEpochMinute } from '../../../server/forecast/model/legs';
import { predictDelay } from '../../../server/forecast/model/predict';
import { calibrateScale, isInRange, toForecast } from '../../../server/forecast/model/range';
import { MIN_HISTORY_DAYS, trainModel } from '../../../server/forecast/model/train';
import { createLeg, generateDepartures, NOW_MINUTE, TODAY } from '../../support/departures';

const MODEL = trainModel(generateDepartures(21));
const UNSEEN_DAYS = groupByServiceDay(generateDepartures(30, shiftDate(TODAY, 30)));

function predictUnseenDays(model, horizonMin) {
  return UNSEEN_DAYS.flatMap(({ date, departuresByRoute: [departures] }) =>
    departures.map((departure) => {
      const context = reconstructContext(departure, departures, departure.scheduledAt - horizonMin);
      return { departure, forecast: predictDelay(model, context, date) };
    }),
  );
}

function findForecast(predictions, time) {
  const scheduledAt = toEpochMinute(`${TODAY}T${time}:00-08:00`);
  return predictions.find(({ departure }) => departure.scheduledAt === scheduledAt).forecast;
}

test('a sailing that is late every day is forecast late before its vessel has sailed', () => {
  const { minutes } = findForecast(predictUnseenDays(MODEL, 13 * 60), '17:40');
  expect(Math.abs(minutes - 27)).toBeLessThanOrEqual(5);
});

test('a sailing that is punctual every day is not forecast late', () => {
  expect(findForecast(predictUnseenDays(MODEL, 13 * 60), '10:10').minutes).toBeLessThan(5);
});

test('the range covers about 80% of the departures of unseen days', () => {
  const predictions = [30, 60].flatMap((horizonMin) => predictUnseenDays(MODEL, horizonMin));
  const covered = predictions.filter(({ departure, forecast }) => isInRange(getDelay(departure), forecast));
  expect(covered.length / predictions.length).toBeCloseTo(0.8, 1);
});

test('a model gives the same forecasts after a round trip through JSON', () => {
  expect(predictUnseenDays(JSON.parse(JSON.stringify(MODEL)), 30)).toEqual(predictUnseenDays(MODEL, 30));
});

test('too short a history gives no model', () => {
  expect(trainModel(generateDepartures(MIN_HISTORY_DAYS - 1))).toBeNull();
});

test('a route that the history lacks is forecast by the rule', () => {
  const context = createContext(createLeg({ routeId: 'pd-tal', terminalId: 16, scheduledAt: 340 }), [], NOW_MINUTE);
  expect(predictDelay(MODEL, context, TODAY)).toEqual(predictDelay(null, context, TODAY));
});

test('calibration leaves 10% of the outcomes on each side of the range', () => {
  const estimate = { median: 50, spread: 20 };
  const outcomes = Array.from({ length: 100 }, (_, actualDelay) => ({ estimate, horizonMin: 30, actualDelay }));
  expect(toForecast(estimate, calibrateScale(outcomes), 0)).toEqual({ minutes: 50, lowMin: 10, highMin: 89 });
});

test('a sailing keeps its minute of the day across a daylight-saving change', () => {
  const times = ['2027-03-13T16:45:00-08:00', '2027-03-14T16:45:00-07:00'];
  expect(times.map((time) => getMinuteOfDay(toEpochMinute(time)))).toEqual([825, 825]);
});

test.each([
  ['the model', MODEL],
  ['the rule', null],
])('%s gives an ordered range of whole, non-negative minutes for any legs', (_name, model) => {
  const minuteArbitrary = fc.integer({ min: -600, max: 600 });
  const legArbitrary = fc.record({
    vessel: fc.constantFrom('Tacoma', 'Kaleetan'),
    terminalId: fc.constantFrom(3, 7),
    scheduledAt: minuteArbitrary,
    departedAt: fc.option(minuteArbitrary),
    eta: fc.option(minuteArbitrary),
  });
  fc.assert(
    fc.property(fc.array(legArbitrary), minuteArbitrary, (legs, scheduledAt) => {
      const context = createContext(createLeg({ scheduledAt }), legs.map(createLeg), NOW_MINUTE);
      const { lowMin, minutes, highMin } = Forecast.parse(predictDelay(model, context, TODAY));
      expect(0 <= lowMin && lowMin <= minutes && minutes <= highMin).toBe(true);
    }),
  );
});
