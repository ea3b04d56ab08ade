import type { PushChannel, PushData } from '@dockward/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Notifications } from '../../src/services/notifications';
import type { RelayedPush } from '../server/push';

const TOKEN_STORAGE_KEY = 'dev.pushToken';
const POLL_INTERVAL_MS = 1_000;

/** The app's half of the local push channel: it collects the dev server's sends and fires local notifications. */
export function createLocalPush(apiUrl: string, notifications: Notifications): PushChannel {
  function presentPush(title: string, body: string, data?: PushData): Promise<void> {
    return notifications.presentNotification({ id: data?.noticeId ?? 'test', title, body, sailingId: data?.sailingId });
  }

  async function collectPushes(): Promise<void> {
    const token = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
    if (!token) return;
    const response = await fetch(`${apiUrl}/dev/push/collect?token=${token}`, { method: 'POST' });
    for (const { title, body, data } of (await response.json()) as RelayedPush[]) await presentPush(title, body, data);
  }

  // While the device is offline the pushes wait on the server, as they would at a vendor.
  setInterval(() => collectPushes().catch(() => undefined), POLL_INTERVAL_MS);

  return {
    requestPermission: () => notifications.requestPermission(),
    async getToken() {
      const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? `local-${randomUUID()}`;
      await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
      return token;
    },
    send: (_token, title, body, data) => presentPush(title, body, data),
  };
}
