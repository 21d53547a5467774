import { readColumns } from '@scanstead/core/cells.js';
import { describeIssues } from '@scanstead/core/schemas/common.js';
import { VALUE_STATUSES, valueInputSchema } from '@scanstead/core/schemas/database.js';
import { keyOf } from '../databases/valueQueries.js';

/** What a spreadsheet makes of a long code that it takes for a number: 9.52E+12 or 9520000000011.0 */
const DAMAGED_NUMBER = /^(?:\d(?:[.,]\d+)?E\+\d+|\d[.,]\d+E\d+|\d{8,}[.,]0+)$/i;
const TOTALS_LABEL = /^(?:grand |sub)?total:?$/i;
const LONGEST_QUOTE = 40;

/**
 * Yields the value that each good row gives, with its `line`, and calls `onSkip({ line, reason })`
 * for the others. `definitions` are the typed columns of the uses that read the database.
 */
export function* readValues(rows, { layout, definitions }, onSkip) {
  const firstLines = new Map();
  for (const { cells, line } of rows) {
    const { row, reason } = readRow(cells, layout, definitions);
    const key = row && keyOf(row.value);
    if (reason) {
      onSkip({ line, reason });
    } else if (firstLines.has(key)) {
      onSkip({ line, reason: `Repeats the value on line ${firstLines.get(key)}.` });
    } else {
      firstLines.set(key, line);
      yield { line, ...row };
    }
  }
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
  if (TOTALS_LABEL.test(value)) {
    return 'Looks like a line of totals. If it is a code, add it by hand.';
  }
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
