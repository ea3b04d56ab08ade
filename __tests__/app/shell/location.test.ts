import * as Location from 'expo-location';

import { deviceLocation } from '../../../src/services/location';

jest.mock('expo-location', () => ({ Accuracy: {}, getCurrentPositionAsync: jest.fn(), watchPositionAsync: jest.fn() }));

const LOCATION = { coords: { latitude: 47.7, longitude: -122.6, accuracy: 20 } };

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

beforeEach(() => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
});

test('a failed request reports null', async () => {
  const listener = jest.fn();

  deviceLocation.watchPosition(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[null]]);
});

test('a failed request does not replace a position from the watch', async () => {
  const listener = jest.fn();

  deviceLocation.watchPosition(listener);
  Location.watchPositionAsync.mock.lastCall[1](LOCATION);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[{ lat: 47.7, lon: -122.6, accuracyM: 20 }]]);
});

test('nothing is reported after unsubscribing', async () => {
  const listener = jest.fn();
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION);

  const unsubscribe = deviceLocation.watchPosition(listener);
  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test("Android's location settings dialog is disabled", () => {
  deviceLocation.watchPosition(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({ mayShowUserSettingsDialog: false });
});
