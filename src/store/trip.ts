import { metresBetween, Point, Prediction, TransitOption, type TravelMode } from '@dockward/core';
import { z } from 'zod';

import { ORIGIN_UPDATE_DISTANCE_M } from './location';
import { createPersistedStore } from './persisted';
import { setBoundedEntry } from '../lib/boundedRecord';

const MAX_ENTRIES = 40;

const SelectedConnection = z.object({ origin: Point, option: TransitOption });
type SelectedConnections = Record<string, z.infer<typeof SelectedConnection>>;

interface TripState {
  /** The mode selected since launch in this service day, or null to use the default from settings. */
  mode: TravelMode | null;
  /** Selected transit options and the origin of each, keyed by sailing id. */
  connections: SelectedConnections;
  /** The last prediction shown for each sailing, keyed by `getPredictionKey`. */
  predictions: Record<string, Prediction>;
}

export const useTripStore = createPersistedStore<TripState>(
  'trip',
  'cache',
  { mode: null, connections: {}, predictions: {} },
  { connections: z.record(z.string(), SelectedConnection), predictions: z.record(z.string(), Prediction) },
);

/** The option selected for `sailingId`, if it was selected within `ORIGIN_UPDATE_DISTANCE_M` of `origin`. */
export function findConnection(
  connections: SelectedConnections,
  sailingId: string,
  origin: Point,
): TransitOption | undefined {
  const selected = connections[sailingId];
  return selected && metresBetween(selected.origin, origin) <= ORIGIN_UPDATE_DISTANCE_M ? selected.option : undefined;
}

export function getPredictionKey(sailingId: string, mode: TravelMode): string {
  return `${sailingId}|${mode}`;
}

export function setTravelMode(mode: TravelMode | null): void {
  useTripStore.setState({ mode });
}

export function selectConnection(sailingId: string, origin: Point, option: TransitOption): void {
  useTripStore.setState(({ connections }) => ({
    connections: setBoundedEntry(connections, sailingId, { origin, option }, MAX_ENTRIES),
  }));
}

export function savePrediction(prediction: Prediction): void {
  const key = getPredictionKey(prediction.sailingId, prediction.mode);
  useTripStore.setState(({ predictions }) => ({
    predictions: setBoundedEntry(predictions, key, prediction, MAX_ENTRIES),
  }));
}
