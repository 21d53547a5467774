import { measureBars } from './bars/measureBars.js';
import { TYPES_LIKE_A_PIECE } from './bars/pieces.js';
import { CLOSE_LOOK, readBars } from './bars/readBars.js';
import { decode } from './decode.js';
import { ALL_FORMATS, TYPES_OF_ONE_LINE } from './formats.js';

const OPTIONS = { formats: ALL_FORMATS, tryRotate: true, tryInvert: true };

/** Lets zxing search the whole of a copy, for codes that our finders overlooked. */
export async function glance(search, { image, shrink }) {
  const { findings, copies } = search;
  const whole = frameOfSize(image.width * shrink, image.height * shrink);
  const reads = await decode(image, whole, OPTIONS);

  /** Bars count only once several lines have voted for them. */
  function checked(read) {
    if (!TYPES_OF_ONE_LINE.includes(read.content.symbology)) return [read];
    // zxing's rows may cross these at a slant, and so leave them before their end.
    if (TYPES_LIKE_A_PIECE.includes(read.content.symbology)) return [];
    const place = measureBars(copies, read.frame, shrink);
    return place ? readBars(search, place, CLOSE_LOOK) : [];
  }

  for (const read of reads) {
    if (!findings.hasCodeAt(read.frame.centre)) findings.add(await checked(read));
  }
}

function frameOfSize(width, height) {
  const centre = { x: width / 2, y: height / 2 };
  return { centre, across: { x: width, y: 0 }, down: { x: 0, y: height } };
}
