import { isKnownHeading, isSameHeading, namesACode } from '../mapping/headings.js';

/** A header is told from other lines by its first cells. */
const CELLS_LOOKED_AT = 100;
/** A number, a code or an e-mail address. */
const DATA = /^[^\s\d@]*[\d@]\S*$/;

/**
 * Picks the reading of a file, and the line in it, that looks most like a header. `usedHeadings` are
 * those that the caller named or earlier files had.
 *
 * @returns {{ reading: object, headerLine: number, hasCodeHeading: boolean }} line 0 for no header
 */
export function findHeader(readings, usedHeadings) {
  const isUsed = (cell) => usedHeadings.some((heading) => isSameHeading(heading, cell));
  const lines = readings.flatMap((reading) => describeLines(reading, isUsed));
  const [best] = lines
    .filter(isClearlyHeader)
    .filter((line, index, headers) => !headers.some((above) => isRowBelow(line, above)))
    .sort((one, other) => other.score - one.score || other.width - one.width);
  return best ?? guessByShape(readings, lines);
}

function describeLines(reading, isUsed) {
  const lines = [];
  for (const { cells, line } of reading.top) {
    const filled = cells.filter((cell) => cell.trim());
    const first = filled.slice(0, CELLS_LOOKED_AT).map((cell) => cell.trim());
    const known = first.filter((cell) => isKnownHeading(cell) || isUsed(cell));
    const hasData = first.some((cell) => DATA.test(cell) && !known.includes(cell));
    lines.push({
      reading,
      headerLine: line,
      width: filled.length,
      score: known.length - (hasData ? 1 : 0),
      hasCodeHeading: known.some((cell) => namesACode(cell) || isUsed(cell)),
      startsWithKnown: known.includes(first[0]),
      isWidestSoFar: lines.every(({ width }) => width < filled.length),
    });
  }
  return lines;
}

/** One known word alone may also be a title, or a product from the Value range. */
function isClearlyHeader({ score, hasCodeHeading, startsWithKnown, isWidestSoFar }) {
  if (!hasCodeHeading) return score > 1 && isWidestSoFar;
  return score > 1 || (score === 1 && (startsWithKnown || isWidestSoFar));
}

/** A row such as "Guest, Ticket" can hold more known words than its own header. */
function isRowBelow(line, header) {
  const isBelow = line.reading === header.reading && line.headerLine > header.headerLine;
  return isBelow && header.hasCodeHeading && line.width <= header.width;
}

/** The table starts at its first full line, which is a header unless it holds data. */
function guessByShape(readings, allLines) {
  const linesOf = (reading) => allLines.filter((line) => line.reading === reading);
  const countSplit = (reading) => linesOf(reading).filter(({ width }) => width > 1).length;
  const [reading] = [...readings].sort((one, other) => countSplit(other) - countSplit(one));

  const lines = linesOf(reading);
  const widest = Math.max(...lines.map(({ width }) => width));
  const first = lines.find(({ width }) => width * 2 > widest);
  const startsWithData = lines.slice(0, lines.indexOf(first) + 1).some(({ score }) => score < 0);
  const headerLine = first && !startsWithData ? first.headerLine : 0;
  return { reading, headerLine, hasCodeHeading: false };
}
