import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import {
  createNotice,
  createPushChannel,
  createReminder,
  createTestServices,
  getScheduledMinutes,
  SAILING,
  SECRET,
} from './harness';
import { POULSBO } from '../../../dev/fixtures/places';
import { aBus, NOW } from '../../../dev/fixtures/rows';
import { createStorageEntries } from '../../../dev/fixtures/storage';
import { armReminder, deleteReminder } from '../../../src/features/reminders/sync';
import { ApiError } from '../../../src/services/apiClient';
import { defineBackgroundSync } from '../../../src/shell/backgroundSync';
import { setPosition } from '../../../src/store/location';
import { selectConnection } from '../../../src/store/trip';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => {
  const enums = jest.requireActual('expo-background-task/build/BackgroundTask.types');
  return {
    ...enums,
    getStatusAsync: async () => enums.BackgroundTaskStatus.Available,
    registerTaskAsync: jest.fn(),
    unregisterTaskAsync: jest.fn(),
  };
});

// As on a phone, the task is defined once for the life of the JavaScript runtime.
const services = {};
defineBackgroundSync(services);
const [taskName, runTask] = defineTask.mock.calls[0];

beforeEach(() => {
  Object.assign(services, createTestServices());
  jest.clearAllMocks();
});

test('with no UI mounted, the task loads the stored secret and reschedules', async () => {
  await AsyncStorage.multiSet(
    createStorageEntries({ install: { secret: SECRET }, reminders: { reminders: [createReminder()] } }),
  );
  services.reminders.rows = [createReminder({ notices: [createNotice('timeToLeave', 'upcoming', 57)] })];

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(services.reminders.listReminders).toHaveBeenCalledWith(SECRET);
  expect(getScheduledMinutes()).toEqual([57]);
});

test('a failed run keeps the schedule', async () => {
  await armReminder(services, { sailingId: SAILING.id });
  services.reminders.listReminders.mockRejectedValue(new ApiError('timeout'));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(getScheduledMinutes()).toEqual([65]);
});

test('arming registers the task', async () => {
  await armReminder(services, { sailingId: SAILING.id });

  expect(registerTaskAsync.mock.calls).toEqual([[taskName, { minimumInterval: 15 }]]);
});

test('the task stays registered until the last deletion reaches the server', async () => {
  await armReminder(services, { sailingId: SAILING.id });
  services.reminders.deleteReminder.mockRejectedValueOnce(new ApiError('unreachable'));

  await deleteReminder(services, 'r1');
  expect(unregisterTaskAsync).not.toHaveBeenCalled();
  await runTask();

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

describe('with a transit choice that has not reached the server', () => {
  const option = aBus(50, 70);

  beforeEach(async () => {
    await armReminder(services, { sailingId: SAILING.id, mode: 'transit' });
    selectConnection(SAILING.id, POULSBO, option);
  });

  test('the task sends the choice and never a position', async () => {
    setPosition({ lat: 47.6, lon: -122.6 }, NOW);

    await runTask();

    expect(services.reminders.updateReminder.mock.calls.map(([, , patch]) => patch)).toEqual([
      { transitOption: option },
    ]);
  });

  test('the task fails if the choice cannot be sent', async () => {
    services.reminders.updateReminder.mockRejectedValue(new ApiError('timeout'));

    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  });
});

test('a transit reminder with a push token registers the task', async () => {
  await armReminder({ ...services, push: createPushChannel() }, { sailingId: SAILING.id, mode: 'transit' });

  expect(registerTaskAsync).toHaveBeenCalledTimes(1);
});
