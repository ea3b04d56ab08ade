import { promises as fs } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { FileMigrationProvider, Kysely, Migrator, PostgresDialect, type PostgresPoolClient, sql } from 'kysely';
import pg from 'pg';

import { UsageError } from '../command';

/** Each subject names its own tables, with `db.withTables()`. */
export type Database = Kysely<Record<never, never>>;

const CONNECT_TIMEOUT_MS = 5_000;

const ignore = () => undefined;

/** A query that has timed out can still run, and may be a `begin`. Its connection is discarded instead of reused. */
async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  let isBroken = false;
  const query = (text: string, values: unknown[]) =>
    client.query(text, values).catch((error: Error) => {
      isBroken ||= isOutage(error);
      throw error;
    });
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: (shouldDiscard?: boolean) => client.release(shouldDiscard || isBroken),
  };
}

/** `queryTimeoutMs` is for the server, where a database that hangs must not hold a job for ever. */
export function connect(url: string, queryTimeoutMs?: number): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
  });
  // A dropped connection fails the query on it, and the pool replaces it. Unheard, the event would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const dialect = new PostgresDialect({ pool: { connect: () => acquireClient(pool), end: () => pool.end() } });
  return new Kysely({ dialect });
}

export async function ping(db: Database): Promise<void> {
  await sql`select 1`.execute(db);
}

async function migrate(db: Database): Promise<void> {
  const migrationFolder = path.join(path.dirname(fileURLToPath(import.meta.url)), 'migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(url: string, queryTimeoutMs?: number): Promise<Database> {
  const db = connect(url, queryTimeoutMs);
  try {
    await ping(db);
  } catch (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new UsageError(`PostgreSQL cannot be reached (${message || code}). Start it, or correct DATABASE_URL.`);
  }
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    if (!(error instanceof pg.DatabaseError)) throw error;
    throw new UsageError(
      `The database cannot be migrated (${error.message}). Set DATABASE_URL to a dedicated database that its user owns.`,
    );
  }
  return db;
}

const OUTAGE_CODE = /^(08|53|57P|55000|3D000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
const OUTAGE_MESSAGE =
  /connection terminated|connection error|timeout exceeded when trying to connect|query read timeout|\.s\.PGSQL\./i;

/** Whether a query failed because the database is away, rather than for being wrong. pg gives some of these no code. */
export function isOutage({ code, message }: { code?: string; message: string }): boolean {
  return OUTAGE_CODE.test(code ?? '') || OUTAGE_MESSAGE.test(message);
}
