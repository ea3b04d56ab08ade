// Regenerates ./images: npx tsx dev/server/cameras/buildImages.ts
// The files are committed because every test server reads them, and rendering would slow each start.
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import jpeg from 'jpeg-js';

import { drawScene } from './drawScene';
import { FRAME_COUNT, getImagePath, SCENE_KINDS, VIEW_COUNT } from './imageFiles';

const JPEG_QUALITY = 60;

for (const kind of SCENE_KINDS) {
  for (let viewIndex = 0; viewIndex < VIEW_COUNT; viewIndex++) {
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
      const scene = { kind, viewIndex, frameIndex };
      const { pixels, width, height } = new Resvg(drawScene(scene), { font: { loadSystemFonts: false } }).render();
      writeFileSync(getImagePath(scene), jpeg.encode({ data: pixels, width, height }, JPEG_QUALITY).data);
    }
  }
}
