import { createReadStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join, posix } from 'node:path';

import { type UnzipFileFilter, unzipSync } from 'fflate';

import { FieldError } from './fields';
import { UsageError } from '../../command';
import { type CsvColumns, type CsvRow, EmptyFileError, FileLineError, readCsv } from '../../imports/csv';

const MAX_TABLE_BYTES = 2 ** 30;

/** The files of one GTFS feed, in a zip or a directory. */
export interface Archive {
  /** How messages name the feed. */
  label: string;
  /** Opens each file, by its lower-case name. */
  files: Map<string, () => AsyncIterable<Uint8Array> | Iterable<Uint8Array>>;
}

/** Maps file names to paths for the one directory that holds stop_times.txt. Zipping a directory nests the feed. */
function locateTables(label: string, paths: string[]): [string, string][] {
  const parsePath = (path: string) => posix.parse(path.replaceAll('\\', '/').toLowerCase());
  const feedDirectories = paths.map(parsePath).filter(({ base }) => base === 'stop_times.txt');
  if (feedDirectories.length === 0) throw new UsageError(`${label}: stop_times.txt is missing.`);
  if (feedDirectories.length > 1) throw new UsageError(`${label}: holds several feeds. Name each one separately.`);
  return paths
    .filter((path) => parsePath(path).dir === feedDirectories[0]?.dir)
    .map((path) => [parsePath(path).base, path]);
}

export function openZip(label: string, bytes: Uint8Array): Archive {
  function extractFiles(filter: UnzipFileFilter): Uint8Array[] {
    try {
      return Object.values(unzipSync(bytes, { filter }));
    } catch (error) {
      throw new UsageError(`${label}: not a readable zip file (${(error as Error).message}).`);
    }
  }

  const sizeByPath = new Map<string, number>();
  extractFiles(({ name, originalSize }) => {
    sizeByPath.set(name, originalSize);
    return false;
  });

  function extractTable(path: string): Uint8Array[] {
    if ((sizeByPath.get(path) ?? 0) > MAX_TABLE_BYTES) throw new UsageError(`${label}: ${path} is over 1 GiB.`);
    return extractFiles(({ name }) => name === path);
  }

  const tables = locateTables(
    label,
    [...sizeByPath.keys()].filter((path) => sizeByPath.get(path) !== 0),
  );
  return { label, files: new Map(tables.map(([name, path]) => [name, () => extractTable(path)])) };
}

/** `path` is a zip file or a directory. Empty files count as absent. */
export async function openLocalArchive(path: string): Promise<Archive> {
  if (!(await stat(path)).isDirectory()) return openZip(path, await readFile(path));
  const files: Archive['files'] = new Map();
  for (const [name, entry] of locateTables(path, await readdir(path, { recursive: true }))) {
    const file = join(path, entry);
    if ((await stat(file)).size > 0) files.set(name, () => createReadStream(file));
  }
  return { label: path, files };
}

export function createLineError(archive: Archive, fileName: string, lineNumber: number, reason: string): Error {
  return new FileLineError(`${archive.label}: ${fileName}`, lineNumber, reason);
}

/** Calls `handleRow` for each row of `fileName`, and adds the file and line to any `FieldError` that it throws. */
export async function readTable<const Column extends string>(
  archive: Archive,
  fileName: string,
  columns: CsvColumns<Column>,
  handleRow: (row: CsvRow<Column>) => void,
): Promise<void> {
  const openFile = archive.files.get(fileName);
  if (!openFile) throw new UsageError(`${archive.label}: ${fileName} is missing or empty.`);
  for await (const row of readCsv(openFile(), `${archive.label}: ${fileName}`, columns)) {
    try {
      handleRow(row);
    } catch (error) {
      throw error instanceof FieldError ? createLineError(archive, fileName, row.lineNumber, error.message) : error;
    }
  }
}

/** Like `readTable`, but an absent or empty file has no rows. */
export const readOptionalTable: typeof readTable = async (archive, fileName, columns, handleRow) => {
  if (!archive.files.has(fileName)) return;
  try {
    await readTable(archive, fileName, columns, handleRow);
  } catch (error) {
    if (!(error instanceof EmptyFileError)) throw error;
  }
};
