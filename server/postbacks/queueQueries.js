import { API_TIMEOUT_MS } from '@scanstead/core/common/limits.js';
import sql from 'sql-template-tag';

const MAX_CALLS_PER_ORGANISATION = 8;
const CLAIM_MS = 3 * API_TIMEOUT_MS;
const LOG_DAYS = 30;
const DELETED_AT_ONCE = 10_000;

/** Each is `{ service, event }` with a `scanId` or a `runId`, and perhaps a `waitMs`. */
export async function queuePostbacks(db, postbacks) {
  const rows = postbacks
    .filter(({ service }) => service.postbackUrl)
    .map(({ service, ...postback }) => ({
      orgId: service.orgId,
      serviceId: service.id,
      url: service.postbackUrl,
      waitMs: 0,
      ...postback,
    }));
  if (rows.length === 0) return;
  await db.query({
    name: 'queue-postbacks',
    text: `insert into postbacks (org_id, service_id, scan_id, run_id, event, url, next_at)
           select "orgId", "serviceId", "scanId", "runId", event, url,
                  now() + "waitMs" * interval '1 millisecond'
           from json_to_recordset($1) as given("orgId" uuid, "serviceId" uuid, "scanId" uuid,
                                               "runId" uuid, event text, url text, "waitMs" int)`,
    values: [JSON.stringify(rows)],
  });
}

/** Sends off the postbacks that are waiting for these scans' answers, and returns their scans' ids. */
export async function releasePostbacks(db, orgId, scanIds) {
  if (scanIds.length === 0) return [];
  const { rows } = await db.query(sql`
    update postbacks set next_at = now()
    where org_id = ${orgId} and scan_id = any(${scanIds})
      and tries = 0 and next_at > clock_timestamp()
    returning scan_id as "scanId"`);
  return rows.map(({ scanId }) => scanId);
}

/**
 * Claims up to `limit` postbacks for this server to send. Only each organisation's first few are
 * looked at, those under way included. So a receiver that hangs ties up few calls, and its waiting
 * postbacks cost nothing, however many they are.
 */
export async function claimDuePostbacks(db, limit) {
  const { rows } = await db.query(sql`
    with recursive waiting (org_id) as (
      -- Steps through the index from one organisation to the next.
      (select org_id from postbacks where state = 'pending' order by org_id, next_at limit 1)
      union all
      select (select org_id from postbacks where state = 'pending' and org_id > waiting.org_id
              order by org_id, next_at limit 1)
      from waiting where org_id is not null
    )
    update postbacks set claimed_until = now() + ${CLAIM_MS} * interval '1 millisecond'
    where id = any(array(
      select free.id from waiting,
        lateral (
          select id from postbacks
          where state = 'pending' and org_id = waiting.org_id and next_at <= now()
          order by next_at, place limit ${MAX_CALLS_PER_ORGANISATION}
        ) as due,
        lateral (
          select id from postbacks where id = due.id and next_at <= now() and claimed_until < now()
          for update skip locked
        ) as free
      limit ${limit}))
    returning id, org_id as "orgId"`);
  return rows;
}

export async function releaseClaim(db, id) {
  await db.query(sql`update postbacks set claimed_until = default where id = ${id}`);
}

export async function deleteOldPostbacks(db) {
  const { rowCount } = await db.query(sql`
    delete from postbacks where id = any(array(
      select id from postbacks
      where state <> 'pending' and created_at < now() - ${LOG_DAYS} * interval '1 day'
      limit ${DELETED_AT_ONCE} for update skip locked))`);
  if (rowCount === DELETED_AT_ONCE) await deleteOldPostbacks(db);
}
