import { Asset } from 'expo-asset';
import * as maplibre from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';

import { GLYPH_FILES, HULL_IMAGES, TILE_ARCHIVE } from '../../src/map/chartAssets';
import { GLYPH_RANGE } from '../../src/map/constants';
import type { ChartAssetUrls } from '../../src/services/chart';

const ARCHIVE_NAME = 'chart';

const GLYPH_FILES_BY_URL = new Map(
  Object.entries(GLYPH_FILES).map(([fontName, assetId]) => [
    `glyphs://${fontName}/${GLYPH_RANGE.start}-${GLYPH_RANGE.end}`,
    assetId,
  ]),
);

export interface ChartAssets {
  urls: ChartAssetUrls;
  images: { name: string; bitmap: ImageBitmap }[];
}

async function fetchAsset(assetId: number): Promise<Blob> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}.`);
  return response.blob();
}

const tileProtocol = new Protocol();

maplibre.setWorkerUrl('/maplibre-gl-worker.mjs');
maplibre.addProtocol('pmtiles', tileProtocol.tile);
maplibre.addProtocol('glyphs', async ({ url }) => {
  const assetId = GLYPH_FILES_BY_URL.get(url);
  if (assetId === undefined) throw new Error(`No bundled glyph file matches ${url}.`);
  return { data: await (await fetchAsset(assetId)).arrayBuffer() };
});

/** Loads the hull images and the whole tile archive into memory, so the server needs no Range support. */
export async function loadChartAssets(): Promise<ChartAssets> {
  const archive = new File([await fetchAsset(TILE_ARCHIVE)], ARCHIVE_NAME);
  tileProtocol.add(new PMTiles(new FileSource(archive)));
  const images = await Promise.all(
    Object.entries(HULL_IMAGES).map(async ([name, assetId]) => ({
      name,
      bitmap: await createImageBitmap(await fetchAsset(assetId)),
    })),
  );
  return { urls: { tiles: `pmtiles://${ARCHIVE_NAME}`, glyphs: 'glyphs://{fontstack}/{range}' }, images };
}
