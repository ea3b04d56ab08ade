import { isDeepStrictEqual } from 'node:util';

import type { z } from 'zod';

import type { Database } from '../db/database';

export const SAILING_TABLES = [
  'sailing_timetables',
  'sailing_departures',
  'sailing_spaces',
  'sailing_bulletins',
  'sailing_polls',
] as const;

type TableName = (typeof SAILING_TABLES)[number];
export type SailingTables = Record<TableName, { key: string; value: unknown }>;

/** An in-memory map with write-behind storage. Values are immutable: replace one to change it. */
export interface PersistentMap<Value> extends Map<string, Value> {
  /** Writes every change since the last successful flush, so a failed flush is made up by the next. */
  flushChanges(): Promise<void>;
}

/** Loads `table`. A row that fails `schema` is skipped, and the first flush deletes it. */
export async function loadPersistentMap<Value>(
  database: Database,
  table: TableName,
  schema: z.ZodType<Value>,
): Promise<PersistentMap<Value>> {
  const db = database.withTables<SailingTables>();
  const entries = new Map<string, Value>();
  let stored = new Map<string, Value | undefined>();

  for (const { key, value } of await db.selectFrom(table).selectAll().execute()) {
    const parsed = schema.safeParse(value);
    stored.set(key, parsed.data);
    if (parsed.success) entries.set(key, parsed.data);
  }

  async function flushChanges(): Promise<void> {
    const snapshot = new Map(entries);
    const deletedKeys = [...stored.keys()].filter((key) => !snapshot.has(key));
    const changedRows = [...snapshot]
      .filter(([key, value]) => !isDeepStrictEqual(stored.get(key), value))
      .map(([key, value]) => ({ key, value: JSON.stringify(value) }));

    // If a statement fails, these rows are in an unknown state and the next flush must write them again.
    for (const key of [...deletedKeys, ...changedRows.map((row) => row.key)]) stored.set(key, undefined);

    if (deletedKeys.length > 0) await db.deleteFrom(table).where('key', 'in', deletedKeys).execute();
    if (changedRows.length > 0) {
      await db
        .insertInto(table)
        .values(changedRows)
        .onConflict((conflict) => conflict.column('key').doUpdateSet((row) => ({ value: row.ref('excluded.value') })))
        .execute();
    }
    stored = snapshot;
  }

  return Object.assign(entries, { flushChanges });
}
