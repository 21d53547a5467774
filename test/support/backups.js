/*
 * The two kinds of backup, made with no more than the right to create databases. Each takes the address
 * of a database whose server has stopped, and gives a throwaway database to start a server on.
 */

import { siblingUrl } from '../../dev/database/postgres.js';
import { migrate } from '../../server/db/migrate.js';
import { createPool } from '../../server/db/pool.js';
import { createThrowawayDatabase } from './database.js';

const nameOf = (url) => new URL(url).pathname.slice(1);

/** As a copy of PostgreSQL's files, this keeps every object's id. */
export async function copyFiles(url) {
  const copy = await createThrowawayDatabase();
  await copy.drop();
  const pool = createPool(siblingUrl(url, 'postgres'));
  await pool
    .query(`create database ${nameOf(copy.url)} template ${nameOf(url)}`)
    .finally(() => pool.end());
  return copy;
}

/** As a dump that is restored on a new PostgreSQL, whose transaction numbers are far behind the rows'. */
export async function copyRows(url) {
  const copy = await createThrowawayDatabase();
  await migrate(copy.url);
  const [from, to] = [createPool(url), createPool(copy.url)];
  const { rows: tables } = await from.query(
    `select relname as name from pg_class
     where relnamespace = 'public'::regnamespace and relkind = 'r'
       and relname not in ('migrations', 'media_link_key') order by oid`,
  );
  for (const { name } of tables) {
    const { rows } = await from.query(
      `select jsonb_agg(to_jsonb(t) || '{"changed_in": "900000000000"}')::text as json from ${name} t`,
    );
    await to.query(
      `insert into ${name} overriding system value
       select * from json_populate_recordset(null::${name}, $1) on conflict do nothing`,
      [rows[0].json],
    );
  }
  await Promise.all([from.end(), to.end()]);
  return copy;
}
