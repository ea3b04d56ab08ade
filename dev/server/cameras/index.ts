import { readFileSync } from 'node:fs';

import { type Terminal, TERMINALS } from '@dockward/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';

import { FRAME_COUNT, getImagePath, type Scene, VIEW_COUNT } from './imageFiles';
import { STAND_IN_ACCESS_CODE, type WireFeed } from '../operator';

export const CAMERA_LIST_PATH = '/Traffic/api/HighwayCameras/HighwayCamerasREST.svc/GetCamerasAsJson';

/** It contains "HighwayCameras", so that one `setFault` call can fail the list and the images together. */
const IMAGE_PATH = '/HighwayCameras/images';

/** The tollbooth camera at Bainbridge Island. */
const STALE_CAMERA_ID = 9476;
const STALE_IMAGE_AGE_MIN = 6;

const UPDATE_INTERVAL_MIN = { holding: 1, approach: 2 };

/** Most terminals get fewer cameras than they really have, because every test server downloads them all. */
const TITLES = ['Holding lanes', 'Tollbooths', 'Approach road', 'Upper approach'];
const CAMERA_COUNT_BY_TERMINAL_ID: Record<number, number> = { 3: 4, 8: 3, 9: 2 };

const HOLDING_CAMERA_IDS = TERMINALS.map(({ cameraIds }) => Number(cameraIds[0]));

export function formatImageUrl(origin: string, cameraId: number): string {
  return `${origin}${IMAGE_PATH}/${cameraId}.jpg`;
}

/** Each camera is one step further inland than the previous one. */
function createCameraRows({ id, cameraIds, entrance, lat, lon }: Terminal, origin: string) {
  return cameraIds.slice(0, CAMERA_COUNT_BY_TERMINAL_ID[id] ?? 1).map((cameraId, index) => ({
    CameraID: Number(cameraId),
    Title: `WSF ${TITLES[index]}`,
    ImageURL: formatImageUrl(origin, Number(cameraId)),
    IsActive: true,
    CameraOwner: null,
    CameraLocation: {
      RoadName: 'Ferries',
      Latitude: entrance.lat + index * (entrance.lat - lat),
      Longitude: entrance.lon + index * (entrance.lon - lon),
    },
  }));
}

function getCurrentImage(cameraId: number, now: Date): { scene: Scene; takenAt: Date } {
  const holdingIndex = HOLDING_CAMERA_IDS.indexOf(cameraId);
  const kind = holdingIndex >= 0 ? 'holding' : 'approach';
  const intervalMs = UPDATE_INTERVAL_MIN[kind] * millisecondsInMinute;
  const updateCount = Math.floor(now.getTime() / intervalMs);
  return {
    scene: {
      kind,
      viewIndex: (kind === 'holding' ? holdingIndex : cameraId) % VIEW_COUNT,
      frameIndex: (updateCount + cameraId) % FRAME_COUNT,
    },
    takenAt: cameraId === STALE_CAMERA_ID ? subMinutes(now, STALE_IMAGE_AGE_MIN) : new Date(updateCount * intervalMs),
  };
}

/** The operator's camera list, and a sample image for any camera id. */
export const registerCameraRoutes: WireFeed = (app, clock) => {
  app.get<{ Querystring: { AccessCode?: string } }>(CAMERA_LIST_PATH, ({ query }, reply) => {
    if (query.AccessCode !== STAND_IN_ACCESS_CODE) return reply.code(400).type('text/html').send('Bad Request');
    return reply.send(TERMINALS.flatMap((terminal) => createCameraRows(terminal, app.listeningOrigin)));
  });

  app.get<{ Params: { id: string } }>(`${IMAGE_PATH}/:id(^\\d+).jpg`, ({ params, headers }, reply) => {
    const { scene, takenAt } = getCurrentImage(Number(params.id), clock.now());
    const lastModified = takenAt.toUTCString();
    if (headers['if-modified-since'] === lastModified) return reply.code(304).send();
    return reply
      .type('image/jpeg')
      .header('last-modified', lastModified)
      .send(readFileSync(getImagePath(scene)));
  });
};
