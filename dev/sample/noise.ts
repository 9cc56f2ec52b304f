import { createNoise2D } from 'simplex-noise';

/** The Lehmer generator: the same numbers on every run, so the sample never changes shape. */
function seededRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Smooth hills from -1 to 1, about one unit across. */
export const noise = createNoise2D(seededRandom());
