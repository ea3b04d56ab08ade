import type { Point } from '@dockward/core';
import * as Location from 'expo-location';

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface DevicePosition extends Point {
  /** Radius of uncertainty in metres, if the device reports one. */
  accuracyM?: number | null;
}

export interface LocationService {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Calls `listener` with the current position and each update, or null if none is available. Returns an unsubscribe function. */
  watchPosition(listener: (position: DevicePosition | null) => void): () => void;
}

const OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 50,
  // Android's settings dialog pauses the activity, which restarts the watch and would reopen the dialog in a loop.
  mayShowUserSettingsDialog: false,
};

export const deviceLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  watchPosition(listener) {
    let isSubscribed = true;
    let hasPosition = false;

    function handlePosition({ coords }: Location.LocationObject) {
      hasPosition = true;
      if (isSubscribed) listener({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy });
    }

    // The single request can fail after the watch has already delivered a position.
    function handleError() {
      if (isSubscribed && !hasPosition) listener(null);
    }

    Location.getCurrentPositionAsync(OPTIONS).then(handlePosition, handleError);
    const pendingSubscription = Location.watchPositionAsync(OPTIONS, handlePosition).catch(handleError);
    return () => {
      isSubscribed = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
