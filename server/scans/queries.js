import { indexKey, ONE_BY_ONE } from '../db/columns.js';
import { SCAN_COLUMNS } from './columns.js';

// Every scan runs these statements, so each has a `name`, under which PostgreSQL keeps its plan.

/** Holds the named locks until the transaction ends. One fixed order keeps batches from deadlocking. */
export async function takeLocks(db, names) {
  await db.query({
    name: 'take-locks',
    text: `select count(pg_advisory_xact_lock(key))
           from (select distinct hashtextextended(name, 0) as key
                 from json_array_elements_text($1) as name order by key) as sorted`,
    values: [JSON.stringify(names)],
  });
}

export class LockIsHeld extends Error {}

/** As `takeLocks`, but throws `LockIsHeld` where that would wait. */
export async function takeLocksIfFree(db, names) {
  const { rows } = await db.query({
    name: 'take-locks-if-free',
    text: `select name from json_array_elements_text($1) as name
           where not pg_try_advisory_xact_lock(hashtextextended(name, 0))`,
    values: [JSON.stringify(names)],
  });
  if (rows.length > 0) throw new LockIsHeld();
}

export async function findScans(db, orgId, ids) {
  if (ids.length === 0) return [];
  const { rows } = await db.query({
    name: 'find-scans',
    text: `select ${SCAN_COLUMNS} from json_array_elements_text($2) as given(id),
             lateral (select * from scans where org_id = $1 and id = given.id::uuid ${ONE_BY_ONE}) as s`,
    values: [orgId, JSON.stringify(ids)],
  });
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
  const { rows } = await db.query({
    name: 'find-earlier-scans',
    text: `select ${SCAN_COLUMNS}
           from (select key, run_id, min(since) as since
                 from json_to_recordset($1) as given(key text, run_id uuid, since timestamptz)
                 group by 1, 2) as wanted,
             lateral (select * from scans
                      where service_id::text || code_key = wanted.key and counts_as_use
                        and scanned_at >= wanted.since ${ONE_BY_ONE}) as s
           where wanted.run_id is null or s.run_id = wanted.run_id`,
    values: [JSON.stringify(given)],
  });
  return rows;
}
