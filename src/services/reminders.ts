import { Reminder, type ReminderPatch, type ReminderRequest, RemindersReply } from '@dockward/core';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import { z } from 'zod';

import { createApiClient } from './apiClient';

const SECRET_BYTE_COUNT = 32;

/** The reminder endpoints. `secret` is the install secret. Every method rejects with `ApiError`. */
export interface ReminderApi {
  listReminders(secret: string): Promise<Reminder[]>;
  armReminder(secret: string, request: ReminderRequest): Promise<Reminder>;
  updateReminder(secret: string, id: string, patch: ReminderPatch): Promise<Reminder>;
  deleteReminder(secret: string, id: string): Promise<unknown>;
  eraseDevice(secret: string): Promise<unknown>;
}

export function generateInstallSecret(): string {
  const bytes = getRandomValues(new Uint8Array(SECRET_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function createDeviceQuery(secret: string): Promise<{ device: string }> {
  return { device: await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret) };
}

export function createReminderApi(apiUrl: string): ReminderApi {
  const sendRequest = createApiClient(apiUrl);
  return {
    async listReminders(bearerToken) {
      const query = await createDeviceQuery(bearerToken);
      return (await sendRequest('/reminders', RemindersReply, { query, bearerToken })).reminders;
    },
    armReminder: (bearerToken, body) => sendRequest('/reminders', Reminder, { method: 'POST', body, bearerToken }),
    updateReminder: (bearerToken, id, body) =>
      sendRequest(`/reminders/${id}`, Reminder, { method: 'PATCH', body, bearerToken }),
    deleteReminder: (bearerToken, id) => sendRequest(`/reminders/${id}`, z.null(), { method: 'DELETE', bearerToken }),
    async eraseDevice(bearerToken) {
      const query = await createDeviceQuery(bearerToken);
      return sendRequest('/reminders', z.null(), { method: 'DELETE', query, bearerToken });
    },
  };
}
