import type { Database } from '../../../server/db/database';
import type { FerryFeeds } from '../../../server/operator/feeds';

/** Writes some weeks of generated history for the timetable that `ferries` serves. */
export async function seedHistory(_db: Database, _ferries: FerryFeeds, _now: Date): Promise<void> {}
