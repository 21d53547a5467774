import { MINUTE_MS } from '@scanstead/core/days.js';
import { shifted } from './period.js';

const MOST_RUNS_LISTED = 200;
/** A phone in use checks in every minute. */
const RECENT_SYNC_MS = 5 * MINUTE_MS;

export async function findBeginnings(db, service) {
  const { rows } = await db.query(
    `select created_at as "createdAt",
            (select min(scanned_at) from scans where service_id = $1) as "firstScanAt"
     from services where id = $1`,
    [service.id],
  );
  return rows[0];
}

export async function listRuns(db, { service, period }) {
  const { rows } = await db.query(
    `select id, name, started_at as "startedAt" from runs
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
