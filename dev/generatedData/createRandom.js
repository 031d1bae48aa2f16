import { v4 as generateUuid } from 'uuid';

// The Park-Miller generator. Its products stay below 2 ** 53.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Random values that depend only on `seed`, a non-negative integer. */
export function createRandom(seed) {
  if (!Number.isSafeInteger(seed) || seed < 0) {
    throw new Error(`seed must be a non-negative integer, received ${seed}`);
  }
  let state = (seed % (MODULUS - 1)) + 1;

  function drawFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function drawInteger(minimum, maximum) {
    return minimum + Math.floor(drawFraction() * (maximum - minimum + 1));
  }

  return {
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    drawItem: items => items[drawInteger(0, items.length - 1)],
    drawUuid: () =>
      generateUuid({
        random: new Uint8Array(16).map(() => drawInteger(0, 255)),
      }),
  };
}
