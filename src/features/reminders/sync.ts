import type { ReminderPatch, ReminderRequest } from '@dockward/core';

import { updateMirror } from './mirror';
import { createSerialQueue } from '../../lib/serialQueue';
import { getErrorCode } from '../../services/apiClient';
import type { Services } from '../../services/services';
import { useConnectionStore } from '../../store/connection';
import { getOrCreateSecret, useInstallStore } from '../../store/install';
import { useRemindersStore, useReminderSyncStore } from '../../store/reminders';

const enqueueSync = createSerialQueue();

async function flushPendingDeletes(services: Services, secret: string): Promise<void> {
  for (const id of useRemindersStore.getState().pendingDeleteIds) {
    await services.reminders.deleteReminder(secret, id).catch((error: unknown) => {
      if (getErrorCode(error) !== 'not_found') throw error;
    });
    useRemindersStore.setState(({ pendingDeleteIds }) => ({
      pendingDeleteIds: pendingDeleteIds.filter((pendingId) => pendingId !== id),
    }));
  }
}

async function fetchReminders(services: Services, secret: string): Promise<void> {
  const remindersBefore = useRemindersStore.getState().reminders;
  await flushPendingDeletes(services, secret);
  const fetchedAt = services.clock.now().getTime();
  const reminders = await services.reminders.listReminders(secret);
  // The response may predate a change that the rider made while it was in flight.
  if (useRemindersStore.getState().reminders === remindersBefore) useRemindersStore.setState({ reminders, fetchedAt });
}

/** Sends pending deletions, fetches the list and updates the mirror. Never rejects: a failure sets `errorCode`. */
export function syncReminders(services: Services): Promise<void> {
  return enqueueSync(async () => {
    // An install that has never armed a reminder has no secret and makes no request.
    const { secret } = useInstallStore.getState();
    if (!secret) return;

    useReminderSyncStore.setState({ isLoading: true });
    const errorCode = await fetchReminders(services, secret).then(() => undefined, getErrorCode);
    // The offline banner explains a failure while offline.
    const { isOnline } = useConnectionStore.getState();
    useReminderSyncStore.setState({ isLoading: false, errorCode: isOnline ? errorCode : undefined });
    await updateMirror(services);
  });
}

/** Resolves with 'denied', without a request, if notifications are not allowed. Rejects with `ApiError` on refusal. */
export async function armReminder(
  services: Services,
  request: Omit<ReminderRequest, 'pushToken'>,
): Promise<'armed' | 'denied'> {
  if ((await (services.push ?? services.notifications).requestPermission()) === 'denied') return 'denied';
  const pushToken = (await services.push?.getToken()) ?? null;

  // A deletion sent later would remove this reminder too, if it is for the same sailing.
  const secret = getOrCreateSecret();
  await flushPendingDeletes(services, secret);
  const reminder = await services.reminders.armReminder(secret, { ...request, pushToken });
  useRemindersStore.setState(({ reminders, fetchedAt }) => ({
    reminders: [...reminders.filter(({ id }) => id !== reminder.id), reminder],
    fetchedAt: fetchedAt ?? services.clock.now().getTime(),
  }));
  await updateMirror(services);
  return 'armed';
}

export async function updateReminder(services: Services, id: string, patch: ReminderPatch): Promise<void> {
  const updated = await services.reminders.updateReminder(getOrCreateSecret(), id, patch);
  useRemindersStore.setState(({ reminders }) => ({
    reminders: reminders.map((reminder) => (reminder.id === id ? updated : reminder)),
  }));
  await updateMirror(services);
}

/** Takes effect on the phone at once. The deletion reaches the server in this sync or a later one. */
export async function deleteReminder(services: Services, id: string): Promise<void> {
  useRemindersStore.setState(({ reminders, pendingDeleteIds }) => ({
    reminders: reminders.filter((reminder) => reminder.id !== id),
    pendingDeleteIds: [...pendingDeleteIds, id],
  }));
  await updateMirror(services);
  await syncReminders(services);
}

/** Erases this install on the server, then its reminders on the phone. Rejects, erasing nothing, if the request fails. */
export function eraseReminders(services: Services): Promise<void> {
  return enqueueSync(async () => {
    const { secret } = useInstallStore.getState();
    if (secret) await services.reminders.eraseDevice(secret);
    useInstallStore.setState({ secret: null });
    useRemindersStore.setState({ reminders: [], pendingDeleteIds: [] });
    useReminderSyncStore.setState({ errorCode: undefined });
    await updateMirror(services);
  });
}
