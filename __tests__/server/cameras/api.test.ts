import { CamerasReply, isStale, minutesBetween, TERMINALS } from '@dockward/core';
import { pino } from 'pino';

import { NOW } from '../../../dev/fixtures/rows';
import { stoppedClock } from '../../../dev/stoppedClock';
import { createCameras } from '../../../server/cameras';
import { createApi } from '../../../server/http/api';
import { createScheduler } from '../../../server/jobs';
import { createJpeg, createWireCamera, startCameraFeed } from '../../support/cameras';
import { closeAfterTest, startServer } from '../../support/server';

const createSender = (content, takenAt) => (reply) =>
  reply.header('last-modified', new Date(`2027-01-12T${takenAt}:00-08:00`).toUTCString()).send(createJpeg(content));

/** The camera routes and job without a database. `pollCameras(minutes)` advances the clock and runs the job if it is due. */
async function startCameraApi(script = {}) {
  const standIn = await startCameraFeed({ sendImage: createSender('first', '11:57'), ...script });
  const log = pino({ level: 'silent' });
  const clock = stoppedClock(NOW);
  const cameras = createCameras(standIn.feed);
  const scheduler = createScheduler(cameras.jobs, log);
  const api = closeAfterTest(await createApi(log));
  cameras.routes(api);

  const sendGet = (url, headers) => api.inject({ url, headers });
  async function pollCameras(minutes = 0) {
    await scheduler.catchUp(clock.advance(minutes));
    return (await sendGet('/cameras')).json();
  }
  return { ...standIn, sendGet, pollCameras };
}

describe('GET /cameras', () => {
  test('answers "unavailable" until the list has loaded', async () => {
    const { operator, pollCameras } = await startCameraApi();
    operator.setFault('GetCameras', 'fail');
    expect((await pollCameras()).error.code).toBe('unavailable');
    operator.setFault('GetCameras', null);
    expect((await pollCameras(0.5)).cameras).toHaveLength(1);
  });

  test('takenAt is the Last-Modified time, however often the image is polled', async () => {
    const { pollCameras } = await startCameraApi();
    await pollCameras();
    expect((await pollCameras(10)).cameras[0].takenAt).toBe('2027-01-12T11:57:00-08:00');
  });

  test.each([
    ['missing', (reply) => reply.send(createJpeg())],
    ['in the future', createSender('first', '13:00')],
  ])('takenAt is null when Last-Modified is %s', async (_, sendImage) => {
    const { pollCameras } = await startCameraApi({ sendImage });
    expect((await pollCameras()).cameras[0].takenAt).toBeNull();
  });

  test('imageUrl changes only when the image does', async () => {
    const { pollCameras, script } = await startCameraApi();
    const [{ imageUrl }] = (await pollCameras()).cameras;
    expect((await pollCameras(0.5)).cameras[0].imageUrl).toBe(imageUrl);
    script.sendImage = createSender('second', '12:00');
    expect((await pollCameras(0.5)).cameras[0].imageUrl).not.toBe(imageUrl);
  });

  test('a moved image is fetched from its new URL after 15 minutes', async () => {
    const { pollCameras, script, imageRequests } = await startCameraApi();
    await pollCameras();
    script.rows = [createWireCamera(1, { imageName: 'moved' })];
    await pollCameras(14);
    await pollCameras(1);
    expect(imageRequests.map(({ params }) => params.name)).toEqual(['1', '1', 'moved']);
  });

  test.each(['GetCameras', '/images/'])('when %s fails, the last cameras are marked unhealthy', async (path) => {
    const { pollCameras, operator } = await startCameraApi();
    const { cameras } = await pollCameras();
    operator.setFault(path, 'html');
    expect(await pollCameras(15)).toMatchObject({ cameras, source: { healthy: false } });
  });

  test('images still refresh while the list fails', async () => {
    const { pollCameras, operator, script } = await startCameraApi();
    await pollCameras();
    operator.setFault('GetCameras', 'fail');
    script.sendImage = createSender('second', '12:14');
    expect((await pollCameras(15)).cameras[0].takenAt).toBe('2027-01-12T12:14:00-08:00');
  });

  test('one broken camera does not make the source unhealthy', async () => {
    const { pollCameras, operator } = await startCameraApi({ rows: [createWireCamera(1), createWireCamera(2)] });
    operator.setFault('/images/1', 'fail');
    expect(await pollCameras()).toMatchObject({ cameras: [{ takenAt: null }, { id: '2' }], source: { healthy: true } });
  });

  test('an unchanged reply answers 304', async () => {
    const { pollCameras, sendGet } = await startCameraApi();
    await pollCameras();
    const { etag } = (await sendGet('/cameras')).headers;
    expect((await sendGet('/cameras', { 'if-none-match': etag })).statusCode).toBe(304);
  });
});

describe('GET /cameras/:id/image', () => {
  async function startWithImage() {
    const cameraApi = await startCameraApi();
    return { ...cameraApi, imageUrl: (await cameraApi.pollCameras()).cameras[0].imageUrl };
  }

  test('serves the current version as an immutable JPEG', async () => {
    const { sendGet, imageUrl } = await startWithImage();
    const { headers, rawPayload } = await sendGet(imageUrl);
    expect(rawPayload).toEqual(createJpeg('first'));
    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  test('causes no request to the operator', async () => {
    const { sendGet, imageUrl, imageRequests } = await startWithImage();
    await sendGet(imageUrl);
    expect(imageRequests).toHaveLength(1);
  });

  test('answers a superseded version with the latest image, uncached', async () => {
    const { sendGet, pollCameras, imageUrl, script } = await startWithImage();
    script.sendImage = createSender('second', '12:00');
    await pollCameras(0.5);
    const { headers, rawPayload } = await sendGet(imageUrl);
    expect([rawPayload, headers['cache-control']]).toEqual([createJpeg('second'), 'no-cache']);
  });

  test('answers 304 to a matching ETag', async () => {
    const { sendGet, imageUrl } = await startWithImage();
    const { etag } = (await sendGet(imageUrl)).headers;
    expect((await sendGet(imageUrl, { 'if-none-match': etag })).statusCode).toBe(304);
  });

  test('answers 404 for an unknown camera', async () => {
    expect((await (await startWithImage()).sendGet('/cameras/99/image')).statusCode).toBe(404);
  });

  test('answers 503 for a camera that has had no valid image', async () => {
    const { sendGet, pollCameras } = await startCameraApi({ sendImage: (reply) => reply.send('offline') });
    expect((await sendGet((await pollCameras()).cameras[0].imageUrl)).statusCode).toBe(503);
  });
});

describe('the sample cameras', () => {
  const fetchCameras = async (server) => CamerasReply.parse((await server.get('/cameras')).json()).cameras;

  test('cover every terminal', async () => {
    const cameras = await fetchCameras(await startServer());
    expect(new Set(cameras.map(({ terminalId }) => terminalId))).toEqual(new Set(TERMINALS.map(({ id }) => id)));
  });

  test('always have exactly one stale image, which is 6 minutes old', async () => {
    const server = await startServer();
    await server.step(37.5);
    const now = server.clock.now();
    const staleCameras = (await fetchCameras(server)).filter(({ takenAt }) => isStale(takenAt, now));
    expect(staleCameras.map(({ takenAt }) => minutesBetween(takenAt, now))).toEqual([6]);
  });
});
