import { hash } from 'node:crypto';

/** A number from 0 up to 1 that depends only on its keys, for made-up data that stays the same from run to run. */
export function chance(...keys: (string | number)[]): number {
  return parseInt(hash('md5', keys.join('|')).slice(0, 8), 16) / 2 ** 32;
}

/** A seeded stream of numbers from 0 up to 1 (Park and Miller's generator). */
export function seededRandom(seed: string | number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1 + Math.floor(chance(seed) * (modulus - 1));
  return () => (state = (state * 48_271) % modulus) / modulus;
}
