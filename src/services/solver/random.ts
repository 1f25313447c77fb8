'worklet';

// Seeded pseudo-random numbers from Marsaglia's xorshift32 generator.

/** Returns a number in [0, 1). */
export type Random = () => number;

export function createRandom(seed: number): Random {
  // The multiplication spreads small seeds over all bits. A state of 0 would never change.
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 0x100000000;
  };
}
