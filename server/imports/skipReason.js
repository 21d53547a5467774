import { MAX_RESPONSE_LENGTH, MAX_VALUE_LENGTH } from '@scanstead/core/common/limits.js';
import { formatCount, storableText } from '@scanstead/core/common/text.js';

export const EMPTY_VALUE = 'The value is empty.';

/** What a spreadsheet makes of a code: 9.52E+12, 9520000000011.0, or an error such as #REF! */
const DAMAGED =
  /^(?:\d(?:[.,]\d+)?E\+\d+|\d[.,]\d+E\d+|\d{8,}[.,]0+|#(?:N\/A|NAME\?|(?:REF|VALUE|NUM|DIV\/0)!))$/i;
const TOTALS_LABEL = /^(?:grand |sub)?total:?$/i;
const LONGEST_QUOTE = 60;

/** Why nothing can be stored of a line from `readRows`, or undefined. */
export function skipReason(row, file) {
  return widthProblem(row, file) ?? valueProblem(row, file) ?? statusProblem(row);
}

/** Why its response and further cells cannot be stored, or undefined. */
export function cellsProblem(row, file) {
  return lengthProblem(row, file) ?? row.cellProblem;
}

function widthProblem({ cells }, { table: { reading, header, columns } }) {
  if (!reading.delimiter || !header || cells.length <= header.length) return undefined;
  if (cells.findLastIndex((cell) => cell && cell.trim()) <= columns.at(-1).at) return undefined;
  return 'Has more cells than the header. Put quotation marks around text that holds the separator.';
}

function valueProblem({ value, cells }, { table, layout }) {
  if (value === '') return EMPTY_VALUE;
  if (!table.isDownload && value.toLowerCase() === layout.value.label.toLowerCase()) {
    return 'Repeats the header.';
  }
  if (!table.isDownload && TOTALS_LABEL.test(value)) {
    return 'Looks like a line of totals. If it is a code, add it by hand.';
  }
  const sameAs = layout.further.find(({ name }) => name === 'sameAs');
  return codeProblem(value) ?? (sameAs && codeProblem(table.textOf(cells[sameAs.at])));
}

export function codeProblem(code) {
  if (code.length > MAX_VALUE_LENGTH) return tooLong('value', MAX_VALUE_LENGTH);
  if (!DAMAGED.test(code)) return undefined;
  return `${quoted(code)} was damaged by a spreadsheet. Format the column as Text and enter the codes again.`;
}

function statusProblem({ statusWords, status }) {
  const unknown = status ? undefined : statusWords.find((one) => !one.status);
  return (
    unknown && `Unknown status ${quoted(unknown.word)}. Say whether it means valid or invalid.`
  );
}

function lengthProblem({ response = '', cells }, { table, layout }) {
  if (response.length > MAX_RESPONSE_LENGTH) return tooLong('response', MAX_RESPONSE_LENGTH);
  const isTooLong = (text = '') => text.length > MAX_RESPONSE_LENGTH;
  const column = layout.further.find(
    ({ at }) => isTooLong(cells[at]) && isTooLong(table.textOf(cells[at])),
  );
  return column && tooLong(column.heading, MAX_RESPONSE_LENGTH);
}

function tooLong(name, limit) {
  return `${name}: Use at most ${formatCount(limit)} characters.`;
}

export function quoted(cell) {
  return `"${storableText(cell.slice(0, LONGEST_QUOTE))}"`;
}
