import { directionsTurnedBy, fromTo, pointIn, sharesIn, times } from '../pixels/frames.js';
import { meanOf, medianOf } from '../pixels/numbers.js';
import { growPatches } from '../pixels/patches.js';
import { centreOfTile } from '../pixels/tiles.js';

/** In grey levels. */
const FAINTEST_EDGES = 5;
/** A tile is striped when its parallel edges are this much stronger than its crossing ones. */
const STRIPED_RATIO = 1.5;
const SAME_WAY = agreementAt(15);
/** Seen from above or below, bars fan out: each leans a little more than the one beside it. */
const STEP_OF_FAN = agreementAt(7);
const WIDEST_FAN = agreementAt(50);
const LEAST_SHARE_OF_SEED = 0.28;
const FEWEST_TILES = 6;
const TILES_PER_SLICE = 1.5;
const FEWEST_SLICES = 3;

/** Frames around the patches of tiles whose edges all run one way. `down` runs along the bars. */
export function findBars(tiles) {
  const { parallel, crossing, headingX, headingY } = tiles;
  const stripes = new Float32Array(parallel.length);
  for (let tile = 0; tile < stripes.length; tile += 1) {
    if (parallel[tile] > STRIPED_RATIO * crossing[tile]) stripes[tile] = parallel[tile];
  }

  function runAlike(first, second, leastAgreement) {
    const shared = headingX[first] * headingX[second] + headingY[first] * headingY[second];
    return shared > leastAgreement * (stripes[first] * stripes[second]) ** 2;
  }

  function belongs(tile, seed, beside) {
    if (stripes[tile] < Math.max(FAINTEST_EDGES, stripes[seed] * LEAST_SHARE_OF_SEED)) return false;
    if (runAlike(tile, seed, SAME_WAY)) return true;
    return runAlike(tile, beside, STEP_OF_FAN) && runAlike(tile, seed, WIDEST_FAN);
  }

  return growPatches(tiles, stripes, { weakestSeed: FAINTEST_EDGES, belongs })
    .filter((patch) => patch.length >= FEWEST_TILES)
    .flatMap((patch) => frameOf(tiles, patch) ?? []);
}

/** How well the headings of two tiles agree when their edges are this far apart. */
function agreementAt(degrees) {
  return Math.cos((2 * degrees * Math.PI) / 180);
}

/** Goes by the patch's typical slice, so that a stray line joined to the bars moves nothing. */
function frameOf(tiles, patch) {
  const headingX = meanOf(patch.map((tile) => tiles.headingX[tile]));
  const headingY = meanOf(patch.map((tile) => tiles.headingY[tile]));
  const { across, down } = directionsTurnedBy(Math.atan2(headingY, headingX) / 2);
  const axes = { centre: centreOfTile(tiles, patch[0]), across, down };
  const points = patch.map((tile) => sharesIn(axes, centreOfTile(tiles, tile)));
  const slices = slicesOf(points, tiles.side * TILES_PER_SLICE);
  if (slices.length < FEWEST_SLICES) return null;

  const slant = slantOf(slices);
  const middle = medianOf(slices.map((slice) => middleOf(slice) - slant * slice.x));
  const height = medianOf(slices.map(({ top, bottom }) => bottom - top)) + tiles.side;
  const onMiddle = (x) => pointIn(axes, x, middle + slant * x);
  const left = slices[0].x - tiles.side / 2;
  const right = slices.at(-1).x + tiles.side / 2;
  return {
    centre: onMiddle((left + right) / 2),
    across: fromTo(onMiddle(left), onMiddle(right)),
    down: times(down, height),
  };
}

/** Cuts the points into slices along the bars, from left to right. */
function slicesOf(points, width) {
  const slices = new Map();
  for (const { x, y } of points) {
    const number = Math.round(x / width);
    if (!slices.has(number)) slices.set(number, { x: number * width, top: y, bottom: y });
    const slice = slices.get(number);
    slice.top = Math.min(slice.top, y);
    slice.bottom = Math.max(slice.bottom, y);
  }
  return [...slices.values()].sort((a, b) => a.x - b.x);
}

/** Seen from a corner, a code steps up or down from bar to bar. */
function slantOf(slices) {
  const rightHalf = slices.slice(Math.floor(slices.length / 2));
  const slantBetween = (left, right) => (middleOf(right) - middleOf(left)) / (right.x - left.x);
  return medianOf(rightHalf.map((slice, index) => slantBetween(slices[index], slice)));
}

function middleOf({ top, bottom }) {
  return (top + bottom) / 2;
}
