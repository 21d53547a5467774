import { hash } from 'node:crypto';

const LARGEST_DRAW = 2 ** 32;

/** Random choices that are the same for the same seed. */
export function seededRandom(seed) {
  let draws = 0;
  function fraction() {
    draws += 1;
    return hash('sha1', `${seed} ${draws}`, 'buffer').readUInt32BE() / LARGEST_DRAW;
  }
  const below = (count) => Math.floor(fraction() * count);
  return {
    below,
    happens: (chance) => fraction() < chance,
    pick: (items) => items[below(items.length)],
  };
}
