import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { UsageError } from '../command';
import { isUrl } from './download';
import type { FeedSource } from './timetable';
import { resolveInputFile } from '../imports/arguments';

const USAGE = `Usage: npm run import:transit -- FEED [--realtime URL] [FEED [--realtime URL]]…
A FEED is a GTFS zip, a directory or an http(s) address; the server keeps addresses up to date.
--realtime gives the GTFS-realtime trip updates of the FEED before it.
Name every feed in one command: an import replaces the previous one.`;

function parseUrl(text: string): string {
  if (!isUrl(text) || !URL.canParse(text)) throw new UsageError(`${text}: not an http(s) address.`);
  return new URL(text).href;
}

async function resolveLocation(argument: string): Promise<string> {
  if (argument.includes('://')) return parseUrl(argument.trim());
  const path = resolve(process.env.INIT_CWD ?? '.', argument);
  const stats = await stat(path).catch(() => null);
  return stats?.isDirectory() ? path : resolveInputFile(argument);
}

/** Parses the command line of `import:transit` into distinct sources. */
export async function parseFeedSources(args: string[]): Promise<FeedSource[]> {
  const { values, positionals, tokens } = parseArgs({
    args,
    allowPositionals: true,
    tokens: true,
    options: { realtime: { type: 'string', multiple: true }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help || positionals.length === 0) throw new UsageError(USAGE);

  const sources = new Map<string, FeedSource>();
  let current: FeedSource | undefined;
  for (const token of tokens) {
    if (token.kind === 'positional') {
      const location = await resolveLocation(token.value);
      current = sources.get(location) ?? { location, realtimeUrl: null };
      sources.set(location, current);
    } else if (token.kind === 'option' && token.name === 'realtime') {
      if (!current || current.realtimeUrl) throw new UsageError('Put each --realtime URL after the feed it updates.');
      current.realtimeUrl = parseUrl(token.value.trim());
    }
  }
  return [...sources.values()];
}
