import { rowKey } from '@scanstead/core/matching.js';
import { indexKey } from '../db/columns.js';

export async function findRows(db, databaseId, keys) {
  if (!databaseId) return [];
  const { rows } = await db.query({
    name: 'find-rows',
    text: `select value, response, status, columns from database_values
           where database_id = $1 and key = any($2) and not deleted`,
    values: [databaseId, keys.map(indexKey)],
  });
  return rows;
}

/** Gives each written row the next version. No two of `values` may have the same key. */
export async function upsertRows(db, database, values) {
  const keyed = values.map((row, index) => ({
    ...row,
    key: indexKey(rowKey(row.value)),
    version: database.version + index + 1,
  }));
  const { rows } = await db.query(
    `with merged as (
       select given.key, given.value, given.version, old.key is null as is_new,
              coalesce(given.response, old.response, '') as response,
              coalesce(given.status, old.status, 'valid') as status,
              coalesce(old.columns, '{}') || coalesce(given.columns, '{}') as columns
       from json_to_recordset($2)
         as given(key text, value text, response text, status text, columns jsonb, version bigint)
       left join database_values old
         on old.database_id = $1 and old.key = given.key and not old.deleted
     ), written as (
       insert into database_values as old (database_id, key, value, response, status, columns, version)
       select $1, key, value, response, status, columns, version from merged
       on conflict (database_id, key) do update
       set (response, status, columns, deleted, version)
         = (excluded.response, excluded.status, excluded.columns, false, excluded.version)
       where (old.response, old.status, old.columns, old.deleted)
         <> (excluded.response, excluded.status, excluded.columns, false)
       returning 1
     )
     select count(*) as added, (select count(*) from written) - count(*) as updated
     from merged where is_new`,
    [database.id, JSON.stringify(keyed)],
  );
  return rows[0];
}

export async function markRowsDeleted(db, database, values) {
  const { rowCount } = await db.query(
    `update database_values v
     set deleted = true, response = '', columns = '{}', version = $2::bigint + given.place
     from unnest($3::text[]) with ordinality as given(key, place)
     where v.database_id = $1 and v.key = given.key and not v.deleted`,
    [database.id, database.version, values.map((value) => indexKey(rowKey(value)))],
  );
  return rowCount;
}
