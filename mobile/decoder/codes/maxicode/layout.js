// A MaxiCode is a honeycomb of dots around a bullseye. Distances are in widths of a dot.

export const ROWS = 33;
export const COLUMNS = 30;
/** From the centre to the middle of the gap inside the outer ring. */
export const GAP_RADIUS = 3.25;
const BULLSEYE = { row: 16, column: 14, radius: 4.55 };
const ROW_HEIGHT = Math.sqrt(3) / 2;

/** Odd rows are shifted by half a dot, and have one dot fewer. */
function dotAt([row, column]) {
  const x = column + (row % 2) / 2 - BULLSEYE.column;
  const y = (row - BULLSEYE.row) * ROW_HEIGHT;
  return { row, column, x, y, distance: Math.hypot(x, y) };
}

function dotsOfRow(row) {
  return Array.from({ length: COLUMNS - (row % 2) }, (_, column) => dotAt([row, column]));
}

export const DOTS = Array.from({ length: ROWS }, (_, row) => dotsOfRow(row))
  .flat()
  .filter(({ distance }) => distance > BULLSEYE.radius);

// These dots are the same in every MaxiCode, and so tell which way is up.
// prettier-ignore
export const ALWAYS_DARK = [
  [9, 10], [9, 11], [10, 11], [15, 7], [16, 8], [16, 20], [17, 20], [22, 10], [23, 10], [22, 17],
  [23, 17],
].map(dotAt);
// prettier-ignore
export const ALWAYS_LIGHT = [
  [9, 17], [10, 17], [10, 18], [16, 7], [16, 21], [22, 11], [23, 16],
].map(dotAt);
