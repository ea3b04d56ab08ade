import { en } from '../../../src/i18n/en';
import { es } from '../../../src/i18n/es';
import { createI18n } from '../../../src/i18n/i18n';

const ZONE = { offsetMin: -480, change: { at: '2027-03-14T03:00:00-07:00', offsetMin: -420 } };
const english = createI18n('en', true, ZONE);

/** Replaces each message in `tree` with the sorted names of its placeholders. */
function mapToPlaceholders(tree) {
  if (typeof tree === 'string') return [...new Set(tree.match(/%\{\w+\}/g))].sort();
  return Object.fromEntries(Object.entries(tree).map(([key, value]) => [key, mapToPlaceholders(value)]));
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(mapToPlaceholders(es)).toEqual(mapToPlaceholders(en));
});

test('an interpolated value that looks like a placeholder stays text', () => {
  expect(english.t('common.fromTo', { from: '%{to} $&', to: 'Seattle' })).toBe('%{to} $& to Seattle');
});

test.each([
  [true, '4:45\u00a0PM'],
  [false, '16:45'],
])('with hour12=%s a UTC time is formatted as Pacific %s', (hour12, expectedText) => {
  expect(createI18n('en', hour12, ZONE).formatTime('2027-01-13T00:45:00Z')).toBe(expectedText);
});

test('a time after the daylight-saving change uses the new offset', () => {
  expect(english.formatTime('2027-03-14T23:45:00Z')).toBe('4:45\u00a0PM');
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [65, '1 h 5 min'],
  [4320, '3 days'],
])('%i minutes are formatted as %s', (minutes, expectedText) => {
  expect(english.formatDuration(minutes).replaceAll('\u00a0', ' ')).toBe(expectedText);
});

test('a Spanish date puts the day before the month', () => {
  expect(createI18n('es', false, ZONE).formatDate('2027-01-15')).toBe('vie, 15\u00a0ene');
});
