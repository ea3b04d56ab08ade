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

/** The camera routes and job without a database. `poll(minutes)` advances the clock and runs the job if it is due. */
async function startCameraApi(script = {}) {
  const standIn = await startCameraFeed({ sendImage: createSender('first', '11:57'), ...script });
  const log = pino({ level: 'silent' });
  const clock = stoppedClock(NOW);
  const cameras = createCameras(standIn.feed);
  const scheduler = createScheduler(cameras.jobs, log);
  const api = closeAfterTest(await createApi(log));
  cameras.routes(api);

  const get = (url, headers) => api.inject({ url, headers });
  async function poll(minutes = 0) {
    await scheduler.catchUp(clock.advance(minutes));
    return (await get('/cameras')).json();
  }
  return { ...standIn, get, poll };
}

describe('GET /cameras', () => {
  test('answers "unavailable" until the list has loaded', async () => {
    const { operator, poll } = await startCameraApi();
    operator.setFault('GetCameras', 'fail');
    expect((await poll()).error.code).toBe('unavailable');
    operator.setFault('GetCameras', null);
    expect((await poll(0.5)).cameras).toHaveLength(1);
  });

  test('takenAt is the Last-Modified time, however often the image is polled', async () => {
    const { poll } = await startCameraApi();
    await poll();
    expect((await poll(10)).cameras[0].takenAt).toBe('2027-01-12T11:57:00-08:00');
  });

  test.each([
    ['missing', (reply) => reply.send(createJpeg())],
    ['in the future', createSender('first', '13:00')],
  ])('takenAt is null when Last-Modified is %s', async (_, sendImage) => {
    const { poll } = await startCameraApi({ sendImage });
    expect((await poll()).cameras[0].takenAt).toBeNull();
  });

  test('imageUrl changes only when the image does', async () => {
    const { poll, script } = await startCameraApi();
    const [{ imageUrl }] = (await poll()).cameras;
    expect((await poll(0.5)).cameras[0].imageUrl).toBe(imageUrl);
    script.sendImage = createSender('second', '12:00');
    expect((await poll(0.5)).cameras[0].imageUrl).not.toBe(imageUrl);
  });

  test('a moved image is fetched from its new URL after 15 minutes', async () => {
    const { poll, script, imageRequests } = await startCameraApi();
    await poll();
    script.rows = [createWireCamera(1, { imageName: 'moved' })];
    await poll(14);
    await poll(1);
    expect(imageRequests.map(({ params }) => params.name)).toEqual(['1', '1', 'moved']);
  });

  test.each(['GetCameras', '/images/'])('when %s fails, the last cameras are marked unhealthy', async (path) => {
    const { poll, operator } = await startCameraApi();
    const { cameras } = await poll();
    operator.setFault(path, 'html');
    expect(await poll(15)).toMatchObject({ cameras, source: { healthy: false } });
  });

  test('images still refresh while the list fails', async () => {
    const { poll, operator, script } = await startCameraApi();
    await poll();
    operator.setFault('GetCameras', 'fail');
    script.sendImage = createSender('second', '12:14');
    expect((await poll(15)).cameras[0].takenAt).toBe('2027-01-12T12:14:00-08:00');
  });

  test('one broken camera does not make the source unhealthy', async () => {
    const { poll, operator } = await startCameraApi({ rows: [createWireCamera(1), createWireCamera(2)] });
    operator.setFault('/images/1', 'fail');
    expect(await poll()).toMatchObject({ cameras: [{ takenAt: null }, { id: '2' }], source: { healthy: true } });
  });

  test('an unchanged reply answers 304', async () => {
    const { poll, get } = await startCameraApi();
    await poll();
    const { etag } = (await get('/cameras')).headers;
    expect((await get('/cameras', { 'if-none-match': etag })).statusCode).toBe(304);
  });
});

describe('GET /cameras/:id/image', () => {
  async function startWithImage() {
    const cameraApi = await startCameraApi();
    return { ...cameraApi, imageUrl: (await cameraApi.poll()).cameras[0].imageUrl };
  }

  test('serves the current version as an immutable JPEG', async () => {
    const { get, imageUrl } = await startWithImage();
    const { headers, rawPayload } = await get(imageUrl);
    expect(rawPayload).toEqual(createJpeg('first'));
    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  test('causes no request to the operator', async () => {
    const { get, imageUrl, imageRequests } = await startWithImage();
    await get(imageUrl);
    expect(imageRequests).toHaveLength(1);
  });

  test('answers a superseded version with the latest image, uncached', async () => {
    const { get, poll, imageUrl, script } = await startWithImage();
    script.sendImage = createSender('second', '12:00');
    await poll(0.5);
    const { headers, rawPayload } = await get(imageUrl);
    expect([rawPayload, headers['cache-control']]).toEqual([createJpeg('second'), 'no-cache']);
  });

  test('answers 304 to a matching ETag', async () => {
    const { get, imageUrl } = await startWithImage();
    const { etag } = (await get(imageUrl)).headers;
    expect((await get(imageUrl, { 'if-none-match': etag })).statusCode).toBe(304);
  });

  test('answers 404 for an unknown camera', async () => {
    expect((await (await startWithImage()).get('/cameras/99/image')).statusCode).toBe(404);
  });

  test('answers 503 for a camera that has had no valid image', async () => {
    const { get, poll } = await startCameraApi({ sendImage: (reply) => reply.send('offline') });
    expect((await get((await poll()).cameras[0].imageUrl)).statusCode).toBe(503);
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
