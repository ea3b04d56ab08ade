import type { Base, Subject } from '../subject';

export function createPlaces(_base: Base): Subject {
  return {};
}
