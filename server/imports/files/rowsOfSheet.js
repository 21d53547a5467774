import { SSF, utils } from '@e965/xlsx';

/** A spreadsheet keeps this many digits of a number, and has lost the rest of a longer code. */
const DIGITS_KEPT = 15;
const WITHOUT_OWN_FORMAT = /^(?:General|@)$|E\+0/i;
const LITERALS_IN_FORMAT = /"[^"]*"|\[[^\]]*\]|\\./g;

/**
 * Yields a SheetJS sheet's rows, `size` at a time, as `{ line, cells, numbers }`. Cells are text, as
 * the sheet shows them. `numbers` holds, by place, the number behind each that is more than digits.
 */
export function* rowsOfSheet(sheet, size, { date1904 } = {}) {
  const rows = sheet['!data'] ?? [];
  fillMergedCells(rows, sheet['!merges'] ?? []);
  for (let start = 0; start < rows.length; start += size) {
    yield Array.from(rows.slice(start, start + size), (row = [], index) =>
      readRow(row, start + index + 1, { date1904 }),
    );
  }
}

/** A cell that is merged over several rows shows beside each of them. */
function fillMergedCells(rows, merges) {
  for (const { s: first, e: last } of merges) {
    const cell = rows[first.r]?.[first.c];
    for (const row of rows.slice(first.r + 1, last.r + 1).filter(Boolean)) row[first.c] = cell;
  }
}

function readRow(row, line, calendar) {
  const cells = Array.from(row, (cell) => (cell ? textOf(cell, calendar) : ''));
  let numbers;
  row.forEach((cell, at) => {
    if (cell?.t !== 'n' || /^\d+$|%/.test(cells[at]) || SSF.is_date(cell.z ?? '')) return;
    numbers ??= {};
    numbers[at] = cell.v;
  });
  return { line, cells, numbers };
}

function textOf(cell, calendar) {
  const { t: type, v: value, z: format = 'General' } = cell;
  if (type === 's') return value ?? '';
  if (type !== 'n') return utils.format_cell(cell);
  if (Math.abs(value) >= 10 ** DIGITS_KEPT) return value.toExponential().toUpperCase();
  // Here a narrow column would show 9.52E+12, although every digit is there.
  if (WITHOUT_OWN_FORMAT.test(format)) return String(Number(value.toPrecision(DIGITS_KEPT)));
  if (SSF.is_date(format)) return SSF.format(isoFormatFor(format), value, calendar);
  return utils.format_cell(cell);
}

/** The same date shows as 3/4/27 or 4/3/27, depending on the computer. */
function isoFormatFor(format) {
  const fields = format.replace(LITERALS_IN_FORMAT, '');
  if (!/[dy]/i.test(fields)) return format;
  return /h/i.test(fields) ? 'yyyy-mm-dd hh:mm' : 'yyyy-mm-dd';
}
