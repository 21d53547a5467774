import { createFindings } from './findings.js';
import { cornersOf, scaled } from './pixels/frames.js';
import { likelyPlaces } from './places.js';
import { STEPS } from './steps.js';

const SURELY_A_CODE = 0.8;
const INNER_PART = 0.5;

/**
 * Finds the places in a picture that look like codes, and has zxing decode a small, straightened
 * cut-out of each. `drawCopy(shrink)` gives the picture in grey, that many times smaller.
 * `onStep` gets all codes so far, and the share of the steps that is done.
 *
 * @returns the places of the codes that were found and not read
 */
export async function searchPicture({ size, drawCopy }, { onStep, mayGoOn }) {
  const findings = createFindings();
  const search = { size, drawCopy, copies: [], places: [], votes: [], findings, mayGoOn };
  for (const [index, step] of STEPS.entries()) {
    if (!(await mayGoOn())) break;
    await step(search);
    onStep(findings.codes, (index + 1) / STEPS.length);
  }

  const unread = likelyPlaces(search.places.filter(findings.isUnread));
  return unread.filter((place) => place.promise >= SURELY_A_CODE && !liesOnCode(place, findings));
}

/** The frame of a read may cover only a part of its bars. The rest is no second code. */
function liesOnCode({ frame }, findings) {
  return cornersOf(scaled(frame, INNER_PART)).some(findings.hasCodeAt);
}
