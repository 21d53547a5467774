import { finished } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@scanstead/core/common/days.js';
import pLimit from 'p-limit';
import QueryStream from 'pg-query-stream';

const STALLED_AFTER_MS = MINUTE_MS;
const ROWS_PER_FETCH = 400;

/**
 * A live scan waits for the thread after each of its statements. So all downloads together write only
 * one small batch before the server looks for other work.
 */
const ROWS_PER_BATCH = 100;
const oneAtATime = pLimit(1);
const letOthersRun = () => oneAtATime(setImmediate);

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

/** Yields the rows of a query in batches, fetched as they are read. `options` are pg-query-stream's. */
export async function* streamRows(db, { text, values }, options) {
  const rows = db.query(new QueryStream(text, values, { batchSize: ROWS_PER_FETCH, ...options }));
  for await (const first of rows) {
    const batch = [first];
    while (batch.length < ROWS_PER_BATCH && rows.readableLength > 0) batch.push(rows.read());
    yield batch;
    await letOthersRun();
  }
}
