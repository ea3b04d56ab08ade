import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { NOW } from '../../fixtures/rows';

export type GtfsRow = Record<string, string | number>;

/** Rows by table name, as in `{ stops: [...] }`. */
export type GtfsTables = Record<string, GtfsRow[]>;

export function formatGtfsTime(seconds: number): string {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** A calendar.txt row. `weekdays` has seven digits from Monday to Sunday; dates are ISO. */
export function createCalendarRow(serviceId: string, weekdays: string, startDate: string, endDate: string): GtfsRow {
  const dayNames = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
  return {
    service_id: serviceId,
    ...Object.fromEntries(dayNames.map((name, index) => [name, weekdays.charAt(index)])),
    start_date: startDate.replaceAll('-', ''),
    end_date: endDate.replaceAll('-', ''),
  };
}

/** Returns the text of each file, by file name. No value may hold a comma or a quotation mark. */
export function formatGtfsFiles(tables: GtfsTables): Record<string, string> {
  const files = Object.entries(tables).map(([name, rows]) => {
    const columns = new Set<string>();
    for (const row of rows) for (const column in row) columns.add(column);
    const header = [...columns];
    const lines = rows.map((row) => header.map((column) => row[column] ?? '').join(','));
    return [`${name}.txt`, [header.join(','), ...lines, ''].join('\n')] as const;
  });
  return Object.fromEntries(files);
}

export async function writeGtfsDirectory(directory: string, tables: GtfsTables): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const [name, text] of Object.entries(formatGtfsFiles(tables))) await writeFile(join(directory, name), text);
}

/** Equal `files` give equal bytes. */
export function createZip(files: Record<string, string>): Uint8Array {
  const entries = Object.entries(files).map(([name, text]) => [name, strToU8(text)] as const);
  return zipSync(Object.fromEntries(entries), { mtime: NOW });
}
