import { isStillAccepted } from '@scanstead/core/verdict/results.js';

export const SCAN_COLUMNS = 'seq, body, sync_state, sync_error, synced_at';

/** Sets a scan's body, and the columns that repeat part of it, from an `asEntry` in `given.value`. */
const FROM_GIVEN_SCAN = `body = given.value -> 'scan', code = given.value ->> '$.scan.code',
  scanned_at = given.value ->> '$.scan.scannedAt', counts_as_use = given.value ->> 'isStillAccepted'`;

export function scanFromRow(row) {
  const { seq, sync_state: syncState, sync_error: syncError, synced_at: syncedAt } = row;
  return { ...JSON.parse(row.body), seq, syncState, syncError, syncedAt };
}

function asEntry({ seq, syncState, syncError, syncedAt, ...scan }) {
  return { scan, isStillAccepted: isStillAccepted(scan) };
}

export async function insertScans(db, scans) {
  await db.runAsync(
    `insert into scans (id, org_id, user_id, service_id, run_id, code, value, scanned_at,
                        counts_as_use, body)
     select value ->> '$.scan.id', value ->> '$.scan.orgId', value ->> '$.scan.userId',
            value ->> '$.scan.serviceId', value ->> '$.scan.runId', value ->> '$.scan.code',
            value ->> '$.scan.value', value ->> '$.scan.scannedAt', value ->> 'isStillAccepted',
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
     set ${FROM_GIVEN_SCAN}, revision = revision + 1, sync_state = 'pending', sync_error = ''
     from json_each(?) as given where scans.id = given.value ->> '$.scan.id'`,
    [JSON.stringify(scans.map(asEntry))],
  );
}

/** Takes the server's copy of each `{ scan, revision }`, unless the scan has changed since. */
export async function acknowledgeScans(db, replies, syncedAt) {
  if (replies.length === 0) return;
  const entries = replies.map(({ scan, revision }) => ({ ...asEntry(scan), revision }));
  await db.runAsync(
    `update scans set ${FROM_GIVEN_SCAN}, sync_state = 'synced', sync_error = '', synced_at = ?
     from json_each(?) as given
     where scans.id = given.value ->> '$.scan.id' and revision = given.value ->> 'revision'`,
    [syncedAt, JSON.stringify(entries)],
  );
}

/** Takes the server's copies. A scan with an unsent change gets its copy in reply to that upload. */
export async function replaceSyncedScans(db, scans) {
  await db.runAsync(
    `update scans set ${FROM_GIVEN_SCAN} from json_each(?) as given
     where scans.id = given.value ->> '$.scan.id' and sync_state = 'synced'`,
    [JSON.stringify(scans.map(asEntry))],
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

/** When this phone's last scan was made, in milliseconds, or 0 if there is none. */
export async function findLastScanTime(db) {
  const last = await db.getFirstAsync('select scanned_at from scans order by seq desc limit 1');
  return last ? Date.parse(last.scanned_at) : 0;
}
