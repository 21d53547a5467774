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
