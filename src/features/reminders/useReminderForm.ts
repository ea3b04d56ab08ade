import { DEFAULT_LEAD_MIN, type Direction, type Reminder, type TravelMode } from '@dockward/core';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';

import { armReminder, updateReminder } from './sync';
import { type StartOption, useStartOptions } from './useStartOptions';
import { useI18n } from '../../hooks/useI18n';
import { type ApiErrorCode, getErrorCode } from '../../services/apiClient';
import { useServices } from '../../services/services';
import { saveArmDefaults, setUpdateFailure, useRemindersStore, useReminderSyncStore } from '../../store/reminders';
import { useSettingsStore } from '../../store/settings';
import { showToast } from '../../store/toast';
import { findConnection, useTripStore } from '../../store/trip';

export interface ReminderFormOptions {
  sailingId: string;
  direction: Direction;
  initialMode: TravelMode;
  /** The reminder to edit. Without it the form arms a new one. */
  reminder?: Reminder;
}

export function useReminderForm({ sailingId, direction, initialMode, reminder }: ReminderFormOptions) {
  const services = useServices();
  const { language, hour12 } = useI18n();
  const bufferMin = useSettingsStore((state) => state.bufferMin);
  const lastLeadMin = useRemindersStore((state) => state.defaultsByDirection[direction.id]?.leadMin);
  const { options: startOptions, defaultOption } = useStartOptions(direction.id, reminder);

  const [leadMin, setLeadMin] = useState(reminder?.leadMin ?? lastLeadMin ?? DEFAULT_LEAD_MIN);
  const [mode, setMode] = useState(initialMode);
  const [startValue, setStartValue] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<ApiErrorCode | 'denied'>();

  const start = startOptions.find(({ value }) => value === startValue) ?? defaultOption;
  const transitOption = useTripStore(({ connections }) =>
    start && mode === 'transit' ? findConnection(connections, sailingId, start.origin) : undefined,
  );

  const isNewTrip = mode !== reminder?.mode || start?.placeId !== reminder.placeId;

  async function sendForm({ placeId, origin }: StartOption): Promise<'saved' | 'armed' | 'denied'> {
    const startFields = { placeId, originLat: origin.lat, originLon: origin.lon, transitOption };
    if (reminder?.mode !== mode) {
      return armReminder(services, { ...startFields, sailingId, mode, leadMin, bufferMin, language, hour12 });
    }
    await updateReminder(
      services,
      reminder.id,
      placeId === reminder.placeId ? { leadMin } : { ...startFields, leadMin },
    );
    return 'saved';
  }

  /** Resolves with whether the reminder was saved. If not, `failure` has the reason. */
  async function submitForm(): Promise<boolean> {
    if (!start) return false;
    setIsSubmitting(true);
    const result = await sendForm(start).catch(getErrorCode);
    setIsSubmitting(false);
    if (result !== 'saved' && result !== 'armed') {
      setFailure(result);
      return false;
    }

    if (reminder && isNewTrip) setUpdateFailure(reminder.id, null);
    saveArmDefaults(direction.id, { leadMin, placeId: start.placeId });
    if (useReminderSyncStore.getState().hasScheduleError) {
      showToast({ key: 'reminders.scheduleError.title', tone: 'danger' });
    } else {
      showToast({ key: `reminders.toast.${result}`, tone: 'success' });
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    }
    return true;
  }

  return {
    leadMin,
    setLeadMin,
    mode,
    setMode,
    start,
    startOptions,
    setStartValue,
    transitOption,
    isNewTrip,
    isSubmitting,
    failure,
    submitForm,
  };
}
