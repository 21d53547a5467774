import { frameAround, lengthOf, resized } from '../pixels/frames.js';
import { cutOut } from '../pixels/images.js';
import { meanOf, promiseOf } from '../pixels/numbers.js';
import { centreOfTile } from '../pixels/tiles.js';
import { gridDirections } from './gridDirections.js';
import { measureCells } from './measureCells.js';

const SAMPLE = { pixels: 36, shareOfHeart: 0.7, mostTilesASide: 8 };
const TILES_OF_HEART = 160;
/** In pixels of the patch's copy. Larger cells are found whole in a smaller copy. */
const LARGEST_CELL = 6;
/** The smallest code has 10 cells a side, and the largest 177. */
const CELLS_A_SIDE = { fewest: 6, most: 200 };

const SIGNS_OF_A_SQUARE_CODE = {
  edgesOnGrid: { poor: 0.3, good: 0.62 },
  balanceOfEdges: { poor: 0.1, good: 0.4 },
  filledShare: { poor: 0.1, good: 0.6 },
  squareness: { poor: 0.3, good: 0.8 },
  cellsASide: { poor: 4, good: 11 },
  fewestCells: { poor: 2, good: 5.5 },
  contrast: { poor: 0, good: 40 },
  twoGreys: { poor: 0.8, good: 0.91 },
  offHalfDark: { poor: 0.25, good: 0.08 },
  // Printed text has blank rows between its lines.
  unevenLines: { poor: 1.05, good: 0.66 },
};

/**
 * Takes a closer look at a patch from `findSquares`.
 *
 * @returns a place with its `cell` size and `contrast`, or null when its cells fit no code
 */
export function measureSquare(copies, tiles, patch) {
  const grid = gridDirections(tiles, patch);
  const centres = patch.map((tile) => centreOfTile(tiles, tile));
  const frame = frameAround(centres, grid, tiles.side / 2);
  const sample = sampleOf(frame, centres, tiles.side);
  const cells = measureCells(cutOut(copies, sample, SAMPLE.pixels, SAMPLE.pixels));

  const [width, height, sampleSide] = [frame.across, frame.down, sample.across].map(lengthOf);
  const cell = { width: sampleSide / cells.columns, height: sampleSide / cells.rows };
  const [columns, rows] = [width / cell.width, height / cell.height];
  const cellsASide = Math.sqrt(columns * rows);
  if (Math.min(cell.width, cell.height) > LARGEST_CELL * tiles.shrink) return null;
  if (cellsASide < CELLS_A_SIDE.fewest || cellsASide > CELLS_A_SIDE.most) return null;

  const filledShare = (patch.length * tiles.side ** 2) / (width * height);
  const squareness = Math.min(columns, rows) / cellsASide;
  const measures = { filledShare, squareness, cellsASide, ...grid, ...cells };
  return {
    kind: 'square',
    frame,
    cell,
    contrast: cells.contrast,
    promise: promiseOf(measures, SIGNS_OF_A_SQUARE_CODE),
  };
}

/** A square from the patch's heart. A patch grows outwards, so its first tiles lie there. */
function sampleOf({ across, down }, centres, tileSide) {
  const heart = centres.slice(0, TILES_OF_HEART);
  const centre = { x: meanOf(heart.map(({ x }) => x)), y: meanOf(heart.map(({ y }) => y)) };
  const tilesASide = Math.min(Math.sqrt(heart.length), SAMPLE.mostTilesASide);
  const heartSide = Math.min(lengthOf(across), lengthOf(down), tilesASide * tileSide);
  const side = heartSide * SAMPLE.shareOfHeart;
  return resized({ centre, across, down }, side, side);
}
