import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../support/app';

test('shows 98% for 40 steady spaces an hour ahead', async () => {
  await renderApp();
  await press(/^Seattle to Bainbridge,/);
  await press(/^1:00/);

  expect(screen.getByLabelText('Odds 98%, Likely.')).toBeOnTheScreen();
});
