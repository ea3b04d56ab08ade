import { expect, getButton, openSailingDetail, openSailings, test } from './support/fixtures';
import { inMinutes } from '../dev/fixtures/rows';
import { scriptedFerries } from '../dev/server/ferries';

const BAINBRIDGE = 3;
const SEATTLE = 7;
const WEST_SEATTLE = { lat: 47.561, lon: -122.387 };
const TRANSIT_BY_DEFAULT = { settings: { defaultMode: 'transit' } };

/** A full 1:30 PM sailing, whose walk-on cutoff is 1:20 PM. */
function createFullSailing(from, to) {
  return scriptedFerries({
    sailings: [{ from, to, at: inMinutes(90), spaces: 0 }],
    boats: [{ from, to, scheduled: inMinutes(90) }],
  });
}

const getOptions = (page) => page.getByRole('radiogroup', { name: 'Choose your connection' }).getByRole('radio');

test('Acceptance 5: a walk-on has no space term, and Transit Leg lists options that arrive by the cutoff', async ({
  page,
  startApp,
}) => {
  await startApp({ ferries: createFullSailing(BAINBRIDGE, SEATTLE), seed: ['transit'] });
  await openSailings(page, 'Bainbridge to Seattle');
  await page.getByRole('radio', { name: 'Transit' }).click();

  await getButton(page, /^1:30\s/).click();

  await expect(page.getByRole('group', { name: 'Odds 100%, Likely' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Spaces/ })).toHaveCount(0);

  await getButton(page, 'Transit options').click();

  await expect(page.getByRole('group', { name: 'Walk-on cutoff, 1:20 PM' })).toBeVisible();
  await expect(getOptions(page)).toContainText([
    /12:46\sPM – 1:20\sPM.*7\smin walk.*Bus 390/,
    /12:26\sPM – 1:00\sPM.*7\smin walk.*Bus 390/,
    /12:06\sPM – 12:40\sPM.*7\smin walk.*Bus 390/,
  ]);
});

test('choosing an option sets the leave-by, and the choice survives a restart', async ({ page, startApp }) => {
  await startApp({ ferries: createFullSailing(BAINBRIDGE, SEATTLE), seed: ['transit'], stored: TRANSIT_BY_DEFAULT });
  await openSailingDetail(page, 'Bainbridge to Seattle', '1:30');
  await expect(page.getByRole('group', { name: 'Leave by 12:26 PM' })).toBeVisible();

  await getButton(page, 'Transit options').click();
  await getOptions(page).last().click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('group', { name: 'Leave by 12:06 PM' })).toBeVisible();

  await page.waitForFunction(() => Object.values(localStorage).some((value) => /"connections":\{"/.test(value)));
  await page.reload();
  await openSailingDetail(page, 'Bainbridge to Seattle', '1:30');

  await expect(page.getByRole('group', { name: 'Leave by 12:06 PM' })).toBeVisible();
});

test('West Seattle reaches the Seattle terminal by shuttle and water taxi', async ({ page, startApp }) => {
  const ferries = createFullSailing(SEATTLE, BAINBRIDGE);
  await startApp({ ferries, seed: ['transit'], stored: TRANSIT_BY_DEFAULT, position: WEST_SEATTLE });

  await openSailingDetail(page, 'Seattle to Bainbridge', '1:30');

  await expect(page.getByRole('group', { name: /^12:25\sPM, Bus 773/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^12:40\sPM, Water taxi 973/ })).toBeVisible();
});

test('an armed reminder follows a new choice of connection', async ({ page, startApp }) => {
  const ferries = createFullSailing(BAINBRIDGE, SEATTLE);
  const app = await startApp({ ferries, seed: ['transit'], stored: TRANSIT_BY_DEFAULT });
  await openSailingDetail(page, 'Bainbridge to Seattle', '1:30');
  await getButton(page, 'Arm reminder').click();
  await getButton(page, 'Arm it').click();
  await expect(getButton(page, /^Armed.*12:21/)).toBeVisible();

  await getButton(page, 'Transit options').click();
  await getOptions(page).first().click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Armed.*12:41/)).toBeVisible();
  await app.advanceTime(41);

  await expect(page.getByRole('alert', { name: 'Notification' })).toContainText([/Time to leave.*leave by 12:46/]);
});
