import { defineLayoutTests } from './matrix';
import { inMinutes } from '../../dev/fixtures/rows';
import { scriptedFerries } from '../../dev/server/ferries';
import { editReplies, openTab } from '../support/fixtures';

const WEST_SEATTLE = { lat: 47.561, lon: -122.387 };

/** Adds an expired agency, a late ride and long names. */
function addWarnings(reply) {
  const rideFields = {
    lateMin: 12,
    line: 'South Lake Union Streetcar',
    from: 'Bremerton Transportation Center (BTC)',
    to: 'Vashon Passenger Ferry & Vashon Ferry Dock',
  };
  Object.assign(reply.options[0].legs[1], rideFields);
  return { ...reply, expired: ['Community Transit'] };
}

defineLayoutTests('Transit Leg', async ({ page, t, startApp, clickButton, checkState }) => {
  let editReply = addWarnings;
  await editReplies(page, '**/transit?*', (reply) => editReply(reply));
  const ferries = scriptedFerries({ sailings: [{ from: 7, to: 3, at: inMinutes(90) }] });
  const app = await startApp({ ferries, seed: ['transit'], position: WEST_SEATTLE });
  await clickButton(`${t('common.fromTo', { from: 'Seattle', to: 'Bainbridge' })},`);
  await page.getByRole('radio', { name: t('sailings.mode.transit') }).click();
  await clickButton(/^1:30/);
  await checkState('connection-card', t('transit.yourConnection'));

  await clickButton(t('transit.seeOptions'));
  await checkState('transit-options', t('transit.lateNote'));

  editReply = (reply) => ({ ...reply, options: [], stopNearby: false });
  await app.advanceTime(1);
  await checkState('transit-no-stop', t('transit.noStop.title'));

  await page.route('**/transit?*', (route) => route.abort());
  await app.advanceTime(6);
  await checkState('transit-stale-error', t('odds.travelError.transit'));

  await openTab(page, t('common.tabs.Settings'));
  await page.getByRole('radio', { name: t('sailings.mode.drive') }).click();
  await openTab(page, t('common.tabs.Routes'));
  await checkState('transit-driving', t('transit.driving.title'));
});
