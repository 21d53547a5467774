import sql, { raw } from 'sql-template-tag';
import { indexKey, ONE_BY_ONE, selectList } from '../db/columns.js';
import { FIRST_ID } from '../db/cursors.js';

const PAGE_SIZE = 5_000;
const COLUMNS = raw(
  selectList('s', ['id', 'value', 'captureType', 'code', 'recoded', 'scannedAt']),
);

export async function hasScans(db, serviceId) {
  const { rowCount } = await db.query(
    sql`select from scans where service_id = ${serviceId} limit 1`,
  );
  return rowCount > 0;
}

/** Accepted and other scans are asked for apart, because each kind has an index of its own. */
export async function listScansOfCodes(db, serviceId, codes) {
  const keys = codes.map((code) => serviceId + indexKey(code));
  const { rows } = await db.query(sql`
    select ${COLUMNS} from unnest(${keys}::text[]) as given(key), lateral (
      select * from scans where service_id::text || code_key = given.key and counts_as_use
      union all
      select * from scans where service_id::text || code_key = given.key and not counts_as_use
      ${raw(ONE_BY_ONE)}
    ) as s`);
  return rows;
}

/** Refused scans are among them, since Record anyway or the phone's own verdict may yet accept one. */
export async function listUnvoidedScansAfter(db, serviceId, { scannedAt, id = FIRST_ID }) {
  const { rows } = await db.query(sql`
    select ${COLUMNS} from scans s
    where service_id = ${serviceId} and (scanned_at, id) > (${scannedAt}, ${id}) and voided is null
    order by scanned_at, id limit ${PAGE_SIZE}`);
  return rows;
}

export async function updateCodes(db, orgId, scans) {
  if (scans.length === 0) return;
  const given = scans.map(({ id, code }) => ({ id, code, key: indexKey(code) }));
  await db.query(sql`
    update scans s set code = given.code, code_key = given.key, recoded = true
    from json_to_recordset(${JSON.stringify(given)}) as given(id uuid, code text, key text)
    where s.org_id = ${orgId} and s.id = given.id`);
}
