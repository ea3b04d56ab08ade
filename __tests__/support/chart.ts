import { Map as MapView } from '@maplibre/maplibre-react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { flushUpdates } from './app';

beforeEach(() => {
  NativeModules.MLRNCameraModule.setStop.mockClear();
});

/** The mounted native views whose name matches `pattern`, for example /Layer/. */
export function getNativeViews(pattern) {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && type.startsWith('MLRN') && pattern.test(type),
  );
}

export function getNativeMap() {
  return getNativeViews(/MapView/).at(-1);
}

/** MapLibre mounts its native view on the first layout. */
export async function layOutChart() {
  const map = screen.UNSAFE_getAllByType(MapView.type).at(-1);
  fireEvent(map.children[0], 'layout');
  await flushUpdates();
}

export async function emitChartEvent(name, nativeEvent) {
  fireEvent(getNativeMap(), name, { nativeEvent });
  await flushUpdates();
}

export async function loadChart() {
  await layOutChart();
  await emitChartEvent('didFinishLoadingMap');
}

/** Simulates a drag that ends with `point` at the centre. */
export async function moveChart({ lat, lon }, zoom = 11) {
  await loadChart();
  await emitChartEvent('regionDidChange', { center: [lon, lat], zoom });
}

function getNativeSource(sourceId) {
  return getNativeViews(/GeoJSONSource/).findLast(({ props }) => props.id === sourceId);
}

export function getSourceFeatures(sourceId) {
  return JSON.parse(getNativeSource(sourceId).props.data).features;
}

/** Simulates a tap on a vessel. As on a phone, the event bubbles to the map unless a handler stops it. */
export async function pressVessel(vesselId) {
  const feature = getSourceFeatures('vessels').find(({ properties }) => properties.vesselId === vesselId);
  const event = {
    nativeEvent: { lngLat: feature.geometry.coordinates, features: [feature] },
    stopPropagation: jest.fn(),
  };
  fireEvent(getNativeSource('vessels'), 'press', event);
  if (event.stopPropagation.mock.calls.length === 0) fireEvent(getNativeMap(), 'press', event);
  await flushUpdates();
}

/** Every stop sent to the native camera, oldest first. */
export function getCameraStops() {
  return NativeModules.MLRNCameraModule.setStop.mock.calls.map(([, stop]) => stop);
}
