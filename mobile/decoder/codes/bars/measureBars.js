import { lengthOf } from '../pixels/frames.js';
import { findStripes, smoothed } from '../pixels/lines.js';
import { likenessOf, medianOf, promiseOf } from '../pixels/numbers.js';
import { contrastOfBars, lineAlong, stripOf } from './strips.js';

const LEVELS = [0, -0.25, 0.25];
/** The bars may be finer than the pixels of the copy in which they were found. */
const SAMPLES_PER_PIXEL = 3;
const FINEST_STEP = 0.5;
const LEAST_STEP = { greys: 6, perContrast: 0.4 };
const FEWEST_STRIPES = 14;
/** In widths of a stripe. Bars look the same this much further down, and letters do not. */
const COMPARED_DISTANCE = 3;

const SIGNS_OF_BARS = {
  stripes: { poor: 10, good: 40 },
  heightInStripes: { poor: 1, good: 9 },
  contrast: { poor: 0, good: 35 },
  likenessFurtherDown: { poor: 0.35, good: 0.93 },
  stripedShare: { poor: 0.4, good: 0.85 },
  // The stripes of a fence or a shirt are all alike.
  likenessFurtherOn: { poor: 0.9, good: 0.55 },
};

/**
 * Takes a closer look at a frame that `findBars` saw in a copy `shrink` times smaller.
 *
 * @returns a place with its `stripeWidth` and `contrast`, or null when it has too few stripes
 */
export function measureBars(copies, frame, shrink) {
  const step = Math.max(FINEST_STEP, shrink / SAMPLES_PER_PIXEL);
  const lineAt = (level) =>
    lineAlong(copies, stripOf(frame, level, 3 * step), lengthOf(frame.across) / step, 2);
  const { level, stripes, contrast } = fullestLine(lineAt);
  if (stripes.length < FEWEST_STRIPES) return null;

  const pairWidth = medianOf(stripes.slice(2).map((at, index) => at - stripes[index]));
  const stripeWidth = (pairWidth / 2) * step;
  const heightInStripes = lengthOf(frame.down) / stripeWidth;
  const apart = Math.min(COMPARED_DISTANCE / heightInStripes, 0.5) / 2;
  const [above, below] = [-apart, apart].map((by) => detailOf(lineAt(level + by), pairWidth));
  const measures = {
    stripes: stripes.length,
    heightInStripes,
    contrast,
    likenessFurtherDown: likenessOf(above, below),
    stripedShare: (stripes.length * stripeWidth) / lengthOf(frame.across),
    likenessFurtherOn: likenessOf(above.subarray(pairWidth), above.subarray(0, -pairWidth)),
  };
  return {
    kind: 'bars',
    frame,
    stripeWidth,
    contrast,
    promise: promiseOf(measures, SIGNS_OF_BARS),
  };
}

function fullestLine(lineAt) {
  let fullest = { stripes: [] };
  for (const level of LEVELS) {
    const line = lineAt(level);
    const contrast = contrastOfBars(line);
    const stripes = findStripes(
      line,
      Math.max(LEAST_STEP.greys, contrast * LEAST_STEP.perContrast),
    );
    if (stripes.length > fullest.stripes.length) fullest = { level, stripes, contrast };
    // Most frames hold just the edge of some object.
    if (fullest.stripes.length < FEWEST_STRIPES / 2) break;
  }
  return fullest;
}

/** The line without its slow changes of light. */
function detailOf(line, reach) {
  const detail = smoothed(line, reach);
  for (let at = 0; at < line.length; at += 1) detail[at] = line[at] - detail[at];
  return detail;
}
