import { useEffect, useState } from 'react';

import { PermissionBanner } from './PermissionBanner';
import { useI18n } from '../../hooks/useI18n';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../services/services';
import { useReminderSyncStore } from '../../store/reminders';
import { Banner } from '../../ui/Banner';

/** Warns when an armed reminder cannot alert: the permission was withdrawn, or the system rejected a notification. */
export function DeliveryWarnings() {
  const { t } = useI18n();
  const { notifications } = useServices();
  const isActive = useIsScreenActive();
  const hasScheduleError = useReminderSyncStore((state) => state.hasScheduleError);
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    if (isActive) void notifications.hasPermission().then(setHasPermission);
  }, [isActive, notifications]);

  if (!hasPermission) return <PermissionBanner />;
  if (!hasScheduleError) return null;
  return (
    <Banner
      tone="danger"
      icon="alarm-off"
      title={t('reminders.scheduleError.title')}
      body={t('reminders.scheduleError.body')}
    />
  );
}
