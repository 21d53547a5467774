import { userParams, VISIBLE_TO_USER } from './authors.js';
import { holdsText } from './holdsText.js';
import { SCAN_COLUMNS, scanFromRow } from './scans.js';

export const HISTORY_PAGE = 50;

/** Saving shares the one connection, so a long search reads in pieces that a scan can slip between. */
const SCANS_A_STATEMENT = 5_000;

const CONFLICTS = "scans indexed by conflicts where body ->> 'conflict'";
const IS_FAILED = "sync_state <> 'synced' and sync_state = 'failed'";
const HAS_FAILED_UPLOAD = `seq in (select seq from scans where ${IS_FAILED} union
  select seq from scans where id in (select owner_id from media where ${IS_FAILED}))`;

/**
 * One page of the scans that the user may see, newest first. The next page is `beforeSeq` the last
 * one's `seq`. `search` is any part of a value or response, whatever its letter case and accents.
 */
export async function listHistory(db, user, { beforeSeq, signal, ...filter } = {}) {
  const { where, params } = conditionFor(user, filter);
  const sql = `select ${SCAN_COLUMNS} from scans
               where seq < $before and seq >= $from and ${where} order by seq desc limit $limit`;
  const rows = [];
  let before = beforeSeq ?? (await nextSeq(db));
  while (before > 1 && rows.length < HISTORY_PAGE && !signal?.aborted) {
    const from = before - SCANS_A_STATEMENT;
    const piece = { $before: before, $from: from, $limit: HISTORY_PAGE - rows.length };
    rows.push(...(await db.getAllAsync(sql, { ...params, ...piece })));
    before = from;
  }
  return rows.map(scanFromRow);
}

async function nextSeq(db) {
  const { last } = await db.getFirstAsync('select coalesce(max(seq), 0) as last from scans');
  return last + 1;
}

function conditionFor(user, { serviceId, failedOnly, conflictsOnly, search }) {
  const conditions = [VISIBLE_TO_USER];
  const params = userParams(user);
  if (failedOnly) conditions.push(HAS_FAILED_UPLOAD);
  if (conflictsOnly) conditions.push(`seq in (select seq from ${CONFLICTS})`);
  if (serviceId) {
    conditions.push('service_id = $serviceId');
    params.$serviceId = serviceId;
  }
  if (search) {
    const inValue = holdsText('value', search);
    const inResponse = holdsText("body ->> 'response'", search);
    conditions.push(`(${inValue.condition} or ${inResponse.condition})`);
    Object.assign(params, inValue.params);
  }
  return { where: conditions.join(' and '), params };
}

/** How many of the scans that the user may see are flagged as conflicts, by service id. */
export async function countConflicts(db, user) {
  const rows = await db.getAllAsync(
    `select service_id as id, count(*) as count
     from ${CONFLICTS} and ${VISIBLE_TO_USER} group by service_id`,
    userParams(user),
  );
  return Object.fromEntries(rows.map(({ id, count }) => [id, count]));
}

/** Those of these services in which anyone has a scan or a run on this phone. */
export async function listServicesWithWork(db, ids) {
  const rows = await db.getAllAsync(
    `select value as id from json_each(?) as given
     where exists (select 1 from scans where service_id = given.value)
        or value in (select service_id from runs)`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ id }) => id);
}
