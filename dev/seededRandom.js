import { createHash } from 'node:crypto';

const DRAW_BYTES = 4;
const LARGEST_DRAW = 2 ** 32;

/** Random choices that are the same for the same seed. */
export function seededRandom(seed) {
  let draws = 0;
  function bytes(outputLength) {
    draws += 1;
    return createHash('shake128', { outputLength }).update(`${seed} ${draws}`).digest();
  }
  const fraction = () => bytes(DRAW_BYTES).readUInt32BE() / LARGEST_DRAW;
  const below = (count) => Math.floor(fraction() * count);
  return {
    bytes,
    below,
    between: (low, high) => low + fraction() * (high - low),
    happens: (chance) => fraction() < chance,
    pick: (items) => items[below(items.length)],
  };
}
