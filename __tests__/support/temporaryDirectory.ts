import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true, force: true });
});

/** Creates an empty directory that is removed after the last test of the file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'dockward-test-'));
  directories.push(directory);
  return directory;
}
