import { runWithAddressFile } from './addressFile';
import { SAMPLE_STREETS } from './sampleStreets';
import type { Database } from '../../../server/db/database';
import { importPlaces } from '../../../server/places/importer';

const SAMPLE_NUMBER_STEP = 20;

/** Imports the sample addresses, through the real importer. */
export async function seedPlaces(db: Database, now: Date): Promise<void> {
  await runWithAddressFile(SAMPLE_STREETS, SAMPLE_NUMBER_STEP, (path) => importPlaces(db, [path], now));
}
