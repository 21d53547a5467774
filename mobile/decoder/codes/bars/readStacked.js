import { decodeBlackAndWhite } from '../decode.js';
import { STACKED_FORMATS } from '../formats.js';
import { blackAndWhite, sharpened } from '../pixels/filters.js';
import { lengthOf, withMargins } from '../pixels/frames.js';
import { cutOut } from '../pixels/images.js';

/** Of the cut-out, in pixels. */
const WIDTH = { perStripe: 6, most: 2000 };
const HEIGHT = { perStripe: 3, most: 500 };
const SIDE_MARGIN = { share: 0.2, stripes: 25 };
const TOP_MARGIN = { share: 0.3, stripes: 6 };
const BLUR_REACH = 2;
const SHARPEN = 2;
const LIGHT_REACH = 20;
const GRAIN_PER_CONTRAST = 0.1;

/** Decodes a place as several rows of bars, such as PDF417, which zxing reads only when level. */
export function readStacked({ size, copies }, { frame, stripeWidth, contrast }) {
  const wide = withRoomAround(frame, stripeWidth);
  const width = pixelsAlong(wide.across, stripeWidth, WIDTH);
  const height = pixelsAlong(wide.down, stripeWidth, HEIGHT);
  const sharp = sharpened(cutOut(copies, wide, width, height), BLUR_REACH, SHARPEN);
  const image = blackAndWhite(sharp, LIGHT_REACH, Math.round(contrast * GRAIN_PER_CONTRAST));
  return decodeBlackAndWhite(image, wide, size, { formats: STACKED_FORMATS });
}

function withRoomAround(frame, stripeWidth) {
  const marginFor = (side, { share, stripes }) =>
    Math.max(lengthOf(side) * share, stripeWidth * stripes);
  const atSides = marginFor(frame.across, SIDE_MARGIN);
  return withMargins(frame, atSides, marginFor(frame.down, TOP_MARGIN));
}

function pixelsAlong(side, stripeWidth, { perStripe, most }) {
  return Math.min(most, (lengthOf(side) / stripeWidth) * perStripe);
}
