import { directionById, formatNotice } from '@dockward/core';

import { createTestEstimate } from './fixtures';
import { inMinutes } from '../../../dev/fixtures/rows';

const CONTEXT = {
  direction: directionById('3-7'),
  language: 'en',
  hour12: true,
  zone: { offsetMin: -480, change: null },
  nextSailingAt: null,
};

function formatBody(kind, { minute = 30, changedFrom = null, ...fields } = {}, context = {}) {
  const event = {
    kind,
    sequence: 1,
    at: new Date(inMinutes(minute)),
    estimate: createTestEstimate(fields),
    changedFrom,
  };
  return formatNotice(event, { ...CONTEXT, ...context }).body.replaceAll('\u00a0', ' ');
}

const changedFrom = createTestEstimate();
const leaveEarly = { at: inMinutes(50), reason: 'filling' };

test.each([
  ['timeToLeave', {}, 'leave by 1:10 PM. 95% Likely.'],
  ['timeToLeave', { minute: 70 }, 'leave now. 95% Likely.'],
  ['timeToLeave', { minute: 71 }, 'leave now (leave-by was 1:10 PM). 95% Likely.'],
  ['timeToLeave', { minute: 78, percent: 60 }, 'leave now (leave-by was 1:10 PM). 60% Tight.'],
  ['timeToLeave', { timeOnly: true }, 'leave by 1:10 PM. 95% Likely (time odds only).'],
  ['timeToLeave', { connection: { mode: 'walk', line: '' } }, 'leave by 1:10 PM. Walk to the terminal. 95% Likely.'],
  [
    'timeToLeave',
    { leaveEarly, percent: 22 },
    'leave by 1:10 PM. 22% Unlikely. Leave early, by 12:50 PM, as the deck is filling.',
  ],
  [
    'timeToLeave',
    { minute: 50, leaveEarly, percent: 22 },
    'leave by 1:10 PM. 22% Unlikely. Safer to leave now, as the deck is filling.',
  ],
  [
    'leaveEarly',
    { leaveEarly, percent: 22 },
    'leave by 12:50 PM, as the deck is filling. Normal leave-by is 1:10 PM: 22% Unlikely.',
  ],
  [
    'windowChanged',
    { changedFrom, leaveBy: inMinutes(62), travelMin: 28 },
    'leave by 1:02 PM (was 1:10 PM). The drive is now 28 min. 95% Likely.',
  ],
  [
    'windowChanged',
    { changedFrom, leaveBy: inMinutes(77), delayMin: 7 },
    'leave by 1:17 PM (was 1:10 PM). The boat is 7 min late. 95% Likely.',
  ],
  [
    'windowChanged',
    { changedFrom, leaveBy: inMinutes(30), cutoffMin: 60 },
    'leave now (was 1:10 PM). Drivers should now arrive 60 min ahead. 95% Likely.',
  ],
  [
    'windowChanged',
    { changedFrom: createTestEstimate({ leaveBy: inMinutes(77), delayMin: 7 }) },
    'leave by 1:10 PM (was 1:17 PM). The boat is back on time. 95% Likely.',
  ],
  [
    'windowChanged',
    { changedFrom, leaveBy: inMinutes(62), travelMin: 28, connection: { mode: 'bus', line: '390' } },
    'leave by 1:02 PM (was 1:10 PM). Take bus 390. 95% Likely.',
  ],
  ['windowChanged', { changedFrom: createTestEstimate({ obstacle: 'noCars' }) }, 'leave by 1:10 PM. 95% Likely.'],
  ['windowChanged', { changedFrom, obstacle: 'noCars' }, 'this sailing no longer takes cars.'],
  ['restored', {}, 'leave by 1:10 PM. The cancellation was withdrawn. 95% Likely.'],
  ['cancelled', {}, 'cancelled. No later boat is scheduled that day.'],
])('%s, case %#, has the expected body', (kind, fields, expected) => {
  expect(formatBody(kind, fields)).toBe(`2:00 PM Bainbridge to Seattle: ${expected}`);
});

test.each([
  [true, '2:00 PM de Bainbridge a Seattle: sal antes de la 1:10 PM. 95% Probable.'],
  [false, '14:00 de Bainbridge a Seattle: sal antes de las 13:10. 95% Probable.'],
])('the Spanish article agrees with the hour (hour12: %p)', (hour12, expected) => {
  expect(formatBody('timeToLeave', {}, { language: 'es', hour12 })).toBe(expected);
});

test('each time uses its own offset across a daylight-saving change', () => {
  const zone = { offsetMin: -480, change: { at: inMinutes(100), offsetMin: -420 } };

  expect(formatBody('timeToLeave', {}, { zone })).toMatch(/^3:00 PM .* leave by 1:10 PM/);
});

test('a cancellation names the next boat', () => {
  expect(formatBody('cancelled', {}, { nextSailingAt: inMinutes(170) })).toBe(
    '2:00 PM Bainbridge to Seattle: cancelled. The next boat is at 2:50 PM.',
  );
});

describe('with stale data', () => {
  const context = { staleSince: inMinutes(20) };

  test('the odds are followed by the time of the data', () => {
    expect(formatBody('timeToLeave', {}, context)).toContain('95% Likely. Data from 12:20 PM.');
  });

  test('a cancellation is unchanged', () => {
    expect(formatBody('cancelled', {}, context)).toBe(formatBody('cancelled'));
  });
});
