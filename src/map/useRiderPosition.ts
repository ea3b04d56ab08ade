import type { Point } from '@dockward/core';

import { isOnChart } from './geometry';
import { useLocationStore } from '../store/location';

/** The rider's position, or null when it is unknown or outside the chart. */
export function useRiderPosition(): Point | null {
  return useLocationStore(({ position }) => (position && isOnChart(position) ? position : null));
}
