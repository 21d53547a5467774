import { ERASED, erasedScan } from '@scanstead/core/intake/erasedScan.js';
import sql, { raw } from 'sql-template-tag';
import { columnOf } from '../db/columns.js';

export async function eraseScans(db, orgId, ids, erasure) {
  const fields = Object.entries(erasedScan({}, erasure));
  const blank = Object.fromEntries(fields.map(([field, value]) => [columnOf(field), value]));
  const columns = raw(Object.keys(blank).join(', '));
  await db.query(sql`
    update scans
    set (${columns}) = (select ${columns} from json_populate_record(null::scans, ${blank})),
        code_key = '', counts_as_use = false
    where org_id = ${orgId} and id = any(${ids})`);
}

/**
 * Empties those of the runs that are closed and were about nobody else, such as a delivery with its
 * recipient's name and signature. Returns their ids.
 */
export async function eraseEmptiedRuns(db, orgId, ids) {
  const { rows } = await db.query(sql`
    update runs set erased = true, name = ${ERASED}, answers = '[]', cancelled = cancelled || '{"reason": ""}'
    where org_id = ${orgId} and id = any(${ids}) and closed_at is not null
      and not exists (select from scans where run_id = runs.id and not scans.erased)
      and scan_count <= (select count(*) from scans where run_id = runs.id)
    returning id`);
  return rows.map(({ id }) => id);
}

/** A file that a batch's other scans still show stays. One that was replaced earlier goes too. */
export async function deletePictures(db, orgId, ownerIds) {
  await db.query(sql`delete from media where org_id = ${orgId} and owner_id = any(${ownerIds})`);
  await db.query(sql`
    delete from media_files file
    where org_id = ${orgId}
      and not exists (select from media where org_id = file.org_id and hash = file.hash)`);
}

/** The caller holds the database's lock. A new `last_erasure_id` has phones download it afresh. */
export async function eraseRows(db, databaseId, keys) {
  if (keys.length === 0) return;
  await db.query(sql`
    with gone as (
      delete from database_values where database_id = ${databaseId} and key = any(${keys})
      returning deleted
    )
    update databases
    set row_count = row_count - (select count(*) from gone where not deleted),
        version = version + 1, last_erasure_id = gen_random_uuid()
    where id = ${databaseId}`);
}
