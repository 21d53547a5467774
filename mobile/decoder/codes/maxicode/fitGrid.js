import { directionsTurnedBy, resized, times } from '../pixels/frames.js';
import { greyAt, WHITE } from '../pixels/images.js';
import { meanOf, spreadBetween } from '../pixels/numbers.js';
import { ALWAYS_DARK, ALWAYS_LIGHT, DOTS } from './layout.js';

// A grid says where each dot lies in an image that has the bullseye in its middle.

export const PIXELS_PER_DOT = 6;
const TURNS = spreadBetween(0, 2 * Math.PI, 120);
/** Printers differ in how large they make the bullseye. */
const SIZES = spreadBetween(0.86, 1.14, 7);
const LEAST_TURN_APART = Math.PI / 18;
/** A rough grid is right only near the bullseye, so it is fitted from there outwards. */
const REACHES = [8, 10, 12, 15, 21];
const NUDGES_IN_PIXELS = [1, 0.4];
const FOUR_WAYS = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];
const MOST_ROUNDS = 8;
/** The paper between dots is light too, so landing on dark says more. */
const DARK_BONUS = 0.5;

/** For each of `dots`, from -1 for white to 1 for black. */
export function darknessOf(image, { centre, across, down, lean }, dots) {
  const darkness = new Float32Array(dots.length);
  for (let index = 0; index < dots.length; index += 1) {
    const { x, y } = dots[index];
    const depth = 1 + lean.x * x + lean.y * y;
    const imageX = centre.x + (across.x * x + down.x * y) / depth;
    const imageY = centre.y + (across.y * x + down.y * y) / depth;
    darkness[index] = 1 - (2 * greyAt(image, imageX, imageY)) / WHITE;
  }
  return darkness;
}

/** Rough grids at the `count` turns that best match the dots which every MaxiCode has. */
export function likelyGrids(image, count) {
  const tries = TURNS.flatMap((turn) =>
    SIZES.map((size) => {
      const grid = turnedGrid(image, turn, size * PIXELS_PER_DOT);
      const meanDarkness = (dots) => meanOf(darknessOf(image, grid, dots));
      return { turn, grid, match: meanDarkness(ALWAYS_DARK) - meanDarkness(ALWAYS_LIGHT) };
    }),
  );
  const best = [];
  for (const next of tries.sort((a, b) => b.match - a.match)) {
    if (best.every(({ turn }) => Math.abs(turn - next.turn) > LEAST_TURN_APART)) best.push(next);
    if (best.length === count) break;
  }
  return best.map(({ grid }) => grid);
}

function turnedGrid({ width, height }, turn, size) {
  const upright = { centre: { x: width / 2, y: height / 2 }, ...directionsTurnedBy(turn) };
  return { ...resized(upright, size, size), lean: { x: 0, y: 0 } };
}

/** Nudges a grid until its points are clearly dark or light, as they are in the middle of dots. */
export function fitGrid(image, roughGrid) {
  let grid = roughGrid;
  for (const reach of REACHES) {
    const dots = DOTS.filter(({ distance }) => distance <= reach);
    const judge = (tried) => clearnessOf(image, tried, dots);
    for (const pixels of NUDGES_IN_PIXELS) grid = improved(grid, nudgesOf(pixels, reach), judge);
  }
  return grid;
}

function clearnessOf(image, grid, dots) {
  let sum = 0;
  for (const darkness of darknessOf(image, grid, dots)) {
    sum += darkness * darkness + DARK_BONUS * darkness;
  }
  return sum;
}

/** Changes to a grid, each of which moves the dots at `reach` by about `pixels`. */
function nudgesOf(pixels, reach) {
  const stretch = pixels / reach;
  const steps = {
    centre: pixels,
    across: stretch,
    down: stretch,
    lean: stretch / reach / PIXELS_PER_DOT,
  };
  return Object.entries(steps).flatMap(([part, step]) =>
    FOUR_WAYS.map((way) => ({ part, by: times(way, step) })),
  );
}

function improved(start, nudges, judge) {
  let best = { grid: start, score: judge(start) };
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    const before = best;
    for (const { part, by } of nudges) {
      const { x, y } = best.grid[part];
      const grid = { ...best.grid, [part]: { x: x + by.x, y: y + by.y } };
      const score = judge(grid);
      if (score > best.score) best = { grid, score };
    }
    if (best === before) break;
  }
  return best.grid;
}
