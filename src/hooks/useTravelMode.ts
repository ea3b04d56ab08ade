import type { TravelMode } from '@dockward/core';
import { useEffect } from 'react';

import { useServices } from '../services/services';
import { getServiceDate } from '../store/schedule';
import { useSettingsStore } from '../store/settings';
import { setTravelMode, useTripStore } from '../store/trip';

const EXPIRY_CHECK_INTERVAL_MS = 1_000;

export function useTravelMode(): TravelMode {
  const defaultMode = useSettingsStore((state) => state.defaultMode);
  return useTripStore((state) => state.mode) ?? defaultMode;
}

/** Restores the default mode when the service day changes. */
export function useTravelModeExpiry(): void {
  const { clock } = useServices();
  useEffect(() => {
    let previousDate = getServiceDate(clock.now());
    const timer = setInterval(() => {
      const currentDate = getServiceDate(clock.now());
      if (currentDate !== previousDate) setTravelMode(null);
      previousDate = currentDate;
    }, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
}
