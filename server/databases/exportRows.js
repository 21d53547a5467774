import { cellOf, FIELDS_OF_A_ROW } from '@scanstead/core/cells/readCell.js';
import { MB } from '@scanstead/core/common/limits.js';
import { describeByteLimit, formatCount } from '@scanstead/core/common/text.js';
import { columnsOfServices } from '@scanstead/core/useCases/setup.js';
import sql from 'sql-template-tag';
import { found, Refusal } from '../errors.js';
import { connectForDownload, streamRows } from '../exports/downloads.js';
import { refuseOverSheetLimit, sendTable } from '../exports/sendTable.js';
import { findDatabase, listServicesUsing } from './queries.js';
import { measureRows } from './rowQueries.js';

/** With up to 70 bytes of XML around each cell, these stay within an import's sizes, packed or not. */
const MOST_WORKBOOK_CELLS = 3_000_000;
const MOST_WORKBOOK_TEXT_BYTES = 30 * MB;

/** How a workbook holds the cells of a use case's columns. All others are text. */
const SHEET_TYPES = {
  number: 'number',
  signedNumber: 'number',
  wholeNumber: 'number',
  price: 'money',
  date: 'day',
  dateAndTime: 'day',
};

/** Streams a database's rows as a file that imports again with nothing changed. */
export async function exportRows(downloadPool, reply, organisation, { id, format }) {
  const db = await connectForDownload(downloadPool, reply);
  const database = found(await findDatabase(db, organisation.id, id), 'database');
  if (format === 'xlsx') await refuseLargeWorkbook(db, database);
  const definitions = columnsOfServices(await listServicesUsing(db, database));

  function typeOf(name) {
    const definition = definitions.find((column) => column.name === name);
    return format === 'xlsx' ? SHEET_TYPES[definition?.type] : undefined;
  }
  return sendTable(reply, {
    name: database.name,
    format,
    timeZone: organisation.timeZone,
    columns: [
      ...FIELDS_OF_A_ROW.map((heading) => ({ heading })),
      ...database.columnNames.map((name) => ({ heading: name, type: typeOf(name) })),
    ],
    rows: streamRows(
      db,
      sql`select value, response, status, reason, columns from database_values
          where database_id = ${id} and not deleted order by key`,
    ),
    cellsOf: (row) => [
      row.value,
      row.response,
      row.status,
      row.reason,
      ...database.columnNames.map((name) => cellOf(row, name)),
    ],
  });
}

async function refuseLargeWorkbook(db, database) {
  refuseOverSheetLimit(database.rowCount);
  const { cells, bytes } = await measureRows(db, database.id);
  if (cells <= MOST_WORKBOOK_CELLS && bytes <= MOST_WORKBOOK_TEXT_BYTES) return;
  const limit = `${formatCount(MOST_WORKBOOK_CELLS)} cells or ${describeByteLimit(MOST_WORKBOOK_TEXT_BYTES)} of text`;
  const message = `With over ${limit}, this database's XLSX may be too large to import again. Download it as CSV.`;
  throw new Refusal(400, 'too_large', message);
}
