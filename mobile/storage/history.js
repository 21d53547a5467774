import { userParams, VISIBLE_TO_USER } from './authors.js';
import { inAnyCase } from './inAnyCase.js';
import { SCAN_COLUMNS, scanFromRow } from './scans.js';

export const HISTORY_PAGE = 50;

/** Saving shares the one connection, so a long search reads in pieces that a scan can slip between. */
const SCANS_A_STATEMENT = 5_000;

const IS_FAILED = "sync_state <> 'synced' and sync_state = 'failed'";
const HAS_FAILED_UPLOAD = `seq in (select seq from scans where ${IS_FAILED} union
  select seq from scans where id in (select owner_id from media where ${IS_FAILED}))`;

// Looking at the stored text first spares parsing the scans that cannot match.
const HOLDS_TEXT = "body like $stored and (value glob $text or body ->> 'response' glob $text)";
const UNSURE_IN_LIKE = /[^a-z0-9 .:/-]+/gi;

/**
 * One page of the scans that the user may see, newest first. The next page is `beforeSeq` the last
 * one's `seq`. `search` is any part of a value or response, in any letter case.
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

function conditionFor(user, { serviceId, failedOnly, search }) {
  const conditions = [VISIBLE_TO_USER];
  const params = userParams(user);
  if (failedOnly) conditions.push(HAS_FAILED_UPLOAD);
  if (serviceId) {
    conditions.push('service_id = $serviceId');
    params.$serviceId = serviceId;
  }
  if (search) {
    conditions.push(HOLDS_TEXT);
    params.$stored = `%${search.replace(UNSURE_IN_LIKE, '%')}%`;
    params.$text = `*${inAnyCase(search)}*`;
  }
  return { where: conditions.join(' and '), params };
}
