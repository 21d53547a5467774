import { contentOf } from './formats.js';

/** Bars read alike on this many rows of pixels need no second look. */
const SURE_LINES = 6;
/** A misread shows on far fewer rows than the true read of the same bars. */
const MISREAD_RATIO = 3;
/** Bars are found only on the rows that crossed all of them, which can be a mere sliver. */
const THINNEST_BOX = 0.2;

/** One read of one code in one view. A code with error correction has no lines to count. */
export function sightingOf(result, toPicture) {
  const corners = Object.values(result.position).map(toPicture);
  return {
    content: contentOf(result),
    box: boxAround(corners),
    lines: result.lineCount || Infinity,
  };
}

/** The best sighting of each text, less the misreads. Doubtful ones wait for the last pass. */
export function trustedSightings(sightings, { isLastPass }) {
  const best = new Map();
  for (const sighting of sightings) {
    const { text } = sighting.content;
    if (text && sighting.lines > (best.get(text)?.lines ?? 0)) best.set(text, sighting);
  }
  return [...best.values()]
    .filter(({ lines }) => isLastPass || lines >= SURE_LINES)
    .filter((sighting) => !sightings.some((other) => overrules(other, sighting)));
}

function overrules(other, { lines, box }) {
  return other.lines > lines * MISREAD_RATIO && overlap(other.box, box);
}

function overlap(a, b) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function boxAround(corners) {
  const across = spanOf(corners.map(({ x }) => x));
  const down = spanOf(corners.map(({ y }) => y));
  const width = Math.max(across.length, down.length * THINNEST_BOX);
  const height = Math.max(down.length, across.length * THINNEST_BOX);
  return { x: across.middle - width / 2, y: down.middle - height / 2, width, height };
}

function spanOf(numbers) {
  const [low, high] = [Math.min(...numbers), Math.max(...numbers)];
  return { middle: (low + high) / 2, length: high - low + 1 };
}

/** Row by row from the top, and from the left within a row. */
export function inReadingOrder(sightings) {
  const middleOf = ({ box }) => box.y + box.height / 2;
  const rows = [];
  for (const sighting of [...sightings].sort((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows.at(-1);
    if (row && sighting.box.y < middleOf(row[0])) row.push(sighting);
    else rows.push([sighting]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.box.x - b.box.x));
}
