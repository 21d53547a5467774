import { formatCount } from '@scanstead/core/common/text.js';
import { TABLE_MEDIA_TYPES } from '@scanstead/core/schemas/export.js';
import { z } from 'zod';
import { Refusal } from '../errors.js';
import { writeCsv } from './writeCsv.js';
import { writeXlsx } from './xlsx/writeXlsx.js';

/** One of a sheet's 1,048,576 rows holds the headings. */
export const MAX_SHEET_ROWS = 1_048_575;

const FORMATS = {
  csv: { write: writeCsv, contentType: `${TABLE_MEDIA_TYPES.csv}; charset=utf-8` },
  xlsx: { write: writeXlsx, contentType: TABLE_MEDIA_TYPES.xlsx },
};

/** For the schema of a route that answers with `sendTable`. */
export const TABLE_REPLY = {
  produces: Object.values(TABLE_MEDIA_TYPES),
  response: { 200: z.file() },
};

/**
 * Streams a table as a download, and takes rows only as fast as the reader does.
 *
 * Cells are in the API's own forms: a time is ISO 8601 (or milliseconds), a day YYYY-MM-DD and money
 * exact text. A cell that does not fit its column's type is written as text.
 *
 * @param {object} table
 * @param {string} table.name the file's name, without its extension
 * @param {'csv' | 'xlsx'} table.format
 * @param {string} table.timeZone whose wall clock the times are shown on
 * @param {{ heading: string, type?: string }[]} table.columns with the types of cellTypes.js
 * @param {AsyncIterable<any[]>} table.rows in batches, as `streamRows` gives them
 * @param {(row: any) => any[]} table.cellsOf a cell for each column
 */
export function sendTable(reply, table) {
  const { write, contentType } = FORMATS[table.format];
  const fileName = `${table.name.replace(/[^\w.-]+/g, '-')}.${table.format}`;
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(write(table, cellsInBatches(table)));
}

/** Call this before the first byte of an XLSX: a spreadsheet would drop the rows past its limit. */
export function refuseOverSheetLimit(rowCount) {
  if (rowCount <= MAX_SHEET_ROWS) return;
  const limit = `A spreadsheet holds at most ${formatCount(MAX_SHEET_ROWS)} rows`;
  const message = `${limit}, and this has ${formatCount(rowCount)}. Choose fewer days, or download CSV.`;
  throw new Refusal(400, 'too_many_rows', message);
}

async function* cellsInBatches({ rows, cellsOf }) {
  for await (const batch of rows) yield batch.map(cellsOf);
}
