/** The closed and sent runs that have no scan but these. */
export async function listRunsLeftEmpty(db, scanIds) {
  const rows = await db.getAllAsync(
    `with given as (select value from json_each(?))
     select id from runs
     where id in (select run_id from scans where id in given)
       and not is_open and sync_state = 'synced'
       and not exists (select 1 from scans where run_id = runs.id and id not in given)`,
    [JSON.stringify(scanIds)],
  );
  return rows.map(({ id }) => id);
}

/** Deletes the scans and runs with these ids. Scans go last, so that a second try still finds their runs. */
export async function deleteWork(db, ids) {
  const given = 'select value from json_each(?)';
  await db.runAsync(`delete from media where owner_id in (${given})`, [JSON.stringify(ids)]);
  await db.runAsync(`delete from runs where id in (${given})`, [JSON.stringify(ids)]);
  await db.runAsync(`delete from scans where id in (${given})`, [JSON.stringify(ids)]);
}
