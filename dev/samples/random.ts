export interface Random {
  nextBetween(min: number, max: number): number;
  /** Approximately normal, with a mean of 0 and a standard deviation of 1. */
  nextNormal(): number;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that every developer gets the same samples. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS || 1;
  function nextBetween(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }
  return { nextBetween, nextNormal: () => nextBetween(-1, 1) + nextBetween(-1, 1) + nextBetween(-1, 1) };
}
