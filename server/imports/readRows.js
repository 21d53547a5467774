import { DAY_OR_MONTH_FIRST } from '@scanstead/core/cells/dates.js';
import { unmistakable } from '@scanstead/core/cells/numbers.js';
import { readCell } from '@scanstead/core/cells/readCell.js';
import { inBatches } from '../databases/mergeRows.js';
import { asTypedCode, withoutPlaceholder } from './files/cellGuards.js';
import { isFilled } from './files/openTable.js';
import { PERHAPS_DATE } from './mapping/layOut.js';
import { createStatusReader } from './readStatus.js';

/** What shops call the only variant of a product. */
const NO_OPTION = /^(?:Default Title|Regular)$/;
const TYPES_THAT_ARE_NO_NUMBER = ['text', 'date', 'dateAndTime'];

/**
 * Yields what a table's lines say, some at a time. A line is `{ line, isEmpty: true }`, or has:
 *
 * - `value`, and with `anotherCode` the `otherValue` that finds the same row;
 * - `response`, `status` and `reason`, each undefined when the file does not say;
 * - the `statusWords` that `createStatusReader` found;
 * - `useCaseCells` in their one spelling, or the `cellProblem` of one that cannot be read;
 * - `line` and all its raw `cells`.
 */
export function* readRows(file) {
  const readStatus = createStatusReader(file);

  function readRow(row) {
    if (!isFilled(row)) return { line: row.line, isEmpty: true };
    const { line, cells } = row;
    const [value, otherValue] = readValues(cells, file);
    const { statusWords, status, reason } = readStatus(cells);
    const { useCaseCells, cellProblem } = readUseCaseCells(row, file);
    const response = readResponse(cells, file);
    return {
      line,
      cells,
      value,
      otherValue,
      response,
      statusWords,
      status,
      reason,
      useCaseCells,
      cellProblem,
    };
  }
  for (const rows of batchesOfLines(file)) yield rows.map(readRow);
}

/** Yields a table's lines, some at a time, as `{ line, cells }`. */
export function* batchesOfLines({ table, layout }) {
  const fillFromGroup = createGroupFiller(layout);
  for (const piece of table.pieces()) {
    if (layout.group) piece.filter(isFilled).forEach(fillFromGroup);
    yield* inBatches(piece);
  }
}

/** A line that goes on with the product above it has that product's title and status. */
function createGroupFiller({ group, response, status }) {
  const shared = [response[0], status].filter(Boolean);
  let above = [];
  return ({ cells }) => {
    const isSameProduct = cells[group.at] && cells[group.at] === above[group.at];
    if (isSameProduct) {
      for (const { at } of shared) cells[at] = cells[at]?.trim() || (above[at] ?? '');
    }
    above = cells;
  };
}

function readValues(cells, { table, layout, mapping }) {
  function codeIn(column) {
    const text = column ? table.textOf(cells[column.at]) : '';
    return table.isDownload ? text : asTypedCode(text);
  }
  const [first, second] = [codeIn(layout.value), codeIn(layout.secondValue)];
  if (!first) return [second, ''];
  return [first, mapping.secondValueUse === 'anotherCode' ? second : ''];
}

export function readResponse(cells, { table, layout }) {
  if (layout.response.length === 0) return undefined;
  const parts = layout.response.map(({ at }) => table.textOf(cells[at]));
  return parts.filter((part, index) => part && (index === 0 || !NO_OPTION.test(part))).join(' ');
}

function readUseCaseCells({ cells, numbers }, { table, layout, mapping, timeZone }) {
  const useCaseCells = {};
  for (const { at, heading, name, type: typeOfColumn } of layout.further) {
    if (!typeOfColumn) continue;
    const type = typeOfColumn === PERHAPS_DATE ? dateOrText(table.textOf(cells[at])) : typeOfColumn;
    const isNumber = numbers?.[at] !== undefined && !TYPES_THAT_ARE_NO_NUMBER.includes(type);
    const text = isNumber ? digitsOf(numbers[at], cells[at], table) : table.textOf(cells[at]);
    const typed = type === 'text' ? text : withoutPlaceholder(text);
    const { value, problem } = readCell(type, typed, { dateOrder: mapping.dateOrder, timeZone });
    if (problem) return { useCaseCells, cellProblem: `${heading}: ${problem}` };
    useCaseCells[name] = value;
  }
  return { useCaseCells };
}

function dateOrText(cell) {
  return readCell('dateAndTime', cell).problem?.includes(DAY_OR_MONTH_FIRST)
    ? 'dateAndTime'
    : 'text';
}

/** A workbook's number has one meaning, even where it shows as 1,234. It is rounded as it shows. */
function digitsOf(number, shown, { isDownload }) {
  const decimals = /\d\.(\d{1,20})/.exec(shown)?.[1].length ?? 0;
  return unmistakable(isDownload ? String(number) : number.toFixed(decimals));
}
