import { defineLayoutTests } from './matrix';
import { inMinutes } from '../../dev/fixtures/rows';
import { scriptedFerries } from '../../dev/server/ferries';
import { editReplies, expect, openTab } from '../support/fixtures';

const BAINBRIDGE = 3;
const DIRECTION_ROW = /Bainbridge.*Seattle,/;
const STORED = { favorites: { favorites: [{ routeId: 'sea-bi', direction: '3-7' }] } };

function createSailing(minutesFromNoon, fields = {}) {
  return { from: BAINBRIDGE, at: inMinutes(minutesFromNoon), spaces: 90, ...fields };
}

defineLayoutTests('Favourite warnings', async ({ page, t, startApp, clickButton, checkState }) => {
  await editReplies(page, '**/drive-time?*', (reply) => ({ ...reply, farSide: true }));
  const ferries = scriptedFerries({ sailings: [createSailing(17 * 60 + 5)] });
  await startApp({ stored: STORED, ferries, now: inMinutes(13 * 60), seed: ['transit'] });
  await checkState('favourite-far-side', t('odds.farSide.short'));

  await page.route('**/transit?*', (route) => route.abort());
  await clickButton(DIRECTION_ROW);
  await page.getByRole('radio', { name: t('sailings.mode.transit') }).click();
  await clickButton(t('common.back'));
  await checkState('favourite-travel-error', t('odds.travelError.transit'));

  await page.unroute('**/transit?*');
  await clickButton(t('common.retry'));
  await checkState('favourite-walk-on', t('odds.mode.transit'));
});

defineLayoutTests('Location unavailable', async ({ page, t, startApp, clickButton, checkState }) => {
  const ferries = scriptedFerries({ sailings: [createSailing(90), createSailing(150)] });
  const app = await startApp({ stored: STORED, ferries, warmUpMin: 3 });
  await expect(page.getByText(t('odds.mode.drive'))).toBeVisible();
  await page.context().setGeolocation(null);
  await page.reload();
  await expect(page.getByText(t('places.start.unavailable.title'))).toBeVisible();
  await page.context().setOffline(true);
  await app.advanceTime(6);
  await checkState('home-no-location', t('odds.notLive'));

  await clickButton(DIRECTION_ROW);
  await checkState('sailings-no-location', t('sailings.reverse'));
});

defineLayoutTests('Transit warnings', async ({ page, t, startApp, clickButton, checkState }) => {
  const bulletins = [{ title: 'Sea/BI - Tacoma running 40 minutes behind schedule' }];
  const ferries = scriptedFerries({ sailings: [createSailing(85)], bulletins });
  const app = await startApp({ ferries, seed: ['transit'] });
  await clickButton(DIRECTION_ROW);
  await page.getByRole('radio', { name: t('sailings.mode.transit') }).click();
  await clickButton(/^1:25/);
  await clickButton(t('transit.seeOptions'));
  await checkState('transit-leave-early', t('odds.leaveEarly.mayRecover'));

  await editReplies(page, '**/transit?*', (reply) => ({ ...reply, options: [], stopNearby: false }));
  await clickButton(t('common.back'));
  await clickButton(t('common.back'));
  await app.advanceTime(1);
  await checkState('sailings-no-stop', t('transit.noStop.title'));
});

defineLayoutTests('Next boat error', async ({ page, t, startApp, clickButton, checkState }) => {
  await page.route('**/drive-time?*', (route) => route.abort());
  const sailings = [createSailing(60, { cancelled: true }), createSailing(120)];
  await startApp({ ferries: scriptedFerries({ sailings }) });
  await clickButton(DIRECTION_ROW);
  await clickButton(/^1:00/);
  await checkState('detail-next-boat-error', t('odds.nextLikelyError'));
});

defineLayoutTests('Reminder warnings', async ({ page, t, startApp, clickButton, checkState }) => {
  const ferries = scriptedFerries({ sailings: [createSailing(120)] });
  const app = await startApp({ ferries, search: '?push=off&notifications=inexact' });

  async function openDetail() {
    await clickButton(DIRECTION_ROW);
    await clickButton(/^2:00/);
  }

  await openDetail();
  await clickButton(t('reminders.arm'));
  await checkState('alarm-prompt', t('reminders.exactAlarms.title'));

  await clickButton(t('reminders.exactAlarms.action'));
  await checkState('alarm-hint', t('reminders.exactAlarms.hint'));

  await clickButton(t('reminders.confirmArm'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const refusal = { error: { code: 'no_road_route', message: '' } };
  await page.route('**/reminders/*', (route) => route.fulfill({ status: 422, json: refusal }));
  await page.context().setGeolocation({ latitude: 47.7, longitude: -122.6 });
  await page.reload();
  await openDetail();
  await checkState('detail-update-refused', t('reminders.notUpdated.origin'));

  await openTab(page, t('common.tabs.Reminders'));
  await checkState('reminders-update-refused', t('reminders.start.earlier'));

  await page.unroute('**/reminders/*');
  await page.goto(`${app.url}/?push=off&notifications=denied`);
  await openDetail();
  await checkState('detail-armed-denied', t('reminders.denied.title'));
});
