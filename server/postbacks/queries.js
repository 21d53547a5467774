import { spanOfDay } from '@scanstead/core/common/days.js';
import sql, { join, raw } from 'sql-template-tag';
import { z } from 'zod';
import { selectList } from '../db/columns.js';
import { readCursor } from '../db/cursors.js';
import { pageOf } from '../db/pages.js';

const SUBJECT_FIELDS = ['id', 'event', 'serviceId', 'scanId', 'runId'];
const LOG_FIELDS = ['url', 'state', 'status', 'problem', 'tries', 'createdAt', 'lastAt', 'nextAt'];

const ENTRY_COLUMNS = `${selectList('p', [...SUBJECT_FIELDS, ...LOG_FIELDS])},
  (select name from services where id = p.service_id) as "serviceName",
  (select value from scans where org_id = p.org_id and id = p.scan_id) as value`;

/** What a try needs. `url` is the service's present address, so a corrected one takes effect. */
export async function findDelivery(db, orgId, id) {
  const { rows } = await db.query({
    name: 'find-delivery',
    text: `select ${selectList('p', [...SUBJECT_FIELDS, 'orgId', 'state', 'scheduledTries'])},
                  s.postback_url as url, s.name as "serviceName", o.signing_key as "signingKey"
           from postbacks p
           join services s on s.id = p.service_id
           join organisations o on o.id = p.org_id
           where p.org_id = $1 and p.id = $2`,
    values: [orgId, id],
  });
  return rows[0];
}

/** A test is never retried, so it counts as failed until it has been delivered. */
export async function insertTest(db, service) {
  const { rows } = await db.query(sql`
    insert into postbacks (org_id, service_id, event, url, state)
    values (${service.orgId}, ${service.id}, 'test', ${service.postbackUrl}, 'failed') returning id`);
  return rows[0].id;
}

/** Logs a try and returns the entry. One that has a `problem` leaves the schedule as it is. */
export async function recordTry(db, id, { url, status, problem }) {
  const { rows } = await db.query({
    name: 'record-try',
    text: `update postbacks p
           set url = $2, status = $3, problem = $4, tries = tries + 1, last_at = now(),
               state = case when $4 = '' then 'delivered' else state end,
               next_at = case when $4 <> '' then next_at end
           where id = $1 returning ${ENTRY_COLUMNS}`,
    values: [id, url, status, problem],
  });
  return rows[0];
}

export async function putOff(db, id, delayMs) {
  await db.query(sql`
    update postbacks
    set scheduled_tries = scheduled_tries + 1, next_at = now() + ${delayMs} * interval '1 millisecond'
    where id = ${id} and state = 'pending'`);
}

export async function markFailed(db, id, problem) {
  await db.query(sql`
    update postbacks set state = 'failed', problem = ${problem}, next_at = null
    where id = ${id} and state = 'pending'`);
}

/** It was resent because the customer lacks it, so an earlier delivery no longer counts. */
export async function markUndelivered(db, id) {
  await db.query(
    sql`update postbacks set state = 'failed' where id = ${id} and state = 'delivered'`,
  );
}

function passesFilters({ id: orgId, timeZone }, { serviceId, scanId, state, from, tests }) {
  const conditions = [
    sql`org_id = ${orgId}`,
    serviceId && sql`service_id = ${serviceId}`,
    scanId && sql`scan_id = ${scanId}`,
    state && sql`state = ${state}`,
    from && sql`created_at >= ${spanOfDay(from, timeZone).from}`,
    !tests && sql`event <> 'test'`,
  ];
  return join(conditions.filter(Boolean), ' and ');
}

/** Gives failed postbacks their whole schedule of tries again, and returns how many there were. */
export async function requeueFailed(db, organisation, filters) {
  const { rowCount } = await db.query(sql`
    update postbacks set state = 'pending', next_at = now(), scheduled_tries = 0, claimed_until = default
    where ${passesFilters(organisation, { ...filters, state: 'failed', tests: false })}`);
  return rowCount;
}

export async function listPostbacks(db, organisation, { cursor, limit, ...filters }) {
  const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const { rows } = await db.query(sql`
    select ${raw(ENTRY_COLUMNS)}, place from postbacks p
    where ${passesFilters(organisation, filters)} and place < ${before}
    order by place desc limit ${limit + 1}`);
  const { items, ...page } = pageOf(rows, limit, ({ place }) => place);
  return { postbacks: items.map(({ place, ...entry }) => entry), ...page };
}

export async function countFailedPostbacks(db, orgId, since) {
  const { rows } = await db.query(sql`
    select count(*) from postbacks
    where org_id = ${orgId} and state = 'failed' and event <> 'test' and created_at >= ${since}`);
  return rows[0].count;
}
