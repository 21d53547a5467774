import { readColumns } from '@scanstead/core/cells.js';
import { MAX_IMPORT_ROWS } from '@scanstead/core/limits.js';
import { describeIssues } from '@scanstead/core/schemas/common.js';
import { VALUE_STATUSES, valueInputSchema } from '@scanstead/core/schemas/database.js';
import { formatCount } from '@scanstead/core/text.js';
import { keyOf } from '../databases/valueQueries.js';
import { Refusal } from '../errors.js';
import { readHeader } from './readHeader.js';
import { readTable } from './readTable.js';

/** What a spreadsheet makes of a long code that it takes for a number: 9.52E+12 or 9520000000011.0 */
const DAMAGED_NUMBER = /^(?:\d(?:[.,]\d+)?E\+\d+|\d[.,]\d+E\d+|\d{8,}[.,]0+)$/i;
const LONGEST_QUOTE = 40;

/**
 * Reads an import file into the `values` to merge, each with its `line`, and the `skipped` lines.
 * `definitions` are the typed columns of the uses that read this database.
 */
export function readValues(bytes, database, definitions) {
  const { header, eachRow } = readTable(bytes);
  const layout = readHeader(header, [
    ...definitions.map(({ name }) => name),
    ...database.columnNames,
  ]);
  const byKey = new Map();
  const skipped = [];

  eachRow((cells, line) => {
    if (byKey.size + skipped.length === MAX_IMPORT_ROWS) throw tooManyRows();
    const { row, reason } = readRow(cells, layout, definitions);
    if (reason) return skipped.push({ line, reason });

    const key = keyOf(row.value);
    const first = byKey.get(key);
    if (first) return skipped.push({ line, reason: `Repeats the value on line ${first.line}.` });
    row.line = line;
    byKey.set(key, row);
  });
  return {
    values: [...byKey.values()],
    skipped,
    columnNames: layout.further.map(({ name }) => name),
  };
}

function readRow(cells, layout, definitions) {
  const typed = {
    value: cells[layout.value] ?? '',
    response: layout.response < 0 ? undefined : (cells[layout.response] ?? ''),
    status: cells[layout.status]?.toLowerCase() || undefined,
    columns: furtherCells(cells, layout),
  };
  const reason = widthProblem(cells, layout) ?? problemWith(typed);
  if (reason) return { reason };

  const { data: row, error } = valueInputSchema.safeParse(typed);
  if (error) return { reason: describeIssues(error.issues).message };
  if (!row.columns) return { row };
  const { columns, problem } = readColumns(definitions, row.columns);
  return problem ? { reason: problem } : { row: { ...row, columns } };
}

function furtherCells(cells, { further }) {
  if (further.length === 0) return undefined;
  return Object.fromEntries(further.map(({ name, at }) => [name, cells[at] ?? '']));
}

function widthProblem(cells, { width }) {
  if (cells.findLastIndex(Boolean) < width) return null;
  return 'Has more cells than the header. Put quotation marks around text that holds the separator.';
}

function problemWith({ value, status, columns }) {
  if (value === '') return 'The value is empty.';
  if (value.toLowerCase() === 'value') return 'Repeats the header.';
  const damaged = [value, columns?.sameAs].find((code) => DAMAGED_NUMBER.test(code ?? ''));
  if (damaged) {
    return `${quoted(damaged)} was damaged by a spreadsheet. Format the column as Text and enter the codes again.`;
  }
  if (status && !VALUE_STATUSES.includes(status)) {
    return `Unknown status ${quoted(status)}. Write valid or invalid, or leave it empty.`;
  }
  return null;
}

function quoted(cell) {
  return `"${cell.slice(0, LONGEST_QUOTE)}"`;
}

function tooManyRows() {
  const message = `A file can have at most ${formatCount(MAX_IMPORT_ROWS)} rows. Split it, and import each part.`;
  return new Refusal(413, 'too_many_rows', message);
}
