import type { Clock } from '@dockward/core';
import { Linking, Share } from 'react-native';

import { createDeviceI18n } from '../hooks/useI18n';
import { NativeChart } from '../map/NativeChart';
import { createDeviceNotifications } from '../services/deviceNotifications';
import { deviceLocation } from '../services/location';
import { createApiServices, type Services } from '../services/services';
import { useConnectionStore } from '../store/connection';

/** Native implementations of `Services`. `push` is omitted because Dockward uses no push vendor. */
export function createPhoneServices(apiUrl: string, clock: Clock): Services {
  // System settings show the notification channel's name, so it uses the system language.
  const { t } = createDeviceI18n('system', useConnectionStore.getState().zone);
  return {
    ...createApiServices(apiUrl),
    clock,
    location: deviceLocation,
    Chart: NativeChart,
    notifications: createDeviceNotifications(t('reminders.channelName')),
    openSystemSettings: () => void Linking.openSettings(),
    shareText: (message) => Share.share({ message }),
  };
}
