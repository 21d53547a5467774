export const TILE_SIDE = 8;
/** Every second pixel of every second row is enough. */
export const PIXEL_STEP = 2;
/** Makes a tile's figures squares of grey levels: it has 16 slopes, each of them fivefold. */
const SCALE = 1 / (16 * 5 * 5);

/** How much lighter the image gets towards the right, at one pixel. */
export function slopeAcross(greys, at, width) {
  const above = greys[at - width + 1] - greys[at - width - 1];
  const below = greys[at + width + 1] - greys[at + width - 1];
  return above + 3 * (greys[at + 1] - greys[at - 1]) + below;
}

export function slopeDown(greys, at, width) {
  const left = greys[at + width - 1] - greys[at - width - 1];
  const right = greys[at + width + 1] - greys[at - width + 1];
  return left + 3 * (greys[at + width] - greys[at - width]) + right;
}

/**
 * Cuts a copy of the picture into small tiles, and sums up the edges in each.
 * - `parallel` is the strength of the edges that all run one way, as bars do.
 * - `crossing` is the strength of the rest, which is high in a square code.
 * - `headingX` and `headingY` tell the way of the parallel ones. The vector's angle is twice
 *   theirs, so that the two sides of a bar, which face opposite ways, count alike.
 */
export function measureTiles({ image, shrink }) {
  const columns = Math.floor((image.width - 1) / TILE_SIDE);
  const rows = Math.floor((image.height - 1) / TILE_SIDE);
  const tiles = {
    image,
    shrink,
    columns,
    rows,
    side: TILE_SIDE * shrink,
    parallel: new Float32Array(columns * rows),
    crossing: new Float32Array(columns * rows),
    headingX: new Float32Array(columns * rows),
    headingY: new Float32Array(columns * rows),
  };
  for (let tile = 0; tile < columns * rows; tile += 1) measureTile(tiles, tile);
  return tiles;
}

function measureTile(tiles, tile) {
  const { greys, width } = tiles.image;
  const corner = firstPixelOf(tiles, tile);
  let acrossSquared = 0;
  let downSquared = 0;
  let product = 0;
  for (let y = 1; y < TILE_SIDE; y += PIXEL_STEP) {
    for (let x = 1; x < TILE_SIDE; x += PIXEL_STEP) {
      const across = slopeAcross(greys, corner + y * width + x, width);
      const down = slopeDown(greys, corner + y * width + x, width);
      acrossSquared += across * across;
      downSquared += down * down;
      product += Math.imul(across, down);
    }
  }
  const headingX = (acrossSquared - downSquared) * SCALE;
  const headingY = 2 * product * SCALE;
  const oneWay = Math.sqrt(headingX * headingX + headingY * headingY);
  tiles.headingX[tile] = headingX;
  tiles.headingY[tile] = headingY;
  tiles.parallel[tile] = Math.sqrt(oneWay);
  tiles.crossing[tile] = Math.sqrt(Math.abs((acrossSquared + downSquared) * SCALE - oneWay));
}

export function firstPixelOf({ image, columns }, tile) {
  return (Math.floor(tile / columns) * image.width + (tile % columns)) * TILE_SIDE;
}

/** In pixels of the full picture. */
export function centreOfTile({ columns, side }, tile) {
  return { x: ((tile % columns) + 0.5) * side, y: (Math.floor(tile / columns) + 0.5) * side };
}
