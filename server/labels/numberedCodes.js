import { numberedCode } from '@scanstead/core/labels/numberedCode.js';
import { MAX_DIGITS } from '@scanstead/core/schemas/label.js';
import sql from 'sql-template-tag';
import { changeDatabase } from '../databases/changeDatabase.js';
import { inBatches, mergeRows } from '../databases/mergeRows.js';
import { findStoredRows, indexKeyOfValue } from '../databases/rowQueries.js';

const NEW_SERIES = { first: 1, digits: 4 };
const NUMBER = `^[0-9]{1,${MAX_DIGITS}}$`;

/** Adds only the codes that are not stored, so sending a request again changes nothing. */
export function addNumberedCodes(pool, orgId, id, { first, count, ...format }) {
  const rows = Array.from({ length: count }, (_, index) => {
    const value = numberedCode(format, first + index);
    return { value, key: indexKeyOfValue(value) };
  });
  const keys = rows.map(({ key }) => key);

  return changeDatabase(pool, { orgId, id }, async (db, database) => {
    const stored = await findStoredRows(db, id, keys);
    const newRows = rows.filter(({ key }) => !stored.has(key) || stored.get(key).deleted);
    const { added } = await mergeRows(db, database, inBatches(newRows));
    return { added, alreadyStored: count - added };
  });
}

/** Where a prefix's numbers go on. Deleted values count, as their labels may still be on things. */
export async function findNextNumber(db, databaseId, prefix) {
  const { rows } = await db.query(sql`
    select number::integer + 1 as first, length(number) as digits
    from database_values, substr(value, length(${prefix}::text) + 1) as number
    where database_id = ${databaseId} and starts_with(value, ${prefix}) and number ~ ${NUMBER}
    order by first desc, digits desc limit 1`);
  return rows[0] ?? NEW_SERIES;
}
