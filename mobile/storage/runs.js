/** Stores a new run as a draft, which sync leaves alone. */
export async function insertDraftRun(db, run) {
  await db.runAsync(
    `insert into runs (id, org_id, user_id, service_id, is_open, sync_state, body)
     values (?, ?, ?, ?, 1, 'draft', ?)`,
    [run.id, run.orgId, run.userId, run.serviceId, JSON.stringify(run)],
  );
}

export async function queueDraftRun(db, id) {
  await db.runAsync(
    "update runs set sync_state = 'pending' where id = ? and sync_state = 'draft'",
    [id],
  );
}

export async function deleteDraftRun(db, id) {
  await db.runAsync(
    "delete from media where owner_id = (select id from runs where id = ? and sync_state = 'draft')",
    [id],
  );
  await db.runAsync("delete from runs where id = ? and sync_state = 'draft'", [id]);
}

/** Stores a run as closed or cancelled, and queues it for upload. One that is closed already stays as it is. */
export async function saveClosedRun(db, run) {
  await db.runAsync(
    `update runs
     set is_open = 0, body = ?, revision = revision + 1, sync_state = 'pending', sync_error = ''
     where id = ? and is_open`,
    [JSON.stringify(run), run.id],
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

/** As much of a run's accepted, unvoided scans as its lines need, oldest first. */
export async function loadAcceptedScans(db, runId) {
  const { scans } = await db.getFirstAsync(
    `select json_group_array(json_object(
       'id', id, 'code', code, 'response', body -> 'response', 'warning', body -> 'warning',
       'details', body -> 'details', 'gs1', body -> 'gs1')) as scans
     from (select id, code, body from scans where run_id = ? and counts_as_use order by seq)`,
    [runId],
  );
  return JSON.parse(scans);
}

export async function countRunScans(db, runId) {
  const { count } = await db.getFirstAsync('select count(*) as count from scans where run_id = ?', [
    runId,
  ]);
  return count;
}

/**
 * How this phone's closed runs of a service answered a question, oldest first.
 *
 * @returns {Promise<Array<{ answer: string, startedAt: string, isSynced: number }>>}
 */
export function listOwnAnswers(db, serviceId, questionId) {
  return db.getAllAsync(
    `select coalesce((select value ->> 'value' from json_each(body, '$.answers')
                      where value ->> 'questionId' = ?), '') as answer,
            body ->> 'startedAt' as startedAt, sync_state = 'synced' as isSynced
     from runs where service_id = ? and not is_open and body ->> 'cancelled' is null order by seq`,
    [questionId, serviceId],
  );
}
