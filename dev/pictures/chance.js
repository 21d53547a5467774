import { createHash } from 'node:crypto';

const LARGEST_DRAW = 2 ** 32;

/** Chance for pictures: the same seed draws the same picture. */
export function chanceFrom(seed) {
  let draws = 0;
  function bytes(outputLength) {
    draws += 1;
    return createHash('shake128', { outputLength }).update(`${seed} ${draws}`).digest();
  }
  const between = (low, high) => low + (bytes(4).readUInt32BE() / LARGEST_DRAW) * (high - low);
  const pick = (items) => items[Math.floor(between(0, items.length))];
  return { bytes, between, pick };
}
