import { minutesBetween } from '@dockward/core';

import { defineLayoutTests } from './matrix';
import { inMinutes, NOW } from '../../dev/fixtures/rows';
import { scriptedFerries } from '../../dev/server/ferries';
import { expect, getVisibleText, openSailingDetail, openSailings, openTab } from '../support/fixtures';

const BAINBRIDGE = 3;
const PLACE = {
  id: 'office',
  label: 'The office on Madison Avenue North',
  lat: 47.65,
  lon: -122.52,
  createdAt: inMinutes(0),
};

/** Runs in the page. The browser's stand-in for the system schedule keeps it in localStorage. */
function rejectScheduledNotifications() {
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, value) {
    if (key === 'dev.scheduledNotifications') throw new Error('The schedule is full');
    setItem.call(this, key, value);
  };
}

defineLayoutTests('Reminders', async ({ page, t, startApp, clickButton, checkState }) => {
  const sailings = [
    { from: BAINBRIDGE, at: inMinutes(1) },
    { from: BAINBRIDGE, at: inMinutes(180), spaces: (now) => 150 - minutesBetween(NOW, now) },
    { from: BAINBRIDGE, at: inMinutes(240), spaces: 90, cancelled: false },
    { from: BAINBRIDGE, at: inMinutes(300) },
  ];
  const app = await startApp({
    ferries: scriptedFerries({ sailings }),
    warmUpMin: 5,
    search: '?push=off',
    stored: { places: { places: [PLACE] } },
  });
  const direction = t('common.fromTo', { from: 'Bainbridge', to: 'Seattle' });

  async function armSailing(time) {
    await clickButton(new RegExp(`^${time}\\s`));
    await clickButton(t('reminders.arm'));
    await clickButton(t('reminders.confirmArm'));
  }

  await openTab(page, t('common.tabs.Reminders'));
  await checkState('reminders-empty', t('reminders.empty.title'));

  await clickButton(t('reminders.empty.action'));
  await openSailings(page, direction);
  for (const time of ['12:01', '3:00', '4:00']) {
    await armSailing(time);
    if (time === '12:01') await clickButton('Dismiss notification');
    await clickButton(t('common.back'));
  }
  sailings[2].cancelled = true;
  await app.advanceTime(2);
  await openTab(page, t('common.tabs.Reminders'));
  await clickButton('Dismiss notification');
  await expect(page.getByText(t('reminders.toast.armed'))).toBeHidden();
  await checkState('reminders-list', t('reminders.states.cancelled'));

  await clickButton(new RegExp(`^${direction},.* 3:00`));
  await checkState('reminders-edit', t('reminders.lead'));

  await page.goto(`${app.url}/?push=off&notifications=denied`);
  await openSailings(page, direction);
  await armSailing('5:00');
  await checkState('reminders-denied', t('reminders.denied.title'));
});

defineLayoutTests('Reminder failures', async ({ page, t, startApp, clickButton, checkState }) => {
  await startApp({
    ferries: scriptedFerries({ sailings: [{ from: BAINBRIDGE, at: inMinutes(180) }] }),
    search: '?push=off',
  });
  await openSailingDetail(page, t('common.fromTo', { from: 'Bainbridge', to: 'Seattle' }), '3:00');

  await page.route('**/reminders', (route) => route.abort(), { times: 1 });
  await clickButton(t('reminders.arm'));
  await clickButton(t('reminders.confirmArm'));
  await checkState('reminders-refused', t('reminders.notArmed'));

  await page.evaluate(rejectScheduledNotifications);
  await clickButton(t('reminders.confirmArm'));
  await openTab(page, t('common.tabs.Reminders'));
  await expect(getVisibleText(page, t('reminders.scheduleError.body'))).toBeVisible();
  // A toast repeats the banner's title for a few seconds.
  await expect(getVisibleText(page, t('reminders.scheduleError.title'))).toHaveCount(1);
  await checkState('reminders-schedule-error', t('reminders.scheduleError.body'));
});
