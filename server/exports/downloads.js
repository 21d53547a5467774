import { finished } from 'node:stream';
import { MINUTE_MS } from '@scanstead/core/common/days.js';
import QueryStream from 'pg-query-stream';

const STALLED_AFTER_MS = MINUTE_MS;
const ROWS_PER_FETCH = 200;

/**
 * A connection for as long as the reader takes, in a transaction that sees the data of one moment.
 * It is closed however the reply ends. A reader who stops reading is cut off.
 */
export async function connectForDownload(downloadPool, reply) {
  const db = await downloadPool.connect();
  finished(reply.raw, () => db.release(true));
  reply.raw.setTimeout(STALLED_AFTER_MS, () => {
    if (reply.raw.writableNeedDrain) reply.raw.destroy();
  });
  await db.query('begin isolation level repeatable read read only');
  return db;
}

/** The rows of a query, fetched as they are read. `options` are pg-query-stream's. */
export function streamRows(db, { text, values }, options) {
  return db.query(new QueryStream(text, values, { batchSize: ROWS_PER_FETCH, ...options }));
}
