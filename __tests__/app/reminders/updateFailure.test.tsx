import { screen } from '@testing-library/react-native';

import { createReminder, OFFICE, openSailing, renderReminderApp } from './harness';
import { POULSBO } from '../../../dev/fixtures/places';
import { ApiError } from '../../../src/services/apiClient';
import { openTab, press } from '../../support/app';

const CARD = /^Bainbridge to Seattle, .*boat/;
const FAILURE = /Still set for your earlier location/;

/** Moves the rider to a position for which the server refuses the reminder's update. */
async function renderRefusedMove() {
  const app = await renderReminderApp({ reminders: [createReminder()], stored: { places: { places: [OFFICE] } } });
  const applyPatch = app.api.updateReminder.getMockImplementation();
  app.api.updateReminder.mockImplementation((secret, id, patch) =>
    patch.originLat === 47.45 ? Promise.reject(new ApiError('no_road_route')) : applyPatch(secret, id, patch),
  );
  await app.setPosition({ lat: 47.45, lon: -122.46 });
  return app;
}

test('the card gives the refusal in place of the odds', async () => {
  await renderRefusedMove();

  await openTab('Reminders');

  expect(screen.getByRole('button', { name: CARD })).toHaveAccessibleName(/earlier location\. No road leads/);
  expect(screen.queryByText('99% Likely')).toBeNull();
});

test('the card no longer claims the current location', async () => {
  await renderRefusedMove();

  await openTab('Reminders');

  expect(screen.getByText(/^Drive.*Earlier location$/)).toBeOnTheScreen();
});

test('Sailing Detail gives the refusal', async () => {
  await renderRefusedMove();

  await openSailing();

  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  expect(screen.getByText('No road leads from your start point to this terminal.')).toBeOnTheScreen();
});

describe('a shown refusal', () => {
  let app;
  beforeEach(async () => {
    app = await renderRefusedMove();
    await openTab('Reminders');
    screen.getByText(FAILURE);
  });

  test.each([
    ['returns', POULSBO],
    ['moves to an accepted position', { lat: 47.7, lon: -122.6 }],
  ])('clears when the rider %s', async (_case, position) => {
    await app.setPosition(position);

    expect(screen.queryByText(FAILURE)).toBeNull();
  });

  test('clears when the rider picks a saved place', async () => {
    await press(CARD);
    await press('Office', 'radio');
    await press('Save');

    expect(screen.queryByText(FAILURE)).toBeNull();
  });

  test('stays while the position is unknown', async () => {
    await app.setPosition(null);

    expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  });

  test('stays after "Time to leave"', async () => {
    await app.advanceTime(66);

    expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  });
});
