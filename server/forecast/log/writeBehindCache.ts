import { isDeepStrictEqual } from 'node:util';

/** Rows in memory whose changes are written in batches. Evicting a row does not delete it from storage. */
export interface WriteBehindCache<Row> {
  getRow(key: string): Row | undefined;
  setRow(row: Row): void;
  evictRows(shouldEvict: (row: Row) => boolean): void;
  /** Writes the changed rows. After a failure they remain pending for the next call. */
  flushRows(): Promise<void>;
}

export function createWriteBehindCache<Row>(
  storedRows: Row[],
  getKey: (row: Row) => string,
  saveRows: (rows: Row[]) => Promise<void>,
): WriteBehindCache<Row> {
  const entries = new Map(storedRows.map((row) => [getKey(row), { row, isSaved: true }]));
  return {
    getRow: (key) => entries.get(key)?.row,
    setRow(row) {
      const key = getKey(row);
      if (!isDeepStrictEqual(entries.get(key)?.row, row)) entries.set(key, { row, isSaved: false });
    },
    evictRows(shouldEvict) {
      for (const [key, { row }] of entries) if (shouldEvict(row)) entries.delete(key);
    },
    async flushRows() {
      const pendingEntries = [...entries.values()].filter(({ isSaved }) => !isSaved);
      if (pendingEntries.length === 0) return;
      await saveRows(pendingEntries.map(({ row }) => row));
      for (const entry of pendingEntries) entry.isSaved = true;
    },
  };
}
