import { BLACK, blankImage, WHITE } from '../pixels/images.js';
import { findStripes, smoothed } from '../pixels/lines.js';
import { contrastOfBars } from './strips.js';

// Two ways to turn a line of greys into the row of black and white pixels that zxing decodes.

/** Lines are sampled so that a typical stripe has this many greys. */
export const STRIPE = 8;
/** Edges fall between greys, so a row has more pixels than its line has greys. */
const FINENESS = 2;
const BLUR_REACH = 3;
const LIGHT_REACH = 5 * STRIPE;
/** The range of greys near a point is judged this many stripes far, on every second grey. */
const RANGE_REACH = 3;
const RANGE_STEP = 2;
/** Where the greys vary by less than this share of the bars' contrast, there is only paper. */
const PAPER_GRAIN = 0.4;

/** Black where the line is darker than its surroundings. */
export function byLevel(line, { sharpen }) {
  const sharp = sharpened(line, sharpen);
  const contrast = contrastOfBars(sharp);
  const light = smoothed(sharp, LIGHT_REACH);
  const distances = new Float32Array(line.length);
  for (let at = 0; at < line.length; at += 1) distances[at] = Math.abs(sharp[at] - light[at]);
  const variation = smoothed(distances, LIGHT_REACH);

  const row = blankImage(line.length * FINENESS, 1);
  for (let at = 0; at < line.length; at += 1) {
    const level = light[at] - Math.max(0, PAPER_GRAIN * contrast - variation[at]);
    const halfway = (sharp[at] + sharp[Math.min(at + 1, line.length - 1)]) / 2;
    row.greys[at * FINENESS] = sharp[at] < level ? BLACK : WHITE;
    row.greys[at * FINENESS + 1] = halfway < level ? BLACK : WHITE;
  }
  return row;
}

/**
 * Black from each steep fall to the next steep rise, which keeps thin bars that blur has made pale.
 * `leastStep` is a share of the bars' contrast.
 */
export function byEdges(line, { sharpen, leastStep, bolder = 0 }) {
  const sharp = withinRangeOf(line, sharpened(line, sharpen));
  const stripes = findStripes(sharp, leastStep * contrastOfBars(sharp));
  const row = blankImage(line.length * FINENESS, 1);
  let painted = 0;
  let colour = sharp[stripes[0]] < sharp[stripes[1]] ? BLACK : WHITE;
  for (let next = 1; next < stripes.length; next += 1) {
    const edge = Math.round(
      edgeBetween(sharp, stripes[next - 1], stripes[next], bolder) * FINENESS,
    );
    row.greys.fill(colour, painted, edge);
    painted = edge;
    colour = WHITE - colour;
  }
  row.greys.fill(colour, painted);
  return row;
}

/** Halfway up the steepest slope between two stripes. */
function edgeBetween(line, start, end, bolder) {
  const sign = Math.sign(line[end] - line[start]);
  const slopeAt = (at) => sign * (line[at + 1] - line[at]);
  let steepest = start;
  for (let at = start; at < end; at += 1) if (slopeAt(at) > slopeAt(steepest)) steepest = at;

  const from = Math.max(start, steepest - STRIPE);
  const to = Math.min(end, steepest + STRIPE);
  const level = (line[from] + line[to] + bolder * Math.abs(line[to] - line[from])) / 2;
  let before = from;
  while (before < to - 1 && sign * (line[before + 1] - level) < 0) before += 1;
  return before + 0.5 + (level - line[before]) / (line[before + 1] - line[before]);
}

/** Undoes some blur, by moving each grey further from the mean of its neighbours. */
function sharpened(line, amount) {
  const sharp = smoothed(smoothed(line, BLUR_REACH), BLUR_REACH);
  for (let at = 0; at < line.length; at += 1) {
    sharp[at] = line[at] + amount * (line[at] - sharp[at]);
  }
  return sharp;
}

/** Sharpening leaves a bright rim beside the outer bars, which would pass for a stripe. */
function withinRangeOf(line, sharp) {
  for (let start = 0; start < line.length; start += STRIPE) {
    const end = Math.min(line.length, start + (RANGE_REACH + 1) * STRIPE);
    let darkest = line[start];
    let lightest = line[start];
    for (let at = Math.max(0, start - RANGE_REACH * STRIPE); at < end; at += RANGE_STEP) {
      if (line[at] < darkest) darkest = line[at];
      if (line[at] > lightest) lightest = line[at];
    }
    for (let at = start; at < Math.min(line.length, start + STRIPE); at += 1) {
      sharp[at] = Math.max(darkest, Math.min(lightest, sharp[at]));
    }
  }
  return sharp;
}
