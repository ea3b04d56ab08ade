import { StyleSheet } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { useServices } from '../../services/services';
import { useRemindersStore } from '../../store/reminders';
import { spacing } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { InlineNote } from '../../ui/InlineNote';

/**
 * expo-notifications cannot report whether exact alarms are allowed.
 * This is a warning until the settings are first opened, and a compact hint from then on.
 */
export function ExactAlarmBanner() {
  const { t } = useI18n();
  const { push, notifications } = useServices();
  const hasOpenedSettings = useRemindersStore((state) => state.hasOpenedExactAlarmSettings);
  if (push || !notifications.openExactAlarmSettings) return null;

  function openSettings() {
    useRemindersStore.setState({ hasOpenedExactAlarmSettings: true });
    void notifications.openExactAlarmSettings?.();
  }

  if (hasOpenedSettings) {
    return (
      <Column>
        <InlineNote icon="alarm" label={t('reminders.exactAlarms.hint')} />
        <Button variant="text" label={t('reminders.exactAlarms.action')} onPress={openSettings} style={styles.link} />
      </Column>
    );
  }
  return (
    <Banner
      tone="warning"
      icon="alarm"
      title={t('reminders.exactAlarms.title')}
      body={t('reminders.exactAlarms.body')}
      action={<Button variant="secondary" label={t('reminders.exactAlarms.action')} onPress={openSettings} />}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', paddingLeft: spacing.xl } });
