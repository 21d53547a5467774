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

function asQueued({ body, revision }) {
  return { record: JSON.parse(body), revision, size: body.length };
}

/** The oldest pending `{ record, revision, size }` of `scans` or `runs` that the user may send. */
export async function listPending(db, table, user, limit) {
  const rows = await db.getAllAsync(
    `select body, revision from ${table} where ${PENDING} and ${VISIBLE_TO_USER}
     order by seq limit $limit`,
    { ...userParams(user), $limit: limit },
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
