import { minutesBetween } from '@dockward/core';

import { defineLayoutTests } from './matrix';
import { inMinutes, NOW } from '../../dev/fixtures/rows';
import { scriptedFerries } from '../../dev/server/ferries';

const FAVORITES = [
  { routeId: 'sea-bi', direction: '7-3' },
  { routeId: 'f-v-s', direction: '9-20' },
];

/** One Seattle departure for each state of a sailing. */
function createFerries() {
  return scriptedFerries({
    sailings: [
      { at: inMinutes(-100), vessel: 'Wenatchee' },
      { at: inMinutes(-7), spaces: 0 },
      { at: inMinutes(60), vessel: 'Wenatchee', position: 2, spaces: (now) => 40 + minutesBetween(now, NOW) },
      { at: inMinutes(110), cancelled: true },
      { at: inMinutes(160), takesCars: false },
      { at: inMinutes(210), note: 'Priority loading for vanpools' },
    ],
    boats: [{ scheduled: inMinutes(-7) }],
    bulletins: [
      { title: 'One elevator is out of service', text: 'Ask the crew for help reaching the passenger cabin.' },
    ],
  });
}

defineLayoutTests('Home', async ({ page, t, startApp, checkState }) => {
  const app = await startApp({ stored: { favorites: { favorites: FAVORITES } }, warmUpMin: 3 });
  await checkState('home', t('odds.timeOnlyShort'));

  await page.context().setOffline(true);
  await app.advanceTime(6);
  await checkState('home-offline', t('odds.notLive'));
});

defineLayoutTests('Sailings', async ({ page, t, startApp, clickButton, checkState }) => {
  await startApp({ ferries: createFerries(), warmUpMin: 3 });
  await checkState('home-empty', t('routes.hint.title'));

  await clickButton(/Seattle.*Bainbridge,/);
  await checkState('sailings', '22%');

  await clickButton(t('sailings.bulletinCount', { count: 1 }));
  await checkState('bulletins', t('sailings.bulletins'));

  await clickButton(t('common.close'));
  await page.getByRole('radio').nth(2).click();
  await checkState('sailings-empty', t('sailings.none'));

  await page.route('**/sailings?*', (route) => route.abort());
  await page.getByRole('radio').nth(3).click();
  await checkState('sailings-error', t('sailings.errors.load'));
});

defineLayoutTests('Sailing Detail', async ({ t, startApp, clickButton, checkState }) => {
  await startApp({ ferries: createFerries(), warmUpMin: 3 });
  await clickButton(/Seattle.*Bainbridge,/);
  await clickButton(t('sailings.showEarlier', { count: 1 }));

  const states = [
    ['detail-departed', /^10:20/, t('common.errors.sailing_departed')],
    ['detail-late', /^11:53/, t('odds.nextLikely')],
    ['detail-filling', /^1:00/, t('odds.chart.title')],
    ['detail-cancelled', /^1:50/, t('odds.cancelledBody')],
    ['detail-no-cars', /^2:40/, t('odds.noCars.title')],
    ['detail-time-only', /^3:30/, t('odds.timeOnly')],
  ];
  for (const [name, rowName, expectedText] of states) {
    await clickButton(rowName);
    await checkState(name, expectedText);
    await clickButton(t('common.back'));
  }

  await clickButton(/^11:53/);
  await clickButton(t('odds.breakdown.title'));
  await checkState('breakdown', t('odds.breakdown.scheduled'));
});

defineLayoutTests('No start point', async ({ t, startApp, clickButton, checkState }) => {
  await startApp({ ferries: createFerries(), position: null });
  await clickButton(/Seattle.*Bainbridge,/);
  await checkState('sailings-no-start', t('odds.needsStart.short'));

  await clickButton(/^1:00/);
  await checkState('detail-no-start', t('odds.needsStart.body'));
});

defineLayoutTests('No route', async ({ t, startApp, clickButton, checkState }) => {
  await startApp({ ferries: createFerries(), position: { lat: 52.5, lon: 13.4 } });
  await clickButton(/Seattle.*Bainbridge,/);
  await checkState('sailings-no-route', t('odds.noRoute'));

  await clickButton(/^1:00/);
  await checkState('detail-no-route', t('odds.footer'));
});
