import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { ReminderList } from '../features/reminders/ReminderList';
import { syncReminders } from '../features/reminders/sync';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useI18n } from '../hooks/useI18n';
import { useServices } from '../services/services';
import { useConnectionStore } from '../store/connection';
import { useRemindersStore, useReminderSyncStore } from '../store/reminders';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { PanelError } from '../ui/PanelError';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Skeleton } from '../ui/Skeleton';

export function RemindersScreen() {
  const { t } = useI18n();
  const services = useServices();
  const { openHome } = useAppNavigation();
  const { reminders, fetchedAt } = useRemindersStore();
  const { isLoading, errorCode } = useReminderSyncStore();
  const isOnline = useConnectionStore((state) => state.isOnline);

  const refetch = useCallback(() => syncReminders(services), [services]);
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const isEmpty = reminders.length === 0;
  const isListUnknown = isEmpty && fetchedAt === null && (isLoading || (isOnline && errorCode !== undefined));
  return (
    <Screen title={t('common.tabs.Reminders')} asOf={fetchedAt === null ? undefined : new Date(fetchedAt)}>
      <ScrollContent onRefresh={refetch}>
        {isOnline && <PanelError title={t('reminders.syncError')} feed={{ errorCode, isLoading, refetch }} />}
        {isListUnknown && !errorCode && <Skeleton height={190} />}
        {isEmpty && !isListUnknown && (
          <Column style={{ flexGrow: 1, justifyContent: 'center' }}>
            <EmptyState icon="notifications-none" title={t('reminders.empty.title')} body={t('reminders.empty.body')}>
              <Button icon="directions-boat" label={t('reminders.empty.action')} onPress={openHome} />
            </EmptyState>
          </Column>
        )}
        {!isEmpty && <ReminderList />}
      </ScrollContent>
    </Screen>
  );
}
