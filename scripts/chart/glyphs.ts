import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import { type FontName, GLYPH_RANGE } from '../../src/map/constants';

interface Fontnik {
  range(
    options: { font: Buffer; start: number; end: number },
    callback: (error: Error | null, glyphs: Buffer) => void,
  ): void;
}

const require = createRequire(import.meta.url);

const FONT_FILES: Record<FontName, string> = {
  'NotoSans-Regular': '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  'NotoSans-Bold': '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
  'NotoSerif-Italic': '@expo-google-fonts/noto-serif/400Regular_Italic/NotoSerif_400Regular_Italic.ttf',
};

/** Signed-distance-field glyphs for each font, keyed by output path. */
export async function buildGlyphFiles(): Promise<Record<string, Uint8Array>> {
  // An optional native dependency that ships no type declarations.
  const fontnik: Fontnik = require('fontnik');
  const renderRange = promisify(fontnik.range);

  const files: Record<string, Uint8Array> = {};
  for (const [fontName, modulePath] of Object.entries(FONT_FILES)) {
    const font = await readFile(require.resolve(modulePath));
    files[`glyphs/${fontName}-${GLYPH_RANGE.start}-${GLYPH_RANGE.end}.pbf`] = await renderRange({
      font,
      ...GLYPH_RANGE,
    });
  }
  return files;
}
