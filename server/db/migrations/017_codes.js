// White space and GS1's punctuation are no part of a code. This moves rows and scans to such codes.
import { canonicalCode } from '@scanstead/core/verdict/matching.js';
import sql from 'sql-template-tag';
import { indexKey } from '../columns.js';

/** Starts with a bracket, holds a separator, or has at either end what may be white space. */
const MAY_CHANGE = String.raw`^\(|^\]|\x1d|^[^!-~]|[^!-~]$`;

export async function up({ db }) {
  const scans = sql`select org_id, id, code from scans where code ~ ${MAY_CHANGE}`;
  for await (const page of pagesOf(db, scans)) await moveScans(db, page);

  const rows = sql`
    select database_id, key, value from database_values
    where value ~ ${MAY_CHANGE} order by deleted`;
  for await (const page of pagesOf(db, rows)) {
    for (const row of page) await moveRow(db, row);
  }
}

async function* pagesOf(db, query) {
  await db.query(sql`declare pages cursor for ${query}`);
  const nextPage = () => db.select('fetch 5000 from pages');
  for (let page = await nextPage(); page.length > 0; page = await nextPage()) yield page;
  await db.query('close pages');
}

async function moveScans(db, scans) {
  const moved = scans.map((scan) => {
    const code = canonicalCode(scan.code);
    return { ...scan, code, code_key: indexKey(code) };
  });
  await db.query(sql`
    update scans s set code = moved.code, code_key = moved.code_key
    from json_populate_recordset(null::scans, ${JSON.stringify(moved)}) as moved
    where s.org_id = moved.org_id and s.id = moved.id and s.code <> moved.code`);
}

async function moveRow(db, { database_id: databaseId, key, value }) {
  const newKey = indexKey(canonicalCode(value));
  if (newKey === key) return;
  const both = sql`database_id = ${databaseId} and key in (${key}, ${newKey})`;

  // Two rows may now be one code. An invalid one is kept over a valid one, with the cells of both.
  const [kept, other] = await db.select(sql`
    select key, columns, deleted from database_values where ${both}
    order by deleted, status = 'valid', version desc`);
  if (other) await mergeRows(db, databaseId, kept, other);
  await db.query(sql`update database_values set key = ${newKey} where ${both}`);
}

async function mergeRows(db, databaseId, kept, other) {
  await db.query(sql`
    delete from database_values where database_id = ${databaseId} and key = ${other.key}`);
  await db.query(sql`
    with changed as (
      update databases set version = version + 1, row_count = row_count - ${other.deleted ? 0 : 1}
      where id = ${databaseId} returning version
    )
    update database_values set columns = ${other.columns} || columns, version = changed.version
    from changed where database_id = ${databaseId} and key = ${kept.key}`);
}
