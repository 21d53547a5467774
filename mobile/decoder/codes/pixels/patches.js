/**
 * Joins neighbouring tiles into patches. A patch starts at a seed, which is a tile stronger than
 * those beside it, and takes in each neighbour that `belongs(neighbour, seed, tile)`.
 * Strong seeds go first.
 *
 * @returns {number[][]} the tiles of each patch, its seed first
 */
export function growPatches(tiles, strengths, { weakestSeed, belongs }) {
  const taken = new Uint8Array(strengths.length);
  const patches = [];
  for (const seed of seedsOf(tiles, strengths, weakestSeed)) {
    if (!taken[seed]) patches.push(growPatch(tiles, seed, taken, belongs));
  }
  return patches;
}

function seedsOf({ columns }, strengths, weakest) {
  const last = strengths.length - 1;
  const seeds = [];
  for (let tile = 0; tile <= last; tile += 1) {
    const strength = strengths[tile];
    const isSeed =
      strength >= weakest &&
      strength >= strengths[Math.max(tile - 1, 0)] &&
      strength >= strengths[Math.min(tile + 1, last)] &&
      strength >= strengths[Math.max(tile - columns, 0)] &&
      strength >= strengths[Math.min(tile + columns, last)];
    if (isSeed) seeds.push(tile);
  }
  return seeds.sort((a, b) => strengths[b] - strengths[a]);
}

function growPatch({ columns, rows }, seed, taken, belongs) {
  const patch = [seed];
  taken[seed] = 1;
  // The loop also visits the tiles that it adds.
  for (const tile of patch) {
    const column = tile % columns;
    const row = Math.floor(tile / columns);
    for (let y = Math.max(row - 1, 0); y <= Math.min(row + 1, rows - 1); y += 1) {
      for (let x = Math.max(column - 1, 0); x <= Math.min(column + 1, columns - 1); x += 1) {
        const neighbour = y * columns + x;
        if (taken[neighbour] || !belongs(neighbour, seed, tile)) continue;
        taken[neighbour] = 1;
        patch.push(neighbour);
      }
    }
  }
  return patch;
}
