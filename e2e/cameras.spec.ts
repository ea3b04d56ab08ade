import { expect, getButton, getVisibleText, openSailingDetail, openTab, test } from './support/fixtures';

const SEATTLE_HOLDING = /^Seattle, Holding lanes/;
const BAINBRIDGE_TOLLBOOTHS = /^Bainbridge Island, Tollbooths/;

/** Returns a live list of the camera ids whose images the page has requested. */
function recordImageRequests(page) {
  const cameraIds = [];
  page.on('request', (request) => cameraIds.push(...(/\/cameras\/(\d+)\/image/.exec(request.url())?.slice(1) ?? [])));
  return cameraIds;
}

/** The opacity of the displayed image in `container`, including its ancestors'; 0 until it has loaded. */
function readImageOpacity(container) {
  return container
    .locator('img')
    .first()
    .evaluate((image) => {
      let opacity = image.naturalWidth > 0 ? 1 : 0;
      for (let element = image; element; element = element.parentElement) opacity *= getComputedStyle(element).opacity;
      return opacity;
    });
}

const expectImageShown = (container) => expect.poll(() => readImageOpacity(container)).toBe(1);

test('Acceptance 10: a camera image that is 6 min old is dimmed and labelled "Stale"', async ({ page, startApp }) => {
  await startApp();

  await openTab(page, 'Cameras');

  const staleTile = getButton(page, BAINBRIDGE_TOLLBOOTHS);
  await expectImageShown(getButton(page, SEATTLE_HOLDING));
  await expect(staleTile.getByText('Stale', { exact: true })).toBeVisible();
  await expect(staleTile).toContainText('Taken at 11:54 AM');
  await expect.poll(() => readImageOpacity(staleTile)).toBe(0.45);
  await expect(getVisibleText(page, 'Stale', { exact: true })).toHaveCount(1);
});

test('an image is downloaded only when it scrolls into view', async ({ page, startApp }) => {
  await startApp();
  const cameraIds = recordImageRequests(page);
  await openTab(page, 'Cameras');
  await expectImageShown(getButton(page, SEATTLE_HOLDING));
  expect(cameraIds).not.toContain('9037');

  const bremertonTile = getButton(page, /^Bremerton, Holding lanes/);
  await bremertonTile.scrollIntoViewIfNeeded();

  await expectImageShown(bremertonTile);
});

test('a refresh downloads only the images that changed', async ({ page, startApp }) => {
  const app = await startApp();
  await openTab(page, 'Cameras');
  await page.getByRole('radio', { name: 'Edmonds' }).click();
  await expectImageShown(getButton(page, /^Edmonds, Approach road/));
  const cameraIds = recordImageRequests(page);

  await app.advanceTime(1);

  await expectImageShown(getButton(page, /^Edmonds, Holding lanes, Taken at 12:01/));
  expect(cameraIds).toEqual(['9155']);
});

test('the previous image and its time stay on screen while the next one loads', async ({ page, startApp }) => {
  const app = await startApp();
  await openTab(page, 'Cameras');
  const tile = getButton(page, SEATTLE_HOLDING);
  await expectImageShown(tile);
  await page.route('**/cameras/9035/image*', () => undefined);

  await Promise.all([page.waitForRequest('**/cameras/9035/image*'), app.advanceTime(1)]);

  expect(await readImageOpacity(tile)).toBe(1);
  await expect(tile).toContainText('Taken at 12:00 PM');
});

test('a broken image shows a placeholder, and Retry loads it', async ({ page, startApp }) => {
  await startApp();
  await page.route('**/cameras/9035/image*', (route) => route.fulfill({ status: 503 }));
  await openTab(page, 'Cameras');
  const tile = getButton(page, SEATTLE_HOLDING);
  await expect(tile).toContainText('Image unavailable');

  await page.unrouteAll();
  await tile.getByText('Retry').click();

  await expectImageShown(tile);
});

test('with the feed down, the error and Retry appear over the last good images', async ({ page, startApp }) => {
  const app = await startApp();
  await openTab(page, 'Cameras');
  await expectImageShown(getButton(page, SEATTLE_HOLDING));

  app.server.operator.setFault('HighwayCameras', 'fail');
  await app.advanceTime(1);

  const alert = page.getByRole('alert');
  await expect(alert).toContainText('Camera feed unavailable');
  await expectImageShown(getButton(page, /^Seattle, Holding lanes, Taken at 12:00/));

  // Only the server's clock advances, so the page does not poll by itself.
  app.server.operator.setFault('HighwayCameras', null);
  await app.server.catchUp(app.clock.advance(0.5));
  await alert.getByRole('button', { name: 'Retry' }).click();
  await expect(alert).toBeHidden();
});

test('with the camera feed down, Sailing Detail shows that error alone and keeps its odds', async ({
  page,
  startApp,
}) => {
  const app = await startApp();
  app.server.operator.setFault('HighwayCameras', 'fail');
  await app.advanceTime(1);

  await openSailingDetail(page, 'Bainbridge to Seattle', '1:05');

  await expect(page.getByRole('alert')).toContainText('Camera feed unavailable');
  await expect(page.getByRole('group', { name: /^Odds \d+%/ })).toBeVisible();
});

test('a tap shows the image in full screen', async ({ page, startApp }) => {
  await startApp();
  await openTab(page, 'Cameras');

  await getButton(page, SEATTLE_HOLDING).click();

  const viewer = page.getByRole('dialog');
  await expectImageShown(viewer);
  expect((await viewer.locator('img').boundingBox()).width).toBe(page.viewportSize().width);
});

test('"Open cameras" on Sailing Detail opens the departure terminal', async ({ page, startApp }) => {
  await startApp();
  await openSailingDetail(page, 'Bainbridge to Seattle', '1:05');

  await getButton(page, 'Open cameras').click();

  await expect(page.getByRole('radio', { name: 'Bainbridge' })).toBeChecked();
  await expectImageShown(getButton(page, /^Bainbridge Island, Holding lanes/));
});
