import { SCAN_COLUMNS, scanFromRow } from './scans.js';

/** Stores a new or changed run and queues it for upload. */
export async function saveRun(db, run) {
  await db.runAsync(
    `insert into runs (id, org_id, user_id, service_id, is_open, body) values (?, ?, ?, ?, ?, ?)
     on conflict (id) do update
     set is_open = excluded.is_open, body = excluded.body, revision = revision + 1,
         sync_state = 'pending', sync_error = ''`,
    [run.id, run.orgId, run.userId, run.serviceId, run.closedAt ? 0 : 1, JSON.stringify(run)],
  );
}

/** Marks each `{ id, revision }` as synced, unless the run has changed since. */
export async function acknowledgeRuns(db, runs, syncedAt) {
  await db.runAsync(
    `update runs set sync_state = 'synced', synced_at = ?
     from json_each(?) as given
     where runs.id = given.value ->> 'id' and revision = given.value ->> 'revision'`,
    [syncedAt, JSON.stringify(runs)],
  );
}

/** The user's own open run of this service, or null. */
export async function loadOpenRun(db, userId, serviceId) {
  const row = await db.getFirstAsync(
    'select body from runs where is_open and service_id = ? and user_id = ?',
    [serviceId, userId],
  );
  return row && JSON.parse(row.body);
}

/** A run's scans of any result, oldest first. */
export async function loadRunScans(db, runId) {
  const rows = await db.getAllAsync(
    `select ${SCAN_COLUMNS} from scans where run_id = ? order by seq`,
    [runId],
  );
  return rows.map(scanFromRow);
}

export async function countRunScans(db, runId) {
  const { count } = await db.getFirstAsync('select count(*) as count from scans where run_id = ?', [
    runId,
  ]);
  return count;
}
