import { offsetAt, SailingsReply, serviceDateAt } from '@dockward/core';

import { useConnectionStore } from './connection';
import { createFeedStore } from './feedStore';

/** Fits two days for all five routes or a full week for two, and stays under Android's 2 MB AsyncStorage row limit. */
const MAX_ENTRIES = 18;

/** `/sailings` responses, including space samples, keyed by route and service date. */
export const scheduleStore = createFeedStore('schedule', SailingsReply, MAX_ENTRIES);

/** The service date that contains `time`. Components use `useServiceDate`. */
export function getServiceDate(time: Date): string {
  return serviceDateAt(time, offsetAt(useConnectionStore.getState().zone, time));
}
