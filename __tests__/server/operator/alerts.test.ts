import { RouteId } from '@dockward/core';

import { readAlerts } from '../../../server/operator/ferries/alerts';
import { createWireAlert, parsePacificTime } from '../../support/ferries';

const parseAlert = (fields = {}) => readAlerts([createWireAlert(fields)])[0];

test('a notice is converted field by field', () => {
  expect(parseAlert({ BulletinText: '<p>No coffee.</p>' })).toEqual({
    id: '501',
    routeIds: ['sea-bi'],
    title: 'Sea/BI - Galley closed',
    text: 'No coffee.',
    publishedAt: parsePacificTime('12:00'),
    effects: [],
    restoresService: false,
    namesOtherDay: false,
  });
});

test('HTML becomes plain text with one line per block', () => {
  const BulletinText = '<p>Tea &amp; <a href="/menu">soup</a></p><script>run()</script><ul><li>Deck&nbsp;2</li></ul>';
  expect(parseAlert({ BulletinText }).text).toBe('Tea & soup\n• Deck 2');
});

test.each([
  [{ AffectedRouteIDs: [13, 14, 15, 29] }, ['f-v-s']],
  [{ AffectedRouteIDs: [3, 5, 7] }, ['sea-bi', 'sea-br']],
  [{ AffectedRouteIDs: [], AllRoutesFlag: true }, RouteId.options],
])('%j maps to the routes %j', (fields, expected) => {
  expect(parseAlert(fields).routeIds).toEqual(expected);
});

test('a bulletin for other routes is dropped', () => {
  expect(readAlerts([createWireAlert({ AffectedRouteIDs: [7, 8] })])).toEqual([]);
});

test('a malformed bulletin is dropped alone', () => {
  expect(readAlerts([createWireAlert({ PublishDate: null }), createWireAlert()])).toHaveLength(1);
});

test('a summary that repeats the title is not shown', () => {
  expect(parseAlert({ RouteAlertText: 'Sea/BI-Galley closed.' }).text).toBe('');
});

test('a cancellation that appears only in the summary is shown and takes effect', () => {
  const RouteAlertText = 'The 1445 SEA>BI is cancelled.';
  expect(parseAlert({ AlertFullTitle: 'Tacoma out of service', RouteAlertText })).toMatchObject({
    text: RouteAlertText,
    effects: [{ kind: 'cancelled', scheduledDepart: parsePacificTime('14:45') }],
  });
});

test.each([
  [[13, 14, 15, 29], 1],
  [[6, 7], 0],
  [[3, 5], 0],
])('a vessel position in a bulletin for routes %j gives %i effects', (AffectedRouteIDs, expectedCount) => {
  const { effects } = parseAlert({ AffectedRouteIDs, AlertFullTitle: 'Vessel #2 is 20 minutes late' });
  expect(effects).toHaveLength(expectedCount);
});

test.each([
  ['Sea/BI - Service restored', true],
  ['Update: Regular service has resumed.', true],
  ['All sailings will sail as scheduled', true],
  ['Service may be restored', false],
  ['If a crew is found, all sailings will sail as scheduled', false],
  ['Tomorrow, all sailings will sail as scheduled', false],
  ['All other sailings will sail as scheduled', false],
  ['Service restored with the 4 p.m. from Seattle', false],
  ['Elevator service restored', false],
  ['One-boat service restored', false],
  ['Tacoma remains out of service', false],
])('%j gives restoresService %p', (AlertFullTitle, expected) => {
  expect(parseAlert({ AlertFullTitle }).restoresService).toBe(expected);
});
