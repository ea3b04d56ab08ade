import { defineLayoutTests } from './matrix';
import { POULSBO } from '../../dev/fixtures/places';
import { inMinutes } from '../../dev/fixtures/rows';
import { scriptedFerries } from '../../dev/server/ferries';
import { editReplies } from '../support/fixtures';

const ferries = scriptedFerries({
  sailings: [{ at: inMinutes(60), spaces: 40 }],
  boats: [{ scheduled: inMinutes(60) }],
});

defineLayoutTests('Loading and failures', async ({ page, t, startApp, clickButton, checkState }) => {
  await page.route('**/drive-time?*', (route) => route.abort());
  const app = await startApp({ ferries });
  await clickButton(/Seattle.*Bainbridge,/);
  await clickButton(/^1:00/);
  await checkState('detail-drive-error', t('odds.travelError.drive'));

  await editReplies(page, '**/sailings?*', (reply) => ({ ...reply, sailings: [] }));
  await app.advanceTime(1);
  await checkState('detail-not-found', t('odds.notFound.title'));

  await clickButton(t('common.back'));
  await page.route('**/sailings?*', () => undefined);
  await page.getByRole('radio').nth(3).click();
  await page.getByRole('progressbar').waitFor();
  await checkState('sailings-loading', t('sailings.reverse'));

  // Only rendering formats a month, so no timer or event handler meets this error.
  await page.evaluate(() => delete Date.prototype.getUTCMonth);
  await app.advanceTime(1);
  await checkState('render-error', t('common.crashed.title'));
});

defineLayoutTests('Doubtful start point', async ({ page, t, startApp, clickButton, checkState }) => {
  await startApp({ ferries, driveMin: null });
  await page.context().setGeolocation({ latitude: POULSBO.lat, longitude: POULSBO.lon, accuracy: 3_000 });
  await clickButton(/Seattle.*Bainbridge,/);
  await page.getByText(t('odds.approximate.title')).waitFor();
  await checkState('sailings-far-side', t('odds.farSide.title'));
});
