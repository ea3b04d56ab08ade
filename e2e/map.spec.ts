import jpeg from 'jpeg-js';

import { expect, getButton, getVisibleText, openTab, test } from './support/fixtures';
import { inMinutes } from '../dev/fixtures/rows';
import { scriptedFerries } from '../dev/server/ferries';

const EDMONDS = 8;
const LAND_COLOR = '#f3e5b5';
const COASTAL_WATER_COLOR = '#cde5f5';
const TERMINAL_LABEL_COLOR = '#7a0a54';
const LATE_HULL_COLOR = '#ffb224';
/** Per channel. It absorbs the screenshot's JPEG error. */
const COLOR_TOLERANCE = 4;
/** Antialiased glyphs never reach their exact colour. */
const TEXT_COLOR_TOLERANCE = 30;

/** The Tacoma is the only late boat, so its hull is the only amber on the screen. */
function createFerries() {
  return scriptedFerries({
    sailings: [{ at: inMinutes(-17) }],
    boats: [
      { scheduled: inMinutes(-17), leftDock: inMinutes(-10), eta: inMinutes(25) },
      { vessel: 'Spokane', from: EDMONDS, scheduled: inMinutes(10) },
    ],
  });
}

/** The page coordinates of every pixel of `hexColor` in a screenshot. */
async function findPixels(page, hexColor, tolerance = COLOR_TOLERANCE) {
  const { data, width } = jpeg.decode(await page.screenshot({ type: 'jpeg', quality: 100 }));
  const channels = Buffer.from(hexColor.slice(1), 'hex');
  const pixels = [];
  for (let index = 0; index < data.length / 4; index++) {
    const isMatch = channels.every((value, channel) => Math.abs(data[index * 4 + channel] - value) <= tolerance);
    if (isMatch) pixels.push({ x: index % width, y: Math.floor(index / width) });
  }
  return pixels;
}

async function countPixels(page, hexColor, tolerance) {
  return (await findPixels(page, hexColor, tolerance)).length;
}

/** Waits until the late hull is drawn and returns one of its pixels. */
async function locateLateHull(page) {
  await expect.poll(() => countPixels(page, LATE_HULL_COLOR)).toBeGreaterThan(0);
  return (await findPixels(page, LATE_HULL_COLOR))[0];
}

test('the chart draws land, water and labels with no network', async ({ page, context, startApp }) => {
  await startApp({ ferries: createFerries() });
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await openTab(page, 'Map');

  await expect.poll(() => countPixels(page, LAND_COLOR)).toBeGreaterThan(50_000);
  await expect.poll(() => countPixels(page, COASTAL_WATER_COLOR)).toBeGreaterThan(3_000);
  await expect.poll(() => countPixels(page, TERMINAL_LABEL_COLOR, TEXT_COLOR_TOLERANCE)).toBeGreaterThan(50);
});

test('the map sends no request to another origin', async ({ page, context, startApp }) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  const app = await startApp({ ferries: createFerries() });

  await openTab(page, 'Map');
  await locateLateHull(page);

  expect([...origins]).toEqual([app.url]);
});

test("tapping a hull opens the boat's card", async ({ page, startApp }) => {
  await startApp({ ferries: createFerries() });
  await openTab(page, 'Map');

  const { x, y } = await locateLateHull(page);
  await page.mouse.click(x, y);

  const card = page.getByRole('group', { name: 'Tacoma' });
  await expect(card).toContainText('Seattle – Bainbridge');
  await expect(card).toContainText('Late by 7 min');
  await expect(card.getByRole('group', { name: /^Speed, 1\d\.\d, knots/ })).toBeVisible();
  await expect(card.getByRole('group', { name: 'ETA, 12:25 PM, in 25 min' })).toBeVisible();
});

test('the route filter removes the boats of other routes', async ({ page, startApp }) => {
  await startApp({ ferries: createFerries() });
  await openTab(page, 'Map');
  await locateLateHull(page);

  // The Tacoma's position is inside this route's frame, so only the filter can remove its hull.
  await page.getByRole('radio', { name: 'Seattle – Bremerton' }).click();

  await expect(getVisibleText(page, '0 boats in service')).toBeVisible();
  await expect.poll(() => countPixels(page, LATE_HULL_COLOR)).toBe(0);
});

test('with the vessel feed down, the last positions stay under an error until Retry succeeds', async ({
  page,
  startApp,
}) => {
  const app = await startApp({ ferries: createFerries() });
  await openTab(page, 'Map');
  const lastPosition = await locateLateHull(page);

  app.server.operator.setFault('vessellocations', 'fail');
  await app.advanceTime(4);

  const error = page.getByRole('alert').filter({ hasText: 'No live positions' });
  await expect(error).toBeVisible();
  expect(await locateLateHull(page)).toEqual(lastPosition);

  // Only the server's clock advances, so the page does not poll by itself.
  app.server.operator.setFault('vessellocations', null);
  await app.server.catchUp(app.clock.advance(10));
  await getButton(page, 'Retry').click();

  await expect(error).toBeHidden();
  await expect.poll(async () => (await locateLateHull(page)).x).toBeLessThan(lastPosition.x - 20);
});
