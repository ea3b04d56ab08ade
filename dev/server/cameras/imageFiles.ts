import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const IMAGE_DIRECTORY = join(dirname(fileURLToPath(import.meta.url)), 'images');

export const SCENE_KINDS = ['holding', 'approach'] as const;
export const VIEW_COUNT = 3;
export const FRAME_COUNT = 3;

export interface Scene {
  kind: (typeof SCENE_KINDS)[number];
  /** Selects the camera angle and the scenery. */
  viewIndex: number;
  /** Later frames of a view have longer queues. */
  frameIndex: number;
}

export function getImagePath({ kind, viewIndex, frameIndex }: Scene): string {
  return join(IMAGE_DIRECTORY, `${kind}-${viewIndex}-${frameIndex}.jpg`);
}
