import { Readable } from 'node:stream';
import Papa from 'papaparse';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Some spreadsheets take the full-width signs for the plain ones. -1.50 is only an amount. */
const FORMULA_START = /^(?!-\d+\.\d{2,}$)[=+\-@\t\r＝＋－＠]/;

/**
 * Streams a CSV download. Text that starts like a formula gets an apostrophe.
 *
 * @param {AsyncIterable<Array[]> | Iterable<Array[]>} batches each a list of rows of cells
 */
export function sendCsv(reply, fileName, header, batches) {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`)
    .send(Readable.from(writeCsv(header, batches), { objectMode: false }));
}

async function* writeCsv(header, batches) {
  yield BYTE_ORDER_MARK + linesOf([header]);
  for await (const rows of batches) {
    if (rows.length > 0) yield linesOf(rows);
  }
}

function linesOf(rows) {
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START }) + LINE_END;
}
