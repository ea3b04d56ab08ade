import { useEffect } from 'react';

import { useIsForeground } from '../hooks/useIsForeground';
import { useServices } from '../services/services';
import { setOnline } from '../store/connection';
import { clearPosition, setLocationPermission, setPosition, useLocationStore } from '../store/location';

/** Writes connectivity and, while the app is in the foreground, the device position into the stores. */
export function useDeviceSubscriptions(): void {
  const { clock, location, watchNetwork } = useServices();
  const isForeground = useIsForeground();
  const hasPermission = useLocationStore(({ permission }) => permission === 'granted');

  useEffect(() => watchNetwork(setOnline), [watchNetwork]);

  // The permission can change in system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) void location.getPermission().then(setLocationPermission);
  }, [isForeground, location]);

  useEffect(() => {
    if (!isForeground || !hasPermission) return undefined;
    const unsubscribe = location.watchPosition((position) => setPosition(position, clock.now()));
    return () => {
      unsubscribe();
      clearPosition(clock.now());
    };
  }, [isForeground, hasPermission, location, clock]);
}
