import { once } from 'node:events';

import { pino } from 'pino';

import { runCommand, UsageError } from './command';
import { openDatabase } from './db/database';
import { TICK_MS } from './jobs';
import { outsideSources } from './outside';
import { createServer } from './server';
import { setting } from './settings';

const QUERY_TIMEOUT_MS = 30_000;

await runCommand(async () => {
  const databaseUrl = setting('DATABASE_URL');
  const operator = { accessCode: setting('WSDOT_ACCESS_CODE'), baseUrl: setting('WSDOT_BASE_URL') };
  const address = { host: setting('HOST'), port: setting('PORT') };

  const clock = { now: () => new Date() };
  const db = await openDatabase(databaseUrl, QUERY_TIMEOUT_MS);
  const server = await createServer({ db, clock, log: pino(), ...outsideSources(operator, setting('DATA_DIR')) });

  const stopping = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.api.listen(address).catch((error: NodeJS.ErrnoException) => {
    throw new UsageError(`Cannot listen on ${address.host}:${address.port} (${error.code}). Set another PORT or HOST.`);
  });
  const timer = setInterval(() => server.tick(clock.now()), TICK_MS);

  await stopping;
  clearInterval(timer);
  await server.close();
  await db.destroy();
});
