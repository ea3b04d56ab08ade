import type { PlaceKind, Point } from '@dockward/core';

import type { HouseNumber } from './addressLine';
import { normalizeName } from './normalize';

/** Anything that is found by name: a street within one town, a town, a postcode, a terminal or a landmark. */
export interface Entry extends Point {
  kind: Exclude<PlaceKind, 'address' | 'coordinates'>;
  name: string;
  /** The enclosing town or county, or ''. */
  locality: string;
  /** `name` and `locality`, normalized. */
  nameKey: string;
  localityKey: string;
  /** Space-separated. */
  postcodes: string;
}

export interface AddressPoint extends Point, HouseNumber {}

export function createEntry(kind: Entry['kind'], name: string, locality: string, { lat, lon }: Point): Entry {
  const keys = { nameKey: normalizeName(name), localityKey: normalizeName(locality) };
  return { kind, name, locality, ...keys, postcodes: '', lat, lon };
}

export function formatEntryLabel({ name, locality }: Entry): string {
  return locality ? `${name}, ${locality}` : name;
}
