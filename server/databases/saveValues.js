import { inTransaction } from '../db/pool.js';
import { found } from '../errors.js';
import { lockDatabase, updateTotals } from './queries.js';
import { markRowsDeleted, upsertRows } from './valueQueries.js';

export function saveValues(pool, orgId, databaseId, values) {
  return inTransaction(pool, async (db) => {
    const database = found(await lockDatabase(db, orgId, databaseId), 'database');
    const { added, updated } = await upsertRows(db, database, values);
    const givenNames = values.flatMap(({ columns }) => Object.keys(columns ?? {}));
    await updateTotals(db, databaseId, {
      version: database.version + values.length,
      rowCount: database.rowCount + added,
      columnNames: [...new Set([...database.columnNames, ...givenNames])],
    });
    return { added, updated };
  });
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
