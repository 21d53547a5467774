import { isUtf8 } from 'node:buffer';
import { KB, MB } from '@scanstead/core/common/limits.js';
import { describeByteLimit, formatCount } from '@scanstead/core/common/text.js';
import { TOP_LINES } from '@scanstead/core/schemas/import.js';
import Papa from 'papaparse';
import { withoutFormulaGuards } from '../../exports/formulaGuards.js';
import { badFile } from './refusals.js';

const DELIMITERS = [',', ';', '\t', '|'];
/** Parsed in a few milliseconds, so that neither the thread nor the memory is taken up. */
const PIECE_BYTES = 32 * KB;
const LONGEST_ROW_BYTES = 4 * MB;
const LONGEST_HEADER = 64_000;
const MOST_HEADER_LINES = 10;
/** Room for every row that a spreadsheet can have, since some save their empty rows too. */
const MAX_LINES = 2_000_000;
const [CR, LF] = Buffer.from('\r\n');

/**
 * The ways to read a CSV file, one for each delimiter.
 *
 * @returns {import('./openTable.js').Reading[]} whose lines are numbered as an editor shows them
 */
export function readCsv(bytes) {
  if (!isUtf8(bytes)) {
    throw badFile(
      'This file is not UTF-8 text. In your spreadsheet, save it as XLSX or "CSV UTF-8".',
    );
  }
  const topEnd = Math.min(endOfLines(bytes, TOP_LINES), LONGEST_ROW_BYTES);
  const topLines = decode(bytes, 0, topEnd).split(/\r\n|\r|\n/, TOP_LINES);
  return DELIMITERS.map((delimiter) => {
    const top = topLines.map((_, index) => rowStartingAt(topLines, index, delimiter));
    function piecesAfter(line, isDownload) {
      return readPieces(bytes, top[line - 1]?.lastLine ?? line, { delimiter, isDownload });
    }
    return { delimiter, top, piecesAfter, asStored: withoutFormulaGuards };
  });
}

/** A quoted heading may go over a few lines, but a stray quote in a title takes none with it. */
function rowStartingAt(lines, index, delimiter) {
  const text = lines
    .slice(index, index + MOST_HEADER_LINES)
    .join('\n')
    .slice(0, LONGEST_HEADER);
  const { data, errors } = parse(text, { delimiter });
  const [cells = []] = errors[0]?.row === 0 ? parse(text.split('\n')[0], { delimiter }).data : data;
  return { cells, line: index + 1, lastLine: index + countLines(cells) };
}

function countLines(cells) {
  return cells.join('').split('\n').length;
}

function* readPieces(bytes, headerLine, dialect) {
  let start = endOfLines(bytes, headerLine);
  let line = headerLine + 1;
  while (start < bytes.length) {
    const { data, errors, end, hasQuotes } = parseWholeRows(bytes, start, dialect);
    const rows = [];
    for (const cells of data) {
      rows.push({ cells, line });
      line += hasQuotes ? countLines(cells) : 1;
    }
    if (errors.length > 0) throw badQuote(rows[errors[0].row].line);
    if (line > MAX_LINES) throw badFile(`A file can have at most ${formatCount(MAX_LINES)} lines.`);
    yield rows;
    start = end;
  }
}

/** Takes a longer piece for as long as the last line ends inside a quoted cell. */
function parseWholeRows(bytes, start, dialect, size = PIECE_BYTES) {
  const end = nextLineStart(bytes, start + size);
  const text = decode(bytes, start, end);
  const { data, errors } = parse(text, dialect);
  const isCutShort = errors[0]?.code === 'MissingQuotes' && end < bytes.length;
  if (isCutShort && size < LONGEST_ROW_BYTES) {
    return parseWholeRows(bytes, start, dialect, size * 2);
  }
  return { data, errors, end, hasQuotes: text.includes('"') };
}

function endOfLines(bytes, count) {
  let end = 0;
  for (let passed = 0; passed < count; passed += 1) end = nextLineStart(bytes, end);
  return end;
}

function nextLineStart(bytes, from) {
  for (let at = from; at < from + LONGEST_ROW_BYTES; at += 1) {
    if (at >= bytes.length) return bytes.length;
    if (bytes[at] === LF || (bytes[at] === CR && bytes[at + 1] !== LF)) return at + 1;
  }
  throw badFile(`A line can be at most ${describeByteLimit(LONGEST_ROW_BYTES)} long.`);
}

function decode(bytes, start, end) {
  return new TextDecoder().decode(bytes.subarray(start, end));
}

function parse(text, { delimiter, isDownload }) {
  const even = isDownload
    ? withEvenLineEndsOutsideQuotes(text)
    : withQuotesAtStart(text.replace(/\r(?!\n)/g, '\n'), delimiter);
  const ended = even.endsWith('\n') ? even : `${even}\n`;
  const { data, errors } = Papa.parse(ended, { delimiter, newline: '\n' });
  // What follows the last line end is no row.
  return { data: errors.length > 0 ? data : data.slice(0, -1), errors };
}

/** A stored code may hold any kind of line end, which our download keeps between its quotes. */
function withEvenLineEndsOutsideQuotes(text) {
  return text.replace(/("[^"]*")|\r\n?/g, (found, quoted) => quoted ?? '\n');
}

/** In `A1, "Smith, Jo"` the space would make the quotes part of the text, and the comma split it. */
function withQuotesAtStart(text, delimiter) {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[\n${delimiter}]) *((?:"[^"]*")+)`, 'g'), '$1$2');
}

/** Past a broken quote nobody can tell where the rows end, so the whole file is refused. */
function badQuote(line) {
  return badFile(
    `Line ${line} has a quotation mark that does not close its cell. ` +
      'Write one that belongs to the text twice, as in "a 12"" pipe".',
  );
}
