import { defineLayoutTests } from './matrix';
import { inMinutes } from '../../dev/fixtures/rows';
import { CABIN, HOME } from '../../dev/fixtures/savedPlaces';
import { scriptedFerries } from '../../dev/server/ferries';
import { openTab } from '../support/fixtures';

const LONG_NAMED_PLACE = { ...HOME, id: 'long', label: 'The park and ride lot behind the church on Madison Avenue' };
const STORED = { places: { places: [HOME, CABIN, LONG_NAMED_PLACE], startId: HOME.id } };

defineLayoutTests('Saved places', async ({ page, t, startApp, clickButton, checkState }) => {
  await startApp({ stored: STORED });
  await openTab(page, t('common.tabs.Settings'));
  await clickButton(t('settings.places'));
  await checkState('places', CABIN.label);

  await clickButton(t('places.list.delete', { name: LONG_NAMED_PLACE.label }));
  await page.getByRole('dialog').waitFor();
  await checkState('delete-place', t('places.delete.body'));

  await clickButton(t('common.cancel'));
  await clickButton(t('places.list.rename', { name: CABIN.label }));
  await page.getByRole('textbox').fill(HOME.label);
  await page.keyboard.press('Enter');
  await clickButton(t('common.close'));
  await page.getByRole('dialog').waitFor();
  await checkState('rename-place', t('places.name.errors.duplicate'));
});

defineLayoutTests('New place', async ({ page, t, startApp, clickButton, checkState }) => {
  await startApp({ seed: ['places'] });
  await openTab(page, t('common.tabs.Settings'));
  await clickButton(t('settings.places'));
  await checkState('no-places', t('places.list.empty.title'));

  await clickButton(t('places.typeAddress'));
  await checkState('search-hint', t('places.search.hint'));

  await page.getByRole('textbox').fill('qwxzv');
  await checkState('search-empty', t('places.search.noMatches.title'));

  await page.getByRole('textbox').fill('40.7, -74.0');
  await checkState('search-outside', t('places.outsideRegion.title'));

  await page.context().setOffline(true);
  await page.getByRole('textbox').fill('305 madison');
  await checkState('search-offline', t('places.search.failed'));

  await page.context().setOffline(false);
  await checkState('search-matches', '300 Madison St');

  await clickButton('300 Madison Ave N');
  await page.getByRole('dialog').waitFor();
  await checkState('name-place', t('places.name.addTitle'));

  await clickButton(new RegExp(`^${t('common.close')}$`));
  await clickButton(t('places.pickOnMap'));
  await checkState('pick-on-map', t('places.map.hint'));
});

defineLayoutTests('Start point', async ({ page, t, startApp, clickButton, checkState }) => {
  const ferries = scriptedFerries({ sailings: [{ at: inMinutes(60), spaces: 40 }] });
  await startApp({ stored: STORED, position: null, ferries });
  await clickButton(/Seattle.*Bainbridge,/);
  await clickButton(/^1:00/);
  await clickButton(t('odds.changeStart'));
  await page.getByRole('radio', { name: t('places.start.device') }).click();
  await page.getByRole('dialog').waitFor();
  await checkState('start-point-denied', t('places.start.denied.title'));
});
