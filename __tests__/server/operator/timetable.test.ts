import { readTimetable } from '../../../server/operator/ferries/timetable';
import { createWireSchedule, parsePacificTime } from '../../support/ferries';

const parseRows = (departures, pair = {}) => readTimetable('sea-bi', createWireSchedule(departures, pair));
const parseWithNote = (note) => parseRows([{ AnnotationIndexes: [0] }], { Annotations: [note] })[0];

test('a departure with no arrival time gets the usual crossing time', () => {
  expect(parseRows([{}])).toEqual([
    {
      departTerminalId: 7,
      arriveTerminalId: 3,
      scheduledDepart: parsePacificTime('13:00'),
      crossingMin: 35,
      vesselId: 32,
      vesselName: 'Tacoma',
      vesselPosition: 1,
      takesCars: true,
      note: null,
    },
  ]);
});

test.each([
  [1, false],
  [2, true],
  [3, true],
  [null, true],
])('loading rule %p gives takesCars %p', (LoadingRule, expected) => {
  expect(parseRows([{ LoadingRule }])[0].takesCars).toBe(expected);
});

test.each([
  [[1], 'Second.'],
  [[0, 1], 'First. Second.'],
  [[2], null],
])('annotation indexes %j are zero-based', (AnnotationIndexes, expected) => {
  expect(parseRows([{ AnnotationIndexes }], { Annotations: ['First.', 'Second.'] })[0].note).toBe(expected);
});

test('HTML in a note becomes plain text', () => {
  expect(parseWithNote('<b>Via</b>&nbsp;<a href="/v">Vashon</a>').note).toBe('Via Vashon');
});

test.each([
  ['One stop; crossing time 50 minutes.', 50],
  ['Crossing time is about 1 hour 10 min.', 70],
  ['Via Fauntleroy.', 35],
])('the note "%s" gives a crossing of %i minutes', (note, expected) => {
  expect(parseWithNote(note).crossingMin).toBe(expected);
});

test.each([
  ['Foot passengers and registered vanpools only.', false],
  ['No vehicles on this sailing.', false],
  ['No vehicles over 22 feet.', true],
  ['Connects with the passenger-only ferry.', true],
])('the note "%s" gives takesCars %p', (note, expected) => {
  expect(parseWithNote(note).takesCars).toBe(expected);
});

test.each(['soon', '/Date(-62135568000000-0800)/'])('a departure at "%s" is dropped alone', (DepartingTime) => {
  expect(parseRows([{ DepartingTime }, {}])).toHaveLength(1);
});

test('a departure with no vessel is kept', () => {
  expect(parseRows([{ VesselID: 0, VesselName: null }])).toMatchObject([{ vesselId: null, vesselName: null }]);
});

test('a terminal pair of another route is dropped', () => {
  expect(parseRows([{}], { ArrivingTerminalID: 4 })).toEqual([]);
});
