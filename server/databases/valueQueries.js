import { rowKey } from '@scanstead/core/matching.js';
import { indexKey, ONE_BY_ONE } from '../db/columns.js';

const INSERT_SQL = `insert into database_values
    (database_id, key, value, response, status, columns, version)
  select $1, * from json_to_recordset($2)
    as given(key text, value text, response text, status text, columns jsonb, version bigint)`;

export function keyOf(value) {
  return indexKey(rowKey(value));
}

export async function findRows(db, databaseId, keys) {
  if (!databaseId) return [];
  const { rows } = await db.query({
    name: 'find-rows',
    text: `select found.* from json_array_elements_text($2) as wanted(key), lateral (
             select value, response, status, columns from database_values
             where database_id = $1 and key = wanted.key and not deleted ${ONE_BY_ONE}
           ) as found`,
    values: [databaseId, JSON.stringify(keys.map(indexKey))],
  });
  return rows;
}

/** The rows under these keys, by key. Deleted ones are among them. */
export async function findStoredRows(db, databaseId, keys) {
  const { rows } = await db.query(
    `select stored.* from json_array_elements_text($2) as given(key), lateral (
       select key, value, response, status, columns, deleted from database_values
       where database_id = $1 and key = given.key ${ONE_BY_ONE}
     ) as stored`,
    [databaseId, JSON.stringify(keys)],
  );
  return new Map(rows.map((row) => [row.key, row]));
}

export async function listRowsWithCells(db, databaseId, columnNames) {
  const { rows } = await db.query(
    'select value, columns from database_values where database_id = $1 and columns ?| $2',
    [databaseId, columnNames],
  );
  return rows;
}

export async function insertRows(db, databaseId, rows) {
  if (rows.length === 0) return;
  await db.query(INSERT_SQL, [databaseId, JSON.stringify(rows)]);
}

/** As an upsert this always goes by the primary key, however old PostgreSQL's statistics are. */
export async function updateRows(db, databaseId, rows) {
  if (rows.length === 0) return;
  await db.query(
    `${INSERT_SQL} on conflict (database_id, key) do update
     set (value, response, status, columns, version, deleted) = (excluded.value, excluded.response,
       excluded.status, excluded.columns, excluded.version, false)`,
    [databaseId, JSON.stringify(rows)],
  );
}

export async function markRowsDeleted(db, database, values) {
  const { rowCount } = await db.query(
    `update database_values v
     set deleted = true, response = '', columns = '{}', version = $2::bigint + given.place
     from unnest($3::text[]) with ordinality as given(key, place)
     where v.database_id = $1 and v.key = given.key and not v.deleted`,
    [database.id, database.version, values.map(keyOf)],
  );
  return rowCount;
}
