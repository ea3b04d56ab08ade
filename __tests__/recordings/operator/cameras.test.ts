import { TERMINALS } from '@dockward/core';

import { startCameraFeed } from '../../support/cameras';
import { recordedJson } from '../../support/recordings';

const LATER_ADDED_CAMERA_ID = 10266;

async function listRecordedCameras() {
  const { feed } = await startCameraFeed({ rows: recordedJson('operator', '2025-11-15T0945', 'highwaycameras.json') });
  return feed.listCameras();
}

test('the statewide list yields each terminal camera, at its terminal', async () => {
  const expected = recordedJson('operator', 'terminal-cameras.json')
    .filter(({ cameraId }) => cameraId !== LATER_ADDED_CAMERA_ID)
    .map(({ cameraId, terminalId }) => [String(cameraId), terminalId]);
  const cameras = await listRecordedCameras();
  expect(new Map(cameras.map(({ id, terminalId }) => [id, terminalId]))).toEqual(new Map(expected));
});

test('the first camera of every terminal shows its holding lanes', async () => {
  const cameras = await listRecordedCameras();
  const firstIds = TERMINALS.map(({ id }) => Number(cameras.find(({ terminalId }) => terminalId === id).id));
  expect(firstIds).toEqual([9035, 9040, 9037, 9157, 9151, 9038, 9717, 9039, 9741, 9045]);
});
