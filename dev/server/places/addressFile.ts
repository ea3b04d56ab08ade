import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A house number and its position. */
type Anchor = [number: number, lat: number, lon: number];

export type SampleStreet = [street: string, town: string, postcode: string, first: Anchor, last: Anchor];

const OPENADDRESSES_HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n';

/** One CSV row for every `numberStep` house numbers, on the line between the street's anchors. */
function formatStreetRows([street, town, postcode, first, last]: SampleStreet, numberStep: number): string {
  const [firstNumber, firstLat, firstLon] = first;
  const [lastNumber, lastLat, lastLon] = last;
  const rows: string[] = [];
  for (let number = firstNumber; number <= lastNumber; number += numberStep) {
    const fraction = (number - firstNumber) / (lastNumber - firstNumber);
    const lat = (firstLat + fraction * (lastLat - firstLat)).toFixed(7);
    const lon = (firstLon + fraction * (lastLon - firstLon)).toFixed(7);
    rows.push(`${lon},${lat},${number},${street},,${town},,WA,${postcode},,\n`);
  }
  return rows.join('');
}

/** Writes `streets` as an OpenAddresses CSV file, passes its path to `callback`, and then removes it. */
export async function runWithAddressFile<Result>(
  streets: SampleStreet[],
  numberStep: number,
  callback: (path: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'dockward-places-'));
  try {
    const path = join(directory, 'addresses.csv');
    await writeFile(
      path,
      OPENADDRESSES_HEADER + streets.map((street) => formatStreetRows(street, numberStep)).join(''),
    );
    return await callback(path);
  } finally {
    await rm(directory, { recursive: true });
  }
}
