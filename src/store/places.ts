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
