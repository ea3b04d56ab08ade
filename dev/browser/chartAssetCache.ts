import { Asset } from 'expo-asset';
import * as maplibre from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import { GLYPH_FILES, HULL_IMAGES, TILE_ARCHIVE } from '../../src/map/chartAssets';
import { GLYPH_RANGE } from '../../src/map/constants';
import type { ChartAssetUrls } from '../../src/services/chart';

/** metro.config.js copies the worker here. */
const WORKER_URL = '/maplibre-gl-worker.mjs';
const ARCHIVE_NAME = 'chart';

export interface ChartAssets {
  urls: ChartAssetUrls;
  images: { name: string; bitmap: ImageBitmap }[];
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url, { priority: 'low' });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  return response.blob();
}

function fetchAssets(assetIds: Record<string, number>): Promise<{ name: string; blob: Blob }[]> {
  return Promise.all(
    Object.entries(assetIds).map(async ([name, assetId]) => ({
      name,
      blob: await fetchBlob(Asset.fromModule(assetId).uri),
    })),
  );
}

/** Loads every chart file into memory and registers it with maplibre-gl. */
async function loadChartAssets(): Promise<ChartAssets> {
  const [worker, archive, fonts, hulls] = await Promise.all([
    fetchBlob(WORKER_URL),
    fetchBlob(Asset.fromModule(TILE_ARCHIVE).uri),
    fetchAssets(GLYPH_FILES),
    fetchAssets(HULL_IMAGES),
  ]);
  maplibre.setWorkerUrl(URL.createObjectURL(worker));

  const tileProtocol = new Protocol();
  tileProtocol.add(new PMTiles(new FileSource(new File([archive], ARCHIVE_NAME))));
  maplibre.addProtocol('pmtiles', tileProtocol.tile);

  maplibre.addProtocol('glyphs', async ({ url }) => {
    const font = fonts.find(({ name }) => url === `glyphs://${name}/${GLYPH_RANGE.start}-${GLYPH_RANGE.end}`);
    if (!font) throw new Error(`No bundled glyph file matches ${url}.`);
    return { data: await font.blob.arrayBuffer() };
  });

  return {
    urls: { tiles: `pmtiles://${ARCHIVE_NAME}`, glyphs: 'glyphs://{fontstack}/{range}' },
    images: await Promise.all(hulls.map(async ({ name, blob }) => ({ name, bitmap: await createImageBitmap(blob) }))),
  };
}

// Loaded with the page, so that the chart opens offline as it does on a phone. A failure is retried on use.
const preloadedAssets = loadChartAssets().catch(() => undefined);

export async function getChartAssets(): Promise<ChartAssets> {
  return (await preloadedAssets) ?? loadChartAssets();
}
