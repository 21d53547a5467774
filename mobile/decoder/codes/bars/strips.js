import { pointIn, withLength } from '../pixels/frames.js';
import { cutOut } from '../pixels/images.js';
import { contrastOf } from '../pixels/numbers.js';

/** A thin strip across a frame, at `level`: -0.5 is its top and 0.5 its bottom. */
export function stripOf(frame, level, thickness) {
  const down = withLength(frame.down, thickness);
  return { centre: pointIn(frame, 0, level), across: frame.across, down };
}

/** The mean of several rows has less grain than one row, and the same bars. */
export function lineAlong(copies, strip, length, rows) {
  const { greys, width } = cutOut(copies, strip, length, rows);
  const line = new Float32Array(width);
  for (let y = 0; y < rows; y += 1) {
    for (let x = 0; x < width; x += 1) line[x] += greys[y * width + x] / rows;
  }
  return line;
}

/** Judged in the middle, because the ends of a line lie beside the code. */
export function contrastOfBars(line) {
  return contrastOf(line.subarray(line.length / 3, (2 * line.length) / 3));
}
