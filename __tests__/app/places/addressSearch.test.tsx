import { fireEvent, screen } from '@testing-library/react-native';

import { renderPlacesScreen, typeText } from './harness';
import { ApiError } from '../../../src/services/apiClient';
import { usePlacesStore } from '../../../src/store/places';
import { flushUpdates, press } from '../../support/app';

const FIELD = 'Address or place';

function createReply(label, overrides) {
  return {
    places: [{ id: label, kind: 'address', label, lat: 47.7354, lon: -122.6471, approximate: false, ...overrides }],
  };
}

async function renderSearch(searchPlaces, options) {
  const app = await renderPlacesScreen([], { feeds: searchPlaces && { searchPlaces }, ...options });
  await press('Type an address');
  return app;
}

test('a match is saved with its name, address and position', async () => {
  await renderSearch();

  await typeText(FIELD, '18900 front');
  await press(/18900 Front St NE/);
  await press('Home', 'radio');
  await press('Save');

  expect(usePlacesStore.getState()).toMatchObject({
    places: [{ label: 'Home', address: '18900 Front St NE, Poulsbo', lat: 47.7354, lon: -122.6471 }],
    startId: null,
  });
  expect(screen.getByRole('button', { name: 'Rename Home' })).toBeOnTheScreen();
});

test('quick keystrokes send one request', async () => {
  const { services } = await renderSearch();

  for (const text of ['1', '18', '189', '189 f ']) fireEvent.changeText(screen.getByLabelText(FIELD), text);
  await flushUpdates();

  expect(services.feeds.searchPlaces.mock.calls).toEqual([['189 f']]);
});

test('a late response does not replace the matches of newer text', async () => {
  const resolvers = {};
  await renderSearch((text) => new Promise((resolve) => (resolvers[text] = resolve)));
  await typeText(FIELD, 'old');
  await typeText(FIELD, 'new');

  resolvers.new(createReply('1 New St'));
  resolvers.old(createReply('1 Old St'));
  await flushUpdates();

  expect(screen.getByText('1 New St')).toBeOnTheScreen();
});

test('an approximate match says so', async () => {
  await renderSearch(async () => createReply('120 Main St, Edmonds', { approximate: true }));

  await typeText(FIELD, '123 main');

  expect(screen.getByRole('button', { name: /Approximate: the nearest known number/ })).toBeOnTheScreen();
});

test('no match says what to try next', async () => {
  await renderSearch(async () => ({ places: [] }));

  await typeText(FIELD, 'qwxzv');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('a house number alone is not reported as a failed search', async () => {
  await renderSearch(async () => ({ places: [] }));

  await typeText(FIELD, '18900');

  expect(screen.getByText(/^You can also type a town/)).toBeOnTheScreen();
});

test('coordinates outside the region get plain words', async () => {
  await renderSearch(() => Promise.reject(new ApiError('outside_region')));

  await typeText(FIELD, '40.7, -74.0');

  expect(screen.getByText('Too far from the ferries')).toBeOnTheScreen();
});

test('Retry repeats a failed search', async () => {
  await renderSearch(jest.fn(async () => createReply('120 Main St')).mockRejectedValueOnce(new ApiError('timeout')));
  await typeText(FIELD, '120 main');

  await press('Retry');

  expect(screen.getByText('120 Main St')).toBeOnTheScreen();
});

test('a search that failed offline repeats when the connection returns', async () => {
  const searchPlaces = jest
    .fn(async () => createReply('120 Main St'))
    .mockRejectedValueOnce(new ApiError('unreachable'));
  const app = await renderSearch(searchPlaces, { isOnline: false });
  await typeText(FIELD, '120 main');

  await app.setOnline(true);

  expect(screen.getByText('120 Main St')).toBeOnTheScreen();
});

test('clearing the text clears the matches', async () => {
  await renderSearch();
  await typeText(FIELD, '18900 front');

  await press('Clear text');

  expect(screen.queryByText('18900 Front St NE')).not.toBeOnTheScreen();
});

test('typed text is still there after leaving the screen', async () => {
  await renderSearch();
  await typeText(FIELD, '18900 fro');

  await press('Back');
  await press('Type an address');

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('18900 fro');
});

test('saving from the map that the search opened closes both screens', async () => {
  await renderSearch();

  await press('Pick on the map');
  await press('Use this spot');
  await press('Save');

  expect(screen.getByRole('button', { name: 'Rename Pinned spot' })).toBeOnTheScreen();
});
