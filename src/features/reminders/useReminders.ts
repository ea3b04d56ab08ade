import type { Reminder } from '@dockward/core';

import { getCurrentReminder } from './reminderFields';
import { useRemindersStore } from '../../store/reminders';

/** The stored reminders as they stand at `now`. */
export function useReminders(now: Date): Reminder[] {
  const reminders = useRemindersStore((state) => state.reminders);
  const mirroredNotices = useRemindersStore((state) => state.mirroredNotices);
  return reminders.map((reminder) => getCurrentReminder(reminder, mirroredNotices, now));
}
