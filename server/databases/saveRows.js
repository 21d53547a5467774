import { readColumns } from '@scanstead/core/cells/readCell.js';
import { columnsOfServices } from '@scanstead/core/useCases/setup.js';
import { invalidField, Refusal } from '../errors.js';
import { changeDatabase } from './changeDatabase.js';
import { ALL_ROWS, markRowsDeleted, rowsWithKeys } from './changeRows.js';
import { inBatches, mergeRows } from './mergeRows.js';
import { listServicesUsing } from './queries.js';
import { findStoredRows, indexKeyOfValue } from './rowQueries.js';

/** Stores all of the values or, when one is refused, none. */
export function saveRows(pool, orgId, id, values, { onlyNew, onlyStored, newColumn } = {}) {
  const rows = values.map((row) => ({ ...row, key: indexKeyOfValue(row.value) }));
  refuseRepeats(rows);
  return changeDatabase(pool, { orgId, id }, async (db, database) => {
    const definitions = columnsOfServices(await listServicesUsing(db, database));
    const checked = rows.map((row, index) => withCheckedColumns(definitions, row, index));
    if (onlyNew) refuseStored(await whichAreStored(db, id, rows));
    if (onlyStored) refuseNew(await whichAreStored(db, id, rows));
    if (onlyStored || newColumn !== undefined) {
      refuseOtherColumns(rows, [...database.columnNames, newColumn]);
    }

    const { added, updated } = await mergeRows(db, database, inBatches(checked));
    return { added, updated };
  });
}

function refuseRepeats(rows) {
  const keys = new Set();
  rows.forEach(({ key }, index) => {
    if (keys.has(key)) throw invalidField(`values.${index}.value`, 'This value is given twice.');
    keys.add(key);
  });
}

function withCheckedColumns(definitions, row, index) {
  if (!row.columns) return row;
  const { columns, column, problem } = readColumns(definitions, row.columns);
  if (!problem) return { ...row, columns };
  const path = `values.${index}.columns`;
  throw new Refusal(400, 'invalid_input', `${path}.${problem}`, `${path}.${column}`);
}

async function whichAreStored(db, databaseId, rows) {
  const keys = rows.map(({ key }) => key);
  const stored = await findStoredRows(db, databaseId, keys);
  return keys.map((key) => stored.has(key) && !stored.get(key).deleted);
}

function refuseStored(areStored) {
  const index = areStored.indexOf(true);
  if (index < 0) return;
  throw invalidField(`values.${index}.value`, 'This value is in the database already.');
}

function refuseNew(areStored) {
  if (areStored.every(Boolean)) return;
  throw new Refusal(404, 'not_found', 'This value no longer exists. Someone has deleted it.');
}

/** A form that was open during a rename would bring the old column back. */
function refuseOtherColumns(rows, names) {
  rows.forEach(({ columns = {} }, index) => {
    const other = Object.keys(columns).find((name) => !names.includes(name));
    if (!other) return;
    const message = 'There is no such column. If it was renamed just now, open the form again.';
    throw invalidField(`values.${index}.columns.${other}`, message);
  });
}

export function deleteRows(pool, orgId, id, values) {
  return changeDatabase(pool, { orgId, id }, async (db) => ({
    deleted: await markRowsDeleted(db, id, rowsWithKeys(values.map(indexKeyOfValue))),
  }));
}

export function deleteAllRows(pool, orgId, id) {
  return changeDatabase(pool, { orgId, id }, async (db) => ({
    deleted: await markRowsDeleted(db, id, ALL_ROWS),
  }));
}
