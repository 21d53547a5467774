import { finished } from 'node:stream';
import { MINUTE_MS, SECOND_MS } from '@scanstead/core/days.js';
import { createPool } from '../db/pool.js';
import { Refusal } from '../errors.js';
import { prepareForReport } from './statement.js';

const DOWNLOADS_AT_ONCE = 4;
const WAIT_FOR_TURN_MS = 3 * SECOND_MS;
const ROWS_PER_FETCH = 2_000;

/** A download holds its connection for as long as the reader takes, so no other call may need it. */
export function createDownloadPool(databaseUrl) {
  return createPool(databaseUrl, {
    max: DOWNLOADS_AT_ONCE,
    connectionTimeoutMillis: WAIT_FOR_TURN_MS,
    idle_in_transaction_session_timeout: MINUTE_MS,
  });
}

/** A connection that is closed, with its transaction, however the reply ends. */
export async function connectFor(reply, pool) {
  const db = await pool.connect().catch(() => {
    throw new Refusal(503, 'busy', 'Other reports are being downloaded. Try again in a minute.');
  });
  finished(reply.raw, () => db.release(true));
  return db;
}

export async function* fetchRows(db, { text, values }, timeZone) {
  await db.query('begin; set local cursor_tuple_fraction = 1');
  await prepareForReport(db, timeZone);
  await db.query(`declare report no scroll cursor for ${text}`, values);
  let rows;
  do {
    ({ rows } = await db.query(`fetch ${ROWS_PER_FETCH} from report`));
    yield rows;
  } while (rows.length === ROWS_PER_FETCH);
}
