import { screen } from '@testing-library/react-native';
import { mockSystem } from 'expo-notifications';

import { createReminder, openSailing, renderReminderApp } from './harness';
import { createDeviceNotifications } from '../../../src/services/deviceNotifications';
import { flushUpdates, openTab, press } from '../../support/app';

function overrideNotifications(overrides) {
  return { notifications: { ...createDeviceNotifications('name'), ...overrides } };
}

test.each([
  ['an armed sailing shows the warning', [createReminder()], 1],
  ['an unarmed sailing shows no warning', [], 0],
])('with notifications off, %s', async (_case, reminders, expectedWarningCount) => {
  mockSystem.permission = { status: 'denied', granted: false };
  await renderReminderApp({ reminders });

  await openSailing();

  expect(screen.queryAllByText('Notifications are off')).toHaveLength(expectedWarningCount);
});

test('the arm sheet keeps a hint and the link after the alarm settings were opened', async () => {
  const openExactAlarmSettings = jest.fn();
  await renderReminderApp({ services: overrideNotifications({ openExactAlarmSettings }) });
  await openSailing();
  await press('Arm reminder');

  await press('Open alarm settings');
  await press('Open alarm settings');

  expect(screen.getByText(/Dockward cannot check/)).toBeOnTheScreen();
  expect(openExactAlarmSettings).toHaveBeenCalledTimes(2);
});

test('the Reminders tab warns when the system rejects an alert', async () => {
  const scheduleNotification = () => Promise.reject(new Error('rejected'));
  await renderReminderApp({ reminders: [createReminder()], services: overrideNotifications({ scheduleNotification }) });

  await openTab('Reminders');

  expect(screen.getByText('This phone could not set the alert')).toBeOnTheScreen();
});

test('the Reminders tab shows a skeleton, not the empty state, until the first list arrives', async () => {
  let resolveList;
  const pendingList = new Promise((resolve) => (resolveList = resolve));
  const countStates = () => [screen.queryAllByRole('progressbar').length, screen.queryAllByText('No reminders').length];
  await renderReminderApp({ stored: { reminders: {} }, services: { reminders: { listReminders: () => pendingList } } });
  await openTab('Reminders');
  const countsWhileLoading = countStates();

  resolveList([]);
  await flushUpdates();

  expect(countsWhileLoading).toEqual([1, 0]);
  expect(countStates()).toEqual([0, 1]);
});

test('the Reminders tab does not claim to be empty when the first list fails', async () => {
  const listReminders = () => Promise.reject(new Error('unreachable'));
  await renderReminderApp({ stored: { reminders: {} }, services: { reminders: { listReminders } } });

  await openTab('Reminders');

  expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  expect(screen.queryByText('No reminders')).toBeNull();
});
