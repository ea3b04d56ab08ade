import type { Clock } from '@dockward/core';
import { Linking, Share } from 'react-native';

import { NativeChart } from '../map/NativeChart';
import { createDeviceNotifications } from '../services/deviceNotifications';
import { deviceLocation } from '../services/location';
import { createApiServices, type Services } from '../services/services';

/** Native implementations of `Services`. `push` is omitted because Dockward uses no push vendor. */
export function createPhoneServices(apiUrl: string, clock: Clock): Services {
  return {
    ...createApiServices(apiUrl),
    clock,
    location: deviceLocation,
    Chart: NativeChart,
    notifications: createDeviceNotifications(),
    openSystemSettings: () => void Linking.openSettings(),
    shareText: (message) => Share.share({ message }),
  };
}
