import type { AddressInfo } from 'node:net';

import type { Clock } from '@dockward/core';

import { UsageError } from './command';
import { TICK_MS } from './jobs';
import type { Server } from './server';

export interface RunningServer {
  port: number;
  /** Resolves on the first SIGINT or SIGTERM. */
  stopRequested: Promise<void>;
  /** Stops the job timer, then waits for running requests and jobs. */
  stop(): Promise<void>;
}

/** Listens on `address` and starts the job timer. Only entry points call this. */
export async function runServer(
  server: Server,
  clock: Clock,
  address: { host: string; port: number },
): Promise<RunningServer> {
  // The listeners stay registered: npm forwards a terminal's signal, and the duplicate must not abort the shutdown.
  const stopRequested = new Promise<void>((resolve) => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
  try {
    await server.api.listen(address);
  } catch (error) {
    await server.close();
    const { code } = error as NodeJS.ErrnoException;
    throw new UsageError(`Cannot listen on ${address.host}:${address.port} (${code}). Set another PORT or HOST.`);
  }

  const timer = setInterval(() => server.tick(clock.now()), TICK_MS);
  return {
    port: (server.api.server.address() as AddressInfo).port,
    stopRequested,
    async stop() {
      clearInterval(timer);
      // Closing skips a keep-alive connection that is mid-request, which then holds the shutdown for its idle timeout.
      const idleTimer = setInterval(() => server.api.server.closeIdleConnections(), TICK_MS);
      await server.close().finally(() => clearInterval(idleTimer));
    },
  };
}
