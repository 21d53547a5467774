import { MAX_IMPORT_ROWS } from '@scanstead/core/limits.js';
import { formatCount } from '@scanstead/core/text.js';
import Papa from 'papaparse';
import { Refusal } from '../errors.js';

export const MAIN_COLUMNS = ['value', 'response', 'status'];

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_ABOVE_HEADER = 50;
const LONGEST_HEADER = 20_000;
/** Room for every row that a spreadsheet can have, since some save their empty rows too. */
const MAX_LINES = 2_000_000;

export function badFile(message) {
  return new Refusal(400, 'bad_file', message);
}

/**
 * Opens a CSV file as people save it.
 *
 * @returns its `header`, and the `rows` below it that are not empty, each `{ cells, line }`.
 *   Cells are trimmed, and lines are numbered as an editor shows them.
 */
export function readTable(bytes) {
  const text = decode(bytes).replace(/\r(?!\n)/g, '\n');
  const topLines = text.split('\n', LINES_ABOVE_HEADER + 1);
  const { cells, delimiter, line } = findHeader(topLines);
  const body = text.slice(topLines.slice(0, line).join('\n').length + 1);
  return { header: cells, rows: readRows(body, delimiter, line + 1) };
}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw badFile(
      'This file is not UTF-8 text. In your spreadsheet, choose Save As and "CSV UTF-8".',
    );
  }
}

/** The header is the line, read with the delimiter, that names the most of our columns. */
function findHeader(lines) {
  const readings = lines.flatMap((text, index) =>
    DELIMITERS.map((delimiter) => {
      const start = withQuotesAtStart(text.slice(0, LONGEST_HEADER), delimiter);
      const [row = []] = Papa.parse(start, { delimiter, newline: '\n' }).data;
      const cells = row.map((cell) => cell.trim());
      const known = MAIN_COLUMNS.filter((name) =>
        cells.some((cell) => cell.toLowerCase() === name),
      );
      return { cells, delimiter, line: index + 1, known };
    }),
  );
  const [best] = readings
    .filter(({ known }) => known.includes('value'))
    .sort((one, other) => other.known.length - one.known.length);
  if (best) return best;
  throw badFile(
    'The file has no column named "value". Put a header such as value,response,status above ' +
      'the rows, and save it as "CSV UTF-8".',
  );
}

function readRows(body, delimiter, firstLine) {
  const text = withQuotesAtStart(body, delimiter);
  const rows = [];
  let line = firstLine;
  let nextLineEnd = text.indexOf('\n');

  function step({ data, errors, meta }) {
    if (errors.length > 0) throw badQuote(line);
    if (line > MAX_LINES) throw badFile(`A file can have at most ${formatCount(MAX_LINES)} lines.`);
    const cells = data.map((cell) => cell.trim());
    if (cells.some(Boolean)) rows.push({ cells, line });
    if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
    while (nextLineEnd >= 0 && nextLineEnd < meta.cursor) {
      line += 1;
      nextLineEnd = text.indexOf('\n', nextLineEnd + 1);
    }
  }
  Papa.parse(`${text}\n`, { delimiter, newline: '\n', fastMode: false, step });
  return rows;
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

function tooManyRows() {
  const message = `A file can have at most ${formatCount(MAX_IMPORT_ROWS)} rows. Split it, and import each part.`;
  return new Refusal(413, 'too_many_rows', message);
}
