import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { createBuilderConfig, getArchivePath } from './config';
import { UsageError } from '../../command';
import { ignoreProgress, type ProgressReporter } from '../../imports/progress';

const runProcess = promisify(execFile);

/** A substring of the builder's log line that starts a stage, and the progress message for that stage. */
const STAGES = [
  ['Parsing ways', 'Reading ways'],
  ['Parsing relations', 'Reading turn restrictions'],
  ['Parsing nodes', 'Reading nodes'],
  ['Creating graph edges', 'Building the road graph'],
  ['Enhancing local graph', 'Assigning speeds'],
  ['Creating shortcuts on level 1', 'Building shortcuts'],
  ['Validating, finishing', 'Validating tiles'],
] as const;

/** A pattern in the builder's stderr, and the cause to report for it. */
const FAILURE_CAUSES = [
  [/unsorted/i, 'the file is not sorted by id. Sort it with `osmium sort`.'],
  [/unexpected EOF/, 'the file is truncated. Download it again.'],
  [/osmium::|protozero::/, 'not a valid OpenStreetMap PBF file.'],
  [/\.bin: No such file/, 'the file contains no roads.'],
] as const;

/** Asks the package's `valhalla` command, which is on PATH only under `npm run`, for this platform's binary. */
async function findBuilder(): Promise<string> {
  const packageDirectory = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const commandPath = join(packageDirectory, 'bin', 'valhalla-cli.js');
  const { stdout } = await runProcess(process.execPath, [commandPath, 'print_bin_path']);
  return join(stdout.trim(), 'valhalla_build_tiles');
}

/** Builds tiles in `workDirectory`/tiles. Returns the cause of a failure, or null on success. */
async function runBuilder(
  inputPaths: string[],
  workDirectory: string,
  reportProgress: ProgressReporter,
): Promise<string | null> {
  // The builder detects the format from the file extension, which a download may lack.
  const linkPaths = await Promise.all(
    inputPaths.map(async (inputPath, index) => {
      const linkPath = join(workDirectory, `input-${index}.osm.pbf`);
      await symlink(inputPath, linkPath);
      return linkPath;
    }),
  );
  const config = JSON.stringify(createBuilderConfig(join(workDirectory, 'tiles')));
  // Spawned directly, because `valhalla build_tiles` exits with 0 when the builder aborts.
  const builder = spawn(await findBuilder(), ['--inline-config', config, ...linkPaths], { cwd: workDirectory });
  createInterface(builder.stdout).on('line', (line) => {
    const stage = STAGES.find(([marker]) => line.includes(marker));
    if (stage) reportProgress(stage[1]);
  });

  const [stderr, [exitCode, signal]] = await Promise.all([text(builder.stderr), once(builder, 'close')]);
  if (exitCode === 0) return null;
  const knownCause = FAILURE_CAUSES.find(([pattern]) => pattern.test(stderr))?.[1];
  return knownCause ?? `the tile builder failed (${signal ?? `exit code ${exitCode}`}). ${stderr.trim()}`;
}

/** The builder does not say which input it failed on, so this runs it on each one alone. */
async function describeFailure(inputPaths: string[], outputDirectory: string, cause: string): Promise<string> {
  if (inputPaths.length === 1) return `${inputPaths[0]}: ${cause}`;
  for (const inputPath of inputPaths) {
    const fileCause = await runBuilder([inputPath], await mkdtemp(join(outputDirectory, 'build-')), ignoreProgress);
    if (fileCause) return `${inputPath}: ${fileCause}`;
  }
  return `${inputPaths.join(', ')}: each file builds alone, but not together. Combine them with \`osmium merge\`.`;
}

/** Writes the tile archive for the PBF files at `inputPaths`. Throws a `UsageError` that names a bad file. */
export async function buildTileArchive(
  inputPaths: string[],
  outputDirectory: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const workDirectory = await mkdtemp(join(outputDirectory, 'build-'));
  const failureCause = await runBuilder(inputPaths, workDirectory, reportProgress);
  if (failureCause) throw new UsageError(await describeFailure(inputPaths, outputDirectory, failureCause));

  reportProgress('Archiving tiles');
  const tileDirectory = join(workDirectory, 'tiles');
  await runProcess('tar', [
    '-cf',
    getArchivePath(outputDirectory),
    '-C',
    tileDirectory,
    ...(await readdir(tileDirectory)),
  ]);
  await rm(workDirectory, { recursive: true });
}
