import type { Point } from '@dockward/core';

import { type AddressPoint, createEntry, type Entry } from './entry';
import { findNearestTown } from './gazetteer';
import { formatName } from './normalize';
import type { AddressRecord } from './sourceRecords';
import type { ImportedEntry } from './storage';

/** The addresses that share one spelling of a street, town and postcode. */
interface Segment extends Pick<AddressRecord, 'street' | 'town' | 'postcode'> {
  addresses: AddressPoint[];
}

export interface StreetCollector {
  addAddress(record: AddressRecord): void;
  /** An entry for each street of each town, and one for each postcode. */
  buildEntries(): ImportedEntry[];
}

function findMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? NaN;
}

function findMedianPoint(points: Point[]): Point {
  return { lat: findMedian(points.map(({ lat }) => lat)), lon: findMedian(points.map(({ lon }) => lon)) };
}

/** Its locality is the town that its addresses name most often or, if none names one, the nearest town. */
function createPostcodeEntry(postcode: string, segments: Segment[]): ImportedEntry {
  const addressCounts = new Map<string, number>();
  for (const { town, addresses } of segments)
    addressCounts.set(town, (addressCounts.get(town) ?? 0) + addresses.length);
  addressCounts.delete('');
  const [commonestTown] = [...addressCounts].sort(([, a], [, b]) => b - a)[0] ?? [];
  const point = findMedianPoint(segments.flatMap(({ addresses }) => addresses));
  const town = commonestTown ? formatName(commonestTown) : findNearestTown(point).name;
  return { ...createEntry('postcode', postcode, town, point), addresses: [] };
}

function createPostcodeEntries(segments: Segment[]): Map<string, ImportedEntry> {
  const segmentsByPostcode = new Map<string, Segment[]>(segments.map(({ postcode }) => [postcode, []]));
  for (const segment of segments) segmentsByPostcode.get(segment.postcode)?.push(segment);
  segmentsByPostcode.delete('');
  return new Map([...segmentsByPostcode].map(([postcode, group]) => [postcode, createPostcodeEntry(postcode, group)]));
}

/** Identifies a grid cell: about 10 km wide for a `decimalCount` of 1, and 1 km for 2. */
function getCellKey({ lat, lon }: Point, decimalCount: number): string {
  return `${lat.toFixed(decimalCount)},${lon.toFixed(decimalCount)}`;
}

/** Counties leave the town blank outside city limits. It is then taken from the postcode, a neighbor or the chart. */
function createTownResolver(segments: Segment[], postcodeEntries: Map<string, Entry>): (segment: Segment) => string {
  const getSegmentCell = ({ addresses }: Segment) => getCellKey(findMedianPoint(addresses), 2);
  const townsByCell = new Map(
    segments.filter(({ town }) => town).map((segment) => [getSegmentCell(segment), segment.town]),
  );
  return (segment) =>
    segment.town ||
    postcodeEntries.get(segment.postcode)?.locality ||
    townsByCell.get(getSegmentCell(segment)) ||
    findNearestTown(findMedianPoint(segment.addresses)).name;
}

const compareAddresses = (a: AddressPoint, b: AddressPoint) => a.number - b.number || a.suffix.localeCompare(b.suffix);

/** Keeps one point for each house number, since every unit of a building repeats it, and centres the street. */
function finalizeStreet(street: ImportedEntry): ImportedEntry {
  const addresses = street.addresses.sort(compareAddresses).filter((address, index, sorted) => {
    const previous = sorted[index - 1];
    return !previous || compareAddresses(previous, address) !== 0;
  });
  const { lat, lon } = addresses[Math.floor(addresses.length / 2)] ?? street;
  return { ...street, lat, lon, addresses };
}

export function createStreetCollector(): StreetCollector {
  const segmentsByKey = new Map<string, Segment>();

  function addAddress({ street, town, postcode, address }: AddressRecord): void {
    // With neither town nor postcode, a grid cell keeps apart the Main Streets of different towns.
    const cell = town || postcode ? '' : getCellKey(address, 1);
    const key = `${street}|${town}|${postcode}|${cell}`;
    const segment = segmentsByKey.get(key);
    if (segment) segment.addresses.push(address);
    else segmentsByKey.set(key, { street, town, postcode, addresses: [address] });
  }

  function buildEntries(): ImportedEntry[] {
    const segments = [...segmentsByKey.values()];
    const postcodeEntries = createPostcodeEntries(segments);
    const resolveTown = createTownResolver(segments, postcodeEntries);
    const streets = new Map<string, ImportedEntry>();
    for (const segment of segments) {
      const { postcode, addresses } = segment;
      const town = formatName(resolveTown(segment));
      const entry = createEntry('street', formatName(segment.street), town, findMedianPoint(addresses));
      const key = `${entry.nameKey}|${entry.localityKey}`;
      const street = streets.get(key) ?? { ...entry, addresses: [] };
      street.addresses = street.addresses.concat(addresses);
      if (!street.postcodes.includes(postcode)) street.postcodes = `${street.postcodes} ${postcode}`.trim();
      streets.set(key, street);
    }
    return [...[...streets.values()].map(finalizeStreet), ...postcodeEntries.values()];
  }

  return { addAddress, buildEntries };
}
