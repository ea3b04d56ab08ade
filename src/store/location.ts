import { coarsen, metresBetween, Point } from '@dockward/core';
import { z } from 'zod';

import { createPersistedStore } from './persisted';
import type { DevicePosition, Permission } from '../services/location';

/** `origin` is updated only after the device moves further than this, in metres. */
export const ORIGIN_UPDATE_DISTANCE_M = 500;

const MAX_PRECISE_RADIUS_M = 1_000;

interface LocationState {
  permission: Permission;
  /** The latest exact position while in the foreground. Never persisted or sent. */
  position: Point | null;
  /** The position used for predictions, rounded to 3 decimals. */
  origin: Point | null;
  /** When the device was last known to be at `origin`, in epoch milliseconds. */
  originConfirmedAt: number;
  /** True when the user shares only an approximate location, or the signal is poor. */
  isApproximate: boolean;
  /** True when the location service reported that no position is available. */
  isUnavailable: boolean;
}

export const useLocationStore = createPersistedStore<LocationState>(
  'location',
  'cache',
  {
    permission: 'undetermined',
    position: null,
    origin: null,
    originConfirmedAt: 0,
    isApproximate: false,
    isUnavailable: false,
  },
  {
    permission: z.enum(['granted', 'denied', 'undetermined']),
    origin: Point.nullable(),
    originConfirmedAt: z.number(),
  },
);

export function setLocationPermission(permission: Permission): void {
  useLocationStore.setState(permission === 'granted' ? { permission } : { permission, position: null, origin: null });
}

/** A null `position` is a failed fix. It keeps `origin`, which then ages from `originConfirmedAt`. */
export function setPosition(position: DevicePosition | null, now: Date): void {
  if (!position) {
    clearPosition(now);
    useLocationStore.setState({ isUnavailable: true, isApproximate: false });
    return;
  }
  useLocationStore.setState(({ origin }) => {
    const hasMoved = !origin || metresBetween(origin, position) > ORIGIN_UPDATE_DISTANCE_M;
    return {
      position,
      origin: hasMoved ? coarsen(position) : origin,
      originConfirmedAt: now.getTime(),
      isApproximate: (position.accuracyM ?? 0) > MAX_PRECISE_RADIUS_M,
      isUnavailable: false,
    };
  });
}

export function clearPosition(now: Date): void {
  if (useLocationStore.getState().position)
    useLocationStore.setState({ position: null, originConfirmedAt: now.getTime() });
}
