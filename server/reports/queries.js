import { MINUTE_MS } from '@scanstead/core/common/days.js';
import { RUN_STATE } from '../runs/listRuns.js';
import { shifted } from './period.js';

const MOST_RUNS_LISTED = 200;
/** A phone in use checks in every minute. */
const RECENT_SYNC_MS = 5 * MINUTE_MS;

/**
 * Sets up a transaction for a report. Right after an import PostgreSQL still takes a database for
 * empty, and would join it to the scans in nested loops, which take hours. Hash joins are right at
 * every size.
 */
export function prepareForReport(db, timeZone) {
  return db.query(
    `select set_config('timezone', $1, true), set_config('enable_nestloop', 'off', true),
            set_config('enable_mergejoin', 'off', true), set_config('work_mem', '64MB', true)`,
    [timeZone],
  );
}

export async function listRuns(db, { service, period }) {
  const { rows } = await db.query(
    `select id, name, started_at as "startedAt", ${RUN_STATE} as state from runs
     where service_id = $1 and started_at < $3 and (closed_at is null or closed_at >= $2)
     order by started_at desc limit ${MOST_RUNS_LISTED}`,
    [service.id, period.from, period.to],
  );
  return rows;
}

/** Phones with this service that held unsent scans, or have not synced since the period ended. */
export async function listUnsyncedPhones(db, { service, period }, now) {
  const isOver = period.to <= now;
  const { rows } = await db.query(
    `select d.id as "deviceId", u.username, d.station, d.synced_at as "syncedAt", d.unsent
     from devices d join users u on u.id = d.user_id
     where d.org_id = $1 and (u.role = 'admin' or $2 = any(u.service_ids))
       and (d.unsent > 0 or (u.status = 'active' and d.synced_at < $3))
     order by d.synced_at desc`,
    [service.orgId, service.id, isOver ? period.to : shifted(now, -RECENT_SYNC_MS)],
  );
  return rows;
}
