import { isLiveState, metresBetween, type Point, type Reminder, type ReminderPatch } from '@dockward/core';

import { getCurrentReminder, getReminderOrigin, hasAlerted } from './reminderFields';
import { updateReminder } from './sync';
import type { I18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { ORIGIN_UPDATE_DISTANCE_M, useLocationStore } from '../../store/location';
import { useRemindersStore } from '../../store/reminders';
import { useSettingsStore } from '../../store/settings';
import { findConnection, useTripStore } from '../../store/trip';

type TextSettings = Pick<I18n, 'language' | 'hour12'>;

/** After "Time to leave" the rider is expected to move, so the reminder stops following. */
function findMovedOrigin(reminder: Reminder, storedOrigin: Point): Point | null {
  const { position, origin } = useLocationStore.getState();
  if (reminder.placeId !== null || hasAlerted(reminder) || !position) return null;
  return metresBetween(position, storedOrigin) > ORIGIN_UPDATE_DISTANCE_M ? origin : null;
}

function createPatch(reminder: Reminder, { language, hour12 }: TextSettings): ReminderPatch {
  const patch: ReminderPatch = {};
  const storedOrigin = getReminderOrigin(reminder);
  if (!storedOrigin || !isLiveState(reminder.state)) return patch;

  const movedOrigin = findMovedOrigin(reminder, storedOrigin);
  if (movedOrigin) {
    patch.originLat = movedOrigin.lat;
    patch.originLon = movedOrigin.lon;
  }

  const { bufferMin } = useSettingsStore.getState();
  const option = findConnection(useTripStore.getState().connections, reminder.sailingId, movedOrigin ?? storedOrigin);
  if (reminder.mode === 'drive' && bufferMin !== reminder.bufferMin) patch.bufferMin = bufferMin;
  if (reminder.mode === 'transit' && option && option.id !== reminder.transitOptionId) patch.transitOption = option;
  if (language !== reminder.language) patch.language = language;
  if (hour12 !== reminder.hour12) patch.hour12 = hour12;
  return patch;
}

/** Updates live reminders with the rider's current position, buffer, transit choice, language and clock style. */
export async function sendRiderChanges(services: Services, textSettings: TextSettings): Promise<void> {
  const { reminders, mirroredNotices } = useRemindersStore.getState();
  // A refused patch leaves its reminder as it was, and the next call tries again.
  await Promise.allSettled(
    reminders.map(async (reminder) => {
      const patch = createPatch(getCurrentReminder(reminder, mirroredNotices, services.clock.now()), textSettings);
      if (Object.keys(patch).length > 0) await updateReminder(services, reminder.id, patch);
    }),
  );
}
