import type { Point } from '@dockward/core';
import * as Location from 'expo-location';

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Calls `listener` with the current position and each update, or null if none is available. Returns an unsubscribe function. */
  watchPosition(listener: (position: Point | null) => void): () => void;
}

const OPTIONS = { accuracy: Location.Accuracy.Balanced, distanceInterval: 50 };

export const deviceLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  watchPosition(listener) {
    const handlePosition = ({ coords }: Location.LocationObject) =>
      listener({ lat: coords.latitude, lon: coords.longitude });
    const handleError = () => listener(null);
    Location.getCurrentPositionAsync(OPTIONS).then(handlePosition, handleError);
    const pendingSubscription = Location.watchPositionAsync(OPTIONS, handlePosition).catch(handleError);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
