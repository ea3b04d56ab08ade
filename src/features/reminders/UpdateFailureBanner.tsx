import { useI18n } from '../../hooks/useI18n';
import { useReminderSyncStore } from '../../store/reminders';
import { Banner } from '../../ui/Banner';

/** Renders only while a change of position, connection or buffer has not reached the reminder. */
export function UpdateFailureBanner({ reminderId }: { reminderId: string }) {
  const { t } = useI18n();
  const failure = useReminderSyncStore((state) => state.updateFailures[reminderId]);
  if (!failure) return null;
  return (
    <Banner
      tone="danger"
      icon="sync-problem"
      title={t(`reminders.notUpdated.${failure.field}`)}
      body={t(`common.errors.${failure.errorCode}`)}
    />
  );
}
