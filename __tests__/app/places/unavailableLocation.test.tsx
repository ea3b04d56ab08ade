import { screen } from '@testing-library/react-native';

import { POULSBO } from '../../../dev/fixtures/places';
import { inMinutes } from '../../../dev/fixtures/rows';
import { HOME } from '../../../dev/fixtures/savedPlaces';
import { press, renderApp } from '../../support/app';
import { FAVORITE_STATE, openSailingDetail } from '../../support/sailings';

const WARNING = 'Your location cannot be found';

/** Launches with permission granted, a saved place, and a location service that finds no position. */
function renderWithFailedFix({ origin = POULSBO, permission = 'granted' } = {}) {
  const location = {
    getPermission: async () => permission,
    watchPosition(listener) {
      listener(null);
      return jest.fn();
    },
  };
  const stored = {
    ...FAVORITE_STATE,
    places: { places: [HOME] },
    location: { permission: 'granted', origin, originConfirmedAt: Date.parse(inMinutes(-120)) },
  };
  return renderApp({ stored, services: { location } });
}

test('the odds come from the last position and are marked as not live', async () => {
  const { services } = await renderWithFailedFix();

  expect(services.feeds.getDriveTime).toHaveBeenLastCalledWith(expect.objectContaining(POULSBO));
  expect(screen.getByLabelText(/^Go for the.*Not live: from data 2\sh ago/)).toBeOnTheScreen();
});

test('offline, a failed fix keeps the cached odds', async () => {
  const app = await renderApp();
  await openSailingDetail('Seattle to Bainbridge', '1:00');
  await app.setOnline(false);

  await app.setPosition(null);

  expect(screen.getByLabelText('Odds 98%, Likely.')).toBeOnTheScreen();
});

test.each([
  ['Home', async () => undefined],
  ['Sailings', () => press(/^Bainbridge to Seattle,/)],
  ['Sailing Detail', () => openSailingDetail('Bainbridge to Seattle', '1:00')],
])('%s says that the location cannot be found', async (_screen, openScreen) => {
  await renderWithFailedFix();

  await openScreen();

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test('with no last position, the warning names the saved place in use', async () => {
  await renderWithFailedFix({ origin: null });

  expect(screen.getByText('Times are from Home.')).toBeOnTheScreen();
});

test('picking a saved place replaces the warning', async () => {
  await renderWithFailedFix();

  await press('Change start point');
  await press(/Home/, 'radio');

  expect(screen.getByText('From Home')).toBeOnTheScreen();
  expect(screen.queryByText(WARNING)).toBeNull();
});

test('the arm sheet does not call the last position current', async () => {
  await renderWithFailedFix();
  await openSailingDetail('Bainbridge to Seattle', '1:00');

  await press('Arm reminder');

  expect(screen.getByRole('radio', { name: 'Last known location' })).toBeChecked();
});

test('a withdrawn permission discards the last position', async () => {
  await renderWithFailedFix({ permission: 'denied' });

  expect(screen.getByText('From Home')).toBeOnTheScreen();
});
