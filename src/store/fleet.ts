import { VesselsReply } from '@dockward/core';

import { createFeedStore } from './feedStore';

/** The last `/vessels` response. */
export const fleetStore = createFeedStore('fleet', VesselsReply, 1);
