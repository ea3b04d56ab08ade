import { useI18n } from '../../hooks/useI18n';
import { useServices } from '../../services/services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

export function PermissionBanner() {
  const { t } = useI18n();
  const { openSystemSettings } = useServices();
  return (
    <Banner
      tone="danger"
      icon="notifications-off"
      title={t('reminders.denied.title')}
      body={t('reminders.denied.body')}
      action={<Button variant="secondary" label={t('reminders.denied.action')} onPress={openSystemSettings} />}
    />
  );
}
