import { join } from 'node:path';

import { TERMINALS } from '@dockward/core';

import { findCoveredTerminals } from './roadNetwork';
import { UsageError } from '../command';
import { buildTileArchive } from './valhalla/buildTiles';
import { openRouter } from './valhalla/openRouter';
import { publishVersion } from '../imports/dataset';
import type { ProgressReporter } from '../imports/progress';

export function getRoadsDirectory(dataDir: string): string {
  return join(dataDir, 'roads');
}

/** Replaces the roads in `dataDir` with those of the OpenStreetMap PBF files at the absolute `inputPaths`. */
export async function importRoads(
  dataDir: string,
  inputPaths: string[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const coveredTerminals = await publishVersion(getRoadsDirectory(dataDir), async (outputDirectory) => {
    await buildTileArchive(inputPaths, outputDirectory, reportProgress);
    const terminals = await findCoveredTerminals(await openRouter(outputDirectory));
    if (terminals.length === 0) {
      throw new UsageError(`${inputPaths.join(', ')}: no road reaches a terminal. Use an extract of Washington State.`);
    }
    return terminals;
  });

  reportProgress(`Imported roads that reach ${coveredTerminals.length} of ${TERMINALS.length} terminals`);
  const missingNames = TERMINALS.filter((terminal) => !coveredTerminals.includes(terminal)).map(({ name }) => name);
  if (missingNames.length > 0) reportProgress(`No drive times to: ${missingNames.join(', ')}`);
}
