import { CAMERA_REFRESH_MS, CamerasReply, ErrorReply, Refusal } from '@dockward/core';

import { createCameraCache } from './cache';
import { registerImageRoute } from './imageRoute';
import { prebuild, type Prebuilt, PREBUILT_ROUTE } from '../http/prebuilt';
import type { CameraFeed } from '../operator/cameras';
import type { Subject } from '../subject';

export function createCameras(feed: CameraFeed): Subject {
  const cache = createCameraCache(feed);
  let sendCameras: Prebuilt | null = null;

  async function refreshCameras(now: Date): Promise<void> {
    try {
      await cache.refresh(now);
    } finally {
      const body = cache.createReply(now);
      sendCameras = body && prebuild(body);
    }
  }

  return {
    jobs: [{ name: 'cameras', everyMs: CAMERA_REFRESH_MS, run: refreshCameras }],
    sources: cache.getSources,
    routes(api) {
      const schema = { response: { 200: CamerasReply, 503: ErrorReply } };
      api.get('/cameras', { ...PREBUILT_ROUTE, schema }, (request, reply) => {
        if (!sendCameras) throw new Refusal('unavailable', 'The camera list has not loaded yet. Try again shortly.');
        sendCameras(request, reply);
      });
      registerImageRoute(api, cache);
    },
  };
}
