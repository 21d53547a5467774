import { columnNameFor, readColumns } from '@scanstead/core/cells.js';
import { columnsOfServices } from '@scanstead/core/useSetup.js';
import { mergeValues } from '../databases/mergeValues.js';
import { lockDatabase, updateColumnNames } from '../databases/queries.js';
import { listRowsWithCells } from '../databases/valueQueries.js';
import { invalidField } from '../errors.js';

/**
 * Rows that were stored before a use read their database were never checked for it. This gives their
 * headings and cells the use's one spelling, or refuses the link and names a cell to fix.
 */
export async function adoptCells(db, service) {
  if (!service.use || !service.databaseId) return;
  const database = await lockDatabase(db, service.orgId, service.databaseId);
  const definitions = columnsOfServices([service]);
  const newNames = newColumnNames(database.columnNames, definitions);
  const wanted = [...definitions.map(({ name }) => name), ...newNames.keys()];
  const rows = await listRowsWithCells(db, database.id, wanted);

  const respelled = rows.map(({ value, columns: typed }) => {
    const { columns, problem } = readColumns(definitions, underNewNames(typed, newNames));
    if (problem) throw invalidField('databaseId', `Fix the row ${value} first. ${problem}`);
    return { value, columns };
  });
  await mergeValues(db, database, respelled);
  const columnNames = database.columnNames.map((name) => newNames.get(name) ?? name);
  await updateColumnNames(db, database.id, columnNames);
}

/** Maps "Valid Until" to validUntil, unless another column has that name. */
function newColumnNames(names, definitions) {
  const taken = new Set(names);
  const newNames = new Map();
  for (const name of names) {
    const newName = columnNameFor(definitions, name);
    if (!taken.has(newName)) newNames.set(name, newName);
    taken.add(newName);
  }
  return newNames;
}

function underNewNames(columns, newNames) {
  const moved = { ...columns };
  for (const [name, newName] of newNames) {
    moved[newName] = columns[name] ?? '';
    moved[name] = '';
  }
  return moved;
}
