import { closeAfterTest } from './server';
import { NOW } from '../../dev/fixtures/rows';
import { CAMERA_LIST_PATH } from '../../dev/server/cameras';
import { startOperator } from '../../dev/server/operator';
import { stoppedClock } from '../../dev/stoppedClock';
import { createCameraFeed } from '../../server/operator/cameras';

/** The markers of a complete JPEG around `content`. */
export const createJpeg = (content = 'lanes') => Buffer.from(`\xff\xd8\xff\xda${content}\xff\xd9`, 'latin1');

/** A row of the camera list: by default at Bainbridge Island, `northM` metres from the berth. */
export const createWireCamera = (CameraID, { northM = 100, RoadName = 'Ferries', ...fields } = {}) => ({
  CameraID,
  Title: `Camera ${CameraID}`,
  IsActive: true,
  CameraLocation: { RoadName, Latitude: 47.622339 + northM / 111_200, Longitude: -122.509617 },
  ...fields,
});

/**
 * The real camera client on a stand-in that serves the mutable `script`: its `rows` as the list, and each image through
 * `sendImage(reply, request)`. A row's image is at `/images/<imageName or CameraID>` unless it sets `ImageURL`.
 */
export async function startCameraFeed(overrides = {}) {
  const script = { rows: [createWireCamera(1)], sendImage: (reply) => reply.send(createJpeg()), ...overrides };
  const imageRequests = [];
  const registerRoutes = (app) => {
    app.get(CAMERA_LIST_PATH, () =>
      script.rows.map((row) => ({
        ImageURL: `${app.listeningOrigin}/images/${row.imageName ?? row.CameraID}`,
        ...row,
      })),
    );
    app.get('/images/:name', (request, reply) => {
      imageRequests.push(request);
      script.sendImage(reply, request);
    });
  };
  const operator = closeAfterTest(await startOperator(stoppedClock(NOW), [registerRoutes]));
  return { feed: createCameraFeed(operator.settings), operator, script, imageRequests };
}
