import { coarsen, metresBetween, Point } from '@dockward/core';
import { z } from 'zod';

import { createPersistedStore } from './persisted';
import type { Permission } from '../services/location';

/** `origin` is updated only after the device moves further than this, in metres. */
export const ORIGIN_UPDATE_DISTANCE_M = 500;

interface LocationState {
  permission: Permission;
  /** The latest exact position while in the foreground. Never persisted or sent. */
  position: Point | null;
  /** The position used for predictions, rounded to 3 decimals. */
  origin: Point | null;
  /** True when the location service reported that no position is available. */
  isUnavailable: boolean;
}

export const useLocationStore = createPersistedStore<LocationState>(
  'location',
  'cache',
  { permission: 'undetermined', position: null, origin: null, isUnavailable: false },
  { permission: z.enum(['granted', 'denied', 'undetermined']), origin: Point.nullable() },
);

export function setLocationPermission(permission: Permission): void {
  useLocationStore.setState(permission === 'granted' ? { permission } : { permission, position: null, origin: null });
}

export function setPosition(position: Point | null): void {
  useLocationStore.setState(({ origin }) => {
    if (!position) return { position, origin: null, isUnavailable: true };
    const hasMoved = !origin || metresBetween(origin, position) > ORIGIN_UPDATE_DISTANCE_M;
    return { position, origin: hasMoved ? coarsen(position) : origin, isUnavailable: false };
  });
}

export function clearPosition(): void {
  useLocationStore.setState({ position: null });
}
