import { act } from '@testing-library/react-native';
import { mockSystem } from 'expo-notifications';

import { createFixtureFeeds } from '../../../dev/fixtures/feeds';
import { POULSBO } from '../../../dev/fixtures/places';
import { aSailing, counted, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { stoppedClock } from '../../../dev/stoppedClock';
import { createPhoneServices } from '../../../src/shell/phoneServices';
import { resetStores } from '../../../src/store/persisted';
import { useReminderSyncStore } from '../../../src/store/reminders';
import { flushUpdates, press, renderApp } from '../../support/app';

export const SECRET = 'ab'.repeat(32);
export const SAILING = counted(aSailing({ scheduledDepart: inMinutes(120) }), 40);
export const TOMORROW_SAILING = aSailing({ scheduledDepart: inMinutes(120 + 24 * 60) });
export const OFFICE = { id: 'office', label: 'Office', lat: 47.65432, lon: -122.52345, createdAt: inMinutes(-60) };

beforeEach(() => {
  mockSystem.resetState(stoppedClock(NOW));
  useReminderSyncStore.setState(useReminderSyncStore.getInitialState(), true);
});

export function createNotice(kind, status, minute) {
  return { id: `r1:${kind}:1`, kind, status, dueAt: inMinutes(minute), title: kind, body: `Due at minute ${minute}` };
}

/** A reminder for `SAILING` with no push token. Leave-by is 13:10 and "Time to leave" is due at 13:05. */
export function createReminder(fields = {}) {
  return {
    id: 'r1',
    sailingId: SAILING.id,
    mode: 'drive',
    placeId: null,
    originLat: POULSBO.lat,
    originLon: POULSBO.lon,
    leadMin: 5,
    bufferMin: 10,
    transitOptionId: null,
    language: 'en',
    hour12: true,
    pushToken: null,
    state: 'armed',
    createdAt: inMinutes(0),
    lastLeaveBy: inMinutes(70),
    leaveBy: inMinutes(70),
    leaveEarlyAt: null,
    scheduledDepart: SAILING.scheduledDepart,
    delayMin: 0,
    percent: 99,
    timeOnly: false,
    obstacle: null,
    staleSince: null,
    notices: [createNotice('timeToLeave', 'upcoming', 65)],
    ...fields,
  };
}

/** A `ReminderApi` over `rows`, which tests replace to simulate changes on the server. */
function createFakeApi(rows) {
  const api = {
    rows,
    listReminders: jest.fn(async () => api.rows),
    armReminder: jest.fn(async (_secret, request) => {
      api.rows = [...api.rows, createReminder({ id: `r${api.rows.length + 1}`, ...request })];
      return api.rows.at(-1);
    }),
    updateReminder: jest.fn(async (_secret, id, patch) => {
      api.rows = api.rows.map((row) => (row.id === id ? { ...row, ...patch } : row));
      return api.rows.find((row) => row.id === id);
    }),
    deleteReminder: jest.fn(async (_secret, id) => (api.rows = api.rows.filter((row) => row.id !== id))),
    eraseDevice: jest.fn(async () => (api.rows = [])),
  };
  return api;
}

/** The phone's services on empty stores, for tests that mount no UI. */
export function createTestServices() {
  resetStores('cache', 'userData');
  return { ...createPhoneServices('http://127.0.0.1', mockSystem.clock), reminders: createFakeApi([]) };
}

/** Renders the app with `reminders` both stored on the phone and held by the fake server. */
export async function renderReminderApp({
  reminders = [],
  stored = {},
  services = {},
  sailings = [SAILING, TOMORROW_SAILING],
  ...options
} = {}) {
  const api = createFakeApi(reminders);
  const baseReply = await createFixtureFeeds().getSailings({ route: 'sea-bi' });
  const getSailings = async ({ route, date }) => ({
    ...baseReply,
    date,
    sailings: sailings.filter(({ id, routeId }) => routeId === route && id.startsWith(date)),
  });
  const app = await renderApp({
    stored: { install: { secret: SECRET }, reminders: { reminders, fetchedAt: NOW.getTime() }, ...stored },
    services: { reminders: api, ...services },
    feeds: { getSailings },
    ...options,
  });
  mockSystem.clock = app.clock;
  return { ...app, api };
}

export async function openSailing(sailingId = SAILING.id) {
  act(() => mockSystem.tapNotification({ sailingId }));
  await flushUpdates();
}

export function getScheduledMinutes() {
  return [...mockSystem.scheduled.values()].map(({ trigger }) => (trigger.timestamp - NOW.getTime()) / 60_000);
}

export function getPresentedTitles() {
  return mockSystem.presented.map(({ content }) => content.title);
}

export function createPushChannel() {
  return { requestPermission: async () => 'granted', getToken: async () => 'test-token', send: jest.fn() };
}

export async function armSailing() {
  await openSailing();
  await press('Arm reminder');
  await press('Arm it');
}
