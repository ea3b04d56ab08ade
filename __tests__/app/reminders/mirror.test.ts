import { AndroidImportance, mockSystem, scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import {
  createNotice,
  createReminder,
  createTestServices,
  getPresentedTitles,
  getScheduledMinutes,
  SAILING,
} from './harness';
import { armReminder, deleteReminder, eraseReminders, syncReminders } from '../../../src/features/reminders/sync';
import { ApiError } from '../../../src/services/apiClient';
import { useRemindersStore, useReminderSyncStore } from '../../../src/store/reminders';

let services;
let api;
beforeEach(async () => {
  services = createTestServices();
  api = services.reminders;
  await armReminder(services, { sailingId: SAILING.id });
});

function advanceMinutes(minutes) {
  services.clock.advance(minutes);
  mockSystem.fireDueNotifications();
}

function syncNotices(notices, fields = {}) {
  api.rows = [createReminder({ notices, ...fields })];
  return syncReminders(services);
}

describe('scheduling', () => {
  test('arming schedules a time-sensitive notification at the due time', () => {
    expect(getScheduledMinutes()).toEqual([65]);
    expect([...mockSystem.scheduled.values()]).toMatchObject([
      {
        content: {
          title: 'timeToLeave',
          data: { sailingId: SAILING.id },
          sound: true,
          interruptionLevel: 'timeSensitive',
        },
        trigger: { type: 'date', channelId: 'reminders' },
      },
    ]);
  });

  test('only Android gets a channel, of high importance', () => {
    const expected = Platform.OS === 'android' ? AndroidImportance.HIGH : undefined;

    expect(mockSystem.channels.get('reminders')?.importance).toBe(expected);
  });

  test('the request carries no token', () => {
    expect(api.armReminder.mock.calls[0][1].pushToken).toBeNull();
  });

  test('a reminder with a push token is not mirrored', async () => {
    await syncNotices([createNotice('windowChanged', 'issued', 0), createNotice('timeToLeave', 'upcoming', 65)], {
      pushToken: 'token',
    });

    expect([getScheduledMinutes(), getPresentedTitles()]).toEqual([[], []]);
  });

  test('a notice whose time has just passed is presented at once', async () => {
    await syncNotices([createNotice('timeToLeave', 'upcoming', -1)]);

    expect([getScheduledMinutes(), getPresentedTitles()]).toEqual([[], ['timeToLeave']]);
  });

  test('a schedule that the system lost is restored without the server', async () => {
    mockSystem.scheduled.clear();
    api.listReminders.mockRejectedValue(new ApiError('unreachable'));

    await syncReminders(services);

    expect(getScheduledMinutes()).toEqual([65]);
  });

  test('a notice that the system rejects is reported, and retried by the next sync', async () => {
    scheduleNotificationAsync.mockRejectedValueOnce(new Error('rejected'));
    await syncNotices([createNotice('timeToLeave', 'issued', 0)]);
    expect(useReminderSyncStore.getState().hasScheduleError).toBe(true);

    await syncReminders(services);

    expect(getPresentedTitles()).toEqual(['timeToLeave']);
  });
});

describe('rescheduling', () => {
  test('a changed window is presented once and moves "Time to leave"', async () => {
    await syncNotices([createNotice('windowChanged', 'issued', 0), createNotice('timeToLeave', 'upcoming', 57)]);
    await syncReminders(services);

    expect([getScheduledMinutes(), getPresentedTitles()]).toEqual([[57], ['windowChanged']]);
  });

  test.each([
    ['issued it too', createNotice('timeToLeave', 'issued', 65)],
    ['moved it later', createNotice('timeToLeave', 'upcoming', 80)],
  ])('a notice that fired on the phone does not fire again when the server has %s', async (_case, notice) => {
    advanceMinutes(66);

    await syncNotices([notice]);
    advanceMinutes(30);

    expect(getPresentedTitles()).toEqual(['timeToLeave']);
  });

  test('a notice that the server issued early replaces the scheduled one', async () => {
    advanceMinutes(60);

    await syncNotices([createNotice('timeToLeave', 'issued', 57)]);

    expect([getScheduledMinutes(), getPresentedTitles()]).toEqual([[], ['timeToLeave']]);
  });

  test('a notification that the system deferred is presented at once', async () => {
    services.clock.advance(67);

    await syncReminders(services);

    expect([getScheduledMinutes(), getPresentedTitles()]).toEqual([[], ['timeToLeave']]);
  });

  test('an obsolete notice is not presented', async () => {
    await syncNotices([createNotice('windowChanged', 'obsolete', -5)]);

    expect(getPresentedTitles()).toEqual([]);
  });

  test('a cancellation withdraws "Time to leave"', async () => {
    await syncNotices([createNotice('cancelled', 'issued', 0)], { state: 'cancelled' });

    expect([getScheduledMinutes(), getPresentedTitles()]).toEqual([[], ['cancelled']]);
  });

  test('a withdrawn notice still fires after a reversal, even if its first time has passed', async () => {
    await syncNotices([], { state: 'cancelled' });
    advanceMinutes(66);

    await syncNotices([createNotice('timeToLeave', 'issued', 66)]);

    expect(getPresentedTitles()).toEqual(['timeToLeave']);
  });

  test('a fired notice does not fire again after a cancellation and its reversal', async () => {
    advanceMinutes(66);
    await syncNotices([createNotice('timeToLeave', 'obsolete', 65)], { state: 'cancelled' });

    await syncNotices([createNotice('timeToLeave', 'issued', 65)]);

    expect(getPresentedTitles()).toEqual(['timeToLeave']);
  });
});

describe('deletion', () => {
  test('offline, it takes effect at once and reaches the server on a later sync', async () => {
    api.deleteReminder.mockRejectedValueOnce(new ApiError('unreachable'));

    await deleteReminder(services, 'r1');
    expect([getScheduledMinutes(), useRemindersStore.getState().reminders, api.rows.length]).toEqual([[], [], 1]);
    await syncReminders(services);

    expect(api.rows).toEqual([]);
  });

  test('a reminder that the server no longer has counts as deleted', async () => {
    api.deleteReminder.mockRejectedValue(new ApiError('not_found'));

    await deleteReminder(services, 'r1');

    expect(useRemindersStore.getState().pendingDeleteIds).toEqual([]);
  });

  test('a pending one does not remove a reminder armed afterwards', async () => {
    api.deleteReminder.mockRejectedValueOnce(new ApiError('unreachable'));
    await deleteReminder(services, 'r1');

    await armReminder(services, { sailingId: SAILING.id });
    await syncReminders(services);

    expect(getScheduledMinutes()).toEqual([65]);
  });

  test('a list response from before the deletion does not restore the reminder', async () => {
    const { rows } = api;
    api.deleteReminder.mockRejectedValue(new ApiError('unreachable'));
    let deletion;
    api.listReminders.mockImplementationOnce(async () => {
      deletion = deleteReminder(services, 'r1');
      return rows;
    });

    await syncReminders(services);
    await deletion;

    expect(getScheduledMinutes()).toEqual([]);
  });

  test('a reminder that the server has dropped leaves no record', async () => {
    advanceMinutes(200);
    api.rows = [];

    await syncReminders(services);

    expect(useRemindersStore.getState().mirroredNotices).toEqual({});
  });

  test('erasing clears the server and the schedule', async () => {
    await eraseReminders(services);

    expect([api.rows, getScheduledMinutes()]).toEqual([[], []]);
  });

  test('a failed erase keeps the schedule', async () => {
    api.eraseDevice.mockRejectedValue(new ApiError('timeout'));

    await expect(eraseReminders(services)).rejects.toThrow('timeout');

    expect(getScheduledMinutes()).toEqual([65]);
  });
});
