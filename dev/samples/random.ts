export interface RandomGenerator {
  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger: (min: number, max: number) => number;
  /** Returns true with `probability`, from 0 to 1. */
  nextBoolean: (probability: number) => boolean;
  /** Returns an id with the length and layout of a UUID. */
  nextId: () => string;
}

/** Creates a linear congruential generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): RandomGenerator {
  let state = seed >>> 0;
  function nextFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFraction() * (max - min + 1));
  const nextHex = (length: number): string =>
    nextInteger(0, 16 ** length - 1)
      .toString(16)
      .padStart(length, '0');
  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    nextId: () => [8, 4, 4, 4, 12].map(nextHex).join('-'),
  };
}
