import { type Point, Prediction, TransitOption, type TravelMode } from '@dockward/core';
import { z } from 'zod';

import { createPersistedStore } from './persisted';
import { setBoundedEntry } from '../lib/boundedRecord';

const MAX_ENTRIES = 40;

interface TripState {
  /** The mode selected since launch, or null to use the default from settings. */
  mode: TravelMode | null;
  /** Selected transit options, keyed by `getConnectionKey`. */
  connections: Record<string, TransitOption>;
  /** The last prediction shown for each sailing, keyed by `getPredictionKey`. */
  predictions: Record<string, Prediction>;
}

export const useTripStore = createPersistedStore<TripState>(
  'trip',
  'cache',
  { mode: null, connections: {}, predictions: {} },
  { connections: z.record(z.string(), TransitOption), predictions: z.record(z.string(), Prediction) },
);

export function getConnectionKey(sailingId: string, { lat, lon }: Point): string {
  return `${sailingId}|${lat},${lon}`;
}

export function getPredictionKey(sailingId: string, mode: TravelMode): string {
  return `${sailingId}|${mode}`;
}

export function setTravelMode(mode: TravelMode | null): void {
  useTripStore.setState({ mode });
}

export function selectConnection(sailingId: string, origin: Point, option: TransitOption): void {
  const key = getConnectionKey(sailingId, origin);
  useTripStore.setState(({ connections }) => ({ connections: setBoundedEntry(connections, key, option, MAX_ENTRIES) }));
}

export function savePrediction(prediction: Prediction): void {
  const key = getPredictionKey(prediction.sailingId, prediction.mode);
  useTripStore.setState(({ predictions }) => ({
    predictions: setBoundedEntry(predictions, key, prediction, MAX_ENTRIES),
  }));
}
