import type { Database } from '../../server/db/database';
import { SAILING_TABLES, type SailingTables } from '../../server/sailings/persistentMap';

/** Deletes all stored sailing state. Call it before the server is created, which loads that state. */
export async function resetSailings(db: Database): Promise<void> {
  for (const table of SAILING_TABLES) await db.withTables<SailingTables>().deleteFrom(table).execute();
}
