import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { SourceStatus } from '@dockward/core';
import { minutesBetween } from '@dockward/core';
import type { FastifyBaseLogger } from 'fastify';

import { serviceDate } from '../pacific';
import { createSource } from '../source';

const REFRESH_INTERVAL_MIN = 6 * 60;
const RETRY_INTERVAL_MIN = 30;

export interface Refresher {
  /** Returns at once: a refresh can take minutes, and shutdown must not wait for it. */
  startIfDue(now: Date): void;
  getStatus(): SourceStatus;
  /** Terminates a running refresh. The published timetable stays whole. */
  close(): Promise<void>;
}

/** Runs `refreshFeeds` in a child process, so that parsing neither blocks requests nor grows the server's heap. */
export function createRefresher(dataDir: string, log: FastifyBaseLogger): Refresher {
  const source = createSource();
  const shutdown = new AbortController();
  let startedAt: Date | null = null;
  let running: Promise<unknown> | null = null;

  function runChildProcess(now: Date): Promise<unknown> {
    const args = ['--import', 'tsx', join(import.meta.dirname, 'refreshProcess.ts'), dataDir, serviceDate(now)];
    return promisify(execFile)(process.execPath, args, { cwd: import.meta.dirname, signal: shutdown.signal });
  }

  function logFailure({ stderr, message }: Error & { stderr?: string }): void {
    if (!shutdown.signal.aborted) log.warn({ reason: stderr?.trim() || message }, 'Timetable refresh failed');
  }

  return {
    startIfDue(now) {
      const intervalMin = source.status().healthy ? REFRESH_INTERVAL_MIN : RETRY_INTERVAL_MIN;
      if (running || (startedAt && Math.abs(minutesBetween(startedAt, now)) < intervalMin)) return;
      startedAt = now;
      running = source
        .attempt(now, () => runChildProcess(now))
        .catch(logFailure)
        .finally(() => (running = null));
    },
    getStatus: source.status,
    async close() {
      shutdown.abort();
      await running;
    },
  };
}
