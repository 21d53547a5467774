import {
  cornersOf,
  frameAround,
  holds,
  lengthOf,
  sharesIn,
  withLength,
  withMargins,
} from '../pixels/frames.js';
import { USUAL_WAYS } from './scanLine.js';

// Bars have no error correction, so damage can turn a code into another that looks right.
// It seldom does so on every line, and in every way of turning the line black and white.

const FEWEST = { lines: 2, ways: 2, soundVotes: 2 };
/** Their check misses at most one misread in a hundred. A check digit misses one in ten. */
const TYPES_WITH_STRONG_CHECK = ['code128', 'code93'];
/** A text needs this many votes for each one that reads the same bars differently. */
const VOTES_PER_RIVAL = 5;
/** The bars go on a little above and below the outermost lines. As a share of their height. */
const OVERREACH = 0.15;

// Each of these three proofs takes the votes for one text.

export function usualWaysAgree(votes) {
  return USUAL_WAYS.every((way) => votes.some((vote) => vote.way === way));
}

export function soundVotesAgree(votes) {
  const sound = votes.filter(({ isSound }) => isSound);
  return sound.length >= FEWEST.soundVotes && countDifferent(votes, 'way') >= FEWEST.ways;
}

export function strongCheckHolds(votes) {
  const hasStrongCheck = TYPES_WITH_STRONG_CHECK.includes(votes[0].content.symbology);
  return hasStrongCheck && countDifferent(votes, 'strip') > FEWEST.lines;
}

/**
 * The reads whose votes inside `bars` are hardly disputed, and pass one of `proofs`. Votes cast in
 * earlier looks count too, so a read that was once disputed cannot slip through later.
 */
export function countVotes(allVotes, bars, proofs) {
  const margin = lengthOf(bars.down) * OVERREACH;
  const area = withMargins(bars, 0, margin);
  const votes = allVotes.filter(({ frame }) => holds(area, frame.centre));

  return [...new Set(votes.map(({ content }) => content.text))].flatMap((text) => {
    const backers = votes.filter(({ content }) => content.text === text);
    const rivals = votes.filter((vote) => disputes(vote, backers[0], bars));
    if (backers.length < rivals.length * VOTES_PER_RIVAL) return [];
    if (countDifferent(backers, 'strip') < FEWEST.lines) return [];
    if (!proofs.some((proves) => proves(backers))) return [];

    const corners = backers.flatMap(({ frame }) => cornersOf(frame));
    const sides = { across: withLength(bars.across, 1), down: withLength(bars.down, 1) };
    const frame = withMargins(frameAround(corners, sides, 0), 0, margin);
    return { content: backers[0].content, frame };
  });
}

/** A line that leaves the bars early reads a piece of the text, which is no dispute. */
function disputes(vote, { content, frame }, bars) {
  if (content.text.includes(vote.content.text)) return false;
  const apart = Math.abs(sharesIn(bars, vote.frame.centre).x - sharesIn(bars, frame.centre).x);
  const reach = (lengthOf(vote.frame.across) + lengthOf(frame.across)) / 2;
  return apart * lengthOf(bars.across) < reach;
}

function countDifferent(votes, field) {
  return new Set(votes.map((vote) => vote[field])).size;
}
