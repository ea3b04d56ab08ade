import { createContext } from '../../../server/forecast/model/context';
import { measureDurations } from '../../../server/forecast/model/durations';
import { groupByServiceDay } from '../../../server/forecast/model/legs';
import { applyTurnaroundRule } from '../../../server/forecast/model/turnaroundRule';
import { createLeg, generateDepartures, NOW_MINUTE } from '../../support/departures';

const TURNAROUND = { p10: 10, p75: 20, medianWhenLate: 15 };
const DURATIONS = { crossingByTerminalPair: { 703: 30, 307: 30 }, turnaroundByDock: { 3: TURNAROUND, 7: TURNAROUND } };

function estimateLastLeg(legFields, durations = DURATIONS) {
  const legs = legFields.map((fields, index) => createLeg({ terminalId: index % 2 === 0 ? 7 : 3, ...fields }));
  return applyTurnaroundRule(createContext(legs.at(-1), legs.slice(0, -1), NOW_MINUTE), durations);
}

test('the first leg of the day is on time', () => {
  expect(estimateLastLeg([{ scheduledAt: 30 }])).toBe(0);
});

test('a small delay is kept', () => {
  expect(estimateLastLeg([{ scheduledAt: -10, departedAt: -6 }, { scheduledAt: 90 }])).toBe(4);
});

test('a vessel departs no earlier than its arrival plus the 10th-percentile turnaround', () => {
  expect(estimateLastLeg([{ scheduledAt: -10, departedAt: -10, eta: 33 }, { scheduledAt: 35 }])).toBe(8);
});

test('a late vessel departs no later than its arrival plus the 75th-percentile turnaround', () => {
  expect(estimateLastLeg([{ scheduledAt: -30, departedAt: -5, eta: 25 }, { scheduledAt: 30 }])).toBe(15);
});

test('a delay is propagated through every remaining leg', () => {
  expect(estimateLastLeg([{ scheduledAt: -30, departedAt: -5 }, { scheduledAt: 30 }, { scheduledAt: 90 }])).toBe(5);
});

test('an overdue leg delays the next one', () => {
  expect(estimateLastLeg([{ scheduledAt: -20 }, { scheduledAt: 25 }])).toBe(20);
});

test('a leg whose status is unknown is not overdue', () => {
  expect(estimateLastLeg([{ scheduledAt: -20, observedAt: -Infinity }, { scheduledAt: 25 }])).toBe(0);
});

test("another vessel's delay is not inherited", () => {
  expect(estimateLastLeg([{ scheduledAt: -30, departedAt: -5, vessel: 'Wenatchee' }, { scheduledAt: 20 }])).toBe(0);
});

test('an implausible ETA counts as 20 minutes over the crossing time', () => {
  expect(estimateLastLeg([{ scheduledAt: -10, departedAt: -10, eta: 170 }, { scheduledAt: 40 }])).toBe(10);
});

test('an ETA is ignored where the turnarounds were measured without ETAs', () => {
  const durations = measureDurations(groupByServiceDay(generateDepartures(3).map((leg) => ({ ...leg, eta: null }))));
  expect(estimateLastLeg([{ scheduledAt: -10, departedAt: -10, eta: 40 }, { scheduledAt: 40 }], durations)).toBe(0);
});
