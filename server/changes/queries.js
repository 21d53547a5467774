import { hash } from 'node:crypto';
import sql from 'sql-template-tag';
import { changedSince } from '../db/snapshots.js';

/**
 * A phone's own scans are no change to it, but past this many a service counts as changed anyway. The
 * limit also keeps PostgreSQL from reading a whole table for a service that has no new scan.
 */
const SCANS_LOOKED_AT = 20;

/** Names something that phones follow, as the `changes` table and `listChangedTopics` do. */
export function topicOf(kind, id) {
  return hash('md5', kind + id);
}

export async function takeSnapshot(db) {
  const { rows } = await db.query('select pg_current_snapshot()::text as snapshot');
  return rows[0].snapshot;
}

/** The `topics` of all organisations that have changed since `seen`, and the present `snapshot`. */
export async function listChangedTopics(db, seen) {
  const { rows } = await db.query(sql`
    with changed_scans as (
      select distinct service_id, device_id, revised from scans_by_change where ${changedSince(seen)}
    )
    select pg_current_snapshot()::text as snapshot, array(
      select topic from changes where ${changedSince(seen)}
      union all select md5('scans' || service_id) from changed_scans
      union all select md5('revised scans' || device_id) from changed_scans where revised
    ) as topics`);
  return rows[0];
}

/** Which `topics` and `serviceIds` of what a phone follows have changed, and whether its `ownScans` have. */
export async function findChanges(db, followed, seen) {
  const { orgId, deviceId } = followed;
  const topics = [...followed.accountTopics, ...followed.databases.map(({ topic }) => topic)];
  const serviceIds = [...new Set([...followed.serviceIds, ...followed.countedServiceIds])];
  const changed = changedSince(seen);
  const { rows } = await db.query(sql`
    select array(select topic from changes where topic = any(${topics}) and ${changed}) as topics,
           array(select service.id from unnest(${serviceIds}::uuid[]) as service(id),
                   lateral (select device_id from scans where service_id = service.id and ${changed}
                            order by changed_in, id limit ${SCANS_LOOKED_AT}) as scan
                 group by service.id
                 having bool_or(device_id <> ${deviceId}) or count(*) = ${SCANS_LOOKED_AT}
           ) as "serviceIds",
           exists (select from scans where org_id = ${orgId} and device_id = ${deviceId}
                   and revised and ${changed}) as "ownScans"`);
  return rows[0];
}
