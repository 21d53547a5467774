import { readBarcodes } from 'zxing-wasm/reader';
import { contentOf } from './formats.js';
import { cornersOf, directionsTurnedBy, frameAround, fromTo } from './pixels/frames.js';
import { isInside, pointOfPixel, WHITE } from './pixels/images.js';

/** Any other text mode rewrites GS1 data and control characters. */
const OPTIONS = { textMode: 'Plain', tryRotate: false, tryInvert: false, tryDownscale: false };
/** A grey times this has that grey as its red, green and blue. */
const EVERY_COLOUR = 0x010101;
/** Gives the frame of a read from a single row a height. */
const FRAME_MARGIN = 0.1;

/**
 * What zxing reads in an image that was cut out of `frame`.
 *
 * @returns reads, `{ content, frame, isDoubtful }`, each with its own frame in the picture
 */
export async function decode(image, frame, options) {
  const results = await readBarcodes(inColour(image), { ...OPTIONS, ...options });
  const toPicture = (point) => pointOfPixel(frame, image, point);
  return results.filter(({ text }) => text).map((result) => readOf(result, toPicture));
}

/** Decodes a black and white cut-out. A code at the picture's edge gets paper beside it. */
export function decodeBlackAndWhite(image, frame, size, options) {
  if (!cornersOf(frame).every((corner) => isInside(size, corner))) {
    whitenOutside(image, frame, size);
  }
  return decode(image, frame, { binarizer: 'FixedThreshold', ...options });
}

function whitenOutside(image, frame, size) {
  const { greys, width, height } = image;
  for (let y = 0; y < height; y += 1) {
    const isOutside = (x) =>
      !isInside(size, pointOfPixel(frame, image, { x: x + 0.5, y: y + 0.5 }));
    for (let x = 0; x < width && isOutside(x); x += 1) greys[y * width + x] = WHITE;
    for (let x = width - 1; x >= 0 && isOutside(x); x -= 1) greys[y * width + x] = WHITE;
  }
}

function inColour({ greys, width, height }) {
  const colours = new Uint32Array(greys.length);
  for (let at = 0; at < greys.length; at += 1) colours[at] = greys[at] * EVERY_COLOUR;
  return { data: new Uint8ClampedArray(colours.buffer), width, height };
}

function readOf(result, toPicture) {
  const { topLeft, topRight, bottomRight, bottomLeft } = result.position;
  const corners = [topLeft, topRight, bottomRight, bottomLeft].map(toPicture);
  const top = fromTo(corners[0], corners[1]);
  const { UEC: unusedErrorCorrection } = JSON.parse(result.extra || '{}');
  return {
    content: contentOf(result),
    frame: frameAround(corners, directionsTurnedBy(Math.atan2(top.y, top.x)), FRAME_MARGIN),
    // With none of it left, nothing shows whether the repair was right.
    isDoubtful: unusedErrorCorrection === 0,
  };
}
