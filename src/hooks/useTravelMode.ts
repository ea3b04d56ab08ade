import type { TravelMode } from '@dockward/core';

import { useSettingsStore } from '../store/settings';
import { useTripStore } from '../store/trip';

export function useTravelMode(): TravelMode {
  const defaultMode = useSettingsStore((state) => state.defaultMode);
  return useTripStore((state) => state.mode) ?? defaultMode;
}
