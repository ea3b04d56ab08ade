import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, getButton, getVisibleText, openSailingDetail, openSailings, test } from './support/fixtures';
import { inMinutes } from '../dev/fixtures/rows';
import { BROWSER_BUILD_DIRECTORY } from '../dev/server/browserSession';
import { scriptedFerries } from '../dev/server/ferries';

const DIRECTION = 'Bainbridge to Seattle';
const ferries = scriptedFerries({
  sailings: [{ from: 3, at: inMinutes(90), spaces: 40 }],
  boats: [{ from: 3, scheduled: inMinutes(90) }],
});
const stored = { favorites: { favorites: [{ routeId: 'sea-bi', direction: '3-7' }] } };

/** Serves the app's files from disk, as on a phone, and passes every API request to `handleApiRequest`. */
async function serveAppFromDisk(page, handleApiRequest) {
  await page.route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    const path = join(BROWSER_BUILD_DIRECTORY, pathname === '/' ? 'index.html' : decodeURIComponent(pathname));
    return existsSync(path) ? route.fulfill({ path }) : handleApiRequest(route);
  });
}

async function restartOffline(page, app, elapsedMin) {
  await expect(getButton(page, /^Go for the 1:30/)).toBeVisible();
  await serveAppFromDisk(page, (route) => route.abort());
  await page.context().setOffline(true);
  await app.advanceTime(elapsedMin);
  await page.reload();
}

test('Acceptance 9: opening the app offline shows the banner and the cached sailings', async ({ page, startApp }) => {
  await restartOffline(page, await startApp({ ferries, stored }), 2);

  await expect(getVisibleText(page, 'Offline — showing data from 12:00 PM')).toBeVisible();
  await openSailings(page, DIRECTION);
  await expect(getButton(page, /^1:30\s.*40 spaces.*Leave by 12:40/)).toBeVisible();
});

test('offline odds are marked as not live after 5 minutes', async ({ page, startApp }) => {
  await restartOffline(page, await startApp({ ferries, stored }), 6);

  await openSailingDetail(page, DIRECTION, '1:30');

  await expect(getVisibleText(page, 'Not live: from data 6 min ago')).toBeVisible();
});

test('data refreshes when the connection returns', async ({ page, startApp }) => {
  await restartOffline(page, await startApp({ ferries, stored }), 6);
  await expect(getVisibleText(page, 'Not live')).toBeVisible();

  await page.unrouteAll();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, /Not live|Offline/)).toHaveCount(0);
});

test('a returning rider sees cached odds before any network response', async ({ page, startApp }) => {
  await startApp({ ferries, stored });
  await expect(getButton(page, /^Go for the 1:30/)).toBeVisible();

  await serveAppFromDisk(page, () => undefined);
  await page.reload();

  await expect(getButton(page, 'Go for the 1:30 PM, 100% Likely, Leave by 12:40 PM')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
