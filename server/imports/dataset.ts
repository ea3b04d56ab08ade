import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { UsageError } from '../command';

/** A dataset directory holds one subdirectory per version, and this file, which names the published one. */
const MANIFEST_FILE = 'manifest.json';

const Manifest = z.object({ current: z.uuid(), previous: z.uuid().nullable() });
type Manifest = z.infer<typeof Manifest>;

/** One complete, immutable result of an import. */
export interface DatasetVersion {
  directory: string;
  importedAt: Date;
}

async function readManifest(datasetDirectory: string): Promise<Manifest | null> {
  try {
    return Manifest.parse(JSON.parse(await readFile(join(datasetDirectory, MANIFEST_FILE), 'utf8')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

function removeDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

/** Removes the output of killed imports. A recent directory may belong to an import that is still running. */
async function removeAbandonedVersions(datasetDirectory: string, { current, previous }: Manifest): Promise<void> {
  const { mtimeMs: publishedMs } = await stat(join(datasetDirectory, MANIFEST_FILE));
  for (const name of await readdir(datasetDirectory)) {
    if (name === current || name === previous || !z.uuid().safeParse(name).success) continue;
    const directory = join(datasetDirectory, name);
    if (publishedMs - (await stat(directory)).mtimeMs > millisecondsInDay) await removeDirectory(directory);
  }
}

/** Returns the published version in `datasetDirectory`, or null before the first import. */
export async function findCurrentVersion(datasetDirectory: string): Promise<DatasetVersion | null> {
  const manifest = await readManifest(datasetDirectory);
  if (!manifest) return null;
  const { mtime } = await stat(join(datasetDirectory, MANIFEST_FILE));
  return { directory: join(datasetDirectory, manifest.current), importedAt: mtime };
}

/**
 * Runs `build` on a new, empty directory and publishes that directory with one atomic rename. If `build` throws or
 * the process is killed, the published version does not change. The replaced version is kept until the next import,
 * since a running server may still be reading it.
 */
export async function publishVersion<Result>(
  datasetDirectory: string,
  build: (outputDirectory: string) => Promise<Result>,
): Promise<Result> {
  const versionId = randomUUID();
  const outputDirectory = join(datasetDirectory, versionId);
  await mkdir(outputDirectory, { recursive: true }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new UsageError(`Cannot write to ${datasetDirectory} (${code}). Set DATA_DIR to a writable directory.`);
  });
  const result = await build(outputDirectory).catch(async (error: unknown) => {
    await removeDirectory(outputDirectory);
    throw error;
  });

  // A corrupt manifest must not block the import that replaces it.
  const replaced = await readManifest(datasetDirectory).catch(() => null);
  const manifest: Manifest = { current: versionId, previous: replaced?.current ?? null };
  const temporaryPath = join(datasetDirectory, `${versionId}.json`);
  await writeFile(temporaryPath, JSON.stringify(manifest), { flush: true });
  await rename(temporaryPath, join(datasetDirectory, MANIFEST_FILE));

  if (replaced?.previous) await removeDirectory(join(datasetDirectory, replaced.previous));
  await removeAbandonedVersions(datasetDirectory, manifest);
  return result;
}
