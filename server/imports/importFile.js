import { columnsOfServices } from '@scanstead/core/useSetup.js';
import { countChanges, mergeValues } from '../databases/mergeValues.js';
import { listServicesUsing, lockDatabase } from '../databases/queries.js';
import { inTransaction } from '../db/pool.js';
import { found } from '../errors.js';
import { readValues } from './readValues.js';

const SAMPLE_SIZE = 20;

/** Merges a CSV file into a database in one transaction. A preview does all but the writing. */
export function importFile(pool, { orgId, databaseId, isPreview }, bytes) {
  return inTransaction(pool, async (db) => {
    const database = found(await lockDatabase(db, orgId, databaseId), 'database');
    const definitions = columnsOfServices(await listServicesUsing(db, database));
    const { values, skipped, columnNames } = readValues(bytes, database, definitions);

    const rows = await mergeValues(db, database, values, { isPreview });
    const { added, updated } = countChanges(rows);
    if (!isPreview) return { added, updated, skipped };

    const unchanged = rows.length - added - updated;
    const sample = rows
      .slice(0, SAMPLE_SIZE)
      .map(({ key, version, ...row }, index) => ({ line: values[index].line, ...row }));
    return { added, updated, skipped, unchanged, columnNames, sample };
  });
}
