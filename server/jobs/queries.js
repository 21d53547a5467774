/** Adds a job in the caller's transaction. One that fails is tried again, ever less often. */
export async function addJob(db, task, payload) {
  await db.query('select from graphile_worker.add_job($1, $2)', [task, payload]);
}

/** graphile-worker would leave the jobs of a server that crashed locked for four hours. */
export async function unlockJobsHeldFor(db, milliseconds) {
  await db.query(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs where locked_at < now() - $1 * interval '1 millisecond'
     having count(*) > 0`,
    [milliseconds],
  );
}
