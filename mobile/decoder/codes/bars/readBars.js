import { lengthOf, withMargins } from '../pixels/frames.js';
import { spreadBetween } from '../pixels/numbers.js';
import { mayBePiece } from './pieces.js';
import { ALL_WAYS, scanLine, USUAL_WAYS } from './scanLine.js';
import { stripOf } from './strips.js';
import { countVotes, soundVotesAgree, strongCheckHolds, usualWaysAgree } from './votes.js';

/** A line runs on past the frame, which may have missed the code's ends. */
const LEAST_MARGIN_IN_STRIPES = 20;
/** In widths of a stripe. A thick line evens out grain, and a thin one suits bars that fan out. */
const THICK = 2.5;
const THIN = 0.5;
const MOST_SHARE_OF_HEIGHT = 0.25;

export const QUICK_LOOK = {
  lines: [-0.35, 0, 0.35].map((level) => ({ level, thickness: THICK })),
  margin: 0.15,
  ways: USUAL_WAYS,
  proofs: [usualWaysAgree],
};
export const CLOSE_LOOK = {
  lines: spreadBetween(-0.55, 0.55, 14).map((level, index) => ({
    level,
    thickness: index % 2 === 0 ? THICK : THIN,
  })),
  margin: 0.4,
  ways: ALL_WAYS,
  proofs: [usualWaysAgree, soundVotesAgree, strongCheckHolds],
};

/** Decodes several lines across the bars of a place, and gives the reads that they agree on. */
export async function readBars(search, { frame, stripeWidth }, { lines, margin, ways, proofs }) {
  const atSides = Math.max(lengthOf(frame.across) * margin, stripeWidth * LEAST_MARGIN_IN_STRIPES);
  const wide = withMargins(frame, atSides, 0);
  const thickest = lengthOf(frame.down) * MOST_SHARE_OF_HEIGHT;
  for (const { level, thickness } of lines) {
    const strip = stripOf(wide, level, Math.min(thickness * stripeWidth, thickest));
    search.votes.push(...(await scanLine(search, strip, stripeWidth, ways)));
  }

  const reads = [];
  for (const read of countVotes(search.votes, wide, proofs)) {
    if (!(await mayBePiece(search, read, stripeWidth))) reads.push(read);
  }
  return reads;
}
