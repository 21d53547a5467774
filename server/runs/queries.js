import { runSchema } from '@scanstead/core/schemas/run.js';
import sql, { raw } from 'sql-template-tag';
import { selectList } from '../db/columns.js';
import { prepared } from '../db/pool.js';
import { SCAN_COLUMNS } from '../scans/columns.js';

export const RUN_COLUMNS = selectList('r', Object.keys(runSchema.shape));

/** Whoever stores a run or one of its scans holds this lock, so the last to arrive sees the rest. */
export function runLock(id) {
  return `run ${id}`;
}

export async function findRuns(db, orgId, ids) {
  const statement = sql`
    select ${raw(RUN_COLUMNS)} from runs r where org_id = ${orgId} and id = any(${ids})`;
  const { rows } = await db.query(prepared('find-runs', statement));
  return rows;
}

export async function findRunsOfScans(db, orgId, scans) {
  const ids = new Set(scans.map(({ runId }) => runId).filter(Boolean));
  return ids.size > 0 ? findRuns(db, orgId, [...ids]) : [];
}

/** A closed or cancelled run stays as it is, so uploads of one run may arrive in any order. */
export async function saveRun(db, author, run) {
  const cancelled = run.cancelled && { ...run.cancelled, by: author.username };
  await db.query(sql`
    insert into runs (org_id, user_id, username, id, service_id, name, device_id, answers,
                      started_at, closed_at, scan_count, cancelled, database_version)
    values (${author.orgId}, ${author.id}, ${author.username}, ${run.id}, ${run.serviceId}, ${run.name},
            ${run.deviceId}, ${JSON.stringify(run.answers)}, ${run.startedAt},
            ${run.closedAt ?? cancelled?.at}, ${run.scanCount}, ${cancelled},
            (select version from databases
             where id = (select database_id from services where id = ${run.serviceId})))
    on conflict (org_id, id) do update
    set (name, answers, closed_at, scan_count, cancelled, database_version)
      = (excluded.name, excluded.answers, excluded.closed_at, excluded.scan_count, excluded.cancelled,
         excluded.database_version)
    where runs.closed_at is null`);
}

export async function markCancelled(db, { orgId, id, closedAt, cancelled }) {
  await db.query(sql`
    update runs set closed_at = ${closedAt}, cancelled = ${cancelled}
    where org_id = ${orgId} and id = ${id}`);
}

/** Voids the run's scans that still count, and returns each as it was before. */
export async function voidScansOfRun(db, run) {
  const { rows } = await db.query(sql`
    update scans set voided = ${run.cancelled}, counts_as_use = false, unanswered = false
    from scans s
    where s.run_id = ${run.id} and s.service_id = ${run.serviceId} and s.counts_as_use
      and scans.org_id = s.org_id and scans.id = s.id
    returning ${raw(SCAN_COLUMNS)}`);
  return rows;
}

/** Marks those of the runs that are closed and have all their scans, and returns them. */
export async function markCompleted(db, orgId, ids, now) {
  const { rows } = await db.query(sql`
    update runs r set completed_at = ${now}
    where org_id = ${orgId} and id = any(${ids}) and closed_at is not null and completed_at is null
      and cancelled is null
      and scan_count <= (select count(*) from scans where run_id = r.id and org_id = r.org_id)
    returning ${raw(RUN_COLUMNS)}`);
  return rows;
}

export async function listScansOfRun(db, run) {
  const { rows } = await db.query(sql`
    select ${raw(SCAN_COLUMNS)} from scans s
    where run_id = ${run.id} and service_id = ${run.serviceId} order by scanned_at, id`);
  return rows;
}
