import { useDeferredValue } from 'react';

/**
 * True during the caller's first render only. A screen starts to slide in once that render is committed, so content
 * that the rider does not read first can wait for the next one.
 */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
