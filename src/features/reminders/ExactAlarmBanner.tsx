import { useI18n } from '../../hooks/useI18n';
import { useServices } from '../../services/services';
import { useRemindersStore } from '../../store/reminders';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** expo-notifications cannot report whether exact alarms are allowed, so this is a warning until it is first used. */
export function ExactAlarmBanner() {
  const { t } = useI18n();
  const { push, notifications } = useServices();
  const hasOpenedSettings = useRemindersStore((state) => state.hasOpenedExactAlarmSettings);
  if (push || !notifications.openExactAlarmSettings) return null;

  function openSettings() {
    useRemindersStore.setState({ hasOpenedExactAlarmSettings: true });
    void notifications.openExactAlarmSettings?.();
  }

  return (
    <Banner
      tone={hasOpenedSettings ? 'muted' : 'warning'}
      icon="alarm"
      title={t('reminders.exactAlarms.title')}
      body={t('reminders.exactAlarms.body')}
      action={<Button variant="secondary" label={t('reminders.exactAlarms.action')} onPress={openSettings} />}
    />
  );
}
