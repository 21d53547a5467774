/** Bars are found only on the rows that crossed all of them, which can be a mere sliver. */
const THINNEST_BOX = 0.2;

export function longSide({ width, height }) {
  return Math.max(width, height);
}

function centreOf({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

export function grown({ x, y, width, height }, margin) {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** The whole pixels that two boxes share. */
export function overlapOf(a, b) {
  const x = Math.round(Math.max(a.x, b.x));
  const y = Math.round(Math.max(a.y, b.y));
  const right = Math.round(Math.min(a.x + a.width, b.x + b.width));
  const bottom = Math.round(Math.min(a.y + a.height, b.y + b.height));
  return { x, y, width: right - x, height: bottom - y };
}

export function boxAround(corners) {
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
export function inReadingOrder(things, boxOf) {
  const placed = things.map((thing) => ({ thing, box: boxOf(thing) }));
  const middleOf = ({ box }) => centreOf(box).y;
  const rows = [];
  for (const next of placed.sort((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows.at(-1);
    if (row && next.box.y < middleOf(row[0])) row.push(next);
    else rows.push([next]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.box.x - b.box.x)).map(({ thing }) => thing);
}
