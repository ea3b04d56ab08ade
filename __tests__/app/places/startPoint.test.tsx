import { screen } from '@testing-library/react-native';

import { typeText } from './harness';
import { CABIN, HOME } from '../../../dev/fixtures/savedPlaces';
import { press, renderApp } from '../../support/app';
import { moveChart } from '../../support/chart';
import { openSailingDetail } from '../../support/sailings';

async function renderSheet({ startId = null, ...options } = {}) {
  const app = await renderApp({ stored: { places: { places: [HOME, CABIN], startId } }, ...options });
  await openSailingDetail('Bainbridge to Seattle', '1:00');
  await press(/Change start point/);
  return app;
}

test('choosing a saved place plans from its rounded position', async () => {
  const { services } = await renderSheet();

  await press(/Home/, 'radio');

  expect(screen.getByText('From Home')).toBeOnTheScreen();
  expect(services.feeds.getDriveTime).toHaveBeenLastCalledWith(expect.objectContaining({ lat: 47.625, lon: -122.518 }));
});

test('choosing the current location leaves the saved place', async () => {
  await renderSheet({ startId: CABIN.id });

  await press(/Current location/, 'radio');

  expect(screen.getByText('From your location')).toBeOnTheScreen();
});

test('a denied permission leads to system settings', async () => {
  const { services } = await renderSheet({ position: null });

  await press(/Current location/, 'radio');
  await press('Open settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('an unavailable position is explained and the saved place stays selected', async () => {
  const app = await renderSheet({ startId: CABIN.id });
  await app.setPosition(null);

  await press(/Current location/, 'radio');

  expect(screen.getByText('Your location cannot be found')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Cabin/ })).toBeChecked();
});

test('a spot picked on the map becomes the start point', async () => {
  const { services } = await renderSheet();
  const spot = { lat: 47.65, lon: -122.53 };

  await press('Pick on the map');
  await moveChart(spot);
  await press('Use this spot');
  await press('Save and start here');

  expect(screen.getByText('From Pinned spot')).toBeOnTheScreen();
  expect(services.feeds.getDriveTime).toHaveBeenLastCalledWith(expect.objectContaining(spot));
});

test('a typed address completes a first run with location denied', async () => {
  await renderApp({ isFirstRun: true, position: null });
  await press('I understand');
  await press('Continue');

  await press('Type an address');
  await typeText('Address or place', '18900 front');
  await press(/18900 Front St NE/);
  await press('Save and start here');

  expect(screen.getByText('Star a route')).toBeOnTheScreen();
});
