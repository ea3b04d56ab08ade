import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { HULL_IMAGES } from '../../../src/map/chartAssets';
import { FONTS } from '../../../src/map/constants';
import { useSettingsStore } from '../../../src/store/settings';
import { flushUpdates, openTab, press, renderApp } from '../../support/app';
import {
  emitChartEvent,
  getCameraStops,
  getNativeMap,
  getNativeViews,
  layOutChart,
  moveChart,
} from '../../support/chart';

const FAILURE_TITLE = 'The chart could not be opened';

async function mountChart(options) {
  await renderApp(options);
  await openTab('Map');
  await layOutChart();
}

const getStyle = () => JSON.parse(getNativeMap().props.mapStyle);

test('mounts the native map view of the platform', async () => {
  await mountChart();

  expect(getNativeMap().type).toBe(Platform.select({ ios: 'MLRNMapView', android: 'MLRNAndroidTextureMapView' }));
});

test('reads the tile archive from a local file', async () => {
  await mountChart();

  const { url } = getStyle().sources.chart;

  expect(url).toMatch(/^pmtiles:\/\/file:\/\/\//);
  expect(await new File(url.replace('pmtiles://', '')).text()).toContain('assets/chart/chart.pmtiles');
});

test('the glyphs template resolves to a local copy of each font', async () => {
  await mountChart();

  for (const fontName of Object.values(FONTS)) {
    const uri = getStyle().glyphs.replace('{fontstack}', fontName).replace('{range}', '0-255');
    expect(await new File(uri).text()).toContain(`assets/chart/glyphs/${fontName}-0-255.pbf`);
  }
});

test('registers every hull image', async () => {
  await mountChart();

  expect(Object.keys(getNativeViews(/Images/)[0].props.images)).toEqual(Object.keys(HULL_IMAGES));
});

test('limits the camera to the bundled tiles', async () => {
  await mountChart();

  expect(getNativeViews(/Camera/)[0].props).toMatchObject({
    maxBounds: [-123.6, 46.95, -121.95, 48.95],
    minZoom: 7,
    maxZoom: 14,
  });
});

test('uses the night palette in the dark theme', async () => {
  await mountChart({ stored: { settings: { theme: 'dark' } } });

  expect(getStyle().layers[0].paint['background-color']).toBe('#06111c');
});

test('a theme change restores the last camera position', async () => {
  await mountChart();
  await moveChart({ lat: 47.8, lon: -122.4 }, 12);
  await press('Zoom in');

  act(() => void useSettingsStore.setState({ theme: 'dark' }));
  await flushUpdates();
  await layOutChart();

  expect(getNativeViews(/Camera/)[0].props.initialViewState).toEqual({ center: [-122.4, 47.8], zoom: 13 });
});

test('shows the attribution and the navigation warning', async () => {
  await mountChart();

  expect(screen.getByText('© OpenStreetMap contributors · GeoNames · GSHHG · Not for navigation')).toBeOnTheScreen();
});

test('defers a camera move until the map has loaded', async () => {
  await mountChart({ position: { lat: 47.7, lon: -122.6 } });
  await press('Show my position');
  expect(getCameraStops()).toEqual([]);

  await emitChartEvent('didFinishLoadingMap');

  expect(getCameraStops()).toMatchObject([{ center: [-122.6, 47.7] }]);
});

test('repeated zoom presses accumulate up to the maximum zoom', async () => {
  await mountChart();
  await moveChart({ lat: 47.6, lon: -122.4 }, 12.5);

  await press('Zoom in');
  await press('Zoom in');

  expect(getCameraStops().slice(-2)).toMatchObject([{ zoom: 13.5 }, { zoom: 14 }]);
});

test('shows an error when the glyph files cannot be copied', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));
  await renderApp();

  await openTab('Map');

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('Retry remounts a map that failed to load', async () => {
  await mountChart();
  await emitChartEvent('didFailLoadingMap');
  expect(getNativeMap()).toBeUndefined();

  await press('Retry');
  await layOutChart();

  expect(getNativeMap()).toBeDefined();
});
