import { directionOf, type Reminder, type Sailing } from '@dockward/core';
import { useState } from 'react';

import { getRepeatDate, getSailingKey } from './reminderFields';
import { ReminderSheet } from './ReminderSheet';
import { formatSailingTime, formatSailingTitle } from './reminderText';
import { deleteReminder } from './sync';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useI18n } from '../../hooks/useI18n';
import { useServiceDate } from '../../hooks/useNow';
import { getErrorCode } from '../../services/apiClient';
import { useServices } from '../../services/services';
import { showToast } from '../../store/toast';
import { Button } from '../../ui/Button';

/** Arms the next sailing with the same direction and clock time as `reminder`, and then deletes `reminder`. */
export function ArmAgainButton({ reminder, now }: { reminder: Reminder; now: Date }) {
  const i18n = useI18n();
  const services = useServices();
  const { openSailings } = useAppNavigation();
  const today = useServiceDate(now);
  const [isLoading, setIsLoading] = useState(false);
  const [nextSailing, setNextSailing] = useState<Sailing>();

  const { direction } = getSailingKey(reminder);
  const date = getRepeatDate(reminder, today, now);
  const day = date === today ? 'today' : 'tomorrow';
  const time = formatSailingTime(i18n, reminder.scheduledDepart);

  async function findNextSailing() {
    setIsLoading(true);
    try {
      const { sailings } = await services.feeds.getSailings({ route: direction.routeId, date });
      const sailing = sailings.find(
        (row) => directionOf(row) === direction && formatSailingTime(i18n, row.scheduledDepart) === time,
      );
      setNextSailing(sailing);
      if (!sailing) {
        showToast({ key: `reminders.noRepeat.${day}`, values: { time }, tone: 'danger' });
        openSailings(direction.id);
      }
    } catch (error) {
      showToast({ key: `common.errors.${getErrorCode(error)}`, tone: 'danger' });
    }
    setIsLoading(false);
  }

  return (
    <>
      <Button
        variant="text"
        icon="replay"
        label={i18n.t(`reminders.armAgain.${day}`)}
        busy={isLoading}
        onPress={findNextSailing}
      />
      {nextSailing && (
        <ReminderSheet
          title={formatSailingTitle(i18n, nextSailing.scheduledDepart, direction)}
          sailingId={nextSailing.id}
          direction={direction}
          initialMode={reminder.mode}
          onClose={() => setNextSailing(undefined)}
          onSaved={() => void deleteReminder(services, reminder.id)}
        />
      )}
    </>
  );
}
