import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { encodeOsmPbf } from './osmPbf';
import { createSampleRoads, createStreetGrid } from './sampleRoads';
import { importRoads } from '../../../server/drive/importRoads';
import { ignoreProgress } from '../../../server/imports/progress';

/** Imports the sample roads and a street grid of about 131 × `blocksPerInterchange`² junctions into `dataDir`. */
export async function seedRoads(dataDir: string, blocksPerInterchange: number): Promise<void> {
  const inputPath = join(dataDir, 'sample.osm.pbf');
  await writeFile(inputPath, encodeOsmPbf([...createSampleRoads(), ...createStreetGrid(blocksPerInterchange)]));
  await importRoads(dataDir, [inputPath], ignoreProgress);
}
