/** Gives numbers from 0 up to 1. */
export type Random = () => number;

/** The same numbers for the same seed, on every machine. Not for secrets. */
export function seededRandom(seed: number): Random {
  const state = Int32Array.of(seed);
  return () => {
    // A counter stepped by the golden ratio, then scrambled by MurmurHash3's finaliser.
    state[0] += 0x9e3779b9 | 0;
    let bits = Math.imul(state[0] ^ (state[0] >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
}
