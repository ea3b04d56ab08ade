import { useCallback, useState } from 'react';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 50 };

/** Tracks the indexes of the list items that are on screen. Spread `viewabilityProps` on the `FlashList`. */
export function useVisibleIndexes() {
  const [visibleIndexes, setVisibleIndexes] = useState<ReadonlySet<number | null>>(new Set());
  const onViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: { index: number | null }[] }) => {
    setVisibleIndexes(new Set(viewableItems.map(({ index }) => index)));
  }, []);
  return { visibleIndexes, viewabilityProps: { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged } };
}
