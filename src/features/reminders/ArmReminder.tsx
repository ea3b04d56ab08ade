import { directionOf, isLiveState, type Plan, type Sailing } from '@dockward/core';
import { useState } from 'react';

import { DeliveryWarnings } from './DeliveryWarnings';
import { EditReminderSheet } from './EditReminderSheet';
import { ReminderSheet } from './ReminderSheet';
import { formatNextAlert, formatSailingTitle } from './reminderText';
import { UpdateFailureBanner } from './UpdateFailureBanner';
import { useReminders } from './useReminders';
import { useI18n } from '../../hooks/useI18n';
import { useNow } from '../../hooks/useNow';
import { useTravelMode } from '../../hooks/useTravelMode';
import { joinWithDots } from '../../i18n/join';
import { Button } from '../../ui/Button';

/** `noRoute` and `noConnection` are not listed, because the sheet offers other start points. */
const UNARMABLE_STATES: Plan['state'][] = ['cancelled', 'departed', 'noCars', 'needsStart'];

export function ArmReminder({ sailing, plan }: { sailing: Sailing; plan: Plan }) {
  const i18n = useI18n();
  const mode = useTravelMode();
  const [openSheet, setOpenSheet] = useState<'arm' | 'edit' | null>(null);
  const reminder = useReminders(useNow()).find(
    ({ sailingId, state }) => sailingId === sailing.id && isLiveState(state),
  );
  if (!reminder && UNARMABLE_STATES.includes(plan.state)) return null;

  const direction = directionOf(sailing);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      {reminder ? (
        <Button
          variant="secondary"
          icon="notifications-active"
          label={joinWithDots(
            i18n.t(reminder.mode === mode ? 'reminders.states.armed' : `reminders.armedFor.${reminder.mode}`),
            formatNextAlert(i18n, reminder),
          )}
          onPress={() => setOpenSheet('edit')}
        />
      ) : (
        <Button icon="notification-add" label={i18n.t('reminders.arm')} onPress={() => setOpenSheet('arm')} />
      )}
      {reminder && <DeliveryWarnings />}
      {reminder && <UpdateFailureBanner reminderId={reminder.id} />}
      {openSheet === 'edit' && reminder && <EditReminderSheet reminder={reminder} onClose={closeSheet} />}
      {openSheet === 'arm' && (
        <ReminderSheet
          title={formatSailingTitle(i18n, sailing.scheduledDepart, direction)}
          sailingId={sailing.id}
          direction={direction}
          initialMode={mode}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
