import { countsAsUse } from '@scanstead/core/results.js';
import { columnOf, indexKey, ONE_BY_ONE } from '../db/columns.js';
import { CHANGING_FIELDS, SCAN_COLUMNS, SCAN_FIELDS, USE_COLUMNS } from './columns.js';

const ROW_FIELDS = { ...SCAN_FIELDS, codeKey: 'text', countsAsUse: 'boolean' };
const ROW_TYPE = Object.entries(ROW_FIELDS).map(([field, type]) => `"${field}" ${type}`);
const GIVEN_ROWS = `json_to_recordset($1) as given(${ROW_TYPE})`;
const INSERTED = Object.keys(ROW_FIELDS);
const UPDATED = [...Object.keys(CHANGING_FIELDS), 'countsAsUse'];
const fromGiven = (fields) => fields.map((field) => `given."${field}"`);

const INSERT_SQL = `insert into scans (${INSERTED.map(columnOf)})
  select ${fromGiven(INSERTED)} from ${GIVEN_ROWS}`;

const UPDATE_SQL = `update scans s
  set (${UPDATED.map(columnOf)}) = (${fromGiven(UPDATED)}), changed_in = pg_current_xact_id()
  from ${GIVEN_ROWS}
  where s.org_id = given."orgId" and s.id = given.id`;

function asRows(scans) {
  return JSON.stringify(
    scans.map((scan) => ({
      codeKey: indexKey(scan.code),
      countsAsUse: countsAsUse(scan),
      ...scan,
    })),
  );
}

export async function insertScans(db, scans) {
  if (scans.length === 0) return;
  await db.query({ name: 'insert-scans', text: INSERT_SQL, values: [asRows(scans)] });
}

export async function updateScans(db, scans) {
  if (scans.length === 0) return;
  await db.query(UPDATE_SQL, [asRows(scans)]);
}

/** Holds the named locks until the transaction ends. One fixed order keeps batches from deadlocking. */
export async function takeLocks(db, names) {
  await db.query({
    name: 'take-locks',
    text: `select count(pg_advisory_xact_lock(key))
           from (select distinct hashtextextended(name, 0) as key
                 from unnest($1::text[]) as name order by key) as sorted`,
    values: [names],
  });
}

export async function findScans(db, orgId, ids) {
  const { rows } = await db.query({
    name: 'find-scans',
    text: `select ${SCAN_COLUMNS} from unnest($2::uuid[]) as given(id),
             lateral (select * from scans where org_id = $1 and id = given.id ${ONE_BY_ONE}) as s`,
    values: [orgId, ids],
  });
  return rows;
}

/** The accepted, unvoided scans that core's `historyWanted` asks for. */
export async function findEarlierUses(db, wanted) {
  if (wanted.length === 0) return [];
  const { rows } = await db.query({
    name: 'find-earlier-uses',
    text: `select ${USE_COLUMNS}
           from (select key, run_id, min(since) as since
                 from unnest($1::text[], $2::uuid[], $3::timestamptz[]) as given(key, run_id, since)
                 group by 1, 2) as wanted,
             lateral (select * from scans
                      where service_id::text || code_key = wanted.key and counts_as_use
                        and scanned_at >= wanted.since ${ONE_BY_ONE}) as s
           where wanted.run_id is null or s.run_id = wanted.run_id`,
    values: [
      wanted.map(({ serviceId, code }) => serviceId + indexKey(code)),
      wanted.map(({ runId }) => runId),
      wanted.map(({ since }) => since),
    ],
  });
  return rows;
}
