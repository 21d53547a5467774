import { pointIn, sharesIn } from '../pixels/frames.js';
import { WHITE } from '../pixels/images.js';

/** The digits in each half of a shop's code. Guard stripes stand before and between the halves. */
const HALVES = { ean13: [6, 6], upc_a: [6, 6], ean8: [4, 4], upc_e: [6] };
const GUARD_STRIPES = [3, 5];
const STRIPES_PER_DIGIT = 4;
/** In widths of the thinnest stripe. */
const DIGIT_WIDTH = 7;
const MOST_OFF_NEIGHBOUR = 0.7;
const MOST_OFF_WHOLE = 0.4;

/**
 * All digits of an EAN or UPC are equally wide, and each stripe is a whole number of thin ones. A
 * streak or a scratch that turns one digit into another nearly always breaks that, and zxing does
 * not look. Other types pass.
 */
export function hasEvenDigits({ content, frame }, row, strip) {
  const halves = HALVES[content.symbology];
  if (!halves) return true;

  const pixelOf = (share) => (sharesIn(strip, pointIn(frame, share, 0)).x + 0.5) * row.width;
  const digits = digitsOf(edgesOf(row, pixelOf(-0.5), pixelOf(0.5)), halves);
  return digits.every(
    (digit, index) => isWhole(digit) && isAsWide(digit, digits[index - 1] ?? digit),
  );
}

/** How far from the code's start each of its stripes begins. It may run from right to left. */
function edgesOf({ greys }, start, end) {
  const step = Math.sign(end - start);
  const edges = [];
  let colour = WHITE;
  for (let distance = 0; distance <= Math.abs(end - start); distance += 1) {
    const next = greys[Math.round(start) + step * distance] ?? WHITE;
    if (next !== colour) edges.push(distance);
    colour = next;
  }
  return edges;
}

/** The five edges of each digit. */
function digitsOf(edges, halves) {
  const digits = [];
  let first = 0;
  for (const [half, count] of halves.entries()) {
    first += GUARD_STRIPES[half];
    for (let digit = 0; digit < count; digit += 1) {
      digits.push(edges.slice(first, first + STRIPES_PER_DIGIT + 1));
      first += STRIPES_PER_DIGIT;
    }
  }
  return digits;
}

function thinStripeOf(digit) {
  return (digit.at(-1) - digit[0]) / DIGIT_WIDTH;
}

/** A bar is measured together with the gap beside it, so that bold print does not matter. */
function isWhole(digit) {
  const pairs = [digit[2] - digit[0], digit[3] - digit[1]].map(
    (pair) => pair / thinStripeOf(digit),
  );
  return pairs.every((pair) => Math.abs(pair - Math.round(pair)) < MOST_OFF_WHOLE);
}

function isAsWide(digit, neighbour) {
  return (
    Math.abs(thinStripeOf(digit) / thinStripeOf(neighbour) - 1) * DIGIT_WIDTH < MOST_OFF_NEIGHBOUR
  );
}
