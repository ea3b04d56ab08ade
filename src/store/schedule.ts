import { SailingsReply } from '@dockward/core';

import { createFeedStore } from './feedStore';

/** Fits today for all five routes plus a full week for two, and stays under Android's 2 MB AsyncStorage row limit. */
const MAX_ENTRIES = 18;

/** `/sailings` responses, including space samples, keyed by route and service date. */
export const scheduleStore = createFeedStore('schedule', SailingsReply, MAX_ENTRIES);
