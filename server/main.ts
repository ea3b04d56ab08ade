import { pino } from 'pino';

import { runCommand } from './command';
import { openDatabase } from './db/database';
import { outsideSources } from './outside';
import { runServer } from './run';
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

  const running = await runServer(server, clock, address);
  await running.stopRequested;
  await running.stop();
  await db.destroy();
});
