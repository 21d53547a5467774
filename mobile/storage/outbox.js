import { mayActFor } from '@scanstead/core/common/roles.js';
import { userParams, VISIBLE_TO_USER } from './authors.js';

// SQLite uses a partial index only when the query repeats its condition.
const UNSENT = "sync_state <> 'synced'";
export const PENDING = `${UNSENT} and sync_state = 'pending'`;
const FAILED = `${UNSENT} and sync_state = 'failed'`;
const QUEUES = ['scans', 'runs', 'media'];

const COUNTS = {
  scans: 'coalesce(sum(scans), 0) from scan_counts',
  runs: 'count(*) from runs',
  media: 'count(*) from media',
};
const countIn = (table, state) => `(select ${COUNTS[table]} where ${state} and ${VISIBLE_TO_USER})`;

/** How much of the user's work is waiting (`scans`, `runs`, `media`), and how much was refused. */
export function countUnsent(db, user) {
  return db.getFirstAsync(
    `select ${QUEUES.map((table) => `${countIn(table, PENDING)} as ${table}`).join(', ')},
            ${QUEUES.map((table) => countIn(table, FAILED)).join(' + ')} as failed`,
    userParams(user),
  );
}

/**
 * The `{ userId, username, unsent }` of those whose unsent scans this user cannot send: their colleagues,
 * unless they are an administrator. With nobody signed in, that is everyone.
 */
export async function listWaitingAuthors(db, user) {
  const authors = await db.getAllAsync(
    `select org_id as orgId, user_id as userId, sum(scans) as unsent,
            (select body ->> 'username' from scans where ${UNSENT} and user_id = counts.user_id)
              as username
     from scan_counts as counts where ${UNSENT} and scans > 0
     group by org_id, user_id order by username`,
  );
  if (!user) return authors;
  return authors.filter(({ orgId, userId }) => orgId === user.orgId && !mayActFor(user, userId));
}

function asQueued({ body, revision }) {
  return { record: JSON.parse(body), revision, size: body.length };
}

/** The oldest pending `{ record, revision, size }` of `scans` or `runs` that the user may send. */
export async function listPending(db, table, user, { limit, skippedIds }) {
  const rows = await db.getAllAsync(
    `select body, revision from ${table} where ${PENDING} and ${VISIBLE_TO_USER}
       and id not in (select value from json_each($skipped))
     order by seq limit $limit`,
    { ...userParams(user), $limit: limit, $skipped: JSON.stringify(skippedIds) },
  );
  return rows.map(asQueued);
}

/** Anyone's pending scans of these codes. */
export async function listPendingOfCodes(db, serviceId, codes) {
  const rows = await db.getAllAsync(
    `select body, revision from scans indexed by unsent_scans_by_code
     where ${PENDING} and service_id = ? and code in (select value from json_each(?)) order by seq`,
    [serviceId, JSON.stringify(codes)],
  );
  return rows.map(asQueued);
}

/** Marks each `{ id, revision, message }` of `scans` or `runs` as refused by the server. */
export async function markFailed(db, table, refusals) {
  if (refusals.length === 0) return;
  await db.runAsync(
    `update ${table} set sync_state = 'failed', sync_error = given.value ->> 'message'
     from json_each(?) as given
     where ${table}.id = given.value ->> 'id' and revision = given.value ->> 'revision'`,
    [JSON.stringify(refusals)],
  );
}

export async function queueFailedAgain(db, user) {
  for (const table of QUEUES) {
    await db.runAsync(
      `update ${table} set sync_state = 'pending', sync_error = ''
       where ${FAILED} and ${VISIBLE_TO_USER}`,
      userParams(user),
    );
  }
}
