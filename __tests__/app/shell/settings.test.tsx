import { screen } from '@testing-library/react-native';

import { palettes } from '../../../src/theme/palettes';
import { openTab, press, renderApp } from '../../support/app';
import { FAVORITE_STATE } from '../../support/sailings';

beforeEach(async () => {
  await renderApp({ stored: FAVORITE_STATE });
  await openTab('Settings');
});

test('a larger buffer moves the leave-by earlier', async () => {
  await press('Increase vehicle buffer');
  await openTab('Routes');

  expect(screen.getByText('Leave by 12:09 PM')).toBeOnTheScreen();
});

test('the default travel mode applies to Home', async () => {
  await press('Transit', 'radio');
  await openTab('Routes');

  expect(screen.getByText('Leave by 12:15 PM')).toBeOnTheScreen();
});

test('the language changes at once', async () => {
  await press(/^Theme and language/);
  await press('Español', 'radio');

  expect(screen.getByRole('heading', { name: 'Tema e idioma' })).toBeOnTheScreen();
});

test('the theme changes at once', async () => {
  await press(/^Theme and language/);
  await press('Dark', 'radio');

  expect(screen.getByText('Dark')).toHaveStyle({ color: palettes.dark.text });
});

test('the credits name the data sources', async () => {
  await press('Privacy and credits');

  expect(screen.getByText(/^Shoreline © OpenStreetMap contributors/)).toBeOnTheScreen();
});
