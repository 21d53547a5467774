import { indexKey, ONE_BY_ONE } from '../db/columns.js';
import { SCAN_COLUMNS, USE_COLUMNS } from './columns.js';

const WITH_IDS = `json_array_elements_text($2) as given(id),
  lateral (select * from scans where org_id = $1 and id = given.id::uuid ${ONE_BY_ONE}) as s`;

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

/** Most scans are new, and asking for ids alone is far cheaper than asking for every column. */
export async function findStoredIds(db, orgId, ids) {
  const text = `select s.id from ${WITH_IDS}`;
  const { rows } = await db.query({
    name: 'find-stored-ids',
    text,
    values: [orgId, JSON.stringify(ids)],
  });
  return rows.map(({ id }) => id);
}

export async function findScans(db, orgId, ids) {
  if (ids.length === 0) return [];
  const text = `select ${SCAN_COLUMNS} from ${WITH_IDS}`;
  const { rows } = await db.query({
    name: 'find-scans',
    text,
    values: [orgId, JSON.stringify(ids)],
  });
  return rows;
}

/** The accepted, unvoided scans that core's `historyWanted` asks for. */
export async function findEarlierUses(db, wanted) {
  if (wanted.length === 0) return [];
  const given = wanted.map(({ serviceId, code, runId, since }) => ({
    key: serviceId + indexKey(code),
    run_id: runId,
    since,
  }));
  const { rows } = await db.query({
    name: 'find-earlier-uses',
    text: `select ${USE_COLUMNS}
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
