import { aSailing, counted, inMinutes } from '../../../dev/fixtures/rows';
import { createFillRecords } from '../../../dev/server/history/fills';
import { getWeeklySlotId, summarizeFills, toFillKey, updateFillRecord } from '../../../server/forecast/fills';
import { NOW_MINUTE } from '../../support/departures';

const SAILING = aSailing();

const summarizeFor = (sailing, records) => summarizeFills(records)[getWeeklySlotId(toFillKey(sailing))];

/** `SAILING` with one count a minute, the last of them now. */
function createCountedSailing(counts) {
  const samples = counts.map((spacesLeft, index) => ({ at: inMinutes(index + 1 - counts.length), spacesLeft }));
  return { ...counted(SAILING, counts.at(-1)), samples };
}

describe('updateFillRecord', () => {
  test('a sailing that has never had a count has no record', () => {
    expect(updateFillRecord(undefined, SAILING)).toBeUndefined();
  });

  test('a sailing filled at the first of its final zero counts', () => {
    expect(updateFillRecord(undefined, createCountedSailing([0, 9, 4, 0, 0, 0])).filledAt).toBe(NOW_MINUTE - 2);
  });

  test('the fill time is kept when the samples are gone', () => {
    const sailing = createCountedSailing([4, 0, 0]);
    const previous = updateFillRecord(undefined, sailing);
    expect(updateFillRecord(previous, { ...sailing, samples: [] }).filledAt).toBe(NOW_MINUTE - 1);
  });

  test('a sailing that regains spaces is not full', () => {
    const previous = updateFillRecord(undefined, createCountedSailing([0]));
    expect(updateFillRecord(previous, createCountedSailing([0, 40])).filledAt).toBeNull();
  });

  test('a cancellation is recorded after the count has disappeared', () => {
    const previous = updateFillRecord(undefined, createCountedSailing([12]));
    expect(updateFillRecord(previous, { ...SAILING, cancelled: true })).toEqual({ ...previous, cancelled: true });
  });
});

describe('summarizeFills', () => {
  test.each([
    ['the median lead time', [25, null, 40, 20], { days: 4, filledDays: 3, minutesBefore: 25 }],
    ['the earlier of two lead times', [10, 30, null], { days: 3, filledDays: 2, minutesBefore: 30 }],
    ['no lead time if it never filled', [null, null, null], { days: 3, filledDays: 0, minutesBefore: null }],
    ['0 for a late sailing that filled after its time', [-5, -8, -3], { days: 3, filledDays: 3, minutesBefore: 0 }],
    ['nothing for fewer than three days', [25, 25], undefined],
  ])('gives %s', (_name, pattern, expected) => {
    expect(summarizeFor(SAILING, createFillRecords(SAILING, pattern))).toEqual(expected);
  });

  test('a cancelled day is not counted', () => {
    const [newest, ...older] = createFillRecords(SAILING, [null, 20, 20, 20]);
    expect(summarizeFor(SAILING, [{ ...newest, cancelled: true }, ...older]).days).toBe(3);
  });

  test('a day whose counts stopped long before the sailing is not counted', () => {
    const [newest, ...older] = createFillRecords(SAILING, [null, 20, 20, 20]);
    expect(summarizeFor(SAILING, [{ ...newest, countedAt: newest.scheduledAt - 30 }, ...older]).days).toBe(3);
  });

  test.each([
    ['weekday', { scheduledDepart: inMinutes(60 + 24 * 60) }],
    ['time', { scheduledDepart: inMinutes(65) }],
    ['direction', { departTerminalId: 7, arriveTerminalId: 3 }],
  ])('a sailing with another %s does not share the history', (_name, fields) => {
    expect(summarizeFor(aSailing(fields), createFillRecords(SAILING, [20, 20, 20, 20]))).toBeUndefined();
  });

  test('weeks before a daylight-saving change match by wall-clock time', () => {
    const winterSailing = aSailing({ scheduledDepart: '2027-03-12T16:45:00-08:00' });
    const summerSailing = aSailing({ scheduledDepart: '2027-03-19T16:45:00-07:00' });
    expect(summarizeFor(summerSailing, createFillRecords(winterSailing, [20, 20, 20])).days).toBe(3);
  });
});
