import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { buildGlyphFiles } from './glyphs';
import { buildHullFiles } from './hulls';
import { CHART_DIRECTORY } from './layers';
import { buildTileArchive } from './tiles';
import { buildTracksFile } from './tracks';

const outputFiles = {
  'chart.pmtiles': await buildTileArchive(),
  'tracks.json': await buildTracksFile(),
  ...(await buildGlyphFiles()),
  ...buildHullFiles(),
};

for (const [relativePath, contents] of Object.entries(outputFiles)) {
  const outputPath = join(CHART_DIRECTORY, relativePath);
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFile(outputPath, contents);
  console.log(`${relativePath.padEnd(40)}${(contents.length / 1000).toFixed(0).padStart(6)} kB`);
}
