import { screen } from '@testing-library/react-native';
import { mockSystem } from 'expo-notifications';

import {
  createNotice,
  createPushChannel,
  createReminder,
  getPresentedTitles,
  getScheduledMinutes,
  renderReminderApp,
  SAILING,
  SECRET,
  TOMORROW_SAILING,
} from './harness';
import { POULSBO } from '../../../dev/fixtures/places';
import { aBus, inMinutes } from '../../../dev/fixtures/rows';
import { ApiError } from '../../../src/services/apiClient';
import { openTab, press, renderApp } from '../../support/app';

const CARD = /^Bainbridge to Seattle, .*boat/;

afterEach(() => jest.restoreAllMocks());

describe('the Reminders tab', () => {
  async function openReminders(options = {}) {
    const app = await renderReminderApp({ reminders: [createReminder()], ...options });
    await openTab('Reminders');
    return app;
  }

  test('starts empty without contacting the server', async () => {
    await renderApp();
    await openTab('Reminders');

    expect(screen.getByText('No reminders')).toBeOnTheScreen();
    expect(fetch).not.toHaveBeenCalled();
  });

  test('a card reads as one sentence', async () => {
    await openReminders({ reminders: [createReminder({ leaveEarlyAt: inMinutes(50), timeOnly: true })] });

    const name =
      'Bainbridge to Seattle, Today, 2:00 PM boat, Armed, Leave by 1:10 PM, 99% Likely, Leave early: 12:50 PM, Time odds only.';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test.each([
    [null, 1],
    ['test-token', 0],
  ])('with token %p, the note on late changes appears %i times', async (pushToken, expectedCount) => {
    await openReminders({ reminders: [createReminder({ pushToken })] });

    expect(screen.queryAllByText(/Changes may arrive late/)).toHaveLength(expectedCount);
  });

  test('tapping a card edits only the lead, even after its place was deleted', async () => {
    const { api } = await openReminders({ reminders: [createReminder({ placeId: 'deleted' })] });

    await press(CARD);
    await press('Decrease lead time');
    await press('Save');

    expect(api.updateReminder.mock.calls).toEqual([[SECRET, 'r1', { leadMin: 4 }]]);
  });

  test('a button deletes without a swipe', async () => {
    const { api } = await openReminders();

    await press(/^Delete reminder/);

    expect(screen.getByText('No reminders')).toBeOnTheScreen();
    expect(api.rows).toEqual([]);
  });

  test('an alert that fired on the phone is not promised again when the server has moved it', async () => {
    const app = await openReminders();
    app.api.rows = [createReminder({ state: 'changed', notices: [createNotice('timeToLeave', 'upcoming', 80)] })];
    mockSystem.scheduled.clear();

    await app.advanceTime(66);

    expect(screen.getByText(/^Alert sent/)).toBeOnTheScreen();
  });

  test('after midnight, a reminder for the coming service day reads "Today"', async () => {
    const { id: sailingId, scheduledDepart } = TOMORROW_SAILING;

    await openReminders({ reminders: [createReminder({ sailingId, scheduledDepart })], now: inMinutes(13 * 60) });

    expect(screen.getByRole('button', { name: CARD })).toHaveAccessibleName(/Today, 2:00/);
  });

  test('offline, a reminder expires by the clock', async () => {
    await openReminders({ isOnline: false, now: inMinutes(121) });

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  test.each([
    ['Arm again tomorrow', 180],
    ['Arm again today', 20 * 60],
  ])('"%s" replaces an expired reminder with one for the next same sailing', async (label, minute) => {
    const { api } = await openReminders({ reminders: [createReminder({ state: 'expired' })], now: inMinutes(minute) });

    await press(label);
    await press('Arm it');

    expect(api.rows).toMatchObject([{ sailingId: TOMORROW_SAILING.id }]);
  });

  test('arming again says so when the next day has no such sailing', async () => {
    await openReminders({
      reminders: [createReminder({ state: 'expired' })],
      now: inMinutes(180),
      sailings: [SAILING],
    });

    await press('Arm again tomorrow');

    expect(screen.getByText('There is no 2:00 PM boat tomorrow. Pick another.')).toBeOnTheScreen();
  });

  test('a failed sync keeps the list, and Retry clears the error', async () => {
    const app = await openReminders();
    app.api.listReminders.mockRejectedValueOnce(new ApiError('timeout'));
    await app.advanceTime(1);
    expect(screen.getByRole('button', { name: CARD })).toBeOnTheScreen();

    await press('Retry');

    expect(screen.queryByText('Reminders could not be updated')).toBeNull();
  });

  test('a permission withdrawn after arming is shown', async () => {
    // Android reports this pair when the app's notifications are turned off.
    mockSystem.permission = { status: 'denied', granted: true };

    await openReminders();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('opening the app', () => {
  const FAR = { lat: POULSBO.lat + 0.0052, lon: POULSBO.lon };
  const NEAR = { lat: POULSBO.lat + 0.004, lon: POULSBO.lon };
  const option = aBus(50, 70);

  test.each([
    ['over 500 m away moves the origin', {}, { position: FAR }, [{ originLat: 47.741, originLon: POULSBO.lon }]],
    ['within 500 m changes nothing', {}, { position: NEAR }, []],
    ['elsewhere leaves a saved place alone', { placeId: 'office' }, { position: FAR }, []],
    [
      'elsewhere after the alert changes nothing',
      { notices: [createNotice('timeToLeave', 'issued', 0)] },
      { position: FAR },
      [],
    ],
    [
      'with new settings sends them',
      {},
      { stored: { settings: { bufferMin: 20, language: 'es' } } },
      [{ bufferMin: 20, language: 'es' }],
    ],
    [
      'with a new transit choice sends it',
      { mode: 'transit' },
      { stored: { trip: { connections: { [SAILING.id]: { origin: POULSBO, option } } } } },
      [{ transitOption: option }],
    ],
  ])('%s', async (_case, fields, options, expectedPatches) => {
    const { api } = await renderReminderApp({ reminders: [createReminder(fields)], ...options });

    expect(api.updateReminder.mock.calls.map(([, , patch]) => patch)).toEqual(expectedPatches);
  });

  test('by tapping a notification opens its sailing', async () => {
    mockSystem.tapNotification({ sailingId: SAILING.id });

    await renderReminderApp({ reminders: [createReminder()] });

    expect(screen.getByRole('button', { name: /^Armed/ })).toBeOnTheScreen();
  });

  test('with a damaged reminder store recovers the reminders from the server', async () => {
    await renderReminderApp({ reminders: [createReminder()], rawStorage: [['dockward.reminders', '{"sta']] });

    expect(getScheduledMinutes()).toEqual([65]);
  });
});

describe('the notification test', () => {
  async function sendTest(services = {}) {
    await renderReminderApp({ services });
    await openTab('Settings');
    await press(/Send a test notification/);
  }

  test('presents a local notification', async () => {
    await sendTest();

    expect(getPresentedTitles()).toEqual(['Dockward test']);
  });

  test('calls `send` when there is a push channel', async () => {
    const push = createPushChannel();

    await sendTest({ push });

    expect(push.send).toHaveBeenCalledWith('test-token', 'Dockward test', expect.any(String));
  });

  test('explains a denied permission', async () => {
    mockSystem.permission = { status: 'denied', granted: false };

    await sendTest();

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
