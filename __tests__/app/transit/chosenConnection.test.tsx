import { screen } from '@testing-library/react-native';

import { POULSBO } from '../../../dev/fixtures/places';
import { aSailing, inMinutes } from '../../../dev/fixtures/rows';
import { press } from '../../support/app';
import { openSailingDetail } from '../../support/sailings';
import { renderReminderApp } from '../reminders/harness';

const NEARBY = { ...POULSBO, lon: POULSBO.lon + 0.001 };
const DISTANT = { ...POULSBO, lat: POULSBO.lat + 0.006 };

/** Chooses the 12:03 bus, in place of the default 12:15, and returns to Sailing Detail. */
async function chooseEarlyBus() {
  const work = { id: 'work', label: 'Work', ...NEARBY, createdAt: inMinutes(0) };
  const app = await renderReminderApp({
    sailings: [aSailing()],
    stored: { settings: { defaultMode: 'transit' }, places: { places: [work] } },
  });
  await openSailingDetail('Bainbridge to Seattle', '1:00');
  await press(/Transit options/);
  await press(/^Bus 390, leave 12:03/, 'radio');
  await press('Back');
  return app;
}

test('the choice does not apply over 500 m away', async () => {
  const app = await chooseEarlyBus();

  await app.setPosition(DISTANT);

  expect(screen.getByLabelText(/^Leave by 12:15/)).toBeOnTheScreen();
});

test('the choice applies again on returning to within 500 m', async () => {
  const app = await chooseEarlyBus();

  await app.setPosition(DISTANT);
  await app.setPosition(NEARBY);

  expect(screen.getByLabelText(/^Leave by 12:03/)).toBeOnTheScreen();
});

test('arming from a saved place nearby sends the choice', async () => {
  const { api } = await chooseEarlyBus();

  await press('Arm reminder');
  await press('Work', 'radio');
  await press('Arm it');

  expect(api.armReminder.mock.calls[0][1].transitOption).toMatchObject({ departAt: inMinutes(3) });
});
