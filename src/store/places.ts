import { Place } from '@dockward/core';
import { z } from 'zod';

import { createLenientArraySchema, createPersistedStore } from './persisted';

interface PlacesState {
  places: Place[];
  /** Id of the place selected as the start point, or null for the device position. */
  startId: string | null;
}

export const usePlacesStore = createPersistedStore<PlacesState>(
  'places',
  'userData',
  { places: [], startId: null },
  { places: createLenientArraySchema(Place), startId: z.string().nullable() },
);

export function addPlace(place: Place, asStart: boolean): void {
  usePlacesStore.setState(({ places, startId }) => ({
    places: [...places, place],
    startId: asStart ? place.id : startId,
  }));
}

export function renamePlace(id: string, label: string): void {
  usePlacesStore.setState(({ places }) => ({
    places: places.map((place) => (place.id === id ? { ...place, label } : place)),
  }));
}

/** Reminders hold their own copy of the position, so none is affected. */
export function deletePlace(id: string): void {
  usePlacesStore.setState(({ places, startId }) => ({
    places: places.filter((place) => place.id !== id),
    startId: startId === id ? null : startId,
  }));
}

export function selectStartPoint(startId: string | null): void {
  usePlacesStore.setState({ startId });
}
