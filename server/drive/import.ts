import { importRoads } from './importRoads';
import { runCommand } from '../command';
import { parseInputFiles } from '../imports/arguments';
import { createProgressPrinter } from '../imports/progress';
import { setting } from '../settings';

const USAGE = 'Usage: npm run import:roads -- FILE…\nEach FILE is an OpenStreetMap extract in PBF format.';

await runCommand(async () => {
  await importRoads(setting('DATA_DIR'), await parseInputFiles(USAGE), createProgressPrinter());
});
