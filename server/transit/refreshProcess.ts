import { z } from 'zod';

import { runCommand } from '../command';
import { refreshFeeds } from './importFeeds';

// The entry point of the child process that `createRefresher` starts.
await runCommand(async () => {
  const [dataDir, today] = z.tuple([z.string(), z.iso.date()]).parse(process.argv.slice(2));
  await refreshFeeds(dataDir, today);
});
