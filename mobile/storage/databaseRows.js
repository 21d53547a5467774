import { canonicalCode } from '@scanstead/core/verdict/matching.js';

export async function findRows(db, databaseId, keys) {
  if (!databaseId) return [];
  const rows = await db.getAllAsync(
    'select body from list_rows where database_id = ? and key in (select value from json_each(?))',
    [databaseId, JSON.stringify(keys)],
  );
  return rows.map(({ body }) => JSON.parse(body));
}

export async function applyRows(db, databaseId, generation, values) {
  const kept = [];
  const deletedKeys = [];
  for (const { deleted, ...row } of values) {
    if (deleted) deletedKeys.push(canonicalCode(row.value));
    else kept.push([canonicalCode(row.value), row]);
  }
  await db.runAsync(
    `insert or replace into list_rows (database_id, generation, key, body)
     select ?, ?, value ->> 0, value -> 1 from json_each(?)`,
    [databaseId, generation, JSON.stringify(kept)],
  );
  await db.runAsync(
    'delete from list_rows where database_id = ? and key in (select value from json_each(?))',
    [databaseId, JSON.stringify(deletedKeys)],
  );
}

export async function deleteRowsBefore(db, databaseId, generation) {
  await db.runAsync('delete from list_rows where database_id = ? and generation < ?', [
    databaseId,
    generation,
  ]);
}
