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

const DUPLICATES_LOG_LINE = /Possible duplicates at level: \d+ = (\d+)/;

interface BuildResult {
  /** Null on success. */
  failureCause: string | null;
  duplicateEdgeCount: number;
}

/** Asks the package's `valhalla` command, which is on PATH only under `npm run`, for this platform's binary. */
async function findBuilder(): Promise<string> {
  const packageDirectory = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const commandPath = join(packageDirectory, 'bin', 'valhalla-cli.js');
  const { stdout } = await runProcess(process.execPath, [commandPath, 'print_bin_path']);
  return join(stdout.trim(), 'valhalla_build_tiles');
}

/** Builds tiles in `workDirectory`/tiles. */
async function runBuilder(
  inputPaths: string[],
  workDirectory: string,
  reportProgress: ProgressReporter,
): Promise<BuildResult> {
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
  let duplicateEdgeCount = 0;
  createInterface(builder.stdout).on('line', (line) => {
    const stage = STAGES.find(([marker]) => line.includes(marker));
    if (stage) reportProgress(stage[1]);
    duplicateEdgeCount += Number(DUPLICATES_LOG_LINE.exec(line)?.[1] ?? 0);
  });

  const [stderr, [exitCode, signal]] = await Promise.all([text(builder.stderr), once(builder, 'close')]);
  if (exitCode === 0) return { failureCause: null, duplicateEdgeCount };
  const knownCause = FAILURE_CAUSES.find(([pattern]) => pattern.test(stderr))?.[1];
  const unknownCause = `the tile builder failed (${signal ?? `exit code ${exitCode}`}). ${stderr.trim()}`;
  return { failureCause: knownCause ?? unknownCause, duplicateEdgeCount };
}

/** Throws a `UsageError` that names the files at fault unless `result`, the build of all `inputPaths`, is usable. */
async function assertUsableBuild(result: BuildResult, inputPaths: string[], workDirectory: string): Promise<void> {
  if (inputPaths.length === 1) {
    if (result.failureCause) throw new UsageError(`${inputPaths[0]}: ${result.failureCause}`);
    return;
  }
  if (!result.failureCause && result.duplicateEdgeCount === 0) return;

  // The builder does not say which file it failed on, and it duplicates the roads that two files share, which breaks
  // routing. Building each file alone reveals both.
  let expectedDuplicateCount = 0;
  for (const inputPath of inputPaths) {
    const fileResult = await runBuilder([inputPath], await mkdtemp(join(workDirectory, 'file-')), ignoreProgress);
    if (fileResult.failureCause) throw new UsageError(`${inputPath}: ${fileResult.failureCause}`);
    expectedDuplicateCount += fileResult.duplicateEdgeCount;
  }
  const fileList = inputPaths.join(', ');
  if (result.failureCause) throw new UsageError(`${fileList}: ${result.failureCause}`);
  if (result.duplicateEdgeCount > expectedDuplicateCount) {
    throw new UsageError(`${fileList}: the files overlap. Combine them with \`osmium merge\`.`);
  }
}

/** Writes the tile archive for the PBF files at `inputPaths`. Throws a `UsageError` that names a bad file. */
export async function buildTileArchive(
  inputPaths: string[],
  outputDirectory: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const workDirectory = await mkdtemp(join(outputDirectory, 'build-'));
  const result = await runBuilder(inputPaths, workDirectory, reportProgress);
  await assertUsableBuild(result, inputPaths, workDirectory);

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
