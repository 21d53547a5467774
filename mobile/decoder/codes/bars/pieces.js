import { holds, lengthOf, pointIn, withLength } from '../pixels/frames.js';
import { isInside } from '../pixels/images.js';
import { measureBars } from './measureBars.js';
import { scanLine, USUAL_WAYS } from './scanLine.js';
import { stripOf } from './strips.js';
import { usualWaysAgree } from './votes.js';

/** A piece of a longer code can pass for one of these. */
export const TYPES_LIKE_A_PIECE = ['itf', 'upc_e'];
const FEWEST_DIGITS = 6;
/** Such a code needs this much picture past its ends, as a share of its length. */
const LEAST_MARGIN = 0.04;
/** In widths of a stripe: how far past an end to look for more bars, and for a whole other code. */
const REACH = { bars: 40, code: 160 };
const LOOKS_LIKE_BARS = 0.15;
const MOST_TURN = (20 * Math.PI) / 180;
const LEVELS = [0, -0.3, 0.3];

/** Whether the code may go on past what was read: out of the picture, or beyond a torn patch. */
export async function mayBePiece(search, { content, frame }, stripeWidth) {
  if (!TYPES_LIKE_A_PIECE.includes(content.symbology)) return false;
  if (content.text.length < FEWEST_DIGITS) return true;

  for (const side of [-1, 1]) {
    if (!isInside(search.size, pointIn(frame, side * (0.5 + LEAST_MARGIN), 0))) return true;
    const beyond = (stripes) => frameBeside(frame, side, stripes * stripeWidth);
    const barsContinue = holdsBars(search, beyond(REACH.bars), stripeWidth);
    if (barsContinue && !(await holdsCode(search, beyond(REACH.code), stripeWidth))) return true;
  }
  return false;
}

function frameBeside(frame, side, length) {
  const centre = pointIn(frame, (side * (1 + length / lengthOf(frame.across))) / 2, 0);
  return { centre, across: withLength(frame.across, length), down: frame.down };
}

/** The rest of a code has bars that run the same way as those of the piece. */
function holdsBars({ copies, places }, frame, stripeWidth) {
  const placesThere = places.filter(
    (place) =>
      place.kind === 'bars' &&
      holds(frame, place.frame.centre) &&
      runAlike(frame.down, place.frame.down),
  );
  const measured = measureBars(copies, frame, stripeWidth / 2);
  return [measured, ...placesThere].some((place) => place?.promise >= LOOKS_LIKE_BARS);
}

function runAlike(first, second) {
  const cosine = (first.x * second.x + first.y * second.y) / lengthOf(first) / lengthOf(second);
  return Math.abs(cosine) > Math.cos(MOST_TURN);
}

async function holdsCode(search, frame, stripeWidth) {
  for (const level of LEVELS) {
    const votes = await scanLine(
      search,
      stripOf(frame, level, stripeWidth),
      stripeWidth,
      USUAL_WAYS,
    );
    if (usualWaysAgree(votes) && votes[0].content.text.length >= FEWEST_DIGITS) return true;
  }
  return false;
}
