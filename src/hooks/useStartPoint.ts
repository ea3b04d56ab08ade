import { coarsen, type Place, type Point } from '@dockward/core';
import { useMemo } from 'react';

import { useLocationStore } from '../store/location';
import { usePlacesStore } from '../store/places';

export interface StartPoint {
  /** Rounded to 3 decimals, so it can be sent to the server. */
  origin: Point;
  /** Null when `origin` is the device position. */
  place: Place | null;
  /** Set while `origin` is a stored device position that no new position has confirmed. */
  lastConfirmedAt?: Date;
}

/** In priority order: the selected place, the device position, the first saved place. */
export function useStartPoint(): StartPoint | null {
  const deviceOrigin = useLocationStore((state) => state.origin);
  const confirmedAtMs = useLocationStore((state) => (state.position ? null : state.originConfirmedAt));
  const isLocating = useIsLocating();
  const place = usePlacesStore(({ places, startId }) => {
    const fallbackPlace = deviceOrigin || isLocating ? undefined : places[0];
    return places.find(({ id }) => id === startId) ?? fallbackPlace;
  });
  return useMemo(() => {
    if (place) return { origin: coarsen(place), place };
    const lastConfirmedAt = confirmedAtMs === null ? undefined : new Date(confirmedAtMs);
    return deviceOrigin && { origin: deviceOrigin, place: null, lastConfirmedAt };
  }, [place, deviceOrigin, confirmedAtMs]);
}

/** True when location permission is granted and the first position is pending. */
export function useIsLocating(): boolean {
  return useLocationStore(
    ({ permission, origin, isUnavailable }) => permission === 'granted' && !origin && !isUnavailable,
  );
}

/** True when the start point should be the device position, and the location service found none. */
export function useIsLocationUnavailable(): boolean {
  const isUnavailable = useLocationStore((state) => state.permission === 'granted' && state.isUnavailable);
  const hasSelectedPlace = usePlacesStore(({ places, startId }) => places.some(({ id }) => id === startId));
  return isUnavailable && !hasSelectedPlace;
}
