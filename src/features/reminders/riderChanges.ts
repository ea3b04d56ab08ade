import {
  isLiveState,
  metresBetween,
  type Point,
  type Reminder,
  type ReminderPatch,
  type TransitOption,
} from '@dockward/core';

import { getCurrentReminder, getReminderOrigin, hasAlerted } from './reminderFields';
import { updateReminder } from './sync';
import type { I18n } from '../../i18n/i18n';
import { getErrorCode } from '../../services/apiClient';
import type { Services } from '../../services/services';
import { ORIGIN_UPDATE_DISTANCE_M, useLocationStore } from '../../store/location';
import { setUpdateFailure, type UpdateFailure, useRemindersStore, useReminderSyncStore } from '../../store/reminders';
import { useSettingsStore } from '../../store/settings';
import { findConnection, useTripStore } from '../../store/trip';

type TextSettings = Pick<I18n, 'language' | 'hour12'>;

interface LiveReminder {
  reminder: Reminder;
  storedOrigin: Point;
}

function listLiveReminders(now: Date): LiveReminder[] {
  const { reminders, mirroredNotices } = useRemindersStore.getState();
  return reminders.flatMap((storedReminder) => {
    const reminder = getCurrentReminder(storedReminder, mirroredNotices, now);
    const storedOrigin = getReminderOrigin(reminder);
    return storedOrigin && isLiveState(reminder.state) ? [{ reminder, storedOrigin }] : [];
  });
}

/** The device's origin, if the reminder starts from the device position and that has moved. */
function findMovedOrigin({ reminder, storedOrigin }: LiveReminder): Point | null {
  const { position, origin } = useLocationStore.getState();
  if (reminder.placeId !== null || !position) return null;
  return metresBetween(position, storedOrigin) > ORIGIN_UPDATE_DISTANCE_M ? origin : null;
}

function findUnsentOption(reminder: Reminder, origin: Point): TransitOption | undefined {
  const option = findConnection(useTripStore.getState().connections, reminder.sailingId, origin);
  return reminder.mode === 'transit' && option?.id !== reminder.transitOptionId ? option : undefined;
}

function createPatch(liveReminder: LiveReminder, { language, hour12 }: TextSettings): ReminderPatch {
  const { reminder, storedOrigin } = liveReminder;
  const patch: ReminderPatch = {};

  // After "Time to leave" the rider is expected to move, so the reminder stops following.
  const movedOrigin = hasAlerted(reminder) ? null : findMovedOrigin(liveReminder);
  if (movedOrigin) {
    patch.originLat = movedOrigin.lat;
    patch.originLon = movedOrigin.lon;
  }

  const { bufferMin } = useSettingsStore.getState();
  const transitOption = findUnsentOption(reminder, movedOrigin ?? storedOrigin);
  if (reminder.mode === 'drive' && bufferMin !== reminder.bufferMin) patch.bufferMin = bufferMin;
  if (transitOption) patch.transitOption = transitOption;
  if (language !== reminder.language) patch.language = language;
  if (hour12 !== reminder.hour12) patch.hour12 = hour12;
  return patch;
}

/** The most significant field of `patch` that affects the leave-by, or null if it only changes wording. */
function getTimingField(patch: ReminderPatch): UpdateFailure['field'] | null {
  if (patch.originLat !== undefined) return 'origin';
  if (patch.transitOption) return 'transitOption';
  return patch.bufferMin === undefined ? null : 'bufferMin';
}

/** Resolves with whether the server accepted `patch`. A failure is recorded in `updateFailures`. */
async function sendPatch(services: Services, reminderId: string, patch: ReminderPatch): Promise<boolean> {
  try {
    await updateReminder(services, reminderId, patch);
    setUpdateFailure(reminderId, null);
    return true;
  } catch (error) {
    const field = getTimingField(patch);
    setUpdateFailure(reminderId, field && { field, errorCode: getErrorCode(error) });
    return false;
  }
}

/** A failed origin update is not retried after "Time to leave", but still applies until the rider returns. */
function clearObsoleteFailure(liveReminder: LiveReminder): void {
  const { id } = liveReminder.reminder;
  const failure = useReminderSyncStore.getState().updateFailures[id];
  if (!failure) return;
  const hasReturned = useLocationStore.getState().position !== null && findMovedOrigin(liveReminder) === null;
  if (failure.field !== 'origin' || hasReturned) setUpdateFailure(id, null);
}

/**
 * Updates live reminders with the rider's current position, buffer, transit choice, language and clock style.
 * A failed patch leaves its reminder as it was, and the next call retries.
 */
export async function sendRiderChanges(services: Services, textSettings: TextSettings): Promise<void> {
  await Promise.all(
    listLiveReminders(services.clock.now()).map(async (liveReminder) => {
      const patch = createPatch(liveReminder, textSettings);
      if (Object.keys(patch).length > 0) await sendPatch(services, liveReminder.reminder.id, patch);
      else clearObsoleteFailure(liveReminder);
    }),
  );
}

/** Sends transit choices only, since the background has no current position. Resolves with whether all were accepted. */
export async function sendTransitChoices(services: Services): Promise<boolean> {
  const requests = listLiveReminders(services.clock.now()).flatMap(({ reminder, storedOrigin }) => {
    const transitOption = findUnsentOption(reminder, storedOrigin);
    return transitOption ? [sendPatch(services, reminder.id, { transitOption })] : [];
  });
  return (await Promise.all(requests)).every(Boolean);
}
