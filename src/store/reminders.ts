import { IsoTime, LeadMin, Reminder, TripObstacle } from '@dockward/core';
import { z } from 'zod';
import { create } from 'zustand';

import { createLenientArraySchema, createPersistedStore } from './persisted';
import type { ApiErrorCode } from '../services/apiClient';

/** A null `placeId` stands for the device position. */
const ArmDefaults = z.object({ leadMin: LeadMin, placeId: z.string().nullable() });
type ArmDefaults = z.infer<typeof ArmDefaults>;

const MirroredNotice = z.object({
  reminderId: z.string(),
  fireAtMs: z.number(),
  /** The remaining fields are what the notification's text reports. */
  leaveBy: IsoTime,
  obstacle: TripObstacle.nullable(),
  hasLeaveEarly: z.boolean(),
});
export type MirroredNotice = z.infer<typeof MirroredNotice>;

interface RemindersState {
  reminders: Reminder[];
  /** When the list was last fetched, in epoch milliseconds. */
  fetchedAt: number | null;
  /** Reminders deleted on the phone whose deletion the server has not confirmed. */
  pendingDeleteIds: string[];
  /** The notices handed to the operating system, by notice id. */
  mirroredNotices: Record<string, MirroredNotice>;
  defaultsByDirection: Record<string, ArmDefaults>;
  hasOpenedExactAlarmSettings: boolean;
}

export const useRemindersStore = createPersistedStore<RemindersState>(
  'reminders',
  'userData',
  {
    reminders: [],
    fetchedAt: null,
    pendingDeleteIds: [],
    mirroredNotices: {},
    defaultsByDirection: {},
    hasOpenedExactAlarmSettings: false,
  },
  {
    reminders: createLenientArraySchema(Reminder),
    fetchedAt: z.number().nullable(),
    pendingDeleteIds: createLenientArraySchema(z.string()),
    mirroredNotices: z.record(z.string(), MirroredNotice),
    defaultsByDirection: z.record(z.string(), ArmDefaults),
    hasOpenedExactAlarmSettings: z.boolean(),
  },
);

/** A change that affects a reminder's leave-by and that the server has not accepted. */
export interface UpdateFailure {
  field: 'origin' | 'transitOption' | 'bufferMin';
  errorCode: ApiErrorCode;
}

interface SyncStatus {
  isLoading: boolean;
  errorCode?: ApiErrorCode;
  /** True if the operating system rejected a notification in the latest mirror update. */
  hasScheduleError: boolean;
  /** Keyed by reminder id. */
  updateFailures: Record<string, UpdateFailure>;
}

export const useReminderSyncStore = create<SyncStatus>(() => ({
  isLoading: false,
  hasScheduleError: false,
  updateFailures: {},
}));

export function setUpdateFailure(reminderId: string, failure: UpdateFailure | null): void {
  useReminderSyncStore.setState(({ updateFailures: { [reminderId]: _previous, ...others } }) => ({
    updateFailures: failure ? { ...others, [reminderId]: failure } : others,
  }));
}

export function saveArmDefaults(directionId: string, defaults: ArmDefaults): void {
  useRemindersStore.setState(({ defaultsByDirection }) => ({
    defaultsByDirection: { ...defaultsByDirection, [directionId]: defaults },
  }));
}
