import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { runCommand, UsageError } from '../server/command';

await runCommand(async () => {
  const [dir, ...filters] = process.argv.slice(2);
  if (!dir || !existsSync(join(dir, 'operator'))) {
    throw new UsageError('Name the folder of recordings: npm run test:recordings -- DIR');
  }
  const { status } = spawnSync('npx', ['jest', ...filters, '--selectProjects', 'recordings'], {
    stdio: 'inherit',
    env: { ...process.env, RECORDINGS_DIR: resolve(dir) },
  });
  process.exitCode = status ?? 1;
});
