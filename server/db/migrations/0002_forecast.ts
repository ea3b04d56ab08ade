import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const setNotNull = (column: ColumnDefinitionBuilder) => column.notNull();

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('departure_log')
    .addColumn('scheduled_at', 'timestamptz')
    .addColumn('terminal_id', 'integer')
    .addColumn('vessel', 'text')
    .addColumn('route_id', 'text', setNotNull)
    .addColumn('departed_at', 'timestamptz', setNotNull)
    .addColumn('eta', 'timestamptz')
    .addPrimaryKeyConstraint('departure_log_pkey', ['scheduled_at', 'terminal_id', 'vessel'])
    .execute();

  await db.schema
    .createTable('fill_log')
    .addColumn('scheduled_at', 'timestamptz')
    .addColumn('direction_id', 'text')
    .addColumn('spaces_left', 'integer', setNotNull)
    .addColumn('counted_at', 'timestamptz', setNotNull)
    .addColumn('filled_at', 'timestamptz')
    .addColumn('cancelled', 'boolean', setNotNull)
    .addPrimaryKeyConstraint('fill_log_pkey', ['scheduled_at', 'direction_id'])
    .execute();

  await db.schema
    .createTable('backfill_cursors')
    .addColumn('vessel_name', 'text', (column) => column.primaryKey())
    .addColumn('last_service_date', 'text', setNotNull)
    .execute();

  await db.schema
    .createTable('forecast_models')
    .addColumn('version', 'integer', (column) => column.primaryKey())
    .addColumn('service_date', 'text', setNotNull)
    .addColumn('model', 'json', setNotNull)
    .execute();
}
