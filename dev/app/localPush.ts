import type { PushChannel } from '@dockward/core';

import type { Notifications } from '../../src/services/notifications';

/** The app's half of the local push channel: it collects the dev server's sends and fires local notifications. */
export function createLocalPush(_apiUrl: string, _notifications: Notifications): PushChannel | undefined {
  return undefined;
}
