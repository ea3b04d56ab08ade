import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { GLYPH_FILES, TILE_ARCHIVE } from './chartAssets';
import { GLYPH_RANGE } from './constants';
import type { ChartAssetUrls } from '../services/chart';

/** The `file://` URI of a bundled asset. A release build reads it from the app package, with no network. */
async function getLocalUri(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri after downloadAsync().`);
  return localUri;
}

/** Copies the glyph files into one directory and returns its URI. A URL template cannot address hashed asset names. */
async function copyGlyphFiles(): Promise<string> {
  const directory = new Directory(Paths.cache, 'chart-glyphs/');
  directory.create({ idempotent: true });
  for (const [fontName, assetId] of Object.entries(GLYPH_FILES)) {
    const destination = new File(directory, `${fontName}-${GLYPH_RANGE.start}-${GLYPH_RANGE.end}.pbf`);
    await new File(await getLocalUri(assetId)).copy(destination, { overwrite: true });
  }
  return directory.uri;
}

/**
 * The URLs from which MapLibre Native reads the bundled chart. Do not store them: the paths change with app updates.
 *
 * The archive must be a `file://` URL. Android's `asset://` reader ignores byte ranges, which crashes PMTiles.
 */
export async function resolveAssetUrls(): Promise<ChartAssetUrls> {
  const [archiveUri, glyphDirectoryUri] = await Promise.all([getLocalUri(TILE_ARCHIVE), copyGlyphFiles()]);
  // Concatenated, because a path join would percent-encode the braces.
  return { tiles: `pmtiles://${archiveUri}`, glyphs: `${glyphDirectoryUri}{fontstack}-{range}.pbf` };
}
