import { useState } from 'react';
import { View } from 'react-native';

import { PermissionBanner } from './PermissionBanner';
import { useI18n } from '../../hooks/useI18n';
import { useServices } from '../../services/services';
import { showToast } from '../../store/toast';
import { spacing } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';

export function NotificationTestRow() {
  const { t } = useI18n();
  const { push, notifications } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  async function sendTest() {
    const permission = await (push ?? notifications).requestPermission();
    setIsDenied(permission === 'denied');
    if (permission === 'denied') return;

    const title = t('reminders.test.notificationTitle');
    const body = t('reminders.test.notificationBody');
    if (push) await push.send(await push.getToken(), title, body);
    else await notifications.presentNotification({ id: 'test', title, body });
    showToast({ key: 'reminders.test.sent', tone: 'success' });
  }

  return (
    <>
      <ListRow
        icon="notifications-active"
        title={t('reminders.test.title')}
        detail={t('reminders.test.detail')}
        onPress={() => sendTest().catch(() => showToast({ key: 'reminders.test.failed', tone: 'danger' }))}
      />
      {isDenied && (
        <View style={{ padding: spacing.sm, paddingTop: 0 }}>
          <PermissionBanner />
        </View>
      )}
    </>
  );
}
