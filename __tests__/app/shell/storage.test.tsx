import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { z } from 'zod';

import { POULSBO } from '../../../dev/fixtures/places';
import { aSailing, inMinutes, NOW } from '../../../dev/fixtures/rows';
import { stoppedClock } from '../../../dev/stoppedClock';
import { createFeedStore } from '../../../src/store/feedStore';
import { usePlacesStore } from '../../../src/store/places';
import { useSettingsStore } from '../../../src/store/settings';
import { press, renderApp } from '../../support/app';
import { createSailingsFeed, FAVORITE_STATE, openSailingDetail } from '../../support/sailings';

const HOME = { id: 'home', label: 'Home', ...POULSBO, createdAt: inMinutes(0) };

async function restartOffline() {
  const rawStorage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await renderApp({ rawStorage, isOnline: false });
}

test('a favourite survives a restart', async () => {
  await renderApp();
  await press('Star Seattle to Bainbridge');

  await restartOffline();

  expect(screen.getByText('Leave by 12:10 PM')).toBeOnTheScreen();
});

test('the schedule and its space samples survive a restart', async () => {
  await renderApp();

  await restartOffline();

  await openSailingDetail('Bainbridge to Seattle', '1:00');
  expect(screen.getByLabelText('Fill, 10, per 10 min.')).toBeOnTheScreen();
});

test.each(['{"state":{"entr', 'null', '{"state":{"entries":{"a":7}},"version":1}'])(
  'the corrupt cache %s keeps the favourites',
  async (text) => {
    const rawStorage = ['schedule', 'travel', 'trip', 'connection'].map((name) => [`dockward.${name}`, text]);

    await renderApp({ stored: FAVORITE_STATE, rawStorage });

    expect(screen.getByText('Leave by 12:10 PM')).toBeOnTheScreen();
  },
);

test('one corrupt place does not drop the others', async () => {
  await renderApp({ stored: { places: { places: [{ id: 7 }, HOME], startId: null } } });

  expect(usePlacesStore.getState().places).toEqual([HOME]);
});

test('one invalid setting does not reset the others', async () => {
  await renderApp({ stored: { settings: { bufferMin: 'ten', defaultMode: 'transit' } } });

  expect(useSettingsStore.getState()).toMatchObject({ bufferMin: 10, defaultMode: 'transit' });
});

test('a failed save is reported', async () => {
  await renderApp();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await press('Star Seattle to Bainbridge');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('a feed cache evicts its oldest entries', async () => {
  const store = createFeedStore('bounded', z.number(), 3);

  for (let day = 0; day < 100; day++)
    await store.fetchEntry({ key: `day${day}`, fetchData: async () => day }, stoppedClock(NOW));

  const { state } = JSON.parse(await AsyncStorage.getItem('dockward.bounded'));
  expect(Object.keys(state.entries)).toEqual(['day97', 'day98', 'day99']);
});

test('recovering from a render error keeps the favourites', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const unrenderableSailing = aSailing({ driveUpSpacesLeft: 5, samples: null });
  const { services } = await renderApp({ stored: FAVORITE_STATE, feeds: createSailingsFeed([unrenderableSailing]) });
  services.feeds.getSailings.mockImplementation(createSailingsFeed([]).getSailings);

  await press('Back to routes');

  expect(screen.getAllByLabelText('Unstar Seattle to Bainbridge')).toHaveLength(2);
  consoleError.mockRestore();
});
