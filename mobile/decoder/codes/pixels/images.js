import { lengthOf, pointIn, times } from './frames.js';

// An image is `{ greys, width, height }`, with one byte a pixel, row after row.

export const BLACK = 0;
export const WHITE = 255;
const SMALLEST_SIDE = 32;

export function blankImage(width, height) {
  return { greys: new Uint8Array(width * height), width, height };
}

/**
 * A copy of the picture and ever smaller ones, each `shrink` times smaller. A code of any size has
 * details of a few pixels in one of them, so the finders need to know only that size.
 */
export function copiesOf(first) {
  const copies = [first];
  for (const { image, shrink } of copies) {
    const canHalve = Math.min(image.width, image.height) >= 2 * SMALLEST_SIDE;
    if (canHalve) copies.push({ image: halved(image), shrink: 2 * shrink });
  }
  return copies;
}

function halved({ greys, width, height }) {
  const half = blankImage(Math.floor(width / 2), Math.floor(height / 2));
  for (let y = 0; y < half.height; y += 1) {
    for (let x = 0; x < half.width; x += 1) {
      const at = 2 * y * width + 2 * x;
      const sum = greys[at] + greys[at + 1] + greys[at + width] + greys[at + width + 1];
      half.greys[y * half.width + x] = sum >> 2;
    }
  }
  return half;
}

/** The grey at any point, blended from the four nearest pixels. Outside, the border goes on. */
export function greyAt({ greys, width, height }, pointX, pointY) {
  const x = onImage(pointX, width);
  const y = onImage(pointY, height);
  const left = x | 0;
  const top = y | 0;
  const at = top * width + left;
  const upper = greys[at] + (greys[at + 1] - greys[at]) * (x - left);
  const lower = greys[at + width] + (greys[at + width + 1] - greys[at + width]) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** Counts from the middle of the first pixel, and stops just short of the last one's. */
function onImage(position, size) {
  const last = size - 1.001;
  if (position < 0.5) return 0;
  return position - 0.5 < last ? position - 0.5 : last;
}

/** What `frame` holds, straightened into an image of the given size. */
export function cutOut(copies, frame, width, height) {
  const cut = blankImage(Math.ceil(width), Math.ceil(height));
  const reduction = Math.min(lengthOf(frame.across) / width, lengthOf(frame.down) / height);
  const { image, shrink } = copies.findLast((copy) => copy.shrink <= reduction) ?? copies[0];
  const step = times(frame.across, 1 / cut.width / shrink);
  for (let y = 0; y < cut.height; y += 1) {
    const start = times(pointOfPixel(frame, cut, { x: 0.5, y: y + 0.5 }), 1 / shrink);
    for (let x = 0; x < cut.width; x += 1) {
      cut.greys[y * cut.width + x] = greyAt(image, start.x + x * step.x, start.y + x * step.y);
    }
  }
  return cut;
}

/** Leads a point of an image that was cut out of `frame` back to the picture. */
export function pointOfPixel(frame, { width, height }, { x, y }) {
  return pointIn(frame, x / width - 0.5, y / height - 0.5);
}

export function isInside({ width, height }, { x, y }) {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}
