const ROWS_A_STATEMENT = 500;

/** A `from` for the rows of the database `$id`. */
export const DATABASE_ROWS =
  'select key, body from list_rows where database_id = $id and key > $after';

/**
 * Goes through many rows and returns a Set of what is selected. Scans share the one connection, so
 * this reads in pieces that a scan can slip between. `from` gives the rows whose unique `key` is
 * greater than `$after`, and `isEnough(collected)` may end the reading early.
 */
export async function collect(db, { select = 'key', from, where, params, isEnough }) {
  const sql = `select max(key) as lastKey, json_group_array(${select}) filter (where ${where}) as items
               from (${from} order by key limit ${ROWS_A_STATEMENT})`;
  const collected = new Set();
  let after = '';
  while (after !== null && !isEnough?.(collected)) {
    const { lastKey, items } = await db.getFirstAsync(sql, { ...params, $after: after });
    for (const item of JSON.parse(items)) collected.add(item);
    after = lastKey;
  }
  return collected;
}
