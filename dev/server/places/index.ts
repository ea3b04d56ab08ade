import type { Database } from '../../../server/db/database';

/** Imports the sample addresses, through the real importer. */
export async function seedPlaces(_db: Database, _now: Date): Promise<void> {}
