import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useIsForeground } from './useIsForeground';

const TICK_INTERVAL_MS = 1_000;

/**
 * Calls `onTick` after the render and then every second, while the screen is focused and the app in the foreground.
 * A change of focus causes no re-render. `onTick` must be memoized: a new reference restarts the timer.
 */
export function useScreenTick(onTick: (isFirstTick: boolean) => void): void {
  const isForeground = useIsForeground();
  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      const firstTimer = setTimeout(() => onTick(true), 0);
      const repeatTimer = setInterval(() => onTick(false), TICK_INTERVAL_MS);
      return () => {
        clearTimeout(firstTimer);
        clearInterval(repeatTimer);
      };
    }, [isForeground, onTick]),
  );
}
