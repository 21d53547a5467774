import { columnNameFor, readColumns } from '@scanstead/core/cells/readCell.js';
import { columnsOfServices } from '@scanstead/core/useCases/setup.js';
import { invalidField } from '../errors.js';
import { inBatches, mergeRows } from './mergeRows.js';
import { lockDatabase } from './queries.js';
import { renameEverywhere } from './renameEverywhere.js';
import { listRowsWithCells } from './rowQueries.js';

/**
 * Rows that were stored before a use case read their database were never checked for it. This gives their
 * headings and cells the use case's one spelling, or refuses the link and names a cell to fix.
 */
export async function checkStoredCells(db, service, fieldAtFault = 'databaseId') {
  if (!service.use || !service.databaseId) return;
  const definitions = columnsOfServices([service]);
  await respellColumnNames(db, service, definitions);

  const database = await lockDatabase(db, service.orgId, service.databaseId);
  const names = definitions.map(({ name }) => name);
  const rows = await listRowsWithCells(db, database.id, names);
  await mergeRows(db, database, inBatches(respelled(rows, definitions, fieldAtFault)));
}

/** "Valid Until" becomes validUntil, unless another column has that name. */
async function respellColumnNames(db, { orgId, databaseId }, definitions) {
  const database = await lockDatabase(db, orgId, databaseId);
  const taken = new Set(database.columnNames);
  for (const name of database.columnNames) {
    const newName = columnNameFor(definitions, name);
    if (!taken.has(newName)) await renameEverywhere(db, database, name, newName);
    taken.add(newName);
  }
}

function* respelled(rows, definitions, fieldAtFault) {
  for (const row of rows) {
    const { columns, problem } = readColumns(definitions, row.columns);
    if (problem) throw invalidField(fieldAtFault, `Fix the row ${row.value} first. ${problem}`);
    yield { ...row, columns };
  }
}
