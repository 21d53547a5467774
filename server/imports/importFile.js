import { columnsOfServices } from '@scanstead/core/useSetup.js';
import { countChanges, mergeValues } from '../databases/mergeValues.js';
import { listServicesUsing, lockDatabase } from '../databases/queries.js';
import { inTransaction } from '../db/pool.js';
import { found } from '../errors.js';
import { readHeader } from './readHeader.js';
import { readTable } from './readTable.js';
import { readValues } from './readValues.js';

const SAMPLE_SIZE = 20;

/** Merges a CSV file into a database in one transaction. A preview does all but the writing. */
export function importFile(pool, { orgId, databaseId, isPreview }, bytes) {
  const { header, rows } = readTable(bytes);
  return inTransaction(pool, async (db) => {
    const database = found(await lockDatabase(db, orgId, databaseId), 'database');
    const definitions = columnsOfServices(await listServicesUsing(db, database));
    const layout = readHeader(header, [
      ...definitions.map(({ name }) => name),
      ...database.columnNames,
    ]);

    const skipped = [];
    const values = readValues(rows, { layout, definitions }, (skip) => skipped.push(skip));
    const merged = await mergeValues(db, database, values, { isPreview });
    const reply = { ...countChanges(merged), skipped };
    return isPreview ? asPreview(reply, merged, layout) : reply;
  });
}

function asPreview(reply, merged, layout) {
  return {
    ...reply,
    unchanged: merged.length - reply.added - reply.updated,
    columnNames: layout.further.map(({ name }) => name),
    sample: merged.slice(0, SAMPLE_SIZE).map(({ key, version, ...row }) => row),
  };
}
