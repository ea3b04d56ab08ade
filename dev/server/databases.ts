import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { sql } from 'kysely';

import { UsageError } from '../../server/command';
import { connect, type Database, openDatabase } from '../../server/db/database';
import { setting } from '../../server/settings';

/** Where a local PostgreSQL usually answers: Linux's socket, Homebrew's and Postgres.app's port, a container. */
function usualAddresses(): string[] {
  const user = encodeURIComponent(userInfo().username);
  return [
    `postgres://${user}@localhost/postgres?host=/var/run/postgresql`,
    `postgres://${user}@localhost/postgres`,
    'postgres://postgres:postgres@localhost/postgres',
  ];
}

async function withConnection<Result>(url: string, work: (db: Database) => Promise<Result>): Promise<Result> {
  const db = connect(url);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

async function mayCreateDatabases(db: Database): Promise<boolean> {
  const { rows } = await sql`select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)`.execute(
    db,
  );
  return rows.length > 0;
}

async function findPostgres(): Promise<string> {
  for (const url of process.env.DATABASE_URL ? [setting('DATABASE_URL')] : usualAddresses()) {
    if (await withConnection(url, mayCreateDatabases).catch(() => false)) return url;
  }
  throw new UsageError(
    'No PostgreSQL server lets this user create databases. Start one and run `sudo -u postgres createuser --createdb $USER`, or set DATABASE_URL to such a login.',
  );
}

let found: Promise<string> | undefined;
const postgresUrl = () => (found ??= findPostgres());

/** Runs a statement on the PostgreSQL server itself, outside our databases. */
export async function administer(statement: string): Promise<unknown[]> {
  return withConnection(await postgresUrl(), async (db) => (await sql.raw(statement).execute(db)).rows);
}

/** Terminates this role's sessions on database `name`. An ordinary role may not signal others, such as autovacuum. */
export async function terminateSessions(name: string): Promise<void> {
  await administer(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
}

export interface DevDatabase {
  name: string;
  url: string;
  db: Database;
  close(): Promise<void>;
}

/** Opens the database of that name, created and migrated as needed. */
export async function namedDatabase(name: string): Promise<DevDatabase> {
  const existing = await administer(`select from pg_database where datname = '${name}'`);
  if (existing.length === 0) await administer(`create database ${name} template template0 encoding 'UTF8'`);
  const url = (await postgresUrl()).replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const db = await openDatabase(url);
  return { name, url, db, close: () => db.destroy() };
}

/** A new, migrated database that closing drops. */
export async function throwawayDatabase(): Promise<DevDatabase> {
  const database = await namedDatabase(`dockward_tmp_${randomBytes(6).toString('hex')}`);
  return {
    ...database,
    async close() {
      await database.close();
      await terminateSessions(database.name);
      // A plain drop stops autovacuum workers itself. `with (force)` fails on them for an ordinary role.
      await administer(`drop database ${database.name}`);
    },
  };
}
