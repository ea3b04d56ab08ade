import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A path inside the folder given to `npm run test:recordings`. */
export const recording = (...parts) => join(process.env.RECORDINGS_DIR, ...parts);

export const recordedJson = (...parts) => JSON.parse(readFileSync(recording(...parts), 'utf8'));
