import { screen, within } from '@testing-library/react-native';
import { AndroidImportance, mockSystem } from 'expo-notifications';
import { Linking, Modal, Platform } from 'react-native';

import {
  armSailing,
  createNotice,
  createPushChannel,
  createReminder,
  getScheduledMinutes,
  OFFICE,
  openSailing,
  renderReminderApp,
  SAILING,
  SECRET,
  TOMORROW_SAILING,
} from './harness';
import { POULSBO } from '../../../dev/fixtures/places';
import { aSailing, counted } from '../../../dev/fixtures/rows';
import { ApiError } from '../../../src/services/apiClient';
import { createDeviceNotifications } from '../../../src/services/deviceNotifications';
import { press } from '../../support/app';

afterEach(() => jest.restoreAllMocks());

describe('arming', () => {
  test('sends the form and shows the button as armed', async () => {
    const { api } = await renderReminderApp();

    await armSailing();

    expect(api.armReminder).toHaveBeenCalledWith(SECRET, {
      sailingId: SAILING.id,
      mode: 'drive',
      placeId: null,
      originLat: POULSBO.lat,
      originLon: POULSBO.lon,
      leadMin: 5,
      bufferMin: 10,
      language: 'en',
      hour12: true,
      pushToken: null,
    });
    expect(screen.getByRole('button', { name: /^Armed.*Alert at 1:05/ })).toBeOnTheScreen();
  });

  test('with a push channel sends its token and schedules nothing', async () => {
    const { api } = await renderReminderApp({ services: { push: createPushChannel() } });

    await armSailing();

    expect([api.rows[0].pushToken, getScheduledMinutes()]).toEqual(['test-token', []]);
  });

  test('remembers the start point and lead for the direction', async () => {
    const { api } = await renderReminderApp({ stored: { places: { places: [OFFICE] } } });
    await openSailing();
    await press('Arm reminder');
    await press('Office', 'radio');
    await press('Increase lead time');
    await press('Arm it');

    await openSailing(TOMORROW_SAILING.id);
    await press('Arm reminder');
    await press('Arm it');

    expect(api.rows[1]).toMatchObject({
      sailingId: TOMORROW_SAILING.id,
      placeId: 'office',
      originLat: 47.654,
      leadMin: 6,
    });
  });

  test('a refusal shows its reason and leaves the button unarmed', async () => {
    const { api } = await renderReminderApp();
    api.armReminder.mockRejectedValue(new ApiError('too_many_reminders'));

    await armSailing();
    expect(screen.getByText('You already have 10 reminders. Delete one first.')).toBeOnTheScreen();
    await press('Close');

    expect(screen.getByRole('button', { name: 'Arm reminder' })).toBeOnTheScreen();
  });

  test('a denied permission arms nothing and links to system settings', async () => {
    const { api, services } = await renderReminderApp();
    mockSystem.permission = { status: 'denied', granted: false };

    await armSailing();
    await press('Open settings');

    expect(api.armReminder).not.toHaveBeenCalled();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('only Android 14 and later offers the exact alarm setting', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    await renderReminderApp();
    await openSailing();
    await press('Arm reminder');

    if (screen.queryByText('Allow on-time alerts')) await press('Open alarm settings');

    expect(sendIntent.mock.calls).toEqual(
      Platform.OS === 'android' ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] : [],
    );
  });

  test('a turned-off Android channel counts as denied', async () => {
    mockSystem.channels.set('reminders', { importance: AndroidImportance.NONE });

    expect(await createDeviceNotifications('name').requestPermission()).toBe(
      Platform.OS === 'android' ? 'denied' : 'granted',
    );
  });
});

describe('the alert preview', () => {
  const sentNotice = createNotice('timeToLeave', 'issued', 0);

  async function openEditSheet(notices) {
    await renderReminderApp({ reminders: [createReminder({ notices })], stored: { places: { places: [OFFICE] } } });
    await openSailing();
    await press(/^Armed/);
  }

  test('after the alert, promises another only for a different trip', async () => {
    await openEditSheet([sentNotice]);
    expect(screen.getByText(/has been sent/)).toBeOnTheScreen();

    await press('Office', 'radio');

    expect(screen.getByText('Alert at 1:05 PM, to leave by 1:10 PM.')).toBeOnTheScreen();
  });

  test('shows a second "Time to leave" that is still owed', async () => {
    await openEditSheet([sentNotice, { ...createNotice('timeToLeave', 'upcoming', 65), id: 'r1:timeToLeave:2' }]);

    expect(screen.getByText('Alert at 1:05 PM, to leave by 1:10 PM.')).toBeOnTheScreen();
  });

  test('shows Leave early when it is too late for its own alert', async () => {
    const fillingSailing = counted(aSailing(), 40, 1);
    await renderReminderApp({ sailings: [fillingSailing] });
    await openSailing(fillingSailing.id);

    await press('Arm reminder');

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Leave early: now')).toBeOnTheScreen();
  });
});
