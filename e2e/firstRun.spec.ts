import { expect, getButton, getVisibleText, openSailings, openTab, test } from './support/fixtures';

test('Acceptance 1: a fresh install shows the disclaimer, then the location prompt, and has no favourites or reminders', async ({
  page,
  startApp,
}) => {
  await startApp({ isFirstRun: true });

  await expect(page.getByText('Dockward is unofficial')).toBeVisible();
  await getButton(page, 'I understand').click();
  await expect(page.getByText('Dockward uses your location to work out')).toBeVisible();
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Star a route')).toBeVisible();
  await openTab(page, 'Reminders');
  await expect(getVisibleText(page, 'No reminders')).toBeVisible();
});

test('Acceptance 11: with location denied and no place, Detail prompts for a start point and shows no odds', async ({
  page,
  startApp,
}) => {
  await startApp({ position: null });

  await openSailings(page, 'Bainbridge to Seattle');
  await getButton(page, /Expected/)
    .nth(1)
    .click();

  await expect(getVisibleText(page, 'Your odds and leave-by time depend on where you set off.')).toBeVisible();
  await expect(getVisibleText(page, /\d%/)).toHaveCount(0);
});
