import { decodeBlackAndWhite } from '../decode.js';
import { SQUARE_FORMATS } from '../formats.js';
import { blackAndWhite, negative, sharpened } from '../pixels/filters.js';
import {
  cornersOf,
  directionsTurnedBy,
  frameAround,
  lengthOf,
  withMargins,
} from '../pixels/frames.js';
import { cutOut } from '../pixels/images.js';

/** A patch often misses a code's solid border, and zxing needs some paper around that. */
const MARGIN = { cells: 7, share: 0.1 };
const LARGEST_SIDE = 800;
const LIGHT_REACH_IN_CELLS = 3;
const BLUR_REACH = 3;
const OPTIONS = {
  formats: [...SQUARE_FORMATS, 'PDF417', 'MicroPDF417'],
  tryRotate: true,
};

/** `thinner` shrinks the dark cells, by a share of the contrast, because ink spreads. */
export const USUAL_LOOK = { pixelsPerCell: 4, thinner: 0.3 };
export const FURTHER_LOOKS = [
  { pixelsPerCell: 4, thinner: 0.1, isFaceOn: true },
  { pixelsPerCell: 4, thinner: 0.15, isLightOnDark: true },
  { pixelsPerCell: 5, thinner: 0.15, sharpen: 3 },
  { pixelsPerCell: 4, thinner: 0.5 },
  { pixelsPerCell: 3, thinner: 0.1 },
  { pixelsPerCell: 6, thinner: 0.25 },
  { pixelsPerCell: 4, thinner: -0.2 },
];

/** Decodes a place as a code of square cells, with one of the looks above. */
export function readSquare({ size, copies }, place, look) {
  const { pixelsPerCell, thinner, sharpen, isLightOnDark, isFaceOn } = look;
  const { cut, frame } = straightened(copies, isFaceOn ? asIfFaceOn(place) : place, pixelsPerCell);
  let image = isLightOnDark ? negative(cut) : cut;
  if (sharpen) image = sharpened(image, BLUR_REACH, sharpen);
  const reach = LIGHT_REACH_IN_CELLS * pixelsPerCell;
  image = blackAndWhite(image, reach, Math.round(thinner * place.contrast));
  return decodeBlackAndWhite(image, frame, size, OPTIONS);
}

/** The slant of a tiny or damaged code is easily misjudged. */
function asIfFaceOn({ frame, cell }) {
  const directions = directionsTurnedBy(Math.atan2(frame.across.y, frame.across.x));
  const side = Math.sqrt(cell.width * cell.height);
  return {
    frame: frameAround(cornersOf(frame), directions, 0),
    cell: { width: side, height: side },
  };
}

/** The place and its surroundings as if seen from straight above: upright, with square cells. */
function straightened(copies, { frame: tight, cell }, pixelsPerCell) {
  const cells = Math.max(lengthOf(tight.across) / cell.width, lengthOf(tight.down) / cell.height);
  const margin = MARGIN.cells + MARGIN.share * cells;
  const frame = withMargins(tight, margin * cell.width, margin * cell.height);
  const scale = Math.min(pixelsPerCell, LARGEST_SIDE / (cells + 2 * margin));
  const width = (lengthOf(frame.across) / cell.width) * scale;
  const height = (lengthOf(frame.down) / cell.height) * scale;
  return { cut: cutOut(copies, frame, width, height), frame };
}
