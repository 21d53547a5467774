import sql, { raw } from 'sql-template-tag';
import { indexKey, ONE_BY_ONE } from '../db/columns.js';
import { prepared } from '../db/pool.js';
import { SCAN_COLUMNS } from './columns.js';

/**
 * Holds the named locks until the transaction ends. One fixed order keeps batches from deadlocking.
 * Any number of transactions can hold a lock as `shared`, while none holds it alone.
 */
export async function takeLocks(db, names, { shared = false } = {}) {
  const lock = shared ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock';
  const statement = sql`
    select count(${raw(lock)}(key))
    from (select distinct hashtextextended(name, 0) as key
          from json_array_elements_text(${JSON.stringify(names)}) as name order by key) as sorted`;
  await db.query(prepared(lock, statement));
}

export class LockIsHeld extends Error {}

/** As `takeLocks`, but throws `LockIsHeld` where that would wait. */
export async function takeLocksIfFree(db, names, { shared = false } = {}) {
  const lock = shared ? 'pg_try_advisory_xact_lock_shared' : 'pg_try_advisory_xact_lock';
  const statement = sql`
    select name from json_array_elements_text(${JSON.stringify(names)}) as name
    where not ${raw(lock)}(hashtextextended(name, 0))`;
  const { rows } = await db.query(prepared(lock, statement));
  if (rows.length > 0) throw new LockIsHeld();
}

export async function findScans(db, orgId, ids) {
  if (ids.length === 0) return [];
  const statement = sql`
    select ${raw(SCAN_COLUMNS)} from json_array_elements_text(${JSON.stringify(ids)}) as given(id),
      lateral (select * from scans
               where org_id = ${orgId} and id = given.id::uuid ${raw(ONE_BY_ONE)}) as s`;
  const { rows } = await db.query(prepared('find-scans', statement));
  return rows;
}

/** The accepted, unvoided scans that core's `earlierScansWanted` asks for. */
export async function findEarlierScans(db, wanted) {
  if (wanted.length === 0) return [];
  const given = wanted.map(({ serviceId, code, runId, since }) => ({
    key: serviceId + indexKey(code),
    run_id: runId,
    since,
  }));
  const statement = sql`
    select ${raw(SCAN_COLUMNS)}
    from (select key, run_id, min(since) as since
          from json_to_recordset(${JSON.stringify(given)})
            as given(key text, run_id uuid, since timestamptz)
          group by 1, 2) as wanted,
      lateral (select * from scans
               where service_id::text || code_key = wanted.key and counts_as_use
                 and scanned_at >= wanted.since ${raw(ONE_BY_ONE)}) as s
    where wanted.run_id is null or s.run_id = wanted.run_id`;
  const { rows } = await db.query(prepared('find-earlier-scans', statement));
  return rows;
}
