import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('sailing_polls')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('value', 'json', (column) => column.notNull())
    .execute();
}
