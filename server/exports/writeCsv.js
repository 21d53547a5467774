import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { typeOfCell } from './cellTypes.js';
import { withFormulaGuards } from './formulaGuards.js';
import { createTimeWriter } from './times.js';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** LibreOffice splits on these as well as on the comma, unless they stand between quotes. */
const OTHER_SEPARATOR = /[;\t]/;
const HOUR_MINUTES = 60;

/** A stream of CSV. Each batch is a list of rows of cells. */
export function writeCsv({ columns, timeZone }, batches) {
  const writeTime = createTimeWriter(timeZone);

  function textOf(cell, index) {
    switch (typeOfCell(cell, columns[index])) {
      case 'empty':
        return null;
      case 'text':
        return withFormulaGuards(String(cell));
      case 'time':
        return writeTime(cell);
      case 'minutes':
        return asHoursAndMinutes(cell);
      default:
        return cell;
    }
  }

  async function* chunks() {
    yield BYTE_ORDER_MARK + linesOf([columns.map(({ heading }) => withFormulaGuards(heading))]);
    for await (const rows of batches) yield linesOf(rows.map((cells) => cells.map(textOf)));
  }

  return Readable.from(chunks(), { objectMode: false });
}

function linesOf(rows) {
  const quotes = (cell) => OTHER_SEPARATOR.test(cell);
  return Papa.unparse(rows, { newline: LINE_END, quotes }) + LINE_END;
}

/** "7:05", which a spreadsheet takes for a duration and can add up. */
function asHoursAndMinutes(minutes) {
  return `${Math.floor(minutes / HOUR_MINUTES)}:${String(minutes % HOUR_MINUTES).padStart(2, '0')}`;
}
