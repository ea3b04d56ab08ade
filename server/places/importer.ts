import { openSourceFile } from './sourceFiles';
import { parseSourceRow } from './sourceRecords';
import { type ImportedEntry, replaceEntries } from './storage';
import { createStreetCollector } from './streets';
import { UsageError } from '../command';
import type { Database } from '../db/database';
import { ignoreProgress, type ProgressReporter } from '../imports/progress';

const ROWS_PER_PROGRESS_REPORT = 250_000;

const formatCount = (count: number) => count.toLocaleString('en-US');

async function readEntries(paths: string[], reportProgress: ProgressReporter): Promise<ImportedEntry[]> {
  const streetCollector = createStreetCollector();
  const namedEntries: ImportedEntry[] = [];

  async function collectFile(path: string): Promise<void> {
    let rowCount = 0;
    let skippedCount = 0;
    for (const { fileName, rows } of await openSourceFile(path)) {
      for await (const row of rows) {
        const record = parseSourceRow(row, fileName);
        if (!record) skippedCount += 1;
        else if (record.kind === 'address') streetCollector.addAddress(record);
        else namedEntries.push({ ...record, addresses: [] });
        rowCount += 1;
        if (rowCount % ROWS_PER_PROGRESS_REPORT === 0) reportProgress(`${formatCount(rowCount)} rows`);
      }
    }
    if (skippedCount === rowCount) {
      throw new UsageError(
        `${path}: no row has a position in the region together with a number and street, an address or a name.`,
      );
    }
    const skippedNote = `; skipped ${formatCount(skippedCount)} incomplete, historical or outside the region`;
    reportProgress(`Read ${formatCount(rowCount)} rows${skippedCount > 0 ? skippedNote : ''}`);
  }

  for (const path of paths) {
    reportProgress(`Reading ${path}`);
    await collectFile(path).catch((error: NodeJS.ErrnoException) => {
      // The file system, zlib and fflate all set `code`.
      throw error.code === undefined ? error : new UsageError(`${path}: cannot be read (${error.message}).`);
    });
  }
  return [...streetCollector.buildEntries(), ...namedEntries];
}

/** Replaces all imported places with those in the files at `paths`. Every file is validated before any write. */
export async function importPlaces(
  db: Database,
  paths: string[],
  now: Date,
  reportProgress = ignoreProgress,
): Promise<void> {
  const entries = await readEntries(paths, reportProgress);
  reportProgress('Storing in PostgreSQL');
  await replaceEntries(db, entries, now, reportProgress);

  const addressCount = entries.reduce((count, { addresses }) => count + addresses.length, 0);
  const streetCount = entries.filter(({ kind }) => kind === 'street').length;
  const nameCount = entries.filter(({ kind }) => kind === 'town' || kind === 'landmark').length;
  reportProgress(
    `Imported ${formatCount(addressCount)} addresses on ${formatCount(streetCount)} streets, and ${formatCount(nameCount)} named places`,
  );
}
