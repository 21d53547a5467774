import { contrastOf, meanOf } from '../pixels/numbers.js';

/**
 * Counts the cells in an upright, square sample of what may be a code, and measures how much they
 * look like a code's: only two greys, in equal shares, evenly spread.
 */
export function measureCells({ greys, width: side }) {
  const mean = meanOf(greys);
  const contrast = contrastOf(greys);
  const darkInRows = new Float32Array(side);
  const darkInColumns = new Float32Array(side);
  let edgesAcross = 0;
  let edgesDown = 0;
  let distanceFromMean = 0;
  for (let y = 0; y < side; y += 1) {
    for (let x = 0; x < side; x += 1) {
      const at = y * side + x;
      const isDark = greys[at] < mean;
      if (x > 0 && isDark !== greys[at - 1] < mean) edgesAcross += 1;
      if (y > 0 && isDark !== greys[at - side] < mean) edgesDown += 1;
      if (isDark) darkInRows[y] += 1;
      if (isDark) darkInColumns[x] += 1;
      distanceFromMean += Math.abs(greys[at] - mean);
    }
  }

  // In a code, about every second cell differs from the one before it.
  const columns = (2 * edgesAcross) / side;
  const rows = (2 * edgesDown) / side;
  // By chance alone, a row of few cells differs more from the others than a row of many.
  const unevenness = (darkInLines, cells) => (contrastOf(darkInLines) / side) * Math.sqrt(cells);
  return {
    columns,
    rows,
    contrast,
    fewestCells: Math.min(columns, rows),
    twoGreys: distanceFromMean / greys.length / contrast,
    offHalfDark: Math.abs(meanOf(darkInRows) / side - 0.5),
    unevenLines: Math.max(unevenness(darkInRows, columns), unevenness(darkInColumns, rows)),
  };
}
