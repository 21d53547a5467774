import { canonicalCode } from '@scanstead/core/verdict/matching.js';
import sql from 'sql-template-tag';
import { indexKey, ONE_BY_ONE } from '../db/columns.js';

const FIELDS_AS_JSON = ['key', 'value', 'response', 'status', 'reason', 'columns'];
/** PostgreSQL reads a list for each field almost as fast as COPY, and an object for each row not. */
const INSERT_SQL = `insert into database_values (database_id, ${FIELDS_AS_JSON}, version)
  select $1, * from rows from (
    json_array_elements_text($2), json_array_elements_text($3), json_array_elements_text($4),
    json_array_elements_text($5), json_array_elements_text($6), jsonb_array_elements($7),
    unnest($8::bigint[]))`;

export function indexKeyOfValue(value) {
  return indexKey(canonicalCode(value));
}

export async function findRows(db, databaseId, codes) {
  const rows = await findRowsWithHistory(db, databaseId, codes);
  return rows.filter(({ deleted }) => !deleted);
}

/** The rows with these codes and when they changed. Deleted ones are among them. */
export async function findRowsWithHistory(db, databaseId, codes) {
  if (!databaseId) return [];
  const { rows } = await db.query({
    name: 'find-rows-with-history',
    text: `select found.* from json_array_elements_text($2) as wanted(key), lateral (
             select value, response, status, reason, columns, deleted,
                    refused_since as "refusedSince", cells_changed_at as "cellsChangedAt"
             from database_values where database_id = $1 and key = wanted.key ${ONE_BY_ONE}
           ) as found`,
    values: [databaseId, JSON.stringify(codes.map(indexKey))],
  });
  return rows;
}

/** The rows under these keys, by key. Deleted ones are among them. */
export async function findStoredRows(db, databaseId, keys) {
  const { rows } = await db.query(
    `select stored.* from json_array_elements_text($2) as given(key), lateral (
       select key, value, response, status, reason, columns, deleted from database_values
       where database_id = $1 and key = given.key ${ONE_BY_ONE}
     ) as stored`,
    [databaseId, JSON.stringify(keys)],
  );
  return new Map(rows.map((row) => [row.key, row]));
}

/** SQL for a row's `columns` without any but these. */
export function onlyCells(names) {
  return sql`(select coalesce(jsonb_object_agg(name, columns -> name), '{}')
              from unnest(${names}::text[]) as name where columns ? name)`;
}

export async function listRowsWithCells(db, databaseId, names) {
  const { rows } = await db.query(sql`
    select key, value, ${onlyCells(names)} as columns from database_values
    where database_id = ${databaseId} and columns ?| ${names}`);
  return rows;
}

export async function hasCells(db, databaseId, name) {
  const { rowCount } = await db.query(
    sql`select from database_values where database_id = ${databaseId} and columns ? ${name} limit 1`,
  );
  return rowCount > 0;
}

/** The values, responses and cells that have this part. */
export async function listTextsHolding(db, databaseId, part) {
  const { rows } = await db.query(
    sql`select distinct text from ${textsOf(databaseId)} and strpos(text, ${part}) > 0`,
  );
  return rows.map(({ text }) => text);
}

/** How many `cells` a database has filled, and how many `bytes` of text they hold. */
export async function measureRows(db, databaseId) {
  const { rows } = await db.query(sql`
    select count(*) as cells, coalesce(sum(octet_length(text)), 0) as bytes
    from ${textsOf(databaseId)} and text <> ''`);
  return rows[0];
}

function textsOf(databaseId) {
  return sql`database_values as v, lateral (
      values (v.value), (v.response), (v.status), (v.reason)
      union all select cell.value from jsonb_each_text(columns) as cell
    ) as texts(text)
    where database_id = ${databaseId} and not deleted`;
}

/** How many rows meet a condition of changeRows.js, and the first of them. */
export async function countRows(db, databaseId, which, sampleSize) {
  const { rows } = await db.query(sql`
    select value, response, count(*) over () as count from database_values
    where database_id = ${databaseId} and not deleted and ${which}
    order by status = 'invalid', key limit ${sampleSize}`);
  return { count: rows[0]?.count ?? 0, sample: rows.map(({ count, ...row }) => row) };
}

export async function insertRows(db, databaseId, rows) {
  await db.query(INSERT_SQL, insertedValues(databaseId, rows));
}

/** As an upsert this always goes by the primary key, however old PostgreSQL's statistics are. */
export async function updateRows(db, databaseId, rows) {
  await db.query(
    `${INSERT_SQL} on conflict (database_id, key) do update
     set (value, response, status, reason, columns, version, deleted) = (excluded.value,
       excluded.response, excluded.status, excluded.reason, excluded.columns, excluded.version, false)`,
    insertedValues(databaseId, rows),
  );
}

function insertedValues(databaseId, rows) {
  const lists = FIELDS_AS_JSON.map((field) => JSON.stringify(rows.map((row) => row[field])));
  return [databaseId, ...lists, rows.map(({ version }) => version)];
}
