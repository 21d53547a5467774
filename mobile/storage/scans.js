import { countsAsUse } from '@scanstead/core/results.js';

export const SCAN_COLUMNS = 'seq, body, sync_state, sync_error, synced_at';

export function scanFromRow(row) {
  const { seq, sync_state: syncState, sync_error: syncError, synced_at: syncedAt } = row;
  return { ...JSON.parse(row.body), seq, syncState, syncError, syncedAt };
}

function asEntry({ seq, syncState, syncError, syncedAt, ...scan }) {
  return { scan, countsAsUse: countsAsUse(scan) };
}

export async function insertScans(db, scans) {
  await db.runAsync(
    `insert into scans (id, org_id, user_id, service_id, run_id, code, value, scanned_at,
                        counts_as_use, body)
     select value ->> '$.scan.id', value ->> '$.scan.orgId', value ->> '$.scan.userId',
            value ->> '$.scan.serviceId', value ->> '$.scan.runId', value ->> '$.scan.code',
            value ->> '$.scan.value', value ->> '$.scan.scannedAt', value ->> 'countsAsUse',
            value -> 'scan'
     from json_each(?)`,
    [JSON.stringify(scans.map(asEntry))],
  );
}

/** Stores changed scans and queues them for upload again. */
export async function reviseScans(db, scans) {
  if (scans.length === 0) return;
  await db.runAsync(
    `update scans
     set body = given.value -> 'scan', code = given.value ->> '$.scan.code',
         counts_as_use = given.value ->> 'countsAsUse',
         revision = revision + 1, sync_state = 'pending', sync_error = ''
     from json_each(?) as given where scans.id = given.value ->> '$.scan.id'`,
    [JSON.stringify(scans.map(asEntry))],
  );
}

/** Takes the server's copy of each `{ scan, revision }`, unless the scan has changed since. */
export async function acknowledgeScans(db, replies, syncedAt) {
  if (replies.length === 0) return;
  const entries = replies.map(({ scan, revision }) => ({ ...asEntry(scan), revision }));
  await db.runAsync(
    `update scans
     set body = given.value -> 'scan', code = given.value ->> '$.scan.code',
         counts_as_use = given.value ->> 'countsAsUse',
         sync_state = 'synced', sync_error = '', synced_at = ?
     from json_each(?) as given
     where scans.id = given.value ->> '$.scan.id' and revision = given.value ->> 'revision'`,
    [syncedAt, JSON.stringify(entries)],
  );
}

export async function deleteScans(db, ids) {
  if (ids.length === 0) return;
  await db.runAsync('delete from scans where id in (select value from json_each(?))', [
    JSON.stringify(ids),
  ]);
}

export async function findScans(db, ids) {
  const rows = await db.getAllAsync(
    `select ${SCAN_COLUMNS} from scans where id in (select value from json_each(?)) order by seq`,
    [JSON.stringify(ids)],
  );
  return rows.map(scanFromRow);
}
