import { CamerasReply } from '@dockward/core';

import { createFeedStore } from './feedStore';

export const camerasStore = createFeedStore('cameras', CamerasReply, 1);
