import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const table of ['sailing_timetables', 'sailing_departures', 'sailing_spaces', 'sailing_bulletins']) {
    await db.schema
      .createTable(table)
      .addColumn('key', 'text', (column) => column.primaryKey())
      // Not jsonb, which rejects a \u0000 in the operator's text.
      .addColumn('value', 'json', (column) => column.notNull())
      .execute();
  }
}
