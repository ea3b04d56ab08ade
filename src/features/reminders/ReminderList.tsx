import { epochMs, type Reminder } from '@dockward/core';

import { DeliveryWarnings } from './DeliveryWarnings';
import { ExactAlarmBanner } from './ExactAlarmBanner';
import { ReminderCard } from './ReminderCard';
import { isPast } from './reminderFields';
import { useReminders } from './useReminders';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { InlineNote } from '../../ui/InlineNote';
import { Section } from '../../ui/Section';

/** Upcoming reminders, soonest first, and then past ones, latest first. */
export function ReminderList() {
  const { t } = useI18n();
  const now = useNow();
  const sorted = useReminders(now).sort((a, b) => epochMs(a.scheduledDepart) - epochMs(b.scheduledDepart));
  const upcoming = sorted.filter((reminder) => !isPast(reminder, now));
  const past = sorted.filter((reminder) => isPast(reminder, now)).reverse();
  const renderCard = (reminder: Reminder) => <ReminderCard key={reminder.id} reminder={reminder} now={now} />;

  return (
    <>
      {upcoming.length > 0 && <DeliveryWarnings />}
      {upcoming.map(renderCard)}
      {upcoming.some(({ pushToken }) => pushToken === null) && (
        <>
          <InlineNote label={t('reminders.mirrorNote')} />
          <ExactAlarmBanner />
        </>
      )}
      {past.length > 0 && <Section title={t('reminders.past')}>{past.map(renderCard)}</Section>}
    </>
  );
}
