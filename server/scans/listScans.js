import { rowKey } from '@scanstead/core/matching.js';
import { idSchema, instantSchema } from '@scanstead/core/schemas/common.js';
import { z } from 'zod';
import { indexKey } from '../db/columns.js';
import { readCursor } from '../db/cursors.js';
import { containing, pageOf } from '../db/pages.js';
import { SCAN_COLUMNS } from './columns.js';

const FLAG_CONDITIONS = {
  conflict: 'conflict',
  overLimit: 'over_limit',
  voided: 'voided is not null',
  unanswered: 'unanswered',
};

const positionSchema = z.object({ scannedAt: instantSchema, id: idSchema });

/** Both halves are spelled out, because each has an index of its own. */
const hasCode = (key) => `(
  (service_id::text || code_key = service.id::text || ${key} and counts_as_use) or
  (service_id::text || code_key = service.id::text || ${key} and not counts_as_use))`;

/** One page of the scans in a scope, newest first. Each service's index gives its share in order. */
export async function listScans(db, { serviceIds, from, to }, query) {
  const { userId, runId, result, flag, limit } = query;
  const after = readCursor(query.cursor, positionSchema);
  const { key, pattern } = await readSearch(db, serviceIds, query.q);

  const { rows } = await db.query(
    `select ${SCAN_COLUMNS} from unnest($1::uuid[]) as service(id), lateral (
       select * from scans
       where service_id = service.id and scanned_at >= $2 and scanned_at < $3
         and ($4::timestamptz is null or (scanned_at, id) < ($4, $5))
         and ($6::uuid is null or user_id = $6) and ($7::uuid is null or run_id = $7)
         and ($8::text is null or result = $8) and ${FLAG_CONDITIONS[flag] ?? 'true'}
         and ($9::text is null or ${hasCode('$9')})
         and ($10::text is null or value ilike $10 or response ilike $10 or username ilike $10)
       order by scanned_at desc, id desc limit $11
     ) as s
     order by s.scanned_at desc, s.id desc limit $11`,
    [
      serviceIds,
      from,
      to,
      after?.scannedAt,
      after?.id,
      userId,
      runId,
      result,
      key,
      pattern,
      limit + 1,
    ],
  );
  const { items, ...page } = pageOf(rows, limit, ({ scannedAt, id }) => ({ scannedAt, id }));
  return { scans: items, ...page };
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
