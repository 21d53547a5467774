import { MAX_RESPONSE_LENGTH } from '@scanstead/core/common/limits.js';
import { indexKeyOfValue } from '../databases/rowQueries.js';
import { batchesOfLines, readResponse } from './readRows.js';

/** Yields batches for `mergeRows`: the lines that the survey let count, with their texts read again. */
export function* rowsToStore(file, { lines, otherLines }) {
  const byLine = new Map();
  for (const counting of lines.values()) byLine.set(counting.line, counting);

  for (const batch of batchesOfLines(file)) {
    const rows = [];
    for (const { line, cells } of batch) {
      const counting = byLine.get(line);
      if (!counting) continue;
      rows.push(mainRow(counting, cells, file));

      const { value, otherValue } = counting;
      const key = otherValue && indexKeyOfValue(otherValue);
      if (otherLines.get(key) !== line) continue;
      rows.push({ key, line, value: otherValue, columns: { sameAs: value } });
    }
    yield rows;
  }
}

function mainRow({ key, line, value, status, reason, useCaseCells, hasBadCell }, cells, file) {
  const text = readResponse(cells, file);
  const response = text?.length > MAX_RESPONSE_LENGTH ? undefined : text;
  const columns = hasBadCell ? {} : furtherCells(cells, useCaseCells, file);
  return { key, line, value, status, reason, response, columns };
}

function furtherCells(cells, useCaseCells, { table, layout, mapping }) {
  // A code that was another row's second one, and now has its own line, stops pointing there.
  const hasOtherCodes = layout.secondValue && mapping.secondValueUse === 'anotherCode';
  const columns = hasOtherCodes ? { sameAs: '' } : {};
  for (const { name, at, type } of layout.further) {
    columns[name] = type ? useCaseCells[name] : table.textOf(cells[at]);
  }
  return columns;
}
