import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { sendTransitChoices } from '../features/reminders/riderChanges';
import { syncReminders } from '../features/reminders/sync';
import type { Services } from '../services/services';
import { useInstallStore } from '../store/install';
import { hydrateStores } from '../store/persisted';
import { useRemindersStore, useReminderSyncStore } from '../store/reminders';
import { useTripStore } from '../store/trip';

const TASK_NAME = 'reminder-sync';

/** The shortest interval that Android allows. Both systems may run the task much less often. */
const MINIMUM_INTERVAL_MIN = 15;

async function setTaskRegistered(shouldRegister: boolean): Promise<void> {
  if (!shouldRegister) {
    await BackgroundTask.unregisterTaskAsync(TASK_NAME);
  } else if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available) {
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
  }
}

/**
 * Defines the background task, and keeps it registered while there is something to sync.
 * Must be called at module scope by phone entry points: the OS can start the task without mounting any UI.
 */
export function defineBackgroundSync(services: Services): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    const requiredStores = [useInstallStore, useRemindersStore, useTripStore];
    if (!requiredStores.every(({ persist }) => persist.hasHydrated())) await hydrateStores();
    await syncReminders(services);
    const areChoicesSent = await sendTransitChoices(services);
    const { errorCode, hasScheduleError } = useReminderSyncStore.getState();
    return errorCode || hasScheduleError || !areChoicesSent
      ? BackgroundTask.BackgroundTaskResult.Failed
      : BackgroundTask.BackgroundTaskResult.Success;
  });

  let isRegistered: boolean | undefined;
  useRemindersStore.subscribe(({ reminders, pendingDeleteIds }) => {
    // The server erases a reminder's origin once the reminder can no longer change.
    const openReminders = reminders.filter(({ originLat }) => originLat !== null);
    const needsSync = openReminders.some(({ pushToken, mode }) => pushToken === null || mode === 'transit');
    const shouldRegister = needsSync || pendingDeleteIds.length > 0;
    if (shouldRegister === isRegistered) return;
    isRegistered = shouldRegister;
    // After a failure, the next store update retries.
    setTaskRegistered(shouldRegister).catch(() => (isRegistered = undefined));
  });
}
