/** A reproducible stream of numbers in [0, 1) from an integer `seed`: a 32-bit linear congruential generator. */
export function createRandom(seed: number): () => number {
  let state = seed | 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (state >>> 0) / 2 ** 32;
  };
}
