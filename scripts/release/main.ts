import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles } from './bundles';
import { checkPermissions } from './permissions';
import { checkServerInstall } from './serverInstall';
import { runCommand } from '../../server/command';

/** A reserved domain. The checks build the app but never run it. */
const RELEASE_ENV = { DOCKWARD_API_URL: 'https://dockward.example' };

await runCommand(async () => {
  checkPermissions(RELEASE_ENV);
  checkBundles(RELEASE_ENV);

  const installDirectory = mkdtempSync(join(tmpdir(), 'dockward-server-'));
  try {
    checkServerInstall(installDirectory);
  } finally {
    rmSync(installDirectory, { recursive: true });
  }
});
