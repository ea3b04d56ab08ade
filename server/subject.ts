import type { Clock, SourceStatus } from '@dockward/core';
import type { FastifyBaseLogger } from 'fastify';

import type { Database } from './db/database';
import type { Api } from './http/api';
import type { Job } from './jobs';

/** What every subject is built on. */
export interface Base {
  db: Database;
  clock: Clock;
  log: FastifyBaseLogger;
}

/** One folder's share of the server. */
export interface Subject {
  routes?(api: Api): void;
  jobs?: Job[];
  /** Its outside sources, by the names that `/health` gives them. */
  sources?(): Record<string, SourceStatus>;
  /** Called once requests and jobs have ended, while the database is still open. */
  close?(): Promise<void>;
}
