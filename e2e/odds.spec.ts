import { minutesBetween } from '@dockward/core';

import { expect, getButton, getVisibleText, openSailingDetail, openSailings, test } from './support/fixtures';
import { inMinutes, NOW } from '../dev/fixtures/rows';
import { scriptedFerries } from '../dev/server/ferries';

const BAINBRIDGE = 3;
const DIRECTION = 'Bainbridge to Seattle';

function createSailingInOneHour(spaces) {
  return scriptedFerries({
    sailings: [{ from: BAINBRIDGE, at: inMinutes(60), spaces }],
    boats: [{ from: BAINBRIDGE, scheduled: inMinutes(60) }],
  });
}

test('Acceptance 2: 40 spaces, no fill and a 20 min drive give 98% and a leave-by 50 min before departure', async ({
  page,
  startApp,
}) => {
  await startApp({ ferries: createSailingInOneHour(40), driveMin: 20, warmUpMin: 10 });

  await openSailingDetail(page, DIRECTION, '1:00');

  await expect(page.getByRole('group', { name: 'Odds 98%, Likely' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Leave by 12:10 PM, in 10 min' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Fill, 0, per 10 min' })).toBeVisible();
});

test('Acceptance 3: spaces dropping 1 a minute give 22% and Unlikely after a refresh', async ({ page, startApp }) => {
  const ferries = createSailingInOneHour((now) => 40 + minutesBetween(now, NOW));
  const app = await startApp({ ferries, driveMin: 20, now: inMinutes(-5) });
  await openSailingDetail(page, DIRECTION, '1:00');
  await expect(page.getByRole('group', { name: 'Odds 99%, Likely' })).toBeVisible();

  await app.advanceTime(5);
  await getButton(page, 'Refresh').click();

  await expect(page.getByRole('group', { name: 'Odds 22%, Unlikely' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Spaces, 40' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Fill, 10, per 10 min' })).toBeVisible();
  await expect(getVisibleText(page, 'If you leave now: 76%')).toBeVisible();
});

test('Acceptance 4: a vessel at the dock 7 min past its time shows "Late 7 min" and moves the leave-by 7 min', async ({
  page,
  startApp,
}) => {
  const ferries = scriptedFerries({
    sailings: [{ from: BAINBRIDGE, at: NOW, spaces: 40 }],
    boats: [{ from: BAINBRIDGE, scheduled: NOW }],
  });
  const app = await startApp({ ferries, driveMin: 20 });
  await openSailingDetail(page, DIRECTION, '12:00');
  await expect(getVisibleText(page, 'Planned for 11:10 AM')).toBeVisible();
  await getButton(page, 'Back').click();

  await app.advanceTime(7);

  await expect(getVisibleText(page, 'Late 7 min')).toBeVisible();
  await getButton(page, /^12:00\s.*Expected 12:07/).click();
  await expect(getVisibleText(page, 'Planned for 11:17 AM')).toBeVisible();
});

test('a favourite shows the first likely boat and its leave-by on Home', async ({ page, startApp }) => {
  const sailings = [30, 80].map((minutes) => ({ from: BAINBRIDGE, at: inMinutes(minutes), spaces: 90 }));
  await startApp({ ferries: scriptedFerries({ sailings, boats: [{ from: BAINBRIDGE, scheduled: inMinutes(30) }] }) });

  await getButton(page, `Star ${DIRECTION}`).click();

  await expect(getButton(page, 'Go for the 1:20 PM, 100% Likely, Leave by 12:30 PM')).toBeVisible();
});

test('a failed space feed shows its own error while the odds remain', async ({ page, startApp }) => {
  const app = await startApp({ ferries: createSailingInOneHour(40) });
  await openSailings(page, DIRECTION);

  app.server.operator.setFault('terminalsailingspace', 'fail');
  await app.advanceTime(1);

  await expect(page.getByRole('alert')).toContainText(['Live space counts unavailable']);
  await expect(getButton(page, /^1:00\s.*40 spaces.*Likely/)).toBeVisible();
});

test('odds, leave-by, Leave early and Arm fit a 360 x 640 screen without scrolling', async ({ page, startApp }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startApp({ ferries: createSailingInOneHour((now) => 40 + minutesBetween(now, NOW)), warmUpMin: 10 });

  await openSailingDetail(page, DIRECTION, '1:00');

  await expect(getVisibleText(page, 'Leave early: now')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Arm reminder')).toBeInViewport({ ratio: 1 });
});
