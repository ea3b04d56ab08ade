import { chromium } from '@playwright/test';

import { chromiumOptions } from '../dev/chromium';
import { startBrowserSession } from '../dev/server/browserSession';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const SETTLE_MS = 3_000;
const FAVORITES = [{ routeId: 'sea-bi', direction: '3-7' }];

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 });
const { server } = await startBrowserSession(page, {
  now: '2027-01-15T15:27:00-08:00',
  driveMin: 6,
  warmUpMin: 15,
  seed: ['history', 'transit'],
  stored: { favorites: { favorites: FAVORITES } },
});

/** Captures the app without the dev banner. */
async function saveScreenshot(name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.getByRole('main').screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function clickButton(name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

try {
  await saveScreenshot('home');
  await clickButton(/^Bainbridge to Seattle,/);
  await saveScreenshot('sailings');

  await page.emulateMedia({ colorScheme: 'dark' });
  await clickButton(/% Likely/);
  await saveScreenshot('detail');
  await clickButton('View on map');
  await saveScreenshot('map');
} finally {
  await browser.close();
  await server.close();
}
