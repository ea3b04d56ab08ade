import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { FileSource, PMTiles } from 'pmtiles';

import { CHART_PALETTES } from '../../../src/map/chartPalettes';
import { CHART_BOUNDS } from '../../../src/map/constants';
import { buildChartStyle } from '../../../src/map/style';

const CHART_DIRECTORY = 'assets/chart';
const GZIP_COMPRESSION = 2;

const readAsset = (path) => readFileSync(join(CHART_DIRECTORY, path));
const archive = new PMTiles(new FileSource(new Blob([readAsset('chart.pmtiles')])));

test('the bundled files total less than 3 MB', () => {
  const paths = readdirSync(CHART_DIRECTORY, { recursive: true }).filter((path) =>
    /\.(pmtiles|pbf|png|json)$/.test(path),
  );

  expect(paths.reduce((total, path) => total + statSync(join(CHART_DIRECTORY, path)).size, 0)).toBeLessThan(3_000_000);
});

test('the archive header declares the chart bounds and zoom levels', async () => {
  const [minLon, minLat, maxLon, maxLat] = CHART_BOUNDS;

  expect(await archive.getHeader()).toMatchObject({ minLon, minLat, maxLon, maxLat, minZoom: 6, maxZoom: 12 });
});

test('the archive uses gzip, which MapLibre Native can decompress', async () => {
  expect(await archive.getHeader()).toMatchObject({
    internalCompression: GZIP_COMPRESSION,
    tileCompression: GZIP_COMPRESSION,
  });
});

test('the archive metadata has no scheme key, which MapLibre Native rejects', async () => {
  expect(await archive.getMetadata()).not.toHaveProperty('scheme');
});

test('the archive has exactly the layers that the style draws', async () => {
  const { layers } = buildChartStyle({}, CHART_PALETTES.light, 1);
  const metadata = await archive.getMetadata();

  expect(new Set(metadata.vector_layers.map(({ id }) => id))).toEqual(
    new Set(layers.flatMap((layer) => layer['source-layer'] ?? [])),
  );
});

test.each(['names', 'terminals', 'graticule'])('labels in the %s layer use only bundled glyphs', (layerName) => {
  expect(readAsset(`layers/${layerName}.geojson`).toString()).not.toMatch(/[\u0100-\uffff]|\\u(?!00)/);
});
