import { once } from 'node:events';
import { parseArgs } from 'node:util';

import cors from '@fastify/cors';

import { createLiveDevServer, createReplayDevServer, createSampleDevServer, type DevServer } from './devServers';
import { runCommand, UsageError } from '../../server/command';
import { runServer } from '../../server/run';
import { setting } from '../../server/settings';
import { spawnExpo } from '../expo';

function createDevServer({ live, replay }: { live?: boolean; replay?: string }): Promise<DevServer> {
  if (live && replay !== undefined) throw new UsageError('Pass either --live or --replay, not both.');
  if (live) return createLiveDevServer();
  return replay === undefined ? createSampleDevServer() : createReplayDevServer(replay);
}

await runCommand(async () => {
  const { values } = parseArgs({
    options: { live: { type: 'boolean' }, replay: { type: 'string' }, phone: { type: 'boolean' } },
  });
  const { server, clock, dataLabel, stoppedAt } = await createDevServer(values);
  await server.api.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/, methods: '*' });
  await server.catchUp(clock.now());

  // A phone reaches the API over the local network. A browser needs only loopback.
  const running = await runServer(server, clock, {
    host: values.phone ? '0.0.0.0' : '127.0.0.1',
    port: setting('PORT'),
  });
  const appPort = String(running.port + 1);
  const entryArgs = values.phone ? ['dev/phone', '--dev-client'] : ['dev/browser', '--localhost'];
  const metro = spawnExpo(['start', ...entryArgs, '--port', appPort], {
    EXPO_PUBLIC_API_PORT: String(running.port),
    EXPO_PUBLIC_DATA_LABEL: dataLabel,
    EXPO_PUBLIC_STOPPED_AT: stoppedAt?.toISOString(),
  });
  console.log(
    `\nDockward (${dataLabel.toLowerCase()})\n  App  http://localhost:${appPort}\n  API  http://127.0.0.1:${running.port}\n`,
  );

  await Promise.race([running.stopRequested, once(metro, 'exit')]);
  process.exitCode = metro.exitCode ?? 0;
  metro.kill();
  await running.stop();
});
