import { expect, getButton, getVisibleText, openSailingDetail, openTab, test } from './support/fixtures';
import { inMinutes } from '../dev/fixtures/rows';
import { HOME } from '../dev/fixtures/savedPlaces';
import { scriptedFerries } from '../dev/server/ferries';

const SEATTLE = 7;
const STORED_HOME = { places: { places: [HOME], startId: HOME.id } };

const getOdds = (page) => page.getByRole('group', { name: /^Odds \d+%/ });
const getDialogButton = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });

async function openDetailWithoutLocation(page, startApp, options) {
  const ferries = scriptedFerries({ sailings: [{ from: SEATTLE, at: inMinutes(120), spaces: 40 }] });
  const app = await startApp({ position: null, ferries, ...options });
  await openSailingDetail(page, 'Seattle to Bainbridge', '2:00');
  return app;
}

async function openSavedPlaces(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Saved places').click();
}

async function selectAddress(page, text, matchName) {
  await getButton(page, 'Type an address').click();
  await page.getByRole('textbox', { name: 'Address or place' }).pressSequentially(text);
  await getButton(page, matchName).click();
}

test('Acceptance 11: typing an address at the prompt leads to odds', async ({ page, startApp }) => {
  await openDetailWithoutLocation(page, startApp, { seed: ['places'] });

  await selectAddress(page, '500 pnie street #4, seattle wa', '500 Pine St');
  await getButton(page, 'Save and start here').click();

  await expect(getOdds(page)).toBeVisible();
  await expect(getButton(page, 'From 500 Pine St')).toBeVisible();
});

test('Acceptance 11: picking on the map at the prompt leads to odds', async ({ page, startApp }) => {
  await openDetailWithoutLocation(page, startApp);
  await getButton(page, 'Pick on the map').click();
  const chart = page.getByRole('img', { name: /^Chart with a pin/ });
  await expect(chart.locator('canvas')).toBeVisible();

  await chart.click({ position: { x: 200, y: 100 } });
  await getButton(page, 'Use this spot').click();
  // The pin starts at latitude 47.606, and the tap is well to the north of it.
  await expect(page.getByRole('dialog')).toContainText(/47\.[78]\d+, -122\.3/);
  await getButton(page, 'Save and start here').click();

  await expect(getOdds(page)).toBeVisible();
  await expect(getButton(page, 'From Pinned spot')).toBeVisible();
});

test('a first run with location denied ends on Home after an address is saved', async ({ page, startApp }) => {
  await startApp({ isFirstRun: true, position: null });
  await getButton(page, 'I understand').click();
  await getButton(page, 'Continue').click();

  await selectAddress(page, 'poulsbo', /^Poulsbo/);
  await getButton(page, 'Save and start here').click();

  await expect(page.getByText('Star a route')).toBeVisible();
});

test('a place added in Settings is still there after a restart', async ({ page, startApp }) => {
  await startApp({ seed: ['places'] });
  await openSavedPlaces(page);

  await selectAddress(page, '18903 Front Street Northeast', /18900 Front St NE.*Approximate/);
  await page.getByRole('radio', { name: 'Work' }).click();
  await getDialogButton(page, 'Save').click();
  await page.reload();
  await openSavedPlaces(page);

  await expect(getButton(page, 'Rename Work')).toBeVisible();
  await expect(getVisibleText(page, '18900 Front St NE, Poulsbo')).toBeVisible();
});

test('a place is renamed from the keyboard', async ({ page, startApp }) => {
  await startApp({ stored: STORED_HOME });
  await openSavedPlaces(page);

  await getButton(page, 'Rename Home').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Island house');
  await page.keyboard.press('Enter');

  await expect(getButton(page, 'Rename Island house')).toBeVisible();
});

test('deleting the only place brings back the prompt for a start point', async ({ page, startApp }) => {
  await openDetailWithoutLocation(page, startApp, { stored: STORED_HOME });
  await openSavedPlaces(page);

  await getButton(page, 'Delete Home').click();
  await getDialogButton(page, 'Delete').click();
  await openTab(page, 'Routes');

  await expect(getVisibleText(page, 'Add a start point')).toBeVisible();
});

test('a reminder still fires after its place is deleted', async ({ page, startApp }) => {
  const app = await openDetailWithoutLocation(page, startApp, { stored: STORED_HOME });
  await getButton(page, 'Arm reminder').click();
  await getButton(page, 'Arm it').click();
  await expect(getButton(page, /^Armed.*1:05/)).toBeVisible();
  await openSavedPlaces(page);

  await getButton(page, 'Delete Home').click();
  await getDialogButton(page, 'Delete').click();
  await app.advanceTime(65);

  await expect(page.getByRole('alert', { name: 'Notification' })).toContainText('Time to leave');
});
