import { cellOf, FIELDS_OF_A_ROW } from '@scanstead/core/cells/readCell.js';
import { columnsOfServices } from '@scanstead/core/useCases/setup.js';
import sql from 'sql-template-tag';
import { found } from '../errors.js';
import { connectForDownload, streamRows } from '../exports/downloads.js';
import { refuseOverSheetLimit, sendTable } from '../exports/sendTable.js';
import { findDatabase, listServicesUsing } from './queries.js';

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
  if (format === 'xlsx') refuseOverSheetLimit(database.rowCount);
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
