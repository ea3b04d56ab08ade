import { expect, getButton, getVisibleText, openSailingDetail, openTab, test } from './support/fixtures';
import { inMinutes } from '../dev/fixtures/rows';
import { scriptedFerries } from '../dev/server/ferries';

const BAINBRIDGE = 3;
const SECOND = 1 / 60;

/** With the 20-minute drive, the 2:00 PM sailing has a leave-by of 1:10 PM. */
function createScript() {
  return {
    sailings: [
      { from: BAINBRIDGE, at: inMinutes(120), spaces: 40, cancelled: false },
      { from: BAINBRIDGE, at: inMinutes(170), spaces: 90 },
      { from: BAINBRIDGE, at: inMinutes(120 + 24 * 60) },
    ],
  };
}

const getNotifications = (page) => page.getByRole('alert', { name: 'Notification' });
const getCard = (page, text) => getButton(page, new RegExp(`^Bainbridge to Seattle, ${text}`));

/** Arms the 2:00 PM sailing with a lead of 5 minutes, and opens the Reminders tab. */
async function startWithReminder(page, startApp, { script = createScript(), ...options } = {}) {
  const app = await startApp({ ferries: scriptedFerries(script), ...options });
  await openSailingDetail(page, 'Bainbridge to Seattle', '2:00');
  await getButton(page, 'Arm reminder').click();
  await expect(page.getByRole('slider', { name: 'Lead time' })).toHaveAttribute('aria-valuenow', '5');
  await getButton(page, 'Arm it').click();
  await expect(getButton(page, /^Armed.*1:05/)).toBeVisible();
  await openTab(page, 'Reminders');
  await expect(getCard(page, 'Today, 2:00.PM boat, Armed, Leave by 1:10')).toBeVisible();
  return app;
}

async function swipeCardLeft(page, distance) {
  const box = await getCard(page, 'Today').boundingBox();
  const [x, y] = [box.x + box.width - 20, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - distance, y, { steps: 20 });
  await page.mouse.up();
}

const listServerRows = (app) => app.server.database.db.selectFrom('reminders').selectAll().execute();

test('Acceptance 6: a reminder with lead 5 appears as armed, and "Time to leave" arrives at leave-by minus 5 min', async ({
  page,
  startApp,
}) => {
  const app = await startWithReminder(page, startApp);

  // Only the server's clock advances. A sync by the page would lock the device row, and the due job would skip it.
  await app.server.catchUp(app.clock.advance(65 - SECOND));
  expect(app.server.relay.sent).toEqual([]);
  await app.advanceTime(2 * SECOND);

  await expect(getNotifications(page)).toContainText([
    /Time to leave.*2:00.PM Bainbridge to Seattle: leave by 1:10.PM. 95% Likely/,
  ]);
  await expect(getCard(page, '.*Notified')).toBeVisible();
});

test('Acceptance 7: an 8 min jump in drive time sends "Window changed" and updates the stored leave-by', async ({
  page,
  startApp,
}) => {
  const app = await startWithReminder(page, startApp);

  app.server.driveTimes.extraMin = 8;
  await app.advanceTime(2);

  await expect(getNotifications(page)).toContainText([
    /Window changed.*leave by 1:02.PM \(was 1:10.PM\). The drive is now 28 min/,
  ]);
  await expect(getCard(page, '.*Changed, Leave by 1:02')).toBeVisible();
  const [{ status }] = await listServerRows(app);
  expect(new Date(status.reported.leaveBy)).toEqual(new Date(inMinutes(62)));
});

test('Acceptance 8: a reminder deleted by swiping is gone and sends no push', async ({ page, startApp }) => {
  const app = await startWithReminder(page, startApp);

  await swipeCardLeft(page, 250);

  await expect(getVisibleText(page, 'No reminders')).toBeVisible();
  await expect.poll(() => listServerRows(app)).toEqual([]);
  app.server.driveTimes.extraMin = 8;
  await app.advanceTime(70);
  expect(app.server.relay.sent).toEqual([]);
});

test('a short swipe neither deletes nor opens the card, and a tap then edits the lead', async ({ page, startApp }) => {
  await startWithReminder(page, startApp);
  const { x } = await getCard(page, 'Today').boundingBox();

  await swipeCardLeft(page, 50);
  await expect.poll(async () => (await getCard(page, 'Today').boundingBox()).x).toBe(x);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getCard(page, 'Today').click();
  await getButton(page, 'Increase lead time').click();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, /Alert at 1:04.PM.*6.min.lead/)).toBeVisible();
});

test('a cancellation names the next boat, and tapping it opens the sailing', async ({ page, startApp }) => {
  const script = createScript();
  const app = await startWithReminder(page, startApp, { script });

  script.sailings[0].cancelled = true;
  await app.advanceTime(2);
  await getButton(page, /Sailing cancelled.*The next boat is at 2:50/).click();

  await expect(getVisibleText(page, 'The operator has cancelled this sailing')).toBeVisible();
});

test('an expired reminder can be armed again for tomorrow', async ({ page, startApp }) => {
  const app = await startWithReminder(page, startApp);

  await app.advanceTime(121);
  await getButton(page, 'Arm again tomorrow').click();
  await getButton(page, 'Arm it').click();

  await expect(getCard(page, 'Tomorrow, 2:00.PM boat, Armed')).toBeVisible();
  await expect(getCard(page, 'Today')).toHaveCount(0);
});

test('a transit reminder follows an option chosen after arming', async ({ page, startApp }) => {
  const ferries = scriptedFerries({ sailings: [{ from: BAINBRIDGE, at: inMinutes(90) }] });
  const app = await startApp({ ferries, seed: ['transit'], stored: { settings: { defaultMode: 'transit' } } });
  await openSailingDetail(page, 'Bainbridge to Seattle', '1:30');
  await getButton(page, 'Arm reminder').click();
  await getButton(page, 'Arm it').click();
  await expect(getButton(page, /^Armed.*12:21/)).toBeVisible();

  await getButton(page, 'Transit options').click();
  await page.getByRole('radiogroup', { name: 'Choose your connection' }).getByRole('radio').last().click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Armed.*12:01/)).toBeVisible();
  await app.advanceTime(2);

  await expect(getNotifications(page)).toHaveText([/Time to leave.*leave by 12:06.PM. Take bus 390/]);
});

test('erasing the install removes its reminders from the server', async ({ page, startApp }) => {
  const app = await startWithReminder(page, startApp);
  await openTab(page, 'Settings');

  await getButton(page, 'Erase my data').click();
  await getButton(page, 'Erase everything').click();

  await expect.poll(() => listServerRows(app)).toEqual([]);
});

test.describe('with no push channel', () => {
  const RELEASE_OPTIONS = { search: '?push=off', overrides: { push: undefined } };

  test('a change is mirrored on reopening, and "Time to leave" then fires offline', async ({ page, startApp }) => {
    const app = await startWithReminder(page, startApp, RELEASE_OPTIONS);
    // Leaving the page closes the app.
    await page.goto(`${app.url}/health`);
    app.server.driveTimes.extraMin = 8;
    await app.advanceTime(2);

    await page.goto(`${app.url}/?push=off`);
    await expect(getNotifications(page)).toContainText(['Window changed']);
    await page.context().setOffline(true);
    await app.advanceTime(55);

    await expect(getNotifications(page)).toHaveText([/Time to leave.*leave by 1:02/, /Window changed/]);
  });

  test('a deletion made offline reaches the server once back online', async ({ page, startApp }) => {
    const app = await startWithReminder(page, startApp, RELEASE_OPTIONS);
    await page.context().setOffline(true);

    await getButton(page, /^Delete reminder/).click();
    await expect(getVisibleText(page, 'No reminders')).toBeVisible();
    expect(await listServerRows(app)).toHaveLength(1);
    await page.context().setOffline(false);

    await expect.poll(() => listServerRows(app)).toEqual([]);
  });
});
