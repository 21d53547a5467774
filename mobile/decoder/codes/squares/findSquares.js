import { blurred } from '../pixels/filters.js';
import { growPatches } from '../pixels/patches.js';

/** In grey levels. */
const FAINTEST_EDGES = 12;
/** Lower, and a code joins up with the print beside it. Higher, and it falls into pieces. */
const LEAST_SHARE_OF_SEED = 0.62;
/** A code that covers fewer tiles shows better in a larger copy, as long as there is one. */
const FEWEST_TILES = { reduced: 9, fullSize: 4 };

/** The patches of tiles that are full of edges in more than one direction. */
export function findSquares(tiles) {
  const map = { greys: new Uint8Array(tiles.crossing), width: tiles.columns, height: tiles.rows };
  // Blurring bridges the plain spots inside a code.
  const strengths = new Float32Array(blurred(map, 1).greys);
  const belongs = (tile, seed) => strengths[tile] > strengths[seed] * LEAST_SHARE_OF_SEED;
  const patches = growPatches(tiles, strengths, { weakestSeed: FAINTEST_EDGES, belongs });
  const fewest = tiles.shrink === 1 ? FEWEST_TILES.fullSize : FEWEST_TILES.reduced;
  return patches.filter((patch) => patch.length >= fewest);
}
