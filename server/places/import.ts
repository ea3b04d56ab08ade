import { importPlaces } from './importer';
import { runCommand } from '../command';
import { openDatabase } from '../db/database';
import { parseInputFiles } from '../imports/arguments';
import { createProgressPrinter } from '../imports/progress';
import { setting } from '../settings';

const USAGE = `Usage: npm run import:places -- FILE…
Each FILE is from OpenAddresses (CSV or line-delimited GeoJSON) or GNIS, and may be a .gz or .zip.
The files together replace every place imported before.`;

await runCommand(async () => {
  const paths = await parseInputFiles(USAGE);
  const db = await openDatabase(setting('DATABASE_URL'));
  try {
    // eslint-disable-next-line no-restricted-syntax -- An entry point reads the real clock.
    await importPlaces(db, paths, new Date(), createProgressPrinter());
  } finally {
    await db.destroy();
  }
});
