import { defineLayoutTests } from './matrix';
import { openTab } from '../support/fixtures';

defineLayoutTests('Live Map', async ({ page, t, startApp, clickButton, checkState }) => {
  const app = await startApp();
  await openTab(page, t('common.tabs.Map'));
  await checkState('map', t('fleet.summary.late', { count: 2 }));

  await clickButton(t('fleet.list.openLabel'));
  await page.getByRole('dialog').waitFor();
  await checkState('fleet-list', 'Puyallup');

  await clickButton(/^Puyallup/);
  await checkState('vessel-card', t('fleet.card.knots'));

  app.server.operator.setFault('vessellocations', 'fail');
  await app.advanceTime(6);
  await checkState('stale-card-with-error', t('fleet.unavailable'));
});
