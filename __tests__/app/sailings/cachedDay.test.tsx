import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../support/app';

const CACHED_ROW = /^1:00 PM, Tacoma/;

test("offline, yesterday's cached sailings are not listed as today's", async () => {
  const { services, setOnline, advanceTime } = await renderApp();
  await press(/^Bainbridge to Seattle,/);
  expect(screen.getByLabelText(CACHED_ROW)).toBeOnTheScreen();

  services.feeds.getSailings.mockReturnValue(new Promise(() => undefined));
  await setOnline(false);
  await advanceTime(24 * 60);

  expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
  expect(screen.queryByLabelText(CACHED_ROW)).toBeNull();
});
