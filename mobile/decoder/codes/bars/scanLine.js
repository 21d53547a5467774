import { decodeBlackAndWhite } from '../decode.js';
import { BAR_FORMATS } from '../formats.js';
import { lengthOf } from '../pixels/frames.js';
import { WHITE } from '../pixels/images.js';
import { byEdges, byLevel, STRIPE } from './blackOrWhite.js';
import { hasEvenDigits } from './evenDigits.js';
import { lineAlong } from './strips.js';

const LONGEST_LINE = 8000;
const ROWS_PER_LINE = 3;
const OPTIONS = { formats: BAR_FORMATS, minLineCount: 1 };

/** The last one mends white streaks, and so disagrees where those have misled the others. */
export const USUAL_WAYS = [
  (line) => byLevel(line, { sharpen: 2 }),
  (line) => byEdges(line, { sharpen: 3, leastStep: 0.9 }),
  (line) => byEdges(line, { sharpen: 2, leastStep: 0.4, bolder: 0.4 }),
];
const WAYS_FOR_BLUR = [
  (line) => byLevel(line, { sharpen: 5 }),
  (line) => byEdges(line, { sharpen: 4, leastStep: 0.4 }),
  (line) => byEdges(line, { sharpen: 2, leastStep: 0.25 }),
];
/** Sharpening would make a thin streak look like a gap. */
const WAYS_FOR_STREAKS = [
  (line) => byLevel(line, { sharpen: 0 }),
  (line) => byEdges(line, { sharpen: 0, leastStep: 1.3, bolder: 0.3 }),
];
const WAYS_FOR_LIGHT_BARS = USUAL_WAYS.slice(0, 2).map((way) => (line) => way(negativeOf(line)));
export const ALL_WAYS = [
  ...USUAL_WAYS,
  ...WAYS_FOR_BLUR,
  ...WAYS_FOR_STREAKS,
  ...WAYS_FOR_LIGHT_BARS,
];

/**
 * Decodes the line along a strip, turned into black and white in each of `ways`.
 *
 * @returns votes: reads that also have their `strip`, their `way` and whether each `isSound`
 */
export async function scanLine({ copies, size }, strip, stripeWidth, ways) {
  const length = Math.min(LONGEST_LINE, (lengthOf(strip.across) / stripeWidth) * STRIPE);
  const line = lineAlong(copies, strip, length, ROWS_PER_LINE);
  const votes = [];
  for (const way of ways) {
    const row = way(line);
    for (const read of await decodeBlackAndWhite(row, strip, size, OPTIONS)) {
      votes.push({ ...read, strip, way, isSound: hasEvenDigits(read, row, strip) });
    }
  }
  return votes;
}

function negativeOf(line) {
  return line.map((grey) => WHITE - grey);
}
