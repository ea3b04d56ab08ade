import { isAllowedImageUrl, MAX_IMAGE_BYTES } from '../../../server/operator/cameraImage';
import { createCameraFeed } from '../../../server/operator/cameras';
import { createJpeg, createWireCamera, startCameraFeed } from '../../support/cameras';

const LAST_MODIFIED = 'Tue, 12 Jan 2027 19:57:00 GMT';

describe('listCameras', () => {
  const listCameras = async (rows) => (await startCameraFeed({ rows })).feed.listCameras();
  const listIds = async (rows) => (await listCameras(rows)).map(({ id }) => id);

  test('assigns a camera to the nearest terminal', async () => {
    expect(await listCameras([createWireCamera(1, { northM: 3000 })])).toMatchObject([{ id: '1', terminalId: 3 }]);
  });

  test('removes the operator prefix from a title', async () => {
    expect(await listCameras([createWireCamera(1, { Title: 'WSF Upper lot ' })])).toMatchObject([
      { title: 'Upper lot' },
    ]);
  });

  test('puts holding lanes first, then sorts by distance from the berth', async () => {
    const rows = [
      createWireCamera(1, { northM: 900 }),
      createWireCamera(2, { northM: 50 }),
      createWireCamera(3, { northM: 300, Title: 'Main Holding' }),
    ];
    expect(await listIds(rows)).toEqual(['3', '2', '1']);
  });

  test.each([
    ['is inactive', { IsActive: false }],
    ['watches a highway', { RoadName: 'SR 305' }],
    ['is far from every covered terminal', { northM: 9000 }],
    ['has an image URL that is not allowed', { ImageURL: 'https://cameras.example/1.jpg' }],
    ['is malformed', { CameraLocation: null }],
    ['repeats an id', { CameraID: 2 }],
  ])('drops only the row that %s', async (_, fields) => {
    expect(await listIds([createWireCamera(1, fields), createWireCamera(2)])).toEqual(['2']);
  });

  test('keeps at most 12 cameras per terminal', async () => {
    expect(await listIds(Array.from({ length: 20 }, (_, index) => createWireCamera(index + 1)))).toHaveLength(12);
  });

  test.each(['fail', 'html', 'empty', 'nonsense'])('rejects on the fault "%s"', async (fault) => {
    const { feed, operator } = await startCameraFeed();
    operator.setFault('GetCameras', fault);
    await expect(feed.listCameras()).rejects.toThrow(/cameras/i);
  });
});

test.each([
  ['https://images.wsdot.wa.gov/a.jpg', true],
  ['https://www.seattle.gov/trafficcams/images/a.jpg', true],
  ['http://proxy.example:8080/a.jpg', true],
  ['http://proxy.example:8081/a.jpg', false],
  ['http://images.wsdot.wa.gov/a.jpg', false],
  ['https://images.wsdot.wa.gov.example/a.jpg', false],
  ['https://images.wsdot.wa.gov@other.example/a.jpg', false],
  ['a.jpg', false],
])('isAllowedImageUrl("%s") is %p', (url, expected) => {
  expect(isAllowedImageUrl(url, { baseUrl: 'http://proxy.example:8080' })).toBe(expected);
});

describe('fetchImage', () => {
  async function startImageFeed(sendImage) {
    const standIn = await startCameraFeed({ sendImage });
    const [{ sourceUrl }] = await standIn.feed.listCameras();
    return { ...standIn, sourceUrl, fetchImage: (cached) => standIn.feed.fetchImage(sourceUrl, cached) };
  }

  const sendIfModified = (reply, { headers }) =>
    headers['if-modified-since'] === LAST_MODIFIED && headers['if-none-match'] === '"a"'
      ? reply.code(304).send()
      : reply.headers({ 'last-modified': LAST_MODIFIED, etag: '"a"' }).send(createJpeg());

  test.each([
    [{ 'last-modified': LAST_MODIFIED }, new Date(LAST_MODIFIED)],
    [{ 'last-modified': 'recently' }, null],
    [{}, null],
  ])('the headers %j give lastModified %p', async (headers, expected) => {
    const { fetchImage } = await startImageFeed((reply) => reply.headers(headers).send(createJpeg()));
    expect((await fetchImage()).lastModified).toEqual(expected);
  });

  test('returns the cached image when a conditional request gets 304', async () => {
    const { fetchImage } = await startImageFeed(sendIfModified);
    const cached = await fetchImage();
    expect(await fetchImage(cached)).toBe(cached);
  });

  test('requests a new URL each time, to bypass intermediate caches', async () => {
    const { fetchImage, imageRequests } = await startImageFeed(sendIfModified);
    await fetchImage(await fetchImage());
    expect(imageRequests[1].url).not.toBe(imageRequests[0].url);
  });

  test('sends no validators that belong to a previous URL', async () => {
    const { fetchImage, imageRequests } = await startImageFeed(sendIfModified);
    const cached = await fetchImage();
    await fetchImage({ ...cached, sourceUrl: `${cached.sourceUrl}-old` });
    expect(imageRequests[1].headers).not.toHaveProperty('if-modified-since');
  });

  test.each([
    ['an HTML page', (reply) => reply.type('image/jpeg').send('<html></html>'), 'not a complete JPEG'],
    ['an empty body', (reply) => reply.send(), 'not a complete JPEG'],
    ['a truncated JPEG', (reply) => reply.send(createJpeg().subarray(0, -2)), 'not a complete JPEG'],
    ['an oversized JPEG', (reply) => reply.send(createJpeg('x'.repeat(MAX_IMAGE_BYTES))), 'exceeds'],
    ['an error status', (reply) => reply.code(404).send(createJpeg()), 'status 404'],
  ])('rejects %s', async (_, sendImage, message) => {
    await expect((await startImageFeed(sendImage)).fetchImage()).rejects.toThrow(message);
  });

  test('does not follow a redirect', async () => {
    const { fetchImage, imageRequests } = await startImageFeed((reply) => reply.redirect('/images/moved'));
    await expect(fetchImage()).rejects.toMatchObject({ message: 'fetch failed' });
    expect(imageRequests).toHaveLength(1);
  });

  test('times out', async () => {
    const { operator, sourceUrl } = await startImageFeed((reply) => reply.hijack());
    const feed = createCameraFeed({ ...operator.settings, timeoutMs: 20 });
    await expect(feed.fetchImage(sourceUrl)).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
