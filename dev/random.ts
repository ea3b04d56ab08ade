import { hash } from 'node:crypto';

import { createRandom } from '../server/random';

/** A number from 0 up to 1 that depends only on its keys, for made-up data that stays the same from run to run. */
export function chance(...keys: (string | number)[]): number {
  return parseInt(hash('md5', keys.join('|')).slice(0, 8), 16) / 2 ** 32;
}

/** Returns a reproducible generator of numbers in [0, 1) for `seed`. */
export function createSeededRandom(seed: string | number): () => number {
  return createRandom(chance(seed) * 2 ** 32);
}
