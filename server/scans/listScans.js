import { rowKey } from '@scanstead/core/matching.js';
import { idSchema, instantSchema } from '@scanstead/core/schemas/common.js';
import { z } from 'zod';
import { indexKey } from '../db/columns.js';
import { readCursor } from '../db/cursors.js';
import { containing, pageOf } from '../db/pages.js';
import { createParameters } from '../db/parameters.js';
import { SCAN_COLUMNS } from './columns.js';

const FLAG_CONDITIONS = {
  conflict: 'conflict',
  overLimit: 'over_limit',
  voided: 'voided is not null',
  unanswered: 'unanswered',
};

const SEARCHED_COLUMNS = ['value', 'response', 'username'];

const positionSchema = z.object({ scannedAt: instantSchema, id: idSchema });

/** Both halves are spelled out, because each has an index of its own. */
const hasCode = (key) => `(
  (service_id::text || code_key = service.id::text || ${key} and counts_as_use) or
  (service_id::text || code_key = service.id::text || ${key} and not counts_as_use))`;

/** One page of the scans in a scope, newest first. Each service's index gives its share in order. */
export async function listScans(db, { serviceIds, from, to }, query) {
  const { limit } = query;
  const search = await readSearch(db, serviceIds, query.q);
  const { values, bind } = createParameters();
  const conditions = [
    'service_id = service.id',
    `scanned_at >= ${bind(from, 'timestamptz')}`,
    `scanned_at < ${bind(to, 'timestamptz')}`,
    ...filtersOf({ ...query, ...search }, bind),
  ];
  const newestFirst = `order by s.scanned_at desc, s.id desc limit ${bind(limit + 1, 'int')}`;

  const { rows } = await db.query(
    `select ${SCAN_COLUMNS} from unnest(${bind(serviceIds, 'uuid[]')}) as service(id),
       lateral (select * from scans s where ${conditions.join(' and ')} ${newestFirst}) as s
     ${newestFirst}`,
    values,
  );
  const { items, ...page } = pageOf(rows, limit, ({ scannedAt, id }) => ({ scannedAt, id }));
  return { scans: items, ...page };
}

function filtersOf({ cursor, userId, runId, result, flag, key, pattern }, bind) {
  const after = readCursor(cursor, positionSchema);
  const holdsPattern = (column) => `${column} ilike ${bind(pattern)}`;
  const filters = [
    after &&
      `(scanned_at, id) < (${bind(after.scannedAt, 'timestamptz')}, ${bind(after.id, 'uuid')})`,
    userId && `user_id = ${bind(userId, 'uuid')}`,
    runId && `run_id = ${bind(runId, 'uuid')}`,
    result && `result = ${bind(result)}`,
    flag && FLAG_CONDITIONS[flag],
    key && hasCode(bind(key)),
    pattern && `(${SEARCHED_COLUMNS.map(holdsPattern).join(' or ')})`,
  ];
  return filters.filter(Boolean);
}

/** A code that has been scanned is looked up by its `key`. Other text has to be looked for. */
async function readSearch(db, serviceIds, text) {
  if (!text) return {};
  const key = indexKey(rowKey(text));
  const { rows } = await db.query(
    `select bool_or(exists(select from scans where ${hasCode('$2')})) as "isCode"
     from unnest($1::uuid[]) as service(id)`,
    [serviceIds, key],
  );
  return rows[0].isCode ? { key } : { pattern: containing(text) };
}
