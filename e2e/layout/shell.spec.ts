import { defineLayoutTests } from './matrix';
import { openTab } from '../support/fixtures';

defineLayoutTests('First run', async ({ t, startApp, clickButton, checkState }) => {
  await startApp({ isFirstRun: true, position: null });
  await checkState('disclaimer', t('firstRun.disclaimer.title'));

  await clickButton(t('firstRun.disclaimer.accept'));
  await checkState('location', t('firstRun.location.title'));

  await clickButton(t('firstRun.location.continue'));
  await checkState('start-point', t('firstRun.startPoint.title'));
});

defineLayoutTests('Settings', async ({ page, t, startApp, clickButton, checkState }) => {
  await startApp();
  await openTab(page, t('common.tabs.Settings'));
  await checkState('settings', t('settings.buffer'));

  await clickButton(t('settings.appearance'));
  await checkState('appearance', t('settings.themes.system'));

  await clickButton(t('common.back'));
  await clickButton(t('settings.about.title'));
  await checkState('about', t('settings.about.privacyPhone'));

  await clickButton(t('common.back'));
  await clickButton(t('settings.erase.title'));
  await checkState('erase', t('settings.erase.question'));
});
