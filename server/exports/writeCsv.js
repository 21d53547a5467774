import { Readable } from 'node:stream';
import { typeOfCell } from './cellTypes.js';
import { withFormulaGuards } from './formulaGuards.js';
import { createTimeWriter } from './times.js';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** LibreOffice splits on a semicolon and a tab as well as on the comma. */
const NEEDS_QUOTES = /[",;\t\r\n\uFEFF]|^ | $/;
const HOUR_MINUTES = 60;

/**
 * A stream of CSV. Each batch is a list of rows of cells. The quoting is our own: through Papa Parse
 * an export takes 40% longer.
 */
export function writeCsv({ columns, timeZone }, batches) {
  const writeTime = createTimeWriter(timeZone);

  function textOf(cell, index) {
    switch (typeOfCell(cell, columns[index])) {
      case 'empty':
        return '';
      case 'text':
        return typeof cell === 'boolean' ? cell : asCell(String(cell));
      case 'time':
        return writeTime(cell);
      case 'minutes':
        return asHoursAndMinutes(cell);
      default:
        return cell;
    }
  }

  async function* chunks() {
    yield BYTE_ORDER_MARK + linesOf([columns.map(({ heading }) => asCell(heading))]);
    for await (const rows of batches) yield linesOf(rows.map((cells) => cells.map(textOf)));
  }

  return Readable.from(chunks(), { objectMode: false });
}

function asCell(text) {
  const guarded = withFormulaGuards(text);
  return NEEDS_QUOTES.test(guarded) ? `"${guarded.replaceAll('"', '""')}"` : guarded;
}

function linesOf(rows) {
  return rows.map((cells) => cells.join(',') + LINE_END).join('');
}

/** "7:05", which a spreadsheet takes for a duration and can add up. */
function asHoursAndMinutes(minutes) {
  return `${Math.floor(minutes / HOUR_MINUTES)}:${String(minutes % HOUR_MINUTES).padStart(2, '0')}`;
}
