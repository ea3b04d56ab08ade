import { access, constants, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { UsageError } from '../command';

const FILE_ERROR_CAUSES: Record<string, string> = {
  ENOENT: 'no such file',
  ENOTDIR: 'no such file',
  EACCES: 'permission denied',
};

/** Returns the absolute path of `argument`. Throws a `UsageError` unless it is a readable, non-empty file. */
export async function resolveInputFile(argument: string): Promise<string> {
  // `npm run` changes to the package root and keeps the caller's working directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', argument);
  const stats = await access(path, constants.R_OK)
    .then(() => stat(path))
    .catch((error: NodeJS.ErrnoException) => {
      throw new UsageError(`${argument}: ${FILE_ERROR_CAUSES[error.code ?? ''] ?? error.message}.`);
    });
  if (!stats.isFile()) throw new UsageError(`${argument}: not a regular file.`);
  if (stats.size === 0) throw new UsageError(`${argument}: the file is empty.`);
  return path;
}

/** Parses a `FILE…` command line into distinct absolute paths. `usage` is the error message when there is none. */
export async function parseInputFiles(usage: string, args = process.argv.slice(2)): Promise<string[]> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  if (values.help || positionals.length === 0) throw new UsageError(usage);
  return [...new Set(await Promise.all(positionals.map(resolveInputFile)))];
}
