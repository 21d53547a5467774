import { readColumns } from '@scanstead/core/cells.js';
import { columnsOfServices } from '@scanstead/core/useSetup.js';
import { inTransaction } from '../db/pool.js';
import { found, invalidField, Refusal } from '../errors.js';
import { countChanges, mergeValues } from './mergeValues.js';
import { listServicesUsing, lockDatabase, updateTotals } from './queries.js';
import { keyOf, markRowsDeleted } from './valueQueries.js';

/** Stores all of the values or, when one is refused, none. */
export function saveValues(pool, orgId, databaseId, values, { onlyNew = false } = {}) {
  return inTransaction(pool, async (db) => {
    const database = found(await lockDatabase(db, orgId, databaseId), 'database');
    const definitions = columnsOfServices(await listServicesUsing(db, database));
    refuseRepeats(values);
    const checked = values.map((row, index) => withCheckedColumns(definitions, row, index));

    const rows = await mergeValues(db, database, checked);
    const listedAt = rows.findIndex(({ change }) => change !== 'new');
    if (onlyNew && listedAt >= 0) {
      throw invalidField(`values.${listedAt}.value`, 'This value is in the database already.');
    }
    return countChanges(rows);
  });
}

function refuseRepeats(values) {
  const keys = new Set();
  values.forEach(({ value }, index) => {
    const key = keyOf(value);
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

export function deleteValues(pool, orgId, databaseId, values) {
  return inTransaction(pool, async (db) => {
    const database = found(await lockDatabase(db, orgId, databaseId), 'database');
    const deleted = await markRowsDeleted(db, database, values);
    await updateTotals(db, databaseId, {
      version: database.version + values.length,
      rowCount: database.rowCount - deleted,
      columnNames: database.columnNames,
    });
    return { deleted };
  });
}
