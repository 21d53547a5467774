import { boxAround, centreOf, contains, grown, longSide } from './boxes.js';
import { contentOf } from './formats.js';

/** Bars read alike on this many rows of pixels need no second look. */
const SURE_LINES = 8;
/** A misread shows on far fewer rows than the true read of the same bars. */
const MISREAD_RATIO = 3;
/** A piece of a longer code can pass for one of these. */
const TYPES_LIKE_A_PIECE = ['itf', 'upc_e'];
/** Such a code needs this much picture past its ends, and to be read this high, for its length. */
const MARGIN_PER_LENGTH = 0.04;
const HEIGHT_PER_LENGTH = 0.06;

/** What zxing's results for one view show. `lines` says how well each was seen. */
export function sightingsOf(results, { region, angle = 0, inverted }, toPicture) {
  const sightings = results.map((result) => ({
    ...sightingOf(result, toPicture),
    angle,
    inverted,
  }));
  return sightings.filter((sighting) => sighting.content.text && !mayBeCutOff(sighting, region));
}

function sightingOf(result, toPicture) {
  const content = contentOf(result);
  const { topLeft, topRight, bottomRight, bottomLeft } = result.position;
  const corners = [topLeft, topRight, bottomRight, bottomLeft].map(toPicture);
  const isSliver = distance(topLeft, bottomLeft) < distance(topLeft, topRight) * HEIGHT_PER_LENGTH;
  // A row that leaves tilted bars through their top has crossed only a piece of them.
  const mayBePiece = isSliver && TYPES_LIKE_A_PIECE.includes(content.symbology);
  const lines = mayBePiece ? 1 : linesOf(result);
  return { content, corners, box: boxAround(corners), lines, mayBePiece };
}

/** A code with error correction has no lines. It is beyond doubt while some was left unused. */
function linesOf({ lineCount, extra }) {
  if (lineCount > 0) return lineCount;
  const { UEC: unusedErrorCorrection } = JSON.parse(extra || '{}');
  return unusedErrorCorrection === 0 ? 1 : Infinity;
}

function distance(a, b) {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function mayBeCutOff({ content, corners, box }, region) {
  if (!TYPES_LIKE_A_PIECE.includes(content.symbology)) return false;
  const inner = grown(region, -longSide(box) * MARGIN_PER_LENGTH);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const ends = [boxAround([topLeft, bottomLeft]), boxAround([topRight, bottomRight])];
  return !ends.every((end) => contains(inner, centreOf(end)));
}

/**
 * The best sighting of each text, less the misreads. A `doubtful` one counts as `confirmed` when
 * it was seen at two angles, but that is final only once no view is left to overrule it.
 */
export function weighSightings(sightings) {
  const best = new Map();
  for (const sighting of sightings) {
    const { text } = sighting.content;
    if (sighting.lines > (best.get(text)?.lines ?? 0)) best.set(text, sighting);
  }
  const standing = [...best.values()].filter((one) => !sightings.some((by) => overrules(by, one)));
  const doubtful = standing.filter(({ lines }) => lines < SURE_LINES);
  return {
    sure: standing.filter(({ lines }) => lines >= SURE_LINES),
    doubtful,
    confirmed: doubtful.filter((one) => sightings.some((by) => confirms(by, one))),
  };
}

function overrules(other, { lines, box }) {
  const linesToBeat = lines < SURE_LINES ? lines : lines * MISREAD_RATIO;
  return other.lines > linesToBeat && contains(other.box, centreOf(box));
}

function confirms(other, { content, angle }) {
  return !other.mayBePiece && other.content.text === content.text && other.angle !== angle;
}
