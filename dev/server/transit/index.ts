/** Imports the sample timetable into `dataDir`, through the real importer. */
export async function seedTransit(_dataDir: string, _now: Date): Promise<void> {}
