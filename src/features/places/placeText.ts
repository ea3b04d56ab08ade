import { formatCoordinates, type Place, type PlaceMatch } from '@dockward/core';

/** Splits "340 Winslow Way E, Bainbridge Island" at its last comma. `locality` is '' when the label has none. */
export function splitMatchLabel({ kind, label }: PlaceMatch): { name: string; locality: string } {
  const commaIndex = kind === 'coordinates' ? -1 : label.lastIndexOf(', ');
  if (commaIndex < 0) return { name: label, locality: '' };
  return { name: label.slice(0, commaIndex), locality: label.slice(commaIndex + 2) };
}

export function describePosition(place: Place): string {
  return place.address ?? formatCoordinates(place);
}
