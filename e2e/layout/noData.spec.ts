import { defineLayoutTests } from './matrix';
import { openTab } from '../support/fixtures';

const FEED_URLS = /\/(sailings|vessels|cameras|reminders)(\?|$)/;

/** An install with no secret does not request its reminders. */
const STORED = { install: { secret: 'a'.repeat(64) } };

defineLayoutTests('Tabs while loading', async ({ page, t, startApp, checkState }) => {
  await page.route(FEED_URLS, () => undefined);
  // Keeps the app's 10 s request timeout from ending the loading state during a check.
  await page.addInitScript(() => (AbortController.prototype.abort = () => undefined));
  await startApp({ stored: STORED });
  await checkState('home-loading', t('routes.loading'));

  await openTab(page, t('common.tabs.Cameras'));
  await page.getByRole('progressbar').waitFor();
  await checkState('cameras-loading', 'Seattle');

  await openTab(page, t('common.tabs.Reminders'));
  await page.getByRole('heading', { name: t('common.tabs.Reminders') }).waitFor();
  await page.getByRole('progressbar').waitFor();
  await checkState('reminders-loading', t('common.tabs.Reminders'));

  await openTab(page, t('common.tabs.Map'));
  await checkState('map-loading', t('fleet.summary.loading'));
});

defineLayoutTests('Tabs with no data', async ({ page, t, startApp, checkState }) => {
  await page.route(FEED_URLS, (route) => route.abort());
  await page.route('**/*.pmtiles', (route) => route.abort());
  await startApp({ stored: STORED });
  await checkState('home-error', t('sailings.errors.load'));

  await openTab(page, t('common.tabs.Map'));
  await checkState('map-error', t('fleet.chart.failedTitle'));

  await openTab(page, t('common.tabs.Reminders'));
  await checkState('reminders-error', t('reminders.syncError'));

  await page.context().setOffline(true);
  await openTab(page, t('common.tabs.Cameras'));
  await checkState('cameras-offline', t('common.offlineNoData'));
});
