import type { Reminder } from '@dockward/core';

import { getSailingKey } from './reminderFields';
import { ReminderSheet } from './ReminderSheet';
import { formatSailingTitle } from './reminderText';
import { useDeleteReminder } from './useDeleteReminder';
import { useI18n } from '../../hooks/useI18n';
import { Button } from '../../ui/Button';

export function EditReminderSheet({ reminder, onClose }: { reminder: Reminder; onClose(): void }) {
  const i18n = useI18n();
  const deleteReminder = useDeleteReminder(reminder.id);
  const { direction } = getSailingKey(reminder);

  function deleteAndClose() {
    onClose();
    deleteReminder();
  }

  return (
    <ReminderSheet
      title={formatSailingTitle(i18n, reminder.scheduledDepart, direction)}
      sailingId={reminder.sailingId}
      direction={direction}
      initialMode={reminder.mode}
      reminder={reminder}
      onClose={onClose}
    >
      <Button variant="secondary" icon="delete-outline" label={i18n.t('reminders.delete')} onPress={deleteAndClose} />
    </ReminderSheet>
  );
}
