import { indexKeyOfValue } from '../databases/rowQueries.js';
import { readRows } from './readRows.js';

/** Reads the file again, and yields batches for `mergeRows` of the lines that the survey let count. */
export function* rowsToStore(file, survey) {
  for (const rows of readRows(file)) {
    yield rows.flatMap((row) => (row.isEmpty ? [] : rowsOfLine(row, file, survey)));
  }
}

function rowsOfLine(row, { table, layout, mapping }, { lines, otherLines }) {
  const { line, cells, value, otherValue, response, status, reason } = row;
  const key = indexKeyOfValue(value);
  const counting = lines.get(key);
  if (counting?.line !== line) return [];

  // A code that was another row's second one, and now has its own line, stops pointing there.
  const hasOtherCodes = layout.secondValue && mapping.secondValueUse === 'anotherCode';
  const columns = hasOtherCodes ? { sameAs: '' } : {};
  for (const { name, at, type } of layout.further) {
    columns[name] = type ? counting.useCaseCells[name] : table.textOf(cells[at]);
  }
  const main = { key, line, value, response, status, reason, columns };

  const otherKey = otherValue && indexKeyOfValue(otherValue);
  if (otherLines.get(otherKey) !== line) return [main];
  return [main, { key: otherKey, line, value: otherValue, columns: { sameAs: value } }];
}
