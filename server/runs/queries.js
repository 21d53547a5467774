import { runSchema } from '@scanstead/core/schemas/run.js';
import { selectList } from '../db/columns.js';
import { SCAN_COLUMNS } from '../scans/columns.js';

const RUN_COLUMNS = selectList('r', Object.keys(runSchema.shape));

/** Whoever stores a run or one of its scans holds this lock, so the last to arrive sees the rest. */
export function runLock(id) {
  return `run ${id}`;
}

export async function findRuns(db, orgId, ids) {
  const { rows } = await db.query({
    name: 'find-runs',
    text: `select ${RUN_COLUMNS} from runs r where org_id = $1 and id = any($2)`,
    values: [orgId, ids],
  });
  return rows;
}

/** A closed run stays as it is, so uploads of one run may arrive in any order. */
export async function saveRun(db, author, run) {
  await db.query(
    `insert into runs (org_id, user_id, username, id, service_id, name, device_id, answers,
                       started_at, closed_at, scan_count)
     select $1, $2, $3, given.*
     from json_to_record($4) as given(id uuid, "serviceId" uuid, name text, "deviceId" text,
       answers jsonb, "startedAt" timestamptz, "closedAt" timestamptz, "scanCount" int)
     on conflict (org_id, id) do update
     set (name, answers, closed_at, scan_count)
       = (excluded.name, excluded.answers, excluded.closed_at, excluded.scan_count)
     where runs.closed_at is null`,
    [author.orgId, author.id, author.username, run],
  );
}

/** Marks those of the runs that are closed and have all their scans, and returns them. */
export async function markCompleted(db, orgId, ids, now) {
  const { rows } = await db.query(
    `update runs r set completed_at = $3
     where org_id = $1 and id = any($2) and closed_at is not null and completed_at is null
       and scan_count <= (select count(*) from scans where run_id = r.id and org_id = r.org_id)
     returning ${RUN_COLUMNS}`,
    [orgId, ids, now],
  );
  return rows;
}

export async function listScansOfRun(db, run) {
  const { rows } = await db.query(
    `select ${SCAN_COLUMNS} from scans s
     where run_id = $1 and service_id = $2 order by scanned_at, id`,
    [run.id, run.serviceId],
  );
  return rows;
}
