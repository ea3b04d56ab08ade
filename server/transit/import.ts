import { runCommand } from '../command';
import { createProgressPrinter } from '../imports/progress';
import { setting } from '../settings';
import { parseFeedSources } from './arguments';
import { importFeeds } from './importFeeds';

await runCommand(async () => {
  const sources = await parseFeedSources(process.argv.slice(2));
  await importFeeds(setting('DATA_DIR'), sources, createProgressPrinter());
});
