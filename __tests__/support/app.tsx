import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createApp } from '../../App';
import { createFixtureFeeds } from '../../dev/fixtures/feeds';
import { POULSBO } from '../../dev/fixtures/places';
import { NOW } from '../../dev/fixtures/rows';
import { createStorageEntries } from '../../dev/fixtures/storage';
import { stoppedClock } from '../../dev/stoppedClock';
import { createPhoneServices } from '../../src/shell/phoneServices';
import { useLocationStore } from '../../src/store/location';
import { resetStores } from '../../src/store/persisted';
import { showToast } from '../../src/store/toast';
import { setTravelMode } from '../../src/store/trip';

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => Promise.reject(new TypeError('Network access is disabled in component tests')));
});

/** Flushes pending promises, effects and one screen tick. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function openTab(title) {
  fireEvent.press(screen.getAllByText(title).at(-1));
  await flushUpdates();
}

/**
 * Renders the whole app on the fixture feeds and a stopped clock.
 * `position: null` denies location. `stored` maps store names to persisted state. `feeds` and `services` are overrides.
 */
export async function renderApp({
  stored = {},
  rawStorage = [],
  isFirstRun = false,
  position = POULSBO,
  isOnline = true,
  now = NOW,
  feeds = {},
  services = {},
} = {}) {
  resetStores('cache', 'userData');
  useLocationStore.setState(useLocationStore.getInitialState());
  setTravelMode(null);
  showToast(null);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([...createStorageEntries(stored, isFirstRun), ...rawStorage]);

  const clock = stoppedClock(now);
  const listeners = {};
  const finalPermission = position ? 'granted' : 'denied';
  const feedMethods = Object.entries({ ...createFixtureFeeds(), ...feeds });
  const appServices = {
    ...createPhoneServices('http://127.0.0.1', clock),
    feeds: Object.fromEntries(feedMethods.map(([name, method]) => [name, jest.fn(method)])),
    watchNetwork(listener) {
      listeners.network = listener;
      listener(isOnline);
      return jest.fn();
    },
    location: {
      getPermission: async () => (isFirstRun ? 'undetermined' : finalPermission),
      requestPermission: jest.fn(async () => finalPermission),
      watchPosition(listener) {
        listeners.position = listener;
        listener(position);
        return jest.fn();
      },
    },
    openSystemSettings: jest.fn(),
    shareText: jest.fn(async () => undefined),
    ...services,
  };

  const App = createApp(appServices);
  render(<App />);
  await flushUpdates();
  await flushUpdates();

  async function applyChange(change) {
    act(() => void change());
    await flushUpdates();
  }
  return {
    services: appServices,
    clock,
    advanceTime: (minutes) => applyChange(() => clock.advance(minutes)),
    setOnline: (value) => applyChange(() => listeners.network(value)),
    setPosition: (point) => applyChange(() => listeners.position(point)),
  };
}
