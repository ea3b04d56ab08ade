import type { Clock } from '@dockward/core';
import type { ComponentType } from 'react';

import type { Notifications } from '../../src/services/notifications';

/** A notification schedule for the browser, and the banners that it fires. */
export function createBrowserNotifications(_clock: Clock): { notifications: Notifications; Banners: ComponentType } {
  return { notifications: {}, Banners: () => null };
}
